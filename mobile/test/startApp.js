import { contract } from '@cyclist-safety/shared/contract';
import { codeIn, newPhone } from '../../server/test/support/client.js';
import { createCore } from '../src/runtime/createCore.js';

export async function startApp(device) {
  const core = createCore(device);
  await core.start();
  return core;
}

/** Signs a started app in to a test server, and resolves to the rider's managers. */
export async function signInApp(core, server, phone = newPhone()) {
  await core.call(contract.auth.requestCode, { body: { phone } });
  await core.session.signIn({ phone, code: codeIn(server.messages(phone).at(-1).text) });
  return core.session.rider;
}
