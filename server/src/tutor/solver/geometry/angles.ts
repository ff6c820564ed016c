import { MEASURE_TEXT } from '../../locales/geometry/measures';
import type { RuleText } from '../../locales/rule-text';
import { createEquation, createRational, createSum, createVariable } from '../../math/builders';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';
import { createPhraseScanner } from './vocabulary';

type Figure = 'triangle' | 'rightTriangle' | 'quadrilateral' | 'complement' | 'supplement';

const ANGLE_SUMS: Record<Figure, { total: number; givenCount: number; text: RuleText }> = {
  triangle: { total: 180, givenCount: 2, text: MEASURE_TEXT.triangleAngles },
  rightTriangle: { total: 180, givenCount: 1, text: MEASURE_TEXT.triangleAngles },
  quadrilateral: { total: 360, givenCount: 3, text: MEASURE_TEXT.quadrilateralAngles },
  complement: { total: 90, givenCount: 1, text: MEASURE_TEXT.complement },
  supplement: { total: 180, givenCount: 1, text: MEASURE_TEXT.supplement },
};

const scanPhrases = createPhraseScanner<Figure | 'missing' | 'number'>(
  {
    triangle: 'triangle, triángulo, 三角形, त्रिभुज',
    rightTriangle:
      'right triangle, right-angled triangle, triángulo rectángulo, 直角三角形, समकोण त्रिभुज',
    quadrilateral: 'quadrilateral, cuadrilátero, 四边形, चतुर्भुज',
    complement: 'complement, complementary angle, complemento, ángulo complementario, 余角, पूरक',
    supplement:
      'supplement, supplementary angle, suplemento, ángulo suplementario, 补角, संपूरक, सम्पूरक',
    missing:
      'third, fourth, other, missing, remaining, unknown, tercer, cuarto, otro, que falta, 第三个, 第四个, 另一个, तीसरा, चौथा, दूसरा',
    number: '#',
  },
  `angle, angles, interior, small, acute, one, two, three, degrees, degree, °, properties, triangles, triangle properties, size,
   ángulo, ángulos, dos, tres, agudo, grados, 角, 内角, 锐角, 度, 两个, 三个, कोण, दो, तीन, डिग्री, न्यून`,
);

const ANGLE_WORD = /angle|angulo|[cs][ou][mp]plement|suplement|角|कोण|पूरक/i;
const ANGLE_COUNT = /\b[123] (?=(?:acute |interior )?angles?\b|angulos?\b|कोण)|[23]个/gi;
const NUMBER = /\d+(?:\.\d+)?/g;

/** Finds the angle that completes a triangle, a quadrilateral, a right angle or a straight angle. */
export function solveMissingAngle({ text: problemText, learner }: Problem): MethodResult | null {
  if (!ANGLE_WORD.test(problemText) || problemText.includes('#')) return null;
  const text = problemText.replace(ANGLE_COUNT, '');
  const tags = scanPhrases(text.replace(NUMBER, '#')) ?? [];
  const [figure, ...otherFigures] = new Set(tags.filter((tag): tag is Figure => tag in ANGLE_SUMS));
  if (!figure || otherFigures.length > 0) return null;
  const { total, givenCount, text: ruleText } = ANGLE_SUMS[figure];
  const angles = (text.match(NUMBER) ?? []).map((angle) => parseNumeral(angle).node);
  const isPolygon = figure !== 'complement' && figure !== 'supplement';
  if (
    angles.length !== givenCount ||
    (isPolygon &&
      (!tags.includes('missing') || !/angles?\b(?<!triangle)|\bangulo|[个内锐]角|कोण/i.test(text)))
  )
    return null;

  const rightAngle = figure === 'rightTriangle' ? [createRational(90)] : [];
  const equation = createEquation(
    createSum([...rightAngle, ...angles, createVariable('x')]),
    createRational(total),
  );
  const derivation = new Derivation(learner);
  derivation.prefersDecimals = true;
  derivation.addStep({ line: equation, relation: 'start', text: ruleText });
  isolateTerm(derivation, 'x');
  const { right } = getRelation(derivation);
  if (!readNumeral(right)?.value.gt(0)) return null;
  return {
    derivation,
    topicIds: ['angles'],
    unit: '°',
    checkLine: addSubstitutionCheck(derivation, equation, 'x', right),
  };
}
