/** Makes every service, once, from the device's edges. */
import type { Settings } from '@interval/records';
import type { PeriodKind } from '@interval/rules';

import { translatorFor } from '../i18n/languages';
import { type Ads, createAds } from './ads/ads';
import { createAccount } from './backup/account';
import { type Backups, createBackups } from './backup/backups';
import { finishRestore } from './backup/contents';
import { prepareDatabase } from './database/migrations';
import type { DeviceEdges } from './device/edges';
import type { DeviceProfile } from './device/profile';
import { createHistory, type EntryHistory } from './history/history';
import { createLedger, type Ledger } from './ledger/ledger';
import { createListeners } from './listeners';
import { createQuickLog, type QuickLog } from './logging/quickLog';
import { createPacing, type Pacing } from './pace/pacing';
import { createQueue } from './queue';
import { createAlertKeeper } from './reminders/alertKeeper';
import { type Alerts, createAlerts } from './reminders/alerts';
import type { AlertText } from './reminders/reminders';
import { type HomeReport, homeReport } from './reports/homeReport';
import { type InsightsReport, insightsReport } from './reports/insightsReport';
import { type ProgressReport, progressReport } from './reports/progressReport';
import { createDelays, type Delays } from './rescue/delays';
import { openSettingsFile } from './settings/settingsFile';
import { createTriggerList, type TriggerList } from './triggers/triggerList';
import { createWidgetKeeper } from './widget/widgetKeeper';
import { beginWipe, finishWipe } from './wipe/wipe';

export interface Services {
  now: () => number;
  settings: () => Settings;
  profile: () => DeviceProfile;
  changeSettings: (change: Partial<Settings>) => Promise<void>;
  /** Called after every change to the log or the settings. */
  onChange: (listener: () => void) => () => void;
  /** For when only time has passed: closes an unanswered delay and evaluates achievements. */
  catchUp: () => Promise<void>;
  /** For a return to the foreground: also reads the device and its alerts again. */
  resume: () => Promise<void>;
  reports: {
    home: () => Promise<HomeReport>;
    progress: () => Promise<ProgressReport>;
    insights: (kind: PeriodKind, offset: number) => Promise<InsightsReport>;
  };
  triggers: TriggerList;
  history: EntryHistory;
  deleteAllData: () => Promise<void>;
  quickLog: QuickLog;
  delays: Delays;
  alerts: Alerts;
  pacing: Pacing;
  ads: Ads;
  backups: Backups;
}

export async function openServices(edges: DeviceEdges): Promise<Services> {
  const { now, newId, reminders } = edges;
  await edges.followZone();
  const [sql, settingsFile] = await Promise.all([edges.connect(), openSettingsFile(edges.storage)]);
  await prepareDatabase(sql);

  let currentProfile = edges.readProfile();
  const profile = (): DeviceProfile => currentProfile;
  const settings = settingsFile.current;
  const changes = createListeners();

  const text = (): AlertText => {
    const t = translatorFor(settings().locale, profile().languageTags);
    return {
      title: t('alert.title'),
      body: t('alert.body'),
      channel: t('alert.channel'),
      held: t('rescue.held'),
      smoked: t('rescue.smoked'),
    };
  };
  const keeper = createAlertKeeper({ reminders, now, text, switchedOn: () => settings().notificationsOn });
  const widgets = createWidgetKeeper(edges);

  const ledger: Ledger = createLedger({
    sql,
    now,
    settings,
    profile,
    takeArrivals: widgets.mergeTaps,
    onCommit(newest, taps) {
      keeper.follow(newest);
      widgets.follow(ledger, newest, taps);
      changes.tell();
    },
  });

  // A disk too full to write can still be read, and nothing here is the user's to lose.
  const catchUp = (): Promise<void> => ledger.catchUp().catch(() => changes.tell());

  async function changeSettings(change: Partial<Settings>): Promise<void> {
    await settingsFile.save(change);
    await catchUp();
  }

  const inTurn = createQueue();
  const account = createAccount({ edges: edges.backup, settings, changeSettings, inTurn });
  const leftovers = { settingsFile, widgets, account };

  // What still cannot finish is tried again at the next launch.
  await finishWipe(ledger, leftovers).catch(() => undefined);
  await finishRestore(ledger, settingsFile).catch(() => undefined);
  inTurn(account.tidy).catch(() => undefined);
  await catchUp();

  return {
    now,
    settings,
    profile,
    changeSettings,
    onChange: changes.add,
    catchUp,
    async resume() {
      await edges.followZone();
      currentProfile = edges.readProfile();
      keeper.distrust();
      await catchUp();
    },
    reports: {
      home: () => ledger.read(homeReport),
      progress: () => ledger.read(progressReport),
      insights: (kind, offset) => ledger.read((reading) => insightsReport(reading, kind, offset)),
    },
    triggers: createTriggerList(ledger, newId),
    history: createHistory(ledger, newId),
    deleteAllData: () =>
      inTurn(async () => {
        await beginWipe(ledger);
        await finishWipe(ledger, leftovers).finally(catchUp);
      }),
    quickLog: createQuickLog(ledger, newId),
    delays: createDelays(ledger, newId),
    alerts: createAlerts({ reminders, keeper, text, changeSettings }),
    pacing: createPacing({ ledger, now, changeSettings }),
    ads: createAds({ settings, region: () => profile().region, changeSettings }),
    backups: createBackups({
      edges: edges.backup,
      account,
      ledger,
      settingsFile,
      changeSettings,
      catchUp,
      inTurn,
    }),
  };
}
