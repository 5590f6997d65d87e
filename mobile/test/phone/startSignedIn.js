import { core } from '../../src/core.js';
import { serialise } from '../../src/data/storage.js';
import { keychain, storage } from '../../src/device/index.js';

const USER = {
  id: '5b0c7a52-3f0e-4c56-9d53-0f6f3c1f7a11',
  displayName: 'Sari',
  role: 'rider',
  regionCode: '31',
  phone: '+6281234500001',
  email: null,
  language: 'en',
  contact: { name: 'Ibu', phone: '+6281234500002', email: null },
};

/** Starts the real core on the native adapters, for a rider who signed in earlier. End with `core.stop()`. */
export async function startSignedIn(user) {
  await storage.clear();
  await storage.setItem('app/account', serialise({ user: { ...USER, ...user }, isOnboarded: true }));
  await keychain.write(serialise({ userId: USER.id, accessToken: 'access', refreshToken: 'refresh' }));
  await core.start();
  return core;
}
