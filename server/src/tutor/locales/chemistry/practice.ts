import type { Localized } from '../../learner';

// prettier-ignore
export const CHEMISTRY_PROMPTS = {
  molarMass: { en: 'Find the molar mass of {substance}.', es: 'Halla la masa molar de {substance}.', zh: '求 {substance} 的摩尔质量。', hi: '{substance} का मोलर द्रव्यमान ज्ञात कीजिए।' },
  balancing: { en: 'Balance {reaction}', es: 'Balancea {reaction}', zh: '配平 {reaction}', hi: 'संतुलित कीजिए: {reaction}' },
  stoichiometry: { en: '{reaction}. How many grams of {product} form from {mass} g of {reactant}?', es: '{reaction}. ¿Cuántos gramos de {product} se forman a partir de {mass} g de {reactant}?', zh: '{reaction}。{mass} g {reactant} 完全反应，生成多少克 {product}？', hi: '{reaction}। {mass} g {reactant} से कितने ग्राम {product} बनेगा?' },
} satisfies Record<string, Localized>;
