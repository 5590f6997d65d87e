import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReviewActions } from '../../components/admin/ReviewActions.js';
import { Button, toast } from '../../components/index.js';
import { useApiMutation } from '../../data/hooks/useApi.js';
import { useRider } from '../../data/hooks/useRider.js';
import { eventJoin } from '../../data/writes/events.js';
import { useSettled } from '../../hooks/useSettled.js';
import { useStartGuidedRide } from '../../hooks/useStartGuidedRide.js';

const SECOND_PRESS_MS = 1000;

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

function StartRide({ event: { id, routePolyline, turns, warnings, checkpoints }, disabled }) {
  const { t } = useTranslation();
  const start = useStartGuidedRide();
  return (
    <Button
      label={t('guidance.startEvent')}
      disabled={disabled}
      onPress={() => start({ eventId: id, polyline: routePolyline, turns, warnings, checkpoints })}
    />
  );
}

export function MainAction({ event }) {
  // Start takes the place of Join, where an impatient second press must not begin a recording.
  const wasMember = useSettled(event.isMember, SECOND_PRESS_MS);
  if (event.status === 'pending') return <Review event={event} />;
  return event.isMember ? <StartRide event={event} disabled={!wasMember} /> : <Join event={event} />;
}
