import { test as baseTest, expect } from '@playwright/test';
import { createSession } from './createSession';

export { expect };

/** Adds `session`, and fails a test during which the page threw an uncaught error. */
export const test = baseTest.extend({
  async session({ page, baseURL }, use) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const session = createSession(page, baseURL);
    await use(session);
    await session.server?.close();
    expect(pageErrors).toEqual([]);
  },
});
