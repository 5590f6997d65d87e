import { CreditsScreen, PrivacyScreen } from '../../screens/Settings/AboutScreens.js';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen.js';

export const privacyScreens = {
  Privacy: { path: 'settings/privacy', getComponent: () => PrivacyScreen },
  Credits: { path: 'settings/credits', getComponent: () => CreditsScreen },
  DeleteAccount: { path: 'settings/delete', getComponent: () => DeleteAccountScreen },
};
