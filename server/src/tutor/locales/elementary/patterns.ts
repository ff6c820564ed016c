import type { RuleText } from '../rule-text';

export const PATTERN_TEXT = {
  findDifference: {
    en: [
      'Find the step',
      'From each number to the next, the change is always {step}.',
      'Subtract each number from the one after it. The pattern holds when all the results agree.',
    ],
    es: [
      'Halla el salto',
      'De cada número al siguiente, el cambio es siempre {step}.',
      'Resta cada número al que le sigue. El patrón se cumple si todos los resultados coinciden.',
    ],
    zh: [
      '找出规律',
      '从每个数到下一个数，变化总是 {step}。',
      '用后一个数减前一个数，差都相同就找到了规律。',
    ],
    hi: [
      'अंतर खोजें',
      'हर संख्या से अगली तक बदलाव हमेशा {step} है।',
      'हर संख्या को उसके बाद वाली में से घटाओ। सभी अंतर बराबर हों तो पैटर्न सही है।',
    ],
  },
  findRatio: {
    en: [
      'Find the multiplier',
      'Each number is the one before it times {step}.',
      'Divide each number by the one before it. The pattern holds when all the results agree.',
    ],
    es: [
      'Halla el multiplicador',
      'Cada número es el anterior por {step}.',
      'Divide cada número entre el anterior. El patrón se cumple si todos los resultados coinciden.',
    ],
    zh: [
      '找出倍数',
      '每个数都是前一个数的 {step} 倍。',
      '用后一个数除以前一个数，商都相同就找到了规律。',
    ],
    hi: [
      'गुणक खोजें',
      'हर संख्या अपने से पहले वाली की {step} गुनी है।',
      'हर संख्या को उससे पहले वाली से भाग दो। सभी भागफल बराबर हों तो पैटर्न सही है।',
    ],
  },
  continuePattern: {
    en: [
      'Find the next number',
      'We take the same step again: {fact}.',
      'Each new number comes from the one just before it.',
    ],
    es: [
      'Halla el número siguiente',
      'Damos el mismo paso otra vez: {fact}.',
      'Cada número nuevo sale del que tiene justo antes.',
    ],
    zh: ['求下一个数', '按同样的规律再算一次：{fact}。', '每个新的数都由它前面的那个数得到。'],
    hi: ['अगली संख्या निकालें', 'वही चरण फिर दोहराते हैं: {fact}।', 'हर नई संख्या ठीक पिछली संख्या से बनती है।'],
  },
  reversePattern: {
    en: [
      'Find the number before',
      'We undo one step: {fact}.',
      'To move left in the pattern, we do the opposite operation.',
    ],
    es: [
      'Halla el número anterior',
      'Deshacemos un paso: {fact}.',
      'Para ir hacia la izquierda en el patrón, hacemos la operación contraria.',
    ],
    zh: ['求前一个数', '倒着算一次：{fact}。', '要往左找数，就做相反的运算。'],
    hi: [
      'पिछली संख्या निकालें',
      'एक चरण उलटते हैं: {fact}।',
      'पैटर्न में बाईं ओर जाने के लिए उलटी संक्रिया करते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
