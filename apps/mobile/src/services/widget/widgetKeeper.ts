/** The app's side of the widgets: takes their taps into the log, and keeps their snapshot true. */
import type { RescueSession } from '@interval/records';
import { delayEnd, MINUTE, periodBounds } from '@interval/rules';

import { countEntries, findEntry } from '../database/repositories/entries';
import { readExtent } from '../database/repositories/timeline';
import type { DeviceEdges } from '../device/edges';
import type { Ledger, Writing } from '../ledger/ledger';
import { addLiveEntry, newEntry } from '../logging/recording';
import { createQueue } from '../queue';
import { readWidgetFace } from './widgetFace';
import { clearShelf, pendingTaps, removeTaps, type Tap, writeSnapshot } from './widgetShelf';

export interface WidgetKeeper {
  /** Runs first in every write. A tap that is already an entry, even a deleted one, is left alone. */
  mergeTaps: (writing: Writing) => Promise<Tap[]>;
  /** Runs after every commit, and never holds one up. */
  follow: (ledger: Ledger, newest: RescueSession | null, merged: readonly Tap[]) => void;
  clear: () => Promise<void>;
}

/** With nothing new to show, an open app redraws this often. */
const REFRESH = 15 * MINUTE;

export function createWidgetKeeper(edges: DeviceEdges): WidgetKeeper {
  const { storage, drawWidgets } = edges;
  const enqueue = createQueue();
  /** Committed, but still on the shelf. */
  const counted = new Map<string, Tap>();
  let shown: string | null = null;

  async function mergeTaps(writing: Writing): Promise<Tap[]> {
    const committed = new Set(counted.keys());
    // Taps that cannot be read now stay for the next write, and must not cost this one.
    const pending = drawWidgets ? await pendingTaps(storage).catch(() => []) : [];
    const taps = pending.filter(({ id }) => !committed.has(id));
    for (const { id, at } of taps) {
      if (!(await findEntry(writing.sql, id))) await addLiveEntry(writing, newEntry(id, 'widget', at));
    }
    return taps;
  }

  function follow(ledger: Ledger, newest: RescueSession | null, merged: readonly Tap[]): void {
    if (!drawWidgets) return;
    merged.forEach((tap) => counted.set(tap.id, tap));
    const reading = ledger.read(async ({ sql, now, settings, profile }) => ({
      now,
      taps: [...counted.values()],
      figures: {
        lastSmokedAt: (await readExtent(sql))?.lastSmokedAt ?? null,
        todayCount: await countEntries(sql, periodBounds('day', now, profile.weekStartsOn)),
        runningDelay: newest?.outcome === 'running' ? { id: newest.id, endsAt: delayEnd(newest) } : null,
      },
      look: [settings.locale, settings.onboardedAt, profile, Math.floor(now / REFRESH)],
    }));
    reading.catch(() => undefined);

    // A failure leaves `shown` empty, so the next write tries again.
    enqueue(async () => {
      const { now, taps, figures, look } = await reading;
      const state = JSON.stringify([figures, look]);
      if (state === shown && taps.length === 0) return;
      shown = null;
      await writeSnapshot(storage, { ...figures, writtenAt: now, countedTaps: taps.map(({ id }) => id) });
      await removeTaps(storage, taps);
      taps.forEach(({ id }) => counted.delete(id));
      await drawWidgets(await readWidgetFace(edges));
      shown = state;
    }).catch(() => undefined);
  }

  return {
    mergeTaps,
    follow,
    clear() {
      shown = null;
      return clearShelf(storage);
    },
  };
}
