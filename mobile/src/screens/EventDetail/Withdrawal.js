import { useTranslation } from 'react-i18next';
import { ask, Button } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { eventCancellation, eventLeave } from '../../data/writes/events.js';

/** A member may leave an open event, and its organiser or an admin may cancel it. */
export function Withdrawal({ event }) {
  const { t } = useTranslation();
  const { outbox } = useRider();
  const user = useUser();
  const input = { params: { id: event.id } };
  const isOrganiser = user.id === event.requesterId;
  const isApproved = event.status === 'approved';
  const mayCancel = isOrganiser
    ? isApproved || event.status === 'pending'
    : isApproved && user.role === 'admin';

  async function cancel() {
    const question = {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      yes: t('events.cancel'),
      no: t('events.keep'),
      danger: true,
    };
    if (await ask(question)) await outbox.submit(eventCancellation, input);
  }

  return (
    <>
      {isApproved && event.isMember && !isOrganiser && (
        <Button variant="secondary" label={t('events.leave')} onPress={() => outbox.add(eventLeave, input)} />
      )}
      {mayCancel && !event.isCancelling && (
        <Button variant="danger" label={t('events.cancel')} busy={false} onPress={cancel} />
      )}
    </>
  );
}
