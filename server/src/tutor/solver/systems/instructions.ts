import type { Instruction } from '../core/method';
import { createInstruction } from '../core/phrases';
import type { SystemMethod } from './solve-system';

export const SYSTEM_WORDS = createInstruction(
  `system, systems, linear, nonlinear, simultaneous, simultaneously, pair of, with two variables, with three variables,
   the 2 × 2 system, the 3 × 3 system, the 2×2 system, the 3×3 system,
   a system,
   in two variables, in three variables, for x and y, x and y, to solve, use any method, or elimination, or addition, either,  indicate if no solution exists,
   point of intersection, lines, any method, method, algebraically, sistema, sistemas,
   lineales, of three equations, of 3 equations, método, 方程组, 二元一次方程组, 三元一次方程组, निकाय, समीकरणों, युग्म, रैखिक`,
);

export const SYSTEM_METHODS: Record<SystemMethod, Instruction> = {
  substitution: createInstruction(
    'substitution,  sustitución, por sustitución, por el método de sustitución, 代入法, 代入消元法, प्रतिस्थापन विधि',
  ),
  elimination: createInstruction(
    `elimination,  by addition, use addition, addition method, linear combination, eliminación, por eliminación,
     por reducción, por el método de reducción, por el método de eliminación, 加减法, 加减消元法, 消元法, विलोपन विधि`,
  ),
  rowReduction: createInstruction(
    `gaussian elimination, gauss-jordan elimination, row reduction, row operations, a matrix, matrices, an augmented matrix,
     por el método de gauss, eliminación gaussiana, 高斯消元法`,
  ),
  cramer: createInstruction(
    "cramer's rule, cramers rule, determinants, regla de cramer, por la regla de cramer, 克拉默法则, क्रैमर नियम",
  ),
  inverseMatrix: createInstruction(
    `inverse of a 2×2 matrix, inverse of a 3×3 matrix, inverse of a 2 × 2 matrix, inverse of a 3 × 3 matrix,
   inverse of a matrix,
     inverse of the coefficient matrix, inverse of the matrix,
     computing the inverse of the matrix, an inverse matrix, inverse matrix, inverse matrices, matrix inverses,
     matrix inversion, matriz inversa, 逆矩阵, व्युत्क्रम आव्यूह`,
  ),
  graphing: createInstruction(
    'by graphing, graphing, a system of linear equations by graphing, graphically, gráficamente, por el método gráfico, 图象法, आलेखीय विधि',
  ),
};
