import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { codedError } from '../lib/codedError.js';
import { explainFullDisk, writeExport } from './exportedFiles.js';

const ANDROID_10 = 29;

async function mayAddPhotos() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_10) return true;
  const answer = await request(
    Platform.select({
      ios: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
      android: PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    }),
  );
  return answer === RESULTS.GRANTED || answer === RESULTS.LIMITED;
}

// After saving, iOS reads the photo back, which leave to add photos does not allow. That rejection has no
// system error behind it, unlike a failed save.
const isOnlyUnreadable = ({ code, domain }) => code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';

/** Adds `{name, type, base64}` to the phone's photos. Resolves to `'saved'`, or to `'downloaded'` in a browser. */
export async function saveToGallery(file) {
  if (!(await mayAddPhotos())) throw codedError('gallery_denied');
  const { url, remove } = await writeExport(file);
  await CameraRoll.saveAsset(url, { type: 'photo' })
    .catch((error) => isOnlyUnreadable(error) || explainFullDisk(error))
    .finally(remove);
  return 'saved';
}
