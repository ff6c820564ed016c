import { describe, expect, it } from 'vitest';

import { createScale, formatValue } from '../../../src/tutor/diagrams/canvas/scale';
import { clipPolyline, listBranches } from '../../../src/tutor/diagrams/drawings/graph-window';
import { renderDiagram } from '../../../src/tutor/diagrams/render-diagram';
import { listElements, listTexts } from '../svg/native-svg';
import {
  createCurve,
  createMeasure,
  createPan,
  createResistor,
  SAMPLE_DIAGRAMS,
} from './sample-diagrams';

function drawSvg(diagram) {
  return renderDiagram(diagram, 'en').svg;
}

function drawSample(type) {
  return drawSvg(SAMPLE_DIAGRAMS.find((diagram) => diagram.type === type));
}

function listFilled(svg, name, token) {
  return listElements(svg, name).filter(({ fill }) => fill === `var(--${token})`);
}

function findText(svg, content) {
  const { x, y } = listElements(svg, 'text').find(({ text }) => text === content);
  return { x: Number(x), y: Number(y) };
}

describe('balance scale', () => {
  const svg = drawSvg({
    type: 'balanceScale',
    variable: 'x',
    left: createPan(3, 6, 1, 6),
    right: createPan(1, 14, 1, 6),
  });

  it('fills the items that remain', () => {
    expect(listFilled(svg, 'rect', 'primary')).toHaveLength(2);
    expect(listFilled(svg, 'circle', 'accent')).toHaveLength(8);
  });

  it('outlines the units that are removed', () => {
    expect(listElements(svg, 'circle').filter((circle) => circle['stroke-dasharray'])).toHaveLength(
      12,
    );
  });
});

describe('fraction bars', () => {
  it('spreads an improper fraction over several wholes', () => {
    const svg = drawSvg({ type: 'fractionBars', bars: [{ numerator: 7, denominator: 5 }] });

    expect(listFilled(svg, 'rect', 'primary')).toHaveLength(7);
    expect(listFilled(svg, 'rect', 'border')).toHaveLength(3);
  });

  it('ends equivalent fractions at the same position', () => {
    const svg = drawSvg({
      type: 'fractionBars',
      bars: [
        { numerator: 3, denominator: 4 },
        { numerator: 9, denominator: 12 },
      ],
    });
    const getEnd = (token) =>
      Math.max(...listFilled(svg, 'rect', token).map(({ x, width }) => Number(x) + Number(width)));

    expect(getEnd('primary')).toBeCloseTo(getEnd('accent'));
  });
});

describe('number line', () => {
  const drawPoints = (points) => drawSvg({ type: 'numberLine', points, jumps: [], intervals: [] });

  it('places a point between its neighbouring ticks', () => {
    const svg = drawPoints([
      { value: -2, label: '', isOpen: false },
      { value: 2.5, label: '', isOpen: false },
    ]);

    const centerX = Number(listElements(svg, 'circle')[1].cx);

    expect(centerX).toBeCloseTo((findText(svg, '2').x + findText(svg, '3').x) / 2, 0);
  });

  it('draws an excluded boundary hollow', () => {
    expect(
      listFilled(drawPoints([{ value: 3, label: '3', isOpen: true }]), 'circle', 'background'),
    ).toHaveLength(1);
  });

  it('stacks the labels of points that nearly coincide', () => {
    const svg = drawPoints(
      [0, 1000, 1001].map((value) => ({ value, label: `n = ${value}`, isOpen: false })),
    );

    expect(findText(svg, 'n = 1001').y - findText(svg, 'n = 1000').y).toBeGreaterThan(15);
  });
});

describe('createScale', () => {
  it.each([
    [
      [2, 5],
      ['1', '2', '3', '4', '5', '6'],
    ],
    [
      [0, 95],
      ['0', '20', '40', '60', '80', '100', '120'],
    ],
    [
      [0.1, 0.3],
      ['0.05', '0.1', '0.15', '0.2', '0.25', '0.3', '0.35'],
    ],
    [[-1], ['−5', '−4', '−3', '−2', '−1', '0', '1', '2', '3']],
  ])('chooses round ticks for %j', (values, expected) => {
    const scale = createScale(values, { length: 100, maxIntervalCount: 10, margin: 0.08 });

    expect(scale.ticks.map(formatValue)).toEqual(expected);
  });
});

