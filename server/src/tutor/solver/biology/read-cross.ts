import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';

/** One or two genes, each a pair of the same letter. */
const GENOTYPE = /(?<![a-z])([a-z])\1(?:(?!\1)([a-z])\2)?(?![a-z])/gi;
const BARE_CROSS = /^§ ?[x×] ?§$/i;

const WORDS = new Lexicon({
  cross: `punnett[ square], cross[ed|ing], monohybrid, dihybrid, offspring, progeny, parents, cuadro de punnett, cruce, cruza[r|n], descendencia,
    杂交, 后代, 子代, 庞尼特方格, 棋盘格, संकरण, पनेट वर्ग, संतान, संतति`,
  genotypeRatio: 'genotyp(e|ic) ratio[s], proporción genotípica, 基因型[的]比[例], जीनप्ररूप अनुपात',
  phenotypeRatio:
    'phenotyp(e|ic) ratio[s], proporción fenotípica, 表[现]型[的]比[例], लक्षणप्ररूप अनुपात',
  probability: 'probability, chance, fraction, proportion, probabilidad, fracción, 概率, प्रायिकता',
  percentage: 'percent[age], porcentaje, 百分比, प्रतिशत',
  dominant: 'dominant[ phenotype| trait], [fenotipo ]dominante, 显性[性状], प्रभावी',
  recessive: '[homozygous ]recessive[ phenotype| trait], [fenotipo ]recesivo, 隐性[性状], अप्रभावी',
  heterozygous: 'heterozygous, heterocigot(o|a), 杂合[子], विषमयुग्मजी',
  homozygousDominant: 'homozygous dominant, homocigot(o|a) dominante, 显性纯合[子]',
  neutral: `${FUNCTION_WORDS}, §, x, ×, between, from, genotype[s], draw, make, complete, use, plant[s], child, being, getting, expected,
    entre, genotipo[s], obtener, haz, 基因型, 中, 出现, 画出, जीनप्ररूप, होने, बनाइए, से`,
});

type Tag = NonNullable<ReturnType<typeof WORDS.readTags>>[number];

const TRAIT_TESTS: Partial<Record<Tag, (genotype: string) => boolean>> = {
  dominant: (genotype) => /^[A-Z]/.test(genotype),
  recessive: (genotype) => /^[a-z]/.test(genotype),
  heterozygous: (genotype) => /^[A-Z][a-z]/.test(genotype),
  homozygousDominant: (genotype) => /^[A-Z]{2}/.test(genotype),
};

export function splitGenes(genotype: string): string[] {
  return genotype.match(/../g) ?? [];
}

/** Writes the dominant allele of each gene first. */
export function sortAlleles(genotype: string): string {
  return splitGenes(genotype)
    .map((gene) => [...gene].sort().join(''))
    .join('');
}

export interface CrossRequest {
  parents: [string, string];
  tags: Tag[];
  /** Selects the offspring whose probability is asked for. */
  isAsked?: (genotype: string) => boolean;
}

export function readCross(text: string): CrossRequest | null {
  const genotypes = text.match(GENOTYPE)?.map(sortAlleles) ?? [];
  if (
    genotypes.length < 2 ||
    genotypes.length > 3 ||
    new Set(genotypes.map((genotype) => genotype.toLowerCase())).size > 1
  )
    return null;
  const remainder = text.replace(GENOTYPE, '§');
  const tags = WORDS.readTags(remainder);
  const cross = /§ ?(?:[x×]|and|with|is crossed with|y|con|和|与|और) ?§/i.exec(remainder);
  const isBareCross =
    BARE_CROSS.test(remainder) &&
    /[A-Z]/.test(genotypes.join('')) &&
    /[a-z]/.test(genotypes.join(''));
  if (!tags || !cross || !(isBareCross || tags.some((tag) => tag !== 'neutral'))) return null;

  const [mother = '', father = ''] = genotypes.splice(
    remainder.slice(0, cross.index).split('§').length - 1,
    2,
  );
  const traitTests = tags.flatMap((tag) => TRAIT_TESTS[tag] ?? []);
  const tests = [
    ...traitTests,
    ...genotypes.map((asked) => (genotype: string) => genotype === asked),
  ];
  const asksRatio = tags.includes('genotypeRatio') || tags.includes('phenotypeRatio');
  const asksProbability = tags.includes('probability') || tags.includes('percentage');
  const asksBothRatios = tags.includes('genotypeRatio') && tags.includes('phenotypeRatio');
  if (tests.length !== Number(asksProbability) || (asksRatio && asksProbability) || asksBothRatios)
    return null;
  // With two genes, "dominant" does not say which.
  return traitTests.length > 0 && mother.length > 2
    ? null
    : { parents: [mother, father], tags, isAsked: tests[0] };
}
