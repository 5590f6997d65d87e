import { Platform } from 'react-native';
import Share from 'react-native-share';
import { HANDOVER_MS, writeExport } from './exportedFiles.js';

async function openSheet(content) {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** Resolves to `'shared'` or `'cancelled'`, or to `'copied'` in a browser that has no share sheet. */
export const shareText = (message) => openSheet({ message });

/**
 * Shares `{name, type, base64}` or `{name, type, text}`. It goes alone, because some chat apps drop a picture
 * that comes with words. Resolves to `'shared'` or `'cancelled'`, or to `'downloaded'` in a browser.
 */
export async function shareFile(file) {
  const { url, remove } = await writeExport(file);
  let outcome;
  try {
    outcome = await openSheet({ url, type: file.type });
    return outcome;
  } finally {
    // Android answers as soon as an app is chosen, which is before that app has read the file.
    if (outcome === 'shared' && Platform.OS === 'android') setTimeout(remove, HANDOVER_MS);
    else await remove();
  }
}
