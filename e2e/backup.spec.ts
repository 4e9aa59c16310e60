import { BUILT_IN_TRIGGERS } from '@interval/records';

import { at } from '../testing/zone';
import { EMAIL, signIn } from './support/backup';
import { expect, test } from './support/test';

test.use({ withBackup: true });

const entries = [0, 1, 2, 3, 4].map((index) => ({
  smokedAt: at(`2027-02-10 0${index + 5}:00`),
  triggerIds: [BUILT_IN_TRIGGERS[index].id],
}));

test.beforeEach(async ({ phone, stack }) => {
  await phone.openWith({ entries });
  await phone.id('tab-settings').click();
  await signIn(phone, stack);
});

test('acceptance 11: back up, delete all data, and restore', async ({ phone, stack }) => {
  await phone.id('backup-backUp').click();
  await expect(phone.id('notice')).toContainText('Backup saved.');

  await phone.text('Delete all data').click();
  await phone.page.getByRole('textbox').fill('delete');
  await phone.button('Delete').click();
  await phone.id('onboarding-accept').click();
  expect(await phone.page.evaluate(() => Object.keys(localStorage))).toEqual(['settings']);
  await phone.id('onboarding-next').click();
  await phone.text('Know when a delay ends').waitFor();
  await phone.id('onboarding-next').click();
  await phone.id('consent-decline').click();
  await expect(phone.id('home-count')).toHaveText('0');

  await phone.id('tab-settings').click();
  await signIn(phone, stack);
  await phone.id('backup-restore').click();
  await phone.id('backup-confirm').click();
  await expect(phone.id('notice')).toContainText('Backup restored.');
  await expect(phone.text(/^Last backup: /)).toBeVisible();
  await phone.id('tab-history').click();
  await expect(phone.id('history-row')).toHaveText([
    /09:00Boredom/,
    /08:00Social/,
    /07:00Work/,
    /06:00Coffee/,
    /05:00Stress/,
  ]);

  await phone.id('tab-settings').click();
  await phone.text('Delete all data').click();
  await phone.text('Also delete backup').click();
  await phone.page.getByRole('textbox').fill('delete');
  await phone.button('Delete').click();
  await phone.id('onboarding-accept').waitFor();
  expect(stack.google.fileOf(EMAIL)).toBeNull();
});

test('acceptance 12: offline, logging and Insights work, and Back up now says so', async ({ phone }) => {
  await phone.page.context().setOffline(true);
  phone.requests.length = 0;

  await phone.id('tab-home').click();
  expect((await phone.page.getByTestId('ad-banner').boundingBox()).height).toBe(0);
  await phone.id('home-log').click();
  await expect(phone.id('home-count')).toHaveText('6');
  await phone.id('tab-insights').click();
  await expect(phone.id('insights-count')).toHaveText('6');
  await phone.id('tab-settings').click();
  await phone.id('backup-backUp').click();
  await expect(phone.id('backup-backUp')).toContainText('No connection, try later');
  expect(phone.requests).toEqual([]);
});

test("a whole day's use, signed in, asks for nothing but the app's own files", async ({ phone, site }) => {
  phone.requests.length = 0;

  await phone.open({ time: '2027-02-11 07:00' });
  for (let hour = 7; hour < 25; hour += 3) {
    await phone.id('home-delay-2').click();
    await phone.page.clock.fastForward('03:00');
    await phone.id(hour % 2 ? 'rescue-held' : 'rescue-smoked').click();
    await phone.id('rescue-done').click();
    await phone.page.clock.fastForward('05:00');
    await phone.id('home-log').click();
    await phone.id('trigger-sheet').getByText('Coffee').click();
    for (const tab of ['history', 'insights', 'progress', 'settings', 'home'])
      await phone.id(`tab-${tab}`).click();
    await phone.page.clock.fastForward('02:52:00');
  }
  const ownFile = new RegExp(`^(blob:)?${site.origin}/($|_expo/static/|assets/|favicon)`);
  expect(phone.requests.filter((url) => !ownFile.test(url))).toEqual([]);
  expect((await phone.stored()).rows('SELECT count(*) AS n FROM entries')).toEqual([{ n: 14 }]);
});
