import { openUrl } from './openUrl.js';

const LAUNCH_MS = 800;

// A page learns that an SMS app has opened only by losing the focus to it.
export async function composeSms(phone, text) {
  const separator = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? '&' : '?';
  await openUrl(`sms:${phone}${separator}body=${encodeURIComponent(text)}`);
  await new Promise((resolve) => setTimeout(resolve, LAUNCH_MS));
  if (!document.hasFocus())
    await new Promise((resolve) => window.addEventListener('focus', resolve, { once: true }));
}
