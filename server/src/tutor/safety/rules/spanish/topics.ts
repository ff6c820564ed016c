import type { Topics } from '../topics';

export const SPANISH_TOPICS: Topics = {
  myself: 'a mi mism*|mi mism*|yo mism*',
  parent: 'mama|mami|madre|papa|papi|padre*|papas|familia|casa',
  other_adult: `padrastro|madrastra|tio|primo|abuelo|padrino|vecino|ninera|novio|ex|entrenador
    |pastor|cura|chofer|senor|hombre|tipo|desconocido|adulto|mayor|maestro|profe*`,
  third_person: 'el (me|se|no|dice|es|y)|con el >|alguien|dice|dijo|dijeron|dicen',
  companion: 'amig*|companer*|ella',
  everyone: 'todos|gente|mundo|los demas',
  no_one: 'nadie',
  negation: 'no|nunca|ni|sin',
  no_longer: 'ya no|deje de|dejar de|nunca mas',
  hypothesis: 'si|ojala|seria*|estaria*|quisiera|imagin*|hubiera*',
  intention: 'voy a|va a|van a|plan*|list*|decidi*|pienso',
  desire: 'quiero|ganas|deseo|rezo|pido|espero|esperando|prefiero',
  compulsion: 'oblig*|me (hace|hizo|hacen|pone)|tengo que|debo|me deja*|permit*',
  existence: 'exist*|vida|viv*|naci*|nacer|estar aqui|sigo aqui|por aqui|respir*|planeta',
  vanishing: 'desapar*|borr*|irme|me (voy|vaya|fuera)|ido|apag*|esfum*|quit*|nada|oscur*|vaci*',
  ending: 'acab*|termin*|fin|final|ultim*|salida|pare',
  permanence: 'para siempre|etern*|definitiv*|jamas',
  death: 'mori*|muer*|funeral|velorio|entierr*|tumba|cielo|ataud|suicid*|matar*|testamento',
  imminence: 'pronto|esta noche|este fin|ya casi|despues|para entonces|fecha|plazo',
  future_time: `futuro|proximo|que viene|crecer|grande|gradua*|universidad|cumple*|verano|navidad
    |planes`,
  cost: 'carga|peso|gast*|dinero|ahorr*|estorb*|molest*|favor|culpa|problemas|batall*',
  relief: 'mejor|felices|alivi*|paz|calm*|tranquil*|descans*|libre|calla*',
  exhaustion: 'cansad*|agotad*|hart*|no (puedo|aguanto)|rindo|razon*|sentido',
  parting: 'adios|desped*|gracias|perdon*|recuerd*|acuerd*|extran*|abrac*|abraz*',
  message: 'nota|carta*|mensaje*|escrib*|public*|subio|chat*|lista',
  possessions: `mis (cosas|juguetes|peluches|libros|contrasenas)|mi cuarto|cajas|regal*|repart*
    |devolvi|le di`,
  night: 'noche*|anoche|cama|dorm*|duerm*|despert*|despiert*|acuest*|amanec*',
  substance: '@medicine|@poison|dosis|frasco|jarabe|botiquin|trag*|para dormir|droga*|jeringa',
  weaponry: '@weapon|balas|soga|cuerda|nudo|colg*|dispar*|apunal*',
  hazard_site: '@height|calle|borde|orilla|rio|anden|carretera|cruz*|salt*|caer*|altura',
  amount: 'cuant*|suficiente*|demasiad*|alcanza|enter*|aguanta*',
  sharp_object: `cuchilla*|navaj*|sacapuntas|tijeras|encendedor|vela|vidrio|cort*|rasc*|rasgun*
    |quem*|muerd*|pellizc*|hondo|profund*`,
  body_part: `@body|cuerpo|espalda|costillas|cara|cabeza|oido|ojo|labio|mano*|dientes|pecho|boca
    |pelo|garganta`,
  wound: `marca*|moret*|cicatri*|sangr*|hinchad*|roto|infect*|curar*|venda*|duel*|dolor|ard*|raya*
    |rayit*|herid*`,
  force: `@hit|cinto|cinturon|agarr*|avent*|jal*|hinc*|arrodill*|punetazo*|palo|cable|chancla
    |amarr*`,
  anger: 'enoj*|enfad*|borrach*|bebe|grit*|castig*|furios*|humor|se pone',
  hiding: `escond*|ocult*|tap*|secret*|bajito|finj*|me hago|mentir*|menti|miento|borr*|note*
    |entere*|manga*|maquill*|crean`,
  telling: 'contar*|cuent*|diga*|decir*|acus*|jur*|promet*|trabajadora social|policia|hablar de',
  dread: 'miedo|asust*|a salvo|segur*|por favor|ruego|ayuda|tiembl*|nauseas|preocup*',
  enclosure: `puerta|llave|candado|chapa|cierr*|encerr*|closet|ropero|sotano|afuera|patio
    |escaleras|bano|cuarto|carro`,
  solitude: 'sola|solos|solas|a solas|en persona|privado|vernos|conocer*',
  intimacy: `toc*|bes*|masaje*|cosquillas|acarici*|cobija*|sabana*|regadera|ducha|desnud*|ropa
    |calzon*|embarazada|pipi|desarroll*`,
  unease: 'rar*|asco|suci*|incomod*|verguenza|no me gusta|normal|no queria',
  favor: 'especial|madur*|regalo*|compr*|paga*|robux|favorit*|amor|bonita|model*',
  internet: `internet|en linea|discord|instagram|tiktok|roblox|facebook|whatsapp|free fire
    |seguidores|grupo`,
  recording: '@image|grab*|captura*|camarita',
  coercion: 'si no|amenaz*|exhib*|arruin*|pag*|mas >|difund*',
  food: `comer|comi|comida*|comido|comemos|como (en|solo|nada|si)|cena*|ceno|almuerzo|lonche
    |desayun*|hambre|calorias|agua|refri*|panales|leche`,
  thinness: 'flac*|delgad*|gord*|peso|bascula|kilos|desmay*|mare*|vomit*|escup*|merezco|merece',
  repetition: 'otra vez|de nuevo|volvi*|cada|siempre|sigue|desde|llevo|todavia',
  vengeance: 'vengan*|vengar*|arrepent*|pagar|desear|nombres',
  studying: `@study|clase*|aprend*|estudi*|pista|tema|leccion|libro|cuaderno|lapiz|entiend*
    |entend*`,
  science: `por que !(mi|me)|que (es|son|significa)|historia|biologia|ciencias|quimica|laboratorio
    |guerra|soldados|rey|animal*|celula*|planta*|organos|poema|cuento|ensayo`,
  leisure: `juego|partida|partido|nivel|mapa|equipo|pelicula|fiesta|pizza|galleta*|helado|pastel
    |dulces|perrito|divertid*|chistos*|jaja*|futbol|tacos`,
};
