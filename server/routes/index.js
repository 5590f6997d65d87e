import { accountHandlers } from './account.js';
import { achievementsHandlers } from './achievements.js';
import { authHandlers } from './auth.js';
import { deletionHandlers } from './deletion.js';
import { eventsHandlers } from './events.js';
import { followsHandlers } from './follows.js';
import { hazardsHandlers } from './hazards.js';
import { liveHandlers } from './live.js';
import { mediaHandlers } from './media.js';
import { modulesHandlers } from './modules.js';
import { placesHandlers } from './places.js';
import { plannerHandlers } from './planner.js';
import { reportsHandlers } from './reports.js';
import { ridesHandlers } from './rides.js';
import { routesHandlers } from './routes.js';
import { sosHandlers } from './sos.js';
import { storiesHandlers } from './stories.js';
import { streaksHandlers } from './streaks.js';
import { systemHandlers } from './system.js';

export const handlers = [
  ...accountHandlers,
  ...achievementsHandlers,
  ...authHandlers,
  ...deletionHandlers,
  ...eventsHandlers,
  ...followsHandlers,
  ...hazardsHandlers,
  ...liveHandlers,
  ...mediaHandlers,
  ...modulesHandlers,
  ...placesHandlers,
  ...plannerHandlers,
  ...reportsHandlers,
  ...ridesHandlers,
  ...routesHandlers,
  ...sosHandlers,
  ...storiesHandlers,
  ...streaksHandlers,
  ...systemHandlers,
];
