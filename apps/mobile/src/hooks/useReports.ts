/** The figures behind Home and Progress. */
import type { UseQueryResult } from '@tanstack/react-query';

import type { HomeReport } from '../services/reports/homeReport';
import type { ProgressReport } from '../services/reports/progressReport';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

export type { HomeCard, HomeReport } from '../services/reports/homeReport';
export type { ProgressReport } from '../services/reports/progressReport';

export const HOME_KEY = ['reports', 'home'];

export function useHomeReport(): UseQueryResult<HomeReport> {
  return useScreenQuery(HOME_KEY, useServices().reports.home);
}

export function useProgressReport(): UseQueryResult<ProgressReport> {
  return useScreenQuery(['reports', 'progress'], useServices().reports.progress);
}
