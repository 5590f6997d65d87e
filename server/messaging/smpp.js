import smpp from 'smpp';

const TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 30_000;
const SINGLE_MESSAGE_BYTES = 140;

function messageField(text) {
  const { length } = smpp.encodings[smpp.encodings.detect(text)].encode(text);
  return length <= SINGLE_MESSAGE_BYTES ? { short_message: text } : { message_payload: text };
}

function senderFields(sender) {
  return /^\+?\d+$/.test(sender)
    ? {
        source_addr: sender.replace('+', ''),
        source_addr_ton: smpp.TON.INTERNATIONAL,
        source_addr_npi: smpp.NPI.ISDN,
      }
    : { source_addr: sender, source_addr_ton: smpp.TON.ALPHANUMERIC };
}

/** Waits for the gateway's answer to what `start` begins. A silent gateway loses its connection. */
function answerTo(session, start) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => session.destroy(), TIMEOUT_MS);
    const onClose = () => finish(new Error('The SMS gateway is unreachable or stopped answering'));
    function finish(error) {
      clearTimeout(timer);
      session.off('close', onClose);
      if (error) reject(error);
      else resolve();
    }
    session.once('close', onClose);
    const isSent = start((pdu) => {
      const status = pdu?.command_status;
      finish(status ? new Error(`The SMS gateway refused with status 0x${status.toString(16)}`) : null);
    });
    if (isSent === false) onClose();
  });
}

/** One bound SMPP session, opened at first use and again after it is lost: gateways limit binds. */
export function createSmppTransport({ smppUrl, smsSender }) {
  const { username, password } = new URL(smppUrl);
  const credentials = { system_id: decodeURIComponent(username), password: decodeURIComponent(password) };
  let link = null;

  function connect() {
    const session = smpp.connect({ url: smppUrl, auto_enquire_link_period: KEEP_ALIVE_MS });
    const drop = () => {
      if (link?.session === session) link = null;
      session.destroy();
    };
    session.setMaxListeners(0);
    session.on('error', drop).on('close', drop).on('unbind', drop);
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    const bound = answerTo(session, (done) => session.once('connect', () => done())).then(() =>
      answerTo(session, (done) => session.bind_transmitter(credentials, done)),
    );
    bound.catch(drop);
    return { session, bound };
  }

  return {
    async send({ to, text }) {
      link ??= connect();
      const { session, bound } = link;
      await bound;
      const message = {
        ...senderFields(smsSender),
        destination_addr: to.replace('+', ''),
        dest_addr_ton: smpp.TON.INTERNATIONAL,
        dest_addr_npi: smpp.NPI.ISDN,
        ...messageField(text),
      };
      await answerTo(session, (done) => session.submit_sm(message, done));
    },
    close: () => link?.session.destroy(),
  };
}
