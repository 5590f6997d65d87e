import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, Touchable } from '../index.js';
import { Badge } from './Badge.js';
import { BadgeSheet } from './BadgeSheet.js';
import { badgeName } from './badgeText.js';

const BEST_FIRST = ['gold', 'onyx', 'silver'];

/** Earned badges, the rarest first. Each opens up close. */
export function BadgeShelf({ title, badges, children }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const inOrder = BEST_FIRST.flatMap((tier) => badges.filter((badge) => badge.tier === tier));
  return (
    <Card title={title}>
      {badges.length === 0 && <Text color="muted">{t('achievements.none')}</Text>}
      <Row gap={0} wrap style={styles.shelf}>
        {inOrder.map((badge) => (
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
