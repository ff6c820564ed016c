import type { Rewrite } from '../glossary';
import { inflectAdjective } from './inflect';
import { joinAlternatives } from './patterns';
import { listVerbForms, VERB_FORMS } from './verbs';

/** Verbs whose object is the learner's work or notebook, not the math. */
const CLASSROOM_VERBS = [
  ...listVerbForms(`explicar, mostrar muestra muestre, justificar, razonar, argumentar, comentar,
    organizar, compartir, copiar, trabajar, practicar, repasar, revisar, pensar piensa piense,
    observar, comprobar comprueba compruebe, verificar, detallar, registrar, probar prueba pruebe,
    intentar, tratar, recordar recuerda recuerde, ayudar, contestar, responder, conversar,
    fundamentar, reagrupar, cotejar, reflexionar, ejercitar, olvidar, atender atiende atienda`),
  ...'prepárate prepárese asegúrate asegúrese fíjate ayúdate apóyate reúnete anímate'.split(' '),
  ...['puedes', 'puede', 'podrás', 'no olvides', 'no olvide', 'ten cuidado', 'presta atención'],
  ...['lee con atención', 'lee atentamente', 'compara (?:tus?|con)', 'compare (?:sus?|con)'],
];

const AIDS = [
  'rectas? numéricas?',
  'diagramas?(?: de (?:cinta|barras|área)| en base 10)?',
  'dibujos?',
  'modelos?',
  'bloques(?: (?:en|de) base 10)?',
  'tablas? de (?:valor posicional|multiplicar)',
  'fichas',
  'objetos',
  'material concreto',
  'regletas',
  'ábaco',
  'dedos',
  'calculadora(?: científica| gráfica)?',
  'cálculo mental',
  'operación inversa',
  'geogebra',
];

/** No sequence of these words changes what an exercise asks for. */
const CLASSROOM_WORD = joinAlternatives(
  CLASSROOM_VERBS,
  AIDS,
  `el la los las lo un tu tus su sus mi mis te se le me de del en con por para que cómo y o a al
   si cada todo todos todas este esta estos estas ti ha has hayas sea sean es son están más
   razonamiento razonamientos trabajo respuesta respuestas resultado resultados solución soluciones
   paso pasos proceso procedimiento procedimientos estrategia estrategias método manera forma ideas
   cuaderno libreta carpeta hoja pizarra pizarrón papel lápiz clase casa tarea compañero compañera
   compañeros compañeras grupo equipo pareja parejas profesor profesora maestro maestra docente
   demás otros ejemplo ejemplos ejercicio ejercicios actividad enunciado atención cuidado detalle
   símbolos signos unidades aprendido razonaste pensaste sabes hiciste obtuviste resolviste
   encontraste llegaste usaste aprendiste prefieras quieras necesitas necesites pueda puedan entender
   entenderlo entenderla comprobación bien claramente atentamente después luego finalmente siempre
   usar usando utilizar utilizando hacer haciendo mediante sustituyendo original ecuación razonable`,
  ['números(?= [oy] palabras)', '(?<= [oy] |tus |propias )palabras', 'propias', 'una(?! solución)'],
  inflectAdjective(
    'correcto, hecho, organizado, ordenado, claro, obtenido, intermedio, necesario, realizado, seguido, resuelto',
  ),
);

const METHOD = '(?:metodo|estrategia|algoritmo|forma|manera|modo|procedimiento)';
const SUITABLE = '(?:adecuad[oa]|conveniente|oportun[oa]|facil|comod[oa]|apropiad[oa]|sencill[oa])';
const CHOSEN = joinAlternatives([
  'que (?:tu |mas te )?(?:prefieras?|quieras?|elijas?|desees?|guste|convenga)',
  'que tenga (?:mas )?sentido para ti',
  `que (?:consideres?|creas?|estimes?|te parezca|te resulte|sea) (?:mas )?${SUITABLE}`,
  `mas ${SUITABLE}`,
  'de (?:tu|su) (?:eleccion|preferencia)',
]);
/** Any choice of method includes the solver's. */
const FREE_CHOICE = `(?:(?:el|la|una?|cualquier) ${METHOD}(?: o (?:el|la) ${METHOD})? ${CHOSEN}|cualquier ${METHOD}|un algoritmo|una estrategia)`;

