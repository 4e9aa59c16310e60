/** How things are going, told truly: the week, small wins, the baseline, achievements and milestones. */
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/common/Card';
import { Pending } from '../../components/common/Pending';
import { BadgeGrid } from '../../components/progress/BadgeGrid';
import { BaselineCard } from '../../components/progress/BaselineCard';
import { MilestoneList } from '../../components/progress/MilestoneList';
import { TrendCard } from '../../components/progress/TrendCard';
import { WeekCard } from '../../components/progress/WeekCard';
import { WinsFeed } from '../../components/progress/WinsFeed';
import { useProgressReport } from '../../hooks/useReports';
import { useSettings } from '../../hooks/useSettings';
import { BaselineDialog } from '../shared/NumberDialogs';
import { Screen } from '../shared/Screen';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { baselinePerDay } = useSettings();
  const query = useProgressReport();
  const [editingBaseline, setEditingBaseline] = useState(false);
  const report = query.isError ? undefined : query.data;
  // What lies below the first screenful follows in a render of its own.
  const showRest = useDeferredValue(report !== undefined, false);
  const wins = (
    <>
      <SectionTitle>{t('wins.title')}</SectionTitle>
      <WinsFeed wins={report?.wins ?? []} />
    </>
  );
  return (
    <Screen inTabs title={t('tabs.progress')}>
      {report ? (
        <>
          {/* For someone in their longest gap yet, that is the news, and the weekly gaps are not. */}
          {report.recordGap && wins}
          <WeekCard {...report.weekly} />
          {!report.recordGap && <TrendCard weeks={report.weekly.trend} />}
          <BaselineCard
            baseline={baselinePerDay}
            known={report.known}
            onSetBaseline={() => setEditingBaseline(true)}
          />
          {showRest && (
            <>
              {!report.recordGap && wins}
              <SectionTitle>{t('badges.title')}</SectionTitle>
              <BadgeGrid achievements={report.achievements} hasBaseline={Boolean(baselinePerDay)} />
              <SectionTitle>{t('milestones.title')}</SectionTitle>
              <MilestoneList timeline={report.timeline} recordGap={report.recordGap} />
            </>
          )}
        </>
      ) : (
        <Pending query={query} />
      )}
      {editingBaseline && <BaselineDialog onClose={() => setEditingBaseline(false)} />}
    </Screen>
  );
}
