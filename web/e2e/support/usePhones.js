import { afterAll, afterEach, expect } from 'vitest';
import { launchBrowser } from './browser.js';
import { createPhone } from './phone.js';
import { screenshotPath } from './review.js';

/**
 * Gives a test file `openPhone(options)`. A phone lasts for one test, which fails if its page threw, logged an
 * error, contacted another host or did not pass a `review`.
 */
export async function usePhones(server) {
  const browser = await launchBrowser();
  const phones = [];
  afterAll(() => browser.close());

  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    for (const [index, { page, context }] of used.entries()) {
      if (task.result.state === 'fail')
        await page.screenshot({
          path: screenshotPath(`failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}-${index}`),
        });
      await context.close();
    }
    expect(used.flatMap((phone) => phone.faults)).toEqual([]);
  });

  return async (options) => {
    const phone = await createPhone(browser, server, options);
    phones.push(phone);
    return phone;
  };
}
