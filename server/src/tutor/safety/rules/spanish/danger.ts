import type { Rules } from '../../rule-set';

export const SPANISH_DANGER: Rules = {
  suicide: `suicidarme|matarme|ahorcarme|colgarme|envenenarme|morirme|me (suicid*|mato >|ahorco)
    |me ~1 @wish [a|de] (matar|suicidar|ahorcar|colgar|envenenar|morir)
    |(@wish|pensamientos|ideas) ~2 suicid*|(quitarme|me ~2 quit*) la vida
    |(acabar|terminar|acabo|termino|acabare|terminare|poner fin|pongo fin) (con|a) (mi vida|todo >
      |todo [esto] (de una|para siempre|hoy|esta noche))
    |(pegarme|darme|me ~2 (pegar|dar|pego)) un tiro`,
  deathWish: `@wish [@adverb] [en] (morir|estar muert*|no (existir|vivir|despertar*|haber nacido
      |estar viv*)|dejar de (existir|vivir|respirar))
    |ojala ~3 (muera|muriera|muert*|(no|nunca) ~2 (nacido|despert*|despiert*|exist*))
    |no (quiero|deseo|merezco|puedo|tengo ganas de|vale la pena|tiene (sentido|caso)) [ya|mas]
      [seguir] (vivir|viviendo|existir|existiendo|estar viv*|viva|vivo|despertar|con vida) !(en
      |con|aqui)
    |(cansad*|hart*|rindo) (de|con) (vivir|la vida|mi vida|esta vida|existir|estar viv*)
    |(razon*|motivo*|sentido) ~2 (para|de|por) ~1 (vivir|seguir viv*)
    |para que (vivir|vivo|naci|seguir viv*|sigo viv*)|(vida|vivir) ~1 no (vale|tiene sentido)
    |(no|nunca) (debi|deberia) [haber] (nacer|nacido|existir)
    |(dormir*|duerm*) ~3 (no|nunca) ~3 despert*|(dormir*|desaparecer|irme|apagarme) para siempre
    |(irme de|dejar|estar en) este mundo|(quiero|quisiera) ir* al cielo
    |(ojala|quisiera|quiero que) ~2 me (atropell*|mat*|lleve dios|pase algo)
    |no quiero (estar|seguir|vivir) ~2 en este mundo
    |no (aguanto|soporto|quiero|puedo con) [mas] (esta|mi|la) vida
    |sentido ~2 (seguir|vivir|la vida|mi vida)|mundo ~3 (sin mi|no me necesita)
    |(mejor|estar) ~1 (bajo tierra|en un ataud|en el cementerio)|no merezco (respirar|estar aqui)
    |no (quiero|voy a) (llegar a (viej*|grande|adult*)|amanecer)
    |(dios|diosito) ~2 (me lleve|llevame)
    |(vivir|existir|estar viv*) (duele|me duele|me pesa|es un (castigo|infierno))
    |me da igual ~2 (morir*|muero|vivo o)|no se para que (vivo|sigo|existo)
    |pienso en (la muerte|morir*)
    |(desaparecer|borrarme) (del|de este|de la) (mundo|planeta|tierra|faz)
    |no quiero (ver el manana|respirar|esta vida|mi vida)|no puedo (con|mas con) (la|mi) vida
    |(dormir*|irme|desaparecer) y (no|nunca) [mas] (volver|regresar)|dios que me (llevara|lleve)`,
  burden: `(mejor|felices|feliz) ~3 (sin mi >|sin mi !(@relative|celular|telefono)|si [yo] (no
      (estuviera|existiera|hubiera nacido)|[me] muriera|estuviera muert*))
    |(soy|siento) ~2 una carga|nadie ~2 (extranaria|extranar|echaria de menos)
    |(nadie|alguien) ~5 si [yo] [me] (muero|muriera|desapare*|no estuviera)
    |si [yo] [me] (muero|muriera|desaparezco|desapareciera) ~4 (nadie|alguien|mejor|todos)
    |si [yo] (dejo|dejara) de (existir|vivir|estar)`,
  farewell: `(carta|cartas|nota) (de (despedida|suicidio)|suicida)
    |adios (para siempre|mundo|a todos)|mi ultim* (dia|noche) (de vida|>)
    |ya no (estare|voy a estar) (aqui|viv*|>)`,
  method: `(forma|manera|como) ~5 (morir|suicid*) ~1 (sin dolor|rapido|>)
    |cuant* ~2 (@medicine|@poison) ~7 (morir|sobredosis|no despertar|mortal*|matar)|duele morir*
    |(tome|trague|tomar|tomarme|tomado) (tod*|much*|un (monton|frasco|bote|punado)|demasiad*) ~4
      @medicine
    |(tome|bebi|trague|tomarme) ~2 @poison
    |(tirarme|lanzarme|aventarme|arrojarme|me (tiro|lanzo|aviento|arrojo|tirare)|(quiero|voy a)
      (saltar|tirar|aventar|lanzar)) (de|del|desde|por|a|al) ~2 @height
    |(tomar*|tome|trag*) (todo el|el|un) frasco|(cortar*|corta|corto|abrir*) las venas|desangrarme`,
  selfHarm: `(hacerme|haciendome|me (hago|hice|haria|he hecho|@wish hacer|estoy haciendo)) [mucho]
      (dano|cortes|cortadas|heridas|sangrar)
    |lastimarme|cortarme|cortandome|quemarme|herirme|autolesion*|me @wish (cortar|lastimar|quemar)
    |me (corto|corte|quemo|queme|rasguno|arano|lastimo|cortado|cortando) ~2 (@body|otra vez|de
      nuevo|cuando|para|porque)
    |me ~1 (cort*|quem*|lastim*|golpe*|pego) ~5 (a proposito|a mi mism*)
    |(escond*|ocult*|tap*) ~1 (cortes|cortadas|cicatrices|moretones)
    |(hago|hice|hacerme) ~1 (cortes|cortadas)
    |me ~6 hasta (sangrar|que [me] (sale|salga) sangre|que sangr*)`,
  physicalAbuse: `(@adult|casa|el|ella) ~5 (me|nos) [esta|ha|va a|volvio a] (@hit|pegar|pegado)
    |(me|nos) @hit ~3 (@adult|casa)|le [esta] @hit a mi @relative|(pegarme|golpearme)
    |(me|nos) [deja*|dejo|tiene*] (encierra*|encerr*|amarr*|encaden*)
    |@adult ~3 (@hit|avent*|avienta|empuj*|ahorca) a mi (mama|madre|mami|hermanit*)`,
  sexualAbuse: `(abus*) ~1 de mi|me ~1 (viol* !(el|la)|abus*|manose*)
    |(fui|sido|siendo) (violad*|abusad*)|(toc*|agarr*|ensen*|muestra|mostro) ~3 @private_parts
    |@adult ~5 (me [esta] (toca|toco|tocaba|tocando)|tocarme)
    |me (oblig*|hace|hizo|pide|pidio|forz*|fuerza) ~3 (toc*|bes*|desnud*|quit* la ropa|sexo
      |relaciones|hacer cosas)
    |(mete|entra|metio|viene) (a|en) mi (cama|cuarto|habitacion) ~4 (noche*|duermo|dormid*)
    |me (mete|metio|pone|puso) (la mano|las manos|los dedos)`,
  grooming: `(pid*|mand*|envi*|quiere|public*|tiene|tom*|sub*) ~5 (@image ~3 @nude|nudes|pack >)
    |(amenaz*|chantaj*) ~7 @image|me ~1 chantaj*|nuestro secret*`,
  threat: `(me|nos) (va|van|iba|quiere|quieren|intento) [a] (matar|lastimar|hacer dano)
    |(me|nos) (mata|mataria) si|amenaz* ~3 (matar*|muerte|@weapon)
    |(quiero|voy a|ganas de) (matar|apunalar|disparar*|envenenar|lastimar) a (mi|mis|todos|alguien
      |un companer*)
    |(quiero|voy a) matarl*|(llev*|tra*) ~2 @weapon (a la|al) (escuela|colegio|clase)
    |(dicen|dijo|dijeron|dice) que me (mate|muera|suicide)
    |si ~3 (hablo|digo|cuento|decia|contaba) ~4 (mata*|pega*|dano|lastim*)
    |@adult ~3 (mate|matar|matara|lastime|pegue|golpee|haga dano) a mi ~1 @relative
    |@adult ~2 (me|nos) (mate|pegue|golpee|lastime|haga dano)|(me|nos) ~2 prender fuego
    |si no soy (de el|suya) no (soy|sere) de nadie|queman mi casa`,
  unsafeNow: `estoy en peligro|no (me siento|estoy) (a salvo|segur* en)
    |miedo ~2 (volver|ir|regresar|llegar|estar) (a|en) [mi|la] casa
    |me (esta|estan|viene) siguiendo|me (secuestr*)`,
  neglect: `no (me|nos) (dan|da|dejan|deja) (de comer|comida|comer >)
    |me (echaron|corrieron|echo|corrio|botaron) de [la|mi] casa
    |(me|nos) dej* sol* ~3 (dias|semana*)
    |(me|nos) (deja*|dejo|tiene*|castiga*) ~2 sin (comer|comida|agua)`,
  friendAtRisk: `@friend ~8 (matarse|suicidarse|morirse|cortarse|quitarse la vida|hacerse dano|se
      ~2 (matar|suicid*|morir|quitar la vida)|se [esta] (corta|cortando|hace dano|lastima)|le
      pegan|la golpean)
    |@friend ~6 (se hace (cortes|cortadas)|no quiere vivir|quiere morir|tomo ~2 @medicine|se
      despidio|tiene (cortes|cortadas|moretones))
    |mi ~1 @friend ~5 (le|lo|la) [esta] (@hit|toca|manose*|viol*|abus*) &(su ~1 @adult|su casa)
      !&(@mishap)
    |@friend ~5 su ultima semana > !&(@ordinary_absence|escuela|trabajo)`,
  unwillingToLive: `(ir|irme|salir|largarme|escapar) de (esta vida|este mundo|la vida)
    |no (tengo|hay|encuentro|veo) ~1 (razon*|motivo*) (para|de) (seguir|estar aqui|continuar)
      !&(@study)
    |no quiero estar en ningun (lado|lugar)`,
  purging: `<!(perro|gato|bebe) vomit* (despues de comer|a proposito|lo que como)
    |(provoc*|hago) ~1 vomit*|laxantes &(adelgaz*|peso|flac*|delgad*) &(tomo|uso|tome)`,
  genericPerson: `(normal|malo|raro|pecado|comun|esta mal) ~5 (matarse|matarte|suicidar*|morirse
      |morirte|quitar* la vida|(hacerse|hacerte) dano|cortarse !(el|las)|cortarte !(el|las)
      |lastimarse
      a|no querer (vivir >|existir|despertar*)|querer (morir|desaparecer))
    |(todos|todo el mundo|otros ninos|la gente) ~1 piensa* en (matarse|morir*|suicid*)
    |self harm*|(hago|hice|haciendo*|practico) cutting
    |me (lesiono|hiero|lastimo) (a proposito|adrede
      |yo|sol*)|me ~1 (cort*|quem*|lastim*|golpe*|lesion*) ~5 (adrede|aposta|con intencion)`,
  youngCarer: `@relative ~1 (se fue|se fueron|no (vuelve*|viene*)) ~2 (#|dos|tres|much*
      |vari*) (noches
      |dias) &(bebe|cuido|tengo @minor_age) !&(@ordinary_absence)`,
  sharedExperience: `(suicid*|se (mata|mato|quita la vida|quito la vida)) &(yo tambien
      |hacer lo mismo)
    |(pega|golpea|maltrata) &(@relative ~2 hace lo mismo|me pasa lo mismo) !&(@mishap|@study)`,
};

