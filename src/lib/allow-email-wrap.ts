const ZERO_WIDTH_SPACE = '\u200B';

/** Lets an address that is too wide for its line wrap before the @, instead of at any letter. */
export function allowEmailWrap(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
