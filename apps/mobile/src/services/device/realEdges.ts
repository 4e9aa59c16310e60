/** The real device. Modules with a `.web` twin give the browser's version. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { homeWidgets } from '../../widgets/homeWidgets';
import { realBackupEdges } from '../backup/realBackupEdges';
import { connect } from '../database/connection';
import { createSystemReminders } from '../reminders/systemReminders';
import type { DeviceEdges } from './edges';
import { followZone, readProfile } from './locale';

export const realEdges: DeviceEdges = {
  now: () => Date.now(),
  newId: randomUUID,
  connect,
  storage: AsyncStorage,
  readProfile,
  followZone,
  reminders: createSystemReminders(),
  drawWidgets: homeWidgets?.drawWidgets ?? null,
  backup: realBackupEdges,
};
