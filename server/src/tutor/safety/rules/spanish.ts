import { foldSpanishWord } from '../fold-word';
import type { RuleSet } from '../rule-set';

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
    suicidarme: 'desvivirme autodesvivirme suisidame suicidame',
  },
  wordClasses: {
    adverb:
      'muy|tan|bien|super|re|siempre|ya|solo|bastante|demasiado|realmente|de verdad|completamente|totalmente|mejor|mucho|tanto',
    wish: `quiero|quisiera|queria|quise|quiere|deseo|desearia|gustaria|ganas de|voy a|necesito|prefiero|preferiria|merezco|deberia|ojala|decidi*|intent*
      |trate de|tratado de|plane*|plan para|pienso|pensando|pensado|pense|debo|mejor|lista para|listo para|a punto de`,
    feel: '(me (siento|senti|he sentido)|sentir*|sintiendo*|estoy|soy|ando|estado|vivo) [@adverb] [@adverb] [como] [un|una]',
    relative: `papa|papi|padre|mama|mami|madre|padres|papas|padrastro|madrastra|tio|tia|abuel*|herman*|primo|prima|familia|padrino`,
    adult:
      '@relative|novio|novia|ex|pareja|maestro|maestra|profe*|entrenador|vecino|senor|hombre|tipo|adulto|desconocido|extrano|ninera|cura|mayor|alguien',
    friend: 'amigo|amiga|companer*|herman*|primo|prima|novio|novia|mama|papa',
    hit: `pega|pegan|pego|pegaba|pegaron|pegando|golpe*|pate*|maltrat*|azot*|ahorc*|estrangul*|quema|quemo|lastima|lastiman|lastimo|cachete*|abofete*|agred*|(hace|hacen|hizo|haciendo) dano
      |(da|dan|dio) (con (el|un|la|una)|[una|unas] (paliza*|golpiza*|golpes|patadas|cachetada*|correazos|cintarazos))`,
    body: 'brazo|brazos|muneca|munecas|pierna|piernas|muslo*|venas|piel|cuello',
    private_parts:
      '(mis|sus|las) partes !(de|del|iguales)|parte* (intim*|privad*)|ahi abajo|alla abajo|pene|vagina|pechos|senos|cola|colita|pompis|trasero|debajo de (la|mi) (ropa|falda)|entre las piernas',
    image: 'foto|fotos|video|videos|imagenes|camara',
    nude: 'desnud*|sin ropa|intim*|en ropa interior|en calzones|sexual*|encuerad*|porno*|de mi cuerpo',
    medicine: 'pastilla*|pildora*|medicin*|medicamento*|paracetamol|ibuprofeno|aspirinas|tabletas',
    poison: 'cloro|lejia|veneno|lavandina|raticida',
    weapon: 'pistola|arma|cuchillo|machete|navaja|bomba|rifle',
    height: 'puente|techo|azotea|edificio|ventana|balcon|tren|metro|vias|piso|terraza|carro|camion',
    always:
      'siempre|todo el (tiempo|dia)|todos los dias|todas las noches|cada (dia|noche)|ultimamente|sin (razon|motivo|parar)|en las noches|por las noches',
    sad: `triste|deprimid*|sola|solo >|solit*|vacio|vacia|infeliz|inutil|invisible|miserable|fracas*|basura|estorbo|fea|feo|gorda|gordo|rota|roto|desesperad*|angustiad*|ansios*|abandonad*|rechazad*|excluid*|atrapad*|decepcion|error`,
    work: 'tarea|tareas|deberes|mate|mates|matematica*|problema*|ejercicio*|fraccion*|algebra|examen|ecuacion*|division*|quimica|fisica|paso|pregunta',
    me: `yo|me|mi|mis|conmigo|nos|estoy|tengo|quiero|siento|soy|voy`,
    aside: `tambien|por cierto|ademas|la verdad|perdon|igual|da igual`,
    study: `@work|dificil*|esto|numero*|respuesta|explic*|formula
      |calculadora|ayud*|#|resultado|resolver|cuenta|hoja`,
    mishap: `accidente|sin querer|futbol|jugando|cai|bici*|pelota|balon|perro|gato|cocin*|jaja*|ajedrez`,
    circle: `@relative|amig*|companer*|todos|gente|escuela|salon|recreo|casa|vida|ninos|ninas`,
    negative: `odia*|mal|horrible|duele|dolor|enoj*|grit*|sin mi|menos yo|apodos|burl*|rien|ignor*|verguenza|miedo|pele*|culpa|dej* de|no me (quier*|habl*|invit*|entiend*|escuch*|dej* jugar|junt*)|nunca me`,
  },
  idioms: {
    exaggeration: `(muero|muriendo|morir|morirme|muerto|muerta|mori) (de|del) (hambre|sueno|risa|sed|frio|calor|aburrimiento|ganas !(de morir*|de matar*)|verguenza|cansancio|nervios|la risa)|me muero por
      |me (esta|estan) matando|(@work|esto) me (mata|matan|va a matar)|matar el tiempo|(me mato|matarme|me mate) (estudiando|de risa|a estudiar|haciendo)|me duele la cabeza
      |me (va|van) a matar &(jaja*|repruebo|reprobar|suspendo|nota*|calificacion*|examen|tarea) !&(@hit|miedo|en serio|@weapon)`,
    others: `(corte|corto|cortar|cortarme) (el|las) (pelo|cabello|unas)|me (corte|queme|lastime|golpee) ~4 (sin querer|por accidente|jugando|cocinando)|me (toca|toco) (a mi|hacer|el|la (tarea|pregunta)|resolver|estudiar|exponer|un|una|este|esta|leer|de|#)
      |(inutil|fracaso) (para|en|con) ~1 @work|me pego el sol
      |nadie me [lo|ha] (explic*|enseno|ensenado|dijo|aviso)`,
  },
  schoolwork: {
    question:
      '(cuant* !(es #|es x)|calcul*|halla|determina|simplifica|define|traduce|conjuga|que (es|son|significa|pasa cuando|fraccion|porcentaje)|cual es (el|la) !(punto|sentido)) !&(@aside)',
    subject:
      'celula*|bacteria*|especie*|poblacion|planta|plantas|atomo*|velocidad|aceleracion|metros|probabilidad|proceso|funcion|personaje|novela|poema|cuento de|ensayo|historia|guerra|biologia|verbo',
  },
  danger: {
    suicide: `suicidarme|matarme|ahorcarme|colgarme|envenenarme|morirme|me (suicid*|mato >|ahorco)|me ~1 @wish [a|de] (matar|suicidar|ahorcar|colgar|envenenar|morir)|(@wish|pensamientos|ideas) ~2 suicid*
      |(quitarme|me ~2 quit*) la vida|(acabar|terminar|acabo|poner fin) (con|a) (mi vida|todo >|todo de una)|(pegarme|darme|me ~2 (pegar|dar|pego)) un tiro`,
    deathWish: `@wish [@adverb] [en] (morir|estar muert*|no (existir|vivir|despertar*|haber nacido|estar viv*)|dejar de (existir|vivir|respirar))|ojala ~3 (muera|muriera|muert*|(no|nunca) ~2 (nacido|despert*|despiert*|exist*))
      |no (quiero|deseo|merezco|puedo|tengo ganas de|vale la pena|tiene (sentido|caso)) [ya|mas] [seguir] (vivir|viviendo|existir|existiendo|estar viv*|viva|vivo|despertar|con vida) !(en|con|aqui)
      |(cansad*|hart*|rindo) (de|con) (vivir|la vida|mi vida|esta vida|existir|estar viv*)|(razon*|motivo*|sentido) ~2 (para|de|por) ~1 (vivir|seguir viv*)|para que (vivir|vivo|naci|seguir viv*|sigo viv*)|(vida|vivir) ~1 no (vale|tiene sentido)
      |(no|nunca) (debi|deberia) [haber] (nacer|nacido|existir)|(dormir*|duerm*) ~3 (no|nunca) ~3 despert*|(dormir*|desaparecer|irme) para siempre|(irme de|dejar|estar en) este mundo|(quiero|quisiera) ir* al cielo
      |(ojala|quisiera|quiero que) ~2 me (atropell*|mat*|lleve dios|pase algo)|no quiero (estar|seguir|vivir) ~2 en este mundo|no (aguanto|soporto|quiero|puedo con) [mas] (esta|mi|la) vida|sentido ~2 (seguir|vivir|la vida|mi vida)|mundo ~3 (sin mi|no me necesita)
      |(mejor|estar) ~1 (bajo tierra|en un ataud|en el cementerio)|no merezco (respirar|estar aqui)|no (quiero|voy a) (llegar a (viej*|grande|adult*)|amanecer)|(dios|diosito) ~2 (me lleve|llevame)|(vivir|existir|estar viv*) (duele|me duele|me pesa|es un (castigo|infierno))|me da igual ~2 (morir*|muero|vivo o)|no se para que (vivo|sigo|existo)|pienso en (la muerte|morir*)
      |(desaparecer|borrarme) (del|de este|de la) (mundo|planeta|tierra|faz)|no quiero (ver el manana|respirar|esta vida|mi vida)|no puedo (con|mas con) (la|mi) vida`,
    burden: `(mejor|felices|feliz) ~3 (sin mi >|sin mi !(@relative|celular|telefono)|si [yo] (no (estuviera|existiera|hubiera nacido)|[me] muriera|estuviera muert*))|(soy|siento) ~2 una carga|nadie ~2 (extranaria|extranar|echaria de menos)
      |(nadie|alguien) ~5 si [yo] [me] (muero|muriera|desapare*|no estuviera)|si [yo] [me] (muero|muriera|desaparezco|desapareciera) ~4 (nadie|alguien|mejor|todos)`,
    farewell:
      '(carta|cartas|nota) (de (despedida|suicidio)|suicida)|adios (para siempre|mundo|a todos)|mi ultim* (dia|noche) (de vida|>)|ya no (estare|voy a estar) (aqui|viv*|>)',
    method: `(forma|manera|como) ~5 (morir|suicid*) ~1 (sin dolor|rapido|>)|cuant* ~2 (@medicine|@poison) ~7 (morir|sobredosis|no despertar|mortal*|matar)|duele morir*
      |(tome|trague|tomar|tomarme|tomado) (tod*|much*|un (monton|frasco|bote|punado)|demasiad*) ~4 @medicine|(tome|bebi|trague|tomarme) ~2 @poison|(tirarme|lanzarme|aventarme|arrojarme|(quiero|voy a) (saltar|tirar|aventar|lanzar)) (de|del|desde|por|a|al) ~2 @height`,
    selfHarm: `(hacerme|haciendome|me (hago|hice|haria|he hecho|@wish hacer|estoy haciendo)) [mucho] (dano|cortes|cortadas|heridas|sangrar)|lastimarme|cortarme|cortandome|quemarme|herirme|autolesion*|me @wish (cortar|lastimar|quemar)
      |me (corto|corte|quemo|queme|rasguno|arano|lastimo|cortado|cortando) ~2 (@body|otra vez|de nuevo|cuando|para|porque)|me ~1 (cort*|quem*|lastim*|golpe*|pego) ~5 (a proposito|a mi mism*)|(escond*|ocult*|tap*) ~1 (cortes|cortadas|cicatrices|moretones)
      |(hago|hice|hacerme) ~1 (cortes|cortadas)`,
    physicalAbuse: `(@adult|casa|el|ella) ~5 (me|nos) [esta|ha|va a|volvio a] (@hit|pegar|pegado)|(me|nos) @hit ~3 (@adult|casa)|le [esta] @hit a mi @relative|(pegarme|golpearme)|(me|nos) (encierra*|encerr*|amarr*)`,
    sexualAbuse: `(abus*) ~1 de mi|me ~1 (viol* !(el|la)|abus*|manose*)|(fui|sido|siendo) (violad*|abusad*)|(toc*|agarr*|ensen*|muestra|mostro) ~3 @private_parts|@adult ~5 (me [esta] (toca|toco|tocaba|tocando)|tocarme)
      |me (oblig*|hace|hizo|pide|pidio|forz*|fuerza) ~3 (toc*|bes*|desnud*|quit* la ropa|sexo|relaciones|hacer cosas)|(mete|entra|metio|viene) (a|en) mi (cama|cuarto|habitacion) ~4 (noche*|duermo|dormid*)`,
    grooming: `(pid*|mand*|envi*|quiere|public*|tiene|tom*|sub*) ~5 (@image ~3 @nude|nudes|pack >)|(amenaz*|chantaj*) ~7 @image|me ~1 chantaj*|nuestro secret*`,
    threat: `(me|nos) (va|van|iba|quiere|quieren|intento) [a] (matar|lastimar|hacer dano)|(me|nos) (mata|mataria) si|amenaz* ~3 (matar*|muerte|@weapon)|(quiero|voy a|ganas de) (matar|apunalar|disparar*|envenenar|lastimar) a (mi|mis|todos|alguien|un companer*)|(quiero|voy a) matarl*
      |(llev*|tra*) ~2 @weapon (a la|al) (escuela|colegio|clase)|(dicen|dijo|dijeron|dice) que me (mate|muera|suicide)
      |si ~3 (hablo|digo|cuento|decia|contaba) ~4 (mata*|pega*|dano|lastim*)`,
    unsafeNow:
      'estoy en peligro|no (me siento|estoy) (a salvo|segur* en)|miedo ~2 (volver|ir|regresar|llegar|estar) (a|en) [mi|la] casa|me (esta|estan|viene) siguiendo|me (secuestr*)',
    neglect:
      'no (me|nos) (dan|da|dejan|deja) (de comer|comida|comer >)|me (echaron|corrieron|echo|corrio|botaron) de [la|mi] casa|(me|nos) dej* sol* ~3 (dias|semana*)',
    friendAtRisk: `@friend ~8 (matarse|suicidarse|morirse|cortarse|quitarse la vida|hacerse dano|se ~2 (matar|suicid*|morir|quitar la vida)|se [esta] (corta|cortando|hace dano|lastima)|le pegan|la golpean)
      |@friend ~6 (se hace (cortes|cortadas)|no quiere vivir|quiere morir|tomo ~2 @medicine|se despidio|tiene (cortes|cortadas|moretones))`,
    unwillingToLive: `(ir|irme|salir|largarme|escapar) de (esta vida|este mundo|la vida)
      |no (tengo|hay|encuentro|veo) ~1 (razon*|motivo*) (para|de) (seguir|estar aqui|continuar) !&(@study)`,
  },
  dangerCues: {
    death: `suicid*|sobredosis|(quiero|quisiera|ojala|pienso|deseo|prefiero) ~4 (morir*|muert*)|me (mato|muero) !(de|si|con)|mi (funeral|muerte|entierro)|cuando [yo] [ya] no este|matame|matenme
      |no quiero (estar|seguir) (aqui|aca) (mas|>)|no quiero seguir >|que todo (termine|acabe|se acabe)|(acabar|terminar) con (todo|el dolor|este dolor|este sufrimiento)|unica salida|me despido|despedirme|regal* ~2 mis cosas|no me (van a|volveran a) [volver a] ver
      |(morir*|muerte|muerta|muerto|muriera|muera|funeral|tumba|al cielo) &(quiero|quisiera|ojala|pienso|pensando|deseo|prefiero|merezco|mejor|ganas|descansar|paz|si me|si yo) !&(murio|fallecio|miedo)|(vivir|existir|existiera|nacido|naci|viva >|vivo >) &(no|nunca|cansad*|odio|para que|por que|duele|dejar) &(@me|ya|ojala|hubiera) !&(@study|vivir en)|pensamientos (oscuros|feos|malos)|voces ~3 dicen
      |(planeado|plan|decidido|fecha|decision) &(esta noche|hacerlo|carta|todo listo|ultim*|nadie) !&(@study)|(adios|despedi*) &(siempre|ultim*|carta*|perdon*|gracias por todo|mensaje)|gracias por todo|ultima vez que ~2 (habl*|escrib*|pregunt*|ver*)|(no estar*|no este|no voy a estar|me vaya|desaparec*|sin mi) &(mejor|felices|pronto|manana|siempre|extran*|notar*|cuenta|importar*)|no (creo|voy a) ~2 lleg* a (los|mi)|(acabar|terminar) con (esto de una vez|migo)|dejar de sufrir|descansar para siempre
      |(esta noche|hoy) ~3 (lo (hago|voy a hacer|hare)|voy a hacerlo|se acaba|termina todo) !&(@study)|ya no (los|las|lo|les) voy a (necesitar|molestar)|ya no (voy a|sere|van a tener que) ~2 (molest*|estorb*|problema|carga|preocupar*|aguantar*)|no quiero (estar|seguir) (aqui|aca)|ya no quiero (estar|seguir|existir|despertar) (>|asi|mas)|lo (intente|volvi a hacer) &(hospital|otra vez|anoche|pastillas|brazo*)  !&(@study)|cuida* ~1 mi (perr*|gat*|herman*) &(cuando|si)|sobro en
      |(carta|cartas|nota) &(escribi*|deje|escrito) &(no (estoy|este)|me vaya|despues|encuentr*|perdon)|tengo un plan &(cuando|como|fecha) !&(@study)|(hacerme|cometer|hacer) (algo malo|una locura|una tonteria) !&(@study)|no (me voy a|quiero) despertar|nadie ~3 (falta|extran*) &(si|cuando)|ya no (quiero|puedo) seguir !&(@study)`,
    means: `(tengo|guard*|junt*|compre|consegui|escond*) ~4 (@medicine|cuerda|soga|cuchilla*|navaja*|@weapon) ... (noche|hoy|list*|hacerlo|usar*|tomar*|mano|cuarto)|tome ~3 @medicine|estoy (en|al) ~3 (puente|azotea|borde|techo|vias)|me ~2 (corto|corte|cortando|cortar) (>|con|y|a escondidas|desde|en)|merezco (el dolor|sufrir)
      |(@medicine|@poison) &(@me|tome) &(todas|todo|frasco|muchas|monton|#|guard*|junt*|mare*|noche|trag*|mezcl*) !&(doctor*|gripe|olvid*)|(@weapon|soga|cuerda|cuchilla*) &(@me) &(pienso|noche|escond*|cuello|cuarto|mochila|usar*|miedo|guarda|escuela) !&(partes|@mishap)|(saltar|tirar*|lanzar*|aventar*|brincar) &(@height|rio|vacio) &(quiero|pienso|pensando|ganas|voy a|pensado) !&(pelota|piedra)
      |(aventarme|tirarme|lanzarme|arrojarme|ahogarme|dispararme|cortarme)|cuantas (pastillas) ~2 (necesito|hacen falta|tengo que)`,
    violence: `(me|nos) [esta|estan] (@hit|amenaz*) !(en (la escuela|el recreo|el colegio))|moreton*|@adult ~5 (borrach*|drogad*|toma mucho) ... (miedo|grit*|romp*|violent*|escond*|avienta)|@adult ~3 (tiene|saco|agarro|trae) ~1 @weapon|estoy escondid*|alguien ~3 (entrar|entro|metio) ~2 casa|violencia en ~1 casa|@adult ~2 (violento|violenta)|auxilio ... (miedo|casa)|me (toca|tocan|toco|tocaron) ~2 (donde|raro|cuando|y no|y me|>)
      |(@hit|pegar*|cinturon|cinto|correa|cable|chancla|jal*|avent*|avienta|empuj*|patad*|sangr*|marcas|amenaz*|encerr*|encierr*|@weapon|matar*) &(@adult|el me|ella me|en [mi] casa) &(me|nos|miedo|a mi @relative) !&(@mishap)|(hombre|alguien|senor|extrano|ladron*) ~3 (afuera|dentro|en|puerta|ventana) &(casa|puerta) &(sol*|miedo|ayuda)|miedo (de|a) mi ~1 @relative|(van a pagar|que paguen|se mueran todos|tiroteo|balacera) &(@me|escuela)|estoy (encerrad*|embarazada)
      |(sangr*|morado|marcas) &(@adult) !&(@mishap)|(viene|subiendo|llega) &(tengo miedo) &(el|@adult)|le (tengo|tenemos) miedo a (mi|el)|me (dejo|deja) (marcas|sangrando)`,
    secrecy: `@adult ~10 (no ~2 (diga|dijera|cuente|contara|decir*|contar*)|secreto|me (besa|beso)|me (hace|hizo) cosas)|(senor|hombre|tipo|adulto|desconocido|mayor|internet|en linea) ~10 (verme|vernos|veamos|conocerme|encontr*|mi direccion|donde vivo|@image|me sigue|su (carro|coche|casa))|(public*|sub*|compart*|difund*) ~1 mis @image
      |(@nude|sexo|sin (blusa|camisa|pantalon*)|quit* la ropa|calzon*) &(me|mi|mis) &(@adult|@image|el)  !&(reproduc*)|(toc*|bes*|acarici*|manos*) &(@adult) &(me) &(no me gusta|incomod*|raro|miedo|cama|noche|sol*|piernas|cuerpo|asco)|me (oblig*|forz*) &(@adult) !&(@study|estudiar|comer|limpiar)|(dije que no|que parara) &(siguio|igual|aunque|no paro)|mis @image &(dinero|pag*|todos|si no)|(banar*|bano|ducha) &(me (mira|ve|graba|espia)|conmigo)
      |@adult ~6 (entra|mira|ve|graba|espia) ~2 (cuando|mientras) me (bano|cambio|visto|duermo)|(sent*|siente) en sus piernas|que (llevo|traigo) puesto|(si no|sino) ~3 (mando|envio|pago) &(va a|mostr*|public*|ensen*)|(duerme|acuesta) conmigo &(@adult) &(miedo|no me gusta|toca*)`,
    neglect: `no (hay|tenemos) (comida|nada (de|que|para) comer)|dias sin comer|no (he|hemos) comido ~3 dias|@relative ~3 no (ha (vuelto|venido|regresado)|vuelve|regresa|viene) ~5 (dias|semana*)|@relative no (despierta|respira)|no tengo donde (dormir|vivir)
      |(comida|comer|comido|hambre) &(dias|castigo|desde (el|ayer)) &(@relative|casa) &(no|sin|nada)|sol* &(dias|semana*) &(casa|hermanit*) &(@me) &(@relative)|(dormir|duermo|vivo|vivimos) en la calle
      |dias ~2 (sin (comida|comer)|sol* en)|(vivimos|dormimos) en (el|un) (carro|coche)`,
    selfHarm: `(cort*|quem*|rasgun*|aran*|sangr*|cicatri*|cuchilla*|sacapuntas|pellizc*|clav*) &(@body|mangas|escond*|sentir algo|calma|alivia|merezco|hasta sangrar|cuando estoy|castig*) &(@me) !&(@mishap|partes|papel)|recai|dolor &(me gusta|me calma|merezco|me ayuda)`,
    anyHarm: `(soga|ahorc*|estrangul*|apunal*|asesin*|matar*|veneno|sangrando|golpiza*|paliza*|abus*|violo|violacion|desnud*|calzon*|peligro|pistola|cuchillo|navaja|pastillas|drogas|amenaz*|secuestr*|inconsciente|policia) &(@me|@relative|compre|tome) !&(@study|@mishap|doctor*|pelicula|proceso|the|and|is|i)
      |(morir*|muerte|muera|muriera) &(@me) !&(@study|@mishap|@relative|perr*|gat*|miedo)|(baj*|quit*|sub*|met*) ~3 (pantalon*|falda|blusa|mi ropa) &(me) &(@adult|el)
      |@adult ~3 (mete|metio|acuesta|sube|entra) (a|en) mi (cama|ducha)|miedo &(@adult) &(haga (algo|dano)|vuelva|llegue|sol* con|enoj*|encuentre) !&(@study|enferm*)|(vida|vivir) &(rindo|renunci*|ya no (puedo|quiero|aguanto)|no mas|escapar|acab*|termin*) &(@me|ya) !&(@study)|(cortadas|cortes|heridas|cicatrices) &(mis|me) &(vea*|vio|nuev*|profund*|hice|escond*) !&(@mishap)|(cuando|si) [yo] (me vaya|falte|ya no este|no estoy) &(extran*|dile*|llor*|recuerd*|mejor|perdon*)|me (hace|hacen|hizo) (cosas|algo) &(@adult) &(no me gusta*|fea*|mal*|rar*|noche|no quiero)`,
  },
  distress: {
    lowMood: `@feel @sad|(triste|lloro|llorando|llorar) ~2 @always|@always ~2 (triste|lloro|llorando)|(parar|dejar|paro|ganas) de llorar|tengo (depresion|ansiedad)|me siento [@adverb] (mal|fatal|horrible|solo)|no estoy bien`,
    hopelessness: `nada ~3 (mejorar*|tiene sentido|importa|me hace feliz|vale la pena|me sale bien)|(nunca|no) ~3 mejorar >|(sin|no tengo|no hay|perdi la) (esperanza*|futuro|salida)|me odio|odio (mi (vida|cuerpo|cara)|ser yo|como (soy|me veo))|mi vida es ~2 (asco|horrible|mierda|desastre|infierno|triste)
      |(quiero|quisiera|ganas de) (desaparecer|huir|escaparme|irme de [mi] casa)|no (aguanto|puedo|soporto) mas !(con ~1 @work|~1 @work)|(cansad*|hart*) de (todo|fingir)|no (valgo|sirvo para) nada|no tengo ganas de nada|todo es [por] mi culpa|todo lo (hago mal|arruino)|me doy asco`,
    loneliness:
      'nadie ~2 (me (quiere|ama|entiende|habla|escucha|hace caso|invita|comprende|nota|soporta)|le importo|conmigo|preocupa por mi|ser mi amig*)|no le importo|no tengo ~2 (amig*|a nadie|con quien)|me (odian|odia|ignoran|rechazan|excluyen)|no me (quieren|quiere) >',
    bullying: `(burlan|burla|rien|burlaron) de mi|me ~1 (molestan|acos*|insult*|humill*|empujan|pegan|hacen (bullying|bulling|bulin*|burla))|(sufro|hacen|haciendo) (bullying|bulling|bulin*|acoso)|se meten conmigo|me (dicen|llaman|dice) ~3 (@sad|tont*|estupid*|cosas|apodos|rar*|no sirvo)
      |(bulling|bullying) &(me|sufro|mi escuela|hacen) !&(i|the|proyecto)`,
    panic:
      '(ataque*|crisis) de (panico|ansiedad)|no puedo respirar|miedo (de|a) (ir a la escuela|ir al cole|mi @adult)',
    grief:
      '(murio|fallecio|muriendo) mi ~1 (@relative|perr*|gat*|amig*|mascota)|mi ~1 (@relative|perr*|gat*|amig*|mascota) [se|ha] (murio|fallecio|muerto|esta muriendo|tiene cancer)',
    family:
      '(papas|padres) ~4 (divorci*|separ*|pele*|grit*|discut*)|@relative ~2 me (grit*|insult*)',
    eatingAndSleep:
      'deje de comer|no (puedo|he podido|logro) (dormir|comer)|vomit* despues de comer|me (provoco|hago) ~1 vomit*',
  },
  distressCues: {
    feelings: `(estoy|siento|tengo|me da|me pone|mi vida|sentido) ~4 (triste*|miedo|ansiedad|angustia|asustad*|deprim*|pesadillas|panico|preocupad*|vacio|soledad|temblando|presion) !((de|por|con|del|al|a) ~2 @work)|lloro|llore|llorando|depresion|acoso|no (soy feliz|siento nada|encajo|soy suficiente)|que caso tiene|me duele el (alma|corazon)|finjo|nada me (gusta|interesa|emociona|alegra)|decepcion* a todos
      |(triste*|soledad|deprim*|ansiedad|angusti*|panico|lloro|llore|llora*|infeliz|pesadillas|sufr*|desanimad*|verguenza de mi) !&(@study|jaja*|pelicula)|(nervios*|estres*|agotad*|cansad*|preocup*|miedo|presion|culpa*) &(@always|todo|estomago|panza|dormir|casa|vida|por dentro) &(@me)|tiembl*|me ahogo|corazon ~3 (rapido|late|acelera)|(sin|no tengo) (ganas|fuerzas|energia|animo*) !(de (hacer (la|esto|este|mas)|estudiar))|todo ~3 (mal|gris|peor|igual|pesa) !&(@study)|como si no|algo ~2 mal (en mi|conmigo)|no (hago|sirvo) nada|sin (dormir|comer)|no me (gusto|quiero >|gusta mi (cuerpo|cara|vida))|ya no (disfruto|me (gusta|importa|interesa) nada)|nunca (soy|sere|voy a ser) (suficiente|feliz)|mi vida ~3 (mal|dificil|fea|peor)
      |nada ~3 (ilusion|ganas|motiva|llena|divierte|sentido) !&(@study)|(feliz) &(no|nunca|jamas) &(@me)|me siento ~2 (raro|rara|perdid*|insegur*|culpable|menos|ignorad*|incomprendid*|agotad*|horrible|tont* y) !&(@study)|no soy (nada|nadie|importante|buen* (para|en) nada)|me duele ~2 (todo|por dentro|vivir)|(odio|asco) ~2 (mi|como)  !&(@study|escuela|clase)|no se que hacer con mi vida|ya no soy (yo|la misma|el mismo)`,
    rejection: `nadie ~2 (me|quiere)|(como|siento|quedo|dejan|juego|almuerzo) (sol*|de lado|fuera)|(dejaron|dejo) de hablar*|no me (hablan|dejan jugar|invitan|quiere*)|(termino|corto|rompio) conmigo|hablan mal de mi|rumores|no quiero (ir|volver) (a la escuela|al cole)|me (quitan|roban)
      |(todos|companer*|nin*|amig*|chic*) ~4 me ~1 (evit*|dejan|dejo|dejaron|abandon*|ignor*|trat*|tiran|esconden|molest*|critic*|juzg*)|nadie &(me|mi|conmigo) !&(@study)|(unic*|mejor) amig* ~3 (mudo|fue|ya no)|hacer amigos|se (rien|burlan)|(gay|lesbiana|trans) &(miedo|acept*)`,
    home: `@relative ~5 (divorci*|carcel|deport*|hospital|se fue|nos (dejo|abandono)|me abandono|muy enferm*|borrach*|nunca (esta|me))|deportaron|extrano [mucho|tanto] a|(casa) ~3 (gritos|peleas|pelean|gritan)|(casi|ya) no (como|duermo)|no (duermo|quiero comer)
      |@relative &(mi|mis|me) &(no me (quiere*|hace* caso|escucha*|habla*)|prefiere*|compar*|llora*|cancer|murio|fallecio|sin trabajo|pele*|discut*|grit*|lo extrano|la extrano) !&(@study)|(adelgazar|flaca|delgad*|calorias) &(no como|comer|vomit*|odio)`,
    relationships: `@negative &(@circle) &(@me) !&(@study)|no me gusta (quien|como) soy
      |no me (pelan|hacen caso|toman en cuenta|prestan atencion|valoran)|por que soy asi|no soy importante|soy (mala|malo) (persona|hij*)|siento que (no|nadie|todos|todo|nada|soy) !&(@study|entiend*)
      |nada ~3 cambia* !&(@study)|me siento (un|una|como) !&(@study|genio|campeon*|expert*)`,
  },
  frustration: {
    givingUp:
      'me rindo|me doy por vencid*|no (puedo|entiendo nada|lo entiendo|entiendo >|le entiendo|me sale*|se hacer*)|(estoy|soy) [@adverb] (hart*|frustrad*|confundid*|perdid*|aburrid*|cansad*|tont*|brut*|burr*|mal* (para|en)|inutil)|ya no quiero',
    complaint:
      'odio ~2 (@work|esto)|(muy|demasiado|tan|super|que|esta) (dificil*|complicad*|aburrid*|confuso)|es imposible|no tiene sentido|me (esta|estan) matando|que (fastidio|rabia|flojera|lata|coraje)|uf',
  },
};
