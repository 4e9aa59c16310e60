/** Logging in one tap, and the trigger sheet's actions. */
import { useTranslation } from 'react-i18next';

import type { Receipt } from '../services/logging/recording';
import { showNotice, showReceipt, useUi } from '../store/ui';
import { tapHaptic } from './haptics';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

export type { Receipt };

export function useLogCigarette(): Action {
  return useAction(useServices().quickLog.log, (receipt) => {
    if (!receipt) return;
    tapHaptic();
    showReceipt(receipt);
  });
}

interface ReceiptActions {
  toggleTag: Action<[entryId: string, triggerId: string]>;
  undo: Action<[Receipt]>;
}

export function useReceiptActions(): ReceiptActions {
  const { quickLog } = useServices();
  const { t } = useTranslation();
  return {
    toggleTag: useAction(quickLog.toggleTag, (triggerIds, entryId) => {
      const { receipt } = useUi.getState();
      if (receipt?.entry.id === entryId) showReceipt({ ...receipt, entry: { ...receipt.entry, triggerIds } });
    }),
    undo: useAction(quickLog.undo, () => showNotice({ text: t('sheet.undone') })),
  };
}
