import { openMapFrame } from '@cyclist-safety/shared/map/frameLink';
import { useEffect, useRef, useState } from 'react';
import { readJson } from '../data/readJson.js';

/** Yandex's map, if the server has a key for it. */
export function YandexFrame({ hasTiles, ...scene }) {
  const [apiKey, setApiKey] = useState(null);
  const holder = useRef(null);
  const frame = useRef(null);

  useEffect(() => {
    readJson('/settings').then(
      (settings) => setApiKey(settings?.browserMapKey),
      () => setApiKey(null),
    );
  }, []);
  useEffect(() => {
    frame.current = apiKey ? openMapFrame(holder.current, { apiKey, interactive: true }) : null;
    return frame.current?.close;
  }, [apiKey]);
  useEffect(() => frame.current?.show(scene));

  return <div ref={holder} className="map-layer" inert={!hasTiles} />;
}
