import { z } from 'zod';
import { contactInput, displayName, emergencyContact, profile } from '../../schemas/account.js';
import { language, regionCode } from '../../schemas/common.js';
import { defineDomain, endpoint } from '../define.js';

export const account = defineDomain('account', {
  get: endpoint('GET /me', { summary: 'The signed-in rider and their emergency contact', response: profile }),
  update: endpoint('PATCH /me', {
    summary: 'Change name, region or language',
    body: z.object({ displayName, regionCode, language }).partial(),
    response: profile,
  }),
  saveContact: endpoint('PUT /me/contact', {
    summary: 'Set the emergency contact',
    body: contactInput,
    response: emergencyContact,
  }),
  removeContact: endpoint('DELETE /me/contact', { summary: 'Remove the emergency contact' }),
});
