import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { mapLink, sosMessage } from '@cyclist-safety/shared/text/sosMessage';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, EmptyState, Loading, Screen, Stack, Text } from '../components/index.js';
import { MapView } from '../components/map/MapView.js';
import { EmergencyNumbers } from '../components/sos/EmergencyNumbers.js';
import { PositionCard } from '../components/sos/PositionCard.js';
import { ShareRow } from '../components/sos/ShareRow.js';
import { useRider } from '../data/hooks/useRider.js';
import { appState } from '../device/appState.js';
import { openUrl } from '../device/openUrl.js';
import { useFormat } from '../hooks/useFormat.js';
import { useNow } from '../hooks/useNow.js';
import { alertTitle } from '../runtime/sos/createAlerts.js';
import { selectIsConnected } from '../store/connection.js';
import { colors, gutter, radii, tones } from '../theme/index.js';

const MAP_SPAN_M = 3000;

function Headline({ alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = alert.resolvedAt ?? alert.createdAt;
  const age = format.duration((useNow() - Date.parse(time)) / SECOND_MS);
  return (
    <Stack
      gap={6}
      style={[styles.headline, { backgroundColor: alert.resolvedAt ? tones.light.success : colors.sos }]}
    >
      <Text variant="title" color={colors.white} aria-live="assertive">
        {alertTitle(alert)}
      </Text>
      <Text variant="strong" color={colors.white}>
        {alert.resolvedAt ? t('alert.safe') : `${t(`alert.${alert.trigger}`)} ${t('alert.whatToDo')}`}
      </Text>
      <Text variant="smallStrong" color={colors.white}>
        {t('alert.when', { time: format.time(time, zoneOfRegion(alert.regionCode)), age })}
      </Text>
    </Stack>
  );
}

function Alert({ alert }) {
  const { t, i18n } = useTranslation();
  const { alerts, device } = useRider();
  const { id, lat, lng, isSeen, riderPhone } = alert;
  const isInFront = useSyncExternalStore(appState.watch, appState.isInFront);
  useEffect(() => void (isInFront && !isSeen && alerts.markSeen(id)), [alerts, id, isInFront, isSeen]);

  const sender = { name: alert.riderName, language: i18n.language, zone: zoneOfRegion(alert.regionCode) };
  const number = riderPhone ?? EMERGENCY_NUMBERS.police;
  return (
    <Screen
      title={t('alert.screen')}
      footer={
        (riderPhone || !alert.resolvedAt) && (
          <Button
            variant={alert.resolvedAt ? 'primary' : 'sos'}
            icon={Phone}
            label={t('sos.call', { number: (riderPhone && alert.riderName) ?? number })}
            onPress={() => openUrl(`tel:${number}`)}
          />
        )
      }
    >
      <Headline alert={alert} />
      <PositionCard event={alert} place={alert.place}>
        {lat !== null && (
          <>
            <MapView
              label={t('sos.position')}
              center={{ lat, lng }}
              spanM={MAP_SPAN_M}
              pins={[{ id, lat, lng, color: colors.sos, text: '!' }]}
              style={styles.map}
            />
            <Button
              small
              variant="secondary"
              icon={Navigation}
              label={t('alert.openMap')}
              onPress={() => openUrl(mapLink(alert))}
            />
          </>
        )}
      </PositionCard>
      {!alert.resolvedAt && (
        <Card title={t('sos.moreHelp')}>
          <EmergencyNumbers services={Object.keys(EMERGENCY_NUMBERS)} />
          <ShareRow compose={() => sosMessage('alert', alert, { ...sender, now: device.clock.now() }).text} />
        </Card>
      )}
    </Screen>
  );
}

/** Another rider's SOS, as their emergency contact sees it. */
export function SosAlertScreen({ route }) {
  const { t } = useTranslation();
  const rider = useRider();
  const alerts = useSelector((state) => state.sos.alerts);
  const isConnected = useSelector(selectIsConnected);
  const alert = alerts?.find(({ id }) => id === route.params.id);
  if (alert) return <Alert alert={alert} />;
  return (
    <Screen title={t('alert.screen')}>
      {!alerts && isConnected ? (
        <Loading />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('status.goneTitle')}
          hint={isConnected ? t('alert.gone') : t('error.unreachable')}
        >
          <Button small variant="secondary" label={t('common.retry')} onPress={rider.alerts.refresh} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { padding: gutter, borderRadius: radii.card },
  map: { height: 180, borderRadius: radii.tile, overflow: 'hidden' },
});
