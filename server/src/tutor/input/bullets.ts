import { MathError } from '../math/math-error';
import { RELATION } from './lines';

/** Character normalization has already turned "•" into "·". */
const BULLET = /(?:^|\s+)[*·]\s+/;
const LINE_BULLET = /^ *[*·] +/gm;
/** Text that cannot end with a factor: nothing, a word or a punctuation mark. */
const LIST_HEADING = /^$|(?:[a-z]{5}|[:.])$/i;
/** A relation whose left side is a sum with a variable, such as "x - y = 2". */
const SUM_RELATION = /^(?=[^=]*[a-z])[^=]*[\w)] ?[-+][^=]+=[^=]+$/i;

/** Hindi books print a spaced dash for the colon after an imperative. */
export const DASH_AFTER_IMPERATIVE = /(?:िए|िये|इए|इये|करो|करें|लिखो|लिखें|ओ) - [\w(√]/;

/** @throws MathError with reason `unsupported` when a dash may be punctuation or a minus sign. */
export function assertNoIntroductoryDash(text: string): void {
  if (DASH_AFTER_IMPERATIVE.test(text)) {
    throw new MathError('unsupported', 'A dash after an instruction may be a minus sign.');
  }
}

/**
 * Puts each statement of a bulleted list on its own line, without the bullet.
 *
 * @throws MathError with reason `unsupported` when a sign may be either a bullet or a product.
 */
export function removeBullets(text: string): string {
  if (!/[*·]\s/.test(text) || !RELATION.test(text)) return text;
  if ((text.match(LINE_BULLET)?.length ?? 0) > 1) return text.replace(LINE_BULLET, '');
  const parts = text.split(BULLET);
  const [heading = '', ...items] = parts;
  const isList =
    LIST_HEADING.test(heading) && items.length > 1 && items.every((item) => RELATION.test(item));
  if (isList) return parts.join('\n').trim();
  if (items.length > 0 && parts.every((part) => SUM_RELATION.test(part))) {
    throw new MathError('unsupported', 'A sign between two equations may be a bullet.');
  }
  return text;
}
