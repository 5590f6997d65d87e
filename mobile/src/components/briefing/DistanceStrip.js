import { everyPass } from '@cyclist-safety/shared/briefing/passes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatKm } from '../../i18n/describeNote.js';
import { colors, radii, tones } from '../../theme/index.js';
import { Row, Text, Touchable } from '../index.js';
import { PinIcon } from '../map/PinMarks.js';
import { pinOf } from './waypointLooks.js';

// As many as a thumb can tell apart on a small phone.
const SECTION_COUNT = 6;
const PIN_SIZE = 26;

function Section({ fromKm, toKm, waypoints, onSelect }) {
  const { t } = useTranslation();
  if (waypoints.length === 0) return <View style={styles.section} />;
  const hazards = waypoints.filter(({ kind }) => kind === 'hazard');
  const worst = hazards.find(({ type }) => type === 'accident_prone') ?? hazards[0];
  const label = t('briefing.section', {
    fromKm: formatKm(fromKm),
    toKm: formatKm(toKm),
    hazards: hazards.length,
    stops: waypoints.length - hazards.length,
  });
  return (
    <Touchable label={label} onPress={() => onSelect(waypoints[0].id)} style={styles.section}>
      {worst && (
        <Text
          variant="caption"
          color={worst.type === 'pothole' ? 'warning' : 'danger'}
          center
          maxFontSizeMultiplier={1.2}
          style={styles.count}
        >
          {hazards.length}
        </Text>
      )}
    </Touchable>
  );
}

/** The route laid straight: a tick at each pass of a hazard, counts above, checkpoints below, darkness black. */
export function DistanceStrip({ waypoints, darkSpells, onSelect }) {
  const { t } = useTranslation();
  const lengthKm = waypoints.at(-1).atKm;
  const between = everyPass(waypoints.slice(1, -1));
  const percent = (km) => `${(100 * km) / lengthKm}%`;
  const sectionOf = ({ atKm }) => Math.min(SECTION_COUNT - 1, Math.floor((atKm / lengthKm) * SECTION_COUNT));
  const edgeKm = (index) => (lengthKm * index) / SECTION_COUNT;
  const legend = [
    between.some(({ kind }) => kind === 'hazard') && t('briefing.legend.counts'),
    darkSpells.length > 0 && t('briefing.legend.dark'),
  ].filter(Boolean);

  return (
    <View style={styles.strip}>
      <View aria-hidden style={styles.track}>
        {darkSpells.map(({ code, atKm, untilKm }) => (
          <View
            key={code}
            style={[styles.darkness, { left: percent(atKm), width: percent(untilKm - atKm) }]}
          />
        ))}
        {between.map((waypoint, index) =>
          waypoint.kind === 'hazard' ? (
            <View
              key={index}
              style={[styles.tick, { left: percent(waypoint.atKm), backgroundColor: pinOf(waypoint).color }]}
            />
          ) : (
            <View key={index} style={[styles.checkpoint, { left: percent(waypoint.atKm) }]}>
              <PinIcon pin={pinOf(waypoint)} size={PIN_SIZE} boxPx={30} />
            </View>
          ),
        )}
      </View>
      <Row gap={0}>
        {Array.from({ length: SECTION_COUNT }, (_, index) => (
          <Section
            key={index}
            fromKm={edgeKm(index)}
            toKm={edgeKm(index + 1)}
            waypoints={between.filter((each) => sectionOf(each) === index)}
            onSelect={onSelect}
          />
        ))}
      </Row>
      <Row aria-hidden style={styles.scale}>
        {[0, lengthKm / 2, lengthKm].map((km) => (
          <Text key={km} variant="caption" color="muted">
            {t('briefing.km', { km: formatKm(km) })}
          </Text>
        ))}
      </Row>
      {legend.length > 0 && (
        <Text aria-hidden variant="caption" color="muted" style={styles.legend}>
          {legend.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: 4, marginHorizontal: 4 },
  track: {
    position: 'absolute',
    top: 34,
    left: 0,
    right: 0,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: tones.light.border,
  },
  darkness: { position: 'absolute', height: 8, borderRadius: radii.pill, backgroundColor: colors.charcoal },
  tick: { position: 'absolute', top: -6, width: 3, height: 14, marginLeft: -1.5, borderRadius: 2 },
  checkpoint: { position: 'absolute', top: 8, marginLeft: -PIN_SIZE / 2 },
  section: { flex: 1, minWidth: 0, height: 68 },
  count: {
    marginHorizontal: 2,
    paddingVertical: 3,
    fontWeight: '800',
    borderRadius: radii.field,
    backgroundColor: tones.light.tile,
  },
  legend: { marginTop: 4 },
  scale: { justifyContent: 'space-between' },
});
