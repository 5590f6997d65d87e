import { ACHIEVEMENT_CATEGORIES } from '@cyclist-safety/shared/constants/achievements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeSheet } from '../components/badges/BadgeSheet.js';
import { BadgeShelf } from '../components/badges/BadgeShelf.js';
import { nearestBadges } from '../components/badges/nearestBadges.js';
import { UnlockDialog } from '../components/badges/UnlockDialog.js';
import { Button, ChipStrip, ProgressBar, QueryState, Screen } from '../components/index.js';
import { useAchievements } from '../data/hooks/useAchievements.js';
import { gutter } from '../theme/index.js';
import { LockedBadges } from './Achievements/LockedBadges.js';

const tab = (screen) => ['Tabs', { screen }, { pop: true }];

/** Where a rider goes to make progress on a fact that riding alone does not advance. */
const WAYS = {
  contacts: ['Contact'],
  sosRehearsals: ['TestMessage'],
  watchedDays: ['LiveShare'],
  approvedReports: tab('Map'),
  finishedLessons: tab('Learn'),
  togetherRides: ['FindRiders'],
  riddenEvents: tab('Events'),
  hostedEvents: tab('Events'),
};
const FILTERS = ['all', ...ACHIEVEMENT_CATEGORIES];
const NEAREST_COUNT = 2;

export function AchievementsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, badges } = useAchievements();
  const [filter, setFilter] = useState('all');
  const [opened, setOpened] = useState(null);
  const earned = badges.filter((badge) => badge.earnedAt).length;
  const tally = badges.length > 0 && t('achievements.tally', { earned, total: badges.length });
  const shown = badges.filter(({ category }) => filter === 'all' || category === filter);
  const won = shown.filter((badge) => badge.earnedAt);
  const nearest = nearestBadges(shown).slice(0, NEAREST_COUNT);
  const further = shown.filter((badge) => !badge.earnedAt && !nearest.includes(badge));

  function pursue({ fact }) {
    setOpened(null);
    navigation.navigate(...WAYS[fact]);
  }

  return (
    <>
      <Screen title={t('achievements.title')} subtitle={tally} onRefresh={query.refetch}>
        <QueryState query={query}>
          {() => (
            <>
              <ProgressBar label={tally} share={earned / badges.length} />
              <ChipStrip
                label={t('achievements.filter')}
                options={FILTERS.map((value) => ({ value, label: t(`badge.category.${value}`) }))}
                value={filter}
                onChange={setFilter}
                style={styles.strip}
              />
              <LockedBadges title={t('achievements.nearest')} badges={nearest} onOpen={setOpened} />
              {won.length > 0 && <BadgeShelf title={t('achievements.earned')} badges={won} />}
              <LockedBadges title={t('achievements.further')} badges={further} onOpen={setOpened} />
            </>
          )}
        </QueryState>
      </Screen>
      {opened && (
        <BadgeSheet badge={opened} onClose={() => setOpened(null)}>
          {opened.fact in WAYS && (
            <Button variant="solid" label={t(`badge.way.${opened.fact}`)} onPress={() => pursue(opened)} />
          )}
        </BadgeSheet>
      )}
      <UnlockDialog />
    </>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -gutter } });
