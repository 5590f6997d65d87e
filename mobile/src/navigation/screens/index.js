import { accountScreens } from './account.js';
import { achievementsScreens } from './achievements.js';
import { adminScreens } from './admin.js';
import { cardsScreens } from './cards.js';
import { privacyScreens } from './privacy.js';
import { eventsScreens } from './events.js';
import { followsScreens } from './follows.js';
import { hazardsScreens } from './hazards.js';
import { learnScreens } from './learn.js';
import { liveScreens } from './live.js';
import { plannerScreens } from './planner.js';
import { recordingScreens } from './recording.js';
import { ridesScreens } from './rides.js';
import { routesScreens } from './routes.js';
import { sosScreens } from './sos.js';
import { storiesScreens } from './stories.js';

/** The screens above the tabs, each `{path, getComponent, options?}`. The path is its link under `/app/`. */
export const SCREENS = {
  ...accountScreens,
  ...achievementsScreens,
  ...adminScreens,
  ...cardsScreens,
  ...privacyScreens,
  ...eventsScreens,
  ...followsScreens,
  ...hazardsScreens,
  ...learnScreens,
  ...liveScreens,
  ...plannerScreens,
  ...recordingScreens,
  ...ridesScreens,
  ...routesScreens,
  ...sosScreens,
  ...storiesScreens,
};
