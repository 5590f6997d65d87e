import { useEffect, useMemo, useState } from 'react';
import { clock } from '../../device/clock.js';
import { PAGES_DRAWN_AHEAD } from '../../device/skia.js';

const PAUSE_MS = 60;

/**
 * The indices of the pages to draw. The chosen one comes at once and the others one at a time, nearest first, so
 * that a tap or a swipe finds its page ready. A new `pictureOf` or `width` starts over.
 */
export function useDrawnPages(chosen, count, { pictureOf, width }) {
  const look = useMemo(() => ({ pictureOf, width }), [pictureOf, width]);
  const [drawn, setDrawn] = useState({ look, pages: [] });
  const distanceTo = (page) => Math.abs(page - chosen);
  const wanted = [...Array(count).keys()]
    .filter((page) => distanceTo(page) <= PAGES_DRAWN_AHEAD)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  const isDrawn = (page) => drawn.look === look && drawn.pages.includes(page);
  const next = wanted.find((page) => !isDrawn(page));

  useEffect(() => {
    if (next === undefined) return;
    return clock.after(PAUSE_MS, () =>
      setDrawn((before) => ({ look, pages: [...(before.look === look ? before.pages : []), next] })),
    );
  }, [look, next]);

  return wanted.filter((page) => page === chosen || isDrawn(page));
}
