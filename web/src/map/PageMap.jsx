import { boundsOf } from '@cyclist-safety/shared/calc/geometry';
import { scaleBarOf } from '@cyclist-safety/shared/map/camera';
import { followRequest, movesFor, resized, UNFRAMED_VIEW } from '@cyclist-safety/shared/map/viewState';
import { useCallback, useMemo, useState } from 'react';
import { useText } from '../ui/language.js';
import { PlainMap } from './PlainMap.jsx';
import { YandexFrame } from './YandexFrame.jsx';
import './map.css';

const NONE = [];
const TEXTS = {
  id: { zoomIn: 'Perbesar peta', zoomOut: 'Perkecil peta', reset: 'Pusatkan peta' },
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out', reset: 'Centre the map' },
};

const ICONS = {
  zoomIn: 'M5 12h14M12 5v14',
  zoomOut: 'M5 12h14',
  reset: 'M6 12a6 6 0 1 0 12 0a6 6 0 1 0-12 0M12 2v4M12 18v4M2 12h4M18 12h4',
};

const MapButton = ({ name, onClick }) => (
  <button aria-label={useText(TEXTS)[name]} onClick={onClick}>
    <svg viewBox="0 0 24 24" aria-hidden>
      <path d={ICONS[name]} />
    </svg>
  </button>
);

/** A read-only map that fills its positioned parent. Its props are those of the app's `MapView`. */
export function PageMap({ label, fit, center, spanM, lines = NONE, areas = NONE, pins = NONE }) {
  const [size, setSize] = useState(null);
  const [stored, setStored] = useState(UNFRAMED_VIEW);
  const [hasTiles, setHasTiles] = useState(false);
  const moves = useMemo(() => movesFor(setStored, size), [size]);
  const overlays = useMemo(() => ({ lines, areas, pins }), [lines, areas, pins]);
  const bounds = useMemo(() => boundsOf(fit), [fit]);
  const view = followRequest(stored, { size, center, spanM, bounds, hasButtons: true });
  if (view !== stored) setStored(view);
  const { camera } = view;
  const scale = camera && scaleBarOf(camera);

  const watchSize = useCallback((element) => {
    const observer = new ResizeObserver(([{ contentRect }]) => setSize((old) => resized(old, contentRect)));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={watchSize} className="map" role="group" aria-label={label}>
      {camera && (
        <>
          <YandexFrame
            {...{ camera, overlays, hasTiles }}
            onTiles={() => setHasTiles(true)}
            onMove={moves.moveTo}
          />
          {!hasTiles && <PlainMap {...{ camera, size, moves }} {...overlays} />}
          <div className="map-scale" style={{ width: scale.widthPx }} aria-hidden>
            {scale.label}
          </div>
          <div className="map-buttons">
            <MapButton name="zoomIn" onClick={() => moves.zoom(2)} />
            <MapButton name="zoomOut" onClick={() => moves.zoom(0.5)} />
            {view.isMoved && <MapButton name="reset" onClick={() => setStored(UNFRAMED_VIEW)} />}
          </div>
        </>
      )}
    </div>
  );
}
