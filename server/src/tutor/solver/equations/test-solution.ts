import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import type { Relation, RelationOperator, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { getVariables, isStatement } from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumberList } from '../core/number-list';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod, type Captures } from '../core/template';
import { getRelation } from '../linear/inverse-operations';
import {
  createSubstitutionStep,
  readAssignments,
  substituteAssignments,
  type Assignments,
} from './assignments';

const NEGATED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '≠',
  '≈': '≠',
  '≠': '=',
  '<': '≥',
  '≤': '>',
  '>': '≤',
  '≥': '<',
};

/** Reads "x = 3", "3" or "(1, -2)". Bare numbers go to the variables in alphabetical order. */
function readCandidate(text: string | undefined, variables: string[]): Assignments | null {
  const numerals = readNumberList(text?.replace(/^\((.*,.*)\)$/, '$1'));
  const assignments = numerals
    ? new Map(numerals.map(({ node }, index) => [variables[index] ?? '', node]))
    : readAssignments(text);
  return assignments && [...assignments.keys()].sort().join() === variables.join()
    ? assignments
    : null;
}

function testRelation(
  derivation: Derivation,
  relation: Relation,
  assignments: Assignments,
): boolean {
  derivation.addStep(createSubstitutionStep(relation, assignments));
  applyRules(derivation, ARITHMETIC_RULES);
  return evaluateClosedStatement(getRelation(derivation)) === true;
}

function testSolution(
  { statement: statementText, candidate }: Captures,
  { learner }: Problem,
): MethodResult | null {
  const statement = tryParseLine(statementText ?? '');
  if (!statement || !isStatement(statement)) return null;
  const relations: Statement[] = statement.kind === 'and' ? statement.parts : [statement];
  const assignments = readCandidate(candidate, getVariables(statement));
  if (!assignments || !relations.every((part) => part.kind === 'relation')) return null;
  const isDecidable = (relation: Relation): boolean =>
    typeof evaluateClosedStatement(substituteAssignments(relation, assignments)) === 'boolean';
  if (!relations.every(isDecidable)) return null;

  const derivation = new Derivation(learner, statement);
  const isSolution = relations.every((relation) => testRelation(derivation, relation, assignments));
  const last = getRelation(derivation);
  derivation.addStep({
    claim: isSolution ? last : { ...last, operator: NEGATED_OPERATORS[last.operator] },
    text: isSolution ? SUBSTITUTION_TEXT.isSolution : SUBSTITUTION_TEXT.isNotSolution,
    parameters: { statement: last },
  });
  return {
    derivation,
    topicIds: [
      relations.length > 1
        ? 'systems-of-equations'
        : last.operator === '='
          ? 'linear-equations'
          : 'inequalities',
    ],
    problemMarkup: formatTex(statement, [], learner.language),
    answer: {
      values: [String(isSolution)],
      text: ANSWER_WORDS[isSolution ? 'yes' : 'no'][learner.language],
      markup: null,
    },
  };
}

const QUESTION = '(?:(?:decide|tell|state) )?(?:whether|if|is)';
const SUBJECT = '(?:(?:the|each|given|following|ordered|pair|triple|point|number|value)s? )*';
const SOLUTION =
  '(?:is |are )?(?:an? |the )?(?:solution|root)s? (?:of|to|for)(?: (?:the|given|following|system|of|equations?|inequality))*';
const CANDIDATE = String.raw`(?<candidate>\([^=]+\)|[a-z]\s*=[^=]+|-?[\d./]+)`;

export const TEST_SOLUTION_METHOD = createTemplateMethod(
  [
    `${QUESTION} ${SUBJECT}{candidate} ${SOLUTION} {statement}`,
    `${QUESTION} ${SUBJECT}${SOLUTION} {statement} (?:when |for |and |with )?${CANDIDATE}`,
    `${QUESTION} ${SUBJECT}${SOLUTION} is {candidate} ${SOLUTION} {statement}`,
    `(?:${QUESTION} ${SUBJECT}(?:are )?solutions )?for the equation {statement} is {candidate} a`,
    '(?:es|si) {candidate} (?:es )?(?:una )?solucion (?:de|del)(?: la)?(?: ecuacion| sistema| inecuacion)? {statement}',
    '{candidate}是(?:不是|否是|否为)?(?:方程组?|不等式)?{statement}(?:的解吗)?',
    'क्या {candidate} (?:समीकरण )?{statement} का (?:एक )?हल है',
  ],
  testSolution,
);
