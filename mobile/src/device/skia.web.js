import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import engineUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { useEffect, useRef } from 'react';
import { codedError } from '../lib/codedError.js';
import { readFontFiles } from './fontFiles.js';

const SHARPEST_PIXEL_RATIO = 2;

let files;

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
  const Skia = JsiSkApi(globalThis.CanvasKit);
  const fontFiles = Object.entries(fonts).map(([face, bytes]) => [face, Skia.Data.fromBytes(bytes)]);
  return { Skia, fontFiles: Object.fromEntries(fontFiles) };
}

// Skia's own view takes a WebGL context each, and phone browsers allow fewer than the editor shows.
export function SkiaDrawing({ draw, width, height }) {
  const element = useRef(null);
  useEffect(() => {
    // A task each, so that a dozen drawings do not hold up a tap.
    const timer = setTimeout(() => {
      if (!element.current) return;
      const ratio = Math.min(window.devicePixelRatio, SHARPEST_PIXEL_RATIO);
      Object.assign(element.current, {
        width: Math.round(width * ratio),
        height: Math.floor(height * ratio),
      });
      const { CanvasKit } = globalThis;
      const surface = new JsiSkSurface(CanvasKit, CanvasKit.MakeSWCanvasSurface(element.current));
      surface.getCanvas().clear(CanvasKit.TRANSPARENT);
      draw(surface.getCanvas(), element.current.width);
      surface.flush();
      surface.dispose();
    });
    return () => clearTimeout(timer);
  }, [draw, width, height]);
  return <canvas ref={element} style={{ position: 'relative', width, height }} />;
}
