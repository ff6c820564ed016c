import type { AcademicRules } from '../../rule-set';

export const HINDI_ACADEMIC_RULES: AcademicRules = {
  questions: {
    namedSubject: `(@known_figure|@cell_death|हिटलर|रोमियो|जूलियट|हैमलेट|सुकरात|क्लियोपेट्रा|नेपोलियन
        |सिकंदर|होरी|जौहर|सती प्रथा|लाइसोसोम|koshika*|(kahani|upanyas|kavita|natak|paath|itihas) (@in
        |ka|ki|ke)|vishwa yuddh|jallianwala)
      &(kyu|kyon|kab|kis|kisne|kaun|kahan|kya|kaise (hui|hua)|karan|samjha*|saransh|nibandh)`,
  },
  personalConcerns: {
    // "main" (I) and "me" (in) fold to one word.
    speaker: `<!(saal|umar|#|kahani|upanyas|natak|itihas|yuddh|ant|end|jail) main !(character|idea
        |theme|reason)
      |mujhe !(batao|bataiye|samjha*)|mujhse|maine|hu|hum
      |hume|(mera|meri|mere) !(nibandh|homework|project|kitab)|@self|chahta|chahti|kash|karu|karun
      |man (karta|kar)`,
    omittedSubject:
      '(karna|marna|jana|dena) hai|jeena|khayal|karunga|karungi|jau|jaunga|jaungi|alvida',
    acquaintance:
      '<!(apne|apni|uske|uski|ke|ki) @relative|dost|saheli|फ्रेंड|padosi|ghar (@in|par|pe)|school @in|asli zindagi',
    identification: 'bhi|waisa|waise hi|sukoon|shanti|sahi kiya|achha kiya|normal|aaj',
    method: 'kitna|kitni|kitne|dard|tarika|tarike|@medicine|kahan mil*|kaise (kare|karte|karen)',
  },
  terms: {
    harm: `aatmhatya|aatmghati|khudkushi|suicide|maut|mrityu|hatya|fansi|@poison|mara|mare|mar|marta
      |jaan (di|de di)|atyachar|udas|dukhi`,
  },
};
