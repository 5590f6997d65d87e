import { codeIn, newPhone } from '../../../server/test/support/client.js';
import { t } from './phone.js';

export async function enterLatestCode(phone, server, address) {
  await phone.sees(t('signIn.codeTitle'));
  await phone.fill(t('signIn.code'), codeIn(server.messages(address).at(-1).text));
  await phone.press(t('signIn.verify'));
}

/** Takes a fresh install through sign-in and onboarding by its screens. Without `contact`, that step is skipped. */
export async function onboard(phone, server, { number = newPhone(), name = 'Sari', contact } = {}) {
  await phone.fill(t('signIn.phone'), number);
  await phone.press(t('signIn.sendCode'));
  await enterLatestCode(phone, server, number);
  await phone.fill(t('profile.name'), name);
  await phone.press(t('common.next'));
  await phone.press('DKI Jakarta', 'radio');
  await phone.press(t('common.next'));
  if (contact) {
    await phone.fill(t('contact.name'), contact.name);
    await phone.fill(t('contact.phone'), contact.phone);
  }
  await phone.press(contact ? t('onboarding.finish') : t('onboarding.skip'));
  await phone.sees(t('tabs.map'));
}
