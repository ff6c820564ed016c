const ZERO_WIDTH_SPACE = '\u200B';

/** "@", "_", "+" and every dot except the one before the top-level domain. */
const SEPARATOR_PATTERN = /[@_+]|\.(?=.*[@.])/g;

/** Lets each email address in `text` wrap before a separator, instead of inside a word. */
export function addEmailBreaks(text: string): string {
  return text.replace(/\S+@\S+/g, (email) =>
    email.replace(SEPARATOR_PATTERN, `${ZERO_WIDTH_SPACE}$&`),
  );
}
