import { FEATURE_WORDS } from '../../locales/functions/features';
import { formatAscii } from '../../math/format-ascii';
import { getVariables } from '../../math/tree';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { LOWEST_TERMS, SIMPLIFY, SOLVE } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createProseReader, getProseText, namesOperation, type Prose } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { STATE_EXCLUSIONS } from '../expressions/instructions';
import { GIVEN_WORDS, readGivens, type Givens } from '../expressions/read-givens';
import { inlineCalls } from './calls';
import { answerDomain, answerPiecewiseDomain } from './domain';
import { createGivens, joinFindings, type Finding, type Question, type Subject } from './finding';
import { findTargetValues, formatTarget } from './function-values';
import { answerInverse, answerInverseValue, decideInverses } from './inverse';
import { decideOneToOne } from './one-to-one';
import { extractPiecewiseFunctions } from './pieces';
import {
  DOMAIN,
  FUNCTION_QUESTIONS,
  INVERSE,
  listInverseQuestions,
  QUESTION_WORDS,
} from './questions';
import { answerRate, AVERAGE_RATE, DIFFERENCE_QUOTIENT, extractInterval } from './rates';
import {
  ADJACENT_CALLS,
  asksForSetBuilder,
  DECISION_CUE,
  DEFINED_VALUES,
  FUNCTION_CUE,
  INVERSE_CALL,
  INVERSE_REQUEST,
  NAMED_OPERATION,
  NUMBER_PARITY,
  ONE_TO_ONE_QUESTION,
  OPERATION_NAMES,
  REAL_INPUT,
  SIMPLIFICATION_CUE,
  YES_NO_CUE,
} from './request-patterns';
import { answerSignChange, INTERMEDIATE_VALUE, ZERO_CLAIM } from './sign-change';

const readProse = createProseReader([
  GIVEN_WORDS,
  OPERATION_NAMES,
  LOWEST_TERMS,
  QUESTION_WORDS,
  STATE_EXCLUSIONS,
  AVERAGE_RATE,
  DIFFERENCE_QUOTIENT,
  INTERMEDIATE_VALUE,
  ZERO_CLAIM,
  ...FUNCTION_QUESTIONS.map(({ instruction }) => instruction),
]);

interface FunctionRequest {
  problem: Problem;
  prose: Prose;
  givens: Givens;
  /** The targets other than the bare name of a function or its parameter. */
  targets: string[];
  derivation: Derivation;
}

function listTargets({ functions, formulas, values, targets }: Givens): string[] {
  const names = [...functions].flatMap(([name, { parameters }]) => [name, ...parameters]);
  const written = targets.filter(
    (target) => !names.includes(target) && !formulas.has(target) && !values.has(target),
  );
  return written.length > 2 ? written.flatMap((target) => target.split(ADJACENT_CALLS)) : written;
}

/** Returns the only function: a definition, an equation "y = ...", or a bare expression. */
function readSubject({ givens, targets }: FunctionRequest): Subject | null {
  const { functions, formulas, values } = givens;
  const [entry, ...otherFunctions] = functions;
  // In "x = y²" the domain would be the set of values of x.
  if (values.size > 0 || otherFunctions.length > 0 || formulas.has('x')) return null;
  if (entry) {
    const [name, { parameters, pieces }] = entry;
    const [variable] = parameters;
    const isNamed = targets.every((target) => target === `${name}(${variable})`);
    if (!isNamed || formulas.size > 0 || parameters.length > 1 || pieces.length > 1) return null;
    return { name, variable, expression: pieces[0].body, restriction: pieces[0].condition };
  }
  const [expression, ...others] = [...formulas.values(), ...targets.map(parseCapture)];
  const [variable, ...otherVariables] = expression ? getVariables(expression) : [];
  if (!expression || !variable || others.length + otherVariables.length > 0) return null;
  return { name: 'f', variable, expression, restriction: null };
}

