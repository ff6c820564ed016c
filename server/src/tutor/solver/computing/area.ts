import { COMPUTING_PROMPTS } from '../../locales/computing/practice';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Area } from '../core/method';
import { solveBaseConversion } from './number-bases';
import { TRUTH_TABLE_METHOD } from './truth-table';

export const COMPUTING_AREA: Area = {
  lineMethods: [],
  textMethods: [solveBaseConversion, TRUTH_TABLE_METHOD],
  generators: {
    'number-bases': (random, { language }) => {
      const value = random.pickInteger(5, 127);
      const [prompt, base] = random.pickItem([
        [COMPUTING_PROMPTS.fromBinary, 2],
        [COMPUTING_PROMPTS.toBinary, 10],
      ] as const);
      return fillPlaceholders(prompt[language], { digits: value.toString(base) }, language);
    },
    'boolean-logic': (random, { language }) => {
      const expression = [
        ['A', 'NOT A'],
        ['AND', 'OR', 'XOR'],
        ['B', 'NOT B'],
      ]
        .map((choices) => random.pickItem(choices))
        .join(' ');
      return fillPlaceholders(COMPUTING_PROMPTS.truthTable[language], { expression }, language);
    },
  },
};
