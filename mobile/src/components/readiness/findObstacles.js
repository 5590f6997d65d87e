function deliveryObstacle({ sms, email }, contact) {
  if (sms === 'live') return null;
  if (email !== 'live') return 'noTransport';
  return contact && (contact.email ? 'emailOnly' : 'noEmail');
}

/** What would stop or weaken an automatic alert, gravest first. `channels` is null if the server was never reached. */
export const findObstacles = ({ contact, isContactUnsent, isExpired, isConnected, channels, ...phone }) =>
  [
    isExpired && 'expired',
    !contact && 'noContact',
    contact && isContactUnsent && 'contactUnsent',
    phone.location !== 'precise' && (phone.location === 'coarse' ? 'coarseLocation' : 'noLocation'),
    phone.notifications !== 'granted' && 'noNotifications',
    phone.isBatteryRestricted && 'batterySaver',
    channels && deliveryObstacle(channels, contact),
    !(isConnected && channels) && 'offline',
  ].filter(Boolean);
