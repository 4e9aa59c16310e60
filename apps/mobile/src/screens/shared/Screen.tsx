/** A page that also hosts the trigger sheet and notices while it is in front. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoticeBar } from '../../components/common/NoticeBar';
import { Page, type PageProps } from '../../components/common/Page';
import { TriggerSheet } from '../../components/logging/TriggerSheet';
import { useReceiptActions } from '../../hooks/useQuickLog';
import { useTriggers } from '../../hooks/useTriggers';
import { closeNotice, showReceipt, useUi } from '../../store/ui';

export function Screen(page: Omit<PageProps, 'overlay'>): ReactElement {
  return <Page {...page} overlay={<Overlays />} />;
}

function Overlays(): ReactElement | null {
  const focused = useIsFocused();
  const receipt = useUi((ui) => ui.receipt);
  const notice = useUi((ui) => ui.notice);
  const watchedDelayId = useUi((ui) => ui.watchedDelayId);
  const triggers = useTriggers();
  const { toggleTag, undo } = useReceiptActions();
  if (!focused) return null;
  if (notice) return <NoticeBar key={notice.serial} {...notice} onClose={closeNotice} />;
  return (
    receipt && (
      <TriggerSheet
        key={receipt.entry.id}
        receipt={receipt}
        triggers={triggers}
        confirmed={receipt.session?.id === watchedDelayId}
        onToggle={(triggerId) => toggleTag(receipt.entry.id, triggerId)}
        onUndo={() => undo(receipt)}
        onClose={() => showReceipt(null)}
      />
    )
  );
}
