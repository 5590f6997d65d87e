import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/badges/Badge.js';
import { BadgeSheet } from '../../components/badges/BadgeSheet.js';
import { badgeName } from '../../components/badges/badgeText.js';
import { Card, Row, Text, Touchable } from '../../components/index.js';
import { toBadges } from '../../data/hooks/useAchievements.js';

export function EarnedBadges({ achievements, children }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const badges = toBadges(achievements);
  return (
    <Card title={t('achievements.title')}>
      {badges.length === 0 && <Text color="muted">{t('achievements.none')}</Text>}
      <Row gap={0} wrap style={styles.shelf}>
        {badges.map((badge) => (
          <Touchable
            key={badge.code}
            label={badgeName(badge)}
            onPress={() => setOpened(badge)}
            style={styles.place}
          >
            <Badge badge={badge} size={80} />
            <Text variant="caption" center>
              {badgeName(badge)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {children}
      {opened && <BadgeSheet badge={opened} onClose={() => setOpened(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  shelf: { alignItems: 'flex-start' },
  place: { width: '33.3%', alignItems: 'center', gap: 4, paddingVertical: 6, paddingHorizontal: 2 },
});
