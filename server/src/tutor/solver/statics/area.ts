import { fillPlaceholders } from '../../locales/rule-text';
import { STATICS_PROMPTS } from '../../locales/statics/practice';
import type { Area } from '../core/method';
import { solveBeam } from './solve-beam';
import { solveForces } from './solve-forces';

// prettier-ignore
const PYTHAGOREAN_LEGS = [[3, 4], [5, 12], [8, 15]] as const;

export const STATICS_AREA: Area = {
  lineMethods: [],
  textMethods: [solveBeam, solveForces],
  generators: {
    'force-components': (random, { language }) => {
      const [first, second] = random.pickItem(PYTHAGOREAN_LEGS);
      const scale = random.pickInteger(1, 5);
      return fillPlaceholders(
        STATICS_PROMPTS.resultant[language],
        { first: first * scale, second: second * scale },
        language,
      );
    },
    'moments-and-beams': (random, { language }) => {
      const span = random.pickInteger(4, 10);
      const parameters = {
        span,
        load: span * random.pickInteger(2, 6),
        distance: random.pickInteger(1, span - 1),
      };
      return fillPlaceholders(STATICS_PROMPTS.beam[language], parameters, language);
    },
  },
};
