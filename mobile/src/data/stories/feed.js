import { MAX_LIVE_STORIES } from '@cyclist-safety/shared/constants/stories';
import { contract } from '@cyclist-safety/shared/contract';

const { feed } = contract.stories;

export const FEED_FILTER = { queryKey: [feed.domain, feed.name] };

/** A page whose Stories also have `postedAt` and `endsAt` on the phone's clock, however wrong that is. */
export async function fetchFeedPage(rider, cursor) {
  // One author's Stories always fit a page.
  const { items, nextCursor, serverTime } = await rider.api(feed, {
    query: { limit: MAX_LIVE_STORIES, cursor },
  });
  const aheadMs = rider.device.clock.now() - Date.parse(serverTime);
  const onPhone = (time) => Date.parse(time) + aheadMs;
  return {
    nextCursor,
    items: items.map((story) => ({
      ...story,
      postedAt: onPhone(story.createdAt),
      endsAt: onPhone(story.expiresAt),
    })),
  };
}

/** Applies `change(stories)` to each cached page, without making the feed look fresher than it is. */
export function changeCachedFeed({ queries }, change) {
  for (const query of queries.client.getQueryCache().findAll(FEED_FILTER)) {
    const { data } = query.state;
    const pages = data?.pages.map((page) => ({ ...page, items: change(page.items) }));
    if (pages) query.setState({ data: { ...data, pages } });
  }
}
