import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getVariables, replaceNodes } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { parseCapture } from '../core/template';
import { evaluateFunctions } from './function-values';
import { FUNCTION_CALL, readGivens, type Givens } from './read-givens';
import { addEvaluation } from './substitution';

const EVALUATION_CUE =
  /evalu|\b(?:when|if|for|at|given|where|use|using|cuando|para|si)\b|当|其中|已知|若|यदि|जब|पर|के लिए/i;
const SPOKEN_ASSIGNMENT = /(?<=\b(?:when|if|and) )([a-z]) is (?=-?\d)/gi;
const SOLVING_CUE = /solve|resuelv|解|हल/i;

/** Returns the one expression to evaluate: a target, or the formula that a target names. */
function getEvaluatedExpression({ targets, formulas, values }: Givens): Expression | null {
  // "For the given value of y" names a variable that already has a value.
  const [target, ...otherTargets] = targets.filter((text) => !values.has(text));
  const [formula, ...otherFormulas] = formulas;
  if (otherTargets.length + otherFormulas.length > 0) return null;
  if (formula) return (target ?? formula[0]) === formula[0] ? formula[1] : null;
  return target ? parseCapture(target) : null;
}

function evaluateAtValues(givens: Givens, { learner }: Problem): MethodResult | null {
  const written = getEvaluatedExpression(givens);
  // With a given value, "e" and "i" are ordinary variables.
  const expression =
    written &&
    replaceNodes(written, (node) =>
      node.kind === 'constant' && givens.values.has(node.name) ? createVariable(node.name) : null,
    );
  const variables = expression ? getVariables(expression) : [];
  if (!expression || variables.length === 0 || !variables.every((name) => givens.values.has(name)))
    return null;
  if (givens.targets.some((target) => FUNCTION_CALL.test(target))) return null;
  const values = new Map([...givens.values].filter(([name]) => variables.includes(name)));
  const assignments = [...values].map(([name, value]) =>
    createEquation(createVariable(name), value),
  );
  const derivation = new Derivation(learner);
  addEvaluation(derivation, {
    expression,
    values,
    text: EXPRESSION_TEXT.substituteValues,
    parameters: {
      assignments: assignments.map((line) => formatText(line, learner.language)).join('; '),
    },
  });
  const problemMarkup = [expression, ...assignments]
    .map((line) => formatTex(line, [], learner.language))
    .join(',\\quad ');
  return { derivation, topicIds: ['evaluating-expressions'], problemMarkup };
}

/** Evaluates an expression at given values, or an expression in given functions. */
export function evaluateGivens(problem: Problem): MethodResult | null {
  const text = problem.text.replace(SPOKEN_ASSIGNMENT, '$1 = ');
  if (!text.includes('=') || SOLVING_CUE.test(problem.sourceText)) return null;
  const givens = readGivens(text);
  if (!givens) return null;
  if (givens.functions.size > 0) return evaluateFunctions(givens, problem);
  const isSystem = givens.targets.length === 0 && !EVALUATION_CUE.test(problem.sourceText);
  return isSystem ? null : evaluateAtValues(givens, problem);
}
