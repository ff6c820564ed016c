import type { Canvas } from '../canvas/canvas';
import type { DiagramOfType } from '../diagram-schema';
import {
  drawParallelogram,
  drawRectangle,
  drawRegularPolygon,
  drawRoundFigure,
  drawTrapezoid,
  drawTriangle,
  drawTriangleBySides,
} from './plane-figures';
import { drawRectangularSolid, drawRoundSolid } from './solids';

export function drawShape(canvas: Canvas, { figure }: DiagramOfType<'shape'>): void {
  switch (figure.kind) {
    case 'rectangle':
      return drawRectangle(canvas, figure);
    case 'triangle':
      return drawTriangle(canvas, figure);
    case 'triangleBySides':
      return drawTriangleBySides(canvas, figure);
    case 'parallelogram':
      return drawParallelogram(canvas, figure);
    case 'trapezoid':
      return drawTrapezoid(canvas, figure);
    case 'regularPolygon':
      return drawRegularPolygon(canvas, figure);
    case 'circle':
    case 'sphere':
      return drawRoundFigure(canvas, figure);
    case 'cuboid':
    case 'pyramid':
      return drawRectangularSolid(canvas, figure);
    case 'cylinder':
    case 'cone':
      return drawRoundSolid(canvas, figure);
  }
}
