import { t } from './phone.js';

/** For `beforeLoad`: lets through the page and its one script, and leaves every other request unanswered. */
export async function starveOfNetwork({ page }) {
  await page.routeWebSocket(/./, () => {});
  await page.route(
    ({ pathname }) => !/^\/app\/($|_expo\/static\/js\/web\/(index|__))/.test(pathname),
    () => {},
  );
}

/** For `beforeLoad`: presses SOS as soon as it is drawn, and notes when as `window.sosReadyMs`. */
export const pressSosAtOnce = ({ page }) =>
  page.addInitScript((label) => {
    const observer = new MutationObserver(() => {
      const button = document.querySelector(`[aria-label="${label}"]`);
      if (!button) return;
      observer.disconnect();
      window.sosReadyMs = performance.now();
      button.click();
    });
    observer.observe(document, { childList: true, subtree: true });
  }, t('sos.button'));
