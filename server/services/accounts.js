import { ownAddressProblem } from '@cyclist-safety/shared/schemas/account';
import { inTransaction } from '../lib/context.js';
import { invalidInput } from '../lib/errors.js';
import { deleteContact, findContact, upsertContact } from '../repositories/contacts.js';
import { updateUser } from '../repositories/users.js';
import { awardAchievements } from './achievements.js';
import { relistRider } from './directory.js';

/** The role follows `ADMIN_ACCOUNTS` on every request, so taking an address off the list revokes it. */
export function withRole({ config }, user) {
  const isAdmin = config.adminAccounts.has(user.phone) || config.adminAccounts.has(user.email);
  return { ...user, role: isAdmin ? 'admin' : 'rider' };
}

export const readProfile = async (ctx, user) => ({ ...user, contact: await findContact(ctx.db, user.id) });

export const changeProfile = (ctx, user, changes) =>
  inTransaction(ctx, async (ctx) => {
    const changed = await updateUser(ctx.db, user.id, changes);
    await relistRider(ctx, changed);
    return readProfile(ctx, withRole(ctx, changed));
  });

export async function saveContact(ctx, user, contact) {
  const problem = ownAddressProblem(user, contact);
  if (problem) throw invalidInput([problem]);
  const saved = await upsertContact(ctx.db, user.id, contact);
  await awardAchievements(ctx, user.id);
  return saved;
}

export const removeContact = (ctx, user) => deleteContact(ctx.db, user.id);
