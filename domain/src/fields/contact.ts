import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { accept, reject, type Checked } from './checked';
import { checkEmail } from './email';

/** Gives E.164. A number with no country code is a United States one. */
function checkPhone(input: string): Checked<string> {
  // Address books wrap a copied number in invisible direction marks.
  const typed = input.replace(/\p{Cf}/gu, '').trim();
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'US', extract: false });
  if (phone?.isValid()) return accept(phone.number);
  return reject({
    en: 'Enter a mobile number with its area code, such as (312) 555-0142.',
    es: 'Escribe un celular con su código de área, como (312) 555-0142.',
  });
}

export const checkContact = (input: string): Checked<string> =>
  /\d/.test(input) && !/[@a-z]/i.test(input) ? checkPhone(input) : checkEmail(input);
