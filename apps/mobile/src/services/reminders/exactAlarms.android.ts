/** Android's exact-alarm permission, which expo-notifications uses but cannot report. */
import { Linking, TurboModuleRegistry } from 'react-native';

/** The library throws on import where its native side is missing, as in Expo Go. */
const isAvailable = (): boolean => TurboModuleRegistry.get('RNPermissions') !== null;

/** Where it cannot be checked, the alert is taken to be inexact. */
export async function alarmsAreExact(): Promise<boolean> {
  return isAvailable() && (await import('react-native-permissions')).canScheduleExactAlarms();
}

export async function openExactAlarmSettings(): Promise<void> {
  await (isAvailable()
    ? (await import('react-native-permissions')).openSettings('alarms')
    : Linking.openSettings());
}
