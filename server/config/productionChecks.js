import { OperatorError } from '../lib/errors.js';

const skipsCertificates = (url) => /tls\.rejectUnauthorized=false|ignoreTLS=true/i.test(url ?? '');

/** Each is the setting, whether it is unsafe, and what to do. */
const checksOf = (config) => [
  [
    'DATABASE_URL',
    !config.databaseUrl,
    'set it to a PostgreSQL server; the embedded database does not survive a power cut',
  ],
  [
    'PUBLIC_URL',
    !config.publicUrl?.startsWith('https://'),
    'set it to an https:// address; tokens and positions must not travel in the clear',
  ],
  [
    'PUBLIC_URL',
    /\/\/.+[/?#]/.test(config.publicUrl),
    'leave out the path; the app and the shared pages load only from the root of a host',
  ],
  [
    'SMTP_URL',
    skipsCertificates(config.smtpUrl),
    'do not switch off TLS or its certificate check; mail carries sign-in codes',
  ],
  [
    'TOKEN_SECRET',
    config.tokenSecret && new Set(config.tokenSecret).size < 10,
    'make it random, or unset it to have one generated',
  ],
  [
    'NODE_TLS_REJECT_UNAUTHORIZED',
    !config.checksCertificates,
    'unset it; it lets anyone pose as the gateways or the database',
  ],
];

export function refuseUnsafeProduction(config) {
  const unsafe = config.production ? checksOf(config).filter(([, isUnsafe]) => isUnsafe) : [];
  if (unsafe.length === 0) return;
  throw new OperatorError(
    [
      'These settings are unsafe in production:',
      ...unsafe.map(([name, , remedy]) => `  ${name}: ${remedy}`),
      'To try the server on a network that you trust, set NODE_ENV=development.',
    ].join('\n'),
  );
}
