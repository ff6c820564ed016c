import type { RuleText } from '../../locales/rule-text';
import { POLAR_TEXT } from '../../locales/trigonometry/polar';
import { createEquation, createProduct, createQuotient, createRoot } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { containsNode, containsVariable, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createListAnswer, formatListTex, getCurrentExpression } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { writePower } from '../polynomials/polynomial-tree';
import { splitComplexNumber } from '../radicals/complex-parts-method';
import { isImaginaryUnit } from '../radicals/radicand';
import { simplifyExpression } from '../symbolic/simplify';
import { getCoterminalAngle, readAngle, writeAngle, type Angle } from './angle';
import {
  POLAR_WORDS,
  TO_POLAR,
  TO_RECTANGULAR,
  convertToPolar,
  convertToRectangular,
  writeComplexNumber,
  writePolarNumber,
} from './polar-forms';

interface PolarNumber {
  radius: Expression;
  angle: Angle;
}

const RADIUS = String.raw`((?:(?:\d+(?:[./]\d+)?|√\d+)(?!\d)|(?:√|sqrt)\(\d+\)|\(\d+/\d+\)){0,3}) ?\*? ?`;
/** An angle in parentheses that nest up to three deep, or a bare one such as π/4. */
const CIS_ANGLE = String.raw`(\((?:[^()]|\((?:[^()]|\([^()]*\))*\))+\)|[\d.π/°]+)`;
const POLAR_LITERAL = new RegExp(
  String.raw`${RADIUS}(?:cis ?${CIS_ANGLE}|\( ?cos ?([^=;,]+?) ?\+ ?i ?\*? ?s[ie]n ?\3 ?\))`,
  'g',
);
/** The variables that stand for the polar numbers of the text while it is parsed. */
const LITERAL_NAMES = ['P', 'Q', 'R'];
const ROOT_INDEXES: Record<string, number> = {
  square: 2,
  cube: 3,
  fourth: 4,
  '4th': 4,
  fifth: 5,
  '5th': 5,
  sixth: 6,
  '6th': 6,
};
const ROOT_REQUEST = new RegExp(
  String.raw`(?:\b\d )?(?:complex )?\b(${Object.keys(ROOT_INDEXES).join('|')}) roots of`,
  'i',
);
const CUE =
  /cis|moivre|polar|trigonometric form|complex .*roots|\d (?:cube|fourth|fifth|sixth) roots of|roots of (?:unity|z\b|-?i\b|.*[-+\d ]i\b)|\+ ?i ?\*? ?s[ie]n/i;
const OTHER_REQUEST = /equation|coordinate|(?:polar|trigonometric) forms? of/i;
const PRINCIPAL_ARGUMENT = createInstruction('principal argument');
const PRINCIPAL_RANGE_END = 180;

const readProse = createProseReader([
  POLAR_WORDS,
  PRINCIPAL_ARGUMENT,
  createInstruction(
    `de moivre's theorem, demoivre's theorem, de moivre’s theorem, demoivre’s theorem, de moivre, root, roots, product,
     quotient, multiply, divide, leave, teorema de moivre, 棣莫弗定理`,
  ),
]);

function createPolarNumber(radius: Expression, angle: Expression): PolarNumber {
  assertSupported(evaluateNumeric(radius) > 0, 'a positive radius');
  return {
    radius,
    angle: requireValue(readAngle(angle), 'a rational number of degrees'),
  };
}

function writeNumber({ radius, angle }: PolarNumber): Expression {
  return writePolarNumber([radius, writeAngle(angle)]);
}

/** Evaluates products, quotients and integer powers of complex numbers in polar form. */
class PolarEvaluator {
  readonly literals = new Map<string, PolarNumber>();
  readonly definitions = new Map<string, Expression>();

  constructor(private readonly derivation: Derivation) {}

  /** Replaces each polar number of `text` with a variable. */
  extractLiterals(text: string): string {
    return text.replace(
      POLAR_LITERAL,
      (_match, radius: string, cisAngle?: string, cosineAngle?: string) => {
        const name = requireValue(
          LITERAL_NAMES[this.literals.size],
          `at most ${LITERAL_NAMES.length} polar numbers`,
        );
        this.literals.set(
          name,
          createPolarNumber(parseCapture(radius || '1'), parseCapture(cisAngle ?? cosineAngle)),
        );
        return `(${name})`;
      },
    );
  }

  evaluate(node: Expression): PolarNumber {
    if (node.kind === 'variable') {
      const definition = this.definitions.get(node.name);
      // Deleting the definition stops the recursion of a circular one.
      this.definitions.delete(node.name);
      if (definition) this.literals.set(node.name, this.evaluate(definition));
      return requireValue(this.literals.get(node.name), `a definition of ${node.name}`);
    }
    const exponent = node.kind === 'power' ? readNumeral(node.exponent) : null;
    if (node.kind === 'power' && exponent?.form === 'integer') {
      const base = this.evaluate(node.base);
      const { radius, angle } = base;
      const power = writePower(radius, exponent.value.valueOf());
      return this.addResult(
        writePower(writeNumber(base), exponent.value.valueOf()),
        power,
        { ...angle, degrees: angle.degrees.mul(exponent.value) },
        POLAR_TEXT.raiseNumber,
      );
    }
    if (node.kind === 'quotient') {
      const [top, bottom] = [this.evaluate(node.numerator), this.evaluate(node.denominator)];
      const angle = { ...top.angle, degrees: top.angle.degrees.sub(bottom.angle.degrees) };
      return this.addResult(
        createQuotient(writeNumber(top), writeNumber(bottom)),
        createQuotient(top.radius, bottom.radius),
        angle,
        POLAR_TEXT.divideNumbers,
      );
    }
    if (node.kind !== 'product' || !containsVariable(node)) return this.convertNumber(node);
    return node.factors
      .map((factor) => this.evaluate(factor))
      .reduce((first, second) => {
        const angle = { ...second.angle, degrees: first.angle.degrees.add(second.angle.degrees) };
        return this.addResult(
          createProduct([first, second].map(writeNumber), 'dot'),
          createProduct([first.radius, second.radius], 'dot'),
          angle,
          POLAR_TEXT.multiplyNumbers,
        );
      });
  }

