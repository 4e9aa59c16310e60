/** The newest delay, its record, and what can be done to it. */
import type { DelayMinutes, RescueSession } from '@interval/records';
import { delayPhase, type RescueAnswer, type RescuePhase, SECOND, timeLeft } from '@interval/rules';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { DelayResult, RescueRecord } from '../services/rescue/delays';
import { showReceipt, watchDelay } from '../store/ui';
import { tapHaptic } from './haptics';
import { type Action, useAction } from './useAction';
import { useClock } from './useClock';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

export type { RescueRecord };

export const DELAY_KEY = ['delays', 'newest'];

export interface LiveDelay {
  session: RescueSession;
  phase: RescuePhase;
}

/** The newest delay, with a phase that follows the clock. */
export function useDelay(): LiveDelay | null {
  const { data: session } = useQuery({ queryKey: DELAY_KEY, queryFn: useServices().delays.newest });
  const phase = useClock((now) => (session ? delayPhase(session, now) : null));
  return session && phase ? { session, phase } : null;
}

export const isOpen = ({ phase }: LiveDelay): boolean => phase === 'counting' || phase === 'asking';

export function useSecondsLeft(session: RescueSession): number {
  return useClock((now) => Math.ceil(timeLeft(session, now) / SECOND));
}

export function useRescueRecord(): UseQueryResult<RescueRecord> {
  return useScreenQuery(['delays', 'record'], useServices().delays.record);
}

/** Puts a write's result on screen without waiting for it to be read back. */
export function useShowDelayResult(): (result: DelayResult) => void {
  const queries = useQueryClient();
  return ({ session, receipt }) => {
    if (!session) return;
    queries.setQueryData(DELAY_KEY, session);
    watchDelay(session.id);
    if (receipt) showReceipt(receipt);
  };
}

export function useStartDelay(onStarted?: () => void): Action<[DelayMinutes]> {
  const show = useShowDelayResult();
  return useAction(useServices().delays.start, (session) => {
    tapHaptic();
    showReceipt(null);
    show({ session, receipt: null });
    onStarted?.();
  });
}

interface DelayActions {
  addTime: Action<[id: string, minutes: DelayMinutes]>;
  answer: Action<[id: string, answer: RescueAnswer]>;
}

export function useDelayActions(): DelayActions {
  const { delays } = useServices();
  const show = useShowDelayResult();
  return { addTime: useAction(delays.addTime, show), answer: useAction(delays.answer, show) };
}
