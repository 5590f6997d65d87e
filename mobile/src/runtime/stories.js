import { matchQuery } from '@tanstack/react-query';
import { changeCachedFeed, FEED_FILTER } from '../data/stories/feed.js';
import { storyPost, storyRemoval, storyView } from '../data/writes/stories.js';
import { newId } from '../lib/newId.js';

/** Posts and deletes Stories, and takes each off the phone, photo and all, when it ends or leaves the feed. */
export function createStories(rider) {
  const { clock } = rider.device;
  let held = [];
  let cancelTimer;

  function dropEnded() {
    cancelTimer?.();
    if (held.length === 0) return;
    const waitMs = Math.min(...held.map(({ endsAt }) => endsAt)) - clock.now();
    if (waitMs > 0) cancelTimer = clock.after(waitMs, dropEnded);
    else changeCachedFeed(rider, (stories) => stories.filter(({ endsAt }) => endsAt > clock.now()));
  }

  function onCacheEvent({ type, query }) {
    if (!['added', 'updated'].includes(type) || !matchQuery(FEED_FILTER, query)) return;
    const before = held;
    held = query.state.data?.pages.flatMap((page) => page.items) ?? [];
    const ids = new Set(held.map(({ id }) => id));
    const gone = before.filter(({ id }) => !ids.has(id));
    if (gone.length > 0) rider.photoCache.forget(gone.map(({ mediaKey }) => mediaKey));
    dropEnded();
  }

  return {
    start() {
      rider.onClose(() => cancelTimer?.());
      rider.onClose(rider.queries.client.getQueryCache().subscribe(onCacheEvent));
      rider.onReconnect(dropEnded);
      // The stored cache may have been restored before this manager started.
      for (const query of rider.queries.client.getQueryCache().findAll(FEED_FILTER))
        onCacheEvent({ type: 'added', query });
    },
    post: ({ photoId, caption }) => rider.outbox.add(storyPost, { photoId, body: { id: newId(), caption } }),
    markSeen: (id) => rider.outbox.add(storyView, { params: { id } }),
    async remove(id) {
      const unsent = rider.store
        .getState()
        .outbox.find(({ kind, payload }) => kind === storyPost.kind && payload.body.id === id);
      if (unsent) await rider.outbox.discard(unsent);
      // Even an unsent Story may be on its way, or have arrived with its reply lost.
      await rider.outbox.add(storyRemoval, { params: { id }, wasUnsent: Boolean(unsent) });
    },
  };
}
