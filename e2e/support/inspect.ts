/** Checks that run inside the page, on whatever screen or dialog is in front. */
import type { Page } from '@playwright/test';
import axe from 'axe-core';

export async function axeViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Text that is cut off or broken inside a word, and controls that are too small or cannot be reached. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const shown = (selector: string) =>
      [...front.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const faults: string[] = [];

    for (const text of shown('div[dir], h1, h2')) {
      const { left, right } = text.getBoundingClientRect();
      const cut = getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 1;
      if (cut || text.scrollWidth > text.clientWidth + 1 || left < 0 || right > innerWidth)
        faults.push(`cut off: ${text.textContent}`);
      // An e-mail address has nowhere better to break.
      for (const node of [...text.childNodes].filter(
        (child) => child instanceof Text && !child.data.includes('@'),
      )) {
        for (const word of node.data.matchAll(/\p{L}+|\d+/gu)) {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
            faults.push(`broken: ${word[0]}`);
        }
      }
    }

    // The trigger sheet and a notice cover the page on purpose, for five seconds.
    const cover = shown('[data-testid=trigger-sheet], [data-testid=notice]')[0] ?? front;
    const controls = shown(
      'button, input, textarea, [role=tab], [role=switch], [role=checkbox], [role=radio]',
    );
    for (const control of controls
      .filter((each) => cover.contains(each))
      .slice(0, 25)
      .reverse()) {
      if (control.ariaDisabled === 'true') continue;
      control.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const name = control.ariaLabel ?? control.textContent;
      if (Math.min(width, height) < 43.5) faults.push(`small: ${name}`);
      if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
        faults.push(`out of reach: ${name}`);
    }
    return faults;
  });
}
