import { describe, expect, test } from 'vitest';
import { normalizeText } from '../../../../src/tutor/input/normalize-text';
import { translateRequest } from '../../../../src/tutor/solver/translation/translate-request';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const LEARNER = { language: 'es', grade: '10' } as const;

function translate(text: string) {
  return translateRequest(normalizeText(text, 'es'));
}

describe('a Spanish translation', () => {
  test.each([
    ['Hállese el valor exacto de 2 + 2', 'find the exact value of 2 + 2'],
    ['Escribid las fracciones impropias: 7/2', 'write the improper fractions: 7/2'],
    ['Halla la recta paralela a y = 2x', 'find the line parallel to y = 2x'],
  ])('puts the words of "%s" in English order', (text, expected) => {
    expect(translate(text)).toBe(expected);
  });

  test.each([
    ['Suma 3y y 5y', 'add 3y and 5y'],
    ['Simplifica 4 x y z', 'simplify 4 x y z'],
    ['Simplifica 3 a b + a', 'simplify 3 a b + a'],
    ['Desarrolla: y (y + 2)', 'expand: y (y + 2)'],
    ['Obtén el producto de 2x y (x + 1)', 'find the product of 2x and (x + 1)'],
    ['Obtén y en 2x + y = 8', 'find y in 2x + y = 8'],
    ['Multiplica 3 x y * 2 y x', 'multiply 3 x y * 2 y x'],
    ['Halla a si 2a = 6', 'find a if 2a = 6'],
    ['Simplifica: a sqrt(12)', 'simplify: a sqrt(12)'],
    ['Simplifica 2 a sqrt(a^3)', 'simplify 2 a sqrt(a^3)'],
    ['Integra x de 0 a sqrt(2)', 'integrate x from 0 to sqrt(2)'],
    ['Pasa 3 km a m', 'convert 3 km to m'],
    ['Deriva x e^x', 'differentiate x e^x'],
  ])('tells words from variables in "%s"', (text, expected) => {
    expect(translate(text)).toBe(expected);
  });

  test.each([
    ['Calcula: 12 : 4', 'calculate: 12 ÷ 4'],
    ['Simplifica la razón 12 : 4', 'simplify the ratio 12 : 4'],
    ['Calcula (x+1)^3: (x+1)', 'calculate (x+1)^3 ÷ (x+1)'],
    ['Multiplica por (x-1): (x+2)', 'multiply by (x-1): (x+2)'],
  ])('reads the colons of "%s"', (text, expected) => {
    expect(translate(text)).toBe(expected);
  });

  test.each([
    'Resuelve. Explica tu razonamiento a un compañero. 2x = 6',
    'Copia en tu cuaderno y resuelve. 2x = 6',
    'Resuelve por el método que prefieras. 2x = 6',
    'En los ejercicios 3 a 9, resuelve. 2x = 6',
    'Resuelve. Si tienes dudas, dibuja un diagrama. 2x = 6',
    '(0,5 puntos) Resuelve. 2x = 6',
  ])('drops the remark in "%s"', (text) => {
    expect(translate(text)).toBe('solve. 2x = 6');
  });

  test('drops the description in a heading', () => {
    expect(translate('Resuelve estas ecuaciones lineales con paréntesis: 2(x + 1) = 6')).toBe(
      'solve the equations: 2(x + 1) = 6',
    );
  });

  test.each(['Reduce 80 by 5%', 'Find the trace of [[1, 2], [3, 4]]', 'Find the length of DE'])(
    'is null for the English request "%s"',
    (text) => {
      expect(translate(text)).toBeNull();
    },
  );

  test('is null for a request with an unknown word', () => {
    expect(translate('Resuelve la ecuación diofántica 3x + 2y = 7')).toBeNull();
  });
});

