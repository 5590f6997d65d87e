import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Stack, Touchable } from '../../components/index.js';
import { ReportSheet } from '../../components/reports/ReportSheet.js';
import { CoveredHeightContext } from '../../components/screen/useScrollProps.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { StoryPicture } from '../../components/stories/StoryPicture.js';
import { isRefusal } from '../../data/client.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useStoryPhoto } from '../../data/hooks/useStoryPhoto.js';
import { isScreenReaderOn } from '../../device/screenReader.js';
import { Shade } from '../../device/Shade.js';
import { reportFault } from '../../lib/reportFault.js';
import { radii } from '../../theme/index.js';
import { StoryActions } from './StoryActions.js';
import { StoryCaption } from './StoryCaption.js';
import { StoryHeader } from './StoryHeader.js';
import { StoryProgress } from './StoryProgress.js';
import { useIsWatching } from './useIsWatching.js';
import { useStoryTouch } from './useStoryTouch.js';
import { ViewersSheet } from './ViewersSheet.js';

const MAX_WIDTH = 480;
const TALLEST_FRAME = 16 / 9;

/** Loads the Story, marks it seen once it shows, and only then loads ahead. Returns whether it shows. */
function useShowing({ place: { story }, nextStory, nextAuthorsStory }) {
  const { stories, queries } = useRider();
  const { isSuccess: isShown, error } = useStoryPhoto(story, 'full');
  useStoryPhoto(isShown ? nextStory : null, 'full');
  useStoryPhoto(isShown ? nextStory : null, 'thumb');
  useStoryPhoto(isShown ? nextAuthorsStory : null, 'full');

  const newlySeenId = isShown && !story.isSeen && !story.isPending && story.id;
  useEffect(
    () => void (newlySeenId && stories.markSeen(newlySeenId).catch(reportFault)),
    [newlySeenId, stories],
  );
  useEffect(() => void (isRefusal(error) && queries.refresh(['stories'])), [error, queries]);
  return isShown;
}

export function StoryStage({ playlist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, moveStory, moveAuthor } = playlist;
  const { story, ring } = place;
  const name = nameOf(story);
  const maxHeight = Math.min(useWindowDimensions().width, MAX_WIDTH) * TALLEST_FRAME;
  const paddingBottom = useContext(CoveredHeightContext);

  const [isPaused, setIsPaused] = useState(false);
  useEffect(() => void isScreenReaderOn().then((isOn) => isOn && setIsPaused(true)), []);
  // Tied to its Story, so that a half-written report never passes to the next one.
  const [opened, setOpened] = useState(null);
  const panel = opened?.storyId === story.id ? opened.panel : null;
  const open = (which) => setOpened({ storyId: story.id, panel: which });
  const closePanel = () => setOpened(null);

  const touch = useStoryTouch({
    previous: () => moveStory(-1),
    next: () => moveStory(1),
    previousAuthor: () => moveAuthor(-1),
    nextAuthor: () => moveAuthor(1),
    close: navigation.goBack,
    viewers: () => ring.isOwn && !story.isPending && open('viewers'),
  });
  const isShown = useShowing(playlist);
  const isPlaying = useIsWatching() && isShown && !isPaused && !panel && !touch.isTouching;

  function openProfile(id) {
    closePanel();
    navigation.navigate('Profile', { id });
  }

  return (
    <Animated.View style={[styles.column, { paddingBottom }, touch.dragStyle]}>
      <View style={[styles.frame, { maxHeight }]}>
        {/* These lie under the picture, where only screen readers and keyboards reach them. */}
        <Touchable
          label={t('stories.previous')}
          onPress={() => moveStory(-1)}
          style={[styles.side, styles.left]}
        />
        <Touchable
          label={t('stories.next')}
          onPress={() => moveStory(1)}
          style={[styles.side, styles.right]}
        />
        <View style={StyleSheet.absoluteFill} {...touch.handlers}>
          <StoryPicture key={story.id} story={story} label={t('stories.photoBy', { name })} />
        </View>
        <View style={[styles.overlay, touch.isHolding && styles.hidden]}>
          <View style={styles.shade}>
            <Shade style={StyleSheet.absoluteFill} />
          </View>
          <Stack gap={6}>
            <StoryProgress place={place} isPlaying={isPlaying} onDone={() => moveStory(1)} />
            <StoryHeader
              story={story}
              name={name}
              isPaused={isPaused}
              onTogglePause={() => setIsPaused(!isPaused)}
              onReport={ring.isOwn ? undefined : () => open('report')}
            />
          </Stack>
          <StoryCaption
            caption={story.caption}
            isOpen={panel === 'caption'}
            onToggle={() => (panel ? closePanel() : open('caption'))}
          />
        </View>
      </View>
      {ring.isOwn && <StoryActions story={story} onOpenViewers={() => open('viewers')} />}
      {panel === 'viewers' && <ViewersSheet story={story} onOpenProfile={openProfile} onClose={closePanel} />}
      {panel === 'report' && <ReportSheet subject={{ storyId: story.id }} onClose={closePanel} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    justifyContent: 'center',
    userSelect: 'none',
  },
  frame: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  side: { position: 'absolute', top: '20%', height: '40%', width: '30%' },
  left: { left: 0 },
  right: { right: 0 },
  overlay: { flex: 1, justifyContent: 'space-between', padding: 12, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: 130, pointerEvents: 'none' },
});
