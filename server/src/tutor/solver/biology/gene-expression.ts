import type { Diagram } from '../../diagrams/diagram-schema';
import { EXPRESSION_LABELS, EXPRESSION_TEXT } from '../../locales/biology/gene-expression';
import { Derivation } from '../core/derivation';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { createTableDiagram } from '../core/table-diagram';

/** NCBI translation table 1, as tabulated in Biopython (`Bio/Data/CodonTable.py`), in UCAG order. */
const GENETIC_CODE = 'FFLLSSSSYY**CC*WLLLLPPPPHHQQRRRRIIIMTTTTNNKKSSRRVVVVAAAADDEEGGGG';
// prettier-ignore
const AMINO_ACIDS: Record<string, string> = {
  A: 'Ala', C: 'Cys', D: 'Asp', E: 'Glu', F: 'Phe', G: 'Gly', H: 'His', I: 'Ile', K: 'Lys', L: 'Leu',
  M: 'Met', N: 'Asn', P: 'Pro', Q: 'Gln', R: 'Arg', S: 'Ser', T: 'Thr', V: 'Val', W: 'Trp', Y: 'Tyr',
};
const RNA_PARTNERS: Record<string, string> = { A: 'U', T: 'A', C: 'G', G: 'C' };
const BASE_PAIRS = ['AU', 'TA', 'CG', 'GC'];
const START_CODON = 'AUG';
const MAX_BASE_COUNT = 48;
const SEQUENCE =
  /(?:(?<end>[35])' ?-? ?)?(?<![A-Za-z])(?<bases>[ACGTU]{3,}(?:[ -][ACGTU]{3})*)(?![A-Za-z])(?: ?-? ?[35]')?/;

const WORDS = new Lexicon({
  template: 'template, antisense, molde, 模板[链], टेम्पलेट',
  coding: 'coding, sense, codificante, 编码链, कोडिंग',
  dna: 'dna, adn, gene, डीएनए',
  rna: '[m|messenger ]rna, arn[m| mensajero], 信使rna, transcri(be|bed|ption|pt|bir), 转录, अनुलेखन',
  protein: `translat(e|ed|ion), amino acid[s], protein, [poly]peptide, traduc(e|ir), aminoácidos, proteína, 翻译, 氨基酸, 蛋白质, (अमीनो|ऐमीनो) अम्ल[ों], प्रोटीन, अनुवाद`,
  neutral: `${FUNCTION_WORDS}, sequence, strand, codon[s], to, into, from, then, code[s|d], encoded, by, made, convert, chain, secuencia, cadena, hebra,
    把, 将, 成, 并, 序列, 链, 对应, 密码子, अनुक्रम, रज्जुक, से, बनने, वाले, बदलिए`,
});

interface Request {
  bases: string;
  strand: 'template' | 'coding' | 'mRna';
  asksProtein: boolean;
}

function readRequest(text: string): Request | null {
  const match = SEQUENCE.exec(text);
  const tags = match && WORDS.readTags(text.replace(match[0], ' '));
  const bases = match?.groups?.bases?.replace(/[ -]/g, '') ?? '';
  if (!tags || bases.length > MAX_BASE_COUNT || (bases.includes('U') && bases.includes('T')))
    return null;
  const asksProtein = tags.includes('protein');
  const [isCoding, isTemplate, end] = [
    tags.includes('coding'),
    tags.includes('template'),
    match.groups?.end,
  ];
  const isDna =
    bases.includes('T') ||
    (!bases.includes('U') && (tags.includes('dna') || isCoding || isTemplate));
  if (!isDna) {
    const isRna =
      (bases.includes('U') || tags.includes('rna')) && !tags.includes('dna') && !isTemplate;
    return isRna && asksProtein && end !== '3' ? { bases, strand: 'mRna', asksProtein } : null;
  }
  if ((!asksProtein && !tags.includes('rna')) || (isCoding && isTemplate)) return null;
  if (isCoding) return end === '3' ? null : { bases, strand: 'coding', asksProtein };
  // School exercises give the template strand, but one that starts with ATG looks like a coding strand.
  const isAmbiguous =
    end === '5' || (!isTemplate && !end && asksProtein && bases.startsWith('ATG'));
  return isAmbiguous ? null : { bases, strand: 'template', asksProtein };
}

