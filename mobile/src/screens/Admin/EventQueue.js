import { contract } from '@cyclist-safety/shared/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/events/EventCard.js';
import { EmptyState, PagedList } from '../../components/index.js';
import { useApiList } from '../../data/hooks/useApi.js';

/** The decision is made on the event's own screen, with its briefing in view. */
export function EventQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useApiList(contract.events.queue, {}, { staleTime: 0 })}
      renderItem={(event) => <EventCard event={event} />}
      empty={
        <EmptyState
          icon={CalendarCheck}
          kind="success"
          title={t('events.none.queue')}
          hint={t('events.noneHint.queue')}
        />
      }
    />
  );
}
