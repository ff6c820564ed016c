/** An affine transform in the order of SVG's `matrix(a b c d e f)`. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export function transformPoint([a, b, c, d, e, f]: Matrix, x: number, y: number): [number, number] {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    ...transformPoint(outer, inner[4], inner[5]),
  ];
}

export function createTranslation(x: number, y: number): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function parseNumbers(list: string): number[] {
  return list
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

function createMatrix(name: string | undefined, values: number[]): Matrix {
  const [first = 0, second, third = 0] = values;
  switch (name) {
    case 'translate':
      return createTranslation(first, second ?? 0);
    case 'scale':
      return [first, 0, 0, second ?? first, 0, 0];
    case 'rotate': {
      const [centerX, centerY] = [second ?? 0, third];
      const cosine = Math.cos((first * Math.PI) / 180);
      const sine = Math.sin((first * Math.PI) / 180);
      const rotation: Matrix = [cosine, sine, -sine, cosine, centerX, centerY];
      return multiplyMatrices(rotation, createTranslation(-centerX, -centerY));
    }
    default:
      throw new Error(`Transform "${name}" is not supported.`);
  }
}

/** Returns `matrix` followed by the operations of an SVG `transform` attribute. */
export function applyTransform(matrix: Matrix, transform: string): Matrix {
  let result = matrix;
  for (const [, name, values = ''] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    result = multiplyMatrices(result, createMatrix(name, parseNumbers(values)));
  }
  return result;
}
