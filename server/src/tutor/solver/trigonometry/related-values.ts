import type { Language } from '../../learner';
import { COMBINATION_TEXT } from '../../locales/trigonometry/combinations';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import { createCall, createEquation, createSum, createVariable } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { tryParseLine } from '../../math/parse';
import { isInteger } from '../../math/rational';
import { STATEMENT_WORDS } from '../../math/statement-words';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { SOLVE } from '../core/instructions';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText, namesOperation } from '../core/read-prose';
import { joinFindings } from '../functions/finding';
import { writePower } from '../polynomials/polynomial-tree';
import { createForm } from '../symbolic/create-form';
import { isWrittenAlike } from '../symbolic/simplify';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { readAngle } from './angle';
import { TRIGONOMETRY_WORDS, hasTrigonometry } from './evaluate-trigonometry';
import {
  ALL_FUNCTIONS,
  FUNCTION_NAMES,
  createScope,
  listNamedTargets,
  listValueFindings,
} from './function-values';
import {
  findRadius,
  listMatchingAngles,
  measureAngle,
  readGivenRatio,
  type GivenAngle,
} from './given-angles';
import { readCoordinates } from './read-coordinates';
import { QUADRANT, assignQuadrants, readQuadrants, type GivenQuadrant } from './read-quadrants';
import { listAngles } from './rewrite-identities';

const TERMINAL_SIDE = createInstruction('terminal side, lado terminal, 终边, अंतिम भुजा');
const ANGLE_PHRASES = createInstruction(
  `lies, terminates, information, standard position, passes through, point, one of, interval, without solving,
   know, assume, developed, throughout, está, razones, trigonométricas, ángulo, pasa por, punto, 是, 角, 经过点, 值, कोण, में, अनुपात`,
);
const ANGLE_INTERVAL =
  /([a-zθαβ]) (?:is |lies )?(?:in|on|∈) (?:the interval )?([[(])([^,]+),([^\])]*(?:\([^()]*\))?)([\])])/gi;
const LISTED_CALL = /(?:sine|tangent|secant),? and (?:the )?(?:sin|cos|tan|sec|csc|cot)\b/i;
/** "Find x and cos x" asks for the angle too. */
const LISTED_ANGLE =
  /\bfind [a-zθαβ](?:,| and) |\bfind (?:(?! if | given | where | when )[^=])* and [a-zθαβ][.?]?$/i;
const COORDINATE_NAMES = /\(x, ?y\)(?=[- ]coordinates)/;
const SPANISH_AND = /(?<=[\d)]) y (?=[a-zθαβ] )/;
const CUE =
  /(?:sin|sen|cos|tan|sec|csc|cot).*=|terminal|终边|sine|tangent|seno|(?:trig|circular)\w* (?:func|rat)|正弦|余弦|三角函数|ज्या/i;

const readProse = createProseReader([
  TRIGONOMETRY_WORDS,
  ALL_FUNCTIONS,
  TERMINAL_SIDE,
  ANGLE_PHRASES,
  createInstruction('radians'),
  ...Object.values(FUNCTION_NAMES),
]);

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

