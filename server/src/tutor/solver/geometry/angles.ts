import { ANGLE_SUM_TEXT } from '../../locales/geometry/angles';
import type { RuleText } from '../../locales/rule-text';
import { createEquation, createRational, createSum, createVariable } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';
import { createPhraseScanner } from './vocabulary';

type Figure = 'triangle' | 'rightTriangle' | 'quadrilateral' | 'complement' | 'supplement';

const ANGLE_SUMS: Record<Figure, { total: number; givenCount: number; text: RuleText }> = {
  triangle: { total: 180, givenCount: 2, text: ANGLE_SUM_TEXT.triangleAngles },
  rightTriangle: { total: 180, givenCount: 1, text: ANGLE_SUM_TEXT.triangleAngles },
  quadrilateral: { total: 360, givenCount: 3, text: ANGLE_SUM_TEXT.quadrilateralAngles },
  complement: { total: 90, givenCount: 1, text: ANGLE_SUM_TEXT.complement },
  supplement: { total: 180, givenCount: 1, text: ANGLE_SUM_TEXT.supplement },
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
  `angle, angles, interior, small, acute, one, two, three, degrees, degree, °, properties, triangles, triangle properties, will, size, measure, given,
   ángulo, ángulos, dos, tres, agudo, grados, 角, 内角, 锐角, 度, 两个, 三个, कोण, दो, तीन, डिग्री, न्यून`,
);

const ANGLE_WORD = /angle|∠|angulo|[cs][ou][mp]plement|suplement|角|कोण|पूरक/i;
const ANGLE_COUNT = /\b[123] (?=(?:acute |interior )?angles?\b|angulos?\b|कोण)|[23]个/gi;
const NUMBER = /\d+(?:\.\d+)?/g;

const TRIANGLE_NAME = /(?:triangle |△ ?)([A-Z]{3})\b/;
const NAMED_ANGLE = /(?:m?∠ ?|angle )([A-Z])\b( ?=)?/g;

/** Rewrites "in triangle ABC, ∠A = 40°, ∠B = 75°, find ∠C" without its letters. */
function removeAngleNames(text: string): string {
  const vertices = [...(TRIANGLE_NAME.exec(text)?.[1] ?? '')].sort();
  const names = [...text.matchAll(NAMED_ANGLE)].map(([, name]) => name).sort();
  if (vertices.length === 0 || names.join() !== vertices.join()) return text;
  return text
    .replace(TRIANGLE_NAME, 'triangle')
    .replace(NAMED_ANGLE, (_match, _name, equalsSign) => (equalsSign ? 'angle' : 'missing angle'));
}

function addMissingAngleSteps(derivation: Derivation, figure: Figure, angles: Expression[]): Line {
  const rightAngle = figure === 'rightTriangle' ? [createRational(90)] : [];
  const equation = createEquation(
    createSum([...rightAngle, ...angles, createVariable('x')]),
    createRational(ANGLE_SUMS[figure].total),
  );
  derivation.addStep({ line: equation, relation: 'start', text: ANGLE_SUMS[figure].text });
  isolateTerm(derivation, 'x');
  const { right } = getRelation(derivation);
  assertSupported(readNumeral(right)?.value.gt(0) ?? false, 'a positive angle');
  return addSubstitutionCheck(derivation, equation, 'x', right);
}

/** Finds the angle that completes a triangle, a quadrilateral, a right angle or a straight angle. */
export function solveMissingAngle({ text: problemText, learner }: Problem): MethodResult | null {
  if (!ANGLE_WORD.test(problemText) || problemText.includes('#')) return null;
  const text = removeAngleNames(problemText)
    .replace(ANGLE_COUNT, '')
    .replace(/[ⓐⓑ] |\([ab]\) /g, '');
  const tags = scanPhrases(text.replace(NUMBER, '#')) ?? [];
  const figures = [...new Set(tags.filter((tag): tag is Figure => tag in ANGLE_SUMS))];
  const [figure, otherFigure] = figures;
  const isPolygon = figures.some((name) => name !== 'complement' && name !== 'supplement');
  // "The complement of the supplement" nests the two, whereas "and" lists them.
  const isList = /plement[a-z ]* and (?:the )?[cs]\w+plement/i.test(text);
  if (!figure || (otherFigure && (isPolygon || !isList))) return null;
  const angles = (text.match(NUMBER) ?? []).map((angle) => parseNumeral(angle).node);
  const namesMissingAngle =
    tags.includes('missing') && /angles?\b(?<!triangle)|\bangulo|[个内锐]角|कोण/i.test(text);
  if (angles.length !== ANGLE_SUMS[figure].givenCount || (isPolygon && !namesMissingAngle))
    return null;

  const derivation = new Derivation(learner);
  derivation.prefersDecimals = true;
  if (!otherFigure) {
    return {
      derivation,
      topicIds: ['angles'],
      unit: '°',
      checkLine: addMissingAngleSteps(derivation, figure, angles),
    };
  }
  const answers = figures.map((name) => {
    addMissingAngleSteps(derivation, name, angles);
    return createLineAnswer(getRelation(derivation).right, learner.language, '°');
  });
  const answer = {
    values: answers.flatMap(({ values }) => values),
    text: answers.map((item) => item.text).join(', '),
    markup: null,
  };
  return { derivation, topicIds: ['angles'], answer };
}
