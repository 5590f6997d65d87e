import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/events/EventCard.js';
import { Button, Card, EmptyState, PagedList, Tag, Text } from '../../components/index.js';
import { ownEventsRead } from '../../data/eventReads.js';
import { useApiList, useApiQuery } from '../../data/hooks/useApi.js';
import { usePendingWrites } from '../../data/hooks/usePendingWrites.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { eventRequestWrite } from '../../data/writes/events.js';

function NoEvents({ list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={CalendarDays} title={t(`events.none.${list}`)} hint={t(`events.noneHint.${list}`)}>
      <Button label={t('events.requestOne')} onPress={() => navigation.navigate('RequestEvent')} />
    </EmptyState>
  );
}

function UnsentRequest({ title }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <Tag kind="warning" label={t('unsent.waiting')} />
    </Card>
  );
}

const renderEvent = (event) =>
  event.status ? <EventCard event={event} /> : <UnsentRequest title={event.title} />;

export function UpcomingEvents({ header }) {
  const user = useUser();
  const list = useApiList(
    contract.events.upcoming,
    { query: { regionCode: user.regionCode } },
    { staleTime: 0 },
  );
  const now = useRider().device.clock.now();
  // A cancelled ride leaves the region's list, but whoever joined it must not turn up.
  const calledOff = (useApiQuery(...ownEventsRead).data?.items ?? []).filter(
    ({ id, status, requesterId, startsAt }) =>
      status === 'cancelled' &&
      requesterId !== user.id &&
      Date.parse(startsAt) > now &&
      !list.items.some((event) => event.id === id),
  );
  return (
    <PagedList
      list={list}
      items={[...calledOff, ...list.items]}
      header={header}
      renderItem={renderEvent}
      empty={<NoEvents list="upcoming" />}
    />
  );
}

export function OwnEvents({ header }) {
  const query = useApiQuery(...ownEventsRead);
  const known = query.data?.items ?? [];
  const unsent = usePendingWrites(eventRequestWrite)
    .map(({ payload }) => payload.body)
    .filter(({ id }) => !known.some((event) => event.id === id));
  const items = [...unsent, ...known].sort((a, b) => (a.status === 'done') - (b.status === 'done'));
  return (
    <PagedList
      list={query}
      items={items}
      header={header}
      renderItem={renderEvent}
      empty={<NoEvents list="mine" />}
    />
  );
}
