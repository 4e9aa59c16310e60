/** The gap that is still growing, and what can be said of it. */
import { type Gap, isLongestSoFar, isVouchedFor, type LogSlice, openGap } from '@interval/rules';

import type { LogExtent } from '../database/repositories/timeline';

export interface CurrentGap {
  gap: Gap | null;
  /** `unvouched`: it reaches over days that may just not have been logged. */
  standing: 'ordinary' | 'unvouched' | 'longestSoFar';
}

export function currentGap(
  slice: LogSlice,
  extent: LogExtent | null,
  best: Gap | null,
  now: number,
): CurrentGap {
  // With the clock set back, the log's last entry can lie beyond the slice.
  const gap = extent && extent.lastSmokedAt <= now ? openGap(slice, now) : null;
  if (gap && !isVouchedFor(gap, slice.answers)) return { gap, standing: 'unvouched' };
  return { gap, standing: isLongestSoFar(gap, slice.answers, best) ? 'longestSoFar' : 'ordinary' };
}