function joinCases(answers: Answer[], language: Language): Answer {
  const [first, ...others] = answers;
  if (first && others.length === 0) return first;
  const text = answers.map((answer) => answer.text).join(` ${STATEMENT_WORDS.or[language]} `);
  return { ...joinAnswers(answers), text, markup: null };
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

/** Lists the cases that give the targets different values. A case has one angle for each angle name. */
function listCases(
  statements: Statement[],
  quadrants: GivenQuadrant[],
  targets: Expression[],
): GivenAngle[][] {
  // A second ratio of the same angle is a condition on it.
  const ratioStatements = statements.filter((statement, index) => {
    const name = readGivenRatio(statement)?.angleName;
    return (
      name && statements.findIndex((other) => readGivenRatio(other)?.angleName === name) === index
    );
  });
  const ratios = ratioStatements.flatMap((statement) => readGivenRatio(statement) ?? []);
  const conditions = statements.filter((statement) => !ratioStatements.includes(statement));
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
  if (!isKnown || (quadrants.length > 0 && !hasQuadrants)) return [];
  const assignedQuadrants = assignQuadrants(quadrants, quadrantNames);
  const choices = ratios
    .map((ratio) =>
      listMatchingAngles(
        ratio,
        conditions,
        assignedQuadrants[quadrantNames.indexOf(ratio.angleName)] ?? null,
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
  const cases = choices.filter((_angles, index) => outputs.indexOf(outputs[index] ?? '') === index);
  if (conditions.length + quadrants.length > 0) return cases.length === 1 ? cases : [];
  // Half of an angle depends on its turn too, so the cases of the first turn would not be all.
  const hasFractionalAngle = targets
    .flatMap(listAngles)
    .some((angle) =>
      createForm(angle).some(
        ({ coefficient, factors }) =>
          !isInteger(coefficient) && factors.some(({ base }) => containsVariable(base)),
      ),
    );
  return hasFractionalAngle || (cases.length > 1 && ratios.length > 1) ? [] : cases;
}

/** Tests whether `statements` only name the angle of `call`, as "t = π/3" does for sin(π/3). */
function namesOnlyArgument([statement, other]: Statement[], call: Expression): boolean {
  return (
    !other &&
    statement?.kind === 'relation' &&
    statement.operator === '=' &&
    statement.left.kind === 'variable' &&
    isTrigonometricCall(call) &&
    !containsVariable(call) &&
    isWrittenAlike(statement.right, call.argument)
  );
}

/** Finds trigonometric values from a ratio and its quadrant, from a point, or several at one angle. */
export function findRelatedValues(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text) || namesOperation(text) || LISTED_ANGLE.test(problem.sourceText)) return null;
  const quadrants = readQuadrants(text);
  const prose = readProse(
    text
      .replace(QUADRANT, ';')
      .replace(COORDINATE_NAMES, '')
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
  const [x, y] = fragments.map(readCoordinates).find(Boolean) ?? [];
  const lines = fragments.flatMap(
    (fragment) => tryParseLine(fragment.replace(/^θ ?= ?/, '')) ?? [],
  );
  if (lines.length !== fragments.length - Number(x !== undefined)) return null;
  const statements = lines.filter(isStatement);
  const expressions = lines.flatMap((line) => (isStatement(line) ? [] : [line]));

  if (x && y) {
    const [name = 'θ', ...others] = new Set(expressions.flatMap(getVariables));
    const namedTargets = listNamedTargets(prose, createVariable(name)).filter(
      (target) => !expressions.some((expression) => isWrittenAlike(expression, target)),
    );
    const targets = [...expressions, ...namedTargets];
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
    const [expression, ...others] = expressions;
    if (!expression) return null;
    if (others.length + quadrants.length === 0 && namesOnlyArgument(statements, expression))
      return findValues([expression], [], derivation, problem);
    // In "the sine and cosine of 30°", the last name is already read as a call.
    const isLastOfList = isTrigonometricCall(expression) && LISTED_CALL.test(text);
    const angle = isLastOfList ? expression.argument : expression;
    const named = readAngle(angle) && !hasTrigonometry(angle) ? listNamedTargets(prose, angle) : [];
    const targets = isLastOfList && named.length > 0 ? [...named, expression] : named;
    const isOnlyAngle = statements.length + others.length + quadrants.length === 0;
    return isOnlyAngle && targets.length > 0 ? findValues(targets, [], derivation, problem) : null;
  }
  const givenCall = createCall(ratio.name, createVariable(ratio.angleName));
  const targets = [
    ...expressions.filter((expression) => !isWrittenAlike(expression, givenCall)),
    ...listNamedTargets(prose, createVariable(ratio.angleName), ratio.name),
  ];
  const cases =
    targets.length > 0 && targets.every(hasTrigonometry)
      ? listCases(statements, quadrants, targets)
      : [];
  const answers = cases.map((angles, index) => {
    if (cases.length > 1)
      derivation.addStep({ text: COMBINATION_TEXT.takeCase, parameters: { number: index + 1 } });
    for (const angle of angles) addSidesStep(derivation, angle, false);
    return joinFindings(listValueFindings(targets, angles, derivation, problem), ' = ');
  });
  return answers.length > 0
    ? {
        derivation,
        topicIds: ['trigonometry'],
        answer: joinCases(answers, problem.learner.language),
      }
    : null;
}
