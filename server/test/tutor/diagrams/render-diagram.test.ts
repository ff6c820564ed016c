import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { diagramSchema } from '../../../src/tutor/diagrams/diagram-schema';
import { renderDiagram } from '../../../src/tutor/diagrams/render-diagram';
import { LANGUAGES } from '../../../src/tutor/learner';
import { expectNativeSvg, getSize, listTexts } from '../svg/native-svg';
import { createPan, SAMPLE_DIAGRAMS } from './sample-diagrams';

const SAMPLES = SAMPLE_DIAGRAMS.map((diagram) => [
  diagram.figure?.kind ?? diagram.layout ?? diagram.type,
  diagram,
]);

/** Generates any data of the shape that a JSON Schema describes, extremes included. */
function createArbitrary(schema) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createArbitrary));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const range = { min: schema.minimum, max: schema.maximum };
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([key, value]) => [key, createArbitrary(value)]),
        ),
      );
    case 'array':
      return fc.array(createArbitrary(schema.items), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
        size: 'xsmall',
      });
    case 'string':
      return fc.string({ minLength: schema.minLength, maxLength: schema.maxLength });
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.oneof(
        fc.double({ ...range, noNaN: true }),
        fc.integer({ min: Math.max(Math.ceil(range.min), -6), max: 6 }),
      );
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

describe('renderDiagram', () => {
  it('has a sample of every type', () => {
    const types = diagramSchema.options.map((option) => option.shape.type.value);

    expect(new Set(SAMPLE_DIAGRAMS.map(({ type }) => type))).toEqual(new Set(types));
  });

  it.each(SAMPLES)("fits a typical %s to a phone's width", (_name, diagram) => {
    const { width, height } = getSize(renderDiagram(diagram, 'en').svg);

    expect(width).toBeLessThanOrEqual(330);
    expect(height).toBeLessThanOrEqual(280);
  });

  it.each(SAMPLES)('describes a %s in each language', (_name, diagram) => {
    const descriptions = LANGUAGES.map((language) => renderDiagram(diagram, language).description);

    expect(new Set(descriptions).size).toBe(LANGUAGES.length);
  });

  it.each(diagramSchema.options.map((option) => [option.shape.type.value, option]))(
    'draws any valid %s as native SVG of bounded size',
    (_type, schema) => {
      const diagrams = createArbitrary(schema.toJSONSchema()).filter(
        (diagram) => schema.safeParse(diagram).success,
      );

      fc.assert(
        fc.property(diagrams, (diagram) => {
          const { svg } = renderDiagram(diagram, 'en');
          expectNativeSvg(svg);
          expect(Math.max(...Object.values(getSize(svg)))).toBeLessThan(2000);
        }),
        { seed: 1, numRuns: 60 },
      );
    },
  );

  it("states the diagram's own numbers in the description", () => {
    const diagram = {
      type: 'balanceScale',
      variable: 'n',
      left: createPan(2, 6, 0, 6),
      right: createPan(0, 14),
    };

    expect(renderDiagram(diagram, 'es').description).toBe(
      'Balanza: lado izquierdo 2n + 6; quitamos 6; lado derecho 14',
    );
  });

  it("returns null for data outside the schema's bounds", () => {
    expect(
      renderDiagram({ type: 'fractionBars', bars: [{ numerator: 1, denominator: 1000 }] }, 'en'),
    ).toBeNull();
  });

  it('keeps markup in a label as text', async () => {
    const label = ']]></text><a> & \u0000';
    const diagram = {
      type: 'table',
      headers: [label],
      rows: [['x < 3']],
      highlightedRow: null,
      highlightedColumn: null,
    };

    const { svg } = renderDiagram(diagram, 'en');

    expectNativeSvg(svg);
    expect(listTexts(svg)).toContain('<![CDATA[x < 3]]>');
    await expect(sharp(Buffer.from(svg)).metadata()).resolves.toMatchObject({ format: 'svg' });
  });
});
