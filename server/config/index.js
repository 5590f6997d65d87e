import path from 'node:path';
import { email, mobilePhone } from '@cyclist-safety/shared/schemas/address';
import { z } from 'zod';
import { OperatorError } from '../lib/errors.js';

const urlOf = (...protocols) =>
  z
    .url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      error: `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    })
    .refine((url) => !/%(?![\da-f]{2})/i.test(url), 'must be percent-encoded: write % as %25');

const accountList = z.string().transform((list, context) =>
  list
    .split(',')
    .filter((entry) => entry.trim())
    .map((entry) => {
      const parsed = (entry.includes('@') ? email : mobilePhone).safeParse(entry);
      if (!parsed.success)
        context.addIssue(`"${entry.trim()}" is neither a mobile number nor an e-mail address`);
      return parsed.data;
    }),
);

// Naming the proxies is the only way to trust one: "any" would let each caller choose their own address.
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyList = z
  .string()
  .transform((list) =>
    list
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .refine(
    (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
    "must list your proxies' addresses or subnets, such as 10.0.0.0/8",
  );

const port = z.coerce.number('must be a port number').int().min(0).max(65535);

const environment = z.object({
  NODE_ENV: z.string().optional(),
  NODE_TLS_REJECT_UNAUTHORIZED: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  TRUSTED_PROXIES: proxyList.default(['loopback']),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  PUBLIC_URL: urlOf('http', 'https').optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://')
    .optional(),
  ADMIN_ACCOUNTS: accountList.default([]),
  SMTP_URL: urlOf('smtp', 'smtps').optional(),
  MAIL_FROM: email.optional(),
  SMPP_URL: urlOf('smpp', 'ssmpp').optional(),
  SMS_SENDER: z.string().max(15).default('CyclistSOS'),
  S3_URL: urlOf('http', 'https')
    .regex(
      /^\w+:\/\/[^:@/]+:[^@/]+@[^/]+\/[\w.-]+\/?(\?|$)/,
      'must look like https://ACCESS_KEY:SECRET_KEY@host/bucket',
    )
    .optional(),
  YANDEX_MAPS_JS_KEY: z.string().optional(),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  MIGRATE_ON_START: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

function isProduction({ NODE_ENV, HOST, PUBLIC_URL }) {
  if (NODE_ENV === 'development') return false;
  const isLocal = isLoopback(HOST) && (!PUBLIC_URL || isLoopback(new URL(PUBLIC_URL).hostname));
  return NODE_ENV === 'production' || !isLocal;
}

/** Validates the environment once, and names every fault in it. An empty variable counts as unset. */
export function loadConfig(variables) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new OperatorError(['The configuration has faults:', ...faults].join('\n'));
  }
  return {
    production: isProduction(env),
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
    metrics: env.METRICS_PORT === undefined ? null : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    checksCertificates: env.NODE_TLS_REJECT_UNAUTHORIZED !== '0',
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    adminAccounts: new Set(env.ADMIN_ACCOUNTS),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    smppUrl: env.SMPP_URL,
    smsSender: env.SMS_SENDER,
    s3Url: env.S3_URL,
    browserMapKey: env.YANDEX_MAPS_JS_KEY ?? null,
    tokenSecret: env.TOKEN_SECRET,
    migrateOnStart: env.MIGRATE_ON_START,
    logLevel: env.LOG_LEVEL,
  };
}
