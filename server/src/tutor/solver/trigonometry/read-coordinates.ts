import { parseCapture } from '../core/template';
import type { Pair } from '../functions/pieces';

const COORDINATES = /^(?:[A-Z] ?=? ?)?\((?<x>[^,]+),(?<y>[^,]+)\)$/;

/** Reads "(3, π/4)" or "P(−7, 24)". Returns null for any other text. */
export function readCoordinates(text: string): Pair | null {
  const groups = COORDINATES.exec(text)?.groups;
  return groups ? [parseCapture(groups.x), parseCapture(groups.y)] : null;
}
