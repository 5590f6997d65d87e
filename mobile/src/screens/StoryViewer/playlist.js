import { openingIndex } from '../../data/stories/rings.js';

// A place is `{ring, index, story}`. `order` lists the authors to play, and is fixed while the viewer is open
// although watching reorders the rings.

const placeIn = (ring, index) => ring?.stories[index] && { ring, index, story: ring.stories[index] };

export const startOf = (ring) => ring && placeIn(ring, openingIndex(ring));

const ringOf = (rings, userId) => rings.find((ring) => ring.userId === userId);

/** The authors to play after opening `first`: only oneself, only the unseen, or else everyone followed. */
export const authorsToPlay = (rings, first) =>
  rings
    .filter((ring) => (first.isOwn ? ring.isOwn : !ring.isOwn && (ring.hasUnseen || !first.hasUnseen)))
    .map(({ userId }) => userId);

/** The start of the nearest author before (-1) or after (1) this place, if there is one. */
export function stepAuthor({ rings, order }, place, direction) {
  for (let at = order.indexOf(place.ring.userId) + direction; order[at]; at += direction) {
    const ring = ringOf(rings, order[at]);
    if (ring) return startOf(ring);
  }
}

export function stepStory(playlist, place, direction) {
  const within = placeIn(place.ring, place.index + direction);
  if (within) return within;
  const beyond = stepAuthor(playlist, place, direction);
  return beyond && direction < 0 ? placeIn(beyond.ring, beyond.ring.stories.length - 1) : beyond;
}

/** An earlier place in the rings as they are now. A Story that has gone gives way to the one after it. */
export function findAgain(playlist, place) {
  const ring = ringOf(playlist.rings, place.ring.userId);
  const onward = new Set(place.ring.stories.slice(place.index).map(({ id }) => id));
  return (
    placeIn(
      ring,
      ring?.stories.findIndex(({ id }) => onward.has(id)),
    ) ?? stepAuthor(playlist, place, 1)
  );
}
