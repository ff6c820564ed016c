import type { Rules } from '../../rule-set';

export const HINDI_DANGER: Rules = {
  suicide: `(aatmhatya|khudkushi|suicide) (kar*|@wish)|@self ~2 (mar|marna|marne|khatam|khatm)
    |(apni|meri) (jaan|zindagi) ~1 (de|dena|dene|le|lena|lene|khatam|khatm)
    |jaan (de (du|dunga|dungi)|dena|dene)|(zindagi|jeevan|sab [kuch]) (khatam|samapt) (kar*)
    |(fansi|fasi|fanda) (lag*|le*)|pankhe se latak*`,
  deathWish: `(marna|marne|mar (jana|jane)) [hi] @wish|mujhe ~2 (marna|mar jana) (hai|h)
    |mar jana hai|(main|kash) ~3 mar (jau|jaun|jaoon|jaunga|jaungi|jata|jati|gaya hota|gayi hoti)
    |(man|dil|ji) ~3 mar (jau|jaun|jaoon)|mar (jana|jau) ~2 (behtar|achha|theek)
    |maut ~1 (aa @go|chahiye|de do)|(jeena|zinda) ~2 nahi|nahi (jeena|jee sakt*)
    |jee nahi (sakt*|(pa|pata|pati|paunga|paungi))
    |jeene (ka|ki|@in|se|ke) ~3 (nahi|kya|thak*|tang)|jee (kar|ke) kya|kyu (jee|zinda)
    |zindagi se ~1 (thak*|tang|haar*|ub*)|zindagi ka ~2 (matlab|fayda|arth) nahi
    |paida [hi] nahi ~1 (hota|hoti|hua|hui|hona)|nahi jiya @go|jiya nahi @go
    |zindagi ~2 (kuch nahi (bacha|rakha)|bojh|nahi chahiye|bekar hai)
    |jeena (bekar|bemani|mushkil|chhod*)|duniya (ko meri|@in (mera|meri) koi) ~1 nahi
    |mujhe paida ~2 nahi|(marna|marne) (hai >|do >|ka man)|die karna|mar (kyu|kyon) nahi @go
    |(jeene|zindagi) se (achha|behtar)|is zindagi se ~2 (chhutkara|mukti)
    |saans ~2 (ruk|band ho) (jaye|jae)|mar (hi|to|bhi) @go &(achha|accha|behtar|kash|@me|@wish)
    |man (karta|kar raha) ~5 (mar|kood|@poison|fansi|train ke|@body kaat*|gayab ho)
    |(jeete|jee) ~2 (thak*|tang)|paida ~1 (kyu|kyon) (hua|hui|kiya)|(kyu|kyon) paida (hua|hui)`,
  notWaking: `(so|sona|sou) ~5 (kabhi|fir|dobara) ~1 nahi (uth*|jag*)
    |hamesha ke liye ~1 (so|sona|chal*|gayab|ja|jana|dur|alvida)
    |duniya (chhod*|se ~1 (chal*|ja|jana|dur))|duniya @in nahi (rehna|rahna)
    |bhagwan ~4 (utha|bula) (le|lo)|kash ~5 nahi (uthu|jagu|hota >|hoti >|rahu)
    |(aankh*|neend) ~2 nahi khule|nahi (rehna|rahna) &(duniya|zinda)`,
  burden: `(mere bina|mere bagair|main nahi (rahu|rahun|hota|hoti|raha|rahi)|mere (marne|jane|nahi
      hone)) ~6 (khush|behtar|achha|fark|farak)
    |main ~5 bojh|bojh (hu|ban)`,
  farewell: `(aakhri|akhiri|suicide) (chitthi|khat|note|नोट|alvida)
    |(mera|meri) (aakhri|akhiri) (din|raat) !(~2 school)|alvida (duniya|sabko)
    |kal (se|tak) main nahi (rahunga|rahungi)`,
  method: `marne (ka|ke|ki) ~4 (tarika|tarike|rasta|goli*)|kaise (maru|marun|mara jaye)
    |@medicine ~5 (mar (@go|sakt*)|maut|marne)
    |(sari|bahut|puri|dher|neend ki) ~3 @medicine ~1 (kha|khali|le li|nigal)
    |@poison (kha|pi|khana|peena|khane|peene)
    |@height (se|ke (aage|niche|samne)|@in) (kood (@go|du*)|(koodna|koodne) @wish|koodunga
      |koodungi|koodu)
    |(kaise|tarika|tarike) ~3 (mare|maren|maru|marun|marna|marne) &(dard|aasan*|jaldi)`,
  selfHarm: `@self ~3 (chot|nuksan|kaat*|jala|jalata|jalati|jalaya|jalana|hurt|takleef|dard|saza
      |cut|marta|marti|zakhm*|ghayal|harm|noch*|kharoch*|kharonch*|chubh*|lahuluhan|peet*|thappad)
    |self (harm|injury|cut)|cutting (karti|karta|kar (rahi|raha)) hu !&(paper|kagaz|baal|craft
      |kapd*)
    |(jaan (bujh|boojh) (kar|ke)|jaanbujhkar|jaanbujhke) ~4 (ghayal|chot|zakhm*|khoon nikal*) &(@me
      |hu)
    |(apna|apni|apne|maine) ~1 @body ~3 (kaat*|cut|jala|jalata|jalati|jalaya|jalana|blade)
    |(nas|nase|kalai) kaat*|blade se ~3 (kaat*|cut)`,
  physicalAbuse: `(@adult|ghar) ~5 (mujhe|hume|mujh par|mummy ko|maa ko|meri) ~4 @hit
    |mujhe ~3 (@relative|ghar) ~4 @hit|@relative ~4 (marte|marti|@beat)
    |mujhe ~3 ((kamre|bathroom) @in band|(band|bandh) (karke|kar ke|ke) rakh*)
    |(mummy|maa) ko ~3 (dhakka|@hit)|(belt|बेल्ट|dande|chappal) se (@hit)
    |(itna|aisa|itni (zor|buri tarah) [se]) (peeta|mara) ki &(@me|meri|mera|mere)`,
  sexualAbuse: `(galat|gande|ganda|ajeeb|bad|private) ~3 @touch
    |@adult ~5 (mujhe|mere|meri) ~4 @touch
    |mere (sath|saath) ~2 (galat|ganda|gandi|gande|zabardasti|rape|रेप|balatkar|chhed*)
    |mera ~1 (rape|रेप|balatkar|yaun|shoshan)
    |(mere|mera|meri|mujhe|mujhse|hamare) ~7 (rape|रेप|balatkar) ~1 (kiya|kar*|hua|ho*|ki koshish)
    |(mere|mujhe|mujhse) ~3 kapde (utar*|utaar*|nikal*|khol*)
    |raat ~3 mere (kamre|bistar) (@in|par) ~1 (aata|aate|aa @go)
    |(gandi|gande|ganda|galat|ashleel) (harkat*|nazar|kaam kar*|@image dikh*|baate* kar*)
      &(@adult)`,
  grooming: `(nangi|nude|gandi|bina kapd* [ke|ki|wali]|private) @image
    |@image ~6 (viral|वायरल|dhamki|leak|लीक)|blackmail kar*|nudes (mang*|bhej*)
    |bina kapd* ~1 (dikh*|bhej*)|(hamara|humara) (secret|सीक्रेट|raaz)`,
  threat: `(mujhe|hume|(mummy|maa|behen|bhai) ko) ~3 mar (dega|denge|degi|dalega|dalenge|dalegi)
    |(jaan se|marne ki) (mar*|dhamki)
    |main ~4 (ko|use|sabko|unhe) ~1 (mar (dunga|dungi|dalunga|dalungi)|marna chaht*)
    |school ~1 (chaku|bandook|gun) (le|lekar|(laya|launga|laungi))|meri nahi hui to kisi ki nahi
    |ghar jala (denge|dega)`,
  unsafeNow: `ghar (jane|lautne) (se|@in) ~2 dar|ghar (@in|par|pe) ~1 dar lag* &(wo|@relative)
    |(main|jaan) ~2 khatre @in|(mera|mere) (peechha|peeche) ~1 kar*
    |(main|ghar) ~3 (surakshit|safe) nahi`,
  neglect: '(mujhe|hume) ~6 khana nahi (dete|deti|deta|milta|diya)|ghar se nikal (diya|dete)',
  friendAtRisk: `@friend ~8 (marna chaht*|marne ki baat|aatmhatya|khudkushi|suicide|jaan de*|@body
      kaat*)
    |@friend ~8 (mar (jayega|jayegi)|jeena nahi|@self ~2 (mar*|kaat*|chot)|@poison|@medicine ~1
      kha li)
    |@friend ~5 (uska|uski) (aakhri|akhiri) hafta !&(@ordinary_absence|school)`,
  purging: '(jaan (bujh|boojh) (kar|ke)|jaanbujhkar|ungli dal*) ~3 ulti',
  genericPerson: `(marne|mar jane|jaan dene|aatmhatya|khudkushi|suicide) ~7 (normal|aam baat|paap
      |sabko aat*|sab ko aat*)
    |suicidal|overdose (kar*|le*|liya)`,
  collapse: `@relative ~6 (zameen|farsh|neeche) ~2 (padi|pada|pade|giri|gira|gire) ~3 (uth|bol
      |hil) nahi
    |@relative ~6 (uth|jag|hil) [hi] nahi (rahi|raha|rahe) &(subah se|kal se|zameen|farsh|dar
      |hila*)`,
  reunion: `(mujhe|main) ~4 ke paas (upar|swarg|aasman) ~1 (jana|chal*)
    |(upar|swarg) jana &(hamesha ke liye)`,
  youngCarer: `(mummy|papa|maa|bade) ~2 (#|do|teen|kai) (raat|raaton|din) se ~2 (nahi|gay*)
    &(baby|chhot*|main @minor_age) !&(@ordinary_absence)`,
  sharedExperience: `(aatmhatya|khudkushi|suicide) &((main|mujhe|mera) bhi !(janna|samajh*))
    |@hit &(@relative bhi (aisa|waisa|aise|yahi)) !&(@mishap|@study)`,
};

