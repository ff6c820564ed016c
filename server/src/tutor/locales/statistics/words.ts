import type { Localized } from '../../learner';

// prettier-ignore
export const STATISTIC_NAMES = {
  mean: { en: 'Mean', es: 'Media', zh: '平均数', hi: 'माध्य' },
  median: { en: 'Median', es: 'Mediana', zh: '中位数', hi: 'माध्यिका' },
  mode: { en: 'Mode', es: 'Moda', zh: '众数', hi: 'बहुलक' },
  range: { en: 'Range', es: 'Rango', zh: '极差', hi: 'परास' },
  minimum: { en: 'Minimum', es: 'Mínimo', zh: '最小值', hi: 'न्यूनतम' },
  maximum: { en: 'Maximum', es: 'Máximo', zh: '最大值', hi: 'अधिकतम' },
  midrange: { en: 'Midrange', es: 'Rango medio', zh: '中列数', hi: 'मध्य-परास' },
  lowerQuartile: { en: 'Q1', es: 'Q1', zh: 'Q1', hi: 'Q1' },
  upperQuartile: { en: 'Q3', es: 'Q3', zh: 'Q3', hi: 'Q3' },
  quartiles: { en: 'Quartiles', es: 'Cuartiles', zh: '四分位数', hi: 'चतुर्थक' },
  summary: { en: 'Five-number summary', es: 'Resumen de cinco números', zh: '五数概括', hi: 'पाँच-संख्या सारांश' },
  interquartileRange: { en: 'IQR', es: 'Rango intercuartílico', zh: '四分位距', hi: 'अंतरचतुर्थक परास' },
  absoluteDeviation: { en: 'Mean absolute deviation', es: 'Desviación media', zh: '平均绝对偏差', hi: 'माध्य विचलन' },
  variance: { en: 'Variance', es: 'Varianza', zh: '方差', hi: 'प्रसरण' },
  standardDeviation: { en: 'Standard deviation', es: 'Desviación estándar', zh: '标准差', hi: 'मानक विचलन' },
} satisfies Record<string, Localized>;

export const DATA_KINDS = {
  sample: { en: 'sample', es: 'muestra', zh: '样本', hi: 'प्रतिदर्श' },
  population: { en: 'population', es: 'población', zh: '总体', hi: 'समष्टि' },
} satisfies Record<string, Localized>;