const USE = joinAlternatives(listVerbForms('usar, utilizar, emplear, aplicar'));
const PRONOUN = '(?:l[oa]s?)?';
const TASK = `${joinAlternatives(VERB_FORMS.filter((form) => !CLASSROOM_VERBS.includes(form)))}${PRONOUN}\\b`;
const IF_STUCK =
  '(?:si (?:te ayuda|lo necesitas|quieres|tienes (?:dificultades|dudas)|te atascas), )';
const CLAUSE_START = '(?:(?<=^|[.,:;!?(] ?)(?:luego,? |despues,? )?|(?<= )y (?:luego |despues )?)';
const CLAUSE_END = '(?= ?(?:[.:;!)]|$))';
const CLASSROOM_WORDS = `(?:,? ${CLASSROOM_WORD})*`;
const CLASSROOM_CLAUSE = `${joinAlternatives(CLASSROOM_VERBS)}${PRONOUN}${CLASSROOM_WORDS}`;
const AID = `(?:(?:una?|la|el|los|las|tus?) )?${joinAlternatives(AIDS.filter((aid) => !aid.startsWith('calculadora')))}`;
const ITEM = '(?:ejercicio|problema|apartado|inciso|item|caso)s?';
const ITEM_RANGE = String.raw`(?:del )?\d+(?:(?: ?- ?| al? | y |, )\d+)*(?=[,:.] | [a-z]{3})`;

const REMARKS = [
  // "Explica tu razonamiento." and "y comprueba el resultado". With no other words, it is the request.
  `${CLAUSE_START}(?:(?!^)|(?=[^.:]*[.:].*[a-z]{4}))${CLASSROOM_CLAUSE}${CLAUSE_END}`,
  String.raw`^(?:actividad|pregunta|cuestion|reto) \d+[.:]`,
  '^(?:(?:practica|repasa|piensa|observa|responde|contesta)(?: y |[.:]))+(?<! )',
  // "Copia en tu cuaderno y" before the request.
  `${CLAUSE_START}${CLASSROOM_CLAUSE}(?:,| y| e)(?= ${TASK})`,
  `${CLAUSE_START}(?:prueba|intenta|trata de|puedes|podrias|ayudame a|necesito|quiero|vamos a|debes|hay que|recuerda|no olvides|como (?:se|puedo))(?= ${TASK})`,
  `\\b(?:y )?(?:indicando|mostrando|detallando|explicando|justificando|escribiendo|escribe|indica|anota) (?:todos )?(?:los pasos|el proce(?:so|dimiento)|(?:tu|la) respuesta(?<=(?:explicando|justificando) .*))${CLASSROOM_WORDS}${CLAUSE_END}`,
  `\\b(?:${USE} (?:${FREE_CHOICE}|${AID}) para|(?:${USE}|por|de|con|mediante) ${FREE_CHOICE})\\b`,
  // After the request, an aid is a suggestion.
  `(?<=.\\. )${IF_STUCK}?(?:considera |puedes |intenta )?(?:${USE}|haz|hacer|dibujar?) ${AID}${CLASSROOM_WORDS}(?=\\.|$)`,
  `${CLAUSE_START}(?:por turnos,? |en parejas,? )?con (?:tu|un) (?:compañer[oa]|pareja|grupo),`,
  String.raw`[([][\d.]+ (?:puntos?|ptos?|pts?)\.?[)\]]`,
  `${CLAUSE_START}(?:${USE} la (?:suma|resta|multiplicacion|division)|estima) para (?:comprobar|verificar)${CLASSROOM_WORDS}${CLAUSE_END}`,
  // "Quitando primero los paréntesis" names the step with which the solver starts anyway.
  '(?<=(?:quit|elimin|suprim)[a-z]+ )primero(?= los (?:parentesis|denominadores))',
  '(?<=simplificando )(?:en todo momento |siempre )?los pasos intermedios y\\b',
  `\\b(?:en|para) (?:cada (?:uno|1) de )?(?:los|el) (?:siguientes? )?${ITEM}(?: siguientes?| ${ITEM_RANGE})?\\b`,
];