describe('counters', () => {
  it.each(['tenFrames', 'groups', 'array'])('draws one circle per counter as %s', (layout) => {
    const groups = [
      { count: 8, removedCount: 0 },
      { count: 5, removedCount: 2 },
    ];

    expect(listElements(drawSvg({ type: 'counters', layout, groups }), 'circle')).toHaveLength(13);
  });
});

describe('columns', () => {
  it('aligns digits of the same place value', () => {
    const svg = drawSample('columnLayout');

    expect(findText(svg, '7').x).toBe(findText(svg, '5').x);
  });

  it('writes the remainder on the line of the quotient', () => {
    const svg = drawSample('longDivision');

    expect(Math.abs(findText(svg, 'R 5').y - findText(svg, '6').y)).toBeLessThan(2);
  });
});

describe('percent bar', () => {
  it('marks the part at its share of the whole', () => {
    const svg = drawSample('percentBar');

    expect(findText(svg, '35%').x / findText(svg, '100%').x).toBeCloseTo(0.35);
  });
});

describe('shapes', () => {
  it('keeps the proportions of a rectangle', () => {
    const svg = drawSvg({
      type: 'shape',
      figure: { kind: 'rectangle', width: createMeasure(10), height: createMeasure(4) },
    });

    expect(listElements(svg, 'path')[0].d).toBe('M0 0L190 0L190 -76L0 -76Z');
  });

  it.each(
    SAMPLE_DIAGRAMS.filter(({ type }) => type === 'shape').map(({ figure }) => [
      figure.kind,
      figure,
    ]),
  )('shows every label of a %s', (_kind, figure) => {
    const labels = JSON.stringify(figure).match(/\d+ cm/g);

    expect(listTexts(drawSvg({ type: 'shape', figure })).sort()).toEqual(labels.sort());
  });
});

describe('function graph', () => {
  it('does not join the branches of tan x', () => {
    expect(listBranches(createCurve('', Math.tan, -3, 3))).toHaveLength(3);
  });

  it('keeps an oscillating curve whole', () => {
    expect(listBranches(createCurve('', Math.sin, -20, 20))).toHaveLength(1);
  });

  it('clips a curve that leaves the window and returns', () => {
    expect(
      clipPolyline(
        [
          [0, 0],
          [2, 2],
          [4, 0],
        ],
        1,
        0,
        1,
      ),
    ).toEqual([
      [
        [0, 0],
        [1, 1],
      ],
      [
        [3, 1],
        [4, 0],
      ],
    ]);
  });

  it('places a marker at its coordinates', () => {
    const svg = drawSample('functionGraph');

    expect(Number(listElements(svg, 'circle')[1].cx)).toBe(findText(svg, '2').x);
  });
});

describe('dot plot', () => {
  it('stacks equal values', () => {
    const dots = listElements(
      drawSvg({ type: 'dotPlot', values: [5, 1, 5, 5], markers: [] }),
      'circle',
    ).slice(1);

    expect(new Set(dots.map(({ cx }) => cx)).size).toBe(1);
    expect(new Set(dots.map(({ cy }) => cy)).size).toBe(3);
  });
});

describe('science diagrams', () => {
  it.each([
    ['series', 'y'],
    ['parallel', 'x'],
  ])('gives resistors in %s the same %s', (kind, axis) => {
    const network = { kind, parts: [createResistor('A'), createResistor('B')] };
    const svg = drawSvg({ type: 'circuit', sourceLabel: '9 V', currentLabel: '', network });

    expect(findText(svg, 'A')[axis]).toBe(findText(svg, 'B')[axis]);
  });

  it('dimensions a beam between its supports and loads', () => {
    expect(listTexts(drawSample('beam')).slice(-3)).toEqual(['2 m', '1 m', '3 m']);
  });

  it('points weight downwards', () => {
    const svg = drawSample('freeBody');

    expect(findText(svg, 'W = 49 N').y).toBeGreaterThan(findText(svg, '5 kg').y);
  });

  it('draws a higher energy level higher', () => {
    const svg = drawSample('energyLevels');

    expect(findText(svg, 'n = 4').y).toBeLessThan(findText(svg, 'n = 3').y);
  });

  it('highlights the chosen genotype', () => {
    expect(
      listFilled(drawSample('punnettSquare'), 'text', 'onAccent').map(({ text }) => text),
    ).toEqual(['aa']);
  });
});
