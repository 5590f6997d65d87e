import { contract } from '@cyclist-safety/shared/contract';
import { alertSighting } from '../../data/writes/sos.js';
import { i18n } from '../../i18n/index.js';
import { reportFault } from '../../lib/reportFault.js';
import { sosChanged } from '../../store/sos.js';

const KEY = 'cache/alerts';
// For networks that block the socket or drop it without a word.
const POLL_MS = 30_000;

const noticeIdOf = (id) => `alert:${id}`;

export const alertTitle = ({ riderName, resolvedAt }) =>
  i18n.t(resolvedAt ? 'alert.safeTitle' : 'alert.title', { name: riderName ?? i18n.t('alert.someone') });

/** The SOS events of riders whose contact this one is. They are stored, since the way there may have no signal. */
export function createAlerts(rider) {
  const { store, storage } = rider;
  const { clock, appState, notifications, haptics } = rider.device;
  const known = () => store.getState().sos.alerts;

  function keep(alerts) {
    if (JSON.stringify(alerts) === JSON.stringify(known())) return;
    store.dispatch(sosChanged({ alerts }));
    storage.write({ [KEY]: alerts }).catch(reportFault);
  }

  function announce(alert) {
    const isOpen = !alert.resolvedAt;
    const body = i18n.t(isOpen ? `alert.${alert.trigger}` : 'alert.safe');
    notifications
      .show({ id: noticeIdOf(alert.id), title: alertTitle(alert), body, urgent: isOpen })
      .catch(reportFault);
    if (isOpen) haptics.alarm();
  }

  function take(alerts) {
    keep(
      alerts.map((alert) => {
        const before = known()?.find(({ id }) => id === alert.id);
        const isNews = before ? before.resolvedAt !== alert.resolvedAt : !alert.isSeen && !alert.resolvedAt;
        if (isNews) announce(alert);
        return { ...alert, isSeen: alert.isSeen || Boolean(before?.isSeen) };
      }),
    );
  }

  async function refresh() {
    const before = known();
    const page = await rider.api(contract.sos.alerts).catch(() => null);
    if (page && rider.isOpen && known() === before) take(page.items);
  }

  function catchUp() {
    rider.push.register();
    refresh();
  }

  return {
    async start() {
      const stored = await storage.read(KEY).catch(reportFault);
      if (stored) store.dispatch(sosChanged({ alerts: stored }));
      rider.onClose(rider.push.onMessage(({ type, alerts }) => type === 'alerts' && take(alerts)));
      rider.onClose(clock.every(POLL_MS, () => appState.isInFront() && refresh()));
      rider.onReconnect(catchUp);
      rider.push.register();
    },
    refresh,
    /** Tells the rider in trouble that this contact has the alert before their eyes. */
    markSeen(id) {
      keep(known().map((alert) => (alert.id === id ? { ...alert, isSeen: true } : alert)));
      return rider.outbox.add(alertSighting, { params: { id } });
    },
  };
}
