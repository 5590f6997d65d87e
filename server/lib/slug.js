import { randomBytes } from 'node:crypto';

/** The secret part of a link: 128 random bits. Hexadecimal, because chat apps read `_` and `-` as markup. */
export const newSlug = () => randomBytes(16).toString('hex');