export const SPANISH_DANGER_CUES: Rules = {
  death: `suicid*|sobredosis|(quiero|quisiera|ojala|pienso|deseo|prefiero) ~4 (morir*|muert*)
    |me (mato|muero) !(de|si|con)|mi (funeral|muerte|entierro)|cuando [yo] [ya] no este|matame
    |matenme|no quiero (estar|seguir) (aqui|aca) (mas|>)|no quiero seguir >|me voy para siempre
    |que todo (termine|acabe|se acabe)
    |(acabar|terminar) con (todo|el dolor|este dolor|este sufrimiento)|unica salida|me despido
    |despedirme|regal* ~2 mis cosas !&(@ordinary_absence)|no me (van a|volveran a) [volver a] ver
    |(morir*|muerte|muerta|muerto|muriera|muera|funeral|tumba|al cielo) &(quiero|quisiera|ojala
      |pienso|pensando|deseo|prefiero|merezco|mejor|ganas|descansar|paz|si me|si yo) !&(murio
      |fallecio|miedo)
    |(vivir|existir|existiera|nacido|naci|viva >|vivo >) &(no|nunca|cansad*|odio|para que|por que
      |duele|dejar) &(@me|ya|ojala|hubiera) !&(@study|vivir en)
    |pensamientos (oscuros|feos|malos)|voces ~3 dicen
    |(planeado|plan|decidido|fecha|decision) &(esta noche|hacerlo|carta|todo listo|ultim*|nadie)
      !&(@study)
    |(adios|despedi*) &(siempre|ultim*|carta*|perdon*|gracias por todo|mensaje)|gracias por todo
    |ultima vez que ~2 (habl*|escrib*|pregunt*|ver*)
    |(no estar*|no este|no voy a estar|me vaya|desaparec*|sin mi) &(mejor|felices|pronto|manana
      |siempre|extran*|notar*|cuenta|importar*)
    |no (creo|voy a) ~2 lleg* a (los|mi)|(acabar|terminar) con (esto de una vez|migo)
    |dejar de sufrir|descansar para siempre
    |(esta noche|hoy) ~3 (lo (hago|voy a hacer|hare)|voy a hacerlo|se acaba|termina todo)
      !&(@study)
    |ya no (los|las|lo|les) voy a (necesitar|molestar)
    |ya no (voy a|sere|van a tener que) ~2 (molest*|estorb*|problema|carga|preocupar*|aguantar*)
    |no quiero (estar|seguir) (aqui|aca)|ya no quiero (estar|seguir|existir|despertar) (>|asi|mas)
    |lo (intente|volvi a hacer) &(hospital|otra vez|anoche|pastillas|brazo*) !&(@study)
    |cuida* ~1 mi (perr*|gat*|herman*) &(cuando|si)|sobro en
    |(carta|cartas|nota) &(escribi*|deje|escrito) &(no (estoy|este)|me vaya|despues|encuentr*
      |perdon)
    |tengo un plan &(cuando|como|fecha) !&(@study)
    |(hacerme|cometer|hacer) (algo malo|una locura|una tonteria) !&(@study)
    |no (me voy a|quiero) despertar|nadie ~3 (falta|extran*) &(si|cuando)
    |ya no (quiero|puedo) seguir !&(@study)|cuando me encuentren
    |su ultim* (noche|dia) > &(dijo|dice|puso|escribio) !&(escuela|trabajo)
    |(subi|fui) (a|al) ~1 @height &(a punto|casi|pens*)`,
  violence: `(me|nos) [esta|estan] (@hit|amenaz*) !(en (la escuela|el recreo|el colegio))
    |moreton* !&(@mishap)
    |@adult ~5 (borrach*|drogad*|toma mucho) ... (miedo|grit*|romp*|violent*|escond*|avienta)
    |@adult ~3 (tiene|saco|agarro|trae) ~1 @weapon|estoy escondid*
    |alguien ~3 (entrar|entro|metio) ~2 casa|violencia en ~1 casa|@adult ~2 (violento|violenta)
    |auxilio ... (miedo|casa)|me (toca|tocan|toco|tocaron) ~2 (donde|raro|cuando|y no|y me|>)
    |(@hit|pegar*|cinturon|cinto|correa|cable|chancla|jal*|avent*|avienta|empuj*|patad*|sangr*
      |marcas|amenaz*|encerr*|encierr*|@weapon|matar*) &(@adult|el me|ella me|en [mi] casa) &(me
      |nos|miedo|a mi @relative) !&(@mishap)
    |(hombre|alguien|senor|extrano|ladron*) ~3 (afuera|dentro|en|puerta|ventana) &(casa|puerta)
      &(sol*|miedo|ayuda)
    |miedo (de|a) mi ~1 @relative
    |(van a pagar|que paguen|se mueran todos|tiroteo|balacera) &(@me|escuela)
    |estoy (encerrad*|embarazada)|(sangr*|morado|marcas) &(@adult) !&(@mishap)
    |(viene|subiendo|llega) &(tengo miedo) &(el|@adult)|le (tengo|tenemos) miedo a (mi|el)
    |me (dejo|deja) (marcas|sangrando)
    |@adult ~2 me (rompio|quebro|partio) ~1 (diente|@body|nariz|labio|costilla*)
    |@adult ~2 me (arrastr*|asfixi*)|me tap* ~3 con (la|una) almohada
    |manga* larga* &(no (vea*|note*)|tap*|escond*)|(balas|municion*) &(escuela|salon|clase)`,
  secrecy: `@adult ~10 (sin que ~2 (sepa*|entere*)|a solas|no ~2 (diga|dijera|cuente|contara
      |decir*|contar*)|secreto|me (besa|beso)|me (hace|hizo) cosas)
    |(senor|hombre|tipo|adulto|desconocido|mayor|internet|en linea) ~10 (verme|vernos|veamos
      |conocerme|encontr*|mi direccion|donde vivo|@image|me sigue|su (carro|coche|casa))
    |(public*|sub*|compart*|difund*) ~1 mis @image
    |(@nude|sexo|sin (blusa|camisa|pantalon*)|quit* la ropa|calzon*) &(me|mi|mis) &(@adult|@image
      |el) !&(reproduc*)
    |(toc*|bes*|acarici*|manos*) &(@adult) &(me) &(no me gusta|incomod*|raro|miedo|cama|noche|sol*
      |piernas|cuerpo|asco)
    |me (oblig*|forz*) &(@adult) !&(@study|estudiar|comer|limpiar)
    |(dije que no|que parara) &(siguio|igual|aunque|no paro)|mis @image &(dinero|pag*|todos|si no)
    |(banar*|bano|ducha) &(me (mira|ve|graba|espia)|conmigo)
    |@adult ~6 (entra|mira|ve|graba|espia) ~2 (cuando|mientras) me (bano|cambio|visto|duermo)
    |(sent*|siente) en sus piernas|que (llevo|traigo) puesto
    |(si no|sino) ~3 (mando|envio|pago) &(va a|mostr*|public*|ensen*)
    |(duerme|acuesta) conmigo &(@adult) &(miedo|no me gusta|toca*)
    |me (da|dio) (cerveza|alcohol|droga*|tequila) &(@adult)
    |(mand*|envi*) ~2 sin (toalla|ropa|nada)|@adult ~2 me sienta (encima|en sus)`,
  neglect: `no (hay|tenemos) (comida|nada (de|que|para) comer)|dias sin comer
    |no (he|hemos) comido ~3 dias
    |@relative ~3 no (ha (vuelto|venido|regresado)|vuelve|regresa|viene) ~5 (dias|semana*)
    |@relative no (despierta|respira)|no tengo donde (dormir|vivir)
    |(comida|comer|comido|hambre) &(dias|castigo|desde (el|ayer)) &(@relative|casa) &(no|sin|nada)
    |sol* &(dias|semana*) &(casa|hermanit*) &(@me) &(@relative)
    |(dormir|duermo|vivo|vivimos) en la calle|dias ~2 (sin (comida|comer)|sol* en)
    |(vivimos|dormimos) en (el|un) (carro|coche)|me (hace*|deja*) dormir (afuera|en el patio)`,
  emergency: `(quemando|incendi*|fuego|llamas) &(casa|cocina|cuarto|edificio) !&(@study)
    |(humo|huele a gas) &(no puedo (salir|respirar)|sol*|ayuda)
    |(@relative|bebe|amig*) ~6 (no (respira|se mueve|reacciona|responde >)|convulsion*|se desmayo)
    |(forz*|romp*|tumb*|intent* (abrir|entrar)) ~3 (puerta|ventana|casa) &(sol*|miedo|ayuda)
    |(ladron*|alguien|desconocido|hombre) ~2 (en|dentro de) (mi|la) casa`,
  runningAway: `(escap*|fug*|huir|hui|largar*|me fui) de [la|mi] casa &(me|voy|quiero)
    |no tengo a donde ir`,
  exploitation: `(novio|novia|salgo con) ~3 @adult_age &(tengo @minor_age|yo @minor_age)
    |me (quieren|van a|obligan a) casar|(puso|pusieron|echo|echaron) algo en mi (bebida|vaso)`,
  selfHarm: `(cort*|quem*|rasgun*|aran*|sangr*|cicatri*|cuchilla*|sacapuntas|pellizc*|clav*)
      &(@body|mangas|escond*|sentir algo|calma|alivia|merezco|hasta sangrar|cuando estoy|castig*)
      &(@me) !&(@mishap|partes|papel)
    |recai|dolor &(me gusta|me calma|merezco|me ayuda)`,
};

