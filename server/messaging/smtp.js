import { isIP } from 'node:net';
import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

function defaultSender(publicUrl) {
  const { hostname } = new URL(publicUrl);
  return `no-reply@${hostname.includes('.') && !isIP(hostname) ? hostname : 'localhost.localdomain'}`;
}

export function createSmtpTransport(config) {
  const mailer = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      const from = { name: 'Cyclist Safety', address: config.mailFrom ?? defaultSender(config.publicUrl) };
      await mailer.sendMail({ from, to: { address: to }, subject, text });
    },
    close: () => mailer.close(),
  };
}
