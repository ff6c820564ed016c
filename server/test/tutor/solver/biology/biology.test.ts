import { describe, expect, test } from 'vitest';
import { translateCodon } from '../../../../src/tutor/solver/biology/gene-expression';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('Punnett squares', () => {
  test.each([
    ['Aa x Aa', ['1', '2', '1']],
    ['Aa × aa', ['1', '1']],
    ['Punnett square for Tt x tt', ['1', '1']],
    ['What is the phenotypic ratio of AaBb x AaBb?', ['9', '3', '3', '1']],
    ['What is the probability of aa from the cross Aa x Aa?', ['1/4']],
    ['What percentage of offspring of Bb x bb are heterozygous?', ['50']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each(['Cross Rr x Rr with incomplete dominance. Phenotype ratio?', 'Cross Aa x Bb'])(
    'does not answer %s',
    (text) => {
      expect(getSolveResult(text).status).not.toBe('solved');
    },
  );

  test('draws the filled square', () => {
    expect(getSolution('Cross Aa x aa').steps[1].diagram).toMatchObject({
      cells: [
        ['Aa', 'aa'],
        ['Aa', 'aa'],
      ],
    });
  });
});

describe('gene expression', () => {
  test.each([
    ['Transcribe TACGGTCAT into mRNA', ['AUGCCAGUA']],
    ['Translate the mRNA AUG GCC UUU UAA GGG', ['Met', 'Ala', 'Phe']],
    ["Transcribe and translate the DNA template strand 3'-TAC AAA CCG-5'", ['Met', 'Phe', 'Gly']],
    ['Translate the coding strand ATGTGG into amino acids', ['Met', 'Trp']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each(['Translate the DNA ATGTGG', 'Translate the mRNA GGAUGGCCA'])(
    'does not answer %s',
    (text) => {
      expect(getSolveResult(text).status).not.toBe('solved');
    },
  );

  test('has exactly the three stop codons', () => {
    const bases = [...'UCAG'];
    const codons = bases.flatMap((first) =>
      bases.flatMap((second) => bases.map((third) => first + second + third)),
    );
    expect(codons.filter((codon) => !translateCodon(codon))).toEqual(['UAA', 'UAG', 'UGA']);
  });
});
