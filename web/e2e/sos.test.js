import { expect, test } from 'vitest';
import { nearestPlace } from '../../server/geo/places.js';
import { newPhone } from '../../server/test/support/client.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { onboard } from './support/onboard.js';
import { t } from './support/phone.js';
import { pressSosAtOnce, starveOfNetwork } from './support/startUp.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);

const POSITION = '-6.20000, 106.81667';
const IN_JAKARTA = {
  permissions: ['geolocation'],
  geolocation: { latitude: -6.2, longitude: 106.816666, accuracy: 8 },
};

async function riderWithContact(displayName, phone = newPhone()) {
  const rider = await server.signIn({ displayName });
  await rider.put('/me/contact', { name: 'Ibu', phone });
  return { ...rider, contactPhone: phone };
}

test('acceptance check 1: with no contact, SOS shows the add-contact prompt and dials 110', async () => {
  const phone = await openPhone();
  await onboard(phone, server);
  await phone.press(t('record.open.idle'));
  for (const obstacle of ['noContact', 'noLocation', 'noTransport'])
    await phone.sees(t(`readiness.${obstacle}.remedy`));
  await phone.review('sos-readiness');
  await phone.press(t('common.back'));
  await phone.press(t('sos.button'));
  await phone.sees(t('sos.noContact'));
  await phone.sees(`${t('sos.script.unavailable')} ${t('sos.script.name', { name: 'Sari' })}`);
  expect(await phone.openedLinks()).toEqual(['tel:110']);
  await phone.sees(t('sos.delivered.sent'));
  await phone.sees(t('sos.nobodyAlerted'));
  await phone.review('sos-no-contact');

  const contactPhone = newPhone();
  await phone.press(t('sos.addContact'));
  await phone.fill(t('contact.name'), 'Ibu');
  await phone.fill(t('contact.phone'), contactPhone);
  await phone.press(t('common.save'));
  await phone.sees(t('sos.recipient.test'));

  await phone.press(t('common.back'));
  await phone.press(t('settings.title'));
  await phone.press(`${t('battery.title')}, ${t('battery.hint')}`);
  await phone.press('Xiaomi', 'radio');
  await phone.sees(t('battery.step.noRestriction'));
  await phone.review('sos-battery');
  await phone.press(t('common.back'));
  await phone.press(`${t('rehearsal.title')}, ${t('rehearsal.hint')}`);
  await phone.press(t('rehearsal.send'));
  await phone.sees(t('sos.recipient.test'));
  await phone.review('sos-test-message');
  expect(server.messages(contactPhone).map(({ text }) => text.slice(0, 3))).toEqual(['SOS', 'TES']);
  expect(await phone.openedLinks()).toEqual(['tel:110']);
});

test('acceptance check 11: offline, SOS opens the composer and is queued, then sent', async () => {
  const name = 'Gowes & Kopi (JKT)';
  const rider = await riderWithContact(name);
  let placeTable;
  const phone = await openPhone({
    rider,
    ...IN_JAKARTA,
    beforeLoad: ({ page }) => void (placeTable = page.waitForResponse('**/places.json')),
  });
  await (await placeTable).finished();
  await phone.context.setOffline(true);
  await phone.press(t('sos.button'));
  await phone.sees(t('sos.delivered.queued'));
  await phone.sees(t('sos.composer.opened'));
  await phone.sees(
    [
      t('sos.script.at', { place: nearestPlace({ lat: -6.2, lng: 106.816666 }).name }),
      t('sos.script.coordinates', { position: POSITION }),
      t('sos.script.name', { name }),
    ].join(' '),
  );
  await expect.poll(phone.openedLinks).toEqual([expect.stringMatching(/^sms:/), 'tel:110']);
  const sms = new URL((await phone.openedLinks())[0]);
  expect(sms.pathname).toBe(rider.contactPhone);
  expect(sms.searchParams.get('body').split('\n')).toEqual([
    `SOS ${POSITION}`,
    'https://yandex.com/maps/?pt=106.81667,-6.20000&z=17',
    expect.stringContaining(name),
  ]);
  await phone.review('sos-guide');
  expect((await rider.get('/sos')).body.items).toEqual([]);

  await phone.context.setOffline(false);
  await phone.sees(t('sos.delivered.sent'));
  expect((await rider.get('/sos')).body.items).toMatchObject([{ lat: -6.2, trigger: 'button' }]);
});

test("a contact's app shows the alert when it is next opened and while it is open, and the rider is told", async () => {
  const mother = await server.signIn({ displayName: 'Ratna' });
  const rider = await riderWithContact('Sari', mother.user.phone);
  const phone = await openPhone({ rider, ...IN_JAKARTA });
  await phone.press(t('sos.button'));
  await phone.sees(t('sos.recipient.test'));

  const contact = await openPhone({ rider: mother });
  await contact.sees(t('alert.screen'));
  await contact.sees('106.81667');
  await contact.press(t('sos.call', { number: 'Sari' }));
  expect(await contact.openedLinks()).toEqual([`tel:${rider.user.phone}`]);
  await contact.review('sos-alert');

  await phone.open('map');
  await phone.press(t('sos.stillOpen'));
  await phone.sees(t('sos.recipient.seen'));
  await phone.press(t('sos.safe'));
  await phone.press(t('sos.end'));
  await phone.lacks(t('sos.stillOpen'));
  await contact.sees(t('alert.safeTitle', { name: 'Sari' }));
  await contact.review('sos-alert-safe');

  await contact.press(t('common.back'));
  await rider.post('/sos', { trigger: 'inactivity' });
  await contact.sees(`${t('alert.inactivity')} ${t('alert.whatToDo')}`);
  await contact.sees(t('sos.unavailable'));
});

test('SOS works from the first frame, while the server, the place table and the card code never arrive', async () => {
  const rider = await server.signIn();
  await rider.put('/me/contact', { name: 'Ibu', phone: '+6281234500002' });
  const phone = await openPhone({
    rider,
    beforeLoad: (each) => Promise.all([starveOfNetwork(each), pressSosAtOnce(each)]),
  });
  await expect.poll(phone.openedLinks).toContainEqual(expect.stringMatching(/^sms:\+6281234500002/));
});
