import pino from 'pino';

// Database and transport errors carry the statement's parameters, which can be coordinates or codes.
const withoutPayload = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: withoutPayload } }, destination);
