import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { cleanText } from './text';

type PhoneProblem = 'blank' | 'missingAreaCode' | 'invalid';

type PhoneResult =
  { phoneNumber: string; problem?: undefined } | { phoneNumber?: undefined; problem: PhoneProblem };

const BRAZIL_CALLING_CODE = '55';

// The `min` metadata checks little more than length: it accepts a Brazilian number that lacks its
// area code or one digit. These patterns cover that, for 73 KB less than the `max` metadata.
const BRAZIL_NATIONAL_NUMBER = /^[1-9]{2}(9\d{8}|[2-5]\d{7})$/;
const BRAZIL_NUMBER_WITHOUT_AREA_CODE = /^9?[1-9]\d{7}$/;

/** Returns `input` in E.164, or its problem. A number without `+` is read as Brazilian. */
export function parsePhoneInput(input: string): PhoneResult {
  const text = cleanText(input);
  if (!text) return { problem: 'blank' };

  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'BR', extract: false });
  if (!parsed) return { problem: 'invalid' };
  if (parsed.countryCallingCode === BRAZIL_CALLING_CODE) {
    if (BRAZIL_NUMBER_WITHOUT_AREA_CODE.test(parsed.nationalNumber)) {
      return { problem: 'missingAreaCode' };
    }
    if (!BRAZIL_NATIONAL_NUMBER.test(parsed.nationalNumber)) return { problem: 'invalid' };
  }
  return parsed.isValid() ? { phoneNumber: parsed.number } : { problem: 'invalid' };
}

/** Returns the E.164 `phoneNumber` in national format for Brazil, and international otherwise. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsed = parsePhoneNumberFromString(phoneNumber);
  if (!parsed) return phoneNumber;
  return parsed.countryCallingCode === BRAZIL_CALLING_CODE
    ? parsed.formatNational()
    : parsed.formatInternational();
}
