import { diagramSchema, type Diagram, type DiagramOfType } from '../../diagrams/diagram-schema';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';

type FunctionGraph = DiagramOfType<'functionGraph'>;

const SEGMENT_COUNT = 60;
const MAX_LABEL_LENGTH = 40;
const MAX_HEIGHT = 1e12;
const MIN_MARGIN = 2;
/** The margin on each side, as a share of the span of the markers and the shaded area. */
const MARGIN_RATIO = 0.3;

export interface GraphRequest {
  variable: string;
  curves: { expression: Expression; isDashed?: boolean }[];
  markers?: FunctionGraph['markers'];
  shadedArea?: FunctionGraph['shadedArea'];
  /** Defaults to the span of the markers and the shaded area, with a margin. */
  domain?: { from: number; to: number };
}

function getDefaultDomain({ markers = [], shadedArea }: GraphRequest): [number, number] {
  const positions = [...markers.map(({ x }) => x), ...Object.values(shadedArea ?? {})];
  if (positions.length === 0) positions.push(0);
  const [min, max] = [Math.min(...positions), Math.max(...positions)];
  const margin = Math.max(shadedArea ? 0 : MIN_MARGIN, (max - min) * MARGIN_RATIO);
  return [min - margin, max + margin];
}

/** Samples the curves. Returns undefined when one has another variable or is mostly undefined. */
export function createFunctionGraph(request: GraphRequest): Diagram | undefined {
  const { variable, domain, markers = [], shadedArea = null } = request;
  const [from, to] = domain ? [domain.from, domain.to] : getDefaultDomain(request);
  const positions = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_item, index) => from + ((to - from) * index) / SEGMENT_COUNT,
  );
  const curves: FunctionGraph['curves'] = [];
  for (const { expression, isDashed = false } of request.curves) {
    if (getVariables(expression).some((name) => name !== variable)) return undefined;
    const points = positions.map((x) => {
      const y = evaluateNumeric(expression, { [variable]: x });
      return { x, y: Math.abs(y) < MAX_HEIGHT ? y : null };
    });
    if (points.filter(({ y }) => y !== null).length < SEGMENT_COUNT / 4) return undefined;
    const label = `${variable === 'y' ? 'x' : 'y'} = ${formatText(expression)}`;
    curves.push({ label: label.length <= MAX_LABEL_LENGTH ? label : '', isDashed, points });
  }
  return diagramSchema.safeParse({ type: 'functionGraph', curves, markers, shadedArea }).data;
}
