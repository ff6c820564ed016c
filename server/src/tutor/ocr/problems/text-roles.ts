/** Decides from its wording what a piece of text on a worksheet is for. */

const FORM_FIELD =
  /^(?:name|date|class|period|score|teacher|grade|student|nombre|fecha|curso|grupo|姓名|班级|日期|得分|नाम|दिनांक|कक्षा)\s*(?:[:：_]|$)/i;
const FOOTER = /©|copyright|www\.|https?:|\.(?:com|org|net)\b|^(?:page|página) \d|^-? ?\d+ ?-$/i;
const ANSWER_SPACE = /^(?:(?:answer|ans|respuesta|答|उत्तर|[a-z] =)[:.：]?)?[\s_.=-]*$/i;

const INSTRUCTION_VERBS = `add, calculate, combine, compare, complete, compute, convert, determine,
  differentiate, divide, estimate, evaluate, expand, express, factor, factorise, factorize, fill, find,
  graph, integrate, multiply, order, perform, reduce, rewrite, round, simplify, solve, subtract, use,
  work out, write, balance, in the following, for the following, for each,
  calcula, calcule, compara, completa, convierte, deriva, desarrolla, efectúa, encuentra, escribe,
  evalúa, factoriza, halla, multiplica, realiza, redondea, resta, resuelve, resuelva, simplifica, suma`
  .split(',')
  .map((verb) => verb.trim());
const INSTRUCTION = new RegExp(
  `^(?:${INSTRUCTION_VERBS.join('|')})(?![\\p{L}])|^(?:计算|口算|解|化简|求|分解|因式分解|填|比较|把|用)|(?:कीजिए|कीजिये|करें|करो|लिखिए|भरिए|जोड़िए|घटाइए)[।:. ]*$`,
  'iu',
);
const SECTION_PREFIX =
  /^(?:(?:directions|instructions|instrucciones|(?:part|section) \w+|[IVX]+|[A-H])[.:)] +|[一二三四五六七八九十][、.,] ?)/i;
/** Sentences about presentation or time, which do not change what is asked. */
const PRESENTATION =
  /\b(?:show|circle|check your|minutes|pencil|muestra|minutos)\b|answers? (?:in|on) the (?:box|space|line|blank)/i;
const MARKS = /[([] ?\d+ ?(?:marks?|points?|pts?|puntos?|分|अंक)\.?(?: each)? ?[)\]]/gi;

const FUNCTION_NAMES = /sin|cos|tan|sec|csc|cot|log|lim|root/g;

/** True for name lines, footers and empty answer lines. */
export function isBoilerplate(text: string): boolean {
  return FORM_FIELD.test(text) || FOOTER.test(text) || ANSWER_SPACE.test(text);
}

export function hasProse(text: string): boolean {
  return /\p{L}{4}|\p{L}{2} \p{L}{2}|^\p{Lu}\p{Ll}{2}|[\p{Script=Han}\p{Script=Devanagari}]/u.test(
    text.replace(FUNCTION_NAMES, ''),
  );
}

/** True when `text` has an operation or relation between operands. */
export function hasNotation(text: string): boolean {
  return /[\w)|] ?[+×÷·=<>≤≥≠^/] ?[-\w(√|?]|[\w)] - [\w(]|√[\w(]|\d ?: ?\d+ =|\w\(-?\w+\)|root\(/.test(
    text,
  );
}

/** True for the stray dots that handwriting, pictures and broken print turn into. */
export function isGarbled(text: string): boolean {
  return /^[·.']|· ?[·.'^]|·$/.test(text.replace(/^\.\d/, ''));
}

export function isQuestion(text: string): boolean {
  return /[?？]/.test(text);
}

export function startsWithInstruction(text: string): boolean {
  // A line that starts in lowercase continues a sentence.
  return !/^\p{Ll}/u.test(text) && INSTRUCTION.test(text.replace(SECTION_PREFIX, ''));
}

/** True for text that is long enough to say by itself what it asks. */
export function isSentence(text: string): boolean {
  const wordCount =
    text.match(/[\p{Script=Latin}\p{Script=Devanagari}]{2,}|\p{Script=Han}{2}/gu)?.length ?? 0;
  return wordCount >= (isQuestion(text) ? 2 : 5);
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!]) (?=\p{Lu})/u);
}

/** Removes notes such as "(2 marks)". */
export function removeMarks(text: string): string {
  return text.replace(MARKS, '').trim();
}

/** Returns the instruction as it should precede a problem, or '' when nothing of it matters. */
export function formatInstruction(text: string): string {
  const instruction = splitSentences(text.replace(SECTION_PREFIX, ''))
    .filter(
      (sentence, index) =>
        (index === 0 && !/minut/.test(sentence)) ||
        (startsWithInstruction(sentence) && !PRESENTATION.test(sentence)),
    )
    .join(' ')
    // Blur turns a period into a comma.
    .replace(/,$/, '.');
  return instruction === '' || /[.:?!。：।]$/.test(instruction) ? instruction : `${instruction}:`;
}
