import { BIOLOGY_PROMPTS } from '../../locales/biology/practice';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Area } from '../core/method';
import { solveGeneExpression } from './gene-expression';
import { solvePunnettSquare } from './punnett-square';

const PRACTICE_CODON_COUNT = 3;

export const BIOLOGY_AREA: Area = {
  // "Aa × Aa" also parses as a product of variables.
  lineMethods: [{ instructions: [], solveLine: solvePunnettSquare }],
  textMethods: [solvePunnettSquare, solveGeneExpression],
  generators: {
    genetics: (random, { language }) => {
      const dominant = random.pickItem([...'ABRT']);
      const recessive = dominant.toLowerCase();
      const genotypes = [dominant + dominant, dominant + recessive, recessive + recessive];
      const parameters = {
        first: dominant + recessive,
        second: random.pickItem(genotypes),
        offspring: random.pickItem(genotypes),
      };
      return fillPlaceholders(BIOLOGY_PROMPTS.cross[language], parameters, language);
    },
    'dna-and-proteins': (random, { language }) => {
      const bases = Array.from({ length: 3 * PRACTICE_CODON_COUNT }, () =>
        random.pickItem([...'ACGT']),
      ).join('');
      return fillPlaceholders(BIOLOGY_PROMPTS.transcription[language], { bases }, language);
    },
  },
};
