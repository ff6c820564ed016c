import type { Language } from '../../learner';
import { fillPlaceholders } from '../../locales/rule-text';
import { createRational } from '../../math/builders';
import type { Line, Relation, Statement } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isStatement } from '../../math/tree';
import type { DraftAnswer, DraftSolution, DraftStep, Verification } from '../../solution';
import { verifyStep } from '../../verifier/verify-step';
import type { Derivation, SolverStep } from './derivation';
import type { MethodResult, Problem } from './method';
import { readNumeral } from './numeral';
import { roundLine } from './round-line';

export const MAX_TOPIC_COUNT = 3;

function verifyClaim(claim: Statement | boolean | undefined): Verification {
  if (claim === undefined) return 'unchecked';
  if (typeof claim === 'boolean') return claim ? 'verified' : 'refuted';
  return verifyStep(null, claim, 'auxiliary');
}

function getShownLine(step: SolverStep): Line | null {
  if ('line' in step) return step.line;
  return typeof step.claim === 'object' ? step.claim : null;
}

export function createDraftStep(
  step: SolverStep,
  verification: Verification,
  language: Language,
): DraftStep {
  const [title, narration, explanation] = step.text[language];
  const parameters = step.parameters ?? {};
  const shownLine = getShownLine(step);
  return {
    title: fillPlaceholders(title, parameters, language),
    narration: fillPlaceholders(narration, parameters, language),
    explanation: fillPlaceholders(explanation, parameters, language),
    boardMarkup:
      step.markup ?? (shownLine ? formatTex(shownLine, step.changedNodes, language) : ''),
    boardText: 'line' in step && step.line.kind !== 'truth' ? formatText(step.line) : null,
    code: null,
    diagram: step.diagram ?? null,
    verification,
  };
}

export function isAssignment(line: Line): line is Relation {
  return line.kind === 'relation' && '=≈'.includes(line.operator) && line.left.kind === 'variable';
}

function getAnswerValues(line: Line): string[] {
  if (line.kind === 'truth') return line.value ? ['true'] : [];
  if (isAssignment(line)) return getAnswerValues(line.right);
  if ((line.kind === 'and' || line.kind === 'or') && line.parts.every(isAssignment)) {
    return line.parts
      .toSorted((first, second) => formatText(first.left).localeCompare(formatText(second.left)))
      .flatMap(getAnswerValues);
  }
  const numeral = isStatement(line) ? null : readNumeral(line);
  return [formatAscii(numeral?.form === 'mixed' ? createRational(numeral.value) : line)];
}

/** Formats `line` for a unit to follow. A final sum gets brackets, as in "P = (7π + 14) cm". */
function formatBeforeUnit(line: Line, language: Language): { text: string; markup: string } {
  const value = line.kind === 'relation' ? line.right : line;
  const [text, markup] = [formatText(line, language), formatTex(line, [], language)];
  if (value.kind !== 'sum') return { text, markup };
  const [sumText, sumMarkup] = [formatText(value, language), formatTex(value, [], language)];
  return {
    text: `${text.slice(0, -sumText.length)}(${sumText})`,
    markup: `${markup.slice(0, -sumMarkup.length)}\\left(${sumMarkup}\\right)`,
  };
}

/** Describes `line`, followed by `unit`, as a final answer. */
export function createLineAnswer(
  line: Line,
  language: Language,
  unit?: string,
): Pick<DraftAnswer, 'values' | 'text' | 'markup'> {
  const values = getAnswerValues(line);
  if (!unit || line.kind === 'truth') {
    const markup = line.kind === 'truth' ? null : formatTex(line, [], language);
    return { values, text: formatText(line, language), markup };
  }
  const unitSuffix = /^[%°]$/.test(unit) ? unit : ` ${unit}`;
  const { text, markup } = formatBeforeUnit(line, language);
  return {
    values,
    text: text + unitSuffix,
    markup: markup + (unit === '%' ? '\\%' : `\\text{${unitSuffix}}`),
  };
}

function createAnswer(
  { derivation, answer, unit }: MethodResult,
  { decimalPlaces, learner }: Problem,
): Pick<DraftAnswer, 'values' | 'text' | 'markup'> {
  if (answer && decimalPlaces !== null && !answer.isRounded) {
    throw new MathError('unsupported', 'The method cannot round its answer');
  }
  if (answer) return { values: answer.values, text: answer.text, markup: answer.markup };
  if (decimalPlaces !== null) roundLine(derivation, decimalPlaces);
  return createLineAnswer(derivation.line, learner.language, unit);
}

function removeUnnoticeableSteps({ steps, startLine }: Derivation): SolverStep[] {
  const formatWithoutDots = (line: Line): string => formatText(line).replaceAll(' · ', '');
  let currentLine = startLine;
  return steps.filter((step, index) => {
    if (!('line' in step)) return true;
    const previousLine = currentLine;
    currentLine = step.line;
    if (!step.isCosmetic || !previousLine || index === steps.length - 1) return true;
    return formatWithoutDots(previousLine) !== formatWithoutDots(step.line);
  });
}

/** Verifies and narrates the steps of `result`. The answer is verified when every claim is. */
export function createDraftSolution(result: MethodResult, problem: Problem): DraftSolution {
  const { derivation, checkLine, problemMarkup = null } = result;
  const { language } = problem.learner;
  const answer = createAnswer(result, problem);

  const claimVerifications: Verification[] = [];
  let previousLine = derivation.startLine;
  const steps = removeUnnoticeableSteps(derivation).map((step) => {
    const relation = 'line' in step ? (step.relation ?? 'equivalent') : 'start';
    const verification =
      'line' in step && relation !== 'start'
        ? verifyStep(step.comparedLine ?? previousLine, step.line, relation)
        : verifyClaim(step.claim);
    if (relation !== 'start' || step.claim !== undefined) claimVerifications.push(verification);
    if ('line' in step) previousLine = step.line;
    return createDraftStep(step, verification, language);
  });

  const isVerified =
    claimVerifications.length > 0 && claimVerifications.every((claim) => claim === 'verified');
  const stepTopicIds = derivation.steps.flatMap(({ topicId }) => topicId ?? []);
  return {
    source: 'solver',
    topicIds: [...new Set([...result.topicIds, ...stepTopicIds])].slice(0, MAX_TOPIC_COUNT),
    problemMarkup,
    startText: derivation.startLine && formatText(derivation.startLine),
    steps,
    answer: {
      ...answer,
      checkText: checkLine ? formatText(checkLine, language) : null,
      verification: isVerified ? 'verified' : 'unchecked',
    },
  };
}
