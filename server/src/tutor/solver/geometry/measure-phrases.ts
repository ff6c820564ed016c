import type { Measure } from './shape';
import type { ShapeName } from './shapes';

/** A sector's unit of angle is read from the angle itself. */
export const SHAPE_PHRASES: Record<
  Exclude<ShapeName, 'sectorInRadians' | 'hexagonWithApothem'>,
  string
> = {
  sectorInDegrees: 'sector, circular sector, sector circular, 扇形, त्रिज्यखंड',
  kite: 'kite, cometa, deltoide, 筝形, पतंग',
  prism: 'prism, prisma, 棱柱, प्रिज़्म',
  triangularPrism: 'triangular prism, prisma triangular, 三棱柱',
  pyramid: 'pyramid, pirámide, 棱锥, पिरामिड',
  rectangle: 'rectangle, rectangular, rectángulo, 长方形, 矩形, आयत, आयताकार',
  square: 'square, squares, cuadrado, 正方形, वर्ग, वर्गाकार',
  triangle: 'triangle, triangular, triángulo, 三角形, त्रिभुज',
  rightTriangle: `right triangle, right-angled triangle, right angled triangle, right-angle triangle, pythagorean theorem,
    pythagoras, pythagoras theorem, pythagoras' theorem, theorem of pythagoras, pythagoras's theorem, triángulo rectángulo, teorema de pitágoras, 直角三角形, 勾股定理, समकोण त्रिभुज`,
  equilateralTriangle: 'equilateral triangle, triángulo equilátero, 等边三角形, समबाहु त्रिभुज',
  isoscelesTriangle: 'isosceles triangle, triángulo isósceles, 等腰三角形, समद्विबाहु त्रिभुज',
  parallelogram: 'parallelogram, parallelograms, paralelogramo, 平行四边形, समांतर चतुर्भुज',
  trapezoid: 'trapezoid, trapezium, trapezoidal, trapecio, 梯形, समलंब',
  quadrilateral: 'quadrilateral, cuadrilátero, 四边形, चतुर्भुज',
  rhombus: 'rhombus, rombo, 菱形, समचतुर्भुज',
  pentagon: 'pentagon, pentágono, 五边形, पंचभुज',
  hexagon: 'hexagon, hexágono, 六边形, षट्भुज',
  regularPolygon: 'regular polygon, polígono regular, 正多边形',
  regularHeptagon: 'regular heptagon, heptágono regular, 正七边形',
  regularDecagon: 'regular decagon, decágono regular, 正十边形',
  regularPentagon: 'regular pentagon, pentágono regular, 正五边形',
  regularHexagon: 'regular hexagon, hexágono regular, 正六边形',
  regularOctagon: 'regular octagon, octágono regular, 正八边形',
  circle: 'circle, circular, círculo, 圆, 圆形, वृत्त, वृत्ताकार',
  quarterCircle: 'quarter circle, quarter-circle, quarter of a circle, quadrant of a circle',
  semicircle: 'semicircle, semi-circle, semicírculo, 半圆, अर्धवृत्त',
  cuboid: `cuboid, block, box, rectangular box, rectangular prism, rectangular solid, right rectangular prism, ortoedro, caja,
    prisma rectangular, 长方体, घनाभ`,
  cube: 'cube, cubes, cubical, cubo, 正方体, 立方体, घन',
  sphere:
    'sphere, spheres, spherical, ball, marble, globe, baseball, basketball, esfera, 球, 球体, गोला, गोले',
  hemisphere: 'hemisphere, semiesfera, 半球, अर्धगोले',
  cylinder:
    'cylinder, cylinders, cylindrical, circular cylinder, right circular cylinder, cilindro, 圆柱, 圆柱体, बेलन',
  cone: 'cone, cones, conical, circular cone, right circular cone, cono, 圆锥, शंकु',
  squarePyramid: 'square pyramid, square-based pyramid, pirámide cuadrangular, 正四棱锥',
  rectangularPyramid: 'rectangular pyramid, pirámide rectangular',
};

