import { test as baseTest, expect } from '@playwright/test';

/** Fails a test on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        violations.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        violations.push(`Request to another origin: ${url}`);
      }
    });

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

export { expect };
