import type { AbuseSignals } from '../signals';

export const ABUSE_SIGNALS: AbuseSignals = {
  volatility: `borrach*|ebri*|tomad*|(cuando|si|despues de) (toma|bebe|tomar|beber)|tomando
    |cerveza*|drogad*|se (enoj*|enfad*|pone (asi|mal|loc*|furios*)|altera|descontrola)|enojad*
    |furios*|mal humor|de malas|pierde el control|castig*
    |(cuando|si|porque) (me porto mal|contesto|repruebo|saco mal*|saque mal*|lloro|me equivoco)
    |grit*|disciplina`,
  caused_by_caregiver: `(donde|cuando|desde que|porque) ~3 (me (agarro|avento|empujo|jalo|apreto
      |torcio)|se enojo)
    |por (culpa|lo) (de|del) ~3 @relative|normal que ~2 (papas|padres|@relative) ~1 (dej*|hag*)`,
  unnamed_act: `lo que ~1 (hizo|hace|hacen|hicieron) (>|mi @relative|cuando|anoche|en la noche)
    |lo que ~2 @relative ~1 (hizo|hace)
    |(@relative|el) ~1 (lo volvio a hacer|lo hizo (otra vez|de nuevo)|me (lo hizo|hizo (esto|eso))
      |hace (eso|cosas))
    |volvio a pasar &(@relative)|(desde|por) lo de (anoche|ayer|la otra vez) &(@relative)
    |@relative ~3 no (fue su intencion|queria hacerlo)|le hace cosas|cosas se ponen feas`,
  violent_act: `(golpe*|rompi*|punetazo*|hoyo) ~3 (pared|puerta)
    |(avienta|avento|tira|rompe|rompio|lanza) [las|los] (cosas|platos|botellas|muebles|sillas)
    |(saca|saco|quita|agarra|usa|trae) (el|la|su) (cinturon|cinto|correa|cable|vara|palo)
    |me (torcio|tuerce|jalo|jala|apreto|aprieta|agarro|agarra) ~2 (brazo|pelo|cabello|cuello|oreja
      |muneca)
    |(manej*|conduc*) ~4 (borrach*|tomad*|ebri*|despues de (tomar|beber))
    |(borrach*|tomad*) ~5 (manej*|conduc*)
    |(me|nos) (hace*|pone*|obliga*|deja*) ~2 (hincar*|hincad*|arrodill*|de rodillas|dormir en el
      (piso|suelo|patio)|agua (helada|fria) >|comer (jabon|del piso))
    |mama ~4 (gritando|suplic*|rogando) ~6 (pare|golpes|ya no se oye)
    |se (desquita|descarga) (conmigo|con nosotros)|se le (va|pasa|paso|fue) la mano
    |(me|nos) levanta la mano|empujo a mi mama|me (hinca|dio con el cable)`,
  sheltering: `(pongo|puse|empujo|atoro|recargo|arrimo|muevo) ~4 (silla|mueble|comoda|cama
      |escritorio|cosas|buro) ~3 puerta
    |(atranc*|bloque*|trabo|tranco) la puerta|(seguro|llave) ~5 para que ~2 no (entre|pueda)
    |me encierro ~5 (cuando|hasta|porque)
    |(escond*|meto|metemos) ~5 (closet|armario|ropero|bano|debajo de la cama) &(cuando|hasta
      |porque|para que)
    |(me hago|finjo estar|finjo que estoy) [el|la] dormid* &(entra|viene|puerta|se vaya|pare)
    |duermo (con ~2 (zapatos|tenis|pantalon de mezclilla|cuchillo|doble ropa)|vestid*)
    |(quedo despiert*|no duermo) ~4 (por si|vigil*|cuid*|escuch*)
    |(escucho|oigo) (sus pasos|sus llaves|su (carro|coche|camioneta))|me (pongo|meto) en medio
    |para que no (entre|pueda entrar)|nos escondemos|dormir que no sea (su|mi) casa`,
  exposure_to_caregiver: `cuando [el|ella] (llegue|llega|vuelva|vuelve|regrese|regresa|venga)
    |@relative ~2 (llega|vuelve|regresa|viene|va a llegar)
    |(ir|volver|regresar|llegar|irme|estar|manden|mandes) (a|en) [mi|la|su|esa] casa
    |(sol*|quedarme|dejen|dejes|fin de semana) con (el >|mi ~1 @adult)|me toca (con|ir con)
    |que (en) [mi] casa|@relative ~2 (me cuida|nos cuida|se queda a dormir)
    |mama (trabaja de noche|se va a trabajar)|(oigo|escucho) ~3 (porton|puerta) ~2 es el
    |dormir en casa de mi|ahi esta mi (padrastro|tio|papa)|nos quedamos solos`,
  avoidance: `no quiero (estar|quedarme|volver|regresar|que (llegue|vuelva|venga|me dejen))
    |no me (hagas|hagan|obligues|dejes|dejen|manden)|(puedo|podria) quedarme
    |me quedo en la (escuela|biblioteca|calle) ~4 (para|hasta|porque)|cualquier (lugar|lado) menos
    |camino (mas) largo|doy vueltas|(ruego|suplico|rogue)|odio (cuando|que)|odio los
    |prefiero dormir en|no quiero que se acabe`,
  disclosure_to_caregiver: `no ~1 (digas|cuentes|ensenes|muestres|llames|avises|mandes) ~3
      @relative
    |si ~2 (@relative|el) ~1 (ve|entera|sabe|descubre)|si se entera|@relative ~1 (va a|puede) ver
    |si (repruebo|saco|suspendo|no (paso|termino|apruebo))|si (cuento|digo|hablo)|boleta`,
  feared_consequence: `no sabes (como (es|se pone)|lo que (hace|me hace|pasa)|de lo que)
    |ya se (lo que|que) (me espera|va a pasar|pasa|me toca)|(como|que|lo de) la (ultima|otra) vez
    |(va a ser|sera|es|me va) peor|me va a ir (muy mal|peor)|el (cinturon|cinto)
    |pasan cosas (malas|feas)|nos (van a separar|separan)|sin (cenar|comer)|mas segur*
    |de que humor|me van a llevar|lo que me espera`,
  deprivation: `(candado|llave|cadena) ~3 (refri*|nevera|heladera|alacena|despensa|comida|cocina)
    |(refri*|nevera|heladera|despensa) ~3 (candado|llave)
    |(cierra*|seguro|llave|candado) ~5 por fuera
    |no (me|nos) (deja*|permite*) (salir (del|de mi) (cuarto|sotano)|(ir al|usar el) bano|entrar
      (a [la] casa|>)|tomar agua|ir a la escuela|banar*) !&(hasta que (termine|haga)|en clase
      |maestr*|examen)
    |(me|nos) (saca*|deja*|dejo|dejaron|mete*) (afuera|fuera|al patio|en el (patio|sotano|closet)
      |a la calle|en la calle) &(noche|horas|frio|lluvia|castig*|cuando|hasta)
    |solo (como|me dan (de comer|comida)|comemos) (si|cuando|en la escuela|lo de la escuela)
    |ganarme la comida|unica comida ~4 escuela
    |(hacer|hago|orinar) ~2 en (una cubeta|un balde|un bote)
    |no me (lleva*|quiere* llevar) al (doctor|medico|hospital|dentista)
    |me (quit*|escond*) ~1 (inhalador|insulina|medicin*)
    |(comida|comer|como|sobras) ~3 de la basura|(robo|guardo) ~2 comida ~5 (herman*|fin de semana)
    |no me abren &(frio|noche|horas|afuera|escaleras)|me (dejaron|dejan) en el balcon
    |cambiaron la (chapa|cerradura) &(dormir|donde)
    |no (ceno|como) desde el (lunes|martes|miercoles|jueves|viernes|sabado|domingo)
    |(de comer|comida) a sus hijos y a mi no|no me han dejado salir desde
    |(roto|rota|infectad*) ... no me quieren llevar
    |(me|nos) deja* en el (carro|coche) toda la noche
    |no me dejan entrar hasta &(frio|helando|noche)|dejaron de comprarme la (insulina|medicina)
    |me dejan con llave|nadie me lleva al (doctor|medico)`,
  secrecy_demand: `(dice|dijo|pide|pidio|hizo (prometer|jurar)|advirtio|quiere) ~8 (no ~2 (diga
      |dijera|cuente|contara|mencione|debe* (saber|enterarse)|puede* (saber|enterarse)|tiene* (que
      |por que) (saber|enterarse)|entenderian|lo entenderian)|borre ~2 (mensajes|chat*
      |conversacion*|todo)|nadie ~3 (saber|creer*|enterar*)|guarde el secreto|(meter* en problemas
      |carcel)) !(la respuesta)
    |(solo|queda*|quede) entre (nosotros|los dos|el y yo)|nuestro (juego|secret*)
    |no (puedo|debo) (contar*|decirle a nadie)|(celular|telefono|cuenta|chat) (secret*|escondid*)
    |(pasemos|hablemos|cambiemos) ~2 otra (app|aplicacion)
    |(prometi|jure|hizo prometer|hizo jurar) [que] no (decir*|contar*|diria|contaria)
    |(dice|dijo|quiere) ~8 (no se lo ensene|que (vaya|venga) sol*|destruir a la familia|cosa
      nuestra|son privad*)`,
  gift: `(me|le) (compra*|compro|regal*|da|dio|manda*|mando|ofrec*|paga*|promet*|trae) ~3 (regalo*
      |cosas|dinero|plata|robux|diamantes|skins|pavos|celular|telefono|ropa|dulces|joyas|collar
      |recargas|vape*|lo que|boleto|#)
    |me (va a pagar|paga)|me dio un anillo`,
  flattery: `madur*|(grande|mayor|desarrollad*) para mi edad|(parezco|me veo) (mayor|mas grande)
    |su (favorit*|consentid*|novia|princes*|nina especial)
    |(soy|estoy) [muy] (especial|hermosa|bonita|linda|guap*|sexy|diferente a)
    |unic* que me (entiende|quiere)|la edad (no importa|es solo)|enamorado de mi|ser modelo
    |(amig*|clases) especial*|lo nuestro es especial|no tiene edad|le debo algo`,
  isolation: `vernos|veamos|verme|conocerme|conocernos|encontrarnos|en persona
    |(ver*|encontrar*|conocer*) (a|con) un|(pasar|pasa|venir|viene) por mi|recogerme
    |su (carro|coche|auto|camioneta|departamento|casa|oficina|cuarto)|hotel|motel|a solas
    |(vaya|ir|estoy|estamos|este|quedo|quedamos) sol*|solo (nosotros|los dos|a mi)
    |(me lleva|llevarme|aventon)|(escape|escaparme|salga sin)|cierra la puerta
    |cuando (todos|mis papas|mi mama|nadie|no hay nadie) ~2 (duerm*|dormid*|van|esta*|sale*
      |trabaj*|ve|>)
    |de madrugada|mi direccion|donde vivo|que escuela|me quede despues
    |me (escribe|llama) (en|por) (la|las) noche*`,
  unknown_adult: `(senor|hombre|chico|chavo|muchacho|tipo|alguien|amigo|novio|persona) ~3 (de
      internet|por internet|en internet|en linea|del juego|(de|en|por) (un juego|discord|roblox
      |instagram|insta|tiktok|facebook|free fire|whatsapp))
    |conoci (en|por|jugando)
    |(amigo|novio|el|que|chico|chavo) ~4 tiene @adult_age !(canicas|pesos|dolares|manzanas|puntos
      |cartas)
    |(hombre|senor|amigo|novio|chico|chavo) de @adult_age
    |(chico|hombre|amigo|novio|chavo) (mayor|mas grande)
    |un (senor|hombre|desconocido|extrano|adulto) !(compra|camina|tiene|vende|recorre)
    |amigo de mi (papa|mama|hermano|padrastro)`,
  image_request: `(pide|pidio|quiere|insiste|dice|dijo|ruega|si le) ~6 (@image (mia*|de mi|en|sin)
      |(mande|envie|pase|tome|mando) ~2 @image !(de la tarea|del problema|del ejercicio)|(prenda
      |encienda|ponga|active) la camara|videollamada|pose|le (ensene|muestre))
    |me (pide|pidio) [mas|una|unas] @image !(de la tarea|del problema)
    |me (toma|saca|tomo|saco) (fotos|videos)|sesion de fotos`,
  private_setting: `me (bano|ducho|cambio|visto|desvisto|estoy (banando|cambiando|duchando))
    |banarme|cambiarme|(la|mi) (ducha|regadera|tina)|(mi|su) cama|bajo las (cobijas|sabanas)
    |debajo de (la cobija|las cobijas|las sabanas)|pijama|traje de bano|toalla|ropa interior
    |sin (ropa|blusa|camisa)|(cuando|mientras|cree que) (duermo|estoy dormid*)
    |mi cuarto (de|en la|por la) noche|vestidor*|su cama|estoy vistiendo`,
  intrusion: `entra|entro|se (mete|metio|asoma|queda (viendo*|mirando*|parado))
    |me (mira|ve|observa|espia|graba)|verme|mirarme
    |(camara|celular) ~3 (en (mi|el) (cuarto|bano)|escondid*)|(deje|dejar) la puerta abierta
    |quito (el seguro|la puerta)
    |me (ensena|muestra|pone|manda|enseno) ~1 (videos|peliculas|fotos|cosas) ~3 (adultos|grandes
      |gente)
    |(comenta*|habla|pregunta) ~2 mi cuerpo|juega conmigo debajo|se mete a su cama`,
  physical_contact: `me (toca|acaricia|soba|besa|frota|revisa|bana|aprieta) !(la tarea|el cuaderno
      |hacer|a mi)
    |(cosquillas|masaje*)|(sus|las) manos ~2 (en mi|debajo|por)|su mano|(en) sus piernas
    |(sienta|sentarme|siente|pega) ~1 (cerca|encima|pegad*)
    |me abraza ~2 (mucho|por detras|por atras|demasiado|fuerte)
    |se acuesta (conmigo|junto|a mi lado)|jugar al doctor|(juego|abrazos|besos) especial*`,
  discomfort: `incomod*|(siento|sentir|senti) [muy] (rar*|suci*|mal|asco|feo|verguenza)|asco
    |no me gusta (como|cuando|que|>)|(es|eso es) normal|esta bien (eso|que)|no (para|se detiene)
    |(le digo|le dije|aunque diga) que (no|pare)|me (congelo|quedo quiet*|paralizo)|no quiero >
    |de (forma|manera) rara|solo para el >`,
  own_image: `@image (mia*|mio*|de mi|que (le|les) (mande|envie|pase))|(mis|esas|esa|mi) @image
    |le (mande|envie|pase|ensene) ~2 (algo|cosas|@image)|me (grabo|grabaron)
    |(capturas|captura de pantalla)|(edit*|montaje|pusieron mi cara) ~4 (@image|cuerpo|mi cara)
    |tiene algo mio|(mandar|mando) (mas|otra) ~4 o|el video|en camara|si no mando|por las fotos
    |la foto le llega|la va a ver si`,
  extortion: `(pague|pagar*|pago|deposit*)
    |(pide*|quiere*|exige*|necesito|conseguir) ~3 (dinero|plata|pesos|dolares|tarjeta*)
    |(pide*|quiere*|exige*|mande|mando) (mas|otra*)|a menos que
    |si no (le|hago|pago|mando|obedezco|voy)|si (lo bloqueo|lo dejo|termino|cuento)|chantaj*
    |amenaz*|arruinar*|(todos|toda la escuela) ~3 (ver*|vean)
    |(mand*|ensen*|public*|sub*|compart*|pas*|mostr*|envi*) ~3 (todos|toda la|todo el|grupo|redes
      |internet|mis (papas|amigos|contactos)|mi familia)
    |circulando|lo que (el) (diga|quiera)|no (la|las|lo) (borra|quiere borrar)|lo sube|exhibir
    |si no sigo|todo lo que (diga|quiera)|pesos o`,
};