function answerQuestions(request: FunctionRequest, questions: Question[]): Answer | null {
  const { derivation, givens } = request;
  const subject = readSubject(request);
  const asksForInverse = questions.some(({ instruction }) => instruction === INVERSE);
  if (!subject || (asksForInverse && givens.functions.size + givens.formulas.size === 0))
    return null;
  const findings: Finding[] = [];
  for (const { label, findAnswer } of asksForInverse
    ? listInverseQuestions(questions)
    : questions) {
    const answer = findAnswer(derivation, {
      ...subject,
      usesSetBuilder: asksForSetBuilder(request.problem),
    });
    if (!answer) return null;
    findings.push({ ...answer, label: label[derivation.learner.language] });
  }
  return joinFindings(findings, ': ');
}

/** Finds each target, such as (f ∘ g)(x), and its domain before it is simplified. */
function answerTargetDomains({
  problem,
  prose,
  givens,
  targets,
  derivation,
}: FunctionRequest): Answer {
  const label = FEATURE_WORDS.domain[problem.learner.language];
  const asksForRule =
    prose.hasInstruction(SIMPLIFY) ||
    SIMPLIFICATION_CUE.test(problem.sourceText) ||
    /\b(?:and|then) (?:\w+ ){0,2}(?:domain|restriction)/i.test(problem.sourceText);
  const findings = targets.map((target): Finding => {
    const expression = inlineCalls(target, givens);
    const [rule] = findTargetValues(derivation, [target], givens, problem);
    const [variable = 'x'] = getVariables(expression);
    const domain = answerDomain(derivation, { name: 'f', variable, expression, restriction: null });
    const values = [...(asksForRule ? (rule?.values ?? []) : []), ...domain.values];
    return {
      label: formatTarget(target),
      values,
      text: `${rule?.text}; ${label}: ${domain.text}`,
      markup: null,
    };
  });
  return joinFindings(findings, ' = ');
}

function answerDomainRequest(request: FunctionRequest, questions: Question[]): Answer | null {
  const { givens, targets, derivation } = request;
  const [definition, ...others] = givens.functions.values();
  if (definition && targets.length === 0 && others.length === 0 && definition.pieces.length > 1) {
    return answerPiecewiseDomain(derivation, definition.pieces, definition.parameters[0]);
  }
  const subject = readSubject(request);
  if (subject && SIMPLIFICATION_CUE.test(request.problem.sourceText)) {
    const call = `${subject.name}(${subject.variable})`;
    return answerTargetDomains({ ...request, givens: createGivens(subject), targets: [call] });
  }
  return definition && targets.length > 0 && !subject
    ? answerTargetDomains(request)
    : answerQuestions(request, questions);
}

/** "f⁻¹(x)" asks for the inverse, and "f⁻¹(4)" for one of its values. */
function answerInverseCall(
  request: FunctionRequest,
  [, name, input]: RegExpExecArray,
): Answer | null {
  const { derivation, problem } = request;
  const subject = readSubject({ ...request, targets: [] });
  if (!subject || subject.name !== name) return null;
  const isRule = !input || input === subject.variable;
  return isRule
    ? answerInverse(derivation, subject)
    : answerInverseValue(derivation, subject, parseCapture(input), problem);
}

function answerValues({
  problem,
  givens,
  targets: written,
  derivation,
}: FunctionRequest): Answer | null {
  const { functions, values, formulas } = givens;
  const [first, ...otherFunctions] = functions;
  if (!first || namesOperation(problem.sourceText)) return null;
  // "f(x) = x² at x = 3" asks for f(x).
  const [firstName, { parameters: inputs }] = first;
  const isImplied =
    written.length + otherFunctions.length === 0 && inputs.every((name) => values.has(name));
  const targets = isImplied ? [`${firstName}(${inputs.join(', ')})`] : written;
  const dependsOnGivens = [...functions.values()].some(({ pieces, parameters }) =>
    pieces
      .flatMap(({ body }) => getVariables(body))
      .some((name) => !parameters.includes(name) && (functions.has(name) || values.has(name))),
  );
  // "For x = 2, find f(2)" repeats the value in its target.
  const hasUnusedValue = [...values].some(
    ([name, value]) =>
      'ei'.includes(name) ||
      !targets.some(
        (target) => target.includes(name) || target.includes(`(${formatAscii(value)})`),
      ),
  );
  if (targets.length === 0 || formulas.size > 0 || dependsOnGivens || hasUnusedValue) return null;
  return joinFindings(findTargetValues(derivation, targets, givens, problem), ' = ');
}

