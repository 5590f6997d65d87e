import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { createSmppTransport } from './smpp.js';
import { createSmtpTransport } from './smtp.js';

const printToTerminal = (text) => process.stdout.write(`${text}\n`);

/** Sends texts and mail through the operator's own gateways. */
export function createMessenger(config, print = printToTerminal) {
  const transports = {
    sms: config.smppUrl && createSmppTransport(config),
    email: config.smtpUrl && createSmtpTransport(config),
  };
  const withoutTransport = config.production ? 'off' : 'test';
  const channels = {
    sms: transports.sms ? 'live' : withoutTransport,
    email: transports.email ? 'live' : withoutTransport,
  };

  return {
    channels,
    /** Resolves once the gateway has accepted the message. Check `channels` first: `off` throws. */
    async send({ to, channel, subject, text }) {
      if (channels[channel] === 'live') return transports[channel].send({ to, subject, text });
      if (channels[channel] === 'off') throw new Error(`No transport is set for ${channel}`);
      print(`[test ${channel} to ${to}] ${text}`);
      await appendFile(
        path.join(config.dataDir, 'messages.jsonl'),
        `${JSON.stringify({ to, channel, text })}\n`,
      );
    },
    close: () => Object.values(transports).forEach((transport) => transport?.close()),
  };
}
