import { contract } from '@cyclist-safety/shared/contract';

// Each is the arguments of one read, so that screens and the download of joined events share its cache.
export const ownEventsRead = [contract.events.mine, { query: { limit: 100 } }, { keep: true, staleTime: 0 }];

export const eventRead = (id) => [
  contract.events.get,
  { params: { id } },
  { keep: (event) => event.isMember && event.status !== 'done', persist: true, staleTime: 0 },
];
