import type { Part } from './solve-parts';

const OBJECT = '(?: the(?: following)?(?: fractions| expressions?)?)?';
const FORM_LINK = `${OBJECT},? and (?:then )?`;
const FINAL_MATH = '[:.] (?<math>.+)$';

/** Each request for a form and then a result, with the instructions of its two parts. */
const JOINT_REQUESTS: [request: RegExp, formRequest: string, resultRequest: string][] = [
  [
    new RegExp(
      `^(?:write|express) as (?:a )?(?:single )?power${FORM_LINK}(?:evaluate|calculate|find)(?: it| (?:its|the) (?:value|result))?${FINAL_MATH}`,
      'i',
    ),
    'write as a single power: $<math>',
    'evaluate: $<math>',
  ],
  [
    new RegExp(
      `^write with a common denominator${FORM_LINK}(?<task>(?:order|compare)[a-z ]*)${FINAL_MATH}`,
      'i',
    ),
    'write with a common denominator: $<math>',
    '$<task>: $<math>',
  ],
];

/** Splits a normalized `text` such as "Write as a single power and evaluate: 2^3 * 2^2". */
export function splitFormAndResult(text: string): Part[] | null {
  const jointRequest = JOINT_REQUESTS.find(([request]) => request.test(text));
  if (!jointRequest) return null;
  const [request, formRequest, resultRequest] = jointRequest;
  // Roman numerals stay distinct from the letters of an enclosing list.
  return [
    { label: '(i)', texts: [text.replace(request, formRequest)] },
    { label: '(ii)', texts: [text.replace(request, resultRequest)] },
  ];
}
