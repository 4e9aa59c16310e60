/** Android's exact-alarm permission, which expo-notifications uses but cannot report. */
import { Linking, TurboModuleRegistry } from 'react-native';

type Permissions = typeof import('react-native-permissions');

/** The library throws on import where its native side is missing, as in Expo Go. */
function loadPermissions(): Permissions | null {
  if (!TurboModuleRegistry.get('RNPermissions')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-permissions') as Permissions;
}

/** Where it cannot be checked, the alert is taken to be inexact. */
export async function alarmsAreExact(): Promise<boolean> {
  return (
    (await loadPermissions()
      ?.canScheduleExactAlarms()
      .catch(() => false)) ?? false
  );
}

/** Where the page for alarms cannot be opened, the app's own settings page is the nearest. */
export function openExactAlarmSettings(): Promise<void> {
  const openAppSettings = (): Promise<void> => Linking.openSettings();
  return loadPermissions()?.openSettings('alarms').catch(openAppSettings) ?? openAppSettings();
}
