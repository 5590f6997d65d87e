import { LiveShareScreen } from '../../screens/LiveShareScreen.js';

export const liveScreens = { LiveShare: { path: 'live-share', getComponent: () => LiveShareScreen } };
