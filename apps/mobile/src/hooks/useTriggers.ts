/** The triggers, hidden ones included. */
import type { Trigger } from '@interval/records';
import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export const TRIGGERS_KEY = ['triggers'];

const NONE: Trigger[] = [];

export function useTriggers(): Trigger[] {
  return useQuery({ queryKey: TRIGGERS_KEY, queryFn: useServices().triggers.list }).data ?? NONE;
}
