import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import { CALCULUS_ANSWERS } from '../../../locales/calculus/prompts';
import type { Expression, LimitNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { containsVariable, getVariables } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause, RequestText } from '../../core/request-text';
import { parseCapture } from '../../core/template';
import { hasCalculusOperation } from '../expressions';
import { getMathFragment, parseFunction, VALUE } from '../read-function';
import {
  getApproaches,
  getBehavior,
  getInfinitySign,
  isDefinedNearby,
  isInfinite,
} from './behavior';
import { deriveLimit, LIMIT_RULES } from './derive-limit';
import { applyLHopitalRule } from './indeterminate-forms';

const HAS_KEYWORD = /lim|极限|सीमा/i;
const KEYWORD = compileClause(
  String.raw`limits?|límites?|lim(?!\s*_?\s*\(\s*[a-zθ]\s*->)|极限|सीमा`,
);
const REMARK = compileClause(
  '(?:the )?limit laws?|direct substitution|algebraically|by factoring|or explain why the limit does not exist',
  'or (?:show|state) that it does not exist|if (?:a|the) limit does not exist, explain why|algebraic techniques',
  String.raw`justify each step by indicating the appropriate limit law\(s\)|in each step, indicate the limit law applied`,
  'to show that each limit leads to the indeterminate form 0/0|squeeze theorem|one-sided',
  'use a (?:graphing )?calculator to graph the functions? [fgh(x), and]+(?=[.:])',
  "with either l'?h[oô]s?pital'?s rule or previously learned methods",
);
const L_HOPITAL = compileClause(
  "(?:regla de )?l'? ?h[oô]s?pital(?:'?s)?(?: rule)?|洛必达(?:法则)?|(?:एल[- ]?हॉस्पिटल|लोपिटल) नियम",
);
const TARGET = String.raw`(?<target>${VALUE}|(?:negative |minus |positive |menos |[-+负正])? ?(?:infinity|inf|infinito|无穷大?|अनंत))`;
const APPROACH = compileClause(
  String.raw`(?:as |when |cuando |当|जब )?(?<variable>[a-zθ]) ?(?:->|approaches|tends to|goes to|tiende al?|趋近?于|趋向于?) ?${TARGET}` +
    String.raw`(?:(?<sign>[-+])(?=[\s,]|$))?(?: (?:from the|por la) (?<side>left|right|izquierda|derecha))?时?`,
);

/** Reads "limit of ... as x approaches 3" and "lim x->3 ...". */
function readLimitInWords(request: RequestText): LimitNode | null {
  const { variable, target: targetText, sign, side } = request.takeClause(APPROACH) ?? {};
  const fragment = getMathFragment(request);
  if (!variable || !targetText || !fragment) return null;
  const { expression, parameter = variable } = parseFunction(fragment);
  if (parameter !== variable) return null;
  const isInfinity = /inf|无穷|अनंत/i.test(targetText);
  const infinityText = /^(?:neg|minus|menos|-|负)/i.test(targetText) ? '-∞' : '∞';
  const [, position, raisedSign] = /^(.*?)(?:\^\(?([-+])?\)?)?$/.exec(targetText) ?? [];
  const sideText = raisedSign ?? sign ?? side;
  return {
    kind: 'limit',
    operand: expression,
    variable,
    target: parseCapture(isInfinity ? infinityText : position),
    side: sideText === undefined ? undefined : /^[-li]/i.test(sideText) ? 'left' : 'right',
  };
}

function readLimit(request: RequestText, text: string): LimitNode | null {
  request.takeClauses(KEYWORD);
  if (!/lim\s*_?\s*\(\s*[a-zθ]\s*->/i.test(text)) return readLimitInWords(request);
  const fragment = getMathFragment(request);
  const limit =
    fragment === null ? null : parseCapture(fragment.replace(/(?<=-> ?[-+]?)inf(?:inity)?/i, '∞'));
  return limit?.kind === 'limit' ? limit : null;
}

function addGraph(
  derivation: Derivation,
  { operand, variable, target }: LimitNode,
  value: Expression | null,
): void {
  const [x, y] = [evaluateNumeric(target), value ? evaluateNumeric(value) : NaN];
  const isOpen = Number.isNaN(evaluateNumeric(operand, { [variable]: x }));
  const lastStep = derivation.steps.at(-1);
  if (!lastStep || !Number.isFinite(x)) return;
  const markers = Number.isFinite(y) ? [{ x, y, label: '', isOpen }] : [];
  lastStep.diagram = createFunctionGraph({
    variable,
    curves: [{ expression: operand }],
    markers,
    domain: { from: x - 3, to: x + 3 },
  });
}

/** Tests for a sine or cosine whose angle grows without bound. */
function isOscillating(limit: LimitNode): boolean {
  const { operand } = limit;
  if (operand.kind !== 'call' || (operand.name !== 'sin' && operand.name !== 'cos')) return false;
  return getApproaches(limit).every((approach) =>
    isInfinite(getBehavior(operand.argument, approach)),
  );
}

export function solveLimitProblem({ text, learner }: Problem): MethodResult | null {
  if (!HAS_KEYWORD.test(text)) return null;
  const request = new RequestText(text);
  request.takeClauses(REMARK);
  const usesLHopital = request.takeClauses(L_HOPITAL);
  const limit = readLimit(request, text);
  if (
    !limit ||
    hasCalculusOperation(limit.operand) ||
    containsVariable(limit.target, limit.variable)
  )
    return null;
  const hasParameter = getVariables(limit).some((name) => name !== limit.variable);
  // A sequence in n takes only whole values, so sin(πn) does not oscillate.
  const isSequence = /^[nk]$/.test(limit.variable) && getInfinitySign(limit.target) !== 0;
  if (
    !hasParameter &&
    !getApproaches(limit).every((approach) => isDefinedNearby(limit.operand, approach))
  )
    return null;

  const derivation = new Derivation(learner, limit);
  let value: Expression | null = null;
  if (isOscillating(limit) && !isSequence) {
    derivation.addStep({
      text: LIMIT_TEXT.oscillate,
      markup: `-1 \\le ${formatTex(limit.operand)} \\le 1`,
    });
  } else {
    const rules = usesLHopital ? [applyLHopitalRule, ...LIMIT_RULES] : LIMIT_RULES;
    value = deriveLimit(limit, { derivation, rules, rewriteCount: 0 });
  }
  addGraph(derivation, limit, value);
  return {
    derivation,
    topicIds: ['limits'],
    problemMarkup: formatTex(limit),
    answer: value
      ? undefined
      : { values: [], text: CALCULUS_ANSWERS.noLimit[learner.language], markup: null },
  };
}
