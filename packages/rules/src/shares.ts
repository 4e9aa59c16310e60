/** Which triggers the tags name most. */

export interface TriggerUse {
  triggerId: string;
  uses: number;
}

export interface TriggerShare extends TriggerUse {
  percent: number;
}

/** Shares of all tag uses, largest first. Each is rounded alone, so ties stay equal. */
export function triggerShares(uses: readonly TriggerUse[]): TriggerShare[] {
  const total = uses.reduce((sum, use) => sum + use.uses, 0);
  return uses
    .filter((use) => use.uses > 0)
    .map((use) => ({ ...use, percent: Math.round((100 * use.uses) / total) }))
    .sort((a, b) => b.uses - a.uses);
}
