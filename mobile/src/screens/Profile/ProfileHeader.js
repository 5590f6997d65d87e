import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Row, Stack, Tag, Text, Touchable } from '../../components/index.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { ringLabel } from '../../components/stories/ringText.js';
import { RING_SIZE, StoryRing } from '../../components/stories/StoryRing.js';
import { useStoryRings } from '../../data/hooks/useStoryRings.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii, tones } from '../../theme/index.js';

function Count({ id, list, count }) {
  const navigation = useNavigation();
  const label = useTranslation().t(`social.${list}`);
  const figure = useFormat().number(count);
  return (
    <Touchable
      label={`${figure} ${label}`}
      onPress={() => navigation.push('Connections', { id, list })}
      style={styles.count}
    >
      <Text variant="figure">{figure}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Touchable>
  );
}

/** The rider's initials. While they have Stories, it wears their ring and plays them. */
function Portrait({ person: { id, displayName } }) {
  const navigation = useNavigation();
  const ring = useStoryRings().rings.find(({ userId }) => userId === id);
  if (!ring) return <Avatar id={id} name={displayName} size={RING_SIZE} />;
  return (
    <Touchable
      label={ringLabel(ring)}
      onPress={() => navigation.push('StoryViewer', { userId: id, isAlone: true })}
    >
      <StoryRing ring={ring} />
    </Touchable>
  );
}

export function ProfileHeader({ person }) {
  const { t } = useTranslation();
  const { id } = person;
  return (
    <>
      <Row gap={16}>
        <Portrait person={person} />
        <Stack gap={4} grow>
          <Text variant="figure" role="heading">
            {nameOf(person)}
          </Text>
          <Row gap={8} wrap>
            <Text color="muted">{regionOf(person.regionCode)?.name}</Text>
            {person.followsYou && <Tag label={t('social.followsYou')} />}
          </Row>
        </Stack>
      </Row>
      <Row gap={8}>
        <Count id={id} list="followers" count={person.followerCount} />
        <Count id={id} list="following" count={person.followingCount} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    flex: 1,
    alignItems: 'center',
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: tones.light.tile,
  },
});
