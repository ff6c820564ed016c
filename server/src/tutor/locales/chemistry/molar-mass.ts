import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

// prettier-ignore
export const CHEMISTRY_LABELS = {
  element: { en: 'Element', es: 'Elemento', zh: '元素', hi: 'तत्व' },
  atoms: { en: 'Atoms', es: 'Átomos', zh: '原子数', hi: 'परमाणु' },
  atomicMass: { en: 'Atomic mass', es: 'Masa atómica', zh: '相对原子质量', hi: 'परमाणु भार' },
  left: { en: 'Left', es: 'Izquierda', zh: '左边', hi: 'बाएँ' },
  right: { en: 'Right', es: 'Derecha', zh: '右边', hi: 'दाएँ' },
} satisfies Record<string, Localized>;

export const MOLAR_MASS_TEXT = {
  countAtoms: {
    en: [
      'Count the atoms',
      '{substance} has {counts}. The periodic table gives the mass of each.',
      'A small number counts the atom just before it. After a bracket, it multiplies everything inside. Water after a dot counts too.',
    ],
    es: [
      'Cuenta los átomos',
      '{substance} tiene {counts}. La tabla periódica da la masa de cada uno.',
      'Un subíndice cuenta el átomo anterior. Tras un paréntesis, multiplica todo lo de dentro. El agua tras un punto también cuenta.',
    ],
    zh: [
      '数出原子个数',
      '{substance} 含有 {counts}。从元素周期表查出各自的相对原子质量。',
      '下标表示它前面原子的个数。括号后的下标要乘括号里的所有原子。结晶水也要算上。',
    ],
    hi: [
      'परमाणु गिनें',
      '{substance} में {counts} हैं। हर एक का द्रव्यमान आवर्त सारणी से मिलता है।',
      'छोटा अंक अपने पहले वाले परमाणु को गिनता है। कोष्ठक के बाद वह अंदर के सभी परमाणुओं को गुणा करता है। बिंदु के बाद का जल भी गिनते हैं।',
    ],
  },
  multiplyMass: {
    en: [
      'Find the mass from {element}',
      'There are {count} atoms of {element} at {mass} each, which makes {result}.',
      'Every atom of an element adds the same average mass, so we multiply.',
    ],
    es: [
      'Halla la masa que aporta {element}',
      'Hay {count} átomos de {element}, de {mass} cada uno: en total {result}.',
      'Cada átomo de un elemento aporta la misma masa media, así que multiplicamos.',
    ],
    zh: [
      '算出 {element} 的总质量',
      '有 {count} 个 {element} 原子，每个是 {mass}，共 {result}。',
      '同种元素的每个原子平均质量相同，所以用乘法。',
    ],
    hi: [
      '{element} का कुल द्रव्यमान निकालें',
      '{element} के {count} परमाणु हैं और हर एक {mass} का है, यानी कुल {result}।',
      'एक तत्व का हर परमाणु बराबर औसत द्रव्यमान जोड़ता है, इसलिए गुणा करते हैं।',
    ],
  },
  addMasses: {
    en: [
      'Add the masses',
      'All the elements together make {total}.',
      'The mass of a formula is the mass of all its atoms.',
    ],
    es: [
      'Suma las masas',
      'Todos los elementos juntos dan {total}.',
      'La masa de una fórmula es la de todos sus átomos.',
    ],
    zh: ['把质量相加', '所有元素加起来是 {total}。', '化学式的质量等于其中所有原子的质量之和。'],
    hi: [
      'द्रव्यमान जोड़ें',
      'सभी तत्व मिलकर {total} होते हैं।',
      'सूत्र का द्रव्यमान उसके सभी परमाणुओं का द्रव्यमान है।',
    ],
  },
  stateMolarMass: {
    en: [
      'State the molar mass',
      'The molar mass of {substance} is about {result}.',
      'The same number, without the unit, is the relative formula mass. Books that round atomic masses get slightly different last digits.',
    ],
    es: [
      'Escribe la masa molar',
      'La masa molar de {substance} es aproximadamente {result}.',
      'El mismo número, sin unidad, es la masa molecular relativa. Si tu libro redondea las masas atómicas, cambian un poco las últimas cifras.',
    ],
    zh: [
      '写出摩尔质量',
      '{substance} 的摩尔质量约为 {result}。',
      '去掉单位就是相对分子质量。课本若把相对原子质量取整，末几位会略有不同。',
    ],
    hi: [
      'मोलर द्रव्यमान लिखें',
      '{substance} का मोलर द्रव्यमान लगभग {result} है।',
      'यही संख्या बिना मात्रक के आपेक्षिक आणविक द्रव्यमान है। किताब में परमाणु भार सन्निकट हों, तो आखिरी अंक थोड़े अलग आते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
