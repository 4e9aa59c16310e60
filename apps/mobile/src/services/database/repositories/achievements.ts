/** Achievements and their progress. */
import type { Achievement } from '@interval/records';

import { defineTable } from '../table';

export const achievementTable = defineTable<Achievement>('achievements', {
  key: 'key',
  unlockedAt: 'plain',
  progressValue: 'plain',
  gapFrom: 'plain',
  gapTo: 'plain',
});
