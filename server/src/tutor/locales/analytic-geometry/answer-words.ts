import type { Localized } from '../../learner';

export const COORDINATE_WORDS = {
  undefinedSlope: { en: 'Undefined', es: 'No definida', zh: '不存在', hi: 'अपरिभाषित' },
  noIntercept: { en: 'No intercept', es: 'No hay corte', zh: '没有交点', hi: 'कोई अंतःखंड नहीं' },
  parallel: { en: 'Parallel', es: 'Paralelas', zh: '平行', hi: 'समांतर' },
  perpendicular: { en: 'Perpendicular', es: 'Perpendiculares', zh: '垂直', hi: 'लंब' },
  neither: {
    en: 'Neither parallel nor perpendicular',
    es: 'Ni paralelas ni perpendiculares',
    zh: '既不平行也不垂直',
    hi: 'न समांतर, न लंब',
  },
  identical: { en: 'The same line', es: 'La misma recta', zh: '重合', hi: 'एक ही रेखा' },
} satisfies Record<string, Localized>;
