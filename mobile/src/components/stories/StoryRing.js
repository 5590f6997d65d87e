import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStoryPhoto } from '../../data/hooks/useStoryPhoto.js';
import { openingIndex } from '../../data/stories/rings.js';
import { Picture } from '../../device/Picture.js';
import { colors, radii } from '../../theme/index.js';
import { useTone } from '../../theme/Tone.js';
import { Avatar } from '../Avatar.js';
import { IconDisc } from '../IconDisc.js';

export const RING_SIZE = 72;
const FACE_SIZE = 60;
const CENTRE = RING_SIZE / 2;
const RADIUS = CENTRE - 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function strokeOf({ isPending, isSeen }, tone) {
  if (isPending) return { stroke: colors.warning, strokeWidth: 3 };
  return isSeen
    ? { stroke: tone.muted, strokeOpacity: 0.45, strokeWidth: 1.5 }
    : { stroke: tone.accent, strokeWidth: 3 };
}

/** A preview of an author's Stories, inside a ring with one arc for each. */
export function StoryRing({ ring }) {
  const tone = useTone();
  const { stories, latest } = ring;
  const { data: uri } = useStoryPhoto(ring.isOwn ? latest : stories[openingIndex(ring)], 'thumb');
  const step = CIRCUMFERENCE / stories.length;
  const gap = stories.length > 1 ? Math.min(7, step / 2) : 0;

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        {stories.map((story, index) => (
          <Circle
            key={story.id}
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[step - gap, CIRCUMFERENCE]}
            transform={`rotate(${((index * step + gap / 2) / CIRCUMFERENCE) * 360 - 90} ${CENTRE} ${CENTRE})`}
            {...strokeOf(story, tone)}
          />
        ))}
      </Svg>
      <View style={styles.face}>
        {uri ? (
          <Picture uri={uri} style={StyleSheet.absoluteFill} />
        ) : (
          <Avatar id={ring.userId} name={latest.displayName} size={FACE_SIZE} />
        )}
      </View>
      {latest.isPending && (
        <View style={styles.badge}>
          <IconDisc icon={CloudUpload} kind="warning" size={28} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: { width: FACE_SIZE, height: FACE_SIZE, borderRadius: radii.pill, overflow: 'hidden' },
  badge: { position: 'absolute', right: -2, bottom: -2 },
});
