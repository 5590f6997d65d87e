import { unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';

const MAX_FIXES_LOST = 5;
const MAX_SECONDS_TO_DIAL = 5;

/** Each fix of a schedule has a latitude of its own. */
const markOf = ({ lat }) => lat.toFixed(5);

/** What the rider did and was told, kept apart from the app and held against the server at the end. */
export function createLedger() {
  const faults = new Set();
  const counts = { kills: 0, presses: 0, dials: 0, falls: 0 };
  const [shownSos, endedSos, savedRides] = [new Set(), new Set(), new Set()];
  const [fixesByRide, uploads] = [new Map(), new Map()];
  let life = { isStorageSound: true };
  let owedDial = null;

  /** Nothing can be promised to outlast a process whose storage was failing. */
  const promised = [];
  const promise = (ids, id) => promised.push({ ids, id, life });

  function longestLoss(id) {
    let [longest, run, previous] = [0, 0, null];
    for (const fix of fixesByRide.get(id) ?? []) {
      if (fix.life !== previous?.life) run = 0;
      run = uploads.get(id).has(fix.mark) || fix.life.isExcused ? 0 : run + 1;
      [longest, previous] = [Math.max(longest, run), fix];
    }
    return longest;
  }

  function auditSos(events, { texts, crashesWhileTexting }) {
    const find = (id) => events.find((event) => event.id === id);
    const countOf = (trigger) => events.filter((event) => event.trigger === trigger).length;
    const alerts = texts.filter((text) => /needs help|not responding/.test(text)).length;
    if (![...shownSos].every(find)) faults.add('an SOS was lost');
    if (![...endedSos].every((id) => find(id)?.resolvedAt !== null)) faults.add('an ended SOS stayed open');
    if (countOf('button') > counts.presses || countOf('inactivity') > counts.falls)
      faults.add('an SOS was doubled');
    if (alerts < events.length) faults.add('an alert was lost');
    // A server that dies between the gateway's answer and its own commit cannot know, and sends again.
    if (alerts > events.length + crashesWhileTexting) faults.add('an alert was doubled');
    if (owedDial) faults.add('a press did not reach the dialer');
    if (counts.dials > (counts.presses && counts.presses + counts.kills))
      faults.add('the dialer opened unasked');
  }

  function auditRides(rideIds) {
    if (![...savedRides].every((id) => rideIds.includes(id))) faults.add('a saved ride was lost');
    for (const [id, fixes] of fixesByRide) {
      if (!rideIds.includes(id)) uploads.set(id, new Set());
      if (fixes.length > 0 && longestLoss(id) > MAX_FIXES_LOST) faults.add('over 5 s of track was lost');
    }
  }

  return {
    counts,
    fault: (what) => faults.add(what),
    storageFailed: () => void (life.isStorageSound = false),
    diskCaughtUp: () => owedDial && life.isStorageSound && (owedDial.isStored = true),
    killed() {
      counts.kills++;
      life.isExcused = !life.isStorageSound;
      life = { isStorageSound: true };
      if (!owedDial?.isStored) owedDial = null;
    },
    pressed() {
      counts.presses++;
      owedDial ??= { secondsInFront: 0 };
    },
    dialled() {
      counts.dials++;
      owedDial = null;
    },
    spentSecondInFront() {
      if (owedDial && life.isStorageSound && ++owedDial.secondsInFront > MAX_SECONDS_TO_DIAL)
        faults.add('the dialer was slow');
    },
    /** Gives `sawSos(id)` for this run of the app, whose last steps may be reported just after its death. */
    witnessSos(ownLife = life) {
      return (id) => promised.push({ ids: shownSos, id, life: ownLife });
    },
    storedSos: (id) => shownSos.add(id),
    endedSos: (id) => promise(endedSos, id),
    savedRide: (id) => savedRides.add(id),
    rode(id, fix) {
      if (!fixesByRide.has(id)) fixesByRide.set(id, []);
      fixesByRide.get(id).push({ mark: markOf(fix), life });
    },
    uploaded: ({ id, packedPoints }) => uploads.set(id, new Set(unpackTrack(packedPoints).map(markOf))),

    async audit(server, userId) {
      promised.forEach(({ ids, id, life }) => life.isExcused || ids.add(id));
      const events = await server.db.query('SELECT * FROM sos_events WHERE user_id = $1', [userId]);
      const rides = await server.db.query('SELECT id FROM rides WHERE user_id = $1', [userId]);
      auditSos(events, server);
      auditRides(rides.map(({ id }) => id));
      return {
        faults: [...faults],
        counts: { ...counts, sosEvents: events.length, rides: rides.length, serverCrashes: server.crashes },
      };
    },
  };
}
