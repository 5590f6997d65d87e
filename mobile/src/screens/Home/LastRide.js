import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Metric,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../components/index.js';
import { RideTag } from '../../components/rides/RideTag.js';
import { TrackMap } from '../../components/rides/TrackMap.js';
import { useRideWords } from '../../components/rides/useRideWords.js';
import { useRideHistory } from '../../data/hooks/useRideHistory.js';
import { colors, gutter, radii } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';

const INSET = 8;

function Ride({ ride }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { title, when, figures } = useRideWords(ride);
  const pieces = useMemo(() => ride.outline.map(decodePolyline), [ride.outline]);
  return (
    <>
      <TrackMap solid={pieces} style={styles.map} />
      <Stack gap={16} style={styles.panel}>
        <Row>
          <Stack gap={4} grow>
            <Text variant="small" color="muted">
              {when}
            </Text>
            <Text variant="figure" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <RideTag ride={ride} />
          </Stack>
          <IconButton
            icon={Share2}
            label={t('rides.makeCard')}
            onPress={() => navigate('RideCard', { id: ride.id })}
          />
        </Row>
        <Row wrap style={styles.figures}>
          {figures.map((figure) => (
            <Metric key={figure.label} size="figure" {...figure} />
          ))}
        </Row>
        <Button
          variant="solid"
          label={t('rides.open')}
          onPress={() => navigate('RideDetail', { id: ride.id })}
        />
      </Stack>
    </>
  );
}

/** The lead card of the Ride tab. */
export function LastRide() {
  const { t } = useTranslation();
  const { list, rides } = useRideHistory();
  return (
    <Tone dark>
      <View role="group" aria-label={t('rides.last')} style={styles.card}>
        {rides.length > 0 ? (
          <Ride ride={rides[0]} />
        ) : (
          <View style={styles.panel}>
            <QueryState query={list}>
              {() => <EmptyState icon={Bike} title={t('rides.none')} hint={t('rides.noneHint')} />}
            </QueryState>
          </View>
        )}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: INSET - gutter,
    borderRadius: radii.lead,
    backgroundColor: colors.charcoal,
    overflow: 'hidden',
  },
  map: { height: 260 },
  panel: { padding: 20 },
  figures: { justifyContent: 'space-between' },
});
