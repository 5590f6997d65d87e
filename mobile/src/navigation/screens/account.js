import { ContactScreen } from '../../screens/Settings/ContactScreen.js';
import { NameScreen } from '../../screens/Settings/NameScreen.js';
import { RegionScreen } from '../../screens/Settings/RegionScreen.js';
import { UnsentScreen } from '../../screens/Settings/UnsentScreen.js';
import { SettingsScreen } from '../../screens/SettingsScreen.js';
import { SignInAgainScreen } from '../../screens/SignInAgainScreen.js';

export const accountScreens = {
  Settings: { path: 'settings', getComponent: () => SettingsScreen },
  Contact: { path: 'settings/contact', getComponent: () => ContactScreen },
  Name: { path: 'settings/name', getComponent: () => NameScreen },
  Region: { path: 'settings/region', getComponent: () => RegionScreen },
  Unsent: { path: 'settings/unsent', getComponent: () => UnsentScreen },
  SignInAgain: { path: 'sign-in', getComponent: () => SignInAgainScreen },
};
