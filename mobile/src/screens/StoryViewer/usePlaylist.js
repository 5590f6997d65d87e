import { useState } from 'react';
import { authorsToPlay, findAgain, startOf, stepAuthor, stepStory } from './playlist.js';

const NEAR_END_AUTHORS = 3;

/** The viewer's place among `rings`, starting with those of `userId`. It is undefined once all have played. */
export function usePlaylist(rings, userId) {
  const [first] = useState(() => rings.find((ring) => ring.userId === userId));
  const [order, setOrder] = useState([]);
  const [chosen, setChosen] = useState(() => startOf(first));

  const wholeOrder = [...new Set([...order, ...authorsToPlay(rings, first)])];
  if (wholeOrder.length > order.length) setOrder(wholeOrder);
  const playlist = { rings, order: wholeOrder };
  const place = chosen && findAgain(playlist, chosen);
  if (place?.story.id !== chosen?.story.id) setChosen(place);
  if (!place) return {};

  // Going back from the very first Story stays on it.
  const move = (step) => (direction) =>
    setChosen(step(playlist, place, direction) ?? (direction < 0 ? place : undefined));

  return {
    place,
    nextStory: stepStory(playlist, place, 1)?.story,
    nextAuthorsStory: stepAuthor(playlist, place, 1)?.story,
    needsMore: wholeOrder.slice(-NEAR_END_AUTHORS).includes(place.ring.userId) && !first.isOwn,
    moveStory: move(stepStory),
    moveAuthor: move(stepAuthor),
  };
}
