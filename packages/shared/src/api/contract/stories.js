import { idParams, page, pageQuery, timestamp } from '../../schemas/common.js';
import { story, storyInput, storyViewer } from '../../schemas/stories.js';
import { defineDomain, endpoint } from '../define.js';

export const stories = defineDomain('stories', {
  create: endpoint('POST /stories', {
    summary: 'Post a Story to followers for 24 hours',
    body: storyInput,
    response: story,
  }),
  feed: endpoint('GET /stories', {
    summary: 'Own and followed Stories by author: own, then authors with unseen ones, then the rest',
    query: pageQuery,
    response: page(story).extend({ serverTime: timestamp }),
  }),
  remove: endpoint('DELETE /stories/:id', { summary: 'Delete an own Story', params: idParams }),
  view: endpoint('PUT /stories/:id/view', {
    summary: 'Mark a Story as seen',
    params: idParams,
    rateLimit: { count: 600, perSec: 60 },
  }),
  viewers: endpoint('GET /stories/:id/viewers', {
    summary: 'Who has seen an own Story, latest first',
    params: idParams,
    query: pageQuery,
    response: page(storyViewer),
  }),
});
