import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createKit } from '../../mobile/src/components/drawing/createKit.js';
import { drawPhoto } from '../../mobile/src/device/skiaPhoto.web.js';
import { withFastSurfaces } from '../../mobile/src/device/skiaSurfaces.js';

const fromApp = createRequire(new URL('../../mobile/', import.meta.url));
const WEIGHTS = {
  light: '300Light',
  medium: '500Medium',
  bold: '700Bold',
  black: '900Black',
  italic: '900Black_Italic',
};

/** The app's drawing kit on CanvasKit, with the `Skia` and `fontFiles` that it draws with. */
export async function openKit() {
  globalThis.CanvasKit = await fromApp('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = fromApp('@shopify/react-native-skia/lib/commonjs/skia/web');
  const Skia = JsiSkApi(withFastSurfaces(globalThis.CanvasKit));
  const read = (weight) =>
    readFileSync(fromApp.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const fontFiles = Object.fromEntries(
    Object.entries(WEIGHTS).map(([face, weight]) => [face, Skia.Data.fromBytes(read(weight))]),
  );
  return { Skia, fontFiles, ...createKit({ Skia, fontFiles, drawPhoto }) };
}
