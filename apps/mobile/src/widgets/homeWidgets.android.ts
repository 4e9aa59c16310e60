/** Android's widgets, in a build that has their native side. */
import { loadIfLinked } from '../services/device/nativeOnly';
import type { HomeWidgets } from './homeWidgets';

// eslint-disable-next-line @typescript-eslint/no-require-imports
export const homeWidgets = loadIfLinked<HomeWidgets>('AndroidWidget', () => require('./androidWidgets'));
