import pino from 'pino';
import { Unavailable } from './errors.js';

// Database and transport errors carry the statement's parameters, which can be coordinates or codes.
const withoutPayload = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: withoutPayload } }, destination);

/** An outage is logged where it is found, and not again for each of the calls that it fails. */
export const logFailure = (log, entry, message) =>
  log[entry.err instanceof Unavailable ? 'debug' : 'error'](entry, message);
