import { logOf, STEADY_DAY } from '../testing/logs';
import { at } from '../testing/zone';
import { NOW } from './support/phone';
import { expect, test } from './support/test';

const entries = logOf(at('2027-01-25'), 17, () => STEADY_DAY).filter((time) => time < at(NOW));

/** Texts that run out of their own box, or off the screen. */
const clipped = () =>
  [...document.querySelectorAll('div[dir], h1, h2')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter(
      (text) => text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth,
    )
    .map((text) => text.textContent);

test('nothing is clipped in German at 360 px', async ({ phone }) => {
  await phone.openWith(
    { entries, settings: { locale: 'de', baselinePerDay: 20 } },
    { reducedMotion: 'reduce' },
  );
  for (const [control, landmark] of [
    ['tab-history', 'history-row'],
    ['tab-insights', 'insights-count'],
    ['tab-progress', 'week-verdict'],
    ['tab-settings', 'tab-settings'],
    ['tab-home', 'home-card'],
    ['home-rescue', 'rescue-delay-5'],
    ['rescue-delay-5', 'rescue-countdown'],
    ['rescue-held', 'rescue-done'],
  ]) {
    await phone.id(control).click();
    await phone.id(landmark).first().waitFor();
    expect(await phone.page.evaluate(clipped), control).toEqual([]);
  }
});
