import { BatteryStepsScreen } from '../../screens/Settings/BatteryStepsScreen.js';
import { TestMessageScreen } from '../../screens/Settings/TestMessageScreen.js';
import { SosAlertScreen } from '../../screens/SosAlertScreen.js';
import { SosGuideScreen } from '../../screens/SosGuideScreen.js';

export const sosScreens = {
  SosGuide: { path: 'sos', getComponent: () => SosGuideScreen, options: { animation: 'none' } },
  SosAlert: { path: 'alerts/:id', getComponent: () => SosAlertScreen },
  TestMessage: { path: 'settings/test-message', getComponent: () => TestMessageScreen },
  BatterySteps: { path: 'settings/battery', getComponent: () => BatteryStepsScreen },
};
