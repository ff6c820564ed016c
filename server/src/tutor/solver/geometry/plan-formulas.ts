import type { Expression, Relation } from '../../math/expression';
import { parseLine } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { createForm } from '../symbolic/create-form';
import { areFormsEqual } from '../symbolic/form';
import type { FormulaKind, Shape } from './shape';

/** A formula and the symbol for which it is solved. */
export interface FormulaUse {
  kind: FormulaKind;
  formula: Relation;
  symbol: string;
}

function findPlan(
  formulas: Omit<FormulaUse, 'symbol'>[],
  knownSymbols: string[],
  symbol: string,
): FormulaUse[] | null {
  const plans = formulas.flatMap((entry) => {
    const symbols = getVariables(entry.formula);
    if (!symbols.includes(symbol)) return [];
    const [missingSymbol, ...otherSymbols] = symbols.filter(
      (name) => name !== symbol && !knownSymbols.includes(name),
    );
    if (otherSymbols.length > 0) return [];
    const otherFormulas = formulas.filter(({ formula }) => !getVariables(formula).includes(symbol));
    const earlierUses = missingSymbol ? findPlan(otherFormulas, knownSymbols, missingSymbol) : [];
    return earlierUses ? [[...earlierUses, { ...entry, symbol }]] : [];
  });
  return plans.sort((first, second) => first.length - second.length)[0] ?? null;
}

/** Returns the shortest chain of the shape's formulas that leads from `knownSymbols` to `symbol`, or null. */
export function planFormulas(
  shape: Shape,
  knownSymbols: string[],
  symbol: string,
): FormulaUse[] | null {
  const formulas = shape.formulas.map(([kind, source]) => {
    const line = parseLine(source);
    return {
      kind,
      formula: requireValue(
        line.kind === 'relation' ? line : null,
        `"${source}" to be an equation`,
      ),
    };
  });
  return findPlan(formulas, knownSymbols, symbol);
}

/** Tests whether `expression` is the right side of `formula` in any arrangement. */
export function isSameFormula(formula: Relation, expression: Expression): boolean {
  return areFormsEqual(createForm(formula.right), createForm(expression));
}
