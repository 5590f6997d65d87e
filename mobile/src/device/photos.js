import { PHOTO_QUALITY_PERCENT, PHOTO_SIDE_PX } from '@cyclist-safety/shared/constants/media';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { codedError } from '../lib/codedError.js';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE_PX.full,
  maxHeight: PHOTO_SIDE_PX.full,
  quality: PHOTO_QUALITY_PERCENT / 100,
  // Has the picker turn HEIC into JPEG on both platforms.
  assetRepresentationMode: 'compatible',
};

async function openCamera() {
  const answer = await request(
    Platform.select({ ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA }),
  );
  if (answer === RESULTS.UNAVAILABLE) throw codedError('no_camera');
  if (answer !== RESULTS.GRANTED) throw codedError('camera_denied');
  return launchCamera(OPTIONS);
}

export const photos = {
  /** The URI of a shrunken photo from the `camera` or `gallery`, or null if the rider backs out. */
  async pick(source) {
    const { didCancel, errorCode, assets } = await (source === 'camera'
      ? openCamera()
      : launchImageLibrary(OPTIONS));
    if (didCancel) return null;
    if (errorCode === 'camera_unavailable') throw codedError('no_camera');
    if (!assets?.[0]?.width) throw codedError('unsupported_image');
    return assets[0].uri;
  },
};
