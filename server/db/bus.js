import { EventEmitter } from 'node:events';

export const CHANNEL = 'cyclist_safety';

/** Announced when the bus is lost and when it is back: messages may be missed, so read afresh. */
export const BUS_GAP = 'gap';

/** Tells every server, once the surrounding transaction commits. PostgreSQL allows 8,000 bytes. */
export const publish = (db, topic, message) =>
  db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify([topic, message])]);

export async function openBus(db, log) {
  const topics = new EventEmitter().setMaxListeners(0);
  await db.listen(CHANNEL, {
    onPayload: (payload) => topics.emit(...JSON.parse(payload)),
    onGap: () => topics.emit(BUS_GAP),
  });
  return {
    /** Returns the function that ends the subscription. */
    subscribe(topic, listener) {
      async function guarded(message) {
        try {
          await listener(message);
        } catch (err) {
          log.error({ err }, 'A subscriber failed');
        }
      }
      topics.on(topic, guarded);
      return () => topics.off(topic, guarded);
    },
  };
}
