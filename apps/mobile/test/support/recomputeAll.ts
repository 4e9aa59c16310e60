/**
 * Loads every entry and works everything out from the start. It shares no code with the app's
 * rules or summaries, so tests use it as their oracle and the benchmark as its baseline.
 */
import type { Sql } from '../../src/services/database/sql';

const MINUTE = 60_000;
const LONG_BREAK = 240 * MINUTE;

export interface RecomputeOptions {
  now: number;
  weekStartsOn: number;
  baselinePerDay: number | null;
}

interface Gap {
  from: number;
  to: number;
}

interface Day {
  key: string;
  weekday: number;
  start: number;
  count: number;
  gaps: Gap[];
  answer: string | undefined;
  known: boolean;
}

const lengthOf = (gap: Gap) => gap.to - gap.from;
const minutesOf = (gap: Gap) => Math.floor(lengthOf(gap) / MINUTE);
const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const mean = (gaps: Gap[]) => (gaps.length > 0 ? total(gaps.map(lengthOf)) / gaps.length : null);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Every calendar day from the first thing on record to today, or to the last entry if that is later. */
function calendarOf(times: number[], answers: Map<string, string>, now: number): Day[] {
  const answered = [...answers.keys()].slice(0, 1).map((key) => new Date(`${key}T12:00`).getTime());
  const first = new Date(Math.min(now, times[0] ?? now, ...answered));
  const last = Math.max(now, times.at(-1) ?? now);
  const midnight = (index: number) =>
    new Date(first.getFullYear(), first.getMonth(), first.getDate() + index);

  const days: Day[] = [];
  let next = 0;
  for (let date = midnight(0); date.getTime() <= last;) {
    const following = midnight(days.length + 1);
    const end = following.getTime();
    const key = `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
    const gaps: Gap[] = [];
    let count = 0;
    for (; next < times.length && times[next] < end; next += 1, count += 1) {
      if (next > 0) gaps.push({ from: times[next - 1], to: times[next] });
    }
    const answer = answers.get(key);
    const known = end <= now && (count > 0 || answer === 'didnt_smoke');
    days.push({ key, weekday: date.getDay(), start: date.getTime(), count, gaps, answer, known });
    date = following;
  }
  return days;
}

function figuresOf({ count, gaps }: Day) {
  const longest = gaps.toSorted((a, b) => lengthOf(b) - lengthOf(a))[0] ?? null;
  const usual = gaps.filter((gap) => gap !== longest || lengthOf(gap) < LONG_BREAK);
  return {
    count,
    averageMs: count < 2 ? null : mean(gaps),
    usualMs: count < 2 ? null : mean(usual),
    longest,
  };
}

function personalBestsOf(days: Day[]): Gap[] {
  const bests: Gap[] = [];
  let record = 0;
  let emptyDays: Day['answer'][] = [];
  for (const day of days) {
    if (day.count === 0) {
      emptyDays.push(day.answer);
      continue;
    }
    const doubtful =
      emptyDays.length > 0 && (emptyDays.includes('didnt_log') || !emptyDays.includes('didnt_smoke'));
    for (const gap of day.gaps) {
      if (minutesOf(gap) <= record || (doubtful && gap.from < day.start)) continue;
      record = minutesOf(gap);
      bests.push(gap);
    }
    emptyDays = [];
  }
  return bests;
}

function isTenPercentWider(before: Day[], after: Day[]) {
  const [was, is] = [before, after].map((week) => ({
    entries: total(week.map((day) => day.count)),
    gaps: total(week.map((day) => day.gaps.length)),
    ms: total(week.map((day) => total(day.gaps.map(lengthOf)))),
  }));
  if (was.entries < 2 || is.entries < 2 || was.ms === 0) return false;
  return 10 * is.ms * was.gaps >= 11 * was.ms * is.gaps;
}

function hasWiderWeek(days: Day[], weekStartsOn: number) {
  const firstLogged = days.findIndex((day) => day.count > 0);
  return days.some((day, index) => {
    if (day.weekday !== weekStartsOn) return false;
    const [before, after] = [days.slice(index, index + 7), days.slice(index + 7, index + 14)];
    if (after.length < 7 || ![...before, ...after].every((each) => each.known)) return false;
    // The log's first week lacks a night, so it must also hold without each week's first day.
    const fair = index > firstLogged || isTenPercentWider(before.slice(1), after.slice(1));
    return fair && isTenPercentWider(before, after);
  });
}

export async function recomputeAll(sql: Sql, { now, weekStartsOn, baselinePerDay }: RecomputeOptions) {
  const entries = await sql.all<{ smokedAt: number }>(
    'SELECT * FROM entries WHERE deleted = 0 ORDER BY smokedAt',
  );
  const answers = await sql.all<{ day: string; answer: string }>('SELECT * FROM day_answers ORDER BY day');
  const held = await sql.all("SELECT 1 FROM sessions WHERE outcome = 'held' LIMIT 1");

  const times = entries.map((entry) => entry.smokedAt);
  const days = calendarOf(times, new Map(answers.map(({ day, answer }) => [day, answer])), now);
  const lastSmokedAt = times.at(-1) ?? null;

  let longestMs = now - (lastSmokedAt ?? now);
  for (let index = 1; index < times.length; index += 1)
    longestMs = Math.max(longestMs, times[index] - times[index - 1]);
  const under = days.map((day) => day.known && baselinePerDay !== null && day.count < baselinePerDay);
  const qualifies = {
    first_log: times.length > 0,
    first_rescue_held: held.length > 0,
    gap_1h: longestMs >= 60 * MINUTE,
    gap_2h: longestMs >= 120 * MINUTE,
    gap_4h: longestMs >= 240 * MINUTE,
    streak_3_days_under_baseline: under.some((is, index) => is && under[index + 1] && under[index + 2]),
    week_avg_up_10: hasWiderWeek(days, weekStartsOn),
  };
  const firstLogged = days.findIndex((day) => day.count > 0);
  const counted = firstLogged < 0 ? [] : days.slice(firstLogged + 1).filter((day) => day.known);

  return {
    lastSmokedAt,
    today: figuresOf(days.findLast((day) => day.start <= now) as Day),
    knownDays: days.filter((day) => day.known).map(({ key, count }) => ({ day: key, count })),
    /** Known days after the first logged day. */
    known: { days: counted.length, cigarettes: total(counted.map((day) => day.count)) },
    personalBests: personalBestsOf(days),
    /** The achievements that the log qualifies for as it stands. */
    qualifiesFor: Object.entries(qualifies).flatMap(([key, is]) => (is ? [key] : [])),
  };
}
