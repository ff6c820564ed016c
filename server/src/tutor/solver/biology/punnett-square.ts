import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { GENETICS_TEXT } from '../../locales/biology/genetics';
import { createEquation, createFraction, createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { stackLines } from '../core/stack-lines';
import { readCross, sortAlleles, splitGenes } from './read-cross';

function listGametes(genotype: string): string[] {
  return splitGenes(genotype).reduce(
    (gametes, gene) => gametes.flatMap((gamete) => [...gene].map((allele) => gamete + allele)),
    [''],
  );
}

function combineGametes(first: string, second: string): string {
  return sortAlleles([...first].map((allele, index) => allele + second.charAt(index)).join(''));
}

/** "A_" shows the dominant trait, whatever the second allele is. */
function getPhenotype(genotype: string): string {
  return genotype.replace(/([A-Z])./g, '$1_');
}

/** The product rule, gene by gene, which does not use the square. */
function computeProbability(genotype: string, [mother, father]: [string, string]): Fraction {
  return splitGenes(genotype).reduce((probability, gene, index) => {
    const getAlleleProbability = (parent: string, allele = ''): Fraction =>
      new Fraction((splitGenes(parent)[index] ?? '').split(allele).length - 1, 2);
    const oneOrder = getAlleleProbability(mother, gene[0]).mul(
      getAlleleProbability(father, gene[1]),
    );
    return probability.mul(
      gene[0] === gene[1]
        ? oneOrder
        : oneOrder.add(
            getAlleleProbability(mother, gene[1]).mul(getAlleleProbability(father, gene[0])),
          ),
    );
  }, new Fraction(1));
}

function countGroups(labels: string[]): [label: string, count: number][] {
  return [...new Set(labels)]
    .sort()
    .map((label) => [label, labels.filter((other) => other === label).length]);
}

function formatGenotypeTex(genotype: string): string {
  return `\\mathit{${genotype.replaceAll('_', '\\_')}}`;
}

export function solvePunnettSquare({ text, learner }: Problem): MethodResult | null {
  const request = readCross(text);
  if (!request) return null;
  const { parents, tags, isAsked } = request;
  const [columnGametes, rowGametes] = [listGametes(parents[0]), listGametes(parents[1])];
  const cells = rowGametes.map((row) => columnGametes.map((column) => combineGametes(column, row)));
  const offspring = cells.flat();
  const createSquare = (shownCells: string[][], highlightedGenotypes: string[] = []): Diagram => ({
    type: 'punnettSquare',
    columnGametes,
    rowGametes,
    cells: shownCells,
    highlightedGenotypes,
  });
  const markup = parents.map(formatGenotypeTex).join(' \\times ');
  const derivation = new Derivation(learner);
  const result = { derivation, topicIds: ['genetics' as const], problemMarkup: null };

  derivation.addStep({
    markup,
    text: GENETICS_TEXT.listGametes,
    parameters: {
      first: parents[0],
      second: parents[1],
      firstGametes: columnGametes.join(', '),
      secondGametes: rowGametes.join(', '),
    },
    diagram: createSquare(cells.map((row) => row.map(() => ''))),
  });
  const genotypeCounts = countGroups(offspring);
  const claim = genotypeCounts.every(([genotype, count]) =>
    computeProbability(genotype, parents).mul(offspring.length).equals(count),
  );
  derivation.addStep({
    markup,
    text: GENETICS_TEXT.fillSquare,
    diagram: createSquare(cells),
    claim,
  });

  if (isAsked) {
    const matching = offspring.filter(isAsked);
    const probability = new Fraction(matching.length, offspring.length);
    const percent = probability.mul(100).toString();
    const tex = formatTex(createRational(probability));
    derivation.addStep({
      claim: createEquation(
        createFraction(BigInt(matching.length), BigInt(offspring.length)),
        createRational(probability),
      ),
      markup: `P = \\highlight{\\frac{${matching.length}}{${offspring.length}}}`,
      text: GENETICS_TEXT.countMatches,
      parameters: { count: matching.length, total: offspring.length, percent },
      diagram: createSquare(cells, [...new Set(matching)]),
    });
    const answer = tags.includes('percentage')
      ? { values: [percent], text: `${percent}%`, markup: `${percent}\\%` }
      : { values: [probability.toFraction()], text: probability.toFraction(), markup: tex };
    return { ...result, answer };
  }

  const asksPhenotypes = tags.includes('phenotypeRatio');
  const counts = asksPhenotypes ? countGroups(offspring.map(getPhenotype)) : genotypeCounts;
  derivation.addStep({
    markup: stackLines(
      counts.map(([label, count]) => `${formatGenotypeTex(label)}\\colon\\ ${count}`),
    ),
    text: asksPhenotypes ? GENETICS_TEXT.countPhenotypes : GENETICS_TEXT.countGenotypes,
    parameters: { total: offspring.length },
    diagram: createSquare(cells),
  });
  const divisor = counts
    .reduce((common, [, count]) => common.gcd(count), new Fraction(0))
    .valueOf();
  const values = counts.map(([, count]) => String(count / divisor));
  const ratio = counts.map(([label], index) => `${values[index]} ${label}`).join(' : ');
  const ratioTex = counts
    .map(([label], index) => `{${values[index]}\\,${formatGenotypeTex(label)}}`)
    .join(' : ');
  derivation.addStep({ markup: ratioTex, text: GENETICS_TEXT.writeRatio });
  return { ...result, answer: { values, text: ratio, markup: ratioTex } };
}
