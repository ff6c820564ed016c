import Fraction from 'fraction.js';
import { POSITION_TEXT, POSITION_WORDS } from '../../locales/trigonometry/positions';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { getVariables, isNumber } from '../../math/tree';
import { createEstimate } from '../../verifier/estimate';
import { evaluateStatement } from '../../verifier/evaluate-statement';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText, type Prose } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { joinFindings, type Finding } from '../functions/finding';
import { isTrigonometricCall } from '../symbolic/special-angles';
import {
  createReferenceStep,
  getQuadrant,
  getReferenceAngle,
  readAngle,
  writeAngle,
  type Angle,
} from './angle';
import { REFERENCE_ANGLE, addCoterminalStep } from './coterminal-angles';
import { TRIGONOMETRY_WORDS, hasTrigonometry } from './evaluate-trigonometry';
import { FUNCTION_NAMES, listNamedTargets, listValueFindings } from './function-values';

const QUADRANT_NUMERALS = ['I', 'II', 'III', 'IV'];
const QUADRANT = createInstruction('quadrant, cuadrante, 象限, 第几象限, चतुर्थांश');
const CONDITIONAL_ROUNDING = /if the angle is not [^.,]*,/i;
const REFERENCE_AS_OPERAND = /(?:of|with) (?:the |its |a )?reference angle/i;

const readProse = createProseReader([
  QUADRANT,
  REFERENCE_ANGLE,
  TRIGONOMETRY_WORDS,
  ...Object.values(FUNCTION_NAMES),
  createInstruction(
    `state, name, identify, which, what, does, lie, lies, terminates, terminal side, terminal point, determined,
     standard position, or on which axis, sign, signs, condition, conditions, satisfies, satisfying, information, está, qué, 是, 在, 角, कोण, किस, में`,
  ),
]);

function createQuadrantFinding(quadrant: number, { learner }: Derivation): Finding {
  const numeral = QUADRANT_NUMERALS[quadrant - 1] ?? '';
  return {
    label: POSITION_WORDS.quadrant[learner.language],
    values: [numeral],
    text: numeral,
    markup: null,
    isRounded: true,
  };
}

/** Finds the only quadrant in which conditions such as sin θ < 0 and tan θ > 0 hold. */
function findQuadrantFromSigns(derivation: Derivation, { fragments }: Prose): Finding[] {
  const lines = fragments.filter((fragment) => fragment.length > 1).map(tryParseLine);
  const conditions = lines.flatMap((line) =>
    line?.kind === 'relation' &&
    isTrigonometricCall(line.left) &&
    line.left.argument.kind === 'variable' &&
    isNumber(line.right, 0)
      ? [line]
      : [],
  );
  const [name, ...otherNames] = new Set(conditions.flatMap(getVariables));
  if (!name || otherNames.length > 0 || conditions.length < lines.length) return [];
  const matches = conditions.map((condition) =>
    [1, 2, 3, 4].filter(
      (quadrant) =>
        evaluateStatement(condition, {
          [name]: createEstimate(((quadrant - 0.5) * Math.PI) / 2),
        }) === true,
    ),
  );
  const [quadrant, ...others] = matches.reduce((common, quadrants) =>
    common.filter((item) => quadrants.includes(item)),
  );
  if (!quadrant || others.length > 0) return [];
  conditions.forEach((condition, index) => {
    const [first = '', second = ''] = (matches[index] ?? []).map(
      (item) => QUADRANT_NUMERALS[item - 1],
    );
    derivation.addStep({
      markup: formatTex(condition),
      text: POSITION_TEXT.listQuadrants,
      parameters: { condition: formatText(condition), first, second },
    });
  });
  const finding = createQuadrantFinding(quadrant, derivation);
  derivation.addStep({
    text: POSITION_TEXT.pickCommonQuadrant,
    parameters: { quadrant: finding.text },
  });
  return [finding];
}

function describeAngle(
  derivation: Derivation,
  angle: Angle,
  prose: Prose,
  problem: Problem,
): Finding[] {
  const { language } = problem.learner;
  const findings: Finding[] = [];
  const coterminal = addCoterminalStep(derivation, angle);
  if (prose.hasInstruction(REFERENCE_ANGLE)) {
    derivation.addStep(createReferenceStep(coterminal));
    const answer = createLineAnswer(writeAngle(getReferenceAngle(angle)), language);
    findings.push({ ...answer, label: POSITION_WORDS.referenceAngle[language], isRounded: true });
  }
  if (prose.hasInstruction(QUADRANT)) {
    const quadrant = getQuadrant(angle);
    const finding = createQuadrantFinding(quadrant, derivation);
    const writeAxis = (count: number): Expression =>
      writeAngle({ ...angle, degrees: new Fraction(90 * count) });
    const parameters = {
      angle: writeAngle(coterminal),
      lower: writeAxis(quadrant - 1),
      upper: writeAxis(quadrant),
      quadrant: finding.text,
    };
    const { lower, angle: middle, upper } = parameters;
    const claim = {
      kind: 'between',
      lowerOperator: '<',
      upperOperator: '<',
      lower,
      middle,
      upper,
    } as const;
    derivation.addStep({ claim, text: POSITION_TEXT.locateAngle, parameters });
    findings.push(finding);
  }
  const isSpecial = angle.degrees.divisible(30) || angle.degrees.divisible(45);
  const staysExact = isSpecial && CONDITIONAL_ROUNDING.test(problem.sourceText);
  const targets = listNamedTargets(prose, writeAngle(angle));
  return [
    ...findings,
    ...listValueFindings(
      targets,
      [],
      derivation,
      staysExact ? { ...problem, decimalPlaces: null } : problem,
    ),
  ];
}

/** Finds the quadrant of an angle, with its reference angle and its values when those are asked for. */
export function findAnglePosition(problem: Problem): MethodResult | null {
  if (!/[qc]uadrant|reference angle|象限|चतुर्थांश/i.test(problem.text)) return null;
  if (REFERENCE_AS_OPERAND.test(problem.text)) return null;
  const prose = readProse(getProseText(problem).replace(CONDITIONAL_ROUNDING, ';'));
  const derivation = new Derivation(problem.learner);
  let findings = prose.hasInstruction(QUADRANT) ? findQuadrantFromSigns(derivation, prose) : [];
  if (findings.length === 0) {
    const line = parseCapture(getOnlyFragment(prose)?.replace(/^[θt] ?= ?/, ''));
    const angle = hasTrigonometry(line) ? null : readAngle(line);
    if (!angle || angle.degrees.divisible(90)) return null;
    findings = describeAngle(derivation, angle, prose, problem);
  }
  return findings.length > 0
    ? { derivation, topicIds: ['trigonometry'], answer: joinFindings(findings, ': ') }
    : null;
}
