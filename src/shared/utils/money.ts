/** "184670" gives "1,84,670". */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** "1,84,670.00": Indian digit grouping, without sign or symbol. */
export function formatAmount(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = groupDigits(digits.slice(0, -2));
  return `${rupees}.${digits.slice(-2)}`;
}

/** "₹1,84,670.00" or "−₹590.00" */
export function formatPaise(paise: number): string {
  return `${paise < 0 ? '−' : ''}₹${formatAmount(paise)}`;
}

// A comma is followed by a whole group, so that "19,99" is not read as 1999 rupees.
const RUPEES_PATTERN =
  /^(?:₹|rs\.?|inr)?(\d{1,12}|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?(?:\/-)?$/i;

/** Returns paise, or null if `text` is not an amount with at most two decimals. */
export function parseRupees(text: string): number | null {
  const match = RUPEES_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, rupees = '', fraction = ''] = match;
  return Number(rupees.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

/** A preview of the server's calculation, which rounds half up. */
export function calculateGstPaise(
  basePaise: number,
  gstRateBasisPoints: number,
): number {
  return Math.floor((basePaise * gstRateBasisPoints + 5000) / 10000);
}