function splitCodons(bases: string): string[] {
  return bases.match(/.{1,3}/g) ?? [];
}

/** Returns undefined for a stop codon. */
export function translateCodon(codon: string): string | undefined {
  const index = [...codon].reduce((total, base) => 4 * total + 'UCAG'.indexOf(base), 0);
  return AMINO_ACIDS[GENETIC_CODE.charAt(index)];
}

function formatChainTex(parts: string[], separator: string): string {
  return parts.map((part) => `\\text{${part}}`).join(`${separator}\\allowbreak `);
}

function createTable(
  headers: string[],
  rows: string[][],
  highlightedRow: number | null,
): Diagram | undefined {
  return createTableDiagram(headers, rows, {
    rowIndex: highlightedRow,
    columnIndex: highlightedRow === null ? 1 : null,
  });
}

function addTranscriptionStep(derivation: Derivation, { bases, strand }: Request): string {
  const isTemplate = strand === 'template';
  const mRna = isTemplate
    ? bases.replace(/./g, (base) => RNA_PARTNERS[base] ?? base)
    : bases.replaceAll('T', 'U');
  const codons = splitCodons(mRna);
  derivation.addStep({
    markup: formatChainTex(codons, '\\ '),
    text: isTemplate ? EXPRESSION_TEXT.transcribeTemplate : EXPRESSION_TEXT.transcribeCoding,
    diagram: createTable(
      ['DNA', 'mRNA'],
      splitCodons(bases).map((triplet, index) => [triplet, codons[index] ?? '']),
      null,
    ),
    claim: [...bases].every((base, index) =>
      (isTemplate ? BASE_PAIRS : ['AA', 'TU', 'CC', 'GG']).includes(base + mRna.charAt(index)),
    ),
  });
  return mRna;
}

function addTranslationSteps(derivation: Derivation, codons: string[]): string[] {
  const { language } = derivation.learner;
  const headers = [EXPRESSION_LABELS.codon[language], EXPRESSION_LABELS.aminoAcid[language]];
  derivation.addStep({ markup: formatChainTex(codons, '\\ '), text: EXPRESSION_TEXT.splitCodons });
  const chain: string[] = [];
  for (const [index, codon] of codons.entries()) {
    const aminoAcid = translateCodon(codon);
    if (aminoAcid) chain.push(aminoAcid);
    const rows = codons.map((shown, row) => [
      shown,
      chain[row] ?? (row === index ? EXPRESSION_LABELS.stop[language] : ''),
    ]);
    derivation.addStep({
      markup: formatChainTex(chain, '\\text{-}'),
      text: aminoAcid ? EXPRESSION_TEXT.translateCodon : EXPRESSION_TEXT.stopTranslation,
      parameters: { codon, aminoAcid: aminoAcid ?? '' },
      diagram: createTable(headers, rows, index),
    });
    if (!aminoAcid) break;
  }
  return chain;
}

/** Transcribes DNA to mRNA, and translates DNA or mRNA to amino acids. */
export function solveGeneExpression({ text, learner }: Problem): MethodResult | null {
  const request = readRequest(text);
  if (!request) return null;
  const derivation = new Derivation(learner);
  const mRna =
    request.strand === 'mRna' ? request.bases : addTranscriptionStep(derivation, request);
  const codons = splitCodons(mRna);
  const result = { derivation, topicIds: ['dna-and-proteins' as const] };
  if (!request.asksProtein)
    return {
      ...result,
      answer: { values: [mRna], text: codons.join(' '), markup: formatChainTex(codons, '\\ ') },
    };

  // A later start codon leaves open where the reading begins.
  if (mRna.length % 3 !== 0 || mRna.indexOf(START_CODON) > 0) return null;
  const chain = addTranslationSteps(derivation, codons);
  return chain.length === 0
    ? null
    : {
        ...result,
        answer: {
          values: chain,
          text: chain.join('-'),
          markup: formatChainTex(chain, '\\text{-}'),
        },
      };
}
