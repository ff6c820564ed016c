import { ANGLE_SUM_TEXT } from '../../locales/geometry/angles';
import type { RuleText } from '../../locales/rule-text';
import { createDifference, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { TextMethod } from '../core/method';
import type { Numeral } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { addEvaluationSteps } from '../percents/percent-steps';

const MAX_SIDE_COUNT = 360;

// prettier-ignore
const SIDE_COUNTS: Record<string, number> = {
  quadrilateral: 4, pentagon: 5, hexagon: 6, heptagon: 7, octagon: 8, nonagon: 9, decagon: 10, dodecagon: 12,
  cuadrilatero: 4, pentagono: 5, hexagono: 6, heptagono: 7, octagono: 8, eneagono: 9, decagono: 10, dodecagono: 12,
  四边形: 4, 五边形: 5, 六边形: 6, 七边形: 7, 八边形: 8, 九边形: 9, 十边形: 10, 十二边形: 12,
  चतुर्भुज: 4, पंचभुज: 5, षट्भुज: 6, सप्तभुज: 7, अष्टभुज: 8, नवभुज: 9, दशभुज: 10,
};

const POLYGON = String.raw`(?:(?<name>${Object.keys(SIDE_COUNTS).join('|')})|(?:polygon (?:with|that has|of) |poligono (?:regular )?de )?(?<count>\d+)(?:-gon|-sided polygon| sides| lados|边形| भुजाओं वाले बहुभुज))`;
const EACH_ANGLE = '(?:(?:measure|size) of )?(?:(?:each|1|one|an|the) )?';

function createPolygonMethod(
  templates: string[],
  kind: 'sum' | 'interior' | 'exterior',
): TextMethod {
  return createTemplateMethod(templates, ({ name, count }, problem) => {
    const sideCount = SIDE_COUNTS[name?.toLowerCase() ?? ''] ?? Number(count);
    if (sideCount < 3 || sideCount > MAX_SIDE_COUNT) return null;
    const derivation = new Derivation(problem.learner);
    const [sides, parameters] = [createRational(sideCount), { sideCount }];
    const shareEqually = (total: Expression, text: RuleText): Numeral =>
      addEvaluationSteps(derivation, createOperation('÷', [total, sides]), { text, parameters });
    if (kind === 'exterior') shareEqually(createRational(360), ANGLE_SUM_TEXT.shareExterior);
    else {
      const product = createOperation('×', [
        createDifference(sides, createRational(2)),
        createRational(180),
      ]);
      const sum = addEvaluationSteps(derivation, product, {
        text: ANGLE_SUM_TEXT.interiorSum,
        parameters,
      });
      if (kind === 'interior') shareEqually(sum.node, ANGLE_SUM_TEXT.shareInterior);
    }
    return {
      derivation,
      topicIds: ['angles'],
      answer: createDecimalAnswer(derivation, problem, '°'),
    };
  });
}

function listRegularTemplates(
  english: string,
  spanish: string,
  chinese: string,
  hindi: string,
): string[] {
  return [
    `${EACH_ANGLE}${english} (?:of|in) (?:a|the) regular ${POLYGON}`,
    `(?:cuanto mide |medida de )?(?:cada |el |un )?angulo ${spanish} de un ${POLYGON}(?: regular)?(?<=regular.*)`,
    `正${POLYGON}的(?:每个|每一个|一个)${chinese}(?:的度数)?`,
    `सम ${POLYGON} (?:का|के) (?:प्रत्येक|हर) ${hindi} कोण(?: का माप)?`,
  ];
}

export const POLYGON_ANGLE_METHODS: TextMethod[] = [
  createPolygonMethod(
    [
      `sum of (?:the measures of )?(?:all )?(?:the )?(?:interior )?angles? (?:measures )?(?:of|in) (?:an?|the) (?:convex |regular )?${POLYGON}`,
      `suma de los angulos (?:interiores|internos) de un ${POLYGON}`,
      `正?${POLYGON}的内角和`,
      `${POLYGON} के (?:अंतः|आंतरिक) कोणों का योग`,
    ],
    'sum',
  ),
  createPolygonMethod(
    listRegularTemplates('interior angle', '(?:interior|interno)', '内角', '(?:अंतः|आंतरिक)'),
    'interior',
  ),
  createPolygonMethod(
    listRegularTemplates('exterior angle', '(?:exterior|externo)', '外角', 'बाह्य'),
    'exterior',
  ),
];
