import { AdminScreen } from '../../screens/AdminScreen.js';

export const adminScreens = {
  Admin: { path: 'admin', getComponent: () => AdminScreen },
};
