import { contract } from '@cyclist-safety/shared/contract';
import { reportFault } from '../lib/reportFault.js';
import { accountLoaded, signedIn, signedOut, startFailed } from '../store/session.js';
import { openRider } from './openRider.js';

// An address leads to a new account only once its old one has been deleted, perhaps from another phone.
const replacesDeleted = (user, previous) => user.phone === previous.phone && user.email === previous.email;

/** Who is signed in. `rider` holds their managers, and is null otherwise. */
export function createSession(services, appStorage) {
  const { store, call } = services;

  /** The profile is kept outside every cache, so that an SOS always knows the contact. */
  async function saveAccount(account) {
    store.dispatch(accountLoaded(account));
    await appStorage.write({ account });
  }

  async function open(user, tokens) {
    session.rider = await openRider({ ...services, saveAccount }, user.id, tokens);
    store.dispatch(signedIn());
  }

  const session = {
    rider: null,

    async restore() {
      try {
        const account = await appStorage.read('account');
        if (!account) return void store.dispatch(signedOut());
        store.dispatch(accountLoaded(account));
        await open(account.user);
      } catch (error) {
        reportFault(error);
        store.dispatch(startFailed());
      }
    },

    /** Renewing an expired sign-in leaves the rider's managers, and so a running ride, untouched. */
    async signIn(body) {
      const { user, ...tokens } = await call(contract.auth.verifyCode, { body });
      if (session.rider?.userId === user.id) return session.rider.tokens.adopt(tokens);
      if (session.rider)
        await session.signOut({ erase: replacesDeleted(user, store.getState().session.user) });
      await saveAccount({ user, isOnboarded: Boolean(user.displayName && user.regionCode) });
      await open(user, tokens);
    },

    /** Unsent writes and an unsaved ride stay for this account's next sign-in, unless `erase` is set. */
    async signOut({ erase = false } = {}) {
      const { rider } = session;
      await appStorage.remove(['account']);
      await rider.close({ isSigningOut: true, erase });
      await rider.tokens.revoke();
      await rider.storage.removeUnder(erase ? '' : 'cache/').catch(reportFault);
      store.dispatch(signedOut());
      session.rider = null;
    },
  };
  return session;
}
