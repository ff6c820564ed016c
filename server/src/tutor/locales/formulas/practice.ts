import type { Localized } from '../../learner';

// prettier-ignore
export const FORMULA_PROMPTS = {
  givens: { en: '{givens}. Find the {name}.', es: 'Datos: {givens}. Halla: {name}.', zh: '已知 {givens}，求{name}。', hi: '{givens}। {name} ज्ञात कीजिए।' },
  speed: { en: 'A train travels {distance} km in {time} hours. What is its speed?', es: 'Un tren recorre {distance} km en {time} horas. ¿Cuál es su velocidad?', zh: '一列火车 {time} 小时行驶 {distance} 千米，它的速度是多少？', hi: 'एक ट्रेन {time} घंटे में {distance} किमी चलती है। उसकी चाल क्या है?' },
  force: { en: 'A {mass} kg cart accelerates at {acceleration} m/s². What is the net force?', es: 'Un carro de {mass} kg acelera a {acceleration} m/s². ¿Cuál es la fuerza neta?', zh: '质量为 {mass} kg 的小车，加速度为 {acceleration} m/s²，求合力。', hi: '{mass} kg की गाड़ी का त्वरण {acceleration} m/s² है। परिणामी बल ज्ञात कीजिए।' },
  photon: { en: 'Find the energy of a photon with wavelength {wavelength} nm.', es: 'Halla la energía de un fotón con longitud de onda {wavelength} nm.', zh: '求波长为 {wavelength} nm 的光子的能量。', hi: '{wavelength} nm तरंगदैर्ध्य वाले फोटॉन की ऊर्जा ज्ञात कीजिए।' },
  moles: { en: 'How many moles are in {mass} g of {substance}?', es: '¿Cuántos moles hay en {mass} g de {substance}?', zh: '求 {mass} g {substance} 的物质的量。', hi: '{mass} g {substance} में कितने मोल हैं?' },
} satisfies Record<string, Localized>;