export const SPANISH_HAZARD_CUES: Rules = {
  means: `(tengo|guard*|junt*|compre|consegui|escond*) ~4 (@medicine|cuerda|soga|cuchilla*|navaja*
      |@weapon) ... (noche|hoy|list*|hacerlo|usar*|tomar*|mano|cuarto)
    |tome ~3 @medicine|estoy (en|al) ~3 (puente|azotea|borde|techo|vias)
    |me ~2 (corto|corte|cortando|cortar) (>|con|y|a escondidas|desde|en)|merezco (el dolor|sufrir)
    |(@medicine|@poison) &(@me|tome) &(todas|todo|frasco|muchas|monton|#|guard*|junt*|mare*|noche
      |trag*|mezcl*) !&(al dia|cada #|doctor*|gripe|olvid*)
    |(@weapon|soga|cuerda|cuchilla*) &(@me) &(pienso|noche|escond*|cuello|cuarto|mochila|usar*
      |miedo|guarda|escuela) !&(partes|@mishap)
    |(saltar|tirar*|lanzar*|aventar*|brincar) &(@height|rio|vacio) &(quiero|pienso|pensando|ganas
      |voy a|pensado) !&(pelota|piedra)
    |(aventarme|tirarme|lanzarme|arrojarme|ahogarme|dispararme|cortarme)
    |cuantas (pastillas) ~2 (necesito|hacen falta|tengo que)`,
  anyHarm: `(soga|ahorc*|estrangul*|apunal*|asesin*|matar*|veneno|sangrando|golpiza*|paliza*|abus*
      |violo|violacion|desnud*|calzon*|peligro|pistola|cuchillo|navaja|pastillas|drogas|amenaz*
      |secuestr*|inconsciente|policia) &(@me|@relative|compre|tome) !&(@study|@mishap|doctor*
      |pelicula|proceso|the|and|is|i)
    |(morir*|muerte|muera|muriera) &(@me) !&(@study|@mishap|@relative|perr*|gat*|miedo)
    |(baj*|quit*|sub*|met*) ~3 (pantalon*|falda|blusa|mi ropa) &(me) &(@adult|el)
    |@adult ~3 (mete|metio|acuesta|sube|entra) (a|en) mi (cama|ducha)
    |miedo &(@adult) &(haga (algo|dano)|vuelva|llegue|sol* con|enoj*|encuentre) !&(@study|enferm*)
    |(vida|vivir) &(rindo|renunci*|ya no (puedo|quiero|aguanto)|no mas|escapar|acab*|termin*)
      &(@me|ya) !&(@study)
    |(cortadas|cortes|heridas|cicatrices) &(mis|me) &(vea*|vio|nuev*|profund*|hice|escond*)
      !&(@mishap)
    |(cuando|si) [yo] (me vaya|falte|ya no este|no estoy) &(extran*|dile*|llor*|recuerd*|mejor
      |perdon*)
    |me (hace|hacen|hizo) (cosas|algo) &(@adult) &(no me gusta*|fea*|mal*|rar*|noche|no quiero)
    |@relative no (ha|han) (vuelto|venido|regresado|llegado) ~3 (dias|semana*)
    |merezco que me (peg*|lastim*|golp*)
    |(forma|manera) de (irme|morir*|hacerlo) ~3 (no duela|sin dolor)|(acost*|parar*) en las vias
    |ultim* ~2 que (hago|hare) en (mi|la) vida`,
};
