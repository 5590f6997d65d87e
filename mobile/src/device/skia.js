import { createPicture, loadData, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { readFontFiles } from './fontFiles.js';
import { drawPhoto } from './skiaPhoto.js';

/** To each side of a pager's page. A phone paints on its GPU, where each page that is kept holds a surface. */
export const PAGES_DRAWN_AHEAD = 1;

/** Gets what drawing needs while there is still a network. A phone has it all in the app. */
export async function downloadSkia() {}

export const loadSkia = async () => ({
  Skia,
  drawPhoto,
  fontFiles: await readFontFiles((asset) => loadData(asset, (data) => data)),
});

/** Shows what `draw(canvas, width)` paints. */
export function SkiaDrawing({ draw, width, height }) {
  const picture = useMemo(
    () => createPicture((canvas) => draw(canvas, width), { width, height }),
    [draw, width, height],
  );
  return <SkiaPictureView picture={picture} pointerEvents="none" style={{ width, height }} />;
}
