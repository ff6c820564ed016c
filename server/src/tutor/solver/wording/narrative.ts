/** A statement starts with its subject, whereas a request starts with a verb or a question word. */
const SUBJECT_START =
  '(?:the|this|these|those|some|many|most|several|it|there|we|they|[a-z]{3,}ing|now that|sometimes|ideally|in general)';
/** A sentence with no number, symbol or variable. */
const STATEMENT = new RegExp(
  String.raw`(?<=^|[.!?] )${SUBJECT_START}(?:[,;]? (?:[a-z][a-z'-]+|a))+\. `,
  'gi',
);

/** The stems of words that set a convention, restrict the answer, or add a request. */
const CONDITION_STEMS = `answer result solution root value variable letter symbol sign number digit term
  angle degree radian unit base mod clock binary positive negative real complex imaginary integer
  whole natural rational decimal fraction percent exact approx estimat round nearest constant zero
  sample population domain interval only must should need require want ask not never except assum
  suppos represent denot mean stand defin log instead actually opposite revers backward twice doubl
  tripl half squar cub wrong incorrect mistake error typo misprint missing forgot swap replac
  graph first last each both then also use using`;
const CONDITION_WORD = new RegExp(
  String.raw`\b(?:${CONDITION_STEMS.split(/\s+/).join('|')})|n't`,
  'i',
);
/** A request about the math as written. In a story, any statement may change the data. */
const REQUEST =
  /(?:^|[.!?,] )(?:differentiate|expand|factor|integrate|simplify|solve|(?:find|compute|evaluate) (?:the|an|each) (?:following )?(?:derivative|antiderivative|integral|limit)s?)\b/i;

/**
 * Removes statements such as "Finding antiderivatives gets easier with experience." from around a
 * request about written math. A statement with a condition word stays, so the request is then unsupported.
 */
export function removeNarrative(text: string): string {
  const request = text.replace(STATEMENT, (statement) =>
    CONDITION_WORD.test(statement) || REQUEST.test(statement) ? statement : '',
  );
  return REQUEST.test(request) ? request : text;
}
