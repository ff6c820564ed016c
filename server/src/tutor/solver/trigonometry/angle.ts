import type Fraction from 'fraction.js';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import {
  createCall,
  createDecimal,
  createDifference,
  createEquation,
  createNegation,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { containsNode } from '../../math/tree';
import type { NoteStep } from '../core/derivation';
import { createRadianForm, getDegrees, tryCreateForm } from '../symbolic/create-form';
import { writeForm } from '../symbolic/write-form';

/** A rational number of degrees, and the unit in which it is written. */
export interface Angle {
  degrees: Fraction;
  unit: 'degrees' | 'radians';
}

export function hasDegreeSign(expression: Expression): boolean {
  return containsNode(expression, (node) => node.kind === 'call' && node.name === 'degrees');
}

export function readAngle(expression: Expression): Angle | null {
  const form = tryCreateForm(expression);
  const degrees = form && getDegrees(form);
  return degrees && { degrees, unit: hasDegreeSign(expression) ? 'degrees' : 'radians' };
}

export function writeAngle({ degrees, unit }: Angle): Expression {
  if (unit === 'radians') return writeForm(createRadianForm(degrees));
  const magnitude = createCall('degrees', createDecimal(degrees.abs()));
  return isNegative(degrees) ? createNegation(magnitude) : magnitude;
}

/** Returns the angle from 0 up to one full turn that ends in the same position. */
export function getCoterminalAngle({ degrees, unit }: Angle): Angle {
  return { degrees: degrees.mod(360).add(360).mod(360), unit };
}

/** Returns the acute angle between the terminal side and the x-axis. */
export function getReferenceAngle({ degrees, unit }: Angle): Angle {
  const remainder = degrees.abs().mod(180);
  return { degrees: remainder.gt(90) ? remainder.neg().add(180) : remainder, unit };
}

export function getQuadrant(angle: Angle): number {
  return getCoterminalAngle(angle).degrees.div(90).floor().valueOf() + 1;
}

/** Shows the subtraction that gives the reference angle of an angle within one turn. */
export function createReferenceStep(angle: Angle): NoteStep {
  const axisAngle = { ...angle, degrees: angle.degrees.div(180).round().mul(180) };
  const [written, axis] = [writeAngle(angle), writeAngle(axisAngle)];
  const reference = writeAngle(getReferenceAngle(angle));
  const difference = angle.degrees.lt(axisAngle.degrees)
    ? createDifference(axis, written)
    : createDifference(written, axis);
  return {
    text: ANGLE_TEXT.findReferenceAngle,
    parameters: { reference, angle: written, quadrant: getQuadrant(angle) },
    claim: createEquation(difference, reference),
  };
}

export const COFUNCTIONS = {
  sin: 'cos',
  cos: 'sin',
  tan: 'cot',
  cot: 'tan',
  sec: 'csc',
  csc: 'sec',
} as const;
