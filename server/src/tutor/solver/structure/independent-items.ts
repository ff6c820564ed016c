/** Tells a list of separate exercises from a system, a data set or the operands of one operation. */
import { readDefinition } from './definition';
import { getLetters } from './math-runs';

/** These words ask for one result from all items. */
const COLLECTIVE_WORD =
  /\b(?:systems?|simultaneous(?:ly)?|compound|compos\w+|piecewise|together|both|respectively|pairs?|groups?|sets?|lists?|data|sample|sequences?|patterns?|series|between|common|gcf|gcd|hcf|lcm|lcd|mean|average|median|modes?|variance|deviation|quartiles?|percentiles?|summary|ratios?|proportion\w*|compar\w+|order(?! of operations)|arrange|sort|greater|greatest|larger|largest|less|least|smaller|smallest|which|intersect\w*|union|bounded|enclosed|parametric\w*|elimination|cramer\w*|(?:like|equivalent) fractions)\b/i;
/** These do too, unless the request says that it applies to each item. */
const OPERATION_WORD =
  /\b(?:add\w*|sums?|total|subtract\w*|differences?(?! of (?:2 )?(?:squares|cubes))|multipl\w+|products?(?! rule)|divi\w+|quotients?(?! rule)|single|digits|range|area|perimeter|volume)\b/i;
const DISTRIBUTIVE_WORD =
  /\b(?:each|every|following (?:sums|differences|products|quotients|(?:addit|subtract|multiplicat|divis)ions))\b/i;

const RELATION = /[=<>≤≥≠]/;
const SIDE_CONDITION = / \([^()]*[<>≤≥≠][^()]*\)$/;
const ANSWER_BLANK = / ?= ?[_?]?$/;
const PLAIN_NUMBER = /^ ?-?[\d./() ]+$/;

export function isCollectiveRequest(instruction: string): boolean {
  return (
    COLLECTIVE_WORD.test(instruction) ||
    (OPERATION_WORD.test(instruction) && !DISTRIBUTIVE_WORD.test(instruction))
  );
}

/** Definitions are independent when none is a given value and no other text mentions their names. */
function areIndependentDefinitions(items: string[], instruction: string): boolean {
  const definitions = items.flatMap((item) => readDefinition(item) ?? []);
  if (definitions.length < items.length || /\bsolv|\bsolution/i.test(instruction)) return false;
  const names = new Set(definitions.map(({ name }) => name));
  const usedLetters = definitions.flatMap(({ body }) => getLetters(body));
  const mentionedLetters = names.size > 1 ? getLetters(instruction) : [];
  const isParametricCurve = names.has('x') && names.has('y');
  return (
    !isParametricCurve &&
    !definitions.some(({ body }) => PLAIN_NUMBER.test(body)) &&
    ![...usedLetters, ...mentionedLetters].some((letter) => names.has(letter))
  );
}

function areIndependentStatements(items: string[], instruction: string, isEach: boolean): boolean {
  if (areIndependentDefinitions(items, instruction)) return true;
  if (items.some((item) => PLAIN_NUMBER.test(readDefinition(item)?.body ?? ''))) {
    return false;
  }
  const hasOneUnknownEach = items.every((item) => getLetters(item).length <= 1);
  // Inequalities in one unknown also form a system.
  if (hasOneUnknownEach) return isEach || items.every((item) => item.includes('='));
  return isEach && !/\bsolve\b(?!.* for [a-z]\b(?! and|,))/i.test(instruction);
}

/** `isLabelled` is true when each item has a label such as "(a)". */
export function areIndependentItems(
  items: string[],
  instruction: string,
  isLabelled: boolean,
): boolean {
  const statementCount = items.filter((item) =>
    RELATION.test(item.replace(ANSWER_BLANK, '').replace(SIDE_CONDITION, '').replaceAll('->', '')),
  ).length;
  if (statementCount === 0) return true;
  const isEach = isLabelled || DISTRIBUTIVE_WORD.test(instruction);
  return statementCount === items.length && areIndependentStatements(items, instruction, isEach);
}
