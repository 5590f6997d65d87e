import { expect, test } from 'vitest';
import { loadConfig } from './index.js';
import { refuseUnsafeProduction } from './productionChecks.js';

const SAFE = { PUBLIC_URL: 'https://ride.example.com/', DATABASE_URL: 'postgres://db/app' };

function settingsNamedBy(variables) {
  try {
    refuseUnsafeProduction(loadConfig(variables));
    return [];
  } catch (error) {
    return error.message.match(/(?<=^ {2})\w+/gm);
  }
}

test.each([
  [{}, false],
  [{ HOST: 'localhost', PUBLIC_URL: 'http://[::1]:3000' }, false],
  [{ NODE_ENV: 'development', HOST: '0.0.0.0' }, false],
  [{ NODE_ENV: 'production' }, true],
  [{ NODE_ENV: 'test', HOST: '0.0.0.0' }, true],
  [{ PUBLIC_URL: 'https://127.0.0.1.example.com' }, true],
])('with %j, production is %s', (variables, expected) => {
  expect(loadConfig(variables).production).toBe(expected);
});

test('every faulty setting is named at once', () => {
  const faulty = {
    PORT: 'http',
    TRUSTED_PROXIES: 'loopback, 0.0.0.0/0',
    ADMIN_ACCOUNTS: '110',
    SMPP_URL: 'gateway:2775',
    S3_URL: 'https://key:100%secret@store.example.com/photos',
  };
  expect(settingsNamedBy(faulty)).toEqual(Object.keys(faulty));
});

test('production names each unsafe setting', () => {
  const unsafe = {
    DATABASE_URL: '',
    PUBLIC_URL: 'http://ride.example.com',
    SMTP_URL: 'smtp://mail.example.com?tls.rejectUnauthorized=false',
    TOKEN_SECRET: 'secret'.repeat(6),
    NODE_TLS_REJECT_UNAUTHORIZED: '0',
  };
  expect(settingsNamedBy(unsafe)).toEqual(Object.keys(unsafe));
  expect(settingsNamedBy({ ...unsafe, NODE_ENV: 'development' })).toEqual([]);
  expect(settingsNamedBy(SAFE)).toEqual([]);
  expect(settingsNamedBy({ ...SAFE, PUBLIC_URL: 'https://example.com/ride' })).toEqual(['PUBLIC_URL']);
});
