import { reportFault } from './reportFault.js';

/** Waits for `work`, but neither its failure nor its hanging stops the caller, who then gets undefined. */
export const waitAtMost = (clock, limitMs, work) =>
  new Promise((resolve) => {
    const cancelLimit = clock.after(limitMs, resolve);
    work.catch(reportFault).then((result) => {
      cancelLimit();
      resolve(result);
    });
  });
