import { readdirSync } from 'node:fs';
import sharp from 'sharp';

/** A sharp pipeline of a road at sunrise. `hue` turns its colours, in degrees. */
export function drawPhoto({ width = 360, height = 640, hue = 0 } = {}) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 90 160" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4b7bd8"/><stop offset="0.6" stop-color="#ffd9a0"/></linearGradient>
    <path d="M0 0h90v160H0z" fill="url(#sky)"/><circle cx="60" cy="72" r="10" fill="#fff4d6"/>
    <path d="M0 90 26 60l30 26 14-8 20 10v72H0z" fill="#56678f"/><path d="M0 94h90v66H0z" fill="#5d9450"/>
    <path d="M43 94h4l36 66H7z" fill="#484a52"/><path d="M45 96v64" stroke="#fff" stroke-dasharray="6 5"/>
  </svg>`;
  return sharp(Buffer.from(scene)).modulate({ hue });
}

/** Posts `bytes`, or a small JPEG, to `/media` as a client of the test server. */
export async function uploadPhoto(client, bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(
    'file',
    new Blob([bytes ?? (await drawPhoto().jpeg().toBuffer())], { type: 'image/jpeg' }),
    'IMG_0001.jpg',
  );
  return client.post('/media', form);
}

/** Every photo and unfinished upload in a server's data folder. */
export const storedPhotos = ({ dataDir }) =>
  readdirSync(dataDir, { recursive: true }).filter((file) => /^(media\/..|uploads)\/./.test(file));

/** Posts a Story with a photo of its own, and resolves to it. */
export async function postStory(client, caption = '', picture = undefined) {
  const { body: media } = await uploadPhoto(client, await drawPhoto(picture).jpeg().toBuffer());
  return (await client.post('/stories', { mediaKey: media.key, caption })).body;
}
