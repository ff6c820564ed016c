import type { Language } from '../learner';
import { hasEqualityChain } from '../verifier/equality-chain';
import { RejectedReplyError } from './model-error';
import type { AnswerKey, SolutionBoards, SolutionVerdict } from './verify-reply';

/** The checks that must not run on the event loop. */
export interface WorkerChecks {
  /** Resolves to null when `tex` renders, and otherwise to the renderer's error message. */
  findTexError(tex: string, signal: AbortSignal): Promise<string | null>;
  verifySolution(solution: SolutionBoards, signal: AbortSignal): Promise<SolutionVerdict>;
  isAnswerKeyRefuted(answerKey: AnswerKey, signal: AbortSignal): Promise<boolean>;
}

const MARKUP = /\\(?:[a-zA-Z]{2,}\{|times|cdot|div|pi|[([])|\$[^$\s\d][^$]*\$|```/;
const LANGUAGE_SCRIPTS: Record<Language, RegExp> = {
  en: /\p{Script=Latin}/u,
  es: /\p{Script=Latin}/u,
  zh: /\p{Script=Han}/u,
  hi: /\p{Script=Devanagari}/u,
};

/** In JSON, the single backslash of "\frac", "\times" or "\neq" makes a control character. */
const UNESCAPED_COMMAND = /(?![\n])\p{Cc}|\n(?:eq?|u|ot|abla)\b/u;
/** These make the board show something other than its source. */
const HIDING_COMMAND = /\\(?:[hv]?phantom|[lr]lap|math[lrc]lap)\b|(?<!\\)%/;
/** TeX takes one character of "2^10" as the exponent. Inside \ce, the same form is a charge or a mass. */
const UNBRACED_ARGUMENT = /\^(?:\d\d|-\w|\()|\\sqrt\s*(?:\d\d|\()/;

/** Rejects text that cannot be shown and spoken to a learner of `language`. */
export function assertSpokenText(text: string, fieldName: string, language: Language): void {
  if (MARKUP.test(text)) {
    throw new RejectedReplyError(
      'invalid_text',
      `${fieldName} contains TeX or Markdown. Write plain text with Unicode symbols.`,
    );
  }
  if (!LANGUAGE_SCRIPTS[language].test(text)) {
    throw new RejectedReplyError(
      'invalid_text',
      `${fieldName} must be a sentence in the learner's language.`,
    );
  }
}

/** Rejects TeX that has a chain of "=" or does not render as written. */
export async function assertBoardTex(
  tex: string,
  fieldName: string,
  checks: WorkerChecks,
  signal: AbortSignal,
): Promise<void> {
  if (tex === '') return;
  if (hasEqualityChain(tex)) {
    throw new RejectedReplyError(
      'equality_chain',
      `${fieldName} has more than one "=" transformation. Give each one its own step.`,
    );
  }
  const texError = findSourceError(tex) ?? (await checks.findTexError(tex, signal));
  if (texError !== null) {
    throw new RejectedReplyError('invalid_tex', `${fieldName} is not valid TeX: ${texError}`);
  }
}

function findSourceError(tex: string): string | null {
  if (UNESCAPED_COMMAND.test(tex)) return 'Write every backslash twice inside a JSON string.';
  if (HIDING_COMMAND.test(tex)) return 'Use no invisible content, and write a percent sign as \\%.';
  if (!tex.includes('\\ce') && UNBRACED_ARGUMENT.test(tex)) {
    return 'Put every exponent and radicand in braces.';
  }
  return null;
}

/** Removes the "$...$" or "\[...\]" that models put around TeX out of habit. */
export function removeMathDelimiters(tex: string): string {
  return tex
    .trim()
    .replace(/^(?:\$\$?|\\[[(])([^]*?)(?:\$\$?|\\[\])])$/, '$1')
    .trim();
}
