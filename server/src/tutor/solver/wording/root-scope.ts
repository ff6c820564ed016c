const ROOT_PHRASE = /(?:(?:square|cube) root of|ra[ií]z (?:cuadrada|c[uú]bica) de) \w/i;
const UNBRACKETED_ROOT = String.raw`[√∛](?:[\d.]+[a-z]?|[a-z])`;
const TERM_WITHOUT_ROOT = String.raw`(?![\d.]* ?[*×]? ?[√∛])[\w(]`;
const ROOT_BEFORE_TERM = new RegExp(`${UNBRACKETED_ROOT} ?[-+] ?${TERM_WITHOUT_ROOT}`, 'i');

/** Tests for a root in words whose radicand may be a term or a sum: "the square root of 16 + 9". */
export function hasAmbiguousRadicand(typedText: string, normalizedText: string): boolean {
  return ROOT_PHRASE.test(typedText) && ROOT_BEFORE_TERM.test(normalizedText);
}
