import type { Localized } from '../../learner';

// prettier-ignore
export const COMPUTING_PROMPTS = {
  fromBinary: { en: 'Convert {digits} from binary to decimal.', es: 'Convierte {digits} de binario a decimal.', zh: '把二进制 {digits} 转换为十进制。', hi: '{digits} को बाइनरी से दशमलव में बदलिए।' },
  toBinary: { en: 'Convert {digits} from decimal to binary.', es: 'Convierte {digits} de decimal a binario.', zh: '把十进制 {digits} 转换为二进制。', hi: '{digits} को दशमलव से बाइनरी में बदलिए।' },
  truthTable: { en: 'Write the truth table for {expression}', es: 'Escribe la tabla de verdad de {expression}', zh: '写出 {expression} 的真值表', hi: '{expression} की सत्य सारणी बनाइए' },
} satisfies Record<string, Localized>;
