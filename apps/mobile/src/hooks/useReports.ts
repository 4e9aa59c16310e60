/** The figures behind Home, Insights and Progress. */
import type { PeriodKind } from '@interval/rules';
import { useIsFetching, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import type { HomeReport } from '../services/reports/homeReport';
import type { InsightsReport } from '../services/reports/insightsReport';
import type { ProgressReport } from '../services/reports/progressReport';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

export type { HomeCard, HomeReport } from '../services/reports/homeReport';
export type { ProgressReport } from '../services/reports/progressReport';

export type { InsightsReport };

export const HOME_KEY = ['reports', 'home'];

export function useHomeReport(): UseQueryResult<HomeReport> {
  return useScreenQuery(HOME_KEY, useServices().reports.home);
}

export function useInsightsReport(kind: PeriodKind, offset: number): UseQueryResult<InsightsReport> {
  const { reports } = useServices();
  return useScreenQuery(['reports', 'insights', kind, offset], () => reports.insights(kind, offset));
}

export function useProgressReport(): UseQueryResult<ProgressReport> {
  return useScreenQuery(['reports', 'progress'], useServices().reports.progress);
}

/** Turns true, and stays so, once the figures being read are on screen. The render that follows can be interrupted. */
export function useFiguresShown(): boolean {
  const idle = useDeferredValue(useIsFetching({ queryKey: ['reports'] }) === 0, false);
  const [shown, setShown] = useState(false);
  if (idle && !shown) setShown(true);
  return shown;
}
