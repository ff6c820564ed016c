import type { Area } from '../core/method';
import type { Random } from '../core/random';
import { findAnglePosition } from './angle-position';
import { findCofunction } from './cofunctions';
import { ANGLE_CONVERSION_METHOD } from './convert-angle';
import { REFERENCE_ANGLE_METHOD, findCoterminalAngles } from './coterminal-angles';
import { TRIGONOMETRY_METHOD } from './evaluate-trigonometry';
import { evaluateWithAngleSplit } from './given-split';
import { IDENTITY_METHOD } from './identity-method';
import { convertMinutesAndSeconds } from './minutes-and-seconds';
import { convertPolarForm } from './polar-forms';
import { computeInPolarForm } from './polar-operations';
import { findRelatedValues } from './related-values';
import { findUnitCirclePoint } from './unit-circle-point';

function generateSpecialValue(random: Random): string {
  const name = random.pickItem(['sin', 'cos', 'tan']);
  const degrees = random.pickItem([30, 45, 60]) + 90 * random.pickInteger(0, 3);
  return `${name} ${degrees}°`;
}

export const TRIGONOMETRY_AREA: Area = {
  lineMethods: [
    IDENTITY_METHOD,
    TRIGONOMETRY_METHOD,
    ANGLE_CONVERSION_METHOD,
    REFERENCE_ANGLE_METHOD,
  ],
  textMethods: [
    findCoterminalAngles,
    convertMinutesAndSeconds,
    convertPolarForm,
    computeInPolarForm,
    findRelatedValues,
    findUnitCirclePoint,
    findAnglePosition,
    findCofunction,
    evaluateWithAngleSplit,
  ],
  generators: { trigonometry: generateSpecialValue },
};
