import type { Localized } from '../learner';
import type { Diagram, DiagramOfType } from './diagram-schema';

type Subject = Exclude<Diagram['type'], 'shape'> | DiagramOfType<'shape'>['figure']['kind'];

function localize<Value>(en: Value, es: Value, zh: Value, hi: Value): Localized<Value> {
  return { en, es, zh, hi };
}

const TRIANGLE = localize('Triangle', 'Triángulo', '三角形', 'त्रिभुज');

export const DIAGRAM_NAMES: Record<Subject, Localized> = {
  balanceScale: localize('Balance scale', 'Balanza', '天平', 'तराज़ू'),
  fractionBars: localize('Fraction bars', 'Barras de fracciones', '分数条', 'भिन्न पट्टियाँ'),
  numberLine: localize('Number line', 'Recta numérica', '数轴', 'संख्या रेखा'),
  counters: localize('Counters', 'Fichas', '计数圆片', 'गोटियाँ'),
  columnLayout: localize('Working in columns', 'Cuenta en columnas', '竖式', 'स्तंभों में हल'),
  longDivision: localize('Long division', 'División larga', '除法竖式', 'लंबा भाग'),
  areaModel: localize('Area model', 'Modelo de área', '面积模型', 'क्षेत्रफल मॉडल'),
  percentBar: localize('Percent bar', 'Barra de porcentaje', '百分比条', 'प्रतिशत पट्टी'),
  rectangle: localize('Rectangle', 'Rectángulo', '长方形', 'आयत'),
  triangle: TRIANGLE,
  triangleBySides: TRIANGLE,
  parallelogram: localize('Parallelogram', 'Paralelogramo', '平行四边形', 'समांतर चतुर्भुज'),
  trapezoid: localize('Trapezoid', 'Trapecio', '梯形', 'समलंब'),
  regularPolygon: localize('Regular polygon', 'Polígono regular', '正多边形', 'सम बहुभुज'),
  circle: localize('Circle', 'Círculo', '圆', 'वृत्त'),
  sphere: localize('Sphere', 'Esfera', '球', 'गोला'),
  cuboid: localize('Rectangular prism', 'Prisma rectangular', '长方体', 'घनाभ'),
  pyramid: localize('Pyramid', 'Pirámide', '棱锥', 'पिरामिड'),
  cylinder: localize('Cylinder', 'Cilindro', '圆柱', 'बेलन'),
  cone: localize('Cone', 'Cono', '圆锥', 'शंकु'),
  rightTriangle: localize('Right triangle', 'Triángulo rectángulo', '直角三角形', 'समकोण त्रिभुज'),
  functionGraph: localize('Graph', 'Gráfica', '函数图像', 'आलेख'),
  dotPlot: localize('Dot plot', 'Diagrama de puntos', '点图', 'बिंदु आलेख'),
  freeBody: localize('Free-body diagram', 'Diagrama de cuerpo libre', '受力图', 'बल आरेख'),
  vectors: localize('Vector diagram', 'Diagrama de vectores', '向量图', 'सदिश आरेख'),
  circuit: localize('Circuit', 'Circuito', '电路图', 'परिपथ'),
  beam: localize('Beam', 'Viga', '梁', 'बीम'),
  wave: localize('Wave', 'Onda', '波形图', 'तरंग'),
  energyLevels: localize('Energy levels', 'Niveles de energía', '能级图', 'ऊर्जा स्तर'),
  table: localize('Table', 'Tabla', '表格', 'तालिका'),
  punnettSquare: localize('Punnett square', 'Cuadro de Punnett', '庞纳特方格', 'पनेट वर्ग'),
};

/** Words that precede a value: "height 4 cm". */
export const TERMS = {
  base: localize('base', 'base', '底', 'आधार'),
  height: localize('height', 'altura', '高', 'ऊँचाई'),
  length: localize('length', 'largo', '长', 'लंबाई'),
  width: localize('width', 'ancho', '宽', 'चौड़ाई'),
  side: localize('side', 'lado', '边', 'भुजा'),
  radius: localize('radius', 'radio', '半径', 'त्रिज्या'),
  diameter: localize('diameter', 'diámetro', '直径', 'व्यास'),
  hypotenuse: localize('hypotenuse', 'hipotenusa', '斜边', 'कर्ण'),
  angle: localize('angle', 'ángulo', '角', 'कोण'),
  left: localize('left side', 'lado izquierdo', '左边', 'बाईं ओर'),
  right: localize('right side', 'lado derecho', '右边', 'दाईं ओर'),
  removed: localize('take away', 'quitamos', '拿走', 'हटाए गए'),
  point: localize('point at', 'punto en', '实心点', 'बिंदु'),
  openPoint: localize('open point at', 'punto abierto en', '空心点', 'खाली बिंदु'),
  jump: localize('jump', 'salto', '跳跃', 'छलाँग'),
  shaded: localize('shaded', 'sombreado', '阴影部分', 'छायांकित'),
  transition: localize('transition', 'transición', '跃迁', 'संक्रमण'),
  series: localize('in series', 'en serie', '串联', 'श्रेणीक्रम में'),
  parallel: localize('in parallel', 'en paralelo', '并联', 'समांतर क्रम में'),
  load: localize('load', 'carga', '载荷', 'भार'),
  reaction: localize('reaction', 'reacción', '支座反力', 'प्रतिक्रिया'),
} satisfies Record<string, Localized>;

export const RANGE_FORMATS = localize<(from: string, to: string) => string>(
  (from, to) => `from ${from} to ${to}`,
  (from, to) => `de ${from} a ${to}`,
  (from, to) => `从 ${from} 到 ${to}`,
  (from, to) => `${from} से ${to} तक`,
);

export const PUNCTUATION = localize(
  { colon: ': ', separator: '; ' },
  { colon: ': ', separator: '; ' },
  { colon: '：', separator: '；' },
  { colon: ': ', separator: '; ' },
);
