import { createInstruction } from '../core/phrases';

export const LOGARITHM_WORDS = createInstruction(
  `logarithm, logarithms, logs, logarithmic, common, natural, definition, product rule,
   base b logarithmic, definition of a logarithm,
   quotient rule, power rule, for logarithms, power, product property, quotient property,
   with a leading coefficient of 1, with a coefficient of 1, with coefficient 1, whose coefficient is 1,
   inverse property, inverse properties, base 10, base e, multiple, multiples, constant multiple, as much as possible, logaritmo, logaritmos, 对数, लघुगणक`,
);

export const EXPAND_LOGARITHM = createInstruction(
  `as a sum, as a difference, as a sum or difference, or product of logs, and/or product of logarithms,
   as a sum of logarithms, simpler logarithms, simpler logs, in terms of simpler logarithms, sums and differences, sum or difference,
   sum and difference, in terms of logarithms, powers as factors, and/or, into a sum,
   as a product, as a difference of logarithms, as a product of logarithms`,
);

export const CONDENSE = createInstruction(
  `condense, condensed, as a single logarithm, to a single logarithm, into a single logarithm,
   combine, single logarithm, single log, one logarithm, one log, in compact form, in condensed form,
   logarithm of a single quantity, logarithm of a single expression, as one logarithm, as a single log, condensa, como un solo logaritmo, 合并为一个对数,
   एक लघुगणक के रूप में`,
);

export const CHANGE_OF_BASE = createInstruction(
  `using natural logarithms, using common logarithms, as a ratio of logs, as an equivalent ratio of logs,
   to base e, to base 10,
   change of base, change-of-base, as a quotient of natural logs,
   to a quotient of natural logarithms, change, as a quotient of natural logarithms,
   either base 10 or base e, in exact form and in approximate form,
   in terms of common logarithms, in terms of natural logarithms, as a quotient of common logarithms,
   as a ratio of common logarithms, as a ratio of natural logarithms, cambio de base, 换底公式, आधार परिवर्तन`,
);
