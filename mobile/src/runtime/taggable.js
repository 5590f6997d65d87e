import { contract } from '@cyclist-safety/shared/contract';
import { QueryObserver } from '@tanstack/react-query';
import { FOLLOW_WRITES, listAfterPending } from '../data/pendingFollows.js';

const isPendingFollow = ({ kind, status }) =>
  status !== 'refused' && FOLLOW_WRITES.some((write) => write.kind === kind);

/** Keeps the list of followed riders fresh on the phone, since rides often end where there is no signal. */
export function createTaggable(rider) {
  const { client, optionsFor } = rider.queries;
  const read = optionsFor(contract.follows.taggable, {}, { keep: true });
  return {
    // A read with an observer counts as on screen, so it is repeated after a follow and on reconnecting.
    start: () => rider.onClose(new QueryObserver(client, read).subscribe(() => {})),
    /** The followed riders with these ids, so that a ride names its co-riders before it is uploaded. */
    find(ids) {
      const pending = rider.store.getState().outbox.filter(isPendingFollow);
      const followed = listAfterPending(
        client.getQueryData(read.queryKey)?.items ?? [],
        pending,
        'isFollowing',
      );
      return followed.filter(({ id }) => ids.includes(id));
    },
  };
}
