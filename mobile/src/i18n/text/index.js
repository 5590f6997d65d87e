import * as account from './account.js';
import * as achievements from './achievements.js';
import * as admin from './admin.js';
import * as briefing from './briefing.js';
import * as cards from './cards.js';
import * as common from './common.js';
import * as privacy from './privacy.js';
import * as events from './events.js';
import * as follows from './follows.js';
import * as guidance from './guidance.js';
import * as hazards from './hazards.js';
import * as leaderboard from './leaderboard.js';
import * as learn from './learn.js';
import * as live from './live.js';
import * as map from './map.js';
import * as media from './media.js';
import * as planner from './planner.js';
import * as readiness from './readiness.js';
import * as recording from './recording.js';
import * as reports from './reports.js';
import * as rides from './rides.js';
import * as routes from './routes.js';
import * as sos from './sos.js';
import * as stories from './stories.js';

/** Each file exports `id` and `en`. They are merged deeply, so any may add to `problem`, `error` or `write`. */
export const TEXTS = [
  account,
  achievements,
  admin,
  briefing,
  cards,
  common,
  privacy,
  events,
  follows,
  guidance,
  hazards,
  leaderboard,
  learn,
  live,
  map,
  media,
  planner,
  readiness,
  recording,
  reports,
  rides,
  routes,
  sos,
  stories,
];
