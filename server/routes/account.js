import { contract } from '@cyclist-safety/shared/contract';
import { changeProfile, readProfile, removeContact, saveContact } from '../services/accounts.js';
import { handle } from './handle.js';

const { account } = contract;

export const accountHandlers = [
  handle(account.get, (ctx, { user }) => readProfile(ctx, user)),
  handle(account.update, (ctx, { user, body }) => changeProfile(ctx, user, body)),
  handle(account.saveContact, (ctx, { user, body }) => saveContact(ctx, user, body)),
  handle(account.removeContact, (ctx, { user }) => removeContact(ctx, user)),
];
