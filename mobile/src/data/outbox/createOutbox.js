import { newId } from '../../lib/newId.js';
import { reportFault } from '../../lib/reportFault.js';
import { waitAtMost } from '../../lib/waitAtMost.js';
import { outboxChanged } from '../../store/outbox.js';
import { isRefusal } from '../client.js';

const RETRY_MS = 30_000;
const PATIENCE_MS = 4000;
const URGENT_STORAGE_WAIT_MS = 500;
const LOAD_WAIT_MS = 10_000;
const KEY_PREFIX = 'outbox/';

const keyOf = (entry) => KEY_PREFIX + entry.id;

/**
 * A rider's durable queue of writes: each is stored, then sent until the server takes or refuses it.
 * An entry is `{id, kind, payload, createdAt, order, status}` with status `queued`, `sent` or `refused`.
 */
export function createOutbox(rider, writes) {
  const { storage, store, device } = rider;
  const byKind = new Map(writes.map((write) => [write.kind, write]));
  const entries = new Map();
  const runningLanes = new Map();
  const submitters = new Map();
  let lastOrder = 0;
  let isLoaded = false;

  const inOrder = () => [...entries.values()].sort((a, b) => a.order - b.order);
  const queued = () => inOrder().filter((entry) => entry.status === 'queued');
  const publish = () => rider.isOpen && store.dispatch(outboxChanged(inOrder()));
  const loadPatiently = () => waitAtMost(device.clock, LOAD_WAIT_MS, load());
  const briefly = (storing) => waitAtMost(device.clock, URGENT_STORAGE_WAIT_MS, storing);

  function laneOf({ kind, payload }) {
    const { lane } = byKind.get(kind);
    return typeof lane === 'function' ? lane(payload) : lane;
  }

  function isHeldBack({ kind, order }) {
    const { waitsFor } = byKind.get(kind);
    return waitsFor && queued().some((other) => other.order < order && laneOf(other) === waitsFor);
  }

  function put(entry) {
    entries.set(entry.id, entry);
    publish();
    return entry;
  }

  async function erase(entry) {
    await storage.remove([keyOf(entry)]);
    await byKind.get(entry.kind).onRemoved?.(rider, entry.payload);
  }

  function forget(entry) {
    entries.delete(entry.id);
    publish();
  }

  async function finish(entry, write, reply) {
    await write.onSent?.(rider, entry.payload, reply);
    // A stored write that outlived its successor would undo it after a restart, so its lane waits.
    await (write.isUrgent ? briefly(erase(entry)) : erase(entry));
    put({ ...entry, status: 'sent' });
    // It stays listed until reads show its effect, so that nothing flickers back in between.
    rider.queries.refresh(write.refreshes).then(() => forget(entry));
    submitters.get(entry.id)?.resolve({ isQueued: false, reply });
  }

  async function refuse(entry, write, error) {
    const submitter = submitters.get(entry.id);
    if (submitter) {
      submitter.reject(error);
      forget(entry);
      await storage.remove([keyOf(entry)]).catch(reportFault);
    } else {
      const refused = put({ ...entry, status: 'refused', refusal: error.toJSON() });
      await briefly(storage.write({ [keyOf(entry)]: refused }));
    }
    rider.queries.refresh(write.refreshes);
    await write.onRefused?.(rider, entry.payload, error);
  }

  /** Resolves to whether the lane can move on. */
  async function attempt(entry) {
    const write = byKind.get(entry.kind);
    try {
      const reply = await write.send(rider, entry.payload);
      if (rider.isOpen) await finish(entry, write, reply);
    } catch (error) {
      if (error.status === undefined) reportFault(error);
      if (!isRefusal(error) || !rider.isOpen) return false;
      await refuse(entry, write, error).catch(reportFault);
    }
    return true;
  }

  async function runLane(lane) {
    // A call that was begun on a dead network may still be timing out when the network returns.
    if (runningLanes.has(lane)) return void (runningLanes.get(lane).isWoken = true);
    const run = {};
    runningLanes.set(lane, run);
    const waiting = () => queued().filter((entry) => laneOf(entry) === lane);
    for (let [next] = waiting(); next && rider.isOpen && !isHeldBack(next); [next] = waiting()) {
      run.isWoken = false;
      if (!(await attempt(next)) && !run.isWoken) break;
    }
    runningLanes.delete(lane);
    for (const { id } of waiting()) submitters.get(id)?.resolve({ isQueued: true });
    await runLanesOf(queued().filter(({ kind }) => byKind.get(kind).waitsFor === lane));
  }

  const runLanesOf = (waiting) => Promise.all([...new Set(waiting.map(laneOf))].map(runLane));

  async function load() {
    for (const entry of await storage.readMany(await storage.keys(KEY_PREFIX))) {
      if (entry && !entries.has(entry.id)) entries.set(entry.id, entry);
    }
    lastOrder = inOrder().at(-1)?.order ?? lastOrder;
    isLoaded = true;
    publish();
  }

  /** Tries every lane now. Resolves when each has emptied or stalled. */
  async function retry() {
    if (!isLoaded) await loadPatiently();
    await runLanesOf(queued());
  }

  async function enqueue(write, payload, alsoStore) {
    const createdAt = device.clock.now();
    lastOrder = Math.max(lastOrder + 1, createdAt);
    const entry = { id: newId(), kind: write.kind, payload, createdAt, order: lastOrder, status: 'queued' };
    const stored = storage.write({ ...alsoStore, [keyOf(entry)]: entry });
    await (write.isUrgent ? briefly(stored) : stored);
    return put(entry);
  }

  return {
    async start() {
      rider.onClose(device.clock.every(RETRY_MS, retry));
      rider.onReconnect(retry);
      await loadPatiently();
    },
    retry,
    /** Resolves once the write is stored, in one step with the `{key: value}` of `alsoStore`. */
    async add(write, payload, alsoStore) {
      runLane(laneOf(await enqueue(write, payload, alsoStore)));
    },
    /**
     * For forms: like `add`, but waits briefly for the server. Resolves to `{isQueued, reply}`. A refusal in
     * that time is thrown and not kept, and `onRemoved` is not run, because the form still holds the content.
     */
    async submit(write, payload) {
      const entry = await enqueue(write, payload);
      let cancelPatience;
      return new Promise((resolve, reject) => {
        submitters.set(entry.id, { resolve, reject });
        cancelPatience = device.clock.after(PATIENCE_MS, () => resolve({ isQueued: true }));
        runLane(laneOf(entry));
      }).finally(() => {
        cancelPatience();
        submitters.delete(entry.id);
      });
    },
    sendAgain: (entry) => runLane(laneOf(put({ ...entry, status: 'queued' }))),
    discard: (entry) => erase(entry).then(() => forget(entry)),
    isLoaded: () => isLoaded,
    hasQueued: (lane) => queued().some((entry) => laneOf(entry) === lane),
  };
}
