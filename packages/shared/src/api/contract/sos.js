import { z } from 'zod';
import { idParams, page, pageQuery } from '../../schemas/common.js';
import { recipient, sosAlert, sosChanges, sosEvent, sosInput } from '../../schemas/sos.js';
import { defineDomain, endpoint } from '../define.js';

// No limit may refuse a call for help. Only the texts that it causes are capped.
const unlimited = { rateLimit: null, response: sosEvent };

export const sos = defineDomain('sos', {
  create: endpoint('POST /sos', {
    summary: 'Raise an SOS and alert the emergency contact',
    body: sosInput,
    ...unlimited,
  }),
  list: endpoint('GET /sos', {
    summary: "The rider's own SOS events, newest first",
    query: pageQuery,
    response: page(sosEvent),
  }),
  get: endpoint('GET /sos/:id', {
    summary: 'One SOS, and how far its alerts have got',
    params: idParams,
    response: sosEvent,
  }),
  update: endpoint('PATCH /sos/:id', {
    summary: 'Give an SOS a better position, or end it and every earlier one',
    params: idParams,
    body: sosChanges,
    ...unlimited,
  }),
  alertContact: endpoint('POST /sos/:id/recipients', {
    summary: 'Also alert an emergency contact who was saved after this SOS began',
    params: idParams,
    ...unlimited,
  }),
  sendTest: endpoint('POST /sos/test', {
    summary: 'Send the emergency contact a message marked as a test',
    response: z.object({ recipients: z.array(recipient) }),
  }),
  alerts: endpoint('GET /alerts', {
    summary: 'Recent SOS events of riders whose emergency contact the caller is',
    response: page(sosAlert),
  }),
  markSeen: endpoint('PUT /alerts/:id/seen', {
    summary: 'Tell the rider that their contact has seen the alert',
    params: idParams,
  }),
});
