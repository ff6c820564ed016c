const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a displayed address wrap before its "@" and its separators, instead of inside a word. */
export function addEmailBreaks(email: string): string {
  return email.replace(/[@._+]/g, `${ZERO_WIDTH_SPACE}$&`);
}
