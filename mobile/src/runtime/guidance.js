import { advance, createGuide, outlook, START } from '@cyclist-safety/shared/guidance/guide';
import { describeCue } from '../i18n/describeCue.js';
import { reportFault } from '../lib/reportFault.js';
import { guidanceChanged } from '../store/guidance.js';
import { watchStore } from '../store/index.js';

const PLAN_KEY = 'guidance/plan';
const STATE_KEY = 'guidance/state';
const NOTICE_ID = 'guidance';
const STORE_EVERY_MS = 15_000;
const PROMPT_SHOWS_MS = 30_000;

/** Prompts a rider along a route for as long as its ride lasts. It needs no screen and no network. */
export function createGuidance(rider) {
  const { device, store, storage } = rider;
  let current = null;
  let storedAt = -Infinity;
  let cancelExpiry = null;

  const selectRideId = (state) => state.recording.id;
  const publish = () =>
    rider.isOpen && store.dispatch(guidanceChanged(current && outlook(current.guide, current.state)));

  function withdrawPrompt() {
    cancelExpiry?.();
    device.notifications.cancel(NOTICE_ID).catch(reportFault);
  }

  // Notices that fall due together share one sound.
  function prompt(notices) {
    const words = notices.map(describeCue);
    const joined = (part) => words.flatMap((each) => each[part] ?? []).join(' · ');
    const notice = { id: NOTICE_ID, title: joined('title'), body: joined('detail'), chime: true };
    // With the app in front, a pop-up would cover the banner that says the same.
    device.notifications.show({ ...notice, urgent: !device.appState.isInFront() }).catch(reportFault);
    device.haptics.alarm();
    cancelExpiry?.();
    cancelExpiry = device.clock.after(PROMPT_SHOWS_MS, withdrawPrompt);
  }

  function takeFix(fix) {
    if (!current) return;
    const { state, notices } = advance(current.guide, current.state, fix);
    current.state = state;
    if (notices.length > 0) prompt(notices);
    if (notices.length > 0 || fix.t - storedAt >= STORE_EVERY_MS) {
      storedAt = fix.t;
      storage.write({ [STATE_KEY]: state }).catch(reportFault);
    }
    if (device.appState.isInFront()) publish();
  }

  function end() {
    current = null;
    withdrawPrompt();
    publish();
    storage.remove([PLAN_KEY, STATE_KEY]).catch(reportFault);
  }

  return {
    async start() {
      rider.onClose(rider.recorder.onFix(takeFix));
      rider.onClose(device.appState.watch(publish));
      rider.onClose(watchStore(store, selectRideId, () => current && end()));
      rider.onClose(() => current && withdrawPrompt());
      const [plan, state] = await storage.readMany([PLAN_KEY, STATE_KEY]);
      if (!plan) return;
      if (plan.rideId !== selectRideId(store.getState())) return end();
      current = { polyline: plan.polyline, guide: createGuide(plan), state };
      publish();
    },

    /**
     * Guides the ride in hand, or a new one, along `{polyline, turns, warnings, checkpoints}`, and gives it the
     * `eventId` or `routeId`. Resolves to whether it is recording; if not, `state.recording.refusedBy` says why.
     */
    async begin({ eventId = null, routeId = null, ...plan }) {
      const { recorder } = rider;
      const guide = createGuide(plan);
      if (!(await recorder.resume())) await recorder.begin({ eventId, routeId });
      const { id: rideId, status } = store.getState().recording;
      if (status !== 'recording') return false;
      current = { polyline: plan.polyline, guide, state: START };
      publish();
      const stored = {
        [PLAN_KEY]: { rideId, polyline: plan.polyline, cues: guide.cues },
        [STATE_KEY]: START,
      };
      await Promise.all([storage.write(stored).catch(reportFault), recorder.link({ eventId, routeId })]);
      return true;
    },
    follows: (polyline) => current?.polyline === polyline && current.state.status !== 'finished',
    /** The points of the route being ridden, always the same array. */
    line: () => current?.guide.route.points,
  };
}
