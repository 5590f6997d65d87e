import { RideDetailScreen } from '../../screens/RideDetailScreen.js';
import { RideHistoryScreen } from '../../screens/RideHistoryScreen.js';

export const ridesScreens = {
  RideHistory: { path: 'rides', getComponent: () => RideHistoryScreen },
  RideDetail: { path: 'rides/:id', getComponent: () => RideDetailScreen },
};
