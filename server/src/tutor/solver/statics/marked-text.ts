import { findQuantities, type Quantity } from '../units/quantity';
import { getUnit } from '../units/read-unit';
import { hasSameDimension } from '../units/unit';

const MARKER_UNITS = { '#': getUnit('N'), '@': getUnit('m'), '~': getUnit('N/m') };
const DEGREE_SIGN = /^ ?(?:°(?![CF])|degrees?|deg\b|grados|度|डिग्री)/i;

/** A force, a length, a force per length and an angle in degrees. */
export type Marker = keyof typeof MARKER_UNITS | '°';

export interface MarkedText {
  /** The text with a marker in place of each quantity. */
  remainder: string;
  /** In the order of the text. */
  quantities: Record<Marker, Quantity[]>;
}

/** Returns null when `text` has a negative number or a number of any other kind. */
export function markQuantities(text: string): MarkedText | null {
  if (/[#@~]/.test(text)) return null;
  const quantities: MarkedText['quantities'] = { '#': [], '@': [], '~': [], '°': [] };
  const countlessText = text.replace(/\b2 (?=forces|perpendicular|fuerzas|supports|बल)/g, '');
  let remainder = '';
  let index = 0;
  for (const quantity of findQuantities(countlessText)) {
    const degreeSign =
      quantity.unit.length === 0 ? DEGREE_SIGN.exec(countlessText.slice(quantity.end)) : null;
    const marker = degreeSign
      ? '°'
      : (['#', '@', '~'] as const).find((candidate) =>
          hasSameDimension(MARKER_UNITS[candidate], quantity.unit),
        );
    if (!marker || quantity.value.lt(0)) return null;
    quantities[marker].push(quantity);
    remainder += countlessText.slice(index, quantity.start) + marker;
    index = quantity.end + (degreeSign?.[0].length ?? 0);
  }
  return { remainder: remainder + countlessText.slice(index), quantities };
}
