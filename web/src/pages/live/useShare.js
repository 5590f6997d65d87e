import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { useEffect, useState } from 'react';
import { watchShare } from './watchShare.js';

/**
 * The share's `view`, whether this page `isCutOff`, and the server's time as `now`. The viewer's own clock only
 * measures how long ago the view came, so setting it wrongly cannot make an old position look fresh.
 */
export function useShare(slug) {
  const [state, setState] = useState({ view: null, now: 0, isCutOff: false });

  useEffect(() => {
    let serverTime = () => 0;
    const timer = setInterval(() => setState((shown) => ({ ...shown, now: serverTime() })), SECOND_MS);
    const stop = watchShare(slug, {
      onView(view) {
        const [wallStart, steadyStart] = [Date.now(), performance.now()];
        // The steady clock stops while a phone sleeps, and the wall clock can be set back.
        serverTime = () =>
          Date.parse(view.now) + Math.max(Date.now() - wallStart, performance.now() - steadyStart);
        setState({ view, now: serverTime(), isCutOff: false });
      },
      onLost: () => setState((shown) => ({ ...shown, isCutOff: true })),
    });
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [slug]);

  return state;
}
