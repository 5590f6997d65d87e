// Overlays in the terms of Yandex's JavaScript API. Ids and labels stay out, since the frame is not trusted.
import {
  AREA_EDGE_PX,
  AREA_OPACITY,
  LINE_WIDTH_PX,
  lookOf,
  PIN_BOX_PX,
  pinStrokes,
  pinText,
} from './looks.js';
import { thinLine } from './thinLine.js';

const toPair = ({ lat, lng }) => [lat, lng];
const escapeXml = (text) => String(text).replace(/[<>&"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const attributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeXml(value)}"`)
    .join(' ');

function pinImage(pin) {
  const middle = PIN_BOX_PX / 2;
  const marks = pinStrokes(pin, [{ x: middle, y: middle }]).map((stroke) => `<path ${attributes(stroke)}/>`);
  if (pin.text)
    marks.push(`<text ${attributes(pinText(pin, { x: middle, y: middle }))}>${escapeXml(pin.text)}</text>`);
  const frame = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: PIN_BOX_PX,
    height: PIN_BOX_PX,
    fontFamily: 'sans-serif',
  };
  return `data:image/svg+xml,${encodeURIComponent(`<svg ${attributes(frame)}>${marks.join('')}</svg>`)}`;
}

// Taps pass through to the map, so that one hit test serves every renderer.
const PASSIVE = { interactivityModel: 'default#transparent', hasBalloon: false, hasHint: false };

const stroke = ({ color, dashed }, strokeWidth) => ({
  ...PASSIVE,
  strokeColor: color,
  strokeWidth,
  strokeStyle: dashed ? 'shortdash' : 'solid',
});

const arrayNumbers = new WeakMap();
let arrayCount = 0;

function numberOf(array) {
  if (!arrayNumbers.has(array)) arrayNumbers.set(array, ++arrayCount);
  return arrayNumbers.get(array);
}

/** A map from a key, which is the same while an overlay looks the same, to a function that describes it. */
export const describeOverlays = ({ lines, areas, pins }) =>
  new Map([
    ...areas.map((area) => [
      [numberOf(area.rings), area.color, area.dashed].join(),
      () => ({
        kind: 'area',
        positions: area.rings.map((ring) => ring.map(toPair)),
        options: {
          ...stroke(area, AREA_EDGE_PX),
          fillColor: area.color,
          fillOpacity: AREA_OPACITY,
          zIndex: 0,
        },
      }),
    ]),
    ...lines.map((line, index) => [
      [numberOf(line.points), line.color, line.dashed, line.width, index].join(),
      () => ({
        kind: 'line',
        positions: thinLine(line.points).map(toPair),
        options: { ...stroke(line, line.width ?? LINE_WIDTH_PX), zIndex: index + 1 },
      }),
    ]),
    ...pins.map((pin) => [
      [lookOf(pin), pin.lat, pin.lng].join(),
      () => ({
        kind: 'pin',
        positions: toPair(pin),
        options: {
          ...PASSIVE,
          iconLayout: 'default#image',
          iconImageHref: pinImage(pin),
          iconImageSize: [PIN_BOX_PX, PIN_BOX_PX],
          iconImageOffset: [-PIN_BOX_PX / 2, -PIN_BOX_PX / 2],
        },
      }),
    ]),
  ]);
