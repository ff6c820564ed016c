import type { Language } from '../learner';

const SPANISH_EVIDENCE =
  /[¿¡ñáéíóú]|(?<![\\a-z])(?:que|cuanto|cual|resuelve|resolver|calcula|calcular|halla|encuentra|simplifica|redondea|convierte|escribe|suma|resta|mas|menos|por|entre|igual|equis|dividido|los|las|del|una|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|trece|catorce|quince|dieci\w+|veint\w+|[a-z]+[ei]nta|cien|[a-z]*cientos?|medio|tercio|cuarto|de(?! broglie| moivre| morgan))\b/i;
const OTHER_LANGUAGE_EVIDENCE =
  /[\u0900-\u097f\u4e00-\u9fff]|(?<![a-záéíóúñ])(?:the|of|is|and|what|how|find|solve|round|then|to|plus|minus|times|equals|divided|simplify|evaluate|add|subtract|multiply|one|two|three|four|five|six|seven|eight|nine)(?![a-záéíóúñ])/i;

/**
 * Returns whether Spanish number words and separators apply to `text`. The text's words decide;
 * the profile's `language` breaks a tie.
 */
export function isSpanishText(text: string, language: Language): boolean {
  const hasSpanishWords = SPANISH_EVIDENCE.test(text);
  return hasSpanishWords === OTHER_LANGUAGE_EVIDENCE.test(text)
    ? language === 'es'
    : hasSpanishWords;
}
