/** Checks that give an inline message before a request is sent. The server has the last word. */

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const PIN_LENGTH = 4;
export const MAX_PROFILE_COUNT = 10;

const MAX_NAME_LETTER_COUNT = 30;
const EMAIL_PATTERN = /^[\w'+.-]+@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;
/** Letters with their combining marks and joiners, and single inner separators. */
const FIRST_NAME_PATTERN = /^\p{L}(?:[\p{M}\u200C\u200D]|[ '’‐-]?\p{L})*$/u;
const DEVANAGARI_ZERO = 0x0966;

export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email.normalize('NFKC').trim());
}

export function isValidFirstName(firstName: string): boolean {
  const name = firstName.normalize('NFC').trim().replace(/\s+/g, ' ');
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  return FIRST_NAME_PATTERN.test(name) && letterCount <= MAX_NAME_LETTER_COUNT;
}

/** Converts the full-width and Devanagari digits of Chinese and Hindi keyboards to ASCII. */
export function normalizePin(pin: string): string {
  return pin
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function isValidPin(pin: string): boolean {
  return pin.length === PIN_LENGTH && /^\d+$/.test(normalizePin(pin));
}
