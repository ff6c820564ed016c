import Fraction from 'fraction.js';
import { getPowerOfTen } from '../core/scientific';
import {
  BASE_SYMBOLS,
  PLAIN_UNIT_ROWS,
  PREFIX_ROWS,
  PREFIXED_UNIT_ROWS,
  UNIT_ALIASES,
  type Dimension,
  type UnitRow,
} from './unit-table';

export interface NamedUnit {
  symbol: string;
  /** The size of the unit in coherent SI units. For a temperature, the size of one degree. */
  scale: Fraction;
  dimension: Dimension;
  /** The smaller unit that school converts through, such as the minute for the hour. */
  parent?: NamedUnit;
}

export interface UnitFactor {
  namedUnit: NamedUnit;
  exponent: number;
}

/** A product of powers in written order: km/h is km¹ and h⁻¹. */
export type Unit = readonly UnitFactor[];

const UNITS_BY_SYMBOL = new Map<string, NamedUnit>();
const UNITS_BY_NAME = new Map<string, Unit>();

export function getUnitScale(unit: Unit): Fraction {
  return unit.reduce(
    (scale, { namedUnit, exponent }) => scale.mul(namedUnit.scale.pow(exponent)),
    new Fraction(1),
  );
}

export function getDimension(unit: Unit): Dimension {
  return BASE_SYMBOLS.map((_symbol, index) =>
    unit.reduce(
      (total, { namedUnit, exponent }) => total + (namedUnit.dimension[index] ?? 0) * exponent,
      0,
    ),
  );
}

export function hasSameDimension(first: Unit, second: Unit): boolean {
  return getDimension(first).join() === getDimension(second).join();
}

export function isSameUnit(first: Unit, second: Unit): boolean {
  return formatUnit(first) === formatUnit(second);
}

export function raiseUnit(unit: Unit, power: number): Unit {
  return unit.map(({ namedUnit, exponent }) => ({ namedUnit, exponent: exponent * power }));
}

/** Resolves a product of symbols as the unit table writes it: "kg m s^-2". */
function resolveDefinition(definition: string): Unit {
  const parts = UNITS_BY_SYMBOL.has(definition) ? [definition] : definition.split(' ');
  return parts.map((part) => {
    const [symbol = '', exponent = '1'] = part.split('^');
    const namedUnit = UNITS_BY_SYMBOL.get(symbol);
    if (!namedUnit) throw new Error(`Symbol "${symbol}" of "${definition}" is not defined yet`);
    return { namedUnit, exponent: Number(exponent) };
  });
}

function registerNames(unit: Unit, names: string[]): void {
  for (const name of names) {
    const suffixes = /[a-z]{2}$/.test(name) ? ['', 's', 'es'] : [''];
    for (const suffix of suffixes) UNITS_BY_NAME.set(name + suffix, unit);
  }
}

function registerUnit(namedUnit: NamedUnit, names: string[]): void {
  UNITS_BY_SYMBOL.set(namedUnit.symbol, namedUnit);
  registerNames([{ namedUnit, exponent: 1 }], names);
}

function createNamedUnit([symbol, amount, definition]: UnitRow): NamedUnit {
  const size = new Fraction(amount);
  if (!definition) {
    const baseSymbol = symbol === 'g' ? 'kg' : symbol;
    const dimension = BASE_SYMBOLS.map((candidate) => Number(candidate === baseSymbol));
    return { symbol, scale: size, dimension };
  }
  const unit = resolveDefinition(definition);
  const isWholeMultiple = size.d === 1n && size.gt(1) && UNITS_BY_SYMBOL.has(definition);
  return {
    symbol,
    scale: getUnitScale(unit).mul(size),
    dimension: getDimension(unit),
    parent: isWholeMultiple ? unit[0]?.namedUnit : undefined,
  };
}

for (const row of PREFIXED_UNIT_ROWS) {
  const namedUnit = createNamedUnit(row);
  const names = row[3].split('|');
  registerUnit(namedUnit, names);
  for (const [prefix, exponent, prefixNames] of PREFIX_ROWS) {
    const scale = namedUnit.scale.mul(getPowerOfTen(exponent));
    registerUnit(
      { symbol: prefix + namedUnit.symbol, scale, dimension: namedUnit.dimension },
      prefixNames.split('|').flatMap((prefixName) => names.map((name) => prefixName + name)),
    );
  }
}
for (const row of PLAIN_UNIT_ROWS) registerUnit(createNamedUnit(row), row[3].split('|'));
for (const [alias, definition] of Object.entries(UNIT_ALIASES)) {
  registerNames(resolveDefinition(definition), [alias]);
}

/** Looks up one symbol, in which letter case matters, or one name without accents. */
export function findUnitByWord(word: string): Unit | undefined {
  const namedUnit = UNITS_BY_SYMBOL.get(word);
  return namedUnit ? [{ namedUnit, exponent: 1 }] : UNITS_BY_NAME.get(word.toLowerCase());
}

/** Splits `unit` at the fraction bar. All returned exponents are positive. */
export function splitUnit(unit: Unit): { numerator: Unit; denominator: Unit } {
  return {
    numerator: unit.filter(({ exponent }) => exponent > 0),
    denominator: raiseUnit(
      unit.filter(({ exponent }) => exponent < 0),
      -1,
    ),
  };
}

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Formats `unit` as plain text: "m/s²", "J/(kg·K)". */
export function formatUnit(unit: Unit): string {
  const formatProduct = (factors: Unit): string =>
    factors
      .map(({ namedUnit, exponent }) =>
        exponent === 1 ? namedUnit.symbol : namedUnit.symbol + SUPERSCRIPT_DIGITS.charAt(exponent),
      )
      .join('·');
  const { numerator, denominator } = splitUnit(unit);
  if (denominator.length === 0) return formatProduct(numerator);
  const divisor = formatProduct(denominator);
  return `${formatProduct(numerator) || '1'}/${denominator.length > 1 ? `(${divisor})` : divisor}`;
}

const TEX_SYMBOLS: Record<string, string> = {
  '°': '{}^\\circ',
  μ: '\\mu ',
  Ω: '\\Omega ',
  '·': '\\cdot ',
};

export function formatUnitTex(unit: Unit): string {
  return formatUnit(unit).replace(/[a-zÅ ]+|./gi, (part) => {
    const exponent = SUPERSCRIPT_DIGITS.indexOf(part);
    if (exponent >= 0) return `^{${exponent}}`;
    return TEX_SYMBOLS[part] ?? (/\p{L}/u.test(part) ? `\\text{${part}}` : part);
  });
}
