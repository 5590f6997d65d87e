import { PlannerScreen } from '../../screens/PlannerScreen.js';

export const plannerScreens = {
  Planner: { path: 'planner', getComponent: () => PlannerScreen },
};
