/** The timer, today's figures, at most one card, and the two main actions. */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/ads/Banner';
import { Button } from '../../components/common/Button';
import { Pending } from '../../components/common/Pending';
import { Words } from '../../components/common/Words';
import { ComebackNote } from '../../components/home/ComebackNote';
import { DayStrip } from '../../components/home/DayStrip';
import { HeroCard } from '../../components/home/HeroCard';
import { PaceNote } from '../../components/home/PaceNote';
import { RescueRow } from '../../components/home/RescueRow';
import { isOpen, useDelay, useStartDelay } from '../../hooks/useDelay';
import { usePacing } from '../../hooks/usePacing';
import { useLogCigarette } from '../../hooks/useQuickLog';
import { useHomeReport } from '../../hooks/useReports';
import { useFormat, useSettings } from '../../hooks/useSettings';
import { showReceipt, useUi } from '../../store/ui';
import { GoalDialog } from '../shared/NumberDialogs';
import { Screen } from '../shared/Screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { intervalGoalMin } = useSettings();
  const pacing = usePacing();
  const query = useHomeReport();
  const [goalEdit, setGoalEdit] = useState<{ suggested?: number } | null>(null);
  const report = query.isError ? undefined : query.data;
  const card = report?.card;

  return (
    <Screen
      inTabs
      title={t('common.today')}
      aside={
        report && (
          <Words type="small" tone="muted" maxScale={1.3}>
            {format.date(report.today.start, 'weekday')}
          </Words>
        )
      }
      dock={<HomeDock dialogOpen={goalEdit !== null} />}
    >
      {card?.kind === 'comeback' && (
        <ComebackNote
          run={card}
          onAnswer={(answer) => pacing.answerEmptyDays(card.days, answer)}
          onAddMissed={(suggestedAt) => navigation.navigate('EntryEdit', { suggestedAt })}
          onDismiss={() => pacing.dismissEmptyDays(card.days)}
        />
      )}
      {report ? (
        <HeroCard report={report} goalMin={intervalGoalMin} onEditGoal={() => setGoalEdit({})} />
      ) : (
        <Pending query={query} />
      )}
      {card && card.kind !== 'comeback' && (
        <PaceNote
          card={card}
          onSetGoal={pacing.setGoal}
          onStay={() => pacing.stay(card)}
          onEase={(suggested) => setGoalEdit({ suggested })}
        />
      )}
      {report && <DayStrip {...report.today} />}
      {goalEdit && <GoalDialog {...goalEdit} onClose={() => setGoalEdit(null)} />}
    </Screen>
  );
}

function HomeDock({ dialogOpen }: { dialogOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const sheetOpen = useUi((ui) => ui.receipt !== null);
  const delay = useDelay();
  const log = useLogCigarette();
  const openRescue = (): void => {
    showReceipt(null);
    navigation.navigate('Rescue');
  };
  const start = useStartDelay(openRescue);
  return (
    <>
      <RescueRow open={delay && isOpen(delay) ? delay : null} onOpen={openRescue} onStart={start} />
      <View>
        <Button testID="home-log" size="large" icon="plus" label={t('home.log')} onPress={log} />
        {focused && !sheetOpen && !dialogOpen && <Banner />}
      </View>
    </>
  );
}
