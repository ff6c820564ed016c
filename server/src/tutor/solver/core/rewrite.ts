import type { Expression, Line } from '../../math/expression';
import {
  containsVariable,
  getChildren,
  isDivision,
  isStatement,
  mapChildren,
} from '../../math/tree';
import type { Derivation, NoteStep, StepContent } from './derivation';

/** One step on one node. `changedNodes` defaults to `result`. */
export interface Rewrite extends StepContent {
  result: Expression;
}

export interface RuleContext {
  parent: Line | null;
  derivation: Pick<Derivation, 'learner' | 'line' | 'prefersDecimals' | 'createNumeral'>;
}

/** Successive forms of the same node, with any side calculations between them. */
export type RuleSteps = (Rewrite | NoteStep)[];

/** A pure function that returns the steps for `node`, or null when it does not apply. */
export type Rule = (node: Expression, context: RuleContext) => RuleSteps | null;

interface Match {
  /** Child indexes from the line down to the matched node. */
  path: number[];
  steps: RuleSteps;
}

/** Gives `rules` equal priority, so that the leftmost operation goes first. */
export function combineRules(...rules: Rule[]): Rule {
  return (node, context) => {
    for (const rule of rules) {
      const steps = rule(node, context);
      if (steps) return steps;
    }
    return null;
  };
}

function isOperation(node: Expression): boolean {
  return node.kind === 'product' ? node.notation !== 'implicit' : isDivision(node);
}

/** Tests whether brackets, a fraction bar or a radical make `child` a unit that is worked first. */
function isGrouped(parent: Line, child: Expression, index: number): boolean {
  if (isStatement(parent)) return false;
  if (child.kind === 'sum') return true;
  if (parent.kind === 'sum' || parent.kind === 'negation') return false;
  const isChain = parent.kind === 'product' || isOperation(parent);
  return isChain ? index > 0 && isOperation(child) : true;
}

function findInGroups(
  node: Line,
  rules: readonly Rule[],
  derivation: RuleContext['derivation'],
): Match | null {
  for (const [index, child] of getChildren(node).entries()) {
    const match = isGrouped(node, child, index)
      ? findMatch(child, rules, { parent: node, derivation })
      : findInGroups(child, rules, derivation);
    if (match) return { path: [index, ...match.path], steps: match.steps };
  }
  return null;
}

interface Candidate {
  node: Expression;
  path: number[];
  context: RuleContext;
}

/** Lists the nodes outside groups, children first and left to right. */
function collectCandidates(node: Line, path: number[], context: RuleContext): Candidate[] {
  const childContext = { parent: node, derivation: context.derivation };
  const candidates = getChildren(node).flatMap((child, index) =>
    isGrouped(node, child, index) ? [] : collectCandidates(child, [...path, index], childContext),
  );
  if (!isStatement(node)) candidates.push({ node, path, context });
  return candidates;
}

function findMatch(root: Line, rules: readonly Rule[], context: RuleContext): Match | null {
  const groupMatch = findInGroups(root, rules, context.derivation);
  if (groupMatch) return groupMatch;
  const candidates = collectCandidates(root, [], context);
  for (const rule of rules) {
    for (const candidate of candidates) {
      const steps = rule(candidate.node, candidate.context);
      if (steps) return { path: candidate.path, steps };
    }
  }
  return null;
}

/** A term that becomes a sum joins the enclosing sum. In arithmetic, "5 + 2(-3)" gives "5 + (-6)". */
function replaceTerm(terms: Expression[], index: number, replacement: Expression): Expression[] {
  const original = terms[index];
  if (replacement.kind === 'sum' && original?.kind !== 'sum') {
    return terms.toSpliced(index, 1, ...replacement.terms);
  }
  const isNewSign = index > 0 && replacement.kind === 'negation' && original?.kind !== 'negation';
  return isNewSign && !terms.some((term) => containsVariable(term))
    ? terms.with(index, { ...replacement, isParenthesized: true })
    : terms.with(index, replacement);
}

function replaceAtPath(node: Line, [index, ...rest]: number[], replacement: Expression): Line {
  if (index === undefined) return replacement;
  if (node.kind === 'sum' && rest.length === 0) {
    return { kind: 'sum', terms: replaceTerm(node.terms, index, replacement) };
  }
  let childIndex = 0;
  return mapChildren(node, (child) =>
    childIndex++ === index ? (replaceAtPath(child, rest, replacement) as Expression) : child,
  );
}

/** A sum may be spliced and a negation copied, so their parts are highlighted too. */
function getDefaultChangedNodes(result: Expression): Expression[] {
  if (result.kind === 'sum') return result.terms;
  return result.kind === 'negation' ? [result, result.operand] : [result];
}

/** Applies the first rule that matches, innermost brackets first. Returns false when none does. */
export function applyFirstRule(derivation: Derivation, rules: readonly Rule[]): boolean {
  const { line } = derivation;
  const match = findMatch(line, rules, { parent: null, derivation });
  if (!match) return false;
  for (const step of match.steps) {
    if ('result' in step) {
      const { result, changedNodes = getDefaultChangedNodes(result), ...content } = step;
      derivation.addStep({
        ...content,
        changedNodes,
        line: replaceAtPath(line, match.path, result),
      });
    } else derivation.addStep(step);
  }
  return true;
}

/** Rewrites the current line until no rule matches. Earlier rules have priority. */
export function applyRules(derivation: Derivation, rules: readonly Rule[]): void {
  while (applyFirstRule(derivation, rules));
}

/** Places each result of `steps`, which concern a part of a node, into the whole node. */
export function embedSteps(steps: RuleSteps, embed: (result: Expression) => Expression): RuleSteps {
  return steps.map((step) =>
    'result' in step
      ? { changedNodes: getDefaultChangedNodes(step.result), ...step, result: embed(step.result) }
      : step,
  );
}
