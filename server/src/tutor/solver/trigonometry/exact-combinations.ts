import { COMBINATION_TEXT } from '../../locales/trigonometry/combinations';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import {
  createCall,
  createConstant,
  createDifference,
  createNegation,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression, FunctionName } from '../../math/expression';
import { containsNode, containsVariable, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { Rule } from '../core/rewrite';
import { isWrittenAlike, simplifyExpression } from '../symbolic/simplify';
import {
  getSpecialPoint,
  isTrigonometricCall,
  type TrigonometricName,
} from '../symbolic/special-angles';
import { COFUNCTIONS, readAngle, writeAngle } from './angle';
import { listAngles } from './rewrite-identities';
import { convertToSineAndCosine } from './sine-and-cosine';

/** The function that each inverse function undoes, and the range of the inverse in half turns. */
const INVERSE_RANGES: Partial<
  Record<FunctionName, [name: TrigonometricName, lower: number, upper: number]>
> = {
  arcsin: ['sin', -0.5, 0.5],
  arccos: ['cos', 0, 1],
  arctan: ['tan', -0.5, 0.5],
  arccsc: ['csc', -0.5, 0.5],
  arcsec: ['sec', 0, 1],
  arccot: ['cot', 0, 1],
};
const TOLERANCE = 1e-9;

function createHalfTurns(count: number): Expression {
  return simplifyExpression(createProduct([createRational(count), createConstant('pi')]));
}

/** arcsin(sin 4) becomes π − 4. A special angle is left to the table of values. */
export const cancelInverse: Rule = (node) => {
  const range = node.kind === 'call' && INVERSE_RANGES[node.name];
  if (!range || !isTrigonometricCall(node.argument) || containsVariable(node)) return null;
  const [name, lower, upper] = range;
  const { name: innerName, argument } = node.argument;
  const degrees = readAngle(argument)?.degrees;
  if (
    (degrees && getSpecialPoint(degrees.valueOf())) ||
    ![name, COFUNCTIONS[name]].includes(innerName)
  )
    return null;

  const angle = innerName === name ? argument : createDifference(createHalfTurns(0.5), argument);
  const value = evaluateNumeric(node.argument);
  // The angles with the same value are among ±angle plus a whole number of half turns.
  const result = [angle, createNegation(angle)]
    .map((candidate) => {
      const count = Math.ceil(lower - evaluateNumeric(candidate) / Math.PI);
      return simplifyExpression(createSum([createHalfTurns(count), candidate]));
    })
    .find(
      (candidate) => Math.abs(evaluateNumeric(createCall(name, candidate)) - value) < TOLERANCE,
    );
  if (!result) return null;
  const parameters = {
    name,
    result,
    value: node.argument,
    lower: createHalfTurns(lower),
    upper: createHalfTurns(upper),
  };
  return [{ result, text: COMBINATION_TEXT.cancelInverse, parameters }];
};

/** arcsin a + arccos a becomes π/2. */
export const addComplementaryInverses: Rule = (node) => {
  const [first, second, ...others] = node.kind === 'sum' ? node.terms : [];
  if (first?.kind !== 'call' || second?.kind !== 'call' || others.length > 0) return null;
  const [firstName, secondName] = [first, second].map(({ name }) => INVERSE_RANGES[name]?.[0]);
  const areComplementary =
    firstName &&
    COFUNCTIONS[firstName] === secondName &&
    isWrittenAlike(first.argument, second.argument);
  return areComplementary
    ? [{ result: createHalfTurns(0.5), text: COMBINATION_TEXT.addComplementaryInverses }]
    : null;
};

/** In sin 20°/cos 70°, cos 70° becomes sin 20°. */
function replaceComplements(expression: Expression): Expression {
  const angles = listAngles(expression).flatMap((angle) => readAngle(angle) ?? []);
  return replaceNodes(expression, (node) => {
    if (!isTrigonometricCall(node)) return null;
    const degrees = readAngle(node.argument)?.degrees;
    const complement =
      degrees?.gt(45) && angles.find((angle) => angle.degrees.add(degrees).equals(90));
    return complement ? createCall(COFUNCTIONS[node.name], writeAngle(complement)) : null;
  });
}

/** Adds the steps to the exact value of a line whose functions of acute angles cancel by identities, if they do. */
export function cancelAcuteAngles(derivation: Derivation): void {
  const start = getCurrentExpression(derivation);
  const paired = replaceComplements(start);
  const converted = convertToSineAndCosine(paired);
  const result = simplifyExpression(converted);
  if (containsNode(result, isTrigonometricCall) || !containsNode(start, isTrigonometricCall))
    return;
  if (!isWrittenAlike(paired, start))
    derivation.addStep({ line: paired, text: COMBINATION_TEXT.useComplements });
  if (!isWrittenAlike(converted, paired))
    derivation.addStep({ line: converted, text: IDENTITY_TEXT.useSineAndCosine });
  derivation.addStep({
    line: result,
    text: COMBINATION_TEXT.cancelFunctions,
    parameters: { result },
  });
}
