import type { Localized } from '../../learner';

export const PRACTICE_PROMPTS = {
  simplify: {
    en: 'Simplify: {math}',
    es: 'Simplifica: {math}',
    zh: '化简：{math}',
    hi: 'सरल कीजिए: {math}',
  },
  expand: {
    en: 'Expand: {math}',
    es: 'Desarrolla: {math}',
    zh: '展开：{math}',
    hi: 'प्रसार कीजिए: {math}',
  },
  factor: {
    en: 'Factor: {math}',
    es: 'Factoriza: {math}',
    zh: '因式分解：{math}',
    hi: 'गुणनखंड कीजिए: {math}',
  },
  calculate: {
    en: 'Work out: {math}',
    es: 'Calcula: {math}',
    zh: '计算：{math}',
    hi: 'हल कीजिए: {math}',
  },
  evaluateAt: {
    en: 'Evaluate {math} when x = {value}',
    es: 'Evalúa {math} cuando x = {value}',
    zh: '当 x = {value} 时，求 {math} 的值',
    hi: 'यदि x = {value} हो, तो {math} का मान ज्ञात कीजिए',
  },
  evaluateFunction: {
    en: 'If f(x) = {math}, find f({value})',
    es: 'Si f(x) = {math}, halla f({value})',
    zh: '已知 f(x) = {math}，求 f({value})',
    hi: 'यदि f(x) = {math} हो, तो f({value}) ज्ञात कीजिए',
  },
} satisfies Record<string, Localized>;
