import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, signIn } from '../support/client.js';
import { createStorage } from '../support/database.js';
import { MONAS, rideBody } from '../support/rideBody.js';
import { runServeCommand } from '../support/serveCommand.js';

const KILL_AFTER_RIDES = 5;

test('every acknowledged ride and SOS survives kill -9 on the embedded database', async () => {
  const storage = await createStorage(null);
  let server = await runServeCommand(storage.env);
  onTestFinished(() => server.stop('SIGKILL').then(storage.remove));
  const rider = await signIn(server);
  const [rideIds, sosIds] = [[], []];

  async function writeUntilKilled(path, body, acknowledged) {
    for (;;) {
      const reply = await rider.post(path, { ...body, id: randomUUID() }).catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      acknowledged.push(reply.body.id);
      if (rideIds.length >= KILL_AFTER_RIDES && sosIds.length > 0) await server.stop('SIGKILL');
    }
  }
  await Promise.all([
    writeUntilKilled('/rides', rideBody(), rideIds),
    writeUntilKilled('/sos', { ...MONAS, trigger: 'button' }, sosIds),
  ]);

  server = await runServeCommand(storage.env);
  const again = createClient(server.url, rider.accessToken);
  for (const id of rideIds) expect((await again.get(`/rides/${id}`)).body.points).toHaveLength(81);
  expect((await again.get('/sos?limit=100')).body.items.map(({ id }) => id)).toEqual(
    expect.arrayContaining(sosIds),
  );
});
