/** A page that also hosts the trigger sheet and notices while it is in front. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { NoticeBar } from '../../components/common/NoticeBar';
import { Page, type PageProps } from '../../components/common/Page';
import { TriggerSheet } from '../../components/logging/TriggerSheet';
import { useReceiptActions } from '../../hooks/useQuickLog';
import { useFiguresShown } from '../../hooks/useReports';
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
      <AfterFigures key={receipt.entry.id}>
        <TriggerSheet
          receipt={receipt}
          triggers={triggers}
          confirmed={receipt.session?.id === watchedDelayId}
          onToggle={(triggerId) => toggleTag(receipt.entry.id, triggerId)}
          onUndo={() => undo(receipt)}
          onClose={() => showReceipt(null)}
        />
      </AfterFigures>
    )
  );
}

/** The sheet is slow to mount, and would hold up the new count and timer behind it. */
function AfterFigures({ children }: { children: ReactNode }): ReactNode {
  return useFiguresShown() && children;
}
