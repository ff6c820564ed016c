import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import { VECTOR_GEOMETRY_TEXT } from '../../locales/matrices/vector-geometry';
import { createCall, createDifference, createProduct, createRelation } from '../../math/builders';
import { containsNode } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { roundExpression } from '../core/round-line';
import { parseCapture } from '../core/template';
import { simplifyExpression } from '../symbolic/simplify';
import { addEntrySteps } from './arithmetic';
import { formatArrayTex, formatSize, getEntry, mapEntries } from './matrix';
import { GAP, hasOnlyOperands, readOperands } from './read-operands';
import { createVectorAnswer } from './task-context';
import { findMagnitude } from './vectors';

const START = /initial point|starts at|\bfrom\b|\btail\b|origen|punto inicial|起点|प्रारंभिक बिंदु/i;
const END =
  /terminal point|ends at|\bto (?=(?:the )?(?:point )?(?:§?m_\d|[A-Z]\b))|\bhead\b|extremo|punto final|终点|अंतिम बिंदु/;
const POINT_WORDS = new RegExp(
  [
    START.source,
    END.source,
    String.raw`equivalent vector whose initial point is the origin|position vector|components?(?: form)?|componentes|坐标|points? [A-Z] and [A-Z] are given|points?|has|(?<=vector )[a-z]\b|\b(?:[Aa]|un)(?= (?:vector|¦))`,
  ].join('|'),
  'gi',
);

const MAGNITUDE_REQUEST = /(?<=component form) and (?:the |its )?(?:magnitude|length)/i;

/** Finds the vector between two points, given as "initial" and "terminal" or as "PQ". */
export function findVectorFromPoints(problem: Problem): MethodResult | null {
  if (!/vector|overright|向量|सदिश/i.test(problem.text)) return null;
  const operands = readOperands(
    problem.text
      .replace(/whose initial point is \(0, ?0\)/, '')
      .replace(/an equivalent vector/, 'the vector')
      .replace(/\b([A-Z](?:_\d)?) ?(?=\(-?[\d.])/g, '$1 = '),
  );
  if (operands?.literals.size !== 2) return null;
  const { text, names, literals } = operands;
  const [pairText = '', startName = '', endName = ''] =
    /(?<![A-Za-z])([A-Z])([A-Z])(?![A-Za-z])/.exec(text) ?? [];
  const [startIndex, endIndex] = [text.search(START), text.search(END)];
  const listedNames = [...literals.keys()].reverse();
  if (!pairText && (startIndex < 0 || endIndex < 0 || /(?:from|to) [A-Z]\b/.test(text)))
    return null;
  const orderedNames = pairText ? [names.get(startName), names.get(endName)] : listedNames;
  const [start, end] = (
    !pairText && endIndex < startIndex ? orderedNames.reverse() : orderedNames
  ).map((name) => literals.get(name ?? ''));
  if (
    start?.kind !== 'vector' ||
    end?.kind !== 'vector' ||
    start === end ||
    formatSize(start.rows) !== formatSize(end.rows)
  )
    return null;
  if (
    !hasOnlyOperands(
      text.replace(pairText, '').replace(MAGNITUDE_REQUEST, GAP).replace(POINT_WORDS, GAP),
      operands,
    )
  )
    return null;

  const derivation = new Derivation(problem.learner);
  const differences = mapEntries(end.rows, (entry, _row, column) =>
    createDifference(entry, getEntry(start.rows, 0, column)),
  );
  const { rows } = addEntrySteps(
    derivation,
    { kind: 'vector', rows: differences },
    { text: VECTOR_GEOMETRY_TEXT.subtractPoints },
  );
  const answer = createVectorAnswer(rows.flat(), problem);
  if (!MAGNITUDE_REQUEST.test(text)) return { derivation, topicIds: ['vectors'], answer };
  const magnitude = createLineAnswer(
    findMagnitude(derivation, rows.flat()),
    problem.learner.language,
  );
  return { derivation, topicIds: ['vectors'], answer: joinAnswers([answer, magnitude]) };
}

const COMPONENT_REQUEST =
  /(?:component|coordinate) form|forma de componentes|componentes del vector|向量的坐标|घटक रूप/i;
const MAGNITUDE =
  /(?:(?:‖|\|+) ?[a-z] ?(?:‖|\|+) ?=|(?:magnitude|length|modulo)(?: of| is)?|模为|परिमाण) ?(?<value>[\d√(][\d./√()]*?)(?=\.?(?:[ ,;]|$))/i;
const ANGLE = String.raw`-?[\d.]+°|-?\(?\d*π(?:/\d+)?\)?(?:/\d+)?`;
const DIRECTION = new RegExp(
  String.raw`(?:θ ?=|direction(?: angle)?(?: of| is)?|angulo(?: de)?|方向角为|दिशा कोण) ?(?<value>${ANGLE})|makes an? (?:angle of )?(?<axisValue>${ANGLE})(?: angle)? with the positive x-axis`,
  'i',
);
const POLAR_WORDS =
  /(?:using )?the information given about its magnitude and direction|magnitude and direction|(?:when drawn )?in standard position|lies in quadrant i(?= )|approximate|approximations|\b(?:[avu]|un|has|exact)\b/gi;

/** Writes the vector with a given magnitude and direction angle in components. */
export function resolveVector(problem: Problem): MethodResult | null {
  const { decimalPlaces, learner } = problem;
  if (!COMPONENT_REQUEST.test(problem.text)) return null;
  const text = problem.text.replace(/\\vec\{([a-z])\}/g, '$1');
  const [magnitudeMatch, directionMatch] = [MAGNITUDE.exec(text), DIRECTION.exec(text)];
  if (!magnitudeMatch || !directionMatch) return null;
  const remainder = text
    .replace(MAGNITUDE, GAP)
    .replace(DIRECTION, GAP)
    .replace(COMPONENT_REQUEST, GAP)
    .replace(POLAR_WORDS, GAP);
  if (!hasOnlyOperands(remainder, { names: new Map() })) return null;
  const magnitude = parseCapture(magnitudeMatch.groups?.value);
  const angle = parseCapture(directionMatch.groups?.value ?? directionMatch.groups?.axisValue);

  const derivation = new Derivation(learner);
  const products = (['cos', 'sin'] as const).map((name) =>
    createProduct([magnitude, createCall(name, angle)]),
  );
  derivation.addStep({
    markup: formatArrayTex('vector', [products]),
    text: VECTOR_GEOMETRY_TEXT.resolveComponents,
  });
  const exactComponents = products.map((product) => simplifyExpression(product));
  const isExact =
    decimalPlaces === null &&
    !exactComponents.some((component) => containsNode(component, ({ kind }) => kind === 'call'));
  const components = isExact
    ? exactComponents
    : products.map((product) => roundExpression(product, decimalPlaces ?? 2));
  derivation.addStep({
    markup: `${isExact ? '' : '\\approx '}\\highlight{${formatArrayTex('vector', [components])}}`,
    claim: {
      kind: 'and',
      parts: products.map((product, index) =>
        createRelation(product, isExact ? '=' : '≈', components[index] ?? product),
      ),
    },
    text: MATRIX_TEXT.calculateEntries,
  });
  return {
    derivation,
    topicIds: ['vectors'],
    answer: { ...createVectorAnswer(components, problem), isRounded: true },
  };
}
