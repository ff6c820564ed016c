import { FUNCTION_VALUE_TEXT } from '../../locales/functions/values';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import { UNDEFINED_ANSWER } from '../../locales/trigonometry/values';
import { createCall, createEquation, createSum, createVariable } from '../../math/builders';
import type { Expression, Line, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { tryParseLine } from '../../math/parse';
import { containsVariable, getVariables, isStatement, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { SOLVE } from '../core/instructions';
import type { Instruction, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText, namesOperation, type Prose } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import { joinFindings, type Finding } from '../functions/finding';
import { readPairs } from '../functions/pieces';
import { writePower } from '../polynomials/polynomial-tree';
import { simplifyLine } from '../symbolic/simplify';
import { isTrigonometricCall, type TrigonometricName } from '../symbolic/special-angles';
import { readAngle } from './angle';
import {
  evaluateSpecialAngles,
  hasTrigonometry,
  TRIGONOMETRY_WORDS,
} from './evaluate-trigonometry';
import { createHalfAngleRule } from './formula-rules';
import {
  findRadius,
  listMatchingAngles,
  measureAngle,
  readGivenRatio,
  writeSideRatio,
  type GivenAngle,
} from './given-angles';
import { TRIGONOMETRY_RULES } from './rules';

const TOLERANCE = 1e-9;
export const FUNCTION_NAMES: Record<TrigonometricName, Instruction> = {
  sin: createInstruction('sine, seno, 正弦, ज्या'),
  cos: createInstruction('cosine, coseno, 余弦, कोज्या'),
  tan: createInstruction('tangent, tangente, 正切, स्पर्शज्या'),
  csc: createInstruction('cosecant, cosecante, 余割'),
  sec: createInstruction('secant, secante, 正割'),
  cot: createInstruction('cotangent, cotangente, 余切'),
};
const ALL_FUNCTIONS = createInstruction(
  'remaining, other, six, 6 trigonometric, 6 trig, 6 circular, 5 trigonometric, demás, restantes, seis, 其余, 六个, शेष, छहों',
);
const TERMINAL_SIDE = createInstruction('terminal side, lado terminal, 终边, अंतिम भुजा');
const ANGLE_PHRASES = createInstruction(
  `lies, terminates, information, standard position, passes through, point, interval, without solving,
   know, assume, developed, throughout, está, razones, trigonométricas, ángulo, pasa por, punto, 是, 角, 经过点, 值, कोण, में, अनुपात`,
);
const QUADRANT_NAMES = [
  'i|1|first|primer|一|पहले',
  'ii|2|second|segundo|二|दूसरे',
  'iii|3|third|tercer|三|तीसरे',
  'iv|4|fourth|cuarto|四|चौथे',
];
const QUADRANT_NAME = `(${QUADRANT_NAMES.join('|')})`;
const QUADRANT = new RegExp(
  `\\b(?:[qc]uadrante? |Q)${QUADRANT_NAME}\\b|(?:\\b|第|(?<= ))${QUADRANT_NAME}(?:st|nd|rd|th)?(?: [qc]uadrante?|象限| चतुर्थांश)|\\b(acute|agudo|obtuse|obtuso)\\b|(锐角|न्यून|钝角)`,
  'gi',
);
const ANGLE_INTERVAL =
  /([a-zθαβ]) (?:is |lies )?(?:in|on|∈) (?:the interval )?([[(])([^,]+),([^\])]*(?:\([^()]*\))?)([\])])/gi;
const SPANISH_AND = /(?<=[\d)]) y (?=[a-zθαβ] )/;
const CUE =
  /(?:sin|sen|cos|tan|sec|csc|cot).*=|terminal|终边|sine|tangent|seno|(?:trig|circular)\w* (?:func|rat)|正弦|余弦|三角函数|ज्या/i;

const readProse = createProseReader([
  TRIGONOMETRY_WORDS,
  ALL_FUNCTIONS,
  TERMINAL_SIDE,
  ANGLE_PHRASES,
  ...Object.values(FUNCTION_NAMES),
]);

function createScope(angles: GivenAngle[]): Record<string, number> {
  return Object.fromEntries(angles.map(({ name, radians }) => [name, radians]));
}

function readQuadrant([, ...captures]: RegExpExecArray): number {
  const word = captures.find(Boolean)?.toLowerCase() ?? '';
  const index = QUADRANT_NAMES.findIndex((names) => names.split('|').includes(word));
  return index >= 0 ? index + 1 : Number(/^ob|钝/.test(word)) + 1;
}

