import type { Phrases } from '../../phrase-lists';

const LENGTH_UNITS: Phrases = { km: '(千米|公里)', m: '米', dm: '分米', cm: '厘米', mm: '毫米' };

export const UNIT_PHRASES: Phrases = {
  ...Object.fromEntries(
    Object.entries(LENGTH_UNITS).flatMap(([symbol, name]) => [
      [symbol, name],
      [`${symbol}^2`, `平方${name}`],
      [`${symbol}^3`, `立方${name}`],
    ]),
  ),
  hectares: '公顷',
  L: '升',
  mL: '毫升',
  tonnes: '吨',
  kg: '千克, 公斤',
  g: '克',
  mg: '毫克',
  days: '天, 日',
  hours: '小时',
  minutes: '分钟',
  seconds: '秒[钟]',
  'km/h': '(千米|公里)(/|每)[小]时',
  'm/s': '米(/|每)秒',
  inches: '英寸',
  feet: '英尺',
  miles: '英里',
  pounds: '磅',
  '°C': '摄氏度',
  '°F': '华氏度',
  degrees: '度',
  radians: '弧度',
};
