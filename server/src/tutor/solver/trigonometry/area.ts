import type { Area } from '../core/method';
import type { Random } from '../core/random';
import { ANGLE_METHODS, ANGLE_TEXT_METHODS } from './convert-angle';
import { TRIGONOMETRY_METHOD } from './evaluate-trigonometry';

function generateSpecialValue(random: Random): string {
  const name = random.pickItem(['sin', 'cos', 'tan']);
  const degrees = random.pickItem([30, 45, 60]) + 90 * random.pickInteger(0, 3);
  return `${name} ${degrees}°`;
}

export const TRIGONOMETRY_AREA: Area = {
  lineMethods: [TRIGONOMETRY_METHOD, ...ANGLE_METHODS],
  textMethods: ANGLE_TEXT_METHODS,
  generators: { trigonometry: generateSpecialValue },
};
