import { ConnectionsScreen } from '../../screens/ConnectionsScreen.js';
import { FindRidersScreen } from '../../screens/FindRidersScreen.js';
import { LeaderboardScreen } from '../../screens/LeaderboardScreen.js';
import { ProfileScreen } from '../../screens/ProfileScreen.js';
import { BlockedScreen } from '../../screens/Settings/BlockedScreen.js';

export const followsScreens = {
  FindRiders: { path: 'riders', getComponent: () => FindRidersScreen },
  Profile: { path: 'riders/:id', getComponent: () => ProfileScreen },
  Connections: { path: 'riders/:id/:list', getComponent: () => ConnectionsScreen },
  Leaderboard: { path: 'leaderboard', getComponent: () => LeaderboardScreen },
  Blocked: { path: 'settings/blocked', getComponent: () => BlockedScreen },
};