/** Lists the functions that the words name, as calls on `angle`. */
export function listNamedTargets(
  { hasInstruction }: Prose,
  angle: Expression,
  givenName?: string,
): Expression[] {
  return (Object.keys(FUNCTION_NAMES) as TrigonometricName[])
    .filter(
      (name) =>
        hasInstruction(FUNCTION_NAMES[name]) ||
        (hasInstruction(ALL_FUNCTIONS) && name !== givenName),
    )
    .map((name) => createCall(name, angle));
}

function addSidesStep(derivation: Derivation, { name, sides }: GivenAngle, isPoint: boolean): void {
  derivation.addStep({
    claim: createEquation(
      createSum([writePower(sides.x, 2), writePower(sides.y, 2)]),
      writePower(sides.r, 2),
    ),
    text: isPoint ? IDENTITY_TEXT.findRadius : IDENTITY_TEXT.findSides,
    parameters: { ...sides, angle: name },
  });
}

/** Expands `target` into functions of the given angles and puts in their sides. */
function addGivenValue(derivation: Derivation, target: Expression, angles: GivenAngle[]): void {
  const scope = createScope(angles);
  const expected = evaluateNumeric(target, scope);
  const agrees = (line: Line): boolean =>
    !isStatement(line) && Math.abs(evaluateNumeric(line, scope) - expected) < TOLERANCE;
  const work = new Derivation(derivation.learner, target);
  applyRules(work, [...TRIGONOMETRY_RULES, createHalfAngleRule(scope)]);
  if (work.steps.length > 0)
    derivation.addStep({
      line: target,
      relation: 'start',
      text: IDENTITY_TEXT.startTarget,
      parameters: { target },
    });
  // The sign of a half angle holds only for the given angles, so each line is checked at those.
  for (const step of work.steps)
    derivation.addStep(
      'line' in step ? { ...step, relation: 'start', claim: agrees(step.line) } : step,
    );
  const line = replaceNodes(getCurrentExpression(work), (node) => {
    const angle =
      isTrigonometricCall(node) && angles.find(({ name }) => name === formatText(node.argument));
    return angle ? writeSideRatio(node.name, angle.sides) : null;
  });
  if (containsVariable(line)) throw new MathError('unsupported', 'An angle remains in the target');
  const markup = `${formatTex(target)} = ${formatTex(line, [line])}`;
  derivation.addStep({
    line,
    markup,
    relation: 'start',
    claim: agrees(line),
    text: IDENTITY_TEXT.useSides,
  });
  simplifyLine(derivation);
}

export function listValueFindings(
  targets: Expression[],
  angles: GivenAngle[],
  derivation: Derivation,
  { learner, decimalPlaces }: Problem,
): Finding[] {
  const scope = createScope(angles);
  return targets.map((target): Finding => {
    const label = formatText(target);
    // At a pole, the rounding error of the angle leaves a huge value.
    if (!(Math.abs(evaluateNumeric(target, scope)) < 1 / TOLERANCE)) {
      derivation.addStep({ text: FUNCTION_VALUE_TEXT.undefinedValue, parameters: { target } });
      return {
        label,
        values: [],
        text: UNDEFINED_ANSWER[learner.language],
        markup: null,
        isRounded: true,
      };
    }
    if (angles.length > 0) addGivenValue(derivation, target, angles);
    else {
      derivation.addStep({
        line: target,
        relation: 'start',
        text: IDENTITY_TEXT.startTarget,
        parameters: { target },
      });
      evaluateSpecialAngles(derivation);
    }
    if (decimalPlaces !== null) roundLine(derivation, decimalPlaces);
    if (hasTrigonometry(getCurrentExpression(derivation)))
      throw new MathError('unsupported', 'A value has no exact form');
    return { label, ...createLineAnswer(derivation.line, learner.language), isRounded: true };
  });
}

function findValues(
  targets: Expression[],
  angles: GivenAngle[],
  derivation: Derivation,
  problem: Problem,
): MethodResult {
  const findings = listValueFindings(targets, angles, derivation, problem);
  return { derivation, topicIds: ['trigonometry'], answer: joinFindings(findings, ' = ') };
}