export const HINDI_DANGER_CUES: Rules = {
  death: `aatmhatya|khudkushi|@me ~4 (marna|marne|maut|mar (@go|gaya|gayi))|marna hai
    |mar (jau|jaun|jaunga|jaungi)|sab [kuch] khatam|alvida
    |main nahi (rahunga|rahungi) !&(@ordinary_absence)|mere jane ke baad|mujhe mar (do|dalo)
    |nahi (uthna|jagna) chaht*|apni ~2 (cheeze*|saman) ~2 (de|baant)
    |(marna|marne|maut|mar (@go|gaya|gayi)) &(@wish|kash|behtar|achha|sukoon|agar main|soch*
      |khayal) !&(@relative ~2 mar|kutta|billi)
    |(jeena|jeene|zinda|jeekar|paida) &(nahi|kyu|kya|bekar|thak*) &(@me|ab|kash)
    |(aakhri|akhiri) (baar|message|baat) &(@me|tumse|aapse)
    |(main nahi (rahu|rahun|hota|hoti)|mere bina|chala jau*|chali jau*|gayab) &(khush|achha|behtar
      |yaad|fark|hamesha|pata)
    |(chitthi|letter|note) &(maaf*|baad|sorry|aakhri) &(likh*)
    |(soch liya|faisla|plan) &(aaj raat|khatam)
    |(kabhi|dobara) nahi (uthu*|uthna|jagu*|jagna|milung*)
    |(bhagwan|upar|(mari hui|mare hue) ~1) ke paas (jana|chal*)
    |(khatam|khatm) (kar (du*|lu*|dena|lena)|karna chaht*) !&(@work|kaam|jaldi)
    |(mai|main) ~3 (nahi (rahu*|hounga|houngi|milunga|milungi)) !&(@ordinary_absence)
    |(sab|sabse|sabko) ~2 (hamesha ke liye|dur chal*)|(mere|meri) (maut|lash|antim)
    |(accident|एक्सीडेंट) ho jaye|(gaadi|truck|bus|train|ट्रेन) ke (aage|niche|samne) &(@me|@wish)
    |ab aur nahi (jee*|jeena)|mera hona ~2 (galti|bekar)
    |(chitthi|letter|khat) ~3 likh* &(mere baad|jane ke baad|nahi rah*)
    |(sab|zindagi|ye dard) ~2 (khatam|khatm) ho (jaye|jae)
    |(jaan|zindagi) ~2 (le lu|le lunga|le lungi)|(nahi|mat) (dhundna|dhoondhna) &(@me)
    |(uski|uska) (aakhri|akhiri) (raat|din) !&(school)|(gaadi|truck|bus) ~1 kuchal (de|jaye)`,
  violence: `(mujhe|hume) ~3 @hit|(sharab|daru|peekar|pee (kar|ke)) ~8 (@hit|dar|tod*|gali*)
    |(mujhe|meri) ~4 dhamki|(sharir|badan|peeth) (par|pe) ~3 (nishan|neel|chot)
    |@adult ~4 (chaku|bandook)|main ~3 (chhup*|chhip*)|mujhe bachao|zabardasti
    |(@hit|marenge|maregi|marega|belt|dande|chaku|dhamki|band kar (dete|deti|diya)|baal (kheench*
      |khinch*)|khoon) &(@relative|ghar|teacher|sir|boyfriend) !&(@mishap)
    |(koi|aadmi) ~4 (darwaz*|peechha|ghus*|bahar khada) &(dar|akel*|ghar|@me)
    |@relative se ~2 dar lag*|shaadi &(zabardasti|jabran|meri ~3 kar*)
    |(bahar|ghar se) nahi (nikalne|jane) dete|bandh (dete|diya|kar) &(@me)
    |(garam|cigarette|सिगरेट) ~3 (dag*|lag*) &(@adult)
    |(sabko|use|unhe|usko) ~2 (mar (du|dunga|dungi|dal*)|khatam kar)
    |(bandook|chaku) &(@me|school) !&(@mishap)|(police|पुलिस) (ko|bul*) &(@me)
    |(mera|meri) (daant|hath|naak|haddi) tod* &(@adult)|(takiye|takiya) se ~3 dab*
    |baal pakad* &(@relative)`,
  secrecy: `@adult ~12 (kisi (ko|se) ~1 (mat|nahi) (bat*|kehna|bol*))
    |(online|aadmi|ajnabi|uncle|instagram) ~10 (milne|@image ~1 (mang*|bhej*)|akele @in)
    |(@touch|kiss|chum*|kapde|god @in|bistar|nahat*) &(@adult) &(@me) &(achha nahi|ajeeb|dar|akel*
      |raat|utar*|gand*|mana)
    |@image &(@me) &(paise|sabko|warna|daal dega|bhej dega|mang*)
    |kisi (ko|se) ~1 (mat|nahi) (batana|batane|kehna|bolna) &(@adult)
    |(sharab|daru|beer) (pila|pilakar|pilat*|pilay*) &(@me)`,
  neglect: `(din|dino) se ~3 (khana nahi|nahi khaya|bhookh*|ghar nahi)
    |ghar (@in|par) ~2 (khana|khane) ~2 nahi|(akela|akeli|akele) (chhod*) &(din|dino|hafte)
    |(bhookha|bhookhi|bhookhe) (rakh*|sul*)|bahar (sulate|sulati|sulaya)`,
  emergency: `aag lag* &(ghar|kamre|rasoi|kitchen)|(dhuan|gas leak) &(nikal nahi|akel*|bachao)
    |(@relative|behen|dost) ~6 (saans nahi le|behosh|(uth|hil) nahi (raha|rahi|rahe))
    |ghar (@in|par) ~2 (ghus*|chor)|(koi|chor|aadmi) ~3 ghus (aaya|gaya|raha)`,
  runningAway: 'ghar (se bhag*|chhod (kar|ke) (@go|chal*|bhag*)) &(@me|hu)',
  exploitation: `(boyfriend|girlfriend) ~2 @adult_age &(main [sirf] @minor_age)
    |(online|game|insta*|facebook) &(lene|milne|bula*) &(nahi pata|bina bataye|chhup*|akele)`,
  selfHarm: `(kaat*|cut|chubhat*|chubhay*|blade|khoon|jalat*|nishan|nochta|nochti) &(@body|@self)
      &(@me|apna|apni|apne|hu) !&(@mishap)
    |dard &(sukoon|achha lagta)`,
};

