/** Made-up smoking logs, as lists of times in the current zone. */

const MINUTE = 60_000;

/** A seeded generator of numbers in [0, 1). */
export function seeded(seed: number) {
  let state = (seed * 48271) % 2147483647 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** `minutes` past midnight, `day` days after the day that holds `start`. */
export function onDay(start: number, day: number, minutes = 0) {
  const date = new Date(start);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + day, 0, minutes).getTime();
}

/** One day's minutes past midnight: `count` cigarettes, `gap` minutes apart. */
export function evenly(count: number, gap: number, first = 7 * 60) {
  return Array.from({ length: count }, (_, index) => first + Math.round(index * gap));
}

/** 20 a day, 48 minutes apart, from 07:00 to 22:12. */
export const STEADY_DAY = evenly(20, 48);

export function logOf(start: number, days: number, minutesOn: (day: number) => number[]) {
  return Array.from({ length: days }, (_, day) =>
    minutesOn(day).map((minutes) => onDay(start, day, minutes)),
  ).flat();
}

/** Moves each cigarette up to `minutes` either way, as real days do. */
export function jittered(log: number[], minutes: number, seed: number) {
  const random = seeded(seed);
  return log.map((time) => time + Math.round((random() * 2 - 1) * minutes * MINUTE)).sort((a, b) => a - b);
}

const spreadOverDay = (count: number) => evenly(count, 912 / (count - 1));

/** Seven smokers over 100 days. `day` counts from 0. */
export const SMOKERS = {
  steady: () => STEADY_DAY,
  reducing: (day: number) => spreadOverDay(20 - Math.floor(day / 10)),
  nightShift: () => evenly(20, 48, 19 * 60),
  forgetful: (day: number) => (day % 100 >= 26 && day % 100 <= 28 ? [] : STEADY_DAY),
  rising: (day: number) => spreadOverDay(day < 21 ? 20 : 30),
  stopping: (day: number) => (day < 39 ? STEADY_DAY : []),
  threeADay: () => [8 * 60, 14 * 60, 20 * 60],
};

/** Exactly `count` cigarettes before `end`, about 20 a day, with uneven days and the odd one not logged. */
export function irregularLog(count: number, end: number, seed: number) {
  const random = seeded(seed);
  const times: number[] = [];
  for (let day = 0; times.length < count; day -= 1) {
    if (day < -10 && random() < 0.02) continue;
    for (let minutes = 360 + random() * 150; minutes < 1400; minutes += 12 + random() * 72) {
      const time = onDay(end, day) + Math.round(minutes * MINUTE);
      if (time < end) times.push(time);
    }
  }
  return times.sort((a, b) => a - b).slice(-count);
}
