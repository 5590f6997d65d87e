import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { copyText } from './clipboard.js';

export async function shareText(text) {
  if (!navigator.share) return copyText(text).then(() => 'copied');
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
    return 'cancelled';
  }
}

export async function shareFile({ name, type, base64, text }) {
  const content = base64 ? await (await fetch(`data:${type};base64,${base64}`)).blob() : text;
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return 'downloaded';
}
