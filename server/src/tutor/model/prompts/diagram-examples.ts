import type { Diagram } from '../../diagrams/diagram-schema';

/** The diagram types offered to the model. An example is far shorter than a JSON schema. */
// prettier-ignore
export const DIAGRAM_EXAMPLES: Diagram[] = [
  { type: 'counters', layout: 'groups', groups: [{ count: 5, removedCount: 2 }] },
  { type: 'fractionBars', bars: [{ numerator: 3, denominator: 4 }] },
  { type: 'numberLine', points: [{ value: 3, label: '3', isOpen: false }], jumps: [{ from: 3, to: 7, label: '+4' }], intervals: [] },
  { type: 'percentBar', percent: 25, percentLabel: '25%', partLabel: '?', wholeLabel: '80' },
  { type: 'shape', figure: { kind: 'rectangle', width: { value: 5, label: '5 m' }, height: { value: 3, label: '3 m' } } },
  { type: 'rightTriangle', base: { value: 4, label: '4' }, height: { value: 3, label: '3' }, hypotenuseLabel: '?', angleLabel: '', highlightedSide: 'hypotenuse' },
  { type: 'freeBody', bodyLabel: '5 kg', surfaceAngleDegrees: 0, forces: [{ magnitude: 49, angleDegrees: 270, label: '49 N', isHighlighted: false }] },
  { type: 'vectors', vectors: [{ magnitude: 50, angleDegrees: 30, label: '50 N', isHighlighted: true }], components: { xLabel: 'Fx', yLabel: 'Fy', angleLabel: '30°' } },
  { type: 'circuit', sourceLabel: '9 V', currentLabel: '', network: { kind: 'series', parts: [{ kind: 'resistor', label: '6 Ω', isHighlighted: false }, { kind: 'lamp', label: '3 Ω', isHighlighted: false }] } },
  { type: 'beam', length: 4, lengthUnit: 'm', supports: [{ kind: 'fixed', position: 0, reactionLabel: 'R' }], pointLoads: [{ position: 4, label: '2 kN' }], distributedLoads: [{ from: 0, to: 2, label: '1 kN/m' }] },
  { type: 'wave', cycleCount: 3, wavelengthLabel: 'λ = 2 m', amplitudeLabel: '', speedLabel: '' },
  { type: 'energyLevels', levels: [{ energy: -13.6, label: 'n = 1', energyLabel: '−13.6 eV' }, { energy: -3.4, label: 'n = 2', energyLabel: '−3.4 eV' }], transitions: [{ fromIndex: 1, toIndex: 0, label: '' }] },
  { type: 'punnettSquare', columnGametes: ['A', 'a'], rowGametes: ['a'], cells: [['Aa', 'aa']], highlightedGenotypes: ['aa'] },
  { type: 'table', headers: ['A', 'B'], rows: [['1', '0']], highlightedRow: null, highlightedColumn: null },
];
