import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Landlines are commonly written with a leading zero ("02 322456") that is not part of the number. */
const TRUNK_PREFIX_PATTERN = /^\(?0(?!0)/;

/** Returns the E.164 form of a valid Bhutanese mobile or landline number, or null for any other `text`. */
export function parseBhutanPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim().replace(TRUNK_PREFIX_PATTERN, ''), {
    defaultCountry: 'BT',
    extract: false,
  });
  return phone?.country === 'BT' && phone.isValid() ? phone.number : null;
}

/** Formats "+97517123456" as "17 12 34 56". */
export function formatPhone(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatNational() ?? phoneE164;
}

/** Returns the national digits of a whole or partial phone number, or null when `text` is not one. */
export function toPhoneSearchDigits(text: string): string | null {
  return /^(?:\+975|00975|975(?=\d{7})|0(?=[2-8]))?(\d+)$/.exec(text.replace(/[\s()-]/g, ''))?.[1] ?? null;
}
