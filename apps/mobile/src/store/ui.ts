/** Short-lived state of the interface. None of it is stored. */
import { create } from 'zustand';

import type { Receipt } from '../services/logging/recording';

export interface Notice {
  text: string;
  isError?: boolean;
  undo?: () => void;
}

interface UiState {
  /** The cigarette whose trigger sheet is open. */
  receipt: Receipt | null;
  /** `serial` tells a notice from an earlier one with the same words, so that each gets its own five seconds. */
  notice: (Notice & { serial: number }) | null;
  /** The delay whose outcome Rescue should show once it ends. */
  watchedDelayId: string | null;
}

export const useUi = create<UiState>(() => ({ receipt: null, notice: null, watchedDelayId: null }));

export const showReceipt = (receipt: Receipt | null): void => useUi.setState({ receipt, notice: null });
export const showNotice = (notice: Notice): void =>
  useUi.setState((ui) => ({ notice: { ...notice, serial: (ui.notice?.serial ?? 0) + 1 }, receipt: null }));
export const closeNotice = (): void => useUi.setState({ notice: null });
export const watchDelay = (watchedDelayId: string | null): void => useUi.setState({ watchedDelayId });
