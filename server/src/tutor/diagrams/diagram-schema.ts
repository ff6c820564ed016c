import { z } from 'zod';

import {
  dotPlotSchema,
  functionGraphSchema,
  rightTriangleSchema,
  shapeSchema,
} from './schemas/geometry-schemas';
import {
  areaModelSchema,
  balanceScaleSchema,
  columnLayoutSchema,
  countersSchema,
  fractionBarsSchema,
  longDivisionSchema,
  numberLineSchema,
  percentBarSchema,
} from './schemas/number-schemas';
import {
  beamSchema,
  circuitSchema,
  energyLevelsSchema,
  freeBodySchema,
  punnettSquareSchema,
  tableSchema,
  vectorsSchema,
  waveSchema,
} from './schemas/science-schemas';

/** A diagram as data. The solver and the model both describe diagrams this way, never as SVG. */
export const diagramSchema = z.discriminatedUnion('type', [
  balanceScaleSchema,
  fractionBarsSchema,
  numberLineSchema,
  countersSchema,
  columnLayoutSchema,
  longDivisionSchema,
  areaModelSchema,
  percentBarSchema,
  shapeSchema,
  rightTriangleSchema,
  functionGraphSchema,
  dotPlotSchema,
  freeBodySchema,
  vectorsSchema,
  circuitSchema,
  beamSchema,
  waveSchema,
  energyLevelsSchema,
  tableSchema,
  punnettSquareSchema,
]);

export type Diagram = z.infer<typeof diagramSchema>;

export type DiagramOfType<Type extends Diagram['type']> = Extract<Diagram, { type: Type }>;
