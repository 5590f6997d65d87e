import { account } from './account.js';
import { achievements } from './achievements.js';
import { auth } from './auth.js';
import { deletion } from './deletion.js';
import { events } from './events.js';
import { follows } from './follows.js';
import { hazards } from './hazards.js';
import { live } from './live.js';
import { media } from './media.js';
import { modules } from './modules.js';
import { places } from './places.js';
import { planner } from './planner.js';
import { reports } from './reports.js';
import { rides } from './rides.js';
import { routes } from './routes.js';
import { sos } from './sos.js';
import { stories } from './stories.js';
import { streaks } from './streaks.js';
import { system } from './system.js';

export const contract = {
  account,
  achievements,
  auth,
  deletion,
  events,
  follows,
  hazards,
  live,
  media,
  modules,
  places,
  planner,
  reports,
  rides,
  routes,
  sos,
  stories,
  streaks,
  system,
};

export const allEndpoints = Object.values(contract).flatMap(Object.values);
