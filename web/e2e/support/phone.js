import { serialise } from '../../../mobile/src/data/storage.js';
import { i18n } from '../../../mobile/src/i18n/index.js';
import { reviewScreen } from './review.js';

/** Tests name text by its key, so `TEST_LANGUAGE=id` runs them all in Indonesian. */
export const LANGUAGE = process.env.TEST_LANGUAGE ?? 'en';
export const t = i18n.getFixedT(LANGUAGE);

// The dialer and the SMS app are the device's edge: their links are recorded instead of followed.
function catchDeviceLinks() {
  window.openedLinks = [];
  window.addEventListener('click', (event) => {
    if (!/^(tel|sms):/.test(event.target.href)) return;
    event.preventDefault();
    window.openedLinks.push(event.target.href);
  });
}

async function storeSession({ tokens, account }) {
  localStorage.setItem('cyclist-safety.tokens', tokens);
  const opening = indexedDB.open('cyclist-safety', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('entries').put(account, 'app/account');
  await new Promise((resolve) => (opening.onsuccess = resolve));
}

/**
 * A phone-sized browser with its own storage, at `path` under `/app/` (or at an absolute one). With a `rider`
 * from `server.signIn()` it is already signed in. Other options are those of Playwright's `newContext`.
 */
export async function createPhone(browser, server, { rider, path = '', beforeLoad, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: LANGUAGE,
    timezoneId: 'Asia/Jakarta',
    ...options,
  });
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    const isFault =
      message.type() === 'error' && !/^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (isFault) faults.push(message.text());
  });
  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => {
      faults.push(`Contacted another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  await context.addInitScript(catchDeviceLinks);

  const onScreen = page.locator(':visible:not([aria-hidden="true"] *)');
  const text = (words) => page.getByText(words, { exact: true }).and(onScreen);
  const phone = {
    page,
    context,
    faults,
    open: (to) => page.goto(new URL(to, `${server.url}/app/`).href),
    /** Presses the topmost control of that name. */
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    fill: (name, value) => page.getByRole('textbox', { name, exact: true }).last().fill(value),
    sees: (words) => text(words).first().waitFor(),
    lacks: (words) => text(words).first().waitFor({ state: 'hidden' }),
    openedLinks: () => page.evaluate(() => window.openedLinks),
    /** Checks the screen's accessibility and wording. With `SCREENSHOTS=1` it also saves pictures of it. */
    review: async (name) =>
      faults.push(...(await reviewScreen(page, `${name}.${options.locale ?? LANGUAGE}`))),
  };

  if (rider) {
    const { body: user } = await rider.get('/me');
    const { accessToken, refreshToken } = rider;
    await phone.open('/app/icon.svg');
    await page.evaluate(storeSession, {
      tokens: serialise({ userId: user.id, accessToken, refreshToken }),
      account: serialise({ user, isOnboarded: true }),
    });
  }
  await beforeLoad?.(phone);
  await phone.open(path);
  return phone;
}
