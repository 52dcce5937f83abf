import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * Groups the digits of an E.164 number, and returns any other text as it is. For lists that are too
 * long for the server to send a `formattedPhone` with each row.
 */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
