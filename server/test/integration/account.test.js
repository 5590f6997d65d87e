import { expect, test } from 'vitest';
import { newPhone } from '../support/client.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const rider = await server.signIn({ phone: '+6281311112222' });

test('a name is tidied, and stays text', async () => {
  const { body } = await rider.patch('/me', { displayName: "  Gowes\u0000 &\n Kopi'); -- 🚴‍♀️ " });
  expect(body.displayName).toBe("Gowes & Kopi'); -- 🚴‍♀️");
});

test.each([
  [{ displayName: '   ' }, 'required'],
  [{ displayName: 'a'.repeat(61) }, 'tooLong'],
  [{ regionCode: '99' }, 'unknownRegion'],
])('the profile refuses %o', async (change, reason) => {
  expect(await rider.patch('/me', change)).toMatchObject({ status: 400, body: { details: [{ reason }] } });
});

test.each([
  ['0812.3456.7890', '+6281234567890'],
  ['81234567890', '+6281234567890'],
  ['6281234567890', '+6281234567890'],
  ['\u202a+62 812\u20113456\u20117890\u202c', '+6281234567890'],
  ['+60 12-345 6789', '+60123456789'],
])('the contact number %s is stored as %s', async (phone, stored) => {
  await rider.put('/me/contact', { name: 'Ibu', phone, email: '' });
  expect((await rider.get('/me')).body.contact).toMatchObject({ name: 'Ibu', phone: stored, email: null });
});

test.each([
  ['(021) 5551234', 'landline'],
  ['110', 'shortCode'],
  ['0812', 'invalidPhone'],
  ['0813 1111 2222', 'ownNumber'],
])('the contact number %s is refused as %s', async (phone, reason) => {
  const reply = await rider.put('/me/contact', { name: 'Ibu', phone });
  expect(reply).toMatchObject({ status: 400, body: { details: [{ path: 'phone', reason }] } });
});

test('saving a contact does not reveal whether they have an account', async () => {
  const { user } = await server.signIn();
  const { body: known } = await rider.put('/me/contact', { name: 'Ibu', phone: user.phone });
  const { body: unknown } = await rider.put('/me/contact', { name: 'Ibu', phone: newPhone() });
  expect({ ...known, phone: '' }).toEqual({ ...unknown, phone: '' });
});

test('tokens and the contact outlast a restart, until the contact is removed', async () => {
  await rider.put('/me/contact', { name: 'Bapak', phone: newPhone() });
  await server.restart();
  expect((await rider.get('/me')).body.contact.name).toBe('Bapak');
  await rider.delete('/me/contact');
  expect((await rider.get('/me')).body.contact).toBeNull();
});
