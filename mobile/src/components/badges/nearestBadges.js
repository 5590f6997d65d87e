export const shareOf = (badge) => badge.progress / badge.target;

/** The next locked badge of each fact, the nearest to being earned first. `badges` are in the catalogue's order. */
export const nearestBadges = (badges) =>
  badges
    .filter((badge) => !badge.earnedAt)
    .filter(({ fact }, index, locked) => locked[index - 1]?.fact !== fact)
    .sort((a, b) => shareOf(b) - shareOf(a));
