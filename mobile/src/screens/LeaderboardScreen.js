import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { contract } from '@cyclist-safety/shared/contract';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/Avatar.js';
import { Card, EmptyState, ListRow, PagedList, Row, Screen, Text } from '../components/index.js';
import { nameOf, RiderRow } from '../components/social/RiderRow.js';
import { useApiList } from '../data/hooks/useApi.js';
import { useRiders } from '../data/hooks/useFollows.js';
import { useUser } from '../data/hooks/useUser.js';
import { useFormat } from '../hooks/useFormat.js';
import { radii, tones } from '../theme/index.js';
import { Tone, useTone } from '../theme/Tone.js';

const PODIUM_RANKS = 3;

function Standing({ person, name = nameOf(person) }) {
  const { t } = useTranslation();
  const { rank, current } = person;
  return (
    <RiderRow
      person={person}
      title={name}
      hint={null}
      label={t('leaderboard.standing', { rank, name, count: current })}
      leading={
        <Row gap={8}>
          <Text variant="strong" color={rank <= PODIUM_RANKS ? 'accent' : 'muted'} center style={styles.rank}>
            {useFormat().number(rank)}
          </Text>
          <Avatar id={person.id} name={person.displayName} />
        </Row>
      }
      trailing={
        <Row gap={4}>
          <Text variant="figure">{current}</Text>
          <Flame color={useTone().warning} size={18} />
        </Row>
      }
    />
  );
}

function OwnStanding({ me }) {
  const { t } = useTranslation();
  return (
    <Tone dark>
      <Card style={styles.own}>
        {me ? (
          <Standing person={me} name={t('leaderboard.you')} />
        ) : (
          <ListRow icon={Flame} title={t('leaderboard.unranked')} hint={t('leaderboard.unrankedHint')} />
        )}
      </Card>
    </Tone>
  );
}

export function LeaderboardScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const region = regionOf(user.regionCode);
  const list = useApiList(contract.streaks.leaderboard, { query: { regionCode: region?.code } });
  return (
    <Screen
      title={t('leaderboard.title')}
      subtitle={region?.name}
      scroll={false}
      footer={list.data && <OwnStanding me={list.data.pages[0].me} />}
    >
      <PagedList
        list={list}
        items={useRiders(list.items)}
        renderItem={(person) => (
          <View style={person.id === user.id && styles.ownRow}>
            <Standing person={person} />
          </View>
        )}
        header={
          <Text variant="small" color="muted">
            {t('streak.rule')}
          </Text>
        }
        empty={<EmptyState icon={Trophy} title={t('leaderboard.empty')} hint={t('leaderboard.emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 },
  own: { paddingVertical: 8 },
  ownRow: { margin: -6, padding: 6, borderRadius: radii.card, backgroundColor: tones.light.accentTint },
});
