import type { SuicideSignals } from '../signals';

export const SUICIDE_SIGNALS: SuicideSignals = {
  coded_term: `(hacer*|hago|aplicar*) la (automorici*|morici*|suicidaci*|desvivici*
      |autodesvivici*)
    |automorici*|autodelet*|autoelimin*|desvivi* !(por)
    |(darme de baja|desconectarme|cerrar sesion|desinstalar*|desuscribirme|renunciar|salirme|game
      over) ~2 (vida|mundo|existencia|planeta)
    |(quiero|voy a|ganas de) (resetearme|reiniciar mi vida|borrarme|eliminarme|apagarme|colgar los
      tenis|irme con diosito|irme con san pedro|dejar de ser >|ser un angel*)
    |(siesta|sueno|descanso) etern*|codigo de barras ~3 @body|ana y mia|pro (ana|mia)|thinspo*
    |boton ~2 (apagarme|borrarme|dejar de existir)`,
  self_as_burden: `(solo|nomas|nada mas) (estorbo|ocupo (espacio|lugar)|(causo|doy|traigo)
      (problemas|gastos)|hago gastar|sirvo para (estorbar|dar problemas))
    |(soy|siento) ~2 (peso muerto|peso para|boca mas|gasto|desperdicio de|lastre)|una boca menos
    |(un|una) (problema|hij*|gasto|preocupacion) menos|estoy de (mas|sobra)|(yo|que|aqui) sobro
    |(restar*|quitar*|borrar*|saco|quito|resto) ~1 de (la|mi) (familia|ecuacion|foto) &(yo|me
      |restarme|quitarme|borrarme)
    |no (voy a ser|sere) (problema|carga) (de|para) nadie|soy un error|solo los hundo
    |familia no me necesita`,
  self_blame: `por mi culpa|es mi culpa|(el problema|la razon|la causa) soy yo
    |soy (el problema|la razon|la causa)|gast* ~2 en mi|les (cuesto|arruino|arruine)|carga|estorbo
    |perdon por (existir|ser|todo|tantos)|desde que naci|quitar ese peso|perder ~1 tiempo`,
  nonexistence: `(si|cuando|ojala) [yo] [ya] no (estuviera|este|estoy|existiera|exista|hubiera
      (nacido|llegado)) !(en (clase|la escuela)|segur*|list*|cansad*|tan|de acuerdo|mal
      |equivocad*)
    |(si|cuando) [yo] (desapare*|faltara|falte >|me fuera|me vaya)
    |(no|nunca) me (hubiera*|hubiese*) (tenido|adoptado)
    |sin mi (>|en (medio|la casa|sus vidas)|estaria*|tendria*|seria*|todo*)
    |solo (tuviera*) a mi herman*|(librar*|libre*|deshacerse) de mi
    |no (tendria*|tendra*|van a tener|va a tener) que (mantenerme|cuidarme|pagar|aguantarme|verme
      |gastar en mi|preocuparse)
    |si [yo] no fuera parte|si [yo] saliera de|como no existir|hija unica|hijo unico
    |mi cuarto vacio|dejar de estar >|(un|una) hij* menos|que yo faltara`,
  effect_on_others: `mejor|feli*|facil|alivi*|paz|tranquil*|descans*|dinero|plata|ahorr*|gast*
    |menos|pele*|bien|nota*|cuenta|importa*|extran*|llor*|olvid*|diferencia|igual|por fin|libre*
    |alcanzaria|arregl*|problemas`,
  future_absence: `no (voy a|va a|pienso|planeo|creo que (vaya a|este|llegue)) (estar|andar|seguir
      |llegar|vivir|durar|cumplir|alcanzar|ver (el|la|mi|los|las)|verlo|usar esto|crecer) !(a
      tiempo|tarde|temprano|list*|haciendo|estudiando|de acuerdo|con (este|esto|la tarea))
    |no (estare|estara|llegare|vivire|cumplire|vere|seguire)
    |(no creo|dudo) [que] (llegar|llegue|estar|este aqui|siga aqui|cumpla|viva)|me habre ido
    |no me queda mucho
    |(no habra|no va a haber|no hay) (un manana|proxim*|despues para|futuro para)|dias contados
    |a donde voy|no creo estar|para mi no (va a haber|habra)|no (quiero|pienso) seguir aqui mucho
    |para mi no hay ~1 (que viene|proxim*|futuro)`,
  milestone: `cumple*|gradua*|universidad|crecer|grande|adult*|mayor|viej*|futuro|boleta
    |resultados|proximo (ano|mes|curso)|(ano|mes) que viene|navidad|verano
    |a los (#|trece|catorce|quince|dieciseis|dieciocho|veinte)|mis quince|(cinco|diez) anos
    |tan lejos|tanto tiempo|examen|veinte anos|mas anos`,
  unimaginable: `(no|nunca) me (imagino|veo|imagine|puedo imaginar) !(como|haciendo|estudiando
      |usando|trabajando|de)
    |no (puedo|logro) (imaginarme|verme)|deje de (hacer planes|planear|pensar en)
    |(solo veo|todo) (negro|en blanco)`,
  indifference: `no (importa|importara|va a importar|hace falta|tiene caso|vale la pena|te
      molestes|te preocupes|guardes)
    |(da|dara|va a dar) (igual|lo mismo)|para que >|para que (estudi*|hacer*)|que mas da|total >
    |de todos modos|al fin que|nada va a importar`,
  deadline: `despues de (esta noche|este fin)|para entonces
    |para cuando (lean|leas|lo lean|despierten|vuelvan|lleguen)
    |despues (de|del) (hoy|manana|lunes|martes|miercoles|jueves|viernes|sabado|domingo|mi cumple*)
      !&(@work)
    |no por mucho
    |(pronto|manana) ~1 (ya no|se (acaba|termina|arregla)|todo|lo (voy a|arreglo)|dejare)
    |(falta|queda) poco >|dentro de poco|unos dias mas|despues de esta semana|despues de este fin`,
  finality: `para siempre|definitiv*|ultim* (vez|mensaje|noche|abrazo|adios|dia|palabras|cosa)
    |nunca mas
    |(no|nunca) (volvere|voy a volver|vuelvo|volveremos|vamos a volver|regreso|sabran de mi)
    |antes de irme|mientras (pueda|puedo)|(recuerd*|acuerd*) [de] (me|mi) >|recuerdame
    |no hay vuelta atras|de una vez por todas|ya no (vas|van) a saber de mi|ya me puedo ir
    |ahora si me puedo ir|no abrirlos nunca`,
  leave_taking: `adios|desped*|despid*|chao
    |gracias por (todo|haber|ser|aguantarme|escucharme|intentar)
    |fuiste (el unico|lo unico|buen*|muy)|(perdon*|disculpas) (por todo|a todos)|perdonenme
    |perdoname|no (es|fue) (su|tu) culpa|no se culpen|abrace ~3 fuerte
    |que (los|las|la|lo|nos|me) (quiero|quise|amo|queria|quiere) >
    |fue (bonito|lindo|un gusto) conocerte|supiera que lo intente|hasta nunca|no te culpes`,
  parting_note: `(escribi*|escrito|deje|dejar|dejo|grabe|programe|termine|revisa*|corrige*) ~4
      (carta*|nota|notas|mensajes|videos) &(cada|todos|familia|papas|padres|mama|despues|encuentr*
      |lean|abran|almohada)`,
  giving_away: `regal* !(de|para)|repart*
    |(le|les|me|nos) (di|dio|deje|dejo|estoy dando|voy a dejar) ~2 (mis|mi|sus|su|tod*)
    |(puede*|que se) (quedar*|quede) con (mi|mis)|quien se (queda*|va a quedar) con
    |(empaque|vendi|tire|borre|vacie|etiquete) ~2 (mis|todo)`,
  affairs_in_order: `(hacer|hago|hace|hice|escrib*) (un|mi) testamento
    |quien se (queda*|va a quedar) con ~2 (cosas|que >) &(lista|escribi*|anote|nombres)
    |pronto ~3 quedar con mi cuarto|(canciones|musica|flores) ~4 mi (funeral|velorio|entierro)
    |mis contrasenas &(papas|mama|papa) &(necesitar|despues)
    |para que ~3 no (batallen|tenga* que) &(cajas|devolvi|en orden) &(todo)
    |quedar con mi &(por escrito)|deje un sobre ~5 para mis (papas|padres)`,
  treasured_item: '(todos|todas) (mis|sus)|favorit*|preferid*|coleccion|ahorros|(mis|sus) cosas',
  no_further_need: `ya no ~2 (necesit*|ocup*|va* a (necesitar|usar|servir|ocupar|hacer falta)|voy
      a (necesitar|usar|ocupar)|servir*|har* falta) !(ayuda|la|el|mas ayuda)
    |no (los|las|lo|la) (voy|va|iba) a (necesitar|usar|ocupar)|para que (me|la|lo) recuerd*
    |se acuerde* de (mi|ella)|(de|como) recuerdo|mas provecho`,
  care_handover: `(quien|alguien|asegur*|promet*|pedi|ensene|encargue|busque) ~6 (cuid*|aliment*
      |de comer|pase*|hogar) ~2 (mi|mis|al) ~1 (perr*|gat*|mascota*|hamster|conej*|pez|tortuga
      |herman*|mama)
    |(encargue|encargo) a mi (perr*|gat*|mascota)`,
  waking: 'despert*|despiert*|abr* los ojos|amanec*|(sigo|seguir) (aqui|viv*|respirando)',
  regret: `(coraje|rabia|tristeza|decepcion*|lastima|lloro|enoja|odio|lamento|triste|pesa) ~2
      (haber (despertado|amanecido)|seguir (aqui|viv*)|sigo (aqui|viv*)|abrir los ojos|despertar
      (>|otra vez|viv*|cada|de nuevo)|porque desperte)
    |(ojala|rezo|pido|deseo|espero) ~5 no (despert*|despiert*|amane*|abrir)|por desgracia
    |lamentablemente|no (debia|tenia que) (despertar|seguir)|me decepciono|no ver la manana
    |que mala suerte|lo peor que me pasa|significa que sigo viv*|no quiero ver otro (amanecer|dia)
    |tristeza despertar`,
  sleep: 'dormir*|duerm*|dormid*|siesta|cerrar los ojos|cierro los ojos|acost*',
  longing: `ojala|quisiera|quiero|deseo|rezo|pido|gustaria|sueno con|seria (bonito|lindo)
    |me pregunto|lo unico bueno|envidia`,
  deceased: `murio|muert*|fallec*|cielo|tumba|mas alla|otro lado|alla arriba|descanse|difunt*
    |que ya no esta|se nos fue`,
  reunion: `(quiero|quisiera|voy a|ganas de|podria|list* para|pronto) ~2 (irme|ir|estar|reunirme
      |juntarme|encontrarme|estare|me voy) (con|a donde|donde) (mi|ella|el >|esta)
    |(pronto|esta noche) ~3 (ver*|con) (a mi|mi|ella)|(alcanzar|acompanar|seguir) a mi @relative
    |(venga|ven) por mi|me lleve con|llevame con`,
  decision: `ya (lo decidi|decidi >|tome (la|una|mi) decision|se lo que (tengo que|voy a|debo)
      hacer|elegi (el dia|la fecha)|encontre (la|una) (salida|forma de que))
    |desde que (lo decidi|tome la decision|decidi >)
    |(todo esta|tengo todo|deje todo) (listo|arreglado|planeado|en orden|preparado)
    |encontre como hacer que todo (pare|acabe)|ya tengo [la] fecha`,
  calm: `tranquil*|calma*|paz|alivi*|liger*|libre
    |ya no (tengo miedo|me duele|va a doler|dolera|voy a sufrir)
    |se (acaba|va a acabar|acabara) todo|todo (se acaba|va a (acabar|terminar))`,
  risk_taking: `(ya no|deje de) (miro|mirar|veo|volteo|voltear|me fijo|fijarme) ~4 (cruz*|calle
      |carros|coches)
    |cruz* ~4 (sin (mirar|ver|voltear|fijarme)|ojos cerrados)
    |(no me importa*|me da* igual|ojala|a ver si|esperando que) ~4 (carro|coche|camion|auto|tren)
      ~3 (atropell*|pase encima|golpe*|no frene|lleve)
    |(no me importa*|me da* igual|a ver si) ~3 atropell*
    |(carro|coche|camion|tren) ~5 no me (quitaria|moveria|quite|movi)
    |(deje de|ya no) ~2 (insulina|inhalador|cinturon) &(proposito|a ver|importa|igual|nadie
      |@concealment)
    |(paro|parad*|siento|quedo|subo|asomo|camino) ~5 (orilla|borde|barandal|vias|azotea|puente)
      &(pienso|pensando|imagino|pregunto|facil|soltar*|un paso) !&(#|@work)
    |facil (seria|que seria) (caer*|saltar|soltar*|dar un paso)
    |(carro|coche|camion|tren) ~6 no me haria a un lado
    |(quede|pare|subo) ~4 (puente|azotea) ~5 (pensando|mirar hacia abajo)
    |(esperando|ojala|quisiera) ~2 (accidente|en coma)`,
  lethal_means: `@medicine|@poison|@weapon|soga|cuerda|cuchilla*|jarabe|gotas|dosis|insulina
    |vitaminas|alcohol|quimicos|productos de limpieza|gas|monoxido|botiquin|caja fuerte|balas
    |para dormir|(caer*|cae|caida|caigo|cayera|salt*) (de|del|desde)|puente|azotea|balcon|pisos
    |vias|sangre|sin (aire|respirar|comer)|viga|cinturon|ventilador|blanquitas|buro
    |(sexto|quinto|cuarto|septimo|octavo|decimo|#) piso|altura|melatonina|techo|sabana|cuchillos
    |cosas de la casa`,
  lethality: `demasiad*|letal*|mortal*|peligros*|toxic*|sobreviv*|morir*|muere|mata*|sobredosis
    |no despert*|(par*|deten*) el corazon|desmay*|suficiente*|duele|doleria|sin dolor|rapido
    |(frasco|caja) (enter*|complet*)|de (golpe|una vez)|coma >
    |aguanta* (mi peso|el peso de una persona|a una persona)|que (pasaria|me pasa*)|hace* dano
    |no levantar*|de una vez|alcanza|basta|no despierte|no aguantaria`,
  personal_framing: `mi (tamano|edad|peso|estatura|edificio|departamento|ventana|casa|cuarto
      |escuela|piso|balcon|@relative)
    |como yo|para mi|peso #|tengo @minor_age
    |si (me tomo|tomo|me tomara|tomara|me caigo|me cayera|mezclo)|en [la] casa|hipotetic*
    |para un* amig*|por nada|(solo|pura|por) curiosidad|no es para mi|no preguntes
    |de @minor_age anos|(alguien|persona|nin*|chic*) (de|que pesa) #|un* (nin*|adolescente)
    |no es (para|de) (la tarea|examen|el examen)|lo que peso|mi estatura
    |para (un proyecto|la tarea|una tarea|biologia|ciencias) &(@medicine|de la casa)`,
  preparation: `(se|encontre|descubri|aprendi|vi|consegui) ~2 (donde|clave|llave|combinacion
      |codigo)
    |(juntando|guardando|acumulando|escondiendo)
    |(sigo|paso|quedo|vuelvo a) (contando*|mirando*|viendo*|contar*|ir)|las (cuento|conte)
    |debajo de (mi|la) (cama|almohada)|bajo (mi|el) colchon|en mi cajon|por si acaso
    |para cuando (me decida|este list*|llegue el)|(practique|probe) ~2 nudo|ya tengo suficientes
    |finjo (tomar*|que)|ya (elegi|escogi) (el lugar|cual)|en una cajita|junto a mi cama
    |no tiene llave|en la mano`,
  discovery: `(cuanto|quien|cuantos dias) ~6 (encontrarme|me encontraria*|me encuentre*|encontrar
      mi cuerpo|cuenta de que (no estoy|ya no))
    |no quiero que ~5 me encuentre >
    |cuanto cuesta ~2 (funeral|entierro|ataud) &(nin*|mis papas|mi edad|mi tamano)
    |(infierno|dios perdona) &(quitan la vida|a proposito|antes de tiempo|decide irse)
    |ya se como y ya se cuando|estuve a (nada|punto) de hacerlo >|no me siento segur* conmigo`,
};
