import type { Rewrite } from '../glossary';
import { HEADING_REMOVALS } from './headings';
import { WORD_MARKINGS } from './one-letter-words';
import { REMARK_REMOVALS } from './remarks';

const RATIO_WORD = '(?:razon|proporci|escala|relacion|repart|hora|tiempo|::)';
const AFTER_CALCULATION = '(?<=[a-z]{3}[.:]? [^a-z=:]*[-+*×/(][^a-z=:]*)';
/** A colon that ends an instruction has a space only after it, and no calculation before it. */
const INFIX_COLON = `(?: :|:(?! )|${AFTER_CALCULATION}:(?!.*=))`;
const DIVISION_COLON = new RegExp(
  String.raw`(?<=[\d)\]_])${INFIX_COLON}(?= ?-?[\d([√_])(?<!${RATIO_WORD}.*)(?!.*${RATIO_WORD})`,
  'gi',
);

const ASKING_VERB = '(?:indica|di|averigua|calcula|halla|encuentra|determina)';
const PREPOSITION = '(?:de|en|por|para|a)';
/** Without its accent, "qué" differs from "que" only by its position. */
const QUESTION_WORD = new RegExp(
  String.raw`(?<=(?:^|[.?:] |\b${ASKING_VERB} )(?:${PREPOSITION} )?)que\b`,
  'gi',
);

const PART_NAMES = 'tercera cuarta quinta sexta septima octava novena decima'.split(' ');
const FIRST_PART_DENOMINATOR = 3;
/** "Las 3 cuartas partes" is 3/4. */
const NAMED_PARTS = PART_NAMES.map((name, index): Rewrite => [
  new RegExp(String.raw`(?<=\d) ${name}s partes\b`, 'g'),
  `/${FIRST_PART_DENOMINATOR + index}`,
]);

export const PREPARATIONS: Rewrite[] = [
  ...REMARK_REMOVALS,
  ...HEADING_REMOVALS,
  ...NAMED_PARTS,
  [DIVISION_COLON, ' ÷ '],
  [/(?<=\d) (?=%)/g, ''],
  [QUESTION_WORD, 'what'],
  ...WORD_MARKINGS,
];
