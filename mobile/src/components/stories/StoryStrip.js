import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStoryRings } from '../../data/hooks/useStoryRings.js';
import { gutter, radii } from '../../theme/index.js';
import { useTone } from '../../theme/Tone.js';
import { Button, IconDisc, Row, Stack, Text, Touchable } from '../index.js';
import { ringLabel, ringName } from './ringText.js';
import { RING_SIZE, StoryRing } from './StoryRing.js';

const PLACEHOLDER_OPACITIES = [1, 0.6, 0.3];

const Tile = ({ name, isBold, children, ...props }) => (
  <Touchable style={styles.tile} {...props}>
    {children}
    <Text
      variant="caption"
      color={isBold ? 'text' : 'muted'}
      numberOfLines={1}
      center
      style={[styles.name, isBold && styles.bold]}
    >
      {name}
    </Text>
  </Touchable>
);

function RingTile({ ring }) {
  const navigation = useNavigation();
  return (
    <Tile
      name={ringName(ring)}
      isBold={ring.hasUnseen}
      label={ringLabel(ring)}
      onPress={() => navigation.navigate('StoryViewer', { userId: ring.userId })}
    >
      <StoryRing ring={ring} />
    </Tile>
  );
}

function NoRings({ feed }) {
  const { t } = useTranslation();
  const tone = useTone();
  if (feed.isPending) {
    return (
      <Row grow role="progressbar" aria-label={t('common.loading')} style={styles.placeholders}>
        {PLACEHOLDER_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.placeholder, { opacity, backgroundColor: tone.border }]} />
        ))}
      </Row>
    );
  }
  return (
    <Stack gap={4} grow style={styles.message}>
      <Text variant="small" color="muted">
        {feed.data ? t('stories.none') : t('stories.failed')}
      </Text>
      {!feed.data && (
        <Button
          small
          variant="secondary"
          label={t('common.retry')}
          onPress={feed.refetch}
          style={styles.retry}
        />
      )}
    </Stack>
  );
}

/** The row of Story rings, for the top of a screen's scrolling content. */
export function StoryStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed, rings, loadMore } = useStoryRings();
  const adding = (
    <Tile
      name={t('stories.add')}
      label={t('stories.addLabel')}
      onPress={() => navigation.navigate('NewStory')}
    >
      <IconDisc icon={Plus} size={RING_SIZE} />
    </Tile>
  );

  if (rings.length === 0) {
    return (
      <Row style={styles.alone}>
        {adding}
        <NoRings feed={feed} />
      </Row>
    );
  }
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={rings}
      keyExtractor={(ring) => ring.userId}
      renderItem={({ item }) => <RingTile ring={item} />}
      ListHeaderComponent={adding}
      initialNumToRender={6}
      windowSize={3}
      onEndReached={loadMore}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gutter },
  tiles: { gap: 8, paddingHorizontal: gutter },
  tile: { alignItems: 'center', gap: 4, width: RING_SIZE + 4 },
  name: { alignSelf: 'stretch' },
  bold: { fontWeight: '700' },
  alone: { alignItems: 'flex-start' },
  message: { justifyContent: 'center', minHeight: RING_SIZE },
  retry: { alignSelf: 'flex-start' },
  placeholders: { overflow: 'hidden' },
  placeholder: { width: RING_SIZE, height: RING_SIZE, borderRadius: radii.pill },
});
