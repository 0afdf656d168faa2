import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { cleanText } from './text';

export type PhoneProblem = 'blank' | 'missingAreaCode' | 'invalid';

type PhoneResult =
  { phoneNumber: string; problem?: undefined } | { phoneNumber?: undefined; problem: PhoneProblem };

const BRAZIL_CALLING_CODE = '55';
const BRAZIL_PREFIX = `+${BRAZIL_CALLING_CODE}`;

// The `min` metadata checks little more than length, so these patterns validate Brazilian numbers.
const AREA_CODE = /^([14689][1-9]|2[12478]|3[1-578]|5[1345]|7[13-579])$/;
const MOBILE_SUBSCRIBER_NUMBER = /^9\d{8}$/;
const LANDLINE_SUBSCRIBER_NUMBER = /^[2-5]\d{7}$/;
/** WhatsApp shows many mobile numbers as they were before the ninth digit was introduced. */
const LEGACY_MOBILE_SUBSCRIBER_NUMBER = /^[6-9]\d{7}$/;
const NUMBER_WITHOUT_AREA_CODE = /^9?[1-9]\d{7}$/;

/** Numbers that are dialled without an area code. The groups are the parts of the display format. */
const SERVICE_NUMBER_PATTERNS = [
  /^(0800|030[03])(\d{2,3})(\d{4})$/,
  /^([34]00\d|4020|4062|4090)(\d{4})$/,
  /^(1\d{2,4})$/,
];

function parseBrazilianNumber(nationalNumber: string): PhoneResult {
  if (NUMBER_WITHOUT_AREA_CODE.test(nationalNumber)) return { problem: 'missingAreaCode' };
  const areaCode = nationalNumber.slice(0, 2);
  const subscriberNumber = nationalNumber.slice(2).replace(LEGACY_MOBILE_SUBSCRIBER_NUMBER, '9$&');
  const isValid =
    AREA_CODE.test(areaCode) &&
    (MOBILE_SUBSCRIBER_NUMBER.test(subscriberNumber) ||
      LANDLINE_SUBSCRIBER_NUMBER.test(subscriberNumber));
  return isValid
    ? { phoneNumber: `${BRAZIL_PREFIX}${areaCode}${subscriberNumber}` }
    : { problem: 'invalid' };
}

/** Returns the display groups of `digits`, or undefined when it is not a service number. */
function splitServiceNumber(digits: string): string[] | undefined {
  return SERVICE_NUMBER_PATTERNS.find((pattern) => pattern.test(digits))
    ?.exec(digits)
    ?.slice(1);
}

/** Returns `input` in E.164, or its problem. A number without `+` is read as Brazilian. */
export function parsePhoneInput(input: string): PhoneResult {
  const text = cleanText(input);
  if (!text) return { problem: 'blank' };

  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'BR', extract: false });
  if (!parsed) return { problem: 'invalid' };
  if (parsed.countryCallingCode === BRAZIL_CALLING_CODE) {
    return parseBrazilianNumber(parsed.nationalNumber);
  }
  return parsed.isValid() ? { phoneNumber: parsed.number } : { problem: 'invalid' };
}

/** Extends `parsePhoneInput` with service numbers (0800, 4004, 188), returned as bare digits. */
export function parseDialableNumber(input: string): PhoneResult {
  const digits = cleanText(input).replace(/[\s().\u2010-\u2015-]/g, '');
  return splitServiceNumber(digits) ? { phoneNumber: digits } : parsePhoneInput(input);
}

/** Returns false for a service number. A landline can have a WhatsApp Business account. */
export function canReceiveWhatsApp(phoneNumber: string): boolean {
  return phoneNumber.startsWith('+');
}

/** Returns false for a service number and a Brazilian landline. A foreign number counts as mobile. */
export function canReceiveSms(phoneNumber: string): boolean {
  if (!phoneNumber.startsWith(BRAZIL_PREFIX)) return phoneNumber.startsWith('+');
  return MOBILE_SUBSCRIBER_NUMBER.test(phoneNumber.slice(BRAZIL_PREFIX.length + 2));
}

/** Returns a parsed `phoneNumber` in national format for Brazil, and international otherwise. */
export function formatPhoneNumber(phoneNumber: string): string {
  const serviceGroups = splitServiceNumber(phoneNumber);
  if (serviceGroups) return serviceGroups.join(phoneNumber.startsWith('0') ? ' ' : '-');
  const parsed = parsePhoneNumberFromString(phoneNumber);
  if (!parsed) return phoneNumber;
  return parsed.countryCallingCode === BRAZIL_CALLING_CODE
    ? parsed.formatNational()
    : parsed.formatInternational();
}
