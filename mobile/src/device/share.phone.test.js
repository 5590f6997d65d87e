import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { files, writeFile } from '../../test/phone/memoryFiles.js';
import { describeError } from '../i18n/describeError.js';
import { i18n } from '../i18n/index.js';
import { HANDOVER_MS } from './exportedFiles.js';
import { saveToGallery } from './gallery.js';
import { shareFile, shareText } from './share.js';

const BYTES = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
const CARD = { name: 'ride-giant.png', type: 'image/png', base64: BYTES.toString('base64') };
const isAndroid = Platform.OS === 'android';
const DISK_FULL = isAndroid
  ? { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' }
  : { code: 'NSCocoaErrorDomain:640', message: 'Volume kehabisan ruang.' };

const leftovers = () => [...files.keys()].filter((path) => path.startsWith('/cache/exports/'));
const read = (url) => files.get(url.replace('file://', ''));
const onAndroidVersion = (level) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? level : '18.0');

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
  jest.clearAllMocks();
  files.clear();
  request.mockResolvedValue('granted');
  onAndroidVersion(34);
});

test('a picture is shared alone, and removed only once the other app can have read it', async () => {
  let handed;
  Share.open.mockImplementationOnce(async ({ url }) => ({ success: Boolean((handed = read(url))) }));
  expect(await shareFile(CARD)).toBe('shared');
  expect(handed).toEqual(BYTES);
  expect(Share.open.mock.lastCall).toEqual([
    { url: expect.stringMatching(/^file:\/\/.*\/ride-giant\.png$/), type: 'image/png', failOnCancel: false },
  ]);
  expect(leftovers().length > 0).toBe(isAndroid);
  await jest.advanceTimersByTimeAsync(HANDOVER_MS);
  expect(leftovers()).toEqual([]);
});

test('a cancelled or failed share leaves no file', async () => {
  Share.open.mockResolvedValueOnce({ success: false }).mockRejectedValueOnce(new Error('not_available'));
  expect(await shareFile(CARD)).toBe('cancelled');
  await expect(shareFile(CARD)).rejects.toThrow('not_available');
  expect(leftovers()).toEqual([]);
});

test('the file of a share that the app did not survive goes with the next export', async () => {
  files.set(`/cache/exports/${Date.now() - HANDOVER_MS - 1}-0/old.png`, BYTES);
  await saveToGallery(CARD);
  expect(leftovers()).toEqual([]);
});

test('text and text files stay whole, and a name cannot leave its folder', async () => {
  await shareText('Gowes & Kopi (JKT)');
  expect(Share.open.mock.lastCall[0].message).toBe('Gowes & Kopi (JKT)');
  await shareFile({ name: '../Kopi #1?.gpx', type: 'application/gpx+xml', text: '<gpx>é</gpx>' });
  expect(writeFile.mock.lastCall).toEqual([
    expect.stringMatching(/^\/cache\/exports\/[\d-]+\/\.\.-Kopi-1-\.gpx$/),
    '<gpx>é</gpx>',
    'utf8',
  ]);
});

test('saving hands the gallery the PNG, asks for no more than it needs, and cleans up', async () => {
  let handed;
  CameraRoll.saveAsset.mockImplementationOnce(async (url) => (handed = read(url)));
  expect(await saveToGallery(CARD)).toBe('saved');
  expect(handed).toEqual(BYTES);
  expect(request.mock.calls).toEqual(isAndroid ? [] : [['ios.permission.PHOTO_LIBRARY_ADD_ONLY']]);
  expect(leftovers()).toEqual([]);
});

test.each(['denied', 'blocked'])('a %s permission is explained, and nothing is written', async (answer) => {
  onAndroidVersion(28);
  request.mockResolvedValue(answer);
  expect(await saveToGallery(CARD).catch(describeError)).toBe(i18n.t('error.gallery_denied'));
  expect(writeFile).not.toHaveBeenCalled();
});

test.each([shareFile, saveToGallery])(
  'a full disk is explained by %p, which leaves no part of the file',
  async (send) => {
    writeFile.mockImplementationOnce(
      async (path) => files.set(path, BYTES.subarray(0, 1)) && Promise.reject(DISK_FULL),
    );
    expect(await send(CARD).catch(describeError)).toBe(i18n.t('error.disk_full'));
    expect(leftovers()).toEqual([]);
  },
);

test('a gallery with no room is a failure, but one that will not show the saved photo back is not', async () => {
  const noRoom = {
    code: 'E_UNABLE_TO_SAVE',
    domain: 'PHPhotosErrorDomain',
    message: '(PHPhotosErrorDomain error 3305.)',
  };
  CameraRoll.saveAsset.mockRejectedValueOnce(isAndroid ? DISK_FULL : noRoom);
  await expect(saveToGallery(CARD)).rejects.toMatchObject({ code: 'disk_full' });
  CameraRoll.saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });
  expect(await saveToGallery(CARD)).toBe('saved');
  expect(leftovers()).toEqual([]);
});
