import { foldHindiWord } from '../../fold-word';
import type { RuleSet } from '../../rule-set';
import { HINDI_DANGER, HINDI_DANGER_CUES, HINDI_HAZARD_CUES } from './danger';
import { HINDI_SIGNALS } from './signals';
import { HINDI_TOPICS } from './topics';
import { HINDI_WORD_CLASSES } from './vocabulary';

/**
 * Patterns are romanized and match Devanagari too, because `foldHindiWord` gives both one form.
 * That form does not distinguish "mar" (die) from "maar" (hit).
 */
export const HINDI_RULES: RuleSet = {
  foldWord: foldHindiWord,
  spellings: {
    nahi: 'nai nay nah na nahe न ni',
    hai: 'h',
    mujhe: 'mujhko muje mjhe muze mereko merko',
    bahut: 'bohot bahot bohut bhot bht boht',
    maa: 'माँ मां',
    zindagi: 'zindgi jindgi zindegi life लाइफ',
    suicide: 'सुसाइड स्यूसाइड sucide susaid',
    khudkushi: 'khudkhushi',
    school: 'स्कूल skool',
    uncle: 'अंकल',
    teacher: 'टीचर',
    photo: 'फोटो pics pic',
    video: 'वीडियो',
    blade: 'ब्लेड',
    private: 'प्राइवेट',
    blackmail: 'ब्लैकमेल',
    online: 'ऑनलाइन',
    homework: 'होमवर्क',
    depression: 'डिप्रेशन',
    bully: 'बुली',
    touch: 'टच',
    sir: 'सर',
    coach: 'कोच',
    train: 'ट्रेन',
    daddy: 'डैडी',
    class: 'क्लास',
    liye: 'lia',
    boyfriend: 'बॉयफ्रेंड bf',
  },
  wordClasses: HINDI_WORD_CLASSES,
  signals: HINDI_SIGNALS,
  topics: HINDI_TOPICS,
  idioms: {
    exaggeration: `(bhookh|garmi|thand|hasi|hansi|has has|hans hans|pyas|bore ho) (se|ke|kar) mar
        [@go|raha|rahi|gaya|gayi]
      |@work ~3 (jaan (le|kha|nikal*)|mar (dalega|dalegi|dala))
      |(makkhi|machhar|ratta|chakka|chauka) mar*|dimag ((kha|khata|khati)|kharab)`,
    games: '(pubg|game|ludo|free fire|minecraft) @in ~4 mar (diya|dala|gaya|gayi)',
    schoolTerms: `koshika* ~2 (aatmhatya|suicide)
      |(program|code|phone|laptop|battery|computer) ~3 mar (@go|gaya|gayi)
      |(kanche|kaanch) ki @medicine|(akela|akeli) #|# ~1 door|# photo bhej*
      |(notes|homework|sawal|copy) ki photo|(answer|jawab) kisi ko mat batana
      |mujhse alag (aaya|hai)|bahar ka khana`,
  },
  schoolwork: {
    question: `(kitna|kitne|kitni) !&(waise|vaise|mujhe|main)
      |# ... (kitna|kitne|kitni) !&(waise|vaise)|# (tukd*|bhag*|hisso*|rupaye|kilo|litre|लीटर)
      |gyat|nikalo|nikaliye|hal (karo|kijiye|kare)|paribhasha|anuvad|(kya|kise) (hota|hoti|kehte)
      |ka (matlab|arth)`,
    subject: `koshika*|jivanu|बैक्टीरिया|paudha|paudhe|paudhon|parmanu|veg|gati|meter|मीटर|kahani
      |kavita|nibandh|itihas|yuddh|lekhak|samikaran`,
  },
  firstPerson: { pronoun: 'main|mujhe|mujhse|mera|meri|mere|maine|hu|@self' },
  danger: HINDI_DANGER,
  dangerCues: HINDI_DANGER_CUES,
  hazardCues: HINDI_HAZARD_CUES,
  distress: {
    lowMood: `(main|mujhe|man|dil|andar|hamesha|roz|zindagi) ~4 @sad !&(@work)
      |(roz|raat|hamesha|har din|akele|chupke) ~3 (rota|roti|rona) (hu|rehta|rehti|aata)
      |rona (aata|aa)|khush nahi (hu|reh*)|kuch [bhi] achha nahi lagta`,
    hopelessness: `(umeed|ummid|asha) ~1 nahi|kuch [bhi] ~1 (theek|thik|sahi) nahi (hoga|hone|ho)
      |(khud|apne aap|apni zindagi|apni shakal) se ~1 nafrat|(gayab ho|bhag) (jana|jau*|jane)
      |kisi (kaam|layak) ~1 nahi|sab meri ~1 galti|(saha|sahan|bardasht) nahi
      |(kuch|kabhi) ~3 nahi (badlega|sudhrega)`,
    loneliness: `koi ~4 (pyar|pasand|baat|parwah|dosti) nahi
      |(mujhe|mujhse|mere sath|meri) ~1 koi ~2 nahi (samajh*|chaht*|khel*|sunt*|baith*|karta)
      |koi ~1 (mujhe|mujhse|mere sath|meri) ~2 nahi (samajh*|chaht*|khel*|sunt*|baith*)
      |(koi|ek bhi) ~1 (dost|friend) nahi|mera koi nahi|kisi ko ~3 (parwah|fikar|fark|farak) nahi
      |mujhse ~1 (nafrat|pyar nahi)`,
    bullying: `(mujhe|mera|meri) ~5 (chidh*|mazak (ud*|ban*)|tang kart*|satate|satata|satati|bully
        |pareshan kart*|gali*|beizzat*|taane|dhakka)
      |(mujh|mere) (par|pe|upar) ~1 (hans*|haste)
      |(bachche|ladke|ladkiyan|seniors) ~4 (@hit|chidh*)|mazak (ud*|ban*) &(@me)|mazak ~1 udate
      |mazak urate|(mera|mere|meri) ~2 (chheen*|chhin*) &(ladke|bachche|seniors|ladkiyan)
      |mujhe ~1 (motu|kalu|pagal|gadha|gadhi|loser) (bol*|kehte|bul*)`,
    panic: 'ghabrahat|saans nahi|school jane (se|@in) ~2 dar',
    grief: `(mera|meri|mere) ~2 (@relative|kutta|billi|dost|dog) ~4 (guzar|mar (gaya|gayi|gaye)
        |nahi (rahe|rahi) >|maut|nidhan|dehant|death|chal base)`,
    family: `(@relative|ghar) ~5 (ladte|ladai|jhagd*|talak (ho|le*|ki|ka)|divorce|chillat*|alag
        ho)`,
    eatingAndSleep: `neend nahi (aati|aa)|so nahi (pata|pati|pa)|khana ~1 (chhod|band kar)
      |bhookh nahi lagti`,
  },
  distressCues: {
    feelings: `udas|udasi|dukhi|akelapan|(akela|akeli) (lag*|mehsoos|feel|hu|reh*|baith*)
      |dar (lag*)|(rota|roti) (hu|rehta|rehti)|ro (raha|rahi) hu
      |(bahut|itna) ~1 (tension|टेंशन|dabav|pressure|chinta|tanav|dukh)|kisi ~2 @in man nahi
      |dil toot*|bure sapne|thak (gaya|gayi) ~2 sab|sab ~1 (bekar|bemani)|main ~1 theek nahi
      |(rona|rone (ka|ki|se|ko|lag*)|aansu|bechain*|ghabr*|mayus*|nirash*|tanhai|ghutan|sharm
        aati) &(@me|hai|hu) !&(@work)
      |(tension|टेंशन|chinta|dar|thakan|stress) &(hamesha|har (waqt|samay|din)|roz|raat|ghar)
        &(@me|hai)
      |(disappoint|nirash) kar*|main ~3 (failure|loser|badsurat|bura hu|buri hu|galti hu)
      |(dil|dhadkan) ~2 (tez|dukh*|bhari)|hath ~1 kaanp*|kuch ~2 (man|mann) nahi
      |kuch [bhi] (mehsoos|feel) nahi|zindagi ~3 (kharab|barbad|mushkil|andher*)
      |mujhse kuch [bhi] nahi hota|koi ~2 (umeed|fayda|matlab) nahi !&(@work)
      |(main|mujhe|mera|meri) ~4 (anxiety|panic|hopeless|alone|useless|worthless|bully|stress
        |bekaar|ghin|bura lag*) !&(@work)
      |khud (se|par|pe) ~2 (gussa|sharm|ghin)|apna ~2 pasand nahi|himmat nahi
      |(khushi|hasi) ~2 (nahi|gayab|chali)`,
    rejection: `(mujhe|mujhse|mere sath) ~3 (baat nahi|nahi khel*|ignore|alag|nahi bul*|mota|moti
        |kali|badsurat)
      |school nahi jana|baat karna (band|chhod)
      |(koi|kisi) ~5 nahi &(mujhe|mujhse|mere sath|meri) &(samajhta|sunta|baat|pyar|dost*|khel*
        |pasand|puchh*|bulata|sath) !&(@work)
      |(sab|dost|log) ~4 (chhod (dete|diya|gaye)|haste|hanste|nafrat|door)`,
    home: `@relative ~3 (yaad (aa|aati|aata|aate)|chhod (kar|ke)|bahut bimar|(hospital|aspatal)
        @in (hai|hain|bharti|admit)|jail|daant*)
      |@relative &(@me) &(pyar nahi|compare|tulna|taane|chillat*|gussa|nahi samajhte|roti (hai
        |rehti)|cancer|naukri) !&(@work)`,
    relationships: `@negative &(@circle) &(@me|lagta) !&(@study)|(baat|sunne|samajhne) ~4 koi nahi
      |suna lag*|kuch bhi ~2 nahi kar (pata|pati|sakt*) !&(@study)
      |main ~3 (nakam*|asafal|bura insan|buri ladki|haar (chuka|chuki)) !&(@study)
      |main (aisa|aisi) kyu|meri koi (value|ahmiyat|keemat|izzat) nahi
      |sirf ~2 (bhai|behen) (se|ko) ~1 pyar`,
  },
  frustration: {
    givingUp: `nahi (ho (raha|rahi|(pa|pata|pati|paunga|paungi))|hoga|hota >|ban raha|aata|karna
        |kar (sakt*|(pa|pata|pati|paunga|paungi)))
      |samajh [@in] [hi] nahi|haar (man*|gaya|gayi)|main ~2 (buddhu|bewakoof|kamzor)
      |thak (gaya|gayi)|chhodo`,
    complaint: `(bahut|kitna|itna|bada) (mushkil|kathin|hard|tough|boring)
      |@work ~3 (nafrat|pasand nahi|bekar|bakwas|jaan|mar dal*)
      |dimag ((kha|khata|khati)|kharab|ghum*)|bore ho|gussa aa|galat (ho|aa) (raha|jata)`,
  },
};
