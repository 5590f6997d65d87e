import { gradePosition } from '@cyclist-safety/shared/calc/sosPosition';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import { ask, Button, Card, EmptyState, ListRow, Row, Screen, toast } from '../components/index.js';
import { EmergencyNumbers } from '../components/sos/EmergencyNumbers.js';
import { PositionCard } from '../components/sos/PositionCard.js';
import { ShareRow } from '../components/sos/ShareRow.js';
import { useRider } from '../data/hooks/useRider.js';
import { useUser } from '../data/hooks/useUser.js';
import { useFormat } from '../hooks/useFormat.js';
import { selectIsConnected } from '../store/connection.js';
import { Delivery, DeliveryTag } from './SosGuide/Delivery.js';
import { Locating } from './SosGuide/Locating.js';
import { Obstacles } from './SosGuide/Obstacles.js';
import { LocalScript, Script } from './SosGuide/Script.js';
import { usePlaceName } from '../hooks/usePlaceName.js';

// The socket brings news sooner, where the network allows one.
const POLL_MS = 5000;
const OTHER_SERVICES = ['ambulance', 'general'];

function Guide({ event, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sos, device } = useRider();
  const { contact } = useUser();
  const place = usePlaceName(event);
  const isConnected = useSelector(selectIsConnected);
  useEffect(
    () => device.clock.every(POLL_MS, () => device.appState.isInFront() && sos.refresh()),
    [device, sos],
  );

  async function end() {
    if (!(await ask({ title: t('sos.endTitle'), message: t('sos.endMessage'), yes: t('sos.end') }))) return;
    navigation.goBack();
    await sos.resolve();
    toast(isConnected ? t('sos.ended') : t('sos.endedOffline'));
  }

  return (
    <Screen
      title={t('sos.button')}
      subtitle={format.time(event.createdAt)}
      actions={<DeliveryTag event={event} />}
      footer={
        <Row gap={8} wrap>
          <Button grow variant="secondary" label={t('sos.safe')} busy={false} onPress={end} />
          <Button
            grow
            variant="sos"
            icon={Phone}
            label={t('sos.call', { number: EMERGENCY_NUMBERS.police })}
            onPress={sos.callPolice}
          />
        </Row>
      }
    >
      <Obstacles event={event} />
      <Script event={event} place={place} />
      <PositionCard event={event} place={place}>
        {gradePosition(event) !== 'good' && <Locating />}
      </PositionCard>
      <Delivery event={event} />
      <Card title={t('sos.moreHelp')}>
        <EmergencyNumbers services={OTHER_SERVICES} />
        {contact && (
          <ListRow
            icon={MessageSquare}
            title={t('sos.text', { name: contact.name })}
            hint={t('sos.textHint')}
            onPress={sos.textContact}
          />
        )}
        <ShareRow compose={sos.message} />
      </Card>
      <LocalScript event={event} place={place} />
    </Screen>
  );
}

export function SosGuideScreen({ navigation }) {
  const { t } = useTranslation();
  const event = useSelector((state) => state.sos.open);
  if (event) return <Guide event={event} navigation={navigation} />;
  return (
    <Screen sos title={t('sos.guide')}>
      <EmptyState icon={ShieldCheck} kind="success" title={t('sos.none')} hint={t('sos.buttonHint')} />
    </Screen>
  );
}
