import { contract } from '@cyclist-safety/shared/contract';
import { useMemo } from 'react';
import { afterPending } from '../pendingFollows.js';
import { fetchFeedPage } from '../stories/feed.js';
import { toRings } from '../stories/rings.js';
import { abuseReport } from '../writes/reports.js';
import { storyPost, storyRemoval, storyView } from '../writes/stories.js';
import { useApiList } from './useApi.js';
import { usePendingFollows } from './useFollows.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useRider } from './useRider.js';
import { useUser } from './useUser.js';

const subjectsOf = (entries) =>
  new Set(entries.map(({ payload }) => payload.params?.id ?? payload.body.storyId));

const asPendingStory = ({ payload, createdAt }, user) => ({
  ...payload.body,
  photoId: payload.photoId,
  userId: user.id,
  displayName: user.displayName,
  postedAt: createdAt,
  isPending: true,
});

// The last author of a page may go on in the next, and would show with part of their ring.
function wholeAuthors(items, hasNextPage) {
  const whole = hasNextPage ? items.filter(({ userId }) => userId !== items.at(-1).userId) : items;
  return whole.length > 0 ? whole : items;
}

/** The feed's query, and its `rings` as they will be once the rider's unsent changes have arrived. */
export function useStoryRings(options) {
  const rider = useRider();
  const user = useUser();
  const feed = useApiList(
    contract.stories.feed,
    {},
    { queryFn: ({ pageParam }) => fetchFeedPage(rider, pageParam), ...options },
  );
  const { items, hasNextPage, isError, fetchNextPage } = feed;
  const posts = usePendingWrites(storyPost);
  const views = usePendingWrites(storyView);
  const removals = usePendingWrites(storyRemoval, abuseReport);
  const follows = usePendingFollows();

  const rings = useMemo(() => {
    const [seen, hidden] = [views, removals].map(subjectsOf);
    const stories = [
      ...posts.map((entry) => asPendingStory(entry, user)),
      ...wholeAuthors(items, hasNextPage),
    ]
      .filter(({ id }) => !hidden.has(id))
      .filter(({ userId }) => afterPending({ id: userId, isFollowing: true }, follows).isFollowing)
      .map((story) => (seen.has(story.id) ? { ...story, isSeen: true } : story));
    return toRings(stories, user.id);
  }, [items, hasNextPage, posts, views, removals, follows, user]);

  return { feed, rings, loadMore: () => hasNextPage && !isError && fetchNextPage({ cancelRefetch: false }) };
}
