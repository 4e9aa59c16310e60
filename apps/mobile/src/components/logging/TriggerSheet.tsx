/** Confirms a cigarette that is already saved, and offers its triggers and Undo for five seconds. */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Trigger } from '@interval/records';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { announce } from '../../hooks/screenReader';
import { useAutoDismiss } from '../../hooks/useAutoDismiss';
import { themedStyles } from '../../hooks/usePalette';
import type { Receipt } from '../../hooks/useQuickLog';
import { useFormat } from '../../hooks/useSettings';
import { Button, IconButton } from '../common/Button';
import { Words } from '../common/Words';
import { loggedLine } from './loggedLine';
import { TriggerChips } from './TriggerChips';

interface TriggerSheetProps {
  receipt: Receipt;
  triggers: readonly Trigger[];
  /** The screen behind already says that it was logged. */
  confirmed: boolean;
  onToggle: (triggerId: string) => void;
  onUndo: () => void;
  onClose: () => void;
}

const RISE = { duration: 180 };

/** Mount one for each log: a reused modal sheet can refuse to open again. */
export function TriggerSheet({
  receipt,
  triggers,
  confirmed,
  onToggle,
  onUndo,
  onClose,
}: TriggerSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hold = useAutoDismiss(onClose);
  const title = loggedLine(receipt.session, t, useFormat());
  const spoken = receipt.possibleDuplicate ? `${title} ${t('sheet.duplicate')}` : title;
  useEffect(() => announce(spoken), [spoken]);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={RISE}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          testID="trigger-sheet"
          onTouchStart={hold}
          onPointerDown={hold}
          onFocus={hold}
          style={styles.content}
        >
          <View style={styles.header}>
            <Words type="strong" style={styles.title}>
              {confirmed ? t('sheet.prompt') : title}
            </Words>
            <Button look="plain" label={t('common.undo')} onPress={onUndo} />
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {receipt.possibleDuplicate && (
            <View style={styles.duplicate}>
              <Words type="label">{t('sheet.duplicate')}</Words>
              <Words type="small">{t('sheet.duplicateHint')}</Words>
            </View>
          )}
          {!confirmed && triggers.some(({ hidden }) => !hidden) && (
            <Words type="small" tone="muted">
              {t('sheet.prompt')}
            </Words>
          )}
          <TriggerChips
            triggers={triggers}
            chosen={receipt.entry.triggerIds}
            onToggle={(id) => {
              hold();
              onToggle(id);
            }}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: SHADOW.raised,
  },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  duplicate: { padding: SPACE.sm, borderRadius: RADIUS.control, backgroundColor: palette.inset },
}));
