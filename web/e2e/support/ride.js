// Takes the place of the browser's receiver, whose own emulation has no speed and ignores a moved clock.
function installReceiver() {
  const realNow = Date.now;
  const watchers = new Map();
  const waiting = [];
  let aheadMs = Number(sessionStorage.aheadMs ?? 0);
  let [lastId, position] = [0, null];
  Date.now = () => realNow() + aheadMs;

  Object.assign(navigator.geolocation, {
    watchPosition(listener) {
      watchers.set(++lastId, listener);
      return lastId;
    },
    clearWatch: (id) => watchers.delete(id),
    getCurrentPosition(listener, onError, { timeout }) {
      if (position) return listener({ ...position, timestamp: Date.now() });
      waiting.push(listener);
      setTimeout(() => onError({ code: 3 }), timeout);
    },
  });

  window.receiver = {
    watchers,
    async play(fixes) {
      const shiftMs = Date.now() + 1000 - fixes[0].t;
      for (const [index, { t, lat, lng, speedMs = null, accuracyM = 5 }] of fixes.entries()) {
        aheadMs = Math.max(aheadMs, t + shiftMs - realNow());
        const coords = { latitude: lat, longitude: lng, speed: speedMs, accuracy: accuracyM };
        position = { coords, timestamp: t + shiftMs };
        [...watchers.values(), ...waiting.splice(0)].forEach((listener) => listener(position));
        if (index % 100 === 99) await new Promise((resolve) => setTimeout(resolve));
      }
      sessionStorage.aheadMs = aheadMs;
    },
  };
}

/** Options for `openPhone`, giving it a receiver that `playTrack` and `stayStill` feed. */
export const WITH_RECEIVER = {
  permissions: ['geolocation', 'notifications'],
  beforeLoad: (phone) => phone.context.addInitScript(installReceiver),
};

export const watcherCount = (phone) => phone.page.evaluate(() => window.receiver.watchers.size);

/**
 * Once the app is watching, delivers `{t, lat, lng, speedMs?, accuracyM?}` as fast as it takes them. The first
 * arrives a second from now, and the page's `Date.now` runs ahead with them, also across a reload.
 */
export async function playTrack(phone, fixes) {
  await phone.page.waitForFunction(() => window.receiver.watchers.size > 0);
  await phone.page.evaluate((json) => window.receiver.play(JSON.parse(json)), JSON.stringify(fixes));
}

export const stayStill = (phone, { lat, lng }, seconds) =>
  playTrack(
    phone,
    Array.from({ length: seconds }, (_, second) => ({ t: second * 1000, lat, lng, speedMs: 0 })),
  );
