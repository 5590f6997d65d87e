import { ownAddressProblem } from '@cyclist-safety/shared/schemas/account';
import { invalidInput } from '../lib/errors.js';
import { deleteContact, findContact, upsertContact } from '../repositories/contacts.js';
import { updateUser } from '../repositories/users.js';

/** The role follows `ADMIN_ACCOUNTS` on every request, so taking an address off the list revokes it. */
export function withRole({ config }, user) {
  const isAdmin = config.adminAccounts.has(user.phone) || config.adminAccounts.has(user.email);
  return { ...user, role: isAdmin ? 'admin' : 'rider' };
}

export const readProfile = async (ctx, user) => ({ ...user, contact: await findContact(ctx.db, user.id) });

export const changeProfile = async (ctx, user, changes) =>
  readProfile(ctx, withRole(ctx, await updateUser(ctx.db, user.id, changes)));

export function saveContact(ctx, user, contact) {
  const problem = ownAddressProblem(user, contact);
  if (problem) throw invalidInput([problem]);
  return upsertContact(ctx.db, user.id, contact);
}

export const removeContact = (ctx, user) => deleteContact(ctx.db, user.id);
