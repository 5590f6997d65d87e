import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { eventRead, ownEventsRead } from '../data/eventReads.js';

const FRESH_MS = 15 * MINUTE_MS;

/** Keeps the rider's events on the phone, so that their briefings and guidance work with no signal. */
export function createJoinedEvents(rider) {
  const { client, optionsFor } = rider.queries;

  /** Reads again whatever is older than `staleTime`. A failure leaves the stored copy for the next try. */
  async function download(staleTime) {
    const fetchRead = (read) => client.fetchQuery({ ...optionsFor(...read), staleTime }).catch(() => null);
    for (const { id, isMember } of (await fetchRead(ownEventsRead))?.items ?? []) {
      if (isMember && rider.isOpen) await fetchRead(eventRead(id));
    }
  }

  return { start: () => rider.onReconnect(() => download(FRESH_MS)), download };
}
