import type { Localized } from '../../learner';

export const MATRIX_ANSWERS = {
  singular: { en: 'Singular', es: 'Singular', zh: '奇异', hi: 'अव्युत्क्रमणीय' },
  nonsingular: { en: 'Nonsingular', es: 'No singular', zh: '非奇异', hi: 'व्युत्क्रमणीय' },
  noInverse: { en: 'No inverse', es: 'No tiene inversa', zh: '没有逆矩阵', hi: 'व्युत्क्रम नहीं है' },
  inverse: { en: 'Inverse', es: 'Inversa', zh: '逆矩阵', hi: 'व्युत्क्रम' },
  multiplicity: { en: 'multiplicity', es: 'multiplicidad', zh: '重数', hi: 'बहुलता' },
  pivots: {
    en: 'Pivots (row, column)',
    es: 'Pivotes (fila, columna)',
    zh: '主元位置（行，列）',
    hi: 'धुरी (पंक्ति, स्तंभ)',
  },
  noSolution: { en: 'No solution', es: 'No tiene solución', zh: '无解', hi: 'कोई हल नहीं' },
  undefinedResult: {
    en: 'Not defined',
    es: 'No está definido',
    zh: '没有定义',
    hi: 'परिभाषित नहीं है',
  },
} satisfies Record<string, Localized>;

export const MATRIX_PROMPTS = {
  determinant: {
    en: 'Find the determinant of {matrix}',
    es: 'Halla el determinante de {matrix}',
    zh: '求 {matrix} 的行列式',
    hi: '{matrix} का सारणिक ज्ञात कीजिए',
  },
  inverse: {
    en: 'Find the inverse of {matrix}',
    es: 'Halla la inversa de {matrix}',
    zh: '求 {matrix} 的逆矩阵',
    hi: '{matrix} का व्युत्क्रम ज्ञात कीजिए',
  },
  reducedForm: {
    en: 'Row reduce {matrix}',
    es: 'Reduce por filas {matrix}',
    zh: '把 {matrix} 化为行最简形',
    hi: '{matrix} का पंक्ति समानयन कीजिए',
  },
  eigenvalues: {
    en: 'Find the eigenvalues of {matrix}',
    es: 'Halla los valores propios de {matrix}',
    zh: '求 {matrix} 的特征值',
    hi: '{matrix} के आइगेन मान ज्ञात कीजिए',
  },
} satisfies Record<string, Localized>;
