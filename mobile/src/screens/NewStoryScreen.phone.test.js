import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { files } from '../../test/phone/memoryFiles.js';
import { startSignedIn } from '../../test/phone/startSignedIn.js';
import { App } from '../App.js';
import { LessonBody } from '../components/lessons/LessonBody.js';
import { http, photos } from '../device/index.js';
import { i18n } from '../i18n/index.js';

let core;
beforeAll(async () => (core = await startSignedIn()));
afterAll(() => core.stop());

async function press(label) {
  const controls = await screen.findAllByLabelText(label, {}, { timeout: 20_000 });
  await act(async () => fireEvent.press(controls.at(-1)));
}

test('a refused camera is explained and never opened, and backing out of the gallery is no error', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  expect(await photos.pick('gallery')).toBeNull();
});

test('a picked photo is shrunk, converted, moved out of the cache and shown as a pending Story', async () => {
  files.set('/cache/picked.jpg', Buffer.from('photo'));
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/picked.jpg', width: 1536 }] });
  render(<App />);
  for (const key of ['tabs.social', 'stories.addLabel', 'photo.gallery', 'stories.post'])
    await press(i18n.t(key));

  await waitFor(() => expect(http).toHaveBeenCalledWith(expect.objectContaining({ url: '/media' })));
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 2048,
    maxHeight: 2048,
    assetRepresentationMode: 'compatible',
  });
  expect([...files.keys()].filter((path) => path.endsWith('.jpg'))).toEqual([
    expect.stringMatching(/^\/documents\//),
  ]);
  await press(new RegExp(i18n.t('stories.state.pending')));
  expect(await screen.findByText(i18n.t('stories.waiting'))).toBeOnTheScreen();
});

test('a lesson draws its own diagrams, and neither HTML nor outside pictures', () => {
  const markdown =
    '![Truck](diagram:blind-spots)\n\n<b>one\ntwo</b>\n\n[![Outside](https://example.com/a.png)](https://example.com)';
  render(
    <I18nextProvider i18n={i18n}>
      <LessonBody markdown={markdown} />
    </I18nextProvider>,
    { unstable_validateStringsRenderedWithinText: true },
  );
  expect(screen.getByLabelText('Truck')).toBeOnTheScreen();
  expect(screen.getByText('<b>one two</b>')).toBeOnTheScreen();
  expect(screen.getByText('Outside')).toBeOnTheScreen();
  expect(screen.root.findAll(({ props }) => props.source)).toEqual([]);
});
