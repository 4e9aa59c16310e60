/** For libraries that throw on import where their native side is missing, as in Expo Go. */
import { TurboModuleRegistry } from 'react-native';

export function loadIfLinked<Library>(nativeModule: string, load: () => unknown): Library | null {
  return TurboModuleRegistry.get(nativeModule) ? (load() as Library) : null;
}
