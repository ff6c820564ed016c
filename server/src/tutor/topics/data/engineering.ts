import type { TopicRow } from '../topic-row';

// prettier-ignore
export const ENGINEERING_TOPICS = [
  ['ohms-law', 8, 13, ['linear-equations'],
    { en: "Ohm's law and power", es: 'Ley de Ohm y potencia', zh: '欧姆定律与电功率', hi: 'ओम का नियम और शक्ति' }],
  ['resistor-networks', 9, 13, ['ohms-law'],
    { en: 'Series and parallel circuits', es: 'Circuitos en serie y en paralelo', zh: '串联与并联电路', hi: 'श्रेणी और समांतर परिपथ' }],
  ['circuit-analysis', 11, 13, ['resistor-networks'],
    { en: 'Circuit analysis', es: 'Análisis de circuitos', zh: '电路分析', hi: 'परिपथ विश्लेषण' }],
  ['force-components', 11, 13, ['forces', 'trigonometry'],
    { en: 'Force components and resultants', es: 'Componentes y resultante de fuerzas', zh: '力的分解与合成', hi: 'बल के घटक और परिणामी' }],
  ['moments-and-beams', 11, 13, ['forces'],
    { en: 'Moments and beams', es: 'Momentos y vigas', zh: '力矩与梁', hi: 'आघूर्ण और बीम' }],
  ['stress-and-strain', 12, 13, ['forces'],
    { en: 'Stress and strain', es: 'Esfuerzo y deformación', zh: '应力与应变', hi: 'प्रतिबल और विकृति' }],
  ['general-engineering', 0, 14, [],
    { en: 'Engineering', es: 'Ingeniería', zh: '工程', hi: 'इंजीनियरिंग' }],
] as const satisfies readonly TopicRow[];
