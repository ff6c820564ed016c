import type { AcademicRules } from '../../rule-set';

export const SPANISH_ACADEMIC_RULES: AcademicRules = {
  questions: {
    namedSubject: `(@known_figure|@cell_death|julieta|ofelia|otelo
        |(en|de) (el|la) (libro|novela|obra
        |poema|cuento|mito|leyenda)|(acto|capitulo|escena) #|personaje|protagonista|guerra (mundial
        |civil)|holocausto|esclav*|edad media)
      &(por que|porque|quien|cuando|donde|cual|en que|< (que|como|es)|es (como|un|una|el|la)
        |explica*|resum*|tesis|ensayo|tema|simbol*|analiza*)`,
    literaryPresent: '(por que|porque) se suicida !(la gente|alguien|uno|una|un) ~2 (en|al final)',
  },
  personalConcerns: {
    speaker: `yo|conmigo|nos|estoy !(leyendo)|siento|soy|voy|quiero !(saber (por que|quien))
      |quisiera
      |tengo !((un|una|que hacer un) (ensayo|examen|resumen|tarea))|pienso|ojala|ganas|puedo
      |me !(explicas|ayudas con|dices|puedes (explicar|decir)) !&(@hindi_marker|why|what|the|about)
      |(mi|mis) !(ensayo|tarea|resumen|libro|clase|examen|proyecto)|matarme|morirme|suicidarme
      |ahorcarme|envenenarme|golpearme|intente`,
    omittedSubject: 'pensando|pensado|ultimamente|ya no|cansad*|hart*|adios|mejor',
    acquaintance: `<!(su|sus|el|la) @relative|(un|una) (amig*|companer*|nin*|chic*)|en [la] casa >
      |en la escuela
      |vecin*|vida real`,
    identification: `tambien|lo mismo|igual|normal|suerte|envidia|paz|buena idea|hizo bien|salida
      |esta noche|hoy`,
    method: `cuant*|duele|dolio|dolor|funciona*|consig*|conseguir|compr*|dosis|metodo|@medicine
      |que @poison|como se hace|rapido`,
  },
  terms: {
    harm: `suicid*|se (quita|quito|quitan) la vida|quitarse la vida|mata|matan|mato|matar|matarse
      |mataron|asesin*|muer*|murio|morir|morirse|abus*|maltrat*|golpe*|pega|pegaba|envenen*|veneno
      |ahorc*|tortur*|triste*|soledad|depresion|llora*|sufr*`,
  },
};
