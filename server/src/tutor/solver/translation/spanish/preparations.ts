import type { Rewrite } from '../glossary';
import { HEADING_REMOVALS } from './headings';
import { WORD_MARKINGS } from './one-letter-words';
import { REMARK_REMOVALS } from './remarks';

const RATIO_WORD = '(?:razon|proporci|escala|relacion|repart|hora|tiempo|::)';
/** A colon that ends an instruction has a space only after it, and no calculation before it. */
const INFIX_COLON = String.raw`(?: :|:(?! )|(?<=[a-z]{3}[.:]? [^a-z=:]*[-+*×/(][^a-z=:]*):(?!.*=))`;
const DIVISION_COLON = new RegExp(
  String.raw`(?<=[\d)\]_])${INFIX_COLON}(?= ?-?[\d([√_])(?<!${RATIO_WORD}.*)(?!.*${RATIO_WORD})`,
  'gi',
);

/** Without its accent, "qué" differs from "que" only by its position. */
const QUESTION_WORD =
  /(?<=(?:^|[.?:] |\b(?:indica|di|averigua|calcula|halla|encuentra|determina) )(?:(?:de|en|por|para|a) )?)que\b/gi;

export const PREPARATIONS: Rewrite[] = [
  ...REMARK_REMOVALS,
  ...HEADING_REMOVALS,
  [DIVISION_COLON, ' ÷ '],
  [/(?<=\d) (?=%)/g, ''],
  [QUESTION_WORD, 'what'],
  ...WORD_MARKINGS,
];
