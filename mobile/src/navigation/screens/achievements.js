import { AchievementsScreen } from '../../screens/AchievementsScreen.js';

export const achievementsScreens = {
  Achievements: { path: 'achievements', getComponent: () => AchievementsScreen },
};
