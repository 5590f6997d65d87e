import { i18n } from '../../i18n/index.js';

const ID = 'ongoing';
const REASONS = ['recording', 'sos', 'sosUnsent', 'live'];

/** It does not open the app, because a locked phone would hold the press back until it is unlocked. */
export const sosAction = () => ({ id: 'raiseSos', title: i18n.t('locator.sosAction') });

/** The one notification, and on Android the one foreground service, of everything that holds location. */
export function createOngoingNotice({ notifications, appState }) {
  let shownText = null;

  return {
    async show(holds) {
      // Android refuses to start a location service from the background.
      if (shownText === null && !appState.isInFront()) return;
      const [title = i18n.t('locator.other'), ...others] = REASONS.filter((reason) =>
        holds.some((hold) => hold.reason === reason),
      ).map((reason) => i18n.t(`locator.${reason}`));
      const body = [...holds.flatMap((hold) => hold.detail ?? []), ...others].join(' · ');
      if (shownText === title + body) return;
      await notifications.showOngoing({ id: ID, title, body, actions: [sosAction()] });
      shownText = title + body;
    },
    async end() {
      if (shownText === null) return;
      await notifications.endOngoing(ID);
      shownText = null;
    },
    /** Both systems can keep showing it for an app that has died. */
    clearLeftover: () => notifications.endOngoing(ID),
  };
}
