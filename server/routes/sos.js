import { contract } from '@cyclist-safety/shared/contract';
import { alertNewContact, listSos, raiseSos, readSos, updateSos } from '../services/sos.js';
import { acknowledgeAlert, listAlerts } from '../services/sosAlerts.js';
import { sendTestMessage } from '../services/sosRehearsal.js';
import { handle } from './handle.js';

const { sos } = contract;
const URGENT = { isUrgent: true };

export const sosHandlers = [
  handle(sos.create, (ctx, { user, body }) => raiseSos(ctx, user, body), URGENT),
  handle(sos.list, (ctx, { user, query }) => listSos(ctx, user, query)),
  handle(sos.get, (ctx, { user, params }) => readSos(ctx, user, params.id)),
  handle(sos.update, (ctx, { user, params, body }) => updateSos(ctx, user, params.id, body), URGENT),
  handle(sos.alertContact, (ctx, { user, params }) => alertNewContact(ctx, user, params.id), URGENT),
  handle(sos.sendTest, (ctx, { user }) => sendTestMessage(ctx, user)),
  handle(sos.alerts, async (ctx, { user }) => ({ items: await listAlerts(ctx, user), nextCursor: null })),
  handle(sos.markSeen, (ctx, { user, params }) => acknowledgeAlert(ctx, user, params.id)),
];
