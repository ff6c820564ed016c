import type { Area } from '../core/method';
import type { Random } from '../core/random';
import { findAnglePosition, findCofunction } from './angle-position';
import { ANGLE_METHODS, findCoterminalAngles } from './convert-angle';
import { TRIGONOMETRY_METHOD } from './evaluate-trigonometry';
import { IDENTITY_METHOD } from './identity-method';
import { convertMinutesAndSeconds } from './minutes-and-seconds';
import { convertPolarForm } from './polar-forms';
import { computeInPolarForm } from './polar-operations';
import { findRelatedValues } from './related-values';

function generateSpecialValue(random: Random): string {
  const name = random.pickItem(['sin', 'cos', 'tan']);
  const degrees = random.pickItem([30, 45, 60]) + 90 * random.pickInteger(0, 3);
  return `${name} ${degrees}°`;
}

export const TRIGONOMETRY_AREA: Area = {
  lineMethods: [IDENTITY_METHOD, TRIGONOMETRY_METHOD, ...ANGLE_METHODS],
  textMethods: [
    findCoterminalAngles,
    convertMinutesAndSeconds,
    convertPolarForm,
    computeInPolarForm,
    findRelatedValues,
    findAnglePosition,
    findCofunction,
  ],
  generators: { trigonometry: generateSpecialValue },
};
