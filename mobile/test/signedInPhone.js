import { expect, onTestFinished } from 'vitest';
import { createFakeDevice } from './fakeDevice.js';
import { signInApp, startApp } from './startApp.js';

/** The app's runtime on a fake phone for one test, with `api`, a plain client of the same account. */
export async function signedInPhone(server) {
  const device = createFakeDevice({ serverUrl: server.url });
  const api = await server.signIn();
  const { http } = device;
  device.http = async (request) => {
    phone.requests.push(request);
    await phone.beforeRequest?.(`${request.method} ${request.url}`);
    const response = await http(request);
    if (phone.losesReplies) throw new Error('Network Error');
    return response;
  };
  const phone = {
    device,
    api,
    requests: [],
    losesReplies: false,
    state: () => phone.core.store.getState(),
    async restart() {
      await phone.core?.stop();
      phone.core = await startApp(device);
      phone.rider = phone.core.session.rider;
    },
    untilSent: () => expect.poll(() => phone.state().outbox).toEqual([]),
  };
  await phone.restart();
  onTestFinished(() => phone.core.stop());
  phone.rider = await signInApp(phone.core, server, api.user.phone);
  return phone;
}
