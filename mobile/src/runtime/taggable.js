import { contract } from '@cyclist-safety/shared/contract';
import { QueryObserver } from '@tanstack/react-query';

/** Keeps the list of followed riders fresh on the phone, since rides often end where there is no signal. */
export const createTaggable = (rider) => ({
  start() {
    const { client, optionsFor } = rider.queries;
    // A read with an observer counts as on screen, so it is repeated after a follow and on reconnecting.
    const observer = new QueryObserver(client, optionsFor(contract.follows.taggable, {}, { keep: true }));
    rider.onClose(observer.subscribe(() => {}));
  },
});
