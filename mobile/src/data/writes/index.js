import * as account from './account.js';
import * as achievements from './achievements.js';
import * as events from './events.js';
import * as follows from './follows.js';
import * as hazards from './hazards.js';
import * as live from './live.js';
import * as modules from './modules.js';
import * as reports from './reports.js';
import * as rides from './rides.js';
import * as routes from './routes.js';
import * as sos from './sos.js';
import * as stories from './stories.js';

/** Every export of these files is a write that the outbox can find again after a restart. */
export const allWrites = [
  account,
  achievements,
  events,
  follows,
  hazards,
  live,
  modules,
  reports,
  rides,
  routes,
  sos,
  stories,
].flatMap(Object.values);
