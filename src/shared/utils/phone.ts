import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of `text`, or null while it is not a valid number. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'IN');
  return phone?.isValid() ? phone.number : null;
}

/** "+91 98220 12345" */
export function formatPhone(e164Phone: string): string {
  return (
    parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone
  );
}
