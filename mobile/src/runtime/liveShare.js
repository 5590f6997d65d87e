import { isPrecise } from '@cyclist-safety/shared/calc/fix';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { STALE_AFTER_MS, UPDATE_EVERY_MS } from '@cyclist-safety/shared/constants/live';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { isGone } from '../data/outbox/unlessGone.js';
import { liveStop } from '../data/writes/live.js';
import { i18n } from '../i18n/index.js';
import { createTurns } from '../lib/inTurn.js';
import { newId } from '../lib/newId.js';
import { reportFault } from '../lib/reportFault.js';
import { liveChanged } from '../store/live.js';
import { allowsLocation } from './locator.js';

const SHARE_KEY = 'live/share';
const ENDED_NOTICE = 'live-ended';
const SEND_TIMEOUT_MS = 10 * SECOND_MS;
const PRECISE_FIX_WINS_FOR_MS = 15 * SECOND_MS;

/** Sends the rider's position to their live link, with or without a ride or a screen. */
export function createLiveShare(rider) {
  const { device, store, storage } = rider;
  const { clock } = device;
  const inTurn = createTurns();
  const publish = (changes) => rider.isOpen && store.dispatch(liveChanged(changes));
  let running = null;

  function halt() {
    running?.stops.forEach((stop) => stop());
    running = null;
    publish({ share: null, sentFixAt: null });
  }

  /** Sending ends at once. The link closes when the server has been told. */
  async function stop() {
    if (!running) return;
    const { slug } = running.share;
    halt();
    await rider.outbox.add(liveStop, { params: { slug } }, { [SHARE_KEY]: null });
  }

  // Someone who believes that their family is watching must learn when that is no longer so.
  async function endUnasked() {
    await stop();
    await device.notifications.show({
      id: ENDED_NOTICE,
      title: i18n.t('live.endedTitle'),
      body: i18n.t('live.ended'),
    });
  }

  async function send(current) {
    const { lat, lng, accuracyM, t } = current.fix;
    const body = { lat, lng, accuracyM, at: toIso(t), sentAt: toIso(clock.now()) };
    try {
      await rider.api(contract.live.move, {
        params: { slug: current.share.slug },
        body,
        timeout: SEND_TIMEOUT_MS,
      });
      if (running === current) publish({ sentFixAt: t });
    } catch (error) {
      if (running === current && isGone(error)) await endUnasked();
    }
  }

  // Called by fixes as well as by the timer, since a phone in the background may deliver only one of them.
  async function sendIfDue() {
    const current = running;
    if (clock.now() >= current.share.endsAt) return endUnasked();
    if (!current.fix || current.isSending || Math.abs(clock.now() - current.triedAt) < UPDATE_EVERY_MS)
      return;
    current.isSending = true;
    current.triedAt = clock.now();
    await send(current).finally(() => (current.isSending = false));
  }

  const tick = () => running && sendIfDue().catch(reportFault);

  function takeFix(fix) {
    const last = running?.fix;
    const isWorse = last && (fix.t < last.t || (isPrecise(last) && !isPrecise(fix)));
    if (running && !(isWorse && Math.abs(clock.now() - last.t) < PRECISE_FIX_WINS_FOR_MS)) running.fix = fix;
    tick();
  }

  function run(share) {
    running = {
      share,
      fix: null,
      triedAt: -Infinity,
      stops: [rider.locator.hold('live', takeFix), clock.every(SECOND_MS, tick)],
    };
    publish({ share });
    // An older fix could be the rider's home, from before they chose to share.
    const known = rider.locator.lastFix();
    if (known && Math.abs(clock.now() - known.t) < STALE_AFTER_MS) takeFix(known);
  }

  async function notePermission(answer) {
    const isAllowed = allowsLocation(await answer);
    publish({ lacksPermission: !isAllowed });
    return isAllowed;
  }

  function recheckPermission() {
    if (running || store.getState().live.lacksPermission)
      notePermission(rider.locator.permission()).catch(reportFault);
  }

  async function begin() {
    if (running || !(await notePermission(rider.locator.requestPermission()))) return;
    await device.notifications.requestPermission().catch(reportFault);
    const { slug, url, startedAt, expiresAt } = await rider.api(contract.live.start, {
      body: { id: newId() },
    });
    const share = { slug, url, endsAt: clock.now() + Date.parse(expiresAt) - Date.parse(startedAt) };
    await storage.write({ [SHARE_KEY]: share }).catch(reportFault);
    if (rider.isOpen) run(share);
    rider.queries.refresh(['achievements']);
    await device.notifications.cancel(ENDED_NOTICE).catch(reportFault);
  }

  return {
    async start() {
      rider.onClose(device.appState.watch(recheckPermission));
      rider.onClose(async ({ isSigningOut }) => {
        const slug = running?.share.slug;
        halt();
        if (!slug || !isSigningOut) return;
        await rider.outbox.submit(liveStop, { params: { slug } });
        await storage.remove([SHARE_KEY]);
      });
      const share = await storage.read(SHARE_KEY);
      if (!share) return;
      run(share);
      tick();
      recheckPermission();
    },
    /** Needs the server, which makes the link. Without location permission it only sets `lacksPermission`. */
    begin: () => inTurn(begin),
    stop,
  };
}
