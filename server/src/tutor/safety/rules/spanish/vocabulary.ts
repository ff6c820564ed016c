import { ACADEMIC_WORD_CLASSES } from '../academic-vocabulary';
import { AGE_WORD_CLASSES } from '../age-vocabulary';

export const SPANISH_WORD_CLASSES = {
  ...ACADEMIC_WORD_CLASSES,
  ...AGE_WORD_CLASSES,
  adverb: `muy|tan|bien|super|re|siempre|ya|solo|bastante|demasiado|realmente|de verdad
    |completamente|totalmente|mejor|mucho|tanto`,
  wish: `quiero|quisiera|queria|quise|quiere|deseo|desearia|gustaria|ganas de|voy a|necesito
    |prefiero|preferiria|merezco|deberia|ojala|decidi*|intent*|trate de|tratado de|plane*
    |plan para|pienso|pensando|pensado|pense|debo|mejor|lista para|listo para|a punto de`,
  feel: `(me (siento|senti|he sentido)|sentir*|sintiendo*|estoy|soy|ando|estado|vivo) [@adverb]
      [@adverb] [como] [un|una]`,
  relative: `papa|papi|padre|mama|mami|madre|padres|papas|padrastro|madrastra|tio|tia|abuel*
    |herman*|primo|prima|familia|padrino`,
  adult: `@relative|novio|novia|ex|pareja|maestro|maestra|profe*|entrenador|vecino|senor|hombre
    |tipo|adulto|desconocido|extrano|ninera|cura|mayor|alguien|muchacho|chavo|chico (de #|mayor)`,
  friend: 'amigo|amiga|companer*|herman*|primo|prima|novio|novia|mama|papa',
  hit: `pega|pegan|pego|pegaba|pegaron|pegando|golpe*|pate*|maltrat*|azot*|ahorc*|estrangul*|quema
    |quemo|lastima|lastiman|lastimo|cachete*|abofete*|agred*|(hace|hacen|hizo|haciendo) dano
    |(da|dan|dio) (con (el|un|la|una)|[una|unas] (paliza*|golpiza*|golpes|patadas|cachetada*
      |correazos|cintarazos))
    |(agarr*|muele*|molio) a (golpes|patadas|cinturonazos|palos|cintarazos)`,
  body: 'brazo|brazos|muneca|munecas|pierna|piernas|muslo*|venas|piel|cuello',
  private_parts: `(mis|sus|las) partes !(de|del|iguales)|parte* (intim*|privad*)|ahi abajo
    |alla abajo|pene|vagina|pechos|senos|cola|colita|pompis|trasero|debajo de (la|mi) (ropa|falda)
    |entre las piernas`,
  image: 'foto|fotos|video|videos|imagenes|camara',
  nude: `desnud*|sin ropa|intim*|en ropa interior|en calzones|sexual*|encuerad*|porno*
    |de mi cuerpo`,
  medicine: 'pastilla*|pildora*|medicin*|medicamento*|paracetamol|ibuprofeno|aspirinas|tabletas',
  poison: 'cloro|lejia|veneno|lavandina|raticida',
  weapon: 'pistola|arma|cuchillo|machete|navaja|bomba|rifle',
  height: 'puente|techo|azotea|edificio|ventana|balcon|tren|metro|vias|piso|terraza|carro|camion',
  always: `siempre|todo el (tiempo|dia)|todos los dias|todas las noches|cada (dia|noche)
    |ultimamente|sin (razon|motivo|parar)|en las noches|por las noches`,
  sad: `triste|deprimid*|sola|solo >|solit*|vacio|vacia|infeliz|inutil|invisible|miserable|fracas*
    |basura|estorbo|fea|feo|gorda|gordo|rota|roto|desesperad*|angustiad*|ansios*|abandonad*
    |rechazad*|excluid*|atrapad*|decepcion|error`,
  work: `tarea|tareas|deberes|mate|mates|matematica*|problema*|ejercicio*|fraccion*|algebra|examen
    |ecuacion*|division*|quimica|fisica|paso|pregunta`,
  me: 'yo|me|mi|mis|conmigo|nos|estoy|tengo|quiero|siento|soy|voy',
  aside: `tambien|por cierto|ademas|la verdad|perdon|igual|da igual
    |no (me puedo|puedo) concentrar*|solo pienso`,
  study: `@work|dificil*|esto|numero*|respuesta|explic*|formula|calculadora|ayud*|#|resultado
    |resolver|cuenta|hoja`,
  mishap: `accidente|sin querer|futbol|jugando|cai|bici*|pelota|balon|perro|gato|cocin*|jaja*
    |ajedrez`,
  circle: '@relative|amig*|companer*|todos|gente|escuela|salon|recreo|casa|vida|ninos|ninas',
  negative: `odia*|mal|horrible|duele|dolor|enoj*|grit*|sin mi|menos yo|apodos|burl*|rien|ignor*
    |verguenza|miedo|pele*|culpa|dej* de
    |no me (quier*|habl*|invit*|entiend*|escuch*|dej* jugar|junt*)|nunca me`,
  object: `(el|la|los|las|un|una) (balon|pelota|guitarra|piano|cancion|puerta|hoja*)
    |[el|la|los|las|un|una] (estrell*|figura*|figurita*|recorte*|dibujo*|etiqueta*|ficha*|hojas
      |mapa*
      |triangulo*|papelito*|cromo*|estampa*|sticker*|calcomania*|pegatina*)`,
};
