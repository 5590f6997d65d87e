import { contract } from '@cyclist-safety/shared/contract';
import { deleteAccount } from '../services/deletion.js';
import { handle } from './handle.js';

export const deletionHandlers = [
  handle(contract.deletion.request, (ctx, { user }) => deleteAccount(ctx, user)),
];
