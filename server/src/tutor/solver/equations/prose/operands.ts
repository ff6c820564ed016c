import { createEquation } from '../../../math/builders';
import type { Expression, Statement } from '../../../math/expression';
import { tryParseExpression, tryParseLine } from '../../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../../math/tree';
import { createBound, type Interval } from '../../inequalities/intervals';

/** The math that stands between the words of a request. */
export type Operand =
  | { kind: 'statement'; statement: Statement }
  | { kind: 'expression'; expression: Expression }
  | { kind: 'variable'; name: string }
  | { kind: 'tuple'; coordinates: Expression[] }
  | { kind: 'interval'; interval: Interval }
  | { kind: 'function'; name: string; variable: string; body: Expression };

/** The bodies of the functions that a request defines, by their head, such as "f(x)". */
type Definitions = ReadonlyMap<string, string>;

const FUNCTION_HEAD = /(?<![a-z])[a-z]\([a-zθ]\)/gi;
const DEFINITION = /^(?<name>[a-z])\((?!\k<name>)(?<variable>[a-zθ])\) ?= ?(?<body>[^=<>≤≥]+)$/i;
const FUNCTION_VALUE = /^[fgh]\((?<input>[-\d./]+)\) ?= ?(?<output>[-\d./()]+)$/;
/** "P" in "P(1, 2)", "P = (1, 2)" and "(x, y) = (1, 2)". */
const POINT_NAME = /(?:^|(?<=[ ,;]))(?:[A-Z](?:_\d)? ?=? ?|= ?)$/;
const COORDINATE_NAMES = /^\((?:x(?:_\d)?, ?y(?:_\d)?(?:, ?z)?|h, ?k)\)$/;
const LIST = /^(?<opening>[([])(?<content>.*[,;].*)(?<closing>[)\]])$/;
/** The sign of "slope = 2" and of "m = undefined", and blanks for answers, as in "m = _ b = _". */
const LOOSE_EQUALS_SIGN = /^= ?|^(?:[a-z] ?= ?_* ?)+$/i;
/** Only a space separates the equation from the value in "2x = 6 x = 3" and in "2x = 6 3". */
const GAP_BETWEEN_FRAGMENTS =
  /(?<=[=<>≤≥].*[\w)]) (?=[a-z] ?=[^=]+$)|(?<=[=<>≤≥].*\d) (?=[\d.]+ *$)/i;
const CALL = /[a-z]{2,}\([^()]*\)/g;
const SEPARATOR = /^(?:[,;:。।¿]|\.(?!\d)|\?(?! ?[-+=]))/;

/** Returns the index of the bracket that closes the one at `start`, or -1. */
function findClosingBracket(text: string, start: number): number {
  let depth = 0;
  for (let index = start; index < text.length; index += 1) {
    if ('(['.includes(text.charAt(index))) depth += 1;
    if (')]'.includes(text.charAt(index))) depth -= 1;
    if (depth === 0) return index;
  }
  return -1;
}

/** Tests for one pair of brackets around several items. The comma in "(1 + root(x, 3))" does not count. */
function isList(text: string): boolean {
  return findClosingBracket(text, 0) === text.length - 1 && LIST.test(text.replace(CALL, ''));
}

/**
 * Splits a run of math at punctuation and around each tuple or interval. A bracket with no partner
 * in the run is dropped when no math is on its inner side, since it encloses words.
 */
export function splitMathRun(run: string): string[] {
  const fragments: string[] = [];
  let fragment = '';
  // A question mark that touches the word before it is not a blank.
  for (let index = Number(run.startsWith('?')); index < run.length; index += 1) {
    const character = run.charAt(index);
    const end = '(['.includes(character) ? findClosingBracket(run, index) : -1;
    const group = run.slice(index, end + 1);
    const enclosesWords =
      (character === '(' && run.slice(index + 1).trim() === '') ||
      (character === ')' && fragment.trim() === '');
    if (isList(group) && !/[a-z]{2}$/.test(fragment)) {
      fragments.push(fragment.replace(POINT_NAME, ''), COORDINATE_NAMES.test(group) ? '' : group);
      fragment = '';
    } else if (group) fragment += group;
    else if (
      enclosesWords ||
      (SEPARATOR.test(run.slice(index, index + 3)) && !/[-+] ?\?$/.test(fragment + character))
    ) {
      fragments.push(fragment);
      fragment = '';
    } else fragment += character;
    index = Math.max(index, end);
  }
  return [...fragments, fragment]
    .flatMap((text) => text.trim().split(GAP_BETWEEN_FRAGMENTS))
    .map((text) => text.trim().replace(LOOSE_EQUALS_SIGN, ''))
    .filter(Boolean);
}

