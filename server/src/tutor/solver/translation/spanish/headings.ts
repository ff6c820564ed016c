import type { Rewrite } from '../glossary';
import { splitPhrases } from '../phrase-lists';
import { inflectAdjective, pluralizeSpanish } from './inflect';
import { joinAlternatives } from './patterns';
import { listVerbForms } from './verbs';

function inflectNoun(nouns: string): string[] {
  return splitPhrases(nouns).flatMap((noun) => [pluralizeSpanish(noun), noun]);
}

/** Nouns that name the printed math, and not a result to be found from it. */
const SUBJECT = joinAlternatives(
  inflectNoun(`ecuación, inecuación, desigualdad, sistema, expresión, operación, cálculo, cuenta,
    ejercicio, suma, resta, adición, sustracción, multiplicación, división, producto, cociente,
    diferencia, monomio, binomio, trinomio, polinomio, potencia, radical, integral, límite, función,
    logaritmo, determinante`),
);

const DESCRIPTIVE_ADJECTIVE = joinAlternatives(
  inflectAdjective(`algebraico, aritmético, numérico, matemático, combinado, encadenado, sucesivo,
    fraccionario, racional, irracional, radical, literal, lineal, cuadrático, cúbico,
    bicuadrado, bicuadrático, polinómico, polinomial, exponencial, logarítmico, trigonométrico,
    completo, incompleto, puro, mixto, simultáneo, sencillo, simple, básico, elemental, inmediato,
    indeterminado, factorizado, factorizable, homogéneo, heterogéneo, semejante,
    potencial, trascendente, indicado, propuesto, planteado, dado`),
);

const DESCRIPTIVE_NOUN = joinAlternatives(
  inflectNoun(`fracción, monomio, binomio, trinomio, polinomio, potencia, radical,
    ecuación, inecuación, expresión, función, logaritmo, valor absoluto, corchete, llave,
    denominador, signo de agrupación, término común, coeficiente, suma, resta, multiplicación,
    división, producto, cociente`),
  'paréntesis',
);

const OPERATION =
  '(?:operacion|calculo|suma|resta|adicion|sustraccion|multiplicacion|producto)(?:e?s)?';
const NUMBER_SET = '(?:enteros|naturales|decimales|racionales|mixtos|complejos)';

const COMPLEMENT = joinAlternatives([
  DESCRIPTIVE_ADJECTIVE,
  `(?:de|con|entre) ${DESCRIPTIVE_NOUN}(?:(?:,| y| e) ${DESCRIPTIVE_NOUN})*`,
  `y ${DESCRIPTIVE_ADJECTIVE}`,
  'de (?:primer|segundo|tercer|cuarto|1er|2do|2[º°o]) grado',
  'de grado (?:mayor que 2|superior(?: a 2)?)',
  '(?:de )?[23] ?[x×] ?[23](?=[.:])',
  'con (?:la )?incógnita en el (?:denominador|exponente)',
  'con (?:variables|incógnitas) en ambos (?:lados|miembros)',
  // Without the printed power or product, these words would ask for one.
  String.raw`al (?:cuadrado|cubo)(?=[.:].*\)\^[23])`,
  String.raw`conjugados(?=[.:].*\) ?\*? ?\()`,
  // A number set restricts the solutions of an equation, and the form of a quotient.
  `(?<=${OPERATION} (?:${DESCRIPTIVE_ADJECTIVE} )?)(?:de|con|entre) (?:números(?: ${NUMBER_SET})?|${NUMBER_SET})`,
  String.raw`(?<=divisi[a-z]+ )(?:de|con|entre) (?:números )?(?:enteros(?=.*-)|decimales(?=.*\d\.\d))`,
  '(?<=ecuaciones )enteras',
  'compuestas(?!.*=.*=)',
  '(?:de|con) (?:igual|la misma|el mismo|distint[oa]|diferente) (?:base|denominador|índice|signo|exponente)',
  '(?:de|con|en) (?:una|[123]) (?:sola )?(?:incógnita|variable)s?',
  '(?:de|por|entre) (?:una?|[1234]) (?:cifras?|dígitos?|pasos?|ecuaciones)(?! decimal| significativ)',
  String.raw`de(?: la forma|l tipo) [abcx^2+\- =0]+(?=[.:])`,
  'no lineal(?:es)?',
  'de (?:segundo|tercer|cuarto) orden(?<=determinantes .*)',
  `de (?:un|1) ${DESCRIPTIVE_NOUN} (?:por|entre) (?:un|1|otro) ${DESCRIPTIVE_NOUN}`,
  `de tipo ${DESCRIPTIVE_ADJECTIVE}`,
]);

const TASK = joinAlternatives(
  listVerbForms(`resolver resuelve resuelva, simplificar, reducir reduce reduzca, efectuar, realizar,
    factorizar, factorar, desarrollar, derivar, operar, sumar, restar, multiplicar, dividir`),
);

const DESCRIBED_SUBJECT = new RegExp(
  String.raw`(?<=(?:\bsiguientes?|\best[oa]s|\b${TASK} (?:el|la|los|las|cada|est[ea])) )(${SUBJECT})(?: ${COMPLEMENT}(?![a-z]))+`,
  'gi',
);

const KIND_OF_POWER =
  /(?<=\bpotencias) (?:de|con) (?:base|exponente)s? (?:10|(?:negativ|positiv|enter|fraccionari)[oa]s?|natural|racional)(?=[.:])(?<=^(?:calcul|hall|resuelv|efectu).*)/gi;
/** "Función real de variable real" and "f: R -> R dada por" say what the solver assumes. */
const REAL_FUNCTION =
  /(?<=\bfuncion(?:es)?) real(?:es)? de variable real|(?<= )[fgh] ?: ?[Rℝ] ?(?:->|→) ?[Rℝ],? (?:dada|definida) (?:por|como)/g;

/**
 * In "resuelve las siguientes ecuaciones bicuadradas con paréntesis", the words after the noun only
 * describe math that the solver can see for itself.
 */
export const HEADING_REMOVALS: Rewrite[] = [
  [DESCRIBED_SUBJECT, '$1'],
  [KIND_OF_POWER, ''],
  [REAL_FUNCTION, ''],
];
