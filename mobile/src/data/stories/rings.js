const rankOf = ({ isOwn, hasUnseen }) => (isOwn ? 2 : Number(hasUnseen));

/**
 * One ring for each author, with their Stories oldest first. The rider's own comes first, then those with
 * something unseen, then the rest, the latest first within each. Of two Stories with one id, the later counts.
 */
export function toRings(stories, ownId) {
  const byAuthor = new Map();
  for (const story of stories) {
    if (!byAuthor.has(story.userId)) byAuthor.set(story.userId, new Map());
    byAuthor.get(story.userId).set(story.id, story);
  }
  return [...byAuthor]
    .map(([userId, byId]) => {
      const inOrder = [...byId.values()].sort((a, b) => a.postedAt - b.postedAt);
      return {
        userId,
        isOwn: userId === ownId,
        hasUnseen: inOrder.some(({ isSeen }) => !isSeen),
        stories: inOrder,
        latest: inOrder.at(-1),
      };
    })
    .sort((a, b) => rankOf(b) - rankOf(a) || b.latest.postedAt - a.latest.postedAt);
}

/** Where a ring starts playing: at its first unseen Story, or else at its beginning. */
export const openingIndex = ({ stories }) =>
  Math.max(
    0,
    stories.findIndex(({ isSeen }) => !isSeen),
  );
