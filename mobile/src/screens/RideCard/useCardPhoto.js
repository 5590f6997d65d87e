import { useEffect, useRef, useState } from 'react';
import { CENTRED } from '../../components/drawing/photoCrop.js';
import { useRider } from '../../data/hooks/useRider.js';
import { codedError } from '../../lib/codedError.js';

/** The photo on the card being edited. It is held in memory only, and its file is removed at once. */
export function useCardPhoto(kit) {
  const { uploads } = useRider();
  const [photo, setPhoto] = useState(null);
  const opened = useRef([]);
  // Freed only on leaving, since a thumbnail may still be drawing a photo that was just replaced.
  useEffect(() => () => opened.current.splice(0).forEach(({ image }) => image.dispose()), []);

  /** Resolves to whether the rider chose one. */
  async function pick(source) {
    const photoId = await uploads.pick(source);
    if (!photoId) return false;
    const chosen = await kit.openPhoto(await uploads.uriOf(photoId)).finally(() => uploads.remove(photoId));
    if (!chosen) throw codedError('unsupported_image');
    opened.current.push(chosen);
    setPhoto({ ...chosen, placing: CENTRED });
    return true;
  }

  return {
    photo,
    pick,
    place: (placing) => setPhoto((current) => ({ ...current, placing })),
    remove: () => setPhoto(null),
  };
}
