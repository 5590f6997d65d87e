import { z } from 'zod';
import { email, mobilePhone } from './address.js';
import { id, language, line, timestamp } from './common.js';

export const displayName = line(60).min(1);

const user = z.object({
  id,
  displayName: z.string().nullable(),
  role: z.enum(['rider', 'admin']),
  regionCode: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language,
  createdAt: timestamp,
  /** Lets the phone hide the ends of the rider's lines just as the server does. */
  privacyKey: z.string(),
});

export const contactInput = z.object({
  name: line(60).min(1),
  phone: mobilePhone,
  email: z
    .preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), email.nullish())
    .optional(),
});

// `linkedUserId` is left out so that saving a contact cannot reveal who has an account.
export const emergencyContact = z.object({
  id,
  userId: id,
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
});

export const profile = user.extend({ contact: emergencyContact.nullable() });

/** An alert sent to the rider's own phone reaches nobody. */
export function ownAddressProblem(rider, contact) {
  if (contact.phone === rider.phone) {
    return {
      path: 'phone',
      reason: 'ownNumber',
      message: 'This is your own number; choose someone who can help',
    };
  }
  if (contact.email && contact.email === rider.email) {
    return {
      path: 'email',
      reason: 'ownEmail',
      message: 'This is your own address; choose someone who can help',
    };
  }
  return null;
}
