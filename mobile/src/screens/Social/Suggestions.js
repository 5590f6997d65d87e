import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Text } from '../../components/index.js';
import { FollowButton } from '../../components/social/FollowButton.js';
import { RiderRow } from '../../components/social/RiderRow.js';
import { useSteadyRows } from '../../components/social/useSteadyRows.js';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { useRiders } from '../../data/hooks/useFollows.js';

export function Suggestions({ limit, children }) {
  const { t } = useTranslation();
  const query = useApiQuery(contract.follows.suggestions);
  const { rows: people, hold } = useSteadyRows(useRiders(query.data?.items));
  const rows = people
    .slice(0, limit)
    .map((person) => (
      <RiderRow
        key={person.id}
        person={person}
        hint={t(`social.reason.${person.reason}`, { count: person.mutualCount })}
        action={<FollowButton person={person} onChange={hold} />}
      />
    ));
  return (
    <Card title={t('social.suggestions')}>
      <QueryState query={query}>
        {() => (rows.length ? rows : <Text color="muted">{t('social.noSuggestions')}</Text>)}
      </QueryState>
      {children}
    </Card>
  );
}
