import { z } from 'zod';
import { id, latitude, longitude, omissible, timeOfAnyYear, timestamp } from './common.js';
import { problem } from './problems.js';

const trigger = z.enum(['button', 'inactivity']);

// Any year is taken, because a phone whose battery ran flat can believe anything.
const phoneTime = timeOfAnyYear.nullish();

/** `sentAt` is the phone's time at sending, by which the server corrects its other times. */
const reported = {
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: z.number().min(0).nullish(),
  fixAt: phoneTime,
  sentAt: phoneTime,
};

const withWholePosition = (fields) =>
  z
    .object({ ...reported, ...fields })
    .refine(
      ({ lat, lng }) => (lat == null) === (lng == null),
      problem('required', 'Send both lat and lng, or neither'),
    );

export const sosInput = withWholePosition({ id: omissible(id), trigger, createdAt: phoneTime });

export const sosChanges = withWholePosition({ resolvedAt: phoneTime }).refine(
  ({ lat, lng, resolvedAt }) => Boolean(lat || lng || resolvedAt),
  problem('required', 'Send resolvedAt, or a position other than 0,0'),
);

/**
 * One way of telling the contact. `accepted` means that the operator's gateway took the message, `seen` that
 * the contact's app showed it, and `test` that it was only written down on a test server.
 */
export const recipient = z.object({
  name: z.string(),
  channel: z.enum(['app', 'sms', 'email']),
  status: z.enum(['waiting', 'accepted', 'seen', 'test', 'off', 'capped', 'failed']),
});

const happening = z.object({
  id,
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  accuracyM: z.number().nullable(),
  fixAt: timestamp.nullable(),
  trigger,
  createdAt: timestamp,
  resolvedAt: timestamp.nullable(),
});

export const sosEvent = happening.extend({
  userId: id,
  delivered: z.literal('sent'),
  recipients: z.array(recipient),
});

/** An SOS as the rider's emergency contact sees it. */
export const sosAlert = happening.extend({
  riderName: z.string().nullable(),
  riderPhone: z.string().nullable(),
  regionCode: z.string().nullable(),
  place: z.string().nullable(),
  isSeen: z.boolean(),
});

/** What the server sends on the `/push` socket, once the app has sent `{accessToken}`. */
export const pushMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('alerts'), alerts: z.array(sosAlert) }),
  z.object({ type: z.literal('sos'), event: sosEvent }),
]);
