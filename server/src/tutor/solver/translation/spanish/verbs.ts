import { splitPhrases, type Phrases } from '../phrase-lists';
import { conjugateVerb, inflectStatementVerbs, inflectVerbs, type Entry } from './inflect';

/** A pronoun after these verbs stands for the exercise: "simplifícala" is "simplify". */
const TASK_VERBS: Phrases = {
  find: `conseguir consigue consiga consiguiendo, precisar, especificar, mencionar, hallar, encontrar encuentra encuentre, obtener obtén obtenga, averiguar averigua averigüe,
    buscar, determinar, indicar, señalar, identificar, descubrir, deducir deduce deduzca,
    establecer establece establezca, estudiar, extraer extrae extraiga extrayendo,
    sacar, proporcionar, conocer conoce conozca`,
  calculate: 'calcular, computar, operar',
  evaluate: 'evaluar, valorar, valorizar',
  perform: 'realizar, efectuar, hacer haz haga, ejecutar',
  solve: 'resolver resuelve resuelva, solucionar',
  simplify: 'simplificar, reducir reduce reduzca',
  write: `formular, colocar, escribir, expresar, reescribir, anotar, dejar, poner pon ponga, presentar, enumerar, listar,
    enlistar`,
  convert: 'convertir convierte convierta convirtiendo, transformar, pasar, cambiar',
  factor: 'factorizar, factorar, factorear',
  decompose: 'descomponer descompón descomponga',
  expand: 'desarrollar, expandir',
  condense: 'condensar',
  combine: 'combinar, agrupar',
  rationalize: 'racionalizar',
  round: 'redondear',
  approximate: 'aproximar',
  estimate: 'estimar',
  order: 'ordenar',
  compare: 'comparar',
  classify: 'discutir, clasificar',
  complete: 'completar, rellenar, llenar',
  decide: 'decidir',
  check: 'comprobar comprueba compruebe, verificar',
  use: 'usar, utilizar, emplear, aplicar',
  isolate: 'despejar, aislar',
  graph: 'representar, graficar',
  translate: 'traducir traduce traduzca',
  remove: 'eliminar, suprimir',
  consider: 'considerar',
  suppose: 'suponer supón suponga, asumir',
  continue: 'continuar',
  choose: 'elegir elige elija eligiendo, escoger escoge escoja, seleccionar',
  discard: 'descartar, rechazar',
  analyze: 'analizar',
  'row reduce': 'escalonar',
  'find the z-score of': 'tipificar, estandarizar',
  truncate: 'truncar',
  cancel: 'cancelar',
  arrange: 'acomodar',
  distribute: 'distribuir distribuye distribuya distribuyendo',
  invert: 'invertir invierte invierta invirtiendo',
  identify: 'marcar, rodear, subrayar, encerrar encierra encierre',
  sketch: 'esbozar, trazar, dibujar, bosquejar',
  describe: 'describir',
  confirm: 'confirmar',
};

/** A pronoun after these verbs stands for a result, so "súmalas" has no translation. */
const OPERATION_VERBS: Phrases = {
  add: 'sumar, adicionar',
  subtract: 'restar, sustraer sustrae sustraiga sustrayendo',
  multiply: 'multiplicar',
  divide: 'dividir, repartir',
  raise: 'elevar',
  increase: 'aumentar, incrementar',
  decrease: 'disminuir disminuye disminuya disminuyendo, rebajar',
  differentiate: 'derivar, diferenciar',
  integrate: 'integrar',
  substitute: 'sustituir sustituye sustituya sustituyendo, reemplazar',
};

/** Verbs that describe the math, as in "las variables representan números positivos". */
const STATEMENT_VERBS: Phrases = {
  represent: 'representar, denotar',
  satisfy: 'satisfacer satisface satisfaga, cumplir',
  form: 'formar',
  contain: 'contener contiene contenga, incluir incluye incluya incluyendo',
  exist: 'existir',
  converge: 'converger converge converja',
  diverge: 'divergir diverge diverja',
  vary: 'variar',
  appear: 'aparecer aparece aparezca',
  correspond: 'corresponder',
  intersect: 'intersecar, intersectar',
  require: 'requerir requiere requiera, necesitar',
  involve: 'implicar, involucrar',
};

const GERUNDS: Phrases = {
  use: 'using',
  factor: 'by factoring',
  decompose: 'by factoring',
  complete: 'by completing',
  combine: 'by combining',
  remove: 'by removing',
  rationalize: 'by rationalizing',
  convert: 'by converting',
  substitute: 'by substituting',
  suppose: 'assuming',
  consider: 'using',
  add: 'by adding',
  subtract: 'by subtracting',
  multiply: 'by multiplying',
  divide: 'by dividing',
  integrate: 'by integration',
  differentiate: 'by differentiation',
};

export const VERB_ENTRIES: Entry[] = [
  ...inflectVerbs(TASK_VERBS, GERUNDS, true),
  ...inflectVerbs(OPERATION_VERBS, GERUNDS, false),
  ...inflectStatementVerbs(STATEMENT_VERBS),
];

/** Lists the commands and the gerunds of the comma-separated `verbs`. */
export function listVerbForms(verbs: string): string[] {
  return splitPhrases(verbs)
    .map(conjugateVerb)
    .flatMap(({ commands, gerund }) => [...commands, gerund]);
}

export const VERB_FORMS = [TASK_VERBS, OPERATION_VERBS].flatMap((verbs) =>
  Object.values(verbs).flatMap(listVerbForms),
);
