import { contract } from '@cyclist-safety/shared/contract';
import { contactChange, contactRemoval, profileChange } from '../data/writes/account.js';
import { i18n } from '../i18n/index.js';
import { reportFault } from '../lib/reportFault.js';

const EFFECTS = {
  [profileChange.kind]: (changes) => changes,
  [contactChange.kind]: (contact) => ({ contact }),
  [contactRemoval.kind]: () => ({ contact: null }),
};

/** The rider's profile and emergency contact. A change holds on the phone at once, with or without a network. */
export function createAccount(rider) {
  let changeCount = 0;

  function save(changes, isOnboarded) {
    const { session } = rider.store.getState();
    return rider.saveAccount({
      user: { ...session.user, ...changes },
      isOnboarded: isOnboarded ?? session.isOnboarded,
    });
  }

  async function apply(write, body) {
    changeCount++;
    await rider.outbox.add(write, { body });
    await save(EFFECTS[write.kind](body));
  }

  const change = (changes) => apply(profileChange, changes);

  /** Takes the server's profile, unless the phone holds something newer. */
  async function refresh() {
    if (rider.outbox.hasQueued(profileChange.lane)) return;
    const countBefore = changeCount;
    const user = await rider.api(contract.account.get).catch(() => null);
    if (!user || changeCount !== countBefore || !rider.isOpen) return;
    await save(user);
    // The server words alerts in the rider's language.
    if (user.language !== i18n.language) await change({ language: i18n.language });
  }

  return {
    async start() {
      rider.onReconnect(() => refresh().catch(reportFault));
      // A sign-in brings the server's profile, which lacks what was still unsent at the last sign-out.
      for (const { kind, status, payload } of rider.store.getState().outbox) {
        if (status === 'queued' && kind in EFFECTS) await save(EFFECTS[kind](payload.body));
      }
    },
    refresh,
    change,
    saveContact: (contact) => apply(contactChange, contact),
    removeContact: () => apply(contactRemoval),
    finishOnboarding: () => save({}, true),
  };
}
