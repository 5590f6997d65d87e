import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import engineUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { useEffect, useRef } from 'react';
import { codedError } from '../lib/codedError.js';
import { readFontFiles } from './fontFiles.js';
import { drawPhoto } from './skiaPhoto.web.js';
import { withFastSurfaces } from './skiaSurfaces.js';

const SHARPEST_PIXEL_RATIO = 2;

/** A browser paints on the thread that handles taps, and a painted canvas is cheap to keep. */
export const PAGES_DRAWN_AHEAD = Infinity;

let files;
let Skia;

async function download(url) {
  // Each file's name holds a hash of it, so a cached copy is never out of date.
  const response = await fetch(url, { cache: 'force-cache', priority: 'low' });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const downloadSkia = () =>
  (files ??= Promise.all([download(engineUrl), readFontFiles(download)]).catch(() => {
    files = null;
    throw codedError('unreachable');
  }));

export async function loadSkia() {
  const [engine, fonts] = await downloadSkia();
  // Skia's loader remembers a failure for good, so it is given a file that has already arrived.
  const localUrl = URL.createObjectURL(new Blob([engine], { type: 'application/wasm' }));
  await LoadSkiaWeb({ locateFile: () => localUrl });
  URL.revokeObjectURL(localUrl);
  Skia = JsiSkApi(withFastSurfaces(globalThis.CanvasKit));
  const fontFiles = Object.entries(fonts).map(([face, bytes]) => [face, Skia.Data.fromBytes(bytes)]);
  return { Skia, drawPhoto, fontFiles: Object.fromEntries(fontFiles) };
}

function paint(element, draw, width, height) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas(), width);
  const image = surface.makeImageSnapshot();
  const pixels = new ImageData(new Uint8ClampedArray(image.readPixels().buffer), width);
  [image, surface].forEach((object) => object.dispose());
  Object.assign(element, { width, height }).getContext('2d').putImageData(pixels, 0, 0);
}

// Skia's own view takes a WebGL context each, and phone browsers allow fewer than the editor shows.
export function SkiaDrawing({ draw, width, height }) {
  const element = useRef(null);
  useEffect(() => {
    const ratio = Math.min(window.devicePixelRatio, SHARPEST_PIXEL_RATIO);
    // A task each, so that a dozen drawings do not hold up a tap.
    const timer = setTimeout(
      () =>
        element.current && paint(element.current, draw, Math.ceil(width * ratio), Math.ceil(height * ratio)),
    );
    return () => clearTimeout(timer);
  }, [draw, width, height]);
  return <canvas ref={element} style={{ width, height }} />;
}
