import { createPicture, loadData, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { readFontFiles } from './fontFiles.js';

/** Gets what drawing needs while there is still a network. A phone has it all in the app. */
export async function downloadSkia() {}

export const loadSkia = async () => ({
  Skia,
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