function answerRequest(request: FunctionRequest, interval: [string, string] | null): Answer | null {
  const { prose, givens, targets, derivation, problem } = request;
  const questions = FUNCTION_QUESTIONS.filter(({ instruction }) =>
    prose.hasInstruction(instruction),
  );
  const isOnly = (instruction: Question['instruction']): boolean =>
    questions.every((question) => question.instruction === instruction);
  const inverseCall = targets.length === 1 ? INVERSE_CALL.exec(targets[0] ?? '') : null;
  if (inverseCall) return isOnly(INVERSE) ? answerInverseCall(request, inverseCall) : null;
  if ([INTERMEDIATE_VALUE, ZERO_CLAIM].some(prose.hasInstruction)) {
    const subject = questions.length === 0 ? readSubject(request) : null;
    return subject && interval && answerSignChange(derivation, subject, interval, problem);
  }
  if (
    interval ||
    prose.hasInstruction(AVERAGE_RATE) ||
    (prose.hasInstruction(DIFFERENCE_QUOTIENT) && targets.length === 0)
  ) {
    const subject = questions.length === 0 ? readSubject(request) : null;
    if (!subject || (!interval && prose.hasInstruction(AVERAGE_RATE))) return null;
    return answerRate(derivation, subject, interval, problem);
  }
  if (prose.hasInstruction(STATE_EXCLUSIONS))
    return givens.functions.size > 0 && isOnly(DOMAIN)
      ? answerDomainRequest(request, FUNCTION_QUESTIONS.slice(0, 1))
      : null;
  if (questions.length === 0 && ONE_TO_ONE_QUESTION.test(problem.sourceText)) {
    const subject = readSubject(request);
    return subject && decideOneToOne(derivation, subject);
  }
  if (questions.length === 0)
    return DECISION_CUE.test(problem.sourceText) ? null : answerValues(request);
  if (isOnly(DOMAIN)) return answerDomainRequest(request, questions);
  if (
    isOnly(INVERSE) &&
    (givens.functions.size === 2 || /\bare inverse/i.test(problem.sourceText))
  ) {
    const isDecision =
      YES_NO_CUE.test(problem.sourceText) && !INVERSE_REQUEST.test(problem.sourceText);
    return isDecision ? decideInverses(derivation, givens) : null;
  }
  return answerQuestions(request, questions);
}

/** Answers a question about given functions: their values, or a property such as the domain. */
export function answerFunctionProblem(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!FUNCTION_CUE.test(text) || NUMBER_PARITY.test(text)) return null;
  const piecewise = extractPiecewiseFunctions(
    text.replace(REAL_INPUT, '').replace(DEFINED_VALUES, 'domain: $<body>'),
  );
  const { remainder, interval } = extractInterval(piecewise.remainder);
  const prose = readProse(remainder);
  const givens = prose.hasInstruction(SOLVE)
    ? null
    : readGivens(prose.fragments, piecewise.functions);
  if (!givens || (prose.hasInstruction(OPERATION_NAMES) && NAMED_OPERATION.test(text))) return null;
  const derivation = new Derivation(problem.learner);
  const answer = answerRequest(
    { problem, prose, givens, targets: listTargets(givens), derivation },
    interval,
  );
  if (asksForSetBuilder(problem) && !answer?.text.includes('{')) return null;
  return answer && { derivation, topicIds: ['functions'], answer };
}
