import { splitSegments } from '../calc/segments.js';
import { toIso } from '../calc/units.js';

const NOT_IN_XML = /[\p{Cc}\ufffe\uffff]/gu;

const escaped = (text) =>
  text.replace(NOT_IN_XML, ' ').replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

const trackPoint = ({ lat, lng, t }) =>
  `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><time>${toIso(t)}</time></trkpt>`;

/** A ride as GPX 1.1, with a track segment between each two pauses. */
export const toGpx = ({ title, points }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Cyclist Safety" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${escaped(title)}</name><type>cycling</type>`,
    ...splitSegments(points).map((piece) => `<trkseg>\n${piece.map(trackPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
