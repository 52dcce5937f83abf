export const BADGE_CODE_LENGTH = 16;

/** Formats a badge code as "4821 7730 5516 0942". */
export function formatBadgeCode(badgeCode: string): string {
  return badgeCode.replace(/\d{4}(?=\d)/g, '$& ');
}

/** Returns the digits of `text` if it is a badge code or the start of one, and otherwise "". */
export function readCodeDigits(text: string): string {
  return /^[\d\s]+$/.test(text) ? text.replace(/\s/g, '') : '';
}

/** Returns the badge code that ends `text`, as it does when a scanner types after a name. */
export function findBadgeCode(text: string): string | undefined {
  return /\d{16}$/.exec(text.replace(/\s/g, ''))?.[0];
}
