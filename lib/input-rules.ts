/** Applies the server's rules to input as typed, for an inline message before a request is sent. */
import {
  EMAIL_MAX_LENGTH,
  EMAIL_PATTERN,
  FIRST_NAME_PATTERN,
  MAX_FIRST_NAME_LETTER_COUNT,
  PIN_PATTERN,
} from './api/generated-input-rules';

const DEVANAGARI_ZERO = 0x0966;

export function isValidEmail(email: string): boolean {
  const address = email.normalize('NFKC').trim();
  return address.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(address);
}

export function isValidFirstName(firstName: string): boolean {
  const name = firstName.normalize('NFC').trim().replace(/\s+/g, ' ');
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  return FIRST_NAME_PATTERN.test(name) && letterCount <= MAX_FIRST_NAME_LETTER_COUNT;
}

/** Converts the full-width and Devanagari digits of Chinese and Hindi keyboards to ASCII. */
export function normalizePin(pin: string): string {
  return pin
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(normalizePin(pin));
}
