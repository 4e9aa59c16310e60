/** Rescue as the rules describe it, kept in plain lists. It shares no code with the app. */

const SECOND = 1000;
const MINUTE = 60 * SECOND;

export function createRescueModel(now: () => number) {
  const delays = [];
  const entries = [];

  const kept = () => entries.filter(({ undone }) => !undone);
  const clockBehind = ({ start }) => start - now() > MINUTE;

  /** The delay that still awaits its answer. */
  function open() {
    const delay = delays.at(-1);
    if (delay?.outcome === 'running' && now() >= delay.end + 30 * MINUTE) delay.outcome = 'abandoned';
    return delay?.outcome === 'running' ? delay : null;
  }

  function addEntry(source: string) {
    entries.push({ at: now(), source, undone: false });
    return entries.at(-1);
  }

  return {
    notice: open,

    start(minutes: number) {
      if (!open())
        delays.push({ start: now(), end: now() + minutes * MINUTE, outcome: 'running', entry: null });
    },

    addTime(index: number, minutes: number) {
      const delay = open();
      if (!delay || delay !== delays[index]) return;
      if (clockBehind(delay)) delay.start = delay.end = now();
      delay.end = Math.max(delay.end, now()) + minutes * MINUTE;
    },

    /** Returns what Undo would take back, if anything. */
    answer(index: number, outcome: string) {
      const delay = open();
      if (!delay || delay !== delays[index]) return null;
      delay.outcome = outcome;
      if (outcome === 'held') return null;
      const [earlier] = kept()
        .filter(({ at }) => at >= delay.end && at <= now())
        .sort((a, b) => a.at - b.at);
      delay.entry = earlier ?? addEntry('rescue_fail');
      return { entry: delay.entry, created: !earlier };
    },

    /** Returns what Undo would take back, if anything. */
    log() {
      const delay = open();
      if (kept().some(({ at }) => Math.abs(at - now()) <= SECOND)) return null;
      const entry = addEntry('quick');
      if (delay && now() < delay.end) Object.assign(delay, { outcome: 'smoked', entry });
      return { entry, created: true };
    },

    undo({ entry, created }) {
      entry.undone ||= created;
      if (delays.at(-1)?.entry === entry) Object.assign(delays.at(-1), { outcome: 'running', entry: null });
      open();
    },

    delays: () => delays.map(({ outcome, end, entry }) => ({ outcome, end, smokedAt: entry?.at ?? null })),
    entries: () => kept().map(({ at, source }) => ({ smokedAt: at, source })),

    /** When the newest delay's alert is due, and whether one may be showing for it. */
    alert() {
      const delay = delays.at(-1);
      const wanted = delay?.outcome === 'running' && !clockBehind(delay);
      return { dueAt: wanted && delay.end > now() ? delay.end : null, mayShow: wanted && delay.end <= now() };
    },
  };
}
