import { createVariable } from '../../../math/builders';
import type { Expression, Line, Statement } from '../../../math/expression';
import { containsNode, getVariables, replaceNodes } from '../../../math/tree';
import { hasOnlyEquations } from '../../../verifier/line-features';
import { ProseRequest, type ProseToken } from './prose-request';

const LETTERS = ['e', 'i'];

function isLetter(node: Line, letter: string): boolean {
  return node.kind === 'constant' && node.name === letter;
}

/** Tests that `letter` is named as the unknown, or that the statements have too few variables without it. */
function isUnknown<Tag extends string>(request: ProseRequest<Tag>, letter: string): boolean {
  const line: Statement = { kind: 'and', parts: request.statements };
  const isBase = containsNode(
    line,
    (node) => (node.kind === 'power' || node.kind === 'logarithm') && isLetter(node.base, letter),
  );
  if (isBase || !containsNode(line, (node) => isLetter(node, letter))) return false;
  const isNamed = request
    .getOperands('expression')
    .some(({ expression }) => isLetter(expression, letter));
  const variableCount = getVariables(line).length;
  return (
    isNamed ||
    (variableCount < request.statements.length && (variableCount === 0 || hasOnlyEquations(line)))
  );
}

/** In "3i + 1 > 7" and "e/4 = h for e", the letter is a variable and not a constant. */
export function readConstantsAsUnknowns<Tag extends string>(
  request: ProseRequest<Tag>,
): ProseRequest<Tag> {
  const name = LETTERS.find((letter) => isUnknown(request, letter));
  if (!name) return request;
  const replaceLetter = (node: Expression): Expression | null =>
    isLetter(node, name) ? createVariable(name) : null;
  return new ProseRequest(
    request.tokens.map((token): ProseToken<Tag> => {
      if (token.kind === 'statement')
        return { ...token, statement: replaceNodes(token.statement, replaceLetter) };
      return token.kind === 'expression' && isLetter(token.expression, name)
        ? { kind: 'variable', name }
        : token;
    }),
  );
}
