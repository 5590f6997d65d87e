import { createOutbox } from '../data/outbox/createOutbox.js';
import { createQueries } from '../data/queries.js';
import { allWrites } from '../data/writes/index.js';
import { createAccount } from './account.js';
import { createGuidance } from './guidance.js';
import { createLiveShare } from './liveShare.js';
import { createJoinedEvents } from './joinedEvents.js';
import { createLocator } from './locator.js';
import { createPhotoCache } from './media/photoCache.js';
import { createUploads } from './media/uploads.js';
import { createPushGateway } from './pushGateway.js';
import { createRecorder } from './recorder.js';
import { createRides } from './rides/createRides.js';
import { createAlerts } from './sos/createAlerts.js';
import { createSos } from './sos/createSos.js';
import { createStories } from './stories.js';
import { createTaggable } from './taggable.js';
import { createStillness } from './stillness.js';

/** Each becomes `rider[name]`. Their `start` methods run in this order, and must not wait for the network. */
export const MANAGERS = {
  queries: createQueries,
  outbox: (rider) => createOutbox(rider, allWrites),
  account: createAccount,
  rides: createRides,
  locator: createLocator,
  push: createPushGateway,
  sos: createSos,
  recorder: createRecorder,
  stillness: createStillness,
  guidance: createGuidance,
  live: createLiveShare,
  alerts: createAlerts,
  joinedEvents: createJoinedEvents,
  uploads: createUploads,
  photoCache: createPhotoCache,
  stories: createStories,
  taggable: createTaggable,
};