  listRoots(number: PolarNumber, index: number): PolarNumber[] {
    const radius = simplifyExpression(createRoot(number.radius, index));
    const { degrees, unit } = getCoterminalAngle(number.angle);
    const roots = Array.from({ length: index }, (_item, turnCount) => ({
      radius,
      angle: { unit, degrees: degrees.add(360 * turnCount).div(index) },
    }));
    this.derivation.addStep({
      markup: formatListTex(roots.map(writeNumber)),
      claim: {
        kind: 'and',
        parts: roots.map((root) =>
          createEquation(writePower(writeNumber(root), index), writeNumber(number)),
        ),
      },
      text: POLAR_TEXT.listRoots,
      parameters: { index, radius },
    });
    return roots;
  }

  private convertNumber(node: Expression): PolarNumber {
    assertSupported(!containsVariable(node), 'a product, a quotient or an integer power');
    const work = new Derivation(this.derivation.learner, node);
    simplifyAlgebraically(work);
    const polar = convertToPolar(
      this.derivation,
      splitComplexNumber(getCurrentExpression(work)),
      false,
    );
    return createPolarNumber(...requireValue(polar, 'a non-zero number'));
  }

  private addResult(
    operation: Expression,
    radius: Expression,
    angle: Angle,
    text: RuleText,
  ): PolarNumber {
    const result = { radius: simplifyExpression(radius), angle: getCoterminalAngle(angle) };
    const markup = `${formatTex(writeNumber({ radius, angle }))} = ${formatTex(writeNumber(result))}`;
    this.derivation.addStep({
      markup,
      claim: createEquation(operation, writeNumber(result)),
      text,
    });
    return result;
  }
}

/** Stores each "z = ..." and returns the expression that is asked for: the only other one, or the only number. */
function readTarget(fragments: string[], { definitions }: PolarEvaluator): Expression {
  const targets: Expression[] = [];
  for (const line of fragments.map(tryParseLine)) {
    if (line?.kind === 'relation' && line.operator === '=' && line.left.kind === 'variable')
      definitions.set(line.left.name, line.right);
    else targets.push(requireValue(line && !isStatement(line) ? line : null, 'an expression'));
  }
  const [target, ...others] = targets.length > 0 ? targets : definitions.values();
  return requireValue(others.length === 0 ? target : null, 'exactly one target');
}

function reduceToPrincipalArgument({ radius, angle }: PolarNumber): PolarNumber {
  const { degrees } = angle;
  return {
    radius,
    angle: { ...angle, degrees: degrees.gt(PRINCIPAL_RANGE_END) ? degrees.sub(360) : degrees },
  };
}

/** Multiplies, divides, raises or takes all the roots of complex numbers in polar form. */
export function computeInPolarForm(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text) || OTHER_REQUEST.test(text)) return null;
  const derivation = new Derivation(problem.learner);
  const evaluator = new PolarEvaluator(derivation);
  const prose = readProse(
    evaluator.extractLiterals(text.replace(ROOT_REQUEST, ';').replace('unity', '1')),
  );
  const isPolarGiven = evaluator.literals.size > 0;
  const target = readTarget(prose.fragments, evaluator);
  const namedIndex = ROOT_INDEXES[ROOT_REQUEST.exec(text)?.[1]?.toLowerCase() ?? ''];
  const isRoot = target.kind === 'root' && !namedIndex;
  if (!namedIndex && !['root', 'power', 'product', 'quotient'].includes(target.kind)) return null;
  // A real number such as √2 or π/4 has no operation to carry out.
  if (!namedIndex && !containsVariable(target) && !containsNode(target, isImaginaryUnit))
    return null;
  const number = evaluator.evaluate(isRoot ? target.radicand : target);
  const index = isRoot ? target.index : namedIndex;
  const results = (index ? evaluator.listRoots(number, index) : [number]).map((result) =>
    prose.hasInstruction(PRINCIPAL_ARGUMENT) ? reduceToPrincipalArgument(result) : result,
  );
  const isRectangular = TO_RECTANGULAR.test(text) || !(isPolarGiven || TO_POLAR.test(text));
  const items = results.map((result) =>
    isRectangular
      ? writeComplexNumber(
          ...convertToRectangular(derivation, [result.radius, writeAngle(result.angle)], problem),
        )
      : writeNumber(result),
  );
  const answer = { ...createListAnswer(items, problem.learner.language), isRounded: true };
  return { derivation, topicIds: ['complex-numbers'], answer };
}