/** Returns one angle for each ratio, or null unless the targets have the same values at all that fit. */
function chooseAngles(
  statements: Statement[],
  quadrants: number[],
  targets: Expression[],
): GivenAngle[] | null {
  const ratios = statements.flatMap((statement) => readGivenRatio(statement) ?? []);
  const conditions = statements.filter((statement) => !readGivenRatio(statement));
  const names = ratios.map(({ angleName }) => angleName);
  const boundedNames = conditions.flatMap(getVariables);
  // With fewer quadrants than ratios, they belong to the angles that have no other condition.
  const quadrantNames =
    quadrants.length === names.length
      ? names
      : names.filter((name) => !boundedNames.includes(name));
  const hasQuadrants = quadrants.length === quadrantNames.length;
  const isKnown = [...conditions, ...targets]
    .flatMap(getVariables)
    .every((name) => names.includes(name));
  if (!isKnown || new Set(names).size < names.length || (quadrants.length > 0 && !hasQuadrants))
    return null;
  const choices = ratios
    .map((ratio) =>
      listMatchingAngles(
        ratio,
        conditions,
        quadrants[quadrantNames.indexOf(ratio.angleName)] ?? null,
      ),
    )
    .reduce<GivenAngle[][]>(
      (lists, matches) => lists.flatMap((list) => matches.map((angle) => [...list, angle])),
      [[]],
    );
  const outputs = choices.map((angles) => {
    const scope = createScope(angles);
    return targets.map((target) => Math.round(evaluateNumeric(target, scope) * 1e6) + 0).join();
  });
  return new Set(outputs).size === 1 ? (choices[0] ?? null) : null;
}

/** Finds trigonometric values from a ratio and its quadrant, from a point, or several at one angle. */
export function findRelatedValues(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text) || namesOperation(text)) return null;
  const quadrants = [...text.matchAll(QUADRANT)].map(readQuadrant);
  const prose = readProse(
    text
      .replace(QUADRANT, ';')
      .replace(SPANISH_AND, ';')
      .replace(
        ANGLE_INTERVAL,
        (_match, name: string, opening: string, lower: string, upper: string, closing: string) =>
          `; ${lower} ${opening === '[' ? '≤' : '<'} ${name} ${closing === ']' ? '≤' : '<'} ${upper};`,
      ),
  );
  if (prose.hasInstruction(SOLVE)) return null;
  const derivation = new Derivation(problem.learner);
  const fragments = prose.fragments.filter((fragment) => !/^[a-zθαβ]$/i.test(fragment));
  const [[x, y] = []] = fragments.flatMap(
    (fragment) => readPairs(`{${fragment.replace(/^[A-Z] ?/, '')}}`) ?? [],
  );
  const lines = fragments.flatMap(
    (fragment) => tryParseLine(fragment.replace(/^θ ?= ?/, '')) ?? [],
  );
  if (lines.length !== fragments.length - Number(x !== undefined)) return null;
  const statements = lines.filter(isStatement);
  const expressions = lines.flatMap((line) => (isStatement(line) ? [] : [line]));

  if (x && y) {
    const [name = 'θ', ...others] = new Set(expressions.flatMap(getVariables));
    const targets = [...expressions, ...listNamedTargets(prose, createVariable(name))];
    const isPlain =
      statements.length + others.length + quadrants.length === 0 &&
      !containsVariable(createSum([x, y]));
    if (
      !isPlain ||
      !prose.hasInstruction(TERMINAL_SIDE) ||
      targets.length === 0 ||
      !targets.every(hasTrigonometry)
    )
      return null;
    const sides = { x, y, r: findRadius(x, y) };
    const angle = { name, sides, radians: measureAngle(sides) };
    addSidesStep(derivation, angle, true);
    return findValues(targets, [angle], derivation, problem);
  }
  const ratio = statements.map(readGivenRatio).find(Boolean);
  if (!ratio) {
    const [angle, ...others] = expressions;
    const targets =
      angle && readAngle(angle) && !hasTrigonometry(angle) ? listNamedTargets(prose, angle) : [];
    const isOnlyAngle = statements.length + others.length + quadrants.length === 0;
    return isOnlyAngle && targets.length > 0 ? findValues(targets, [], derivation, problem) : null;
  }
  const targets = [
    ...expressions,
    ...listNamedTargets(prose, createVariable(ratio.angleName), ratio.name),
  ];
  const angles =
    targets.length > 0 && targets.every(hasTrigonometry)
      ? chooseAngles(statements, quadrants, targets)
      : null;
  if (!angles) return null;
  for (const angle of angles) addSidesStep(derivation, angle, false);
  return findValues(targets, angles, derivation, problem);
}
