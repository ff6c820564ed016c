import { formatTex } from '../../math/format-tex';
import { isNegative } from '../../math/rational';
import { compareMonomials, type Monomial, type Polynomial } from './polynomial';
import { writeMonomial, writePolynomial } from './polynomial-tree';

/** A wider tableau would not fit a phone. */
const MAX_COLUMN_COUNT = 6;

/** Encloses the filled cells in "-( )" and underlines them. */
function markSubtracted(cells: string[]): string[] {
  const [first, last] = [cells.findIndex(Boolean), cells.findLastIndex(Boolean)];
  return cells.map(
    (cell, index) =>
      cell && `\\underline{${index === first ? '-(' : ''}${cell}${index === last ? ')' : ''}}`,
  );
}

/** The written layout of a long division, with one column for each kind of term. */
export class DivisionTableau {
  private readonly columns: Monomial[];
  private readonly quotient: Monomial[] = [];
  private readonly rows: { polynomial: Polynomial; isSubtracted: boolean }[] = [];

  /** `products` are all the multiples of `divisor` that will be subtracted. */
  constructor(
    private readonly dividend: Polynomial,
    private readonly divisor: Polynomial,
    products: Polynomial[],
  ) {
    this.columns = [...dividend, ...products.flat()]
      .toSorted(compareMonomials)
      .filter(
        (term, index, terms) =>
          index === 0 || compareMonomials(terms[index - 1] ?? term, term) !== 0,
      );
  }

  private formatTerm(term: Monomial, isFirst: boolean, isHighlighted: boolean): string {
    const tex =
      (isFirst || isNegative(term.coefficient) ? '' : '+') + formatTex(writeMonomial(term));
    return isHighlighted ? `\\highlight{${tex}}` : tex;
  }

  private formatCells(polynomial: Polynomial, isHighlighted: boolean): string[] {
    const cells = this.columns.map((column) => {
      const term = polynomial.find((other) => compareMonomials(other, column) === 0);
      return term ? this.formatTerm(term, term === polynomial[0], isHighlighted) : '';
    });
    return polynomial.length > 0 ? cells : cells.with(-1, isHighlighted ? '\\highlight{0}' : '0');
  }

  private format(highlighted: 'quotient' | 'row'): string | undefined {
    if (this.columns.length > MAX_COLUMN_COUNT) return undefined;
    const quotientCells = this.quotient.map((term, index) =>
      this.formatTerm(
        term,
        index === 0,
        highlighted === 'quotient' && term === this.quotient.at(-1),
      ),
    );
    const workRows = this.rows.map(({ polynomial, isSubtracted }, index) => {
      const cells = this.formatCells(
        polynomial,
        highlighted === 'row' && index === this.rows.length - 1,
      );
      return ['', ...(isSubtracted ? markSubtracted(cells) : cells)];
    });
    const rows = [
      [formatTex(writePolynomial(this.divisor)), ...this.formatCells(this.dividend, false)],
      ...workRows,
    ];
    const body = rows.map((cells) => cells.join(' & ')).join(' \\\\ ');
    return `\\begin{array}{r|${'r'.repeat(this.columns.length)}} & ${quotientCells.join(' & ')} \\\\ \\hline ${body}\\end{array}`;
  }

  /** Each of the following returns the TeX of the tableau so far, or undefined when it is too wide. */
  addQuotientTerm(term: Monomial): string | undefined {
    this.quotient.push(term);
    return this.format('quotient');
  }

  addProduct(polynomial: Polynomial): string | undefined {
    this.rows.push({ polynomial, isSubtracted: true });
    return this.format('row');
  }

  addRemainder(polynomial: Polynomial): string | undefined {
    this.rows.push({ polynomial, isSubtracted: false });
    return this.format('row');
  }
}
