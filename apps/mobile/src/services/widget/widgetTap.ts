/** The widget's Log button. The tap waits on the shelf until the app next writes. */
import { isDoubleTap } from '@interval/rules';

import { readWidgetState, type WidgetEdges } from './widgetFace';
import { addTap } from './widgetShelf';

export async function recordWidgetTap(edges: WidgetEdges, at: number): Promise<void> {
  const { onboarded, snapshot, tapTimes } = await readWidgetState(edges);
  const logged = [snapshot?.lastSmokedAt ?? -Infinity, ...tapTimes];
  if (!onboarded || logged.some((time) => isDoubleTap(at, time))) return;
  await addTap(edges.storage, { id: edges.newId(), at });

  // The tap answers this delay, so its alert has nothing left to ask.
  const delay = snapshot?.runningDelay;
  if (delay && at < delay.endsAt) await edges.reminders.cancel(delay.id).catch(() => undefined);
}
