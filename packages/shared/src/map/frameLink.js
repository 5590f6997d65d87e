import { cameraAt, centreOf, zoomOf } from './camera.js';
import { describeOverlays } from './frameOverlays.js';

export const FRAME_PATH = '/map-frame';
// Without `allow-same-origin` the frame can read nothing of ours. Pop-ups are for Yandex's terms of use.
export const FRAME_SANDBOX = 'allow-scripts allow-popups allow-popups-to-escape-sandbox';

function pointIn({ center }) {
  const [lat, lng] = Array.isArray(center) ? center.map(Number) : [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/**
 * Puts Yandex's map into a DOM element, inside a sandboxed frame. Give `show` the current
 * `{camera, overlays, onTiles, onMove, onTap, onLongPress}`; only what has changed is sent on.
 */
export function openMapFrame(holder, { apiKey, dark, interactive }) {
  const page = holder.ownerDocument.defaultView;
  const frame = page.document.createElement('iframe');
  const drawn = new Map();
  let scene = null;
  let frameCamera = null;
  let isStarted = false;
  let drawnCount = 0;

  const order = (type, detail) => frame.contentWindow?.postMessage({ type, ...detail }, '*');

  function sendCamera() {
    frameCamera = scene.camera;
    const { lat, lng } = centreOf(frameCamera);
    order('look', { center: [lat, lng], zoom: zoomOf(frameCamera) });
  }

  function sendOverlays() {
    const wanted = describeOverlays(scene.overlays);
    const [added, removed] = [[], []];
    for (const [key, number] of drawn) if (!wanted.has(key) && drawn.delete(key)) removed.push(number);
    for (const [key, describe] of wanted) {
      if (drawn.has(key)) continue;
      drawn.set(key, ++drawnCount);
      added.push({ number: drawnCount, ...describe() });
    }
    if (added.length || removed.length) order('draw', { added, removed });
  }

  function onMessage({ source, data }) {
    if (source !== frame.contentWindow || !data) return;
    const point = pointIn(data);
    if (data.type === 'loaded') {
      isStarted = false;
      drawn.clear();
      sendCamera();
      order('start', { apiKey, dark, interactive });
    } else if (data.type === 'started') {
      isStarted = true;
      sendOverlays();
    } else if (data.type === 'tiles') scene.onTiles();
    else if (data.type === 'tap' && point) scene.onTap?.(point);
    else if (data.type === 'longPress' && point) scene.onLongPress?.(point);
    else if (data.type === 'move' && point && data.zoom >= 0 && data.zoom <= 23)
      scene.onMove((frameCamera = cameraAt(point, data.zoom)));
  }

  Object.assign(frame, {
    sandbox: FRAME_SANDBOX,
    referrerPolicy: 'no-referrer',
    title: 'Yandex Maps',
    src: FRAME_PATH,
  });
  frame.style.cssText = 'display: block; width: 100%; height: 100%; border: 0';
  page.addEventListener('message', onMessage);
  holder.append(frame);

  return {
    show(next) {
      const haveOverlaysChanged = next.overlays !== scene?.overlays;
      scene = next;
      if (frameCamera && scene.camera !== frameCamera) sendCamera();
      if (isStarted && haveOverlaysChanged) sendOverlays();
    },
    close() {
      page.removeEventListener('message', onMessage);
      frame.remove();
    },
  };
}
