import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReviewActions } from '../../components/admin/ReviewActions.js';
import { Button, toast } from '../../components/index.js';
import { useApiMutation } from '../../data/hooks/useApi.js';
import { useRider } from '../../data/hooks/useRider.js';
import { eventJoin } from '../../data/writes/events.js';

function Review({ event }) {
  const navigation = useNavigation();
  const review = useApiMutation(contract.events.review);
  return (
    <ReviewActions
      name={event.title}
      onDecide={(body) => review.mutateAsync({ params: { id: event.id }, body }).then(navigation.goBack)}
    />
  );
}

function Join({ event }) {
  const { t } = useTranslation();
  const { outbox } = useRider();

  async function join() {
    const { isQueued } = await outbox.submit(eventJoin, { params: { id: event.id } });
    toast(isQueued ? t('common.queued') : t('events.joinedToast'));
  }

  return <Button label={t('events.join')} onPress={join} />;
}

export function MainAction({ event }) {
  if (event.status === 'pending') return <Review event={event} />;
  return event.isMember ? null : <Join event={event} />;
}