/** Finds the definitions among `fragments`. Beside "f(x) = 2x", the fragment "f(x) = 6" is an equation. */
export function readDefinitions(fragments: string[]): Definitions {
  const definitions = new Map<string, string>();
  const candidates = fragments
    .map((fragment) => DEFINITION.exec(fragment)?.groups)
    .filter((groups) => groups !== undefined);
  for (const { name, variable = '', body = '' } of candidates) {
    const head = `${name}(${variable})`;
    const isCallOfAnother = candidates.some(
      (other) => body.includes(`${other.name}(`) && other.name !== variable,
    );
    const isValueOfAnother =
      !body.includes(variable) &&
      candidates.some((other) => other.name === name && other.variable !== variable);
    if (!isCallOfAnother && !isValueOfAnother && !definitions.get(head)?.includes(variable))
      definitions.set(head, body);
  }
  return definitions;
}

function readList(fragment: string): Operand[] | null {
  const { opening, content = '', closing } = LIST.exec(fragment)?.groups ?? {};
  const [beforeSign = '', afterSign, ...otherParts] = fragment.split(/± ?/);
  if (otherParts.length > 0) return null;
  if (afterSign !== undefined) {
    const plusSign = /[(,;] ?$/.test(beforeSign) ? '' : '+';
    const lists = ['-', plusSign].map((sign) => readList(beforeSign + sign + afterSign));
    return lists.every((list) => list !== null) ? lists.flat() : null;
  }
  const coordinates = content.split(/[,;]/).map((text) => tryParseExpression(text.trim()));
  if (!coordinates.every((coordinate) => coordinate !== null)) return null;
  if (opening === '(' && closing === ')') return [{ kind: 'tuple', coordinates }];
  const [lower, upper, ...others] = coordinates;
  if (!lower || !upper || others.length > 0 || coordinates.some((bound) => containsVariable(bound)))
    return null;
  const interval = {
    lower: createBound(lower, opening === '['),
    upper: createBound(upper, closing === ']'),
  };
  return [{ kind: 'interval', interval }];
}

/** Returns the body of the function that `head` calls, in the letter of `head`, or `head` when it is not defined. */
function expandCall(head: string, definitions: Definitions): string {
  const [name, , argument = ''] = head;
  const [definedHead, body] =
    [...definitions].find(
      ([other]) => other === head || (!definitions.has(head) && other[0] === name),
    ) ?? [];
  if (!definedHead || !body) return head;
  const variable = definedHead.charAt(2);
  if (variable === argument) return `(${body})`;
  // In a run of letters, the variable cannot be told from a part of a function name.
  const isRenamable = !/[a-z]{2}/i.test(body) && !body.includes(argument);
  return isRenamable ? `(${body.replaceAll(variable, argument)})` : head;
}

/** Reads "x + y = 2x − y = 6" as two equations. In "y = 2x = 6" the first side may be only a name. */
function readChain(fragment: string): Operand[] | null {
  const [first, second, last, ...others] = fragment
    .split('=')
    .map((side) => tryParseExpression(side.trim()));
  if (!first || !second || !last || others.length > 0 || first.kind === 'variable') return null;
  const equations = [first, second].map((side) => createEquation(side, last));
  const hasTwoVariables = getVariables({ kind: 'and', parts: equations }).length === 2;
  return hasTwoVariables ? equations.map((statement) => ({ kind: 'statement', statement })) : null;
}

/** Reads one result of `splitMathRun`. Returns null when it is not math. */
export function readOperands(fragment: string, definitions: Definitions): Operand[] | null {
  if (isList(fragment)) return readList(fragment);
  if (fragment.split('=').length === 3 && definitions.size === 0) return readChain(fragment);
  const { name, variable, body } = DEFINITION.exec(fragment)?.groups ?? {};
  if (name && variable && body && definitions.get(`${name}(${variable})`) === body) {
    const expression = tryParseExpression(body);
    const isMisnamed =
      expression && containsVariable(expression) && !containsVariable(expression, variable);
    return expression && !isMisnamed
      ? [{ kind: 'function', name, variable, body: expression }]
      : null;
  }
  const heads = [...definitions.keys()];
  if (heads.some((head) => fragment === head || fragment === head.charAt(0))) return [];
  if (/^[fgh]\([xt]\)$/.test(fragment)) return [];
  const value = heads.length === 0 && FUNCTION_VALUE.exec(fragment)?.groups;
  if (value) return readList(`(${value.input}, ${value.output})`);

  const line = tryParseLine(
    fragment.replace(FUNCTION_HEAD, (head) => expandCall(head, definitions)),
  );
  if (!line || heads.some((head) => containsVariable(line, head.charAt(0)))) return null;
  if (isStatement(line)) return [{ kind: 'statement', statement: line }];
  return [
    line.kind === 'variable'
      ? { kind: 'variable', name: line.name }
      : { kind: 'expression', expression: line },
  ];
}
