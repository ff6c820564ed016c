import { NETWORK_PROMPTS } from '../../locales/circuits/practice';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Area } from '../core/method';
import { solveNetwork } from './solve-network';

export const CIRCUITS_AREA: Area = {
  lineMethods: [],
  textMethods: [solveNetwork],
  generators: {
    'resistor-networks': (random, { language }) => {
      // In parallel, these two give `ratio` times `scale`.
      const [ratio, scale] = [random.pickInteger(2, 4), random.pickInteger(1, 5)];
      const first = (ratio + 1) * scale;
      return fillPlaceholders(
        random.pickItem(Object.values(NETWORK_PROMPTS))[language],
        { first, second: first * ratio },
        language,
      );
    },
  },
};
