import { MAPPING_TEXT } from '../../locales/functions/mappings';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsVariable, getChildren, getVariables, replaceNodes } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { formatCallTex, joinFindings } from './finding';

const COMPOSITION =
  /(?:[a-z]\(x\) ?= ?)?(?:f\(g\(x\)\)|\(f ?[∘o] ?g\) ?\(x\)|f ?∘ ?g)(?: ?= ?[a-z]\(x\)(?! ?=))?/i;
const FUNCTION_PAIR = /\bf(?:\(x\))? and g(?:\(x\))?/i;
const CUE =
  /as (?:a|the) composition of (?:2|two)|(?:find|determine) (?:2 |two )?functions f|decompose/i;

const readProse = createProseReader([
  createInstruction(
    `decompose, composition, composition of 2, 2 functions, expressed, written, such that, so that, nontrivial, non-identity,
     answers may vary, there are many correct answers`,
  ),
]);

/** Lists the operations below `node` that hold every occurrence of the variable, from the outside in. */
function listInnerOperations(node: Expression): Expression[] {
  const [child, ...others] = getChildren(node).filter((part) => containsVariable(part));
  return child && others.length === 0 && child.kind !== 'variable'
    ? [child, ...listInnerOperations(child)]
    : [];
}

/** Writes h(x) as f(g(x)), with the innermost bracket as g. Other answers are possible. */
export function decomposeFunction(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text) || !(COMPOSITION.test(text) || /composition/i.test(text))) return null;
  const { fragments, ...prose } = readProse(
    text.replace(COMPOSITION, ';').replace(FUNCTION_PAIR, ';'),
  );
  const definition = getOnlyFragment({
    ...prose,
    fragments: fragments.filter(({ length }) => length > 1),
  });
  const expression = parseCapture(/^(?:[a-eh-zA-Z]\(x\) ?)?=(.+)$/.exec(definition ?? '')?.[1]);
  const operations = listInnerOperations(expression);
  const inner = operations.findLast(({ kind }) => kind === 'sum') ?? operations.at(-1);
  if (!inner || getVariables(expression).join() !== 'x') return null;
  const input = createVariable('x');
  const outer = replaceNodes(expression, (node) => (node === inner ? input : null));
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    markup: `${formatCallTex('g', input)} = ${formatTex(inner)}`,
    text: MAPPING_TEXT.pickInnerFunction,
    parameters: { inner },
  });
  derivation.addStep({
    markup: `${formatCallTex('f', input)} = ${formatTex(outer)}`,
    claim: createEquation(
      replaceNodes(outer, (node) => (node === input ? inner : null)),
      expression,
    ),
    text: MAPPING_TEXT.writeOuterFunction,
    parameters: { inner },
  });
  const { language } = problem.learner;
  const findings = [
    { label: 'f(x)', ...createLineAnswer(outer, language) },
    { label: 'g(x)', ...createLineAnswer(inner, language) },
  ];
  return { derivation, topicIds: ['functions'], answer: joinFindings(findings, ' = ') };
}
