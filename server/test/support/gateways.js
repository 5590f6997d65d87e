import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import smpp from 'smpp';
import { SMTPServer } from 'smtp-server';

/** An SMPP server on loopback. Set `isDown` to make it drop every connection. */
export async function startSmsGateway() {
  const gateway = { received: [], isDown: false };
  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('bind_transmitter', (pdu) => {
      if (gateway.isDown) return session.destroy();
      session.send(pdu.response({ command_status: pdu.password === 'p@ss' ? 0 : smpp.ESME_RINVPASWD }));
    });
    session.on('submit_sm', (pdu) => {
      if (gateway.isDown) return session.destroy();
      gateway.received.push({
        to: `+${pdu.destination_addr}`,
        text: (pdu.message_payload ?? pdu.short_message).message,
        at: performance.now(),
      });
      session.send(pdu.response());
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `smpp://cyclist:p%40ss@127.0.0.1:${server.address().port}`,
    close() {
      [...server.sessions].forEach((session) => session.destroy());
      server.close();
    },
  });
}

/** An SMTP server on loopback. `received` holds each recipient with the raw message. */
export async function startMailServer() {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, raw: await text(stream) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { received, url: `smtp://127.0.0.1:${server.server.address().port}`, close: () => server.close() };
}