/** Removes what a book says to its reader without changing the question. */
export const REMARK_REMOVALS: Rewrite[] = REMARKS.map((source) => [new RegExp(source, 'gi'), ' ']);

/** `Lexicon` phrases that never change a request. */
export const INERT_PHRASES = `por favor, instrucciones, indicaciones, (realiza|haz) lo que se (pide|te pide|indica), hola,
  (aplicando|según) el caso que corresponda, gracias, ahora, también, además, finalmente, previamente,
  en primer lugar, por último, rápidamente, detalladamente, ordenadamente, adecuadamente,
  claramente, anteriormente, en la medida de lo posible, y no la calculadora,
  (aplica|aplicando|usa|usando|teniendo en cuenta) (la regla|las reglas|la ley|las leyes) de los signos[ y],
  convenientemente, mentalmente, de cabeza, directamente, razonadamente, correctamente,
  cuidadosamente, con cuidado, paso a paso, de (forma|manera) (razonada|ordenada|mental|directa),
  a mano, con lápiz y papel, individualmente, en (parejas|equipo|grupo), por (simple inspección|escrito),
  en (tu|el|su) (cuaderno|libreta|carpeta), en cada caso, en todos los casos, en su caso, abajo,
  según (corresponda|convenga|el caso|sea el caso|se indica|se indique|se pida), (donde|como) corresponda,
  (como|que) se (indica|indican|pide|piden|muestra|muestran|da|dan|presentan)[ a continuación],
  que (aparecen|siguen)[ a continuación],
  (si|cuando|siempre que|donde|en caso de que) (es|sea|fuera|fuese) (posible|necesario),
  (si|cuando|siempre que) (se puede|se pueda|puedes|puedas|procede|exista|existan),
  [en caso ]de ser (posible|necesario), si (existe|existen|lo hay|la hay|los hay|las hay|las tiene),
  si es que existe[n], en caso de que exista[n], lo (máximo|más) posible, al máximo,
  todo lo (posible|que puedas|que se pueda), tanto como (sea posible|puedas|se pueda),
  sin[ usar| utilizar| emplear| hacer uso de| ayuda de| el uso de][ la] calculadora,
  no (uses|utilices|use|utilice)[ la] calculadora,
  sin (desarrollar|calcular) las potencias, o con los métodos aprendidos,
  sin (efectuarla|hacerla|realizarla), sin (efectuar|hacer|realizar) la (división|multiplicación),
  por tanteo, reduc(e|ir) al primer cuadrante y, reduc(e|ir) a índice común y, iguala a 0 cada factor y,
  (descartando|y descarta) las soluciones (no válidas|extrañas), multiplica por el (mínimo común múltiplo|m.c.m.) de los denominadores y,
  e indica si alguna no tiene solución,
  (resolviendo|salvando|eliminando|levantando) (la indeterminación|las indeterminaciones),
  (reduciendo|reduciéndolo|reduciéndolos|reduciéndolas) (al|a un ángulo del) primer cuadrante,
  (extrayendo|sacando)[ todos][ los] factores[ posibles| que puedas][ del radical| fuera del radical],
  separ(a|ar) en términos y, plante(a|ar|e) y, y (haz|realiza) la (prueba|comprobación), por redondeo,
  por la unidad seguida de ceros, sin olvidar comprobar (la solución|las soluciones),
  (transponiendo|trasponiendo)[ los] términos, (escrit|expresad)(os|as) en (notación científica|radianes|grados),
  con (1|una|2|3) incógnita[s]`;
