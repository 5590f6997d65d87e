import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { EmptyState, QueryState, Screen } from '../components/index.js';
import { useRider } from '../data/hooks/useRider.js';
import { useStoryRings } from '../data/hooks/useStoryRings.js';
import { StoryStage } from './StoryViewer/StoryStage.js';
import { usePlaylist } from './StoryViewer/usePlaylist.js';

function Player({ rings, userId, loadMore }) {
  const navigation = useNavigation();
  const playlist = usePlaylist(rings, userId);
  const isOver = useIsFocused() && !playlist.place;
  useEffect(() => void (isOver && navigation.goBack()), [isOver, navigation]);
  const onAuthorReached = useEffectEvent(() => playlist.needsMore && loadMore());
  useEffect(() => void onAuthorReached(), [playlist.place?.ring.userId]);

  return (
    <Screen dark scroll={false}>
      {playlist.place && <StoryStage playlist={playlist} />}
    </Screen>
  );
}

/** Plays the Stories of `userId`, and then other authors' unless `isAlone`. */
export function StoryViewerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { userId } = useRider();
  // The author comes to see how many have watched, so the count must not be a minute old.
  const { feed, rings, loadMore } = useStoryRings({
    refetchOnMount: params.userId === userId ? 'always' : true,
  });
  const [hasBegun, setHasBegun] = useState(false);
  const isOpened = (ring) => ring.userId === params.userId;
  if (!hasBegun && rings.some(isOpened)) setHasBegun(true);

  const played = params.isAlone ? rings.filter(isOpened) : rings;
  if (hasBegun) return <Player rings={played} userId={params.userId} loadMore={loadMore} />;
  return (
    <Screen dark title={t('stories.title')}>
      <QueryState query={feed}>
        {() => <EmptyState icon={Hourglass} title={t('stories.ended')} hint={t('stories.endedHint')} />}
      </QueryState>
    </Screen>
  );
}
