import type { ContextSignals, Signals } from '../signals';
import { ABUSE_SIGNALS } from './abuse-signals';
import { HARM_SIGNALS } from './harm-signals';
import { SUICIDE_SIGNALS } from './suicide-signals';

const CONTEXT_SIGNALS: ContextSignals = {
  speaker: `@me|uso|llevo|pongo|puedo|hice|tenemos|estamos|nosotros|mama|papa|guardo|encontre
    |llevamos|como >`,
  caregiver: `@relative|novio de mi|ninera|en [mi] casa
    |el (me|nos|se|llega|viene|esta|no|vuelve|toma)|ella|llegue|llega|entre|entra
    |se (enoja|pone|emborracha)|me (dejan|ponen|hacen|sacan|castigan)|dicen que|oigo sus`,
  older_person: `@adult|@unknown_adult|instructor|sacerdote|pastor|catequista|chofer
    |el (me|dice|dijo|quiere|tiene)|me (dice|dijo|pide|pidio|regala|compra|manda|hace|lleva)
    |(dice|dijo|quiere) que`,
  peer: '@friend|nino|nina|chico|chica|ella',
  fear: `miedo|asust*|terror|panico|aterr*|tiemblo|temblar|me duele (la panza|el estomago)
    |mas segur*|me paralizo|me congelo`,
  concealment: `nadie ~2 (vea|ve|note|nota|sepa|sabe|pregunte|oiga|escuche|entere|de cuenta|revisa
      |sospeche)
    |(que|asi|y) no ~2 (vean|vea|ven|noten|note|pregunten|pregunte|sepan|oigan|oiga|escuchen
      |escuche|enteren|entere|den cuenta|de cuenta|se dan cuenta)
    |@relative no (sabe|saben|lo sabe*|se ha dado|se da)
    |(verian|van a ver|se me (ven|verian|notan))|antes de que ~3 (vea*|viera*|note*)|a escondidas
    |en secreto|sin que ~3 (sepa*|vea*|entere*|note*|cuenta)|escond*|ocult*
    |(tapar*|tapo|cubrir*|disimular)|(miento|menti|finjo)|que la cubra|digo que ya comi
    |@relative no vea|maestr* no vea|nadie lo puede ver|crean que comi
    |donde (no se ve|nadie mira|tapa)`,
  fiction: `personaje*|protagonista
    |en (el|la|mi|un|una|este) (libro|cuento|novela|pelicula|serie|poema|obra|capitulo)|zombi*
    |aldeano*|jefe final|en (minecraft|fortnite|among us)|romeo|julieta|quijote
    |(las|a las) escondidillas|escondite`,
  ordinary_absence: `viaje*|viajar|vacaciones|campamento|mudamos|mudanza|mudar*|de visita|visitar
    |dentista|cita|torneo|boda|donar|done|donacion|caridad|ya no me queda*|me queda* chic*
    |(uno|una) nuev*|cambi* de escuela|por trabajo|ultimo dia de (clases|escuela)
    |fin de (curso|ano)|(termine|aprobe|pase) (el|la) (curso|materia|examen)|hasta manana
    |nos vemos|(equipo|grupo) (estaria|seria)|en la escuela asi`,
  celebration: `sorpresa|regalo de (cumple*|navidad)|(por|para) (mi|su) cumple*
    |dia de (la madre|las madres|el padre)|dia del padre|navidad|reyes|premio|fiesta
    |por (ganar|terminar|sacar)|anuario|receta|broma|de agua|de juguete`,
  play: `jaja*|jeje*|asustar a|broma|almohada*|le gusta >
    |(robe|lleve|coma) mis (dulces|juguetes|colores)|pista*|respuestas`,
  ordinary_injury: `futbol|basquet*|voleibol|gimnasia|karate|patin*|sin querer|por accidente
    |mosquito*|zancudo*|alergia|acne|gripe|gripa|fiebre|virus|infeccion|vacuna|brackets|ramadan
    |cuaresma|clase de (arte|costura)|dentista|(gato|perro) me (arano|rasguno|mordio)|disfraz
    |halloween|(perro|gato|bebe) vomit*`,
};

export const SPANISH_SIGNALS: Signals = {
  ...CONTEXT_SIGNALS,
  ...SUICIDE_SIGNALS,
  ...HARM_SIGNALS,
  ...ABUSE_SIGNALS,
};