export const MEASURE_PHRASES: Record<Measure, string> = {
  length: 'length, how long, l =, largo, longitud, 长, लंबाई, लम्बाई',
  width: 'width, breadth, how wide, w =, ancho, anchura, 宽, चौड़ाई',
  height:
    'height, altitude, vertical height, depth, how tall, how high, h =, altura, alto, 高, ऊँचाई, ऊंचाई',
  base: 'base, bases, parallel sides, parallel side, b =, base mayor, base menor, 底, 底边, 上底, 下底, आधार, समांतर भुजाएँ',
  side: `side, sides, edge, edges, dimensions, base side, base edge, 2 sides, 3 sides, one side, 1 side, s =, lado, lados, arista,
    dimensiones, 边长, 棱长, 三边, भुजा, भुजाएँ, भुजाएं, किनारा`,
  leg: 'leg, legs, 2 legs, one leg, 1 leg, cateto, catetos, 直角边, 两条直角边, 两直角边, 一条直角边, 另一条直角边',
  hypotenuse: 'hypotenuse, hipotenusa, 斜边, कर्ण',
  radius: 'radius, radii, base radius, r =, radio, 半径, 底面半径, त्रिज्या',
  diameter: 'diameter, d =, base diameter, diámetro, 直径, 底面直径, व्यास',
  diagonal: 'diagonal, diagonals, diagonales, 对角线, विकर्ण',
  apothem: 'apothem, apotema, 边心距',
  slantHeight: 'slant height, generatriz, 母线, तिर्यक ऊँचाई',
  perimeter: 'perimeter, distance around, how far is it around, perímetro, 周长, परिमाप',
  circumference:
    'circumference, circunferencia, longitud de la circunferencia, longitud de una circunferencia, परिधि',
  area: 'area, area enclosed, how many square units, 面积, क्षेत्रफल',
  surfaceArea:
    'surface area, total surface area, área total, área superficial, 表面积, पृष्ठीय क्षेत्रफल, कुल पृष्ठीय क्षेत्रफल',
  lateralArea:
    'lateral area, lateral surface area, curved surface area, área lateral, 侧面积, वक्र पृष्ठीय क्षेत्रफल',
  baseArea:
    'base area, area of the base, area of its base, cross-sectional area, area of cross-section, area of the cross-section, área de la base, 底面积, आधार का क्षेत्रफल',
  arcLength: `arc, arc length, circular arc, length of the arc, length of an arc, length of a circular arc,
    length of the circular arc, arco, longitud del arco, longitud de arco, 弧长, चाप की लंबाई`,
  angle: 'angle, central angle, θ =, ángulo, ángulo central, 圆心角, कोण, केंद्रीय कोण',
  volume: 'volume, capacity, how many cubic units, volumen, 体积, आयतन',
};

/** Words for things with a shape, for the method, and for which side is meant when only one is left. */
export const IGNORED_MEASURE_PHRASES = `shape, shaped, shaped like, like, in the shape of, closed, solid, described, required, a formula, respectively, corresponding,
  subtended at the centre by, subtended at the center by, another, will, land, measurement, perpendicular, properties, property, formula, geometry, other,
  also, hence, each, leave, in simplest radical form, in radical form, in surd form, third, missing, unknown, remaining, equal, in terms of pi, in terms of π, exact, heron's formula, heron’s formula, intercepted, subtended, subtends, along,
  if, then, given that, information, measurements, shapes, figure, given, triangles, rectangles, circles, trapezoids,
  triangle properties, rectangle properties, garden, field, room, floor, window, rug, carpet, table, tabletop, pool, mirror, sign,
  flag, park, lot, plot, poster, picture, tile, sail, door, painting, patio, pond, plate, pizza, clock, suitcase, crate,
  drum, van, dish, lid, grill, road, tent, beach, fire pit, exactly like, assume, ’s, 's, can, tank, silo, playground, lawn, otro, tercer, jardín, terreno, mesa, 花坛, 操场, 一块, मैदान, बगीचे, तीसरी, दूसरी`;
