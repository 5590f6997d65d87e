import { toIso } from '@cyclist-safety/shared/calc/units';
import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { unlessGone } from '../outbox/unlessGone.js';

const { sos } = contract;
const urgent = { lane: 'sos', isUrgent: true, refreshes: [] };

const stamped = (rider, body) => ({ ...body, sentAt: toIso(rider.device.clock.now()) });

export const sosCreation = defineWrite(sos.create, {
  ...urgent,
  async send(rider, { body }) {
    const position = await rider.sos.newestPosition(body.id);
    const reply = await rider.api(sos.create, { body: stamped(rider, { ...body, ...position }) });
    if (reply.id !== body.id) throw new Error('The reply acknowledges another SOS');
    return reply;
  },
  onSent: (rider, _, reply) => rider.sos.acknowledged(reply),
  onRefused: (rider, { body }) => rider.sos.refused(body.id),
});

export const sosUpdate = defineWrite(sos.update, {
  ...urgent,
  send: (rider, { params, body }) =>
    rider.api(sos.update, { params, body: stamped(rider, body) }).catch(unlessGone),
});

export const sosToNewContact = defineWrite(sos.alertContact, {
  ...urgent,
  send: (rider, payload) => rider.api(sos.alertContact, payload).catch(unlessGone),
});

export const alertSighting = defineWrite(sos.markSeen, {
  ...urgent,
  lane: 'alerts',
  send: (rider, payload) => rider.api(sos.markSeen, payload).catch(unlessGone),
});
