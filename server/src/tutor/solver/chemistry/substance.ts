import { Lexicon } from '../core/lexicon';
import { ATOMIC_MASSES } from './atomic-masses';

export interface Substance {
  /** As written, without a state symbol: "Ca(OH)2", "CuSO4·5H2O". */
  formula: string;
  /** In the order of first appearance. */
  atomCounts: ReadonlyMap<string, number>;
}

const MAX_FORMULA_LENGTH = 40;
const MAX_ATOM_COUNT = 9999;
const COUNT = String.raw`(?:[1-9]\d{0,2})?`;
const ATOM = `[A-Z][a-z]?${COUNT}`;
const BRACKET = String.raw`\((?:${ATOM})+\)${COUNT}`;
const PART = String.raw`(?:${ATOM}|${BRACKET}|[[(](?:${ATOM}|${BRACKET})+[\])]${COUNT})`;
const HYDRATE = String.raw`[·.*]${COUNT} ?H2O`;
const STATE = String.raw`(?: ?\((?:s|l|g|aq)\))?`;
const FORMULA_AT_START = new RegExp(`^(${PART}+(?:${HYDRATE})?)${STATE}(?![\\w^])`);

/** Names of one unambiguous formula. "Oxygen" alone may be O or O2, so it is absent. */
const SUBSTANCE_NAMES = new Lexicon({
  H2O: 'water, agua, 水, जल, पानी',
  CO2: 'carbon dioxide, dióxido de carbono, 二氧化碳, कार्बन डाइऑक्साइड',
  NaCl: 'sodium chloride, table salt, cloruro de sodio, 氯化钠, सोडियम क्लोराइड',
  NaOH: 'sodium hydroxide, hidróxido de sodio, 氢氧化钠, सोडियम हाइड्रॉक्साइड',
  HCl: 'hydrochloric acid, ácido clorhídrico, 盐酸, हाइड्रोक्लोरिक अम्ल',
  H2SO4: 'sul(f|ph)uric acid, ácido sulfúrico, 硫酸, सल्फ्यूरिक अम्ल',
  HNO3: 'nitric acid, ácido nítrico, 硝酸, नाइट्रिक अम्ल',
  CaCO3: 'calcium carbonate, carbonato de calcio, 碳酸钙, कैल्शियम कार्बोनेट',
  NH3: 'ammonia, amoníaco, 氨气, अमोनिया',
  CH4: 'methane, metano, 甲烷, मीथेन',
  C3H8: 'propane, propano, 丙烷, प्रोपेन',
  C2H5OH: 'ethanol, etanol, 乙醇, एथेनॉल',
  C6H12O6: 'glucose, glucosa, 葡萄糖, ग्लूकोज',
  C12H22O11: 'sucrose, sacarosa, 蔗糖, सुक्रोज',
  O2: 'oxygen gas, oxígeno gaseoso, 氧气, ऑक्सीजन गैस',
  H2: 'hydrogen gas, hidrógeno gaseoso, 氢气, हाइड्रोजन गैस',
  N2: 'nitrogen gas, nitrógeno gaseoso, 氮气, नाइट्रोजन गैस',
  He: 'helium, helio, 氦气, हीलियम',
  C: 'carbon, carbono, 碳, कार्बन',
  Na: 'sodium, sodio, 钠, सोडियम',
  Mg: 'magnesium, magnesio, 镁, मैग्नीशियम',
  Al: 'alumin(um|ium|io), 铝, एल्युमिनियम',
  Ca: 'calcium, calcio, 钙, कैल्शियम',
  Fe: 'iron, hierro, 铁, लोहा, लोहे',
  Cu: 'copper, cobre, 铜, तांबा, तांबे',
  Zn: 'zinc, 锌, जस्ता',
  Ag: 'silver, plata, 银, चांदी',
  Au: 'gold, oro, सोना, सोने',
});

/** Counts from right to left, so that a bracket's multiplier is known before its contents. */
function countAtoms(formula: string): [element: string, count: number][] {
  const hydrated = formula.replace(/·(\d*)H2O$/, '(H2O)$1');
  const multipliers = [1];
  const counts: [string, number][] = [];
  for (const [, token = '', digits] of [...hydrated.matchAll(/([A-Z][a-z]?|\D)(\d*)/g)].reverse()) {
    const count = Number(digits || 1) * (multipliers.at(-1) ?? 1);
    if (')]'.includes(token)) multipliers.push(count);
    else if ('(['.includes(token)) multipliers.pop();
    else counts.unshift([token, count]);
  }
  return counts;
}

function createSubstance(text: string): Substance | null {
  const formula = text.replace(/[.*]/, '·').replace(' ', '');
  const atomCounts = new Map<string, number>();
  for (const [element, count] of countAtoms(formula)) {
    if (!ATOMIC_MASSES.has(element) || count > MAX_ATOM_COUNT) return null;
    atomCounts.set(element, (atomCounts.get(element) ?? 0) + count);
  }
  return { formula, atomCounts };
}

/** "H20" and "C02" are common misspellings of H2O and CO2, not 20 atoms of hydrogen. */
function isMistypedOxygen(formula: string): boolean {
  return /^H20\d?$/.test(formula);
}

export interface SubstanceMatch {
  substance: Substance;
  end: number;
}

/** Reads the formula of an uncharged substance that begins at `start`. */
export function readFormulaAt(text: string, start: number): SubstanceMatch | null {
  const [match, formula] = FORMULA_AT_START.exec(text.slice(start)) ?? [];
  if (!match || !formula || formula.length > MAX_FORMULA_LENGTH) return null;
  const end = start + match.length;
  const isIon = /^[+-](?![\w>]| ?[\dA-Z(])/.test(text.slice(end));
  const substance = isIon || isMistypedOxygen(formula) ? null : createSubstance(formula);
  return substance && { substance, end };
}

export function readSubstanceNameAt(text: string, start: number): SubstanceMatch | null {
  const phrase = SUBSTANCE_NAMES.readPhrase(text, start);
  const substance = phrase && createSubstance(phrase.tags.join(''));
  return substance && { substance, end: phrase.end };
}

/** Replaces each formula and substance name of `text` with "§", and lists them in order. */
export function extractSubstances(text: string): { remainder: string; substances: Substance[] } {
  const substances: Substance[] = [];
  let remainder = '';
  for (let index = 0; index < text.length;) {
    const isWordStart = !/^(?:[a-z]|\p{sc=Devanagari}){2}$/iu.test(
      text.slice(Math.max(0, index - 1), index + 1),
    );
    const isCapitalizedWord = /^(?:In|Si|La|Se|I) [a-z\d]/.test(text.slice(index, index + 4));
    const match =
      isWordStart && !isCapitalizedWord
        ? (readSubstanceNameAt(text, index) ?? readFormulaAt(text, index))
        : null;
    if (match) substances.push(match.substance);
    remainder += match ? '§' : text.charAt(index);
    index = match?.end ?? index + 1;
  }
  return { remainder, substances };
}

/** Writes the digits of `text` as subscripts. */
export function lowerDigits(text: string): string {
  return text.replace(/\d/g, (digit) => '₀₁₂₃₄₅₆₇₈₉'.charAt(Number(digit)));
}

export function formatSubstance({ formula }: Substance): string {
  return formula.replace(/(?<=[a-z)\]])\d+/gi, lowerDigits);
}

export function formatSubstanceTex({ formula }: Substance): string {
  return `\\ce{${formula.replace('·', '*')}}`;
}
