import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRings } from '../../data/stories/rings.js';
import { readGesture } from './gestures.js';
import { authorsToPlay, findAgain, startOf, stepStory } from './playlist.js';

/** Stories in the order posted: `a1` is an unseen one by author `a`, and `A1` a seen one. The rider is `m`. */
const ringsOf = (names) =>
  toRings(
    names.split(' ').map((name, postedAt) => ({
      id: name.toLowerCase(),
      userId: name[0].toLowerCase(),
      isSeen: name < 'a',
      postedAt,
    })),
    'm',
  );

test('rings come own first, then unseen, then seen, each latest first', () => {
  expect(ringsOf('M1 a1 b1 C1 A2 D1').map(({ userId }) => userId)).toEqual(['m', 'a', 'b', 'd', 'c']);
});

test('playing from the first unseen ring shows every unseen Story once, although watching reorders the rings', () => {
  const feeds = fc.array(fc.constantFrom(...'abcdABCD'), { maxLength: 20 });
  fc.assert(
    fc.property(feeds, (authors) => {
      const names = ['a', ...authors].map((author, index) => author + index);
      const shown = [];
      const ringsNow = () =>
        ringsOf(names.map((name) => (shown.includes(name) ? name.toUpperCase() : name)).join(' '));
      const [first] = ringsNow();
      const order = authorsToPlay(ringsNow(), first);
      for (let place = startOf(first); place;) {
        shown.push(place.story.id);
        const playlist = { rings: ringsNow(), order };
        place = stepStory(playlist, findAgain(playlist, place), 1);
      }
      expect(shown).toEqual(expect.arrayContaining(names.filter((name) => name >= 'a')));
      expect(new Set(shown).size).toBe(shown.length);
    }),
    { seed: 5 },
  );
});

test.each([
  ['a2 a3 b1', 'a2'],
  ['A1 a3 b1', 'a3'],
  ['A1 b1', 'b1'],
  ['b1', 'b1'],
  ['A1', undefined],
])('when the feed shrinks to "%s" while a2 is showing, the viewer is on %s', (remaining, expected) => {
  const place = startOf(ringsOf('b1 A1 a2 a3')[0]);
  expect(findAgain({ rings: ringsOf(remaining), order: ['a', 'b'] }, place)?.story.id).toBe(expected);
});

test("going back from an author's first Story shows the previous author's last", () => {
  const rings = ringsOf('b1 a1 a2');
  expect(stepStory({ rings, order: ['a', 'b'] }, startOf(rings[1]), -1).story.id).toBe('a2');
});

test.each([
  [{ xShare: 0.1 }, 'previous'],
  [{ dx: 6, dy: -4 }, 'next'],
  [{ heldMs: 800 }, null],
  [{ dx: 30 }, null],
  [{ dx: -90, dy: 40, heldMs: 800 }, 'nextAuthor'],
  [{ dx: 90 }, 'previousAuthor'],
  [{ dx: 70, dy: 120 }, 'close'],
  [{ dy: -90 }, 'viewers'],
])('the touch %o means %s', (touch, expected) => {
  expect(readGesture({ dx: 0, dy: 0, heldMs: 80, xShare: 0.5, ...touch })).toBe(expected);
});
