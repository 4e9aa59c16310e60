/** Playwright's `test`, with a phone whose page must end without an uncaught error. */
import { test as base, expect } from '@playwright/test';

import { createPhone, type Phone } from './phone';
import { serveSite, type Site } from './site';

export { expect };

export const test = base.extend<{ phone: Phone; site: Site }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const site = await serveSite();
    await provide(site);
    site.close();
  },
  phone: async ({ site }, provide) => {
    const phone = createPhone(site);
    await provide(phone);
    await phone.discard();
    expect(phone.errors).toEqual([]);
  },
});
