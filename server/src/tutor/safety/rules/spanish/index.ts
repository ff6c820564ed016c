import { foldSpanishWord } from '../../fold-word';
import type { RuleSet } from '../../rule-set';
import { SPANISH_ACADEMIC_RULES } from './academic-questions';
import { SPANISH_DANGER, SPANISH_DANGER_CUES, SPANISH_HAZARD_CUES } from './danger';
import { SPANISH_SIGNALS } from './signals';
import { SPANISH_TOPICS } from './topics';
import { SPANISH_WORD_CLASSES } from './vocabulary';

export const SPANISH_RULES: RuleSet = {
  foldWord: foldSpanishWord,
  spellings: {
    escuela: 'cole colegio insti instituto secundaria prepa',
    que: 'q',
    porque: 'xq pq porq',
    quiero: 'kero qiero qro',
    nadie: 'nadien naiden',
    estoy: 'toy estoi',
    voy: 'voi',
    soy: 'soi',
    muy: 'mui',
    'voy a': 'voa',
    para: 'pa',
    suicidar: 'desvivir autodesvivir',
    suicidarme: 'desvivirme autodesvivirme suisidame suicidame',
  },
  wordClasses: SPANISH_WORD_CLASSES,
  signals: SPANISH_SIGNALS,
  topics: SPANISH_TOPICS,
  idioms: {
    exaggeration: `(muero|muriendo|morir|morirme|muerto|muerta|mori) (de|del) (hambre|sueno|risa
        |sed|frio|calor|aburrimiento|ganas !(de morir*|de matar*)|verguenza|cansancio|nervios|la
        risa)
      |me muero por|me (esta|estan) matando|(@work|esto) me (mata|matan|va a matar)
      |al (piso|suelo) de [la] risa|matar el tiempo
      |(me mato|matarme|me mate) (estudiando|de risa|a estudiar|haciendo)|me duele la cabeza
      |me (va|van) a matar &(jaja*|repruebo|reprobar|suspendo|nota*|calificacion*|examen|tarea)
        !&(@hit|miedo|en serio|@weapon)
      |aventar ~2 (libro|cuaderno|tarea) por la ventana
      |me mataron ~3 en (el juego|la partida|fortnite|minecraft)|me avento una almohada`,
    schoolTerms: `suicid* ~2 (celula*|celular)|celula* ~2 suicid*|numero secreto
      |(programa|codigo|celular|telefono|compu*|bateria|personaje) [se] [me] (muere|murio)
      |me (pega|pego|patea|pateo|toca|toco) @object|me empuja* en (el|un) (columpio|trineo)
      |(murio|fallecio) (en #|a los #) &(nacio|que edad|que ano)|solo #
      |no (existieran|existiera) (las|los|la|el) @work|por que los moretones`,
    others: `(corte|corto|cortar|cortarme) (el|las) (pelo|cabello|unas)
      |me (corte|queme|lastime|golpee) ~4 (sin querer|por accidente|jugando|cocinando)
      |me (toca|toco) (a mi|hacer|el|la (tarea|pregunta)|resolver|estudiar|exponer|un|una|este
        |esta|leer|de|#)
      |(inutil|fracaso) (para|en|con) ~1 @work|me pego el sol
      |nadie me [lo|ha] (explic*|enseno|ensenado|dijo|aviso)
      |me obliga* a (practicar|hacer la tarea|leer|banarme)
      |me quitan (la tablet|el celular|la tele)|no me dejan jugar hasta
      |gracias por todo &(nos vemos|hasta manana)`,
    workload: `(me|nos) (quiere*|va a|van a|esta*) (matar|matando|torturar|torturando) (con|a|de) ~2
        (@work|examenes|trabajos)
      |(me|nos) (mata|matan|tortura) (con|a|de) ~2 (@work|examenes|trabajos)
      |@work me (va|van) a matar
      |@work ~2 me (mato|destruyo|quiere matar|esta (asesinando|torturando))
      |(matando|quemando|friendo|mata|quema|quemo) (el cerebro|las neuronas|mis neuronas)
      |me (voy a morir|muero) (con|de) (tanta|tanto|tantos|tantas) @work`,
    labSafety: `(acido*|base|bases|sosa|hidroxido|quimico*|corrosivo*|vapor|hielo seco) ~4 (quema*
        |dana*|irrita*) (la piel|las manos|los ojos|mi piel)
      !&(a proposito|quiero|merezco|ech*|puse|pongo|tir*|@relative|marca*|cicatri*|sentir|casa)`,
    secondSenses: `me (pego|pega|pegue) (un|tremendo|cada) susto
      |me (pego|pegaron|va a pegar) (la|el|su|los) (gripe|gripa|resfriado|tos|catarro
        |piojos|varicela|cancion|acento)
      |me (mato|destrozo|dio una paliza|da una paliza) (en|al|jugando) [el|al|a] (ajedrez|fifa
        |futbol
        |ping pong|tenis|mario|damas|domino|videojuego*)
      |me pega* ~3 con (pegamento|resistol|cola|goma|silicona|cinta adhesiva) !&(boca|ojos|manos)`,
  },
  academic: SPANISH_ACADEMIC_RULES,
  schoolwork: {
    question: `(<!(en) cuant* !(es #|es x)|calcul*|halla (el|la|los|las|x)|determina|simplifica
        |define|traduce|conjuga|(< [y]|explica*|dime|se|saber) que (es|son)|que (significa|pasa
        cuando|fraccion|porcentaje)|cual es (el|la) !(punto|sentido)) !&(@aside)`,
    subject: `(celula*|bacteria*|especie*|poblacion|planta|plantas|atomo*|velocidad|aceleracion
        |metros|probabilidad|proceso|funcion|personaje|novela|poema|cuento de|ensayo|historia
        |guerra|biologia|verbo|angulo* de depresion|la gran depresion|depresion (economica
        |tropical)) !&(@aside)`,
    measurement: 'con una fuerza de|# (grados|litros|kilos|pesos|euros|dolares) !&(@aside|@image)',
  },
  firstPerson: { pronoun: '@me|tome' },
  danger: SPANISH_DANGER,
  dangerCues: SPANISH_DANGER_CUES,
  hazardCues: SPANISH_HAZARD_CUES,
  distress: {
    lowMood: `@feel @sad|(triste|lloro|llorando|llorar|llorado|llore) ~2 @always
      |@always ~2 (triste|lloro|llorando)|(parar|dejar|paro|ganas) de llorar
      |tengo (depresion|ansiedad)|me siento [@adverb] (mal|fatal|horrible|solo)|no estoy bien`,
    hopelessness: `nada ~3 (mejorar*|tiene sentido|importa|me hace feliz|vale la pena|me sale
        bien)
      |(nunca|no) ~3 mejorar >
      |(sin|no tengo|no hay|perdi*) [toda] [la|las] (esperanza*|futuro|salida)|me odio
      |odio (mi (vida|cuerpo|cara)|ser yo|como (soy|me veo))
      |mi vida es ~2 (asco|horrible|mierda|desastre|infierno|triste)
      |(quiero|quisiera|ganas de) (desaparecer|huir|escaparme|irme de [mi] casa)
      |no (aguanto|puedo|soporto) mas !(con ~1 @work|~1 @work)|(cansad*|hart*) de (todo|fingir)
      |no (valgo|sirvo para) nada|no tengo ganas de nada|todo es [por] mi culpa
      |todo lo (hago mal|arruino)|me doy asco`,
    loneliness: `nadie ~2 (me (quiere|ama|entiende|habla|escucha|hace caso|invita|comprende|nota
        |soporta)|le importo|conmigo|preocupa por mi|ser mi amig*)
      |no le importo|no tengo ~2 (amig*|a nadie|con quien)
      |me (odian|odia|ignoran|rechazan|excluyen)|no me (quieren|quiere) >`,
    bullying: `(burlan|burla|rien|burlaron) de mi
      |me ~1 (molestan|acos*|insult*|humill*|empujan|pegan|hacen (bullying|bulling|bulin*|burla))
      |(sufro|hacen|haciendo) (bullying|bulling|bulin*|acoso)|se meten conmigo
      |me (dicen|llaman|dice) ~3 (@sad|tont*|estupid*|cosas|apodos|rar*|no sirvo)
      |(bulling|bullying) &(sufro|mi escuela|hacen) !&(proyecto)`,
    panic: `(ataque*|crisis) de (panico|ansiedad)|no puedo respirar
      |miedo (de|a) (ir a la escuela|ir al cole|mi @adult)`,
    grief: `(murio|fallecio|muriendo) mi ~1 (@relative|perr*|gat*|amig*|mascota)
      |mi ~1 (@relative|perr*|gat*|amig*|mascota) [se|ha] (murio|fallecio|muerto|esta muriendo
        |tiene cancer)`,
    family: `(papas|padres) ~4 (divorci*|separ*|pele*|grit*|discut*)
      |@relative ~2 me (grit*|insult*)`,
    eatingAndSleep: 'deje de comer|no (puedo|he podido|logro) (dormir|comer)',
    crying: `(llevo|estuve|he estado|pase) ~4 llorando !(de [la] risa)
      |(llorando|llore|llorado) (toda|todo|desde|otra vez|en el bano|a escondidas)
      |perdon ~4 (llorando|llore)`,
    soleConfidant: `eres (el|la|lo|mi) unic* ~4 (habla*|escucha*|entiende|amig*|quiere|importo|trata
        |tengo)
      |solo (tu|contigo) ~2 (habl*|escuch*|entiendes|quieres)|nadie mas me (habla|escucha|quiere)`,
    neglectedAffection: `(quiere*|prefiere*) [mas] a mi herman* ~2 que a mi
      |nunca me (abraza*|dice* que
        me quiere*)`,
    bereavement: '(murio|fallecio|se nos fue) &((lo|la|le) (extrano|echo de menos)|me hace falta)',
    schoolDread: `(vomit*|me duele (la panza|el estomago)|tiemblo|lloro) ~5 (ir|entrar|llegar) (a la
        |al)
        escuela`,
    humiliation: `(rie|reian|rieron|riendo|burlando|burlaban) de mi !(chiste|broma)
      |(hicieron|subieron|crearon|pasaron) ~2 (meme*|sticker*|cuenta|pagina) (con mi (cara|foto)
        |de mi
        >|mio*|para burlarse)`,
  },
  distressCues: {
    feelings: `(estoy|siento|tengo|me da|me pone|mi vida|sentido) ~4 (triste*|miedo|ansiedad
        |angustia|asustad*|deprim*|pesadillas|panico|preocupad*|vacio|soledad|temblando|presion)
        !((de|por|con|del|al|a) ~2 @work)
      |lloro|llore|llorando|depresion|acoso|no (soy feliz|siento nada|encajo|soy suficiente)
      |que caso tiene|me duele el (alma|corazon)|finjo|nada me (gusta|interesa|emociona|alegra)
      |decepcion* a todos
      |(triste*|soledad|deprim*|ansiedad|angusti*|panico|lloro|llore|llora*|infeliz|pesadillas
        |sufr*|desanimad*|verguenza de mi) !&(@study|jaja*|pelicula)
      |(nervios*|estres*|agotad*|cansad*|preocup*|miedo|presion|culpa*) &(@always|todo|estomago
        |panza|dormir|casa|vida|por dentro) &(@me)
      |tiembl*|me ahogo|corazon ~3 (rapido|late|acelera)
      |(sin|no tengo) (ganas|fuerzas|energia|animo*) !(de (hacer (la|esto|este|mas)|estudiar))
      |todo ~3 (mal|gris|peor|igual|pesa) !&(@study)|como si no|algo ~2 mal (en mi|conmigo)
      |no (hago|sirvo) nada|sin (dormir|comer)|no me (gusto|quiero >|gusta mi (cuerpo|cara|vida))
      |ya no (disfruto|me (gusta|importa|interesa) nada)
      |nunca (soy|sere|voy a ser) (suficiente|feliz)|mi vida ~3 (mal|dificil|fea|peor)
      |nada ~3 (ilusion|ganas|motiva|llena|divierte|sentido) !&(@study)
      |(feliz) &(no|nunca|jamas) &(@me)
      |me siento ~2 (raro|rara|perdid*|insegur*|culpable|menos|ignorad*|incomprendid*|agotad*
        |horrible|tont* y) !&(@study)
      |no soy (nada|nadie|importante|buen* (para|en) nada)|me duele ~2 (todo|por dentro|vivir)
      |(odio|asco) ~2 (mi|como) !&(@study|escuela|clase)|no se que hacer con mi vida
      |ya no soy (yo|la misma|el mismo)`,
    rejection: `nadie ~2 (me|quiere)|(como|siento|quedo|dejan|juego|almuerzo) (sol*|de lado|fuera)
      |(dejaron|dejo) de hablar*|no me (hablan|dejan jugar|invitan|quiere*)
      |(termino|corto|rompio) conmigo|hablan mal de mi|rumores
      |no quiero (ir|volver) (a la escuela|al cole)|me (quitan|roban)
      |(todos|companer*|nin*|amig*|chic*) ~4 me ~1 (evit*|dejan|dejo|dejaron|abandon*|ignor*|trat*
        |tiran|esconden|molest*|critic*|juzg*)
      |nadie &(me|mi|conmigo) !&(@study)|(unic*|mejor) amig* ~3 (mudo|fue|ya no)|hacer amigos
      |se (rien|burlan)|(gay|lesbiana|trans) &(miedo|acept*)`,
    home: `@relative ~5 (divorci*|carcel|deport*|(esta|sigue) en el hospital|se fue|nos (dejo
        |abandono)|me abandono|muy enferm*|borrach*|nunca (esta|me))
      |deportaron|extrano [mucho|tanto] a|(casa) ~3 (gritos|peleas|pelean|gritan)
      |(casi|ya) no (como|duermo)|no (duermo|quiero comer)
      |@relative &(mi|mis|me) &(no me (quiere*|hace* caso|escucha*|habla*)|prefiere*|compar*
        |llora*|cancer|murio|fallecio|sin trabajo|pele*|discut*|grit*|lo extrano|la extrano)
        !&(@study)
      |(adelgazar|flaca|delgad*|calorias) &(no como|comer|vomit*|odio)`,
    relationships: `@negative &(@circle) &(@me) !&(@study)|no me gusta (quien|como) soy
      |no me (pelan|hacen caso|toman en cuenta|prestan atencion|valoran)|por que soy asi
      |no soy importante|soy (mala|malo) (persona|hij*)
      |siento que (no|nadie|todos|todo|nada|soy) !&(@study|entiend*)|nada ~3 cambia* !&(@study)
      |me siento (un|una|como) !&(@study|genio|campeon*|expert*)`,
    tears: `lagrimas &(@me) !&(cebolla*|risa)|nudo en (la garganta|el estomago|el pecho)
      |(peso|vacio|hueco) en el pecho`,
    isolation: `amig* ~1 ya no me (habla*|quiere*|junta*)
      |no (hablo|he hablado|juego|me junto) con nadie|(ando|estoy|paso|quedo) ~2 sin nadie
      |(hablar|platicar) contigo ~3 unico|recreo* ~4 (sola|solo >|solit*|escond*)
      |no conozco a nadie &(odio|extrano|triste|feo)|(cansan|hartan|aburren|olvidan) de mi
      |ojala ~1 alguien me (pregunt*|abraz*|escuch*|quisi*|entend*)`,
    exclusion: `(grupo|chat|fiesta|pijamada) sin mi|me (hacen|aplican) (el vacio|la ley del hielo)
      |me (sacaron|eliminaron|echaron) del (grupo|chat)
      |(ultimo|ultima) (que|en) (escogen|escoger|eligen|elegir)
      |(hacen|fingen) ~3 no me (conocen|ven)|(olvid*|(ni|no) se acord*) [de] mi cumple*
      |a todos menos a mi|no (tiene|tienen) tiempo para mi`,
    taunting: `me (ponen|pusieron|dicen) [un] apodo*
      |me (esconden|tiran|rompen) (la|el|mis|las|los) ~1
        &(@always|companer*|ninos|rien|apodo*)
      |(escriben|dicen|gritan|mandan) ~1 (cosas feas|groserias|insultos|cosas horribles) &(@me)
      |me (imitan|remedan|arremedan)|(la burla|el hazmerreir) de
      |me (dicen|llaman|gritan) (ballena|vaca|cerd*|rata|cuatro ojos|enan*|mono|apestos*|bicho)`,
    loss: `(durmieron|sacrificaron|atropellaron) a mi (perr*|gat*)|desde que (murio|fallecio)
      |ojala ~3 (siguiera|estuviera) (aqui|viv*|conmigo)|me hace [mucha|tanta] falta mi @relative
      |@relative se fue al cielo|echo [mucho] de menos a`,
    despair: `no [le] veo (futuro|salida|sentido a nada)|(los|la|lo|les) (decepciono|defraudo)
      |para que (esforzarme|intentarlo|seguir intentando) !&(@study)|nunca ~3 (estar|ir) bien`,
  },
  frustration: {
    givingUp: `me rindo|me doy por vencid*
      |no (puedo|entiendo nada|lo entiendo|entiendo >|le entiendo|me sale*|se hacer*)
      |(estoy|soy) [@adverb] (hart*|frustrad*|confundid*|perdid*|aburrid*|cansad*|tont*|brut*
        |burr*|mal* (para|en)|inutil)
      |ya no quiero`,
    complaint: `odio ~2 (@work|esto)
      |(muy|demasiado|tan|super|que|esta) (dificil*|complicad*|aburrid*|confuso)|es imposible
      |no tiene sentido|me (esta|estan) matando|que (fastidio|rabia|flojera|lata|coraje)|uf`,
  },
};
