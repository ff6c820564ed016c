import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables, replaceNodes } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { LOWEST_TERMS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { removeAssumptions } from '../core/read-assumptions';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { joinFindings } from '../functions/finding';
import { FUNCTION_CALL, GIVEN_WORDS, readGivens, type Givens } from './read-givens';
import { addEvaluation, createValueAnswer } from './substitution';

const EVALUATION_CUE =
  /evalu|\b(?:when|if|for|at|given|where|use|using|cuando|para|si)\b|当|其中|已知|若|यदि|जब|पर|के लिए/i;
const SPOKEN_ASSIGNMENT = /(?<=\b(?:when|if|and) )([a-z]) is (?=-?\d)/gi;
const SOLVING_CUE = /solv|solution|check|verify|resuelv|soluci|comprueb|解|检验|हल/i;

const readProse = createProseReader([GIVEN_WORDS, LOWEST_TERMS]);

/** Returns the expressions to evaluate: the targets, or the one formula. */
function getEvaluatedExpressions({ targets, formulas, values }: Givens): Expression[] {
  // "For the given value of y" names a variable that already has a value.
  const texts = targets.filter((text) => !values.has(text));
  const [formula, ...otherFormulas] = formulas;
  if (!formula) return texts.map(parseCapture);
  return otherFormulas.length === 0 && texts.every((text) => text === formula[0])
    ? [formula[1]]
    : [];
}

function evaluateAtValues(givens: Givens, problem: Problem): MethodResult | null {
  const { language } = problem.learner;
  // With a given value, "e" and "i" are ordinary variables.
  const expressions = getEvaluatedExpressions(givens).map((written) =>
    replaceNodes(written, (node) =>
      node.kind === 'constant' && givens.values.has(node.name) ? createVariable(node.name) : null,
    ),
  );
  const isDetermined = (expression: Expression): boolean =>
    containsVariable(expression) &&
    getVariables(expression).every((name) => givens.values.has(name));
  if (expressions.length === 0 || !expressions.every(isDetermined)) return null;
  if (givens.targets.some((target) => FUNCTION_CALL.test(target))) return null;
  const values = new Map(
    [...givens.values].filter(([name]) =>
      expressions.some((expression) => containsVariable(expression, name)),
    ),
  );
  const assignments = [...values].map(([name, value]) =>
    createEquation(createVariable(name), value),
  );
  const derivation = new Derivation(problem.learner);
  const findings = expressions.map((expression) => {
    addEvaluation(derivation, {
      expression,
      values,
      text: EXPRESSION_TEXT.substituteValues,
      parameters: { assignments: assignments.map((line) => formatText(line, language)).join('; ') },
    });
    return { label: formatText(expression), ...createValueAnswer(derivation, problem) };
  });
  const problemMarkup = [...expressions, ...assignments]
    .map((line) => formatTex(line, [], language))
    .join(',\\quad ');
  return {
    derivation,
    topicIds: ['evaluating-expressions'],
    problemMarkup,
    answer: joinFindings(findings, ' = '),
  };
}

/** Evaluates an expression at given values. */
export function evaluateGivens(problem: Problem): MethodResult | null {
  const text = getProseText(problem).replace(SPOKEN_ASSIGNMENT, '$1 = ');
  if (!text.includes('=') || SOLVING_CUE.test(text)) return null;
  const givens = readGivens(readProse(removeAssumptions(text)).fragments);
  if (!givens || givens.functions.size > 0) return null;
  const isSystem = givens.targets.length === 0 && !EVALUATION_CUE.test(text);
  return isSystem ? null : evaluateAtValues(givens, problem);
}
