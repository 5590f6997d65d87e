import { useNavigation } from '@react-navigation/native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { contactChange } from '../../data/writes/account.js';
import { selectIsConnected } from '../../store/connection.js';
import { Card, ListRow } from '../index.js';
import { findObstacles } from './findObstacles.js';
import { usePhoneChecks } from './usePhoneChecks.js';

const REMEDIES = {
  expired: { icon: LogIn, screen: 'SignInAgain' },
  noContact: { icon: HeartHandshake, screen: 'Contact' },
  contactUnsent: { icon: HeartHandshake, screen: 'Unsent' },
  noLocation: { icon: MapPinOff, feature: 'location' },
  coarseLocation: { icon: MapPinOff, feature: 'location' },
  noNotifications: { icon: BellOff, feature: 'notifications' },
  batterySaver: { icon: BatteryWarning, screen: 'BatterySteps' },
  noTransport: { icon: MessageSquareOff, screen: 'LiveShare' },
  noEmail: { icon: Mail, screen: 'Contact' },
  emailOnly: { icon: Mail, screen: 'TestMessage' },
  offline: { icon: CloudOff },
};

const selectFacts = (state) => ({
  contact: state.session.user?.contact,
  isContactUnsent: state.outbox.some(
    ({ kind, status }) => kind === contactChange.kind && status === 'queued',
  ),
  isExpired: state.session.isExpired,
  isConnected: selectIsConnected(state),
  channels: state.connection.settings?.channels,
});

/** One glance at whatever would stop an alert, each with its remedy. */
export function Readiness() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useSelector(selectFacts, shallowEqual);
  const { checks, allow } = usePhoneChecks();
  if (!checks) return null;
  const obstacles = findObstacles({ ...facts, ...checks });

  return (
    <Card title={obstacles.length > 0 && t('readiness.title')}>
      {obstacles.length === 0 && (
        <ListRow
          icon={ShieldCheck}
          kind="success"
          title={t('readiness.ready')}
          hint={t('readiness.readyHint', { name: facts.contact.name })}
        />
      )}
      {obstacles.map((obstacle) => {
        const { icon, screen, feature } = REMEDIES[obstacle];
        return (
          <ListRow
            key={obstacle}
            icon={icon}
            kind="warning"
            title={t(`readiness.${obstacle}.title`)}
            hint={t(`readiness.${obstacle}.remedy`)}
            onPress={feature ? () => allow(feature) : screen && (() => navigation.navigate(screen))}
          />
        );
      })}
    </Card>
  );
}
