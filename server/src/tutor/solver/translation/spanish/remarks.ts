import { foldAccents } from '../../core/phrases';
import type { Rewrite } from '../glossary';
import { inflectAdjective } from './inflect';
import { listVerbForms, VERB_FORMS } from './verbs';

function joinAlternatives(...lists: (string | string[])[]): string {
  const words = lists.flatMap((list) => (Array.isArray(list) ? list : list.trim().split(/\s+/)));
  return `(?:${foldAccents(words.join('|'))})`;
}

/** Verbs whose object is the learner's work or notebook, not the math. */
const CLASSROOM_VERB = joinAlternatives(
  listVerbForms(`explicar, mostrar muestra muestre, justificar, razonar, argumentar, comentar,
    organizar, compartir, copiar, trabajar, practicar, repasar, revisar, pensar piensa piense,
    observar, leer lee lea leyendo, comprobar comprueba compruebe, verificar, detallar, describir,
    registrar, probar prueba pruebe, intentar, tratar, recordar recuerda recuerde, ayudar, contestar,
    responder, corregir corrige corrija corrigiendo, conversar`),
  'prepárate prepárese asegúrate asegúrese fíjate ayúdate apóyate puedes puede podrás',
);

/** No sequence of these words changes what an exercise asks for. */
const CLASSROOM_WORD = joinAlternatives(
  `el la los las lo un una tu tus su sus mi mis te se le me de del en con por para que qué cómo y o a al si
   cada todo todos todas este esta estos estas ti ha has hayas sea sean es son está están más
   razonamiento razonamientos trabajo respuesta respuestas resultado resultados solución soluciones
   paso pasos proceso procedimiento procedimientos estrategia estrategias método manera forma ideas
   cuaderno libreta carpeta hoja pizarra papel lápiz clase casa tarea compañero compañera compañeros
   grupo equipo pareja parejas profesor profesora maestro maestra docente demás otros ejemplo ejemplos
   ejercicio ejercicios actividad atención cuidado detalle dibujos palabras ayuda aprendido
   razonaste pensaste sabes hiciste obtuviste resolviste encontraste llegaste usaste aprendiste
   seguido prefieras quieras necesitas necesites pueda puedan entender entenderlo entenderla
   prueba comprobación calculadora bien claramente atentamente después luego finalmente siempre`,
  inflectAdjective('correcto, obtenido, intermedio, necesario, realizado, seguido, resuelto'),
);

const FREE_CHOICE = String.raw`(?:(?:el|la|un|una|cualquier) (?:metodo|estrategia|algoritmo|forma|manera|procedimiento)(?: o (?:el|la) [a-z]+)?) (?:que (?:tu )?(?:prefieras?|quieras?|elijas?|desees?|tenga sentido para ti|(?:consideres?|creas?|te (?:parezca|resulte)|sea) (?:mas )?(?:adecuad[oa]|conveniente|oportun[oa]|facil|comod[oa]|apropiad[oa]))|mas (?:adecuad[oa]|conveniente|apropiad[oa])|de (?:tu|su) (?:eleccion|preferencia))`;
const USE = joinAlternatives(listVerbForms('usar, utilizar, emplear, aplicar'));
const TASK_VERB = joinAlternatives(VERB_FORMS.filter((form) => !/^(?:compr|verif)/.test(form)));
const PRONOUN = '(?:l[oa]s?)?';
const CLAUSE_START = String.raw`(?:(?<=^|[.,:;!?(¡] ?)|(?<= )y (?:luego |despues )?)`;
const CLAUSE_END = String.raw`(?= ?(?:[.:;!)]|$))`;
const CLASSROOM_CLAUSE = `${CLASSROOM_VERB}${PRONOUN}(?:,? (?:${CLASSROOM_VERB}${PRONOUN}|${CLASSROOM_WORD}))*`;
const AID = String.raw`(?:(?:un|una|la|el|los|las|tu) )?(?:rectas? numericas?|diagramas?|dibujos?|modelos?|bloques(?: en base 10)?|fichas|material concreto|calculadora)`;

const REMARKS = [
  // "Explica tu razonamiento." and "y comprueba el resultado".
  `${CLAUSE_START}(?:no olvides )?${CLASSROOM_CLAUSE}${CLAUSE_END}`,
  // "Copia en tu cuaderno y" before the request.
  `${CLAUSE_START}${CLASSROOM_CLAUSE}(?:,| y| e)(?= ${TASK_VERB}${PRONOUN}\\b)`,
  `${CLAUSE_START}(?:prueba|intenta|trata de|puedes|podrias|ayudame a|necesito|quiero|vamos a|debes|hay que|recuerda|no olvides|como (?:se|puedo))(?= ${TASK_VERB}\\b)`,
  String.raw`\b(?:y )?(?:indicando|mostrando|detallando|explicando|justificando|escribiendo|escribe|indica|anota) (?:todos )?(?:los pasos|el proce(?:so|dimiento))(?: ${CLASSROOM_WORD})*${CLAUSE_END}`,
  String.raw`\b(?:${USE} (?:${FREE_CHOICE}|un algoritmo) para|(?:${USE}|por|de|con|mediante) ${FREE_CHOICE})\b`,
  String.raw`\b(?:${USE}|por|de|con) cualquier (?:metodo|estrategia)\b`,
  `${CLAUSE_START}(?:si (?:te ayuda|lo necesitas|quieres|es necesario), ${USE}|puedes ${USE}|(?:ayudate|apoyate) (?:de|con|en)) ${AID}(?: si (?:te ayuda|lo necesitas|quieres))?${CLAUSE_END}`,
  String.raw`(?<=simplificando )(?:en todo momento |siempre )?los pasos intermedios y\b`,
];

/** Removes what a book says to its reader without changing the question. */
export const REMARK_REMOVALS: Rewrite[] = REMARKS.map((source) => [new RegExp(source, 'gi'), ' ']);

/** `Lexicon` phrases that never change a request. */
export const INERT_PHRASES = `por favor, hola, gracias, ahora, también, además, finalmente, previamente,
  mentalmente, de cabeza, directamente, razonadamente, correctamente, cuidadosamente, con cuidado,
  paso a paso, en (tu|el|su) (cuaderno|libreta|carpeta), en cada caso, en todos los casos,
  (en|para) (los|cada uno de los)[ siguientes] (casos|ejercicios|problemas|apartados)[ siguientes],
  según (corresponda|convenga|el caso|sea el caso|se indica), (como|que) se (indica|indican|pide|piden|muestra|muestran|da|dan|presentan)[ a continuación],
  que (aparecen|siguen)[ a continuación], por (simple inspección|escrito),
  (si|cuando|siempre que|donde) (es|sea|fuera|fuese) (posible|necesario), (si|cuando) (se puede|se pueda|puedes|puedas|procede),
  de ser (posible|necesario), si (existe|existen|lo hay|la hay|los hay|las hay|las tiene), en caso de que exista[n],
  lo (máximo|más) posible, al máximo, todo lo (posible|que puedas|que se pueda), tanto como (sea posible|puedas),
  sin[ usar| utilizar| emplear| hacer uso de| ayuda de| el uso de][ la] calculadora, no (uses|utilices|use|utilice)[ la] calculadora,
  sin (efectuarla|hacerla|realizarla), sin (efectuar|hacer|realizar) la división,
  incompleta[s], y (haz|realiza) la (prueba|comprobación), estima para (comprobar|verificar), por redondeo,
  sin olvidar comprobar (la solución|las soluciones), con (1|una|2|3) incógnita[s]`;
