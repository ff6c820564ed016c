import { containsNode, containsVariable, getNodes, isNumber } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { REWRITE } from '../expressions/instructions';
import { parseNamedExpression } from '../expressions/parse-operands';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { addTermwiseDivision } from '../polynomials/division-method';
import { isRoot } from './radicand';

const SURD_FORM =
  /(?:in|into) the form (?<rational>[a-z] ?[-+] ?)?[a-z] ?(?:√|sqrt) ?\(?(?<radicand>\d+|[a-z])\)?/i;
/** The conditions on the letters of the form, which a simplified result meets. */
const LETTER_CONDITIONS =
  /,? where [a-z](?:(?:,| and) [a-z])* (?:is an? |are )(?:positive )?(?:integers?|rational(?: numbers?)?|whole numbers?)/i;

const readProse = createProseReader([REWRITE]);

/** "Write √50 + √18 in the form k√2" and "Express (2 + √3)² in the form a + b√3". */
export function writeInSurdForm(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const form = SURD_FORM.exec(text)?.groups;
  if (!form) return null;
  const line = parseNamedExpression(
    getOnlyFragment(readProse(text.replace(LETTER_CONDITIONS, '').replace(SURD_FORM, ';'))),
  );
  if (containsVariable(line)) return null;
  const derivation = new Derivation(problem.learner, line);
  simplifyAlgebraically(derivation);
  const fraction = getCurrentExpression(derivation);
  if (fraction.kind === 'quotient' && fraction.numerator.kind === 'sum')
    addTermwiseDivision(derivation, fraction);
  const result = getCurrentExpression(derivation);
  const [root, ...otherRoots] = getNodes(result).filter(isRoot);
  const radicand = Number(form.radicand);
  const hasRadicand =
    root?.index === 2 && (Number.isNaN(radicand) || isNumber(root.radicand, radicand));
  const hasShape =
    form.rational !== undefined || !containsNode(result, ({ kind }) => kind === 'sum');
  return hasRadicand && hasShape && otherRoots.length === 0
    ? { derivation, topicIds: ['radical-expressions'] }
    : null;
}
