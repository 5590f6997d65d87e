import { contract } from '@cyclist-safety/shared/contract';
import { formatPhone } from '@cyclist-safety/shared/schemas/address';
import { core } from '../../core.js';

/** An address is `{phone}` or `{email}`. */
export const addressOf = ({ phone, email }) => (phone ? { phone } : { email });

export const describeAddress = ({ phone, email }) => (phone ? formatPhone(phone) : email);

export const requestCode = (address) => core.call(contract.auth.requestCode, { body: address });
