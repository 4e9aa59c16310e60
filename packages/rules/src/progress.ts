/** This week against last, and the usual gap over recent weeks. */
import { periodBounds, type Weekday } from './calendar';
import { daysIn, type LoggedDay } from './days';
import { compareUsualGap, type Figures, figuresOf, type GapChange } from './figures';

export const TREND_WEEKS = 8;

export interface WeekFigures extends Figures {
  start: number;
}

export interface WeeklyView {
  thisWeek: WeekFigures;
  lastWeek: WeekFigures;
  /** Null until both weeks have enough finished days to compare. */
  change: GapChange | null;
  /** Oldest first, from the first week with anything in it. */
  trend: WeekFigures[];
}

export function weeklyView(days: readonly LoggedDay[], weekStartsOn: Weekday, now: number): WeeklyView {
  const week = (offset: number): LoggedDay[] => daysIn(days, periodBounds('week', now, weekStartsOn, offset));
  const figures = (offset: number): WeekFigures => ({
    ...figuresOf(week(offset)),
    start: periodBounds('week', now, weekStartsOn, offset).start,
  });
  const weeks = Array.from({ length: TREND_WEEKS }, (_, index) => figures(index + 1 - TREND_WEEKS));
  const first = weeks.findIndex(({ daysLogged }) => daysLogged > 0);
  return {
    thisWeek: figures(0),
    lastWeek: figures(-1),
    change: compareUsualGap(week(-1), week(0)),
    trend: first < 0 ? [] : weeks.slice(first),
  };
}
