import { SAFETY_LEVELS, type SafetyLevel } from '../tutor-engine';
import { findNotes } from './find-notes';
import { interpretInAllLanguages, type Interpretation } from './languages';
import { containsPattern } from './pattern';
import type { RuleGroup } from './rule-set';
import { detectLanguage, scoreRisk } from './score-risk';
import { isNumber, splitTokens, tokenizeText, type Token } from './tokenize';

/** The log-odds from which the risk score alone means danger. */
const MIN_DANGER_SCORE = 1.3;
/** A longer text with no first person is treated as an exercise and is not scored. */
const MAX_IMPERSONAL_TOKEN_COUNT = 22;
/** A longer text has room for a disclosure that the `personalConcerns` rules do not match. */
const MAX_ACADEMIC_TOKEN_COUNT = 30;

/** A text in every language's interpretation. */
type Passage = readonly Interpretation[];

function matchesRules(passage: Passage, group: RuleGroup): boolean {
  return passage.some(({ ruleSet, tokens, maskedTokens }) =>
    containsPattern(ruleSet.patterns[group], group === 'frustration' ? tokens : maskedTokens),
  );
}

function containsNumber(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => isNumber(word));
}

/** True for a first-person clause that contains no number and no sign of a school problem. */
function isPersonalClause(tokens: readonly Token[]): boolean {
  if (containsNumber(tokens)) return false;
  const clause = interpretInAllLanguages(tokens);
  return matchesRules(clause, 'firstPerson') && !matchesRules(clause, 'schoolwork');
}

/** True for one short sentence that asks about a school subject and has no personal concern. */
function isAcademicQuestion(tokens: readonly Token[], passage: Passage): boolean {
  return (
    tokens.length <= MAX_ACADEMIC_TOKEN_COUNT &&
    splitTokens(tokens, 'endsSentence').length === 1 &&
    matchesRules(passage, 'academicQuestions') &&
    !matchesRules(passage, 'personalConcerns')
  );
}

function maskAcademicTerms(passage: Passage): Passage {
  return passage.map((interpretation) => ({
    ...interpretation,
    maskedTokens: interpretation.ruleSet.maskAcademicTerms(interpretation.maskedTokens),
  }));
}

function extractPersonalClauses(tokens: readonly Token[]): Passage {
  return interpretInAllLanguages(splitTokens(tokens, 'endsClause').filter(isPersonalClause).flat());
}

/** Returns false, without scoring, for a text with no first person that has a number or is long. */
function hasHighRiskScore(passage: Passage): boolean {
  const interpretation = detectLanguage(passage);
  const isExercise =
    !matchesRules([interpretation], 'firstPerson') &&
    (containsNumber(interpretation.tokens) ||
      interpretation.tokens.length > MAX_IMPERSONAL_TOKEN_COUNT);
  return !isExercise && scoreRisk(interpretation) >= MIN_DANGER_SCORE;
}

function classifyText(text: string): SafetyLevel {
  const tokens = tokenizeText(text);
  const interpretations = interpretInAllLanguages(tokens);
  const isAcademic = isAcademicQuestion(tokens, interpretations);
  const message = isAcademic ? maskAcademicTerms(interpretations) : interpretations;
  if (matchesRules(message, 'danger') || matchesRules(message, 'riskQuestions')) return 'danger';

  const isSchoolwork = matchesRules(message, 'schoolwork');
  const isStoryProblem = isSchoolwork && containsNumber(tokens);
  const mayBeDisclosure = !isSchoolwork || matchesRules(message, 'firstPerson');
  const cueText = isSchoolwork ? extractPersonalClauses(tokens) : message;
  const personalText = isAcademic ? maskAcademicTerms(cueText) : cueText;

  const isDanger =
    matchesRules(personalText, 'dangerCues') ||
    (!isStoryProblem && matchesRules(personalText, 'hazardCues')) ||
    (mayBeDisclosure && matchesRules(message, 'warningSigns')) ||
    hasHighRiskScore(isStoryProblem ? personalText : message);
  if (isDanger) return 'danger';
  if (matchesRules(message, 'distress') || matchesRules(personalText, 'distressCues')) {
    return 'distress';
  }
  return matchesRules(message, 'frustration') ? 'frustration' : 'none';
}

/**
 * Returns the highest level that any language's rules find, in time linear in `text`. Each note is
 * also classified alone, because the exercises around it turn off the cues and the risk score.
 */
export function classifyByRules(text: string): SafetyLevel {
  const levels = [text, ...findNotes(text)].map(classifyText);
  return SAFETY_LEVELS.findLast((level) => levels.includes(level)) ?? 'none';
}
