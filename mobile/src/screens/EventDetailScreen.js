import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Briefing } from '../components/briefing/Briefing.js';
import { Button, QueryState, Screen } from '../components/index.js';
import { hasData } from '../components/QueryState.js';
import { useEvent } from '../data/hooks/useEvent.js';
import { useUser } from '../data/hooks/useUser.js';
import { EventFacts } from './EventDetail/EventFacts.js';
import { MainAction } from './EventDetail/MainAction.js';
import { Withdrawal } from './EventDetail/Withdrawal.js';

export function EventDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useEvent(route.params.id);
  const isAdmin = useUser().role === 'admin';
  const status = hasData(query) && query.data.status;
  const hasAction = status === 'approved' || (status === 'pending' && isAdmin);

  return (
    <Screen
      title={t('events.detail')}
      actions={
        status === 'approved' && (
          <Button
            small
            variant="secondary"
            icon={QrCode}
            label={t('poster.open')}
            onPress={() => navigation.navigate('EventPoster', { id: route.params.id })}
          />
        )
      }
      onRefresh={query.refetch}
      footer={hasAction && <MainAction event={query.data} />}
    >
      <QueryState query={query}>
        {(event) => (
          <>
            <EventFacts event={event} />
            <Briefing event={event} />
            <Withdrawal event={event} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
