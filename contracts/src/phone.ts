import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';

import { asciiDigits } from './typed-input';

const MOBILE_LENGTH = 10;
const ENTER_A_NUMBER = 'Enter your 10-digit mobile number.';

function readMobile(typed: string): { e164: string } | { problem: string } {
  const compact = asciiDigits(typed).replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  if (!/^\+?\d+$/.test(compact)) return { problem: ENTER_A_NUMBER };
  if (/^(\+|00)(?!91)/.test(compact)) return { problem: 'Only Indian (+91) mobile numbers can sign in.' };

  // A bare 91 is a country code only when ten digits follow, since mobiles can start with 91 too.
  const national = compact.replace(/^(\+91|0091|0?91(?=0?\d{10}$))?0?/, '');
  if (national.length < MOBILE_LENGTH)
    return { problem: 'That number is too short. A mobile has 10 digits.' };
  if (national.length > MOBILE_LENGTH) return { problem: 'That number is too long. A mobile has 10 digits.' };

  const number = parsePhoneNumberFromString(`+91${national}`);
  return number?.isValid()
    ? { e164: number.number }
    : { problem: 'That looks like a landline. Enter a mobile number that can receive SMS.' };
}

/** An Indian mobile as people type or paste it, rewritten as +91XXXXXXXXXX. */
export const mobileSchema = z
  .string({ error: ENTER_A_NUMBER })
  .max(40, { error: ENTER_A_NUMBER, abort: true })
  .transform((typed, context) => {
    const reading = readMobile(typed);
    if ('e164' in reading) return reading.e164;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

/** +91 98765 43210 */
export const spacedMobile = (e164: string): string => e164.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
