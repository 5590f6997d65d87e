import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useNewBadges } from '../../data/hooks/useAchievements.js';
import { useRider } from '../../data/hooks/useRider.js';
import { celebration } from '../../data/writes/achievements.js';
import { reportFault } from '../../lib/reportFault.js';
import { radii, tones } from '../../theme/index.js';
import { Button, Dialog, Text } from '../index.js';
import { Badge } from './Badge.js';
import { badgeName, badgeTask } from './badgeText.js';

function ArrivingBadge({ badge }) {
  const { haptics } = useRider().device;
  const scale = useSharedValue(0.4);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  useEffect(() => {
    haptics.success();
    scale.value = withSpring(1, { dampingRatio: 0.5 });
  }, [haptics, scale]);
  return (
    <Animated.View style={[styles.halo, growing]}>
      <Badge badge={badge} size={132} />
    </Animated.View>
  );
}

/** Celebrates each unlock once, while its screen is in front. */
export function UnlockDialog() {
  const { t } = useTranslation();
  const { outbox } = useRider();
  const badges = useNewBadges();
  const [badge, ...more] = badges;
  if (!useIsFocused() || !badge) return null;

  const dismiss = (seen) => outbox.add(celebration, { body: { codes: seen.map(({ code }) => code) } });
  return (
    <Dialog dark label={t('achievements.unlocked')} onClose={() => dismiss(badges).catch(reportFault)}>
      <Text variant="overline" color="accent" center>
        {t('achievements.unlocked')}
      </Text>
      <ArrivingBadge key={badge.code} badge={badge} />
      <Text variant="figure" role="heading" center aria-live="polite">
        {badgeName(badge)}
      </Text>
      <Text color="muted" center>
        {badgeTask(badge)}
      </Text>
      <Button
        label={more.length ? t('achievements.next', { count: more.length }) : t('achievements.cheer')}
        onPress={() => dismiss([badge])}
      />
      {more.length > 0 && (
        <Button small variant="plain" label={t('common.close')} onPress={() => dismiss(badges)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.pill,
    backgroundColor: tones.dark.accentTint,
  },
});
