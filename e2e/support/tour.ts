/** Visits every screen and dialog of the app, in any of its languages. */
import { BUILT_IN_TRIGGERS } from '@interval/records';

import { textsOf } from '../../apps/mobile/test/support/texts';
import { jittered, logOf, STEADY_DAY } from '../../testing/logs';
import { at } from '../../testing/zone';
import { EMAIL, signIn } from './backup';
import { type Conditions, NOW, type Phone } from './phone';

const entries = jittered(
  logOf(at('2027-01-25'), 17, () => STEADY_DAY),
  10,
  3,
)
  .filter((time) => time < at(NOW))
  .map((smokedAt, index) => ({
    smokedAt,
    triggerIds: index % 4 ? [BUILT_IN_TRIGGERS[index % 6].id] : [],
    note: index % 9 ? '' : 'After lunch, outside',
  }));

export async function tour(
  phone: Phone,
  stack,
  language: string,
  conditions: Conditions,
  visit: (stop: string) => Promise<void>,
) {
  const words = textsOf(language);
  const find = (target: string) =>
    words[target] ? phone.text(words[target]).last() : phone.id(target).first();
  /** Each name is a test id or a text's key. */
  async function go(taps: string[], landmark: string) {
    for (const target of taps) await find(target).click();
    await find(landmark).waitFor();
    await visit(landmark);
  }
  const back = () => phone.button(words['common.back']).click();

  await phone.open({ locale: `${language}-DE`, reducedMotion: 'reduce', ...conditions });
  await go([], 'onboarding.welcome');
  await go(['onboarding-accept'], 'onboarding.numbersTitle');
  await go(['onboarding-next'], 'onboarding.alertsTitle');
  await go(['onboarding-next'], 'consent-decline');
  await go(['consent-decline'], 'home.empty');
  await go(['tab-history'], 'history.empty');
  await go(['tab-insights'], 'insights.tooLittle');
  await go(['tab-progress'], 'progress.weekEmpty');

  await phone.openWith({ entries, settings: { baselinePerDay: 22, intervalGoalMin: 45 } });
  await go([], 'home-card');
  await go(['tab-progress'], 'week-verdict');
  await go(['tab-insights'], 'insights-count');
  for (const period of ['week', 'month', 'year']) await go([`insights.${period}`], `insights.${period}`);
  await go(['tab-history'], 'history-row');
  await go(['history-row'], 'entry-save');
  await phone.id('entry-note').fill('Changed');
  await back();
  await go([], 'entry.discardTitle');

  await go(['entry.discard', 'tab-settings'], 'settings.pace');
  await go(['goal.title'], 'goal.label');
  await go(['common.cancel', 'baseline.title'], 'baseline.label');
  await go(['common.cancel', 'settings.privacy'], 'consent-accept');
  await go(['common.cancel', 'settings.language'], 'settings.system');
  await go(['settings.system', 'triggers.title'], 'triggers.hint');
  await go(['triggers.add'], 'triggers.name');
  await go(['common.save'], 'problems.labelBlank');
  await find('common.cancel').click();
  await back();
  await signIn(phone, stack);
  await go(['backup-backUp'], 'backup.saved');
  await go(['backup-restore'], 'backup-confirm');
  stack.google.plant(EMAIL, 'damaged');
  await go(['common.cancel', 'backup-backUp'], 'backup.replaceTitle');
  await go(['common.cancel', 'wipe.title'], 'wipe.alsoBackup');
  await phone.page.getByRole('textbox').fill(words['wipe.word']);
  await phone.page.context().setOffline(true);
  await go(['wipe.alsoBackup', 'common.delete'], 'wipe.deviceOnly');
  await go(['common.cancel', 'backup-backUp'], 'problems.offline');
  await phone.page.context().setOffline(false);

  await go(['tab-home', 'home-rescue'], 'rescue.chooseTitle');
  await go(['rescue-delay-2'], 'rescue-countdown');
  await phone.page.clock.fastForward('03:00');
  await go([], 'rescue.questionBody');
  await go(['rescue-add'], 'rescue-delay-10');
  await go(['rescue-delay-10', 'rescue-held'], 'rescue-done');
  await go(['rescue-done', 'home-log'], 'trigger-sheet');

  await phone.open({ time: '2027-02-14 09:00' });
  await go([], 'comeback.didntLog');
  await phone.putDatabase(Buffer.from('not a database '.repeat(400)));
  await phone.load();
  await go([], 'startup.title');
}
