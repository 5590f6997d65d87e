import { Linking } from 'react-native';

// `canOpenURL` is not asked first, because it says no to `tel:` on phones that can dial.
export const openUrl = (url) => Linking.openURL(url);
