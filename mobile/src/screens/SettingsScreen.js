import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { formatPhone } from '@cyclist-safety/shared/schemas/address';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ask, Button, Card, ChipChoice, ListRow, Screen } from '../components/index.js';
import { core } from '../core.js';
import { useUser } from '../data/hooks/useUser.js';
import { LANGUAGES } from '../i18n/index.js';
import { selectUnsent } from '../store/outbox.js';
import { selectRideStatus } from '../store/recording.js';
import { describeAddress } from './SignIn/address.js';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const { contact } = user;
  const count = useSelector(selectUnsent).length;
  const hasUnsavedRide = useSelector(selectRideStatus) !== 'idle';
  const open = (screen) => () => navigation.navigate(screen);

  async function signOut() {
    const message = [
      t('settings.signOutMessage'),
      hasUnsavedRide && t('record.signOutWarning'),
      count > 0 && t('settings.signOutUnsent', { count }),
    ]
      .filter(Boolean)
      .join('\n\n');
    if (await ask({ title: t('settings.signOutTitle'), message, yes: t('settings.signOut'), danger: true })) {
      await core.session.signOut();
    }
  }

  return (
    <Screen title={t('settings.title')} subtitle={describeAddress(user)}>
      <Card title={t('settings.safety')}>
        <ListRow
          icon={HeartHandshake}
          kind={contact ? 'accent' : 'warning'}
          title={t('contact.title')}
          hint={contact ? `${contact.name} · ${formatPhone(contact.phone)}` : t('settings.noContact')}
          onPress={open('Contact')}
        />
        <ListRow
          icon={MessageSquare}
          title={t('rehearsal.title')}
          hint={t('rehearsal.hint')}
          onPress={open('TestMessage')}
        />
        <ListRow
          icon={BatteryCharging}
          title={t('battery.title')}
          hint={t('battery.hint')}
          onPress={open('BatterySteps')}
        />
      </Card>
      <Card title={t('settings.account')}>
        <ListRow icon={User} title={t('profile.name')} hint={user.displayName} onPress={open('Name')} />
        <ListRow
          icon={MapPin}
          title={t('settings.region')}
          hint={regionOf(user.regionCode)?.name}
          onPress={open('Region')}
        />
        <ListRow icon={Ban} title={t('blocked.title')} onPress={open('Blocked')} />
        <ListRow
          icon={CloudUpload}
          title={t('unsent.title')}
          hint={count > 0 ? t('unsent.count', { count }) : t('unsent.none')}
          onPress={open('Unsent')}
        />
      </Card>
      {user.role === 'admin' && (
        <Card>
          <ListRow
            icon={ShieldCheck}
            title={t('admin.title')}
            hint={t('admin.hint')}
            onPress={open('Admin')}
          />
        </Card>
      )}
      <Card title={t('settings.language')}>
        <ChipChoice
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={core.chooseLanguage}
        />
      </Card>
      <Card title={t('privacy.group')}>
        <ListRow icon={Lock} title={t('privacy.title')} onPress={open('Privacy')} />
        <ListRow icon={Library} title={t('credits.title')} onPress={open('Credits')} />
        <ListRow icon={Trash} kind="danger" title={t('deletion.title')} onPress={open('DeleteAccount')} />
      </Card>
      <Button variant="secondary" label={t('settings.signOut')} busy={false} onPress={signOut} />
    </Screen>
  );
}