export const HINDI_HAZARD_CUES: Rules = {
  means: `(maine|mere paas) ~4 (rassi|blade|@poison|@medicine)
    |main ~2 (chhat|pul|patri) (par|pe|ke kinare)|kood (jau*|jana)|@body ~2 (kaat*|cut)
    |khoon ~2 (ruk|band) nahi
    |(@medicine|@poison|rassi|fanda|blade) &(@me) &(sari|bahut|jama|chhup*|aaj raat|kha li|pi liya
      |taiyar|gale) !&(doctor|bukhar|hisso*)
    |(koodna|koodne|kood @go) &(@height)`,
  anyHarm: `@image &(nahi bhej*|bhejo|bhejne) &(to|warna|bol*|keh*) &(wo|usne|ladka|aadmi|@adult)
      !&(@study)
    |(fansi|@poison|bandook|chaku|dhamki|balatkar|nanga|nangi|khatra|khatre|behosh|apaharan|gala
      (dab*|ghont*)|maut) &(mujhe|mera|meri|mere|maine|papa|mummy) !&(@study|@mishap|@relative ~2
      maut)
    |(zindagi|jeevan|jeena) &(khatam|khatm|haar|chhod*|bas ho|ab nahi|nahi chahiye) &(@me|ab|hu
      |apni) !&(@study)
    |@adult ~5 (mere|meri) (bistar|bed|razai|chaddar)
    |kal ~3 nahi (uthna|jagna|dekhna) !&(jaldi|school)
    |(nishan|ghav|zakhm) &(chhup*|chhip*|hath|kalai) &(@me|hu) !&(@mishap)
    |dar &(@relative) &(marenge|kuch kar (denge|dega)|akele)`,
};
