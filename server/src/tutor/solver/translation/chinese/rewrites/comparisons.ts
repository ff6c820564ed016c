import type { Rewrite } from '../../glossary';
import { compilePattern } from './patterns';

const JOIN = '(?:[把将]它们)?连接(?:起来)?';
const ORDERS = [
  { sign: '<', direction: '从小到大排列' },
  { sign: '>', direction: '从大到小排列' },
];
/** 在○里填上">""<"或"=" */
const FILL_IN_SIGN =
  '(?:在(?:_|圆圈|横线)[里内中上])?[填用选][上入写填]?[<>=](?:[,或和 ]*[<>=]){1,2}号?(?:填空|连接)?';

/** Every request to order becomes 从…排列, and every request for a sign becomes 比较. */
export const COMPARISON_REWRITES: readonly Rewrite[] = [
  [/大于号/g, '>'],
  [/小于号/g, '<'],
  [/按?照?[从由](小到大|大到小)的?(?:顺序|次序)?(?:排列|排序|排一排)?(?:起来)?/g, '从$1排列'],
  [
    compilePattern(
      `(?<=从小到大排列.*),?[并再]?用<号?${JOIN}|(?<=从大到小排列.*),?[并再]?用>号?${JOIN}`,
    ),
    '',
  ],
  [compilePattern(`(?<=比较.*),?[并再]?用不等号${JOIN}`), ''],
  ...ORDERS.map(({ sign, direction }): Rewrite => [
    compilePattern(`用${sign}号?(?:[把将](.*?)连接|连接(下列))(?:起来)?`),
    `把$1$2${direction}`,
  ]),
  [compilePattern(FILL_IN_SIGN), '比较'],
  [/(?<=比较.*)(?:的?大小|\(比较\))/g, ''],
  [/(?<=比较下列)(?![:.,]|\p{sc=Han})/gu, ':'],
  [/^(.*)\(比较\)/g, '比较:$1'],
];