test.each([
  ['Efectúa estas restas y haz la prueba: 803 - 257', '546'],
  ['Escribe en palabras los siguientes números: 3014', 'tres mil catorce'],
  ['Aproxima a los millares cada número: 36 720', '37000'],
  ['Coloca el signo > o < donde corresponda: 0,6 ___ 0,58', '0.6 > 0.58'],
  ['Rodea el número mayor: 217, 271, 127', '271'],
  ['Descompón en factores primos el número 90.', '2 × 3² × 5'],
  ['Obtén la fracción generatriz de $0,\\widehat{4}$', '4/9'],
  ['¿Qué porcentaje supone 9 respecto de 36?', '25%'],
  ['Reparte 90 en partes directamente proporcionales a 2, 3 y 4.', '20, 30, 40'],
  ['Expresa en centímetros las siguientes longitudes: 1,2 m', '120 cm'],
  ['Ordena de menor a mayor: 3,5 - 3,05 - 3,55', '3.05, 3.5, 3.55'],
  ['Al simplificar 10/15 se obtiene:', '2/3'],
  ['Multiplicar: a + 2 por a - 5', 'a² − 3a − 10'],
  ['Restar 2a - b de 7a + b', '5a + 2b'],
  ['Desarrolla los siguientes binomios al cuadrado: (x + 4)^2', 'x² + 8x + 16'],
  ['Transforma en producto: x^2 - 8x + 16', '(x − 4)²'],
  ['Extraer el máximo factor común posible: 6x^2 + 9x', '3x(2x + 3)'],
  ['Despejar b de la fórmula A = bh', 'b = A/h'],
  ['Resolvé por igualación: y = x + 1, y = 3x - 5', 'x = 3, y = 4'],
  ['Resuelve y expresa la solución en forma de intervalo: 3x > 6', '(2, ∞)'],
  [
    'Averigua el área de un rombo de 8 cm de diagonal mayor y 5 cm de diagonal menor.',
    'A = 20 cm²',
  ],
  ['Obtén la ecuación explícita de la recta que pasa por (0, 1) y (2, 7).', 'y = 3x + 1'],
  ['Halle el límite de (x^2 - 4)/(x - 2) cuando x tiende a 2.', '4'],
  ['Calcula la integral definida de 2x entre 1 y 3.', '8'],
  ['Estudia el rango de la matriz [[1,3],[2,6]]', '1'],
  ['Calcula las variaciones de 5 elementos tomados de 2 en 2.', '20'],
  ['Resto de dividir x^2 + 3 entre x - 1', '4'],
  ['Radicales en forma de potencia: root(x^3, 7)', 'x^(3/7)'],
  ['Escribe la fracción que corresponde a cada porcentaje: 45 %', '9/20'],
  ['Indica el número mixto que corresponde a 9/4', '2 1/4'],
  ['Reduce a una potencia: 3^2 · 3^4', '3⁶'],
  ['Indica si la división 91 : 7 es exacta.', 'Sí'],
  ['Halla a para que la división (x^2 + ax + 6) : (x - 2) sea exacta.', 'a = −5'],
  ['Halla las cuatro quintas partes de 60.', '48'],
  ['Calcula estas potencias de base negativa: (-3)^3', '−27'],
  ['Dada f(x) = 4x - 1, calcula la imagen de 2.', '7'],
  ['Dada f(x) = 4x - 1, halla la antiimagen de 11.', 'x = 3'],
  ["Sea la función f: R → R definida por f(x) = x^4. Calcula f'(x).", '4x³'],
  ['Ejercicio 7.- Resuelve: 4x = 20', 'x = 5'],
  ['Pasa a notación científica 0,000 072.', '7.2 × 10⁻⁵'],
  ['Resuelve $2\\cos x=1$ en el intervalo $[0,2\\pi]$.', 'x = π/3 o x = 5π/3'],
  ['Resuelve: $\\left.\\begin{array}{l}x+y=9\\\\x-y=1\\end{array}\\right\\}$', 'x = 5, y = 4'],
  ['Escribe como suma por diferencia: 4x^2 - 49', '(2x − 7)(2x + 7)'],
  ['Halla sqrt(50): sqrt(2)', '5'],
  ['Opera: ((x+4)/(x-1)): ((x+4)/x)', 'x/(x − 1)'],
  ['Opera: (a/b): (a/c)', 'c/b'],
  ['Efectúa la división: x^2 + 7x + 10 entre x + 2', 'x + 5'],
  ['Introduce factores en el radical: 3 sqrt(5)', '√45'],
  ['Mete en la raíz el coeficiente: 2 root(5, 3)', '∛40'],
  ['En los siguientes polinomios, saca los factores comunes: 6x^2 + 9x', '3x(2x + 3)'],
  ['Escribe como cuadrado de una suma o de una resta: x^2 - 14x + 49', '(x − 7)²'],
  ['Escribe en forma de binomio al cuadrado: x^2 + 8x + 16', '(x + 4)²'],
  ['Aplica Ruffini para conocer el valor de x^3 - 2x + 1 en x = 2', '5'],
  ['Calcula ∫ 2x (x^2+1)^3 dx haciendo t = x^2+1', '(x² + 1)⁴/4 + C'],
  ['Calcula ∫ sen^2 x cos x dx haciendo sen x = t', 'sin³(x)/3 + C'],
  ['Calcula ∫ x sqrt(x+1) dx haciendo x+1 = t^2', '2(x + 1)^(3/2)(3x − 2)/15 + C'],
])('answers "%s"', (text, expected) => {
  expect(getSolution(text, LEARNER).answer.text).toBe(expected);
});

test.each([
  'Multiplica por sqrt(2): sqrt(8)',
  'Simplifica la razón sqrt(8): sqrt(2)',
  'Escribe como cuadrado de un binomio: x^2 + 8x + 15',
  'Obtén el doble de la solución de 3x + 1 = 10',
  'Obtén sólo la mayor solución de x^2 = 16',
  'No resuelvas la ecuación 3x = 9',
  'Resuelve x^2 - 3x + 2 = 0 y súmalas',
  'Resuelve x^2 = 16. Muestra una solución.',
  'Calcula 5 + 4 y responde con palabras.',
  'Resuelve la ecuación con números enteros: 2x = 7',
  'Desarrolla el binomio al cuadrado: x + 2',
  'Muestra en la recta numérica: 2/5',
  'Descompón 18 en dos factores',
  'Obtén el área de un cono sin la base, de radio 3 y generatriz 5',
  'Indica la operación que hay que hacer primero en 1 + 2 · 5',
  'Calcula el numerador de 1/4 + 1/5',
  'Halla la matriz adjunta de [[2,5],[1,3]]',
  'Escribe una solución de la inecuación 3x > 6',
  'Escribe en forma de suma: 5 · 2',
])('refuses "%s"', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});

test.each([
  ['x + y = 7, x - y = 3', true],
  ['y = x + 2, y = 3x', false],
])('for %s by comparison, the note on another method is shown: %s', (system, expected) => {
  const titles = getStepTitles(`Resuelve por igualación: ${system}`, LEARNER);
  expect(titles.includes('Fíjate en el método')).toBe(expected);
});
