/** Every screen and dialog, at 360×640. */
import { LANGUAGES } from '../apps/mobile/src/i18n/languages';
import { axeViolations, layoutFaults } from './support/inspect';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test.use({ withBackup: true });

async function faultsOnTour(phone, stack, language, conditions, inspect) {
  const faults = [];
  await tour(phone, stack, language, conditions, async (stop) => {
    // Sheets and dialogs slide in, so a fault counts only if it is still there a moment later.
    let found = await inspect(phone.page);
    for (let tries = 0; found.length > 0 && tries < 2; tries += 1) {
      await phone.page.waitForTimeout(500);
      found = await inspect(phone.page);
    }
    faults.push(...found.map((fault) => `${stop}: ${fault}`));
  });
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in ${colorScheme} mode`, async ({ phone, stack }) => {
    expect(await faultsOnTour(phone, stack, 'en', { colorScheme }, axeViolations)).toEqual([]);
  });
}

for (const [language, textScale] of [
  ...Object.keys(LANGUAGES).map((code) => [code, 1]),
  ['en', 2],
  ['de', 2],
]) {
  test(`nothing is clipped or out of reach in ${language} at ${textScale * 100}% text`, async ({
    phone,
    stack,
  }) => {
    expect(await faultsOnTour(phone, stack, language, { textScale }, layoutFaults)).toEqual([]);
  });
}
