import { expect, test } from 'vitest';
import { i18n, LANGUAGES } from '../../mobile/src/i18n/index.js';
import { codeIn } from '../../server/test/support/client.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { enterLatestCode } from './support/onboard.js';
import { LANGUAGE, t } from './support/phone.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const profileOf = async (rider) => (await rider.get('/me')).body;

test('a new rider gets past a dead network, a wrong code and unfit contacts', async () => {
  const number = '+6281234500001';
  const phone = await openPhone();
  await phone.fill(t('signIn.phone'), '0812-3450-0001');
  await phone.review('sign-in');
  await phone.context.setOffline(true);
  await phone.press(t('signIn.sendCode'));
  await phone.sees(t('error.unreachable'));
  await phone.context.setOffline(false);
  await phone.press(t('common.retry'));

  await phone.sees(t('signIn.testDelivery'));
  await phone.fill(
    t('signIn.code'),
    codeIn(server.messages(number)[0].text) === '000000' ? '111111' : '000000',
  );
  await phone.press(t('signIn.verify'));
  await phone.sees(t('error.wrong_code'));
  await phone.review('sign-in-code');
  await enterLatestCode(phone, server, number);

  await phone.fill(t('profile.name'), '  Sari   Dewi ');
  await phone.press(t('common.next'));
  await phone.fill(t('region.search'), 'JAWA ');
  await phone.press('Jawa Barat', 'radio');
  await phone.review('onboarding-region');
  await phone.press(t('common.next'));

  await phone.fill(t('contact.name'), 'Ibu');
  for (const [typed, reason] of [
    ['(021) 5551234', 'landline'],
    ['110', 'shortCode'],
    ['0812 3450 0001', 'ownNumber'],
  ]) {
    await phone.fill(t('contact.phone'), typed);
    await phone.press(t('onboarding.finish'));
    await phone.sees(t(`problem.${reason}`));
  }
  await phone.review('onboarding-contact');
  await phone.fill(t('contact.phone'), '+62 0812 3450 0002');
  await phone.press(t('onboarding.finish'));
  await phone.sees(t('tabs.map'));

  const sameRider = await server.signIn({ phone: number, displayName: undefined, regionCode: undefined });
  await expect
    .poll(() => profileOf(sameRider))
    .toMatchObject({ displayName: 'Sari Dewi', regionCode: '32', contact: { phone: '+6281234500002' } });
});

test('with the server out of reach the app opens, keeps a new contact and sends it later', async () => {
  const rider = await server.signIn();
  const isApi = (url) => !url.pathname.startsWith('/app');
  const phone = await openPhone({
    rider,
    path: 'settings/contact',
    beforeLoad: ({ page }) => page.route(isApi, (route) => route.abort()),
  });
  await phone.sees(t('status.unreachable'));
  await phone.fill(t('contact.name'), 'Ayah');
  await phone.fill(t('contact.phone'), '081234500003');
  await phone.press(t('common.back'));
  await phone.review('leave-question');
  await phone.press(t('leave.stay'));
  await phone.press(t('common.save'));
  await phone.sees(t('contact.saved'));

  await phone.open('settings');
  await phone.sees('Ayah · +62 812 3450 0003');
  await phone.review('settings');
  await phone.press(t('settings.signOut'));
  await phone.sees(new RegExp(t('settings.signOutUnsent', { count: 1 })));
  await phone.press(t('common.cancel'));
  await phone.press(new RegExp(`^${t('unsent.title')}`));
  await phone.sees(t('write.account.saveContact'));
  await phone.review('unsent');

  await phone.page.unroute(isApi);
  await phone.sees(t('unsent.noneHint'));
  expect((await profileOf(rider)).contact.name).toBe('Ayah');
});

test('an expired sign-in is renewed in place, and the language outlasts signing out', async () => {
  const rider = await server.signIn();
  const revoke = () => server.guest.post('/auth/sign-out', { refreshToken: rider.refreshToken });
  const phone = await openPhone({ rider, beforeLoad: revoke });
  await phone.sees(t('status.expired'));
  await phone.review('expired');
  await phone.press(t('status.expired'));
  await phone.press(t('signIn.sendCode'));
  await enterLatestCode(phone, server, rider.user.phone);
  await phone.press(t('settings.title'));
  await phone.lacks(t('status.expired'));

  const other = LANGUAGE === 'en' ? 'id' : 'en';
  const inOther = i18n.getFixedT(other);
  await phone.press(LANGUAGES[other], 'radio');
  await phone.press(inOther('settings.signOut'));
  await phone.sees(inOther('settings.signOutTitle'));
  await phone.press(inOther('settings.signOut'));
  await phone.sees(inOther('signIn.sendCode'));
  await phone.open('');
  await phone.press(inOther('signIn.emergency'));
  expect(await phone.openedLinks()).toEqual(['tel:110']);
});
