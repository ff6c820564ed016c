import { diagramSchema, type Diagram } from '../../diagrams/diagram-schema';
import type { Language } from '../../learner';
import { LEGEND_ENTRY, MEASURE_NAMES } from '../../locales/geometry/measure-names';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Relation } from '../../math/expression';
import { getVariables } from '../../math/tree';
import type { GetSegment, Measure, Shape } from './shape';
import { SHAPES } from './shapes';

export function formatLegend(shape: Shape, formula: Relation, language: Language): string {
  const measures = Object.keys(shape.symbols) as Measure[];
  const usesSides = ['a', 'b', 'c'].every((symbol) => getVariables(formula).includes(symbol));
  return getVariables(formula)
    .flatMap((symbol) => {
      const measure = measures.find(
        (name) => shape.symbols[name]?.includes(symbol) && !(usesSides && name === 'base'),
      );
      return measure
        ? fillPlaceholders(
            LEGEND_ENTRY[language],
            { symbol, name: MEASURE_NAMES[measure] },
            language,
          )
        : [];
    })
    .join(', ');
}

export function createShapeDiagram(
  shape: Shape,
  getSegment: GetSegment,
  unknownSymbol: string,
): Diagram | undefined {
  const sides = { a: 'height', b: 'base', c: 'hypotenuse' } as Record<string, string | undefined>;
  if (!shape.createFigures && shape !== SHAPES.rightTriangle) return undefined;
  const candidates = shape.createFigures
    ? shape.createFigures(getSegment).map((figure) => ({ type: 'shape', figure }))
    : [
        {
          type: 'rightTriangle',
          base: getSegment('b'),
          height: getSegment('a'),
          hypotenuseLabel: getSegment('c').label,
          angleLabel: '',
          highlightedSide: sides[unknownSymbol] ?? null,
        },
      ];
  return candidates.map((candidate) => diagramSchema.safeParse(candidate).data).find(Boolean);
}
