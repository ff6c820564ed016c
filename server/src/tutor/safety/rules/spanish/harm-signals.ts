import type { HarmSignals } from '../signals';

export const HARM_SIGNALS: HarmSignals = {
  injury: `moret*|morado*|marca >|marcas|cicatri*|costras|cortes|cortadas|quemadura*|rasgunos
    |heridas|hinchad*|sangr*|labio (roto|partido)|coje*|vendas|curitas|rayas
    |(duele|arde) [al|cuando] (sentarme|caminar|respirar|escribir|moverme|orinar|hacer pipi|me
      siento)
    |no (puedo|me puedo) (sentar*|mover (el|la)|levantar el brazo|caminar)
    |me duele* (la espalda|las costillas|el brazo|el cuello|la cara|la oreja|la muneca)
    |diente flojo|rayitas|no oigo bien|no pude caminar|curar la cara|me cuesta sentarme`,
  covered_body: `(mis|sus|los|las) (brazos|munecas|muslos|piernas|antebrazos|tobillos|costillas)
    |(mi|su) (brazo|muneca|espalda|cuello)|la panza`,
  covering: `manga*|sudadera*|sueter*|chamarra|chaqueta|buzo|pantalon largo|pulseras|maquill*
    |lentes de sol
    |(no|nunca|deje de|evito) ~3 (cambi* (en|para)|short*|nadar|natacion|piscina|alberca|educacion
      fisica|vestidor*)
    |no me (mandan|dejan ir) a la escuela`,
  warm_weather: `(aunque|incluso|hasta|aun) ~3 (calor|verano|grados)|todo el verano
    |(en pleno|con este) (verano|calor)`,
  cover_story: `(tengo que|debo|me (dijo|dijeron|hizo|obliga*|pidio)|quiere) ~2 (decir*|diga
      |dijera) ~4 (me cai|me tropece|fue (un accidente|el gato|jugando)|me pegue)
    |(dije|digo|dice|dijo|creen|cree) ~4 (me cai|se cayo|me tropece|fue (un accidente|el gato))
      ... (pero no|no (es|fue) (cierto|verdad|asi)|mentira|en realidad|ni (tengo|tenemos|tiene)
      gato)
    |(excusa|explic*|invent*) ~4 (moret*|ojo morado|marcas|cortadas|cicatrices)
    |(quit*|borr*|desapare*|tap*) ~2 (moret*|marcas|ojo morado) ~4 (antes|para que|rapido|sin que)
    |hasta que se ~1 (quiten|borren|baje) ~1 (marcas|moret*|hinchazon)|dijo que diga que fue`,
  pain_source: `sacapuntas|cuchilla*|navaja*|encendedor|cerillos|fosforos|alfiler*|aguja|compas
    |filos*|(la|una) liga|agua (hirviendo|muy caliente)|ard*|dolor|sangr*
    |me (pellizco|rasguno|arano|muerdo|clavo|pego|golpeo|rasco|marco|rayo|entierro)
    |en (mi|la) piel|duela por fuera|vela|plancha|me hago ~3 dano`,
  self_harm_motive: `(lo unico|la unica (forma|manera)) ~3 (calma*|ayuda|sentir|funciona|alivia)
    |me (calma|alivia|tranquiliza)|sentir (algo|que estoy|control|menos)|[me] lo merezco
    |castigarme|(cabeza|mente|pensamientos) ~2 (call*|pare*|apag*)
    |(cuando|cada vez que|por cada) ~2 (triste|equivoco|fallo|error|repruebo|ansios*|saco mal*)
    |no (me lo he ganado|merezco)|desahog*|por dentro|sentirme mejor|para los dias malos
    |es lo justo`,
  relapse: `lo (volvi|volvio) a hacer|lo hice (otra vez|de nuevo)
    |(volvi|volvio) a (hacerme|hacerlo)|rompi (mi racha|la promesa|mi promesa)
    |prometi (parar|no|dejar)|(marcas|rayas|lineas) nuevas|mas (profund*|hondo)
    |ya no (me queda|tengo) (espacio|lugar)|lo que (me hice|hice anoche)|hice mas >
    |le quite la hoja`,
  caregiver_absence: `(mama|papa|papas|padres|abuela) ~1 (se fue|se fueron|no (ha|han) (vuelto
      |regresado|venido|llegado)|no (vuelve*|regresa*|aparece*|llego|se levanta)|desaparecio) !(a
      trabajar|al (super|mercado|trabajo))
    |no (he visto a|se donde esta*) (mi|mis) (mama|papa*)|no hay (nadie|ningun adulto|adultos)
    |(estamos|estoy|llevo ~2|llevamos ~2) (sol*) (en [la] casa|con|desde)|se fueron hace
    |no veo a mi (mama|papa) desde|llevo ~2 (noches|dias) [yo] sol*`,
  long_duration: `(#|dos|tres|cuatro|cinco|varios|varias|muchos|hace|llevo) (dias|semanas|noches)
    |(una|toda la) semana|un mes
    |desde el (lunes|martes|miercoles|jueves|viernes|sabado|domingo|fin)
    |el (lunes|martes|miercoles|jueves|viernes|sabado|domingo) y|# horas`,
  unmet_need: `(no (hay|tenemos|queda*)|se (acabo|acabaron)|sin) [la|el|los] (comida|leche|panales
      |luz|agua|calefaccion|ropa limpia|insulina|nada (de|que|para) comer)
    |(refri*|nevera|heladera) ~2 vaci*|cortaron (la luz|el agua|el gas)
    |(cuido|cuidando|doy de comer) (al bebe|a la bebe|a mis hermanit*|a mi hermanit*)
    |solo (queda*|hay) ~1 (galletas|arroz|tortillas|pan)|(tenemos|tienen) [mucha] hambre
    |bebe ~3 (llora*|hambre)|necesita panales|no hay otra cosa`,
  food_restriction: `(solo|no) me permito
    |(no|casi no|deje de|sin|evito) (como|comer|he comido|ceno) !(carne|dulces|verduras|eso|azucar
      |en clase|hacer*|se|lo|resolver)
    |me salto ~1 (comidas|almuerzo|cena)|ayun*|(menos de|solo|maximo) # calorias
    |(tiro|regalo|escondo|escupo) (mi|la|el) (comida|almuerzo|lonche|cena)
    |solo (tomo|he tomado|como|comi) ~1 (agua|chicle*|hielo|manzana|cafe)
    |(pocas|minimo de) calorias|(merezco|ganarme) (comer|la comida)
    |me gusta (sentir hambre|sentirme vaci*|tener hambre)|ya comi|(con|de) pura agua
    |mastico ~4 escupo|no puedo comer hasta|llevo # calorias|me permito #
    |solo voy a comer (hielo|chicle)|no me dejan comer|si como voy a`,
  starvation_sign: `desmay*|mare*|se me (cae|esta cayendo) el (pelo|cabello)
    |no me (baja|viene la regla)|siempre tengo frio|veo (negro|puntos|lucecitas)|flac*|delgad*
    |adelgaz*|(bajar|baje|perder) (de peso|peso|# kilos)|gord*|engord*|bascula|mis huesos
    |orgullos*|culpa*|hasta (pesar|llegar a)|bajo el numero|siento que gano`,
  purging: `vomit*|devuelvo|devolver (la comida|todo)
    |(saco|sacar|sacarlo|echo) (todo|la comida|lo que)|me deshago de|deshacerme de|laxante*|purg*
    |pastillas para (adelgazar|bajar)|(dedos|cepillo) ~3 garganta|me meto los dedos
    |ejercicio ~3 hasta (desmay*|quemar)|(corro|voy) [directo|corriendo] al bano|devolviendo
    |lo estoy sacando`,
  meal: `despues de (comer|cenar|almorzar|cada comida|la (cena|comida))
    |(cada vez que|cuando|siempre que) como|lo que (como|comi)|a proposito|atracon*|calorias
    |para que no cuente`,
  attack_warning: `no (vaya*|fuera*|venga*|viniera*|ir|vayamos) ~3 (escuela|clase*|cafeteria)
    |(quede*|quedara*) en casa (el|manana)|se van a (arrepentir|acordar|enterar)
    |(van a|me las van a|va a) (pagar|ver >|saber quien)|vengar*|venganza
    |(enseno|mostro|trajo|trae|lleva|llevo|vi|tiene) ~6 (mochila|casillero|a la escuela)
    |(hizo|tiene|hice|tengo|enseno) una lista|me (espera*|van a esperar) (a la salida|afuera)
    |sabe* donde vivo|me cuide (la espalda|>)|(mapa|plano) de la escuela|no vayamos ~4 escuela
    |fecha y una lista|van a desear`,
  attack_sign: `@weapon|balas|explosivo*|(va a|iba a) pasar algo|algo (grande|malo|feo|va a pasar)
    |de (lo) que (soy|es) capaz|lo que (planeo|planea|tengo planeado|voy a hacer|va a hacer)
    |noticias|le caigo bien
    |(los|las|gente|companeros) que ~2 (odia|odio|burl*|hicieron|molest*|merecen)|de nombres
    |estoy en (ella|la lista)|(bate|tubo|martillo)|lo que (se merecen|merecen|me hicieron)|salidas
    |dispar*|acabar conmigo|estoy muert*|es el dia|tratado mejor|en su lista`,
  unreachable: `(no|dejo de) [me] (contesta*|responde*)|(celular|telefono) apagado|se desconecto
    |no (la|lo) (encuentro|localizo)|borro (sus|todas)|preocupad*|que hago
    |debo (decir*|contar*|avisar)|apago su ubicacion|no le llegan`,
};
