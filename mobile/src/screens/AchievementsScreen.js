import { ACHIEVEMENT_CATEGORIES } from '@cyclist-safety/shared/constants/achievements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeSheet } from '../components/badges/BadgeSheet.js';
import { UnlockDialog } from '../components/badges/UnlockDialog.js';
import { Button, ChipStrip, ProgressBar, QueryState, Row, Screen } from '../components/index.js';
import { useAchievements } from '../data/hooks/useAchievements.js';
import { gutter } from '../theme/index.js';
import { BadgeTile } from './Achievements/BadgeTile.js';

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

const earnedFirst = (a, b) => Number(!a.earnedAt) - Number(!b.earnedAt);

export function AchievementsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, badges } = useAchievements();
  const [filter, setFilter] = useState('all');
  const [opened, setOpened] = useState(null);
  const earned = badges.filter((badge) => badge.earnedAt).length;
  const tally = badges.length > 0 && t('achievements.tally', { earned, total: badges.length });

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
              <Row gap={8} wrap style={styles.grid}>
                {badges
                  .filter(({ category }) => filter === 'all' || category === filter)
                  .sort(earnedFirst)
                  .map((badge) => (
                    <BadgeTile key={badge.code} badge={badge} onPress={() => setOpened(badge)} />
                  ))}
              </Row>
            </>
          )}
        </QueryState>
      </Screen>
      {opened && (
        <BadgeSheet badge={opened} onClose={() => setOpened(null)}>
          {!opened.earnedAt && opened.fact in WAYS && (
            <Button variant="solid" label={t(`badge.way.${opened.fact}`)} onPress={() => pursue(opened)} />
          )}
        </BadgeSheet>
      )}
      <UnlockDialog />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -gutter },
  grid: { alignItems: 'stretch' },
});
