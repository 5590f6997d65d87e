import { contract } from '@cyclist-safety/shared/contract';
import { definePhotoWrite } from '../outbox/definePhotoWrite.js';
import { defineWrite } from '../outbox/defineWrite.js';
import { settledBy } from '../outbox/settledBy.js';
import { changeCachedFeed } from '../stories/feed.js';

const { create, remove, view } = contract.stories;

export const storyPost = settledBy('story_ended', definePhotoWrite(create, 'mediaKey'));

export const storyRemoval = settledBy(
  'not_found',
  defineWrite(remove, {
    // It must not overtake its own post, nor leave a Story up while another one's photo uploads.
    lane: ({ wasUnsent }) => (wasUnsent ? storyPost.lane : 'storyRemovals'),
    send: (rider, { params }) => rider.api(remove, { params }),
    onSent: (rider, { params }) =>
      changeCachedFeed(rider, (stories) => stories.filter(({ id }) => id !== params.id)),
  }),
);

export const storyView = settledBy(
  'not_found',
  defineWrite(view, {
    lane: 'storyViews',
    // Reading the feed again after every Story would cost more data than the Stories' thumbnails.
    refreshes: [],
    onSent: (rider, { params }) =>
      changeCachedFeed(rider, (stories) =>
        stories.map((story) => (story.id === params.id ? { ...story, isSeen: true } : story)),
      ),
  }),
);
