import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Notice, Text } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';

/** What must be dealt with before the script: a dialer that failed, a siren, a missing contact. */
export function Obstacles({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sos } = useRider();
  const { contact } = useUser();
  const isAlarmOn = useSelector((state) => state.sos.isAlarmOn);

  return (
    <>
      {event.dialer === 'failed' && (
        <Card role="alert">
          <Text variant="strong" center>
            {t('sos.dialYourself')}
          </Text>
          <Text variant="hero" color="danger" center selectable>
            {EMERGENCY_NUMBERS.police}
          </Text>
        </Card>
      )}
      {event.trigger === 'inactivity' && (
        <Notice kind="danger" title={t('sos.automatic')} message={t('sos.bystander')}>
          {isAlarmOn && (
            <Button small variant="solid" icon={BellOff} label={t('sos.silence')} onPress={sos.silence} />
          )}
        </Notice>
      )}
      {!contact && (
        <Notice kind="warning" message={t('sos.noContact')}>
          <Button
            small
            variant="solid"
            label={t('sos.addContact')}
            onPress={() => navigation.navigate('Contact')}
          />
        </Notice>
      )}
    </>
  );
}
