import { isPrecise } from '../calc/fix.js';
import { formatCoordinate } from '../calc/geo.js';
import { staleFixAgeMs } from '../calc/sosPosition.js';
import { EMERGENCY_NUMBERS } from '../constants/sos.js';
import { MINUTE_MS, SECOND_MS } from '../constants/time.js';
import { formatFor } from './format.js';

const LATE_AFTER_MS = 2 * MINUTE_MS;
const { police } = EMERGENCY_NUMBERS;

// Only characters of the basic SMS alphabet: a single other one more than doubles the parts of a text.
const WORDS = {
  id: {
    someone: 'Seorang pesepeda',
    unavailable: 'Lokasi tidak tersedia',
    accuracy: (distance) => `akurasi ${distance}`,
    stale: (age) => `lokasi terakhir, ${age} sebelum SOS`,
    late: (age) => `Pesan tertunda: ini terjadi ${age} lalu.`,
    button: (name) => `${name} butuh bantuan saat bersepeda.`,
    inactivity: (name) => `${name} berhenti bergerak saat bersepeda dan tidak merespons.`,
    act: `Telepon sekarang. Jika tak dijawab, hubungi ${police}.`,
    sinceSafe: 'Setelah itu ia mengabarkan sudah aman.',
    position: (name) => `Lokasi terbaru ${name}.`,
    safe: (name) => `${name} sudah aman dan mengakhiri SOS.`,
    test: (name) => `TES, bukan keadaan darurat. ${name} memilih Anda sebagai kontak darurat.`,
    explanation: 'SOS sungguhan dari Cyclist Safety akan berisi lokasinya.',
  },
  en: {
    someone: 'A cyclist',
    unavailable: 'Location unavailable',
    accuracy: (distance) => `accurate to ${distance}`,
    stale: (age) => `last known, ${age} before the SOS`,
    late: (age) => `Delayed message: this happened ${age} ago.`,
    button: (name) => `${name} needs help on a bike ride.`,
    inactivity: (name) => `${name} stopped moving on a bike ride and is not responding.`,
    act: `Call them now. No answer? Call ${police}.`,
    sinceSafe: 'They have since ended the SOS.',
    position: (name) => `Updated position of ${name}.`,
    safe: (name) => `${name} is safe and has ended the SOS.`,
    test: (name) => `TEST, not an emergency. ${name} chose you as their emergency contact.`,
    explanation: 'A real SOS from Cyclist Safety will carry their position.',
  },
};

export const formatPosition = ({ lat, lng }) => `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;

/** A pin on Yandex Maps, which takes the longitude first. */
export const mapLink = ({ lat, lng }) =>
  `https://yandex.com/maps/?pt=${formatCoordinate(lng)},${formatCoordinate(lat)}&z=17`;

function positionLines(event, words, format) {
  if (event.lat === null) return `SOS ${words.unavailable}`;
  const staleMs = staleFixAgeMs(event);
  const doubts = [
    staleMs > 0 && words.stale(format.duration(staleMs / SECOND_MS)),
    !isPrecise(event) && words.accuracy(format.distance(event.accuracyM)),
  ].filter(Boolean);
  return `SOS ${formatPosition(event)}${doubts.length ? ` (${doubts.join('; ')})` : ''}\n${mapLink(event)}`;
}

/**
 * What a contact is told, as `{subject, text}`. `kind` is `alert`, `safe`, or one of the follow-ups `rough`
 * and `good`. `now` is the time of sending.
 */
export function sosMessage(kind, event, { name, language, zone, now }) {
  const [words, format] = [WORDS[language], formatFor(language)];
  const rider = name ?? words.someone;

  function dated(time, news) {
    const delayMs = now - Date.parse(time);
    if (delayMs <= LATE_AFTER_MS) return `${format.time(time, zone)}. ${news}`;
    const late = words.late(format.duration(delayMs / SECOND_MS));
    return `${format.date(time, zone)}, ${format.time(time, zone)}. ${news} ${late}`;
  }

  if (kind === 'safe')
    return { subject: words.safe(rider), text: dated(event.resolvedAt, words.safe(rider)) };
  const [time, news] =
    kind === 'alert' ? [event.createdAt, words[event.trigger](rider)] : [event.fixAt, words.position(rider)];
  const next = event.resolvedAt ? words.sinceSafe : words.act;
  return {
    subject: `SOS: ${news}`,
    text: `${positionLines(event, words, format)}\n${dated(time, news)} ${next}`,
  };
}

export function testMessage({ name, language }) {
  const words = WORDS[language];
  const subject = words.test(name ?? words.someone);
  return { subject, text: `${subject} ${words.explanation}` };
}
