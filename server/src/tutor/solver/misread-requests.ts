/** Each request pattern, with a pattern for an answer text that answers another question. */
const MISMATCHES: [request: RegExp, answer: RegExp][] = [
  // The solver factors over the integers, and these requests mean the real numbers.
  [/\blinear and irreducible (?:quadratic )?factors\b/i, /[³⁴⁵⁶]|²(?: [+−] \d*[a-z])? − \d/],
  [/\bsum of [\d.]+ ?[*×·÷] ?[\d.]+[.?]?$/i, /^[\d./]+$/],
  [/\bexact (?:solution|value)s?\b.{0,200}\bapproximate values?\b/i, /^[a-z] ≈/],
  [/\bwhether the given (?:value|number)s? (?:is a|are) solution/i, /^[a-z] = [^:]*$/],
];

export function isMisreadRequest(text: string, answerText: string): boolean {
  return MISMATCHES.some(([request, answer]) => request.test(text) && answer.test(answerText));
}
