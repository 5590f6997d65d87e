import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { problem } from './problems.js';

const LONGEST_SHORT_CODE_DIGITS = 6;
const TEXTABLE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

// Numbers and addresses pasted from a contact list carry invisible direction marks and unusual hyphens.
const tidy = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim();

function phoneProblem(typed, parsed) {
  if (typed === '') return problem('required', 'Enter a phone number');
  if (parsed?.isValid()) {
    if (TEXTABLE_TYPES.includes(parsed.getType())) return null;
    return problem('landline', 'This is a landline or service number, which cannot receive SMS');
  }
  return /^[1-9]\d*$/.test(typed) && typed.length <= LONGEST_SHORT_CODE_DIGITS
    ? problem('shortCode', 'This is a short code, not a mobile number')
    : problem('invalidPhone', 'Not a mobile number; write it like 0812 3456 7890');
}

/** A mobile number as people type it, Indonesian unless it has a country code. Gives E.164. */
export const mobilePhone = z
  .string()
  .max(60)
  .transform((raw, context) => {
    const typed = tidy(raw);
    const parsed = parsePhoneNumberFromString(typed, 'ID');
    const found = phoneProblem(typed, parsed);
    if (!found) return parsed.number;
    context.addIssue({ code: 'custom', ...found });
    return z.NEVER;
  });

export const email = z
  .string()
  .overwrite((typed) => tidy(typed).toLowerCase())
  .max(254, { abort: true })
  .refine((value) => z.regexes.email.test(value), problem('invalidEmail', 'Not an e-mail address'));

export const formatPhone = (e164) => parsePhoneNumberFromString(e164).formatInternational();
