import type { Language } from '../learner';
import { Canvas } from './canvas/canvas';
import { describeDiagram } from './describe-diagram';
import { type Diagram, type DiagramOfType, diagramSchema } from './diagram-schema';
import { drawBalanceScale } from './drawings/balance-scale';
import { drawFractionBars, drawPercentBar } from './drawings/bars';
import { drawBeam } from './drawings/beam';
import { drawCircuit } from './drawings/circuit';
import { drawColumnLayout, drawLongDivision } from './drawings/columns';
import { drawCounters } from './drawings/counters';
import { drawDotPlot } from './drawings/dot-plot';
import { drawEnergyLevels } from './drawings/energy-levels';
import { drawFreeBody, drawVectors } from './drawings/forces';
import { drawFunctionGraph } from './drawings/function-graph';
import { drawAreaModel, drawPunnettSquare, drawTable } from './drawings/grids';
import { drawNumberLine } from './drawings/number-line';
import { drawRightTriangle } from './drawings/plane-figures';
import { drawShape } from './drawings/shape';
import { drawWave } from './drawings/wave';

export interface RenderedDiagram {
  svg: string;
  description: string;
}

const DRAW_FUNCTIONS: {
  [Type in Diagram['type']]: (canvas: Canvas, diagram: DiagramOfType<Type>) => void;
} = {
  balanceScale: drawBalanceScale,
  fractionBars: drawFractionBars,
  numberLine: drawNumberLine,
  counters: drawCounters,
  columnLayout: drawColumnLayout,
  longDivision: drawLongDivision,
  areaModel: drawAreaModel,
  percentBar: drawPercentBar,
  shape: drawShape,
  rightTriangle: drawRightTriangle,
  functionGraph: drawFunctionGraph,
  dotPlot: drawDotPlot,
  freeBody: drawFreeBody,
  vectors: drawVectors,
  circuit: drawCircuit,
  beam: drawBeam,
  wave: drawWave,
  energyLevels: drawEnergyLevels,
  table: drawTable,
  punnettSquare: drawPunnettSquare,
};

function drawDiagram<Type extends Diagram['type']>(
  type: Type,
  diagram: DiagramOfType<Type>,
): string {
  const canvas = new Canvas();
  DRAW_FUNCTIONS[type](canvas, diagram);
  return canvas.toSvg();
}

/** Returns null for data outside the schema's bounds: the step is then shown without a diagram. */
export function renderDiagram(diagram: Diagram, language: Language): RenderedDiagram | null {
  if (!diagramSchema.safeParse(diagram).success) return null;
  return {
    svg: drawDiagram(diagram.type, diagram),
    description: describeDiagram(diagram, language),
  };
}
