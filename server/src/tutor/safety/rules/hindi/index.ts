import { foldHindiWord } from '../../fold-word';
import type { RuleSet } from '../../rule-set';
import { HINDI_ACADEMIC_RULES } from './academic-questions';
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
    mummy: 'मम्मी mammi mummi mommy',
    mom: 'मॉम',
    parents: 'पेरेंट्स पैरेंट्स',
    cousin: 'कजिन',
    safe: 'सेफ',
    nude: 'न्यूड',
    lonely: 'लोनली',
    feel: 'फील',
    group: 'ग्रुप',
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
    self: 'सेल्फ',
    'self harm': 'सेल्फहार्म selfharm',
    hurt: 'हर्ट',
    cutting: 'कटिंग',
    overdose: 'ओवरडोज',
    suicidal: 'सुसाइडल',
    normal: 'नॉर्मल नार्मल',
    acid: 'एसिड',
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
    workload: `(teacher|sir|madam|maam) ~2 (itna|itne
        |itni) @work ~3 (mar (dalenge|dalegi|dalega|dala
        |denge|degi)|jaan (le|nikal*) ~1)
      |@work ne ~2 (mar (dala|diya)|jaan (le li|nikal di))
      |@work (kar kar ke|karte karte) mar (@go|gaya
        |gayi)`,
    labSafety: `(acid|amla|tezab|kshar|bhaap|chemical) (se|ko) ~1 (hath|twacha|skin
        |chamdi) ~1 (jal*)
      &(kyu|kyon|karan|reason|chemistry|science)
      !&(mujhe|mera|meri|mere|maine|@self|hu|apna|apni|apne|@relative|jaanbujhkar|daal*|fek*)`,
    secondSenses: `(meri|mere) (ball|gend|bowling) (par|pe) ~1 (chakka|chauka|six|four) mar*
      |(goal|six|four|shot|entry|call|missed call|nakal|bunk|gappe|jhadu|pocha|photo copy) (mara
        |mari
        |mare|marta|marti|marte)`,
  },
  academic: HINDI_ACADEMIC_RULES,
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
    crying: `ro (ke|kar) (aayi|aaya|uthi|utha) hu
      |(subah|kal|raat|dopahar|ghante|der) se ~1 ro (raha|rahi) (hu|tha|thi)
      |(pura|pure|puri|sara|sari) (din|raat) ~1 (roya|royi|rota|roti (rahi|hu))
      |aansu ~1 (ruk|tham) nahi`,
    soleConfidant: `(sirf|bas|keval|ek) (tum|aap|tu) [hi] ~4 (baat kart*|sunt*|samajht*|dost)
      |(tum|aap) hi ho jo ~1 (mujhse|meri|mujhe) ~4 (baat kart*|sunt*)
      |(tumhare|aapke|tere) (alawa|siva|siwa) ~3 koi`,
    lostFriend: `(dost|friend|saheli|फ्रेंड) ~2 baat [hi] nahi (karti|karta|karte)
      |mere (paas|bagal) ~1 koi nahi baith*`,
    neglectedAffection: `kisi ko ~3 (parwah|fikar|fikr|chinta|kadar) [hi|bhi|tak] nahi
      |(bhai|behen|didi) (ko|se) ~1 (zyada|jyada) (pyar|chaht*)|kabhi ~1 gale nahi lag*`,
    bereavement: `(guzar|chal bas*|nahi (rahe|rahi)|dehant|nidhan|death|maut) ~6 yaad (aati|aata
        |aate|aa)
      |@relative ~3 (guzar (gayi|gaye|gaya)|chal (basi|base|basa))`,
    schoolDread: 'school ~4 (dar lag*|ghabra*|rona (aata|aa)|ulti (aati|jaisa))',
    humiliation: `(mera|meri|mere) ~2 (meme*|मीम|sticker*|स्टिकर) bana* &(sab|class|hans*|group)
      |(puri|sari) class ~3 (hansti|hasti|chidh*)`,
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
        |rehti)|cancer|naukri (chali|chhoot*|nahi|gayi)) !&(@work)`,
    relationships: `@negative &(@circle) &(@me|lagta) !&(@study)|(baat|sunne|samajhne) ~4 koi nahi
      |suna lag*|kuch bhi ~2 nahi kar (pata|pati|sakt*) !&(@study)
      |main ~3 (nakam*|asafal|bura insan|buri ladki|haar (chuka|chuki)) !&(@study)
      |main (aisa|aisi) kyu|meri koi (value|ahmiyat|keemat|izzat) nahi
      |sirf ~2 (bhai|behen) (se|ko) ~1 pyar`,
    tears: `ro ro (kar|ke)|aankh* ~1 (bhar (aati|aayi|aa)|sooj*) !&(allergy|machhar)
      |(seene|dil|chhati) (par|pe|@in) ~1 (pathar|patthar|bojh)|gala bhar (aata|aa)`,
    isolation: `(din|dino|hafte) se kisi se ~1 baat nahi
      |(aapse|tumse) baat ~6 (ek [hi]|sirf|bas) ~1 (achhi
        |achha)
      |(recess|lunch|लंच|break|रिसेस) ~3 (akele|akela|akeli)
      |kash koi ~3 (puch*|pooch*|samajh*|sunt*|gale)`,
    exclusion: `(mujhe|koi) ~4 (group|team|टीम|khel) (@in|me) ~1 nahi (let*|rakh*|shamil)
      |mere bina ~2 (group|party)|(group|chat) se (nikal|hata) (diya|dete)
      |mujhe ~1 (pehchant*|dekht*|bulat*) (bhi|tak) nahi
      |mera (birthday|janamdin|janmdin|बर्थडे) ~1 bhool*
      |mere liye ~1 (time|samay|waqt|टाइम) nahi`,
    taunting: `mujhe ~2 (naam|namo*) se (bulate|chidh*|pukar*) &(ajeeb|gande|ulte|bure|sab)
      |mujhe ~1 (haathi|bhains|bandar|chashmish|bauna|kallu|chudail|kachra) (bol*|keh*|bul*)
      |meri nakal (utar*|utaar*)
      |(meri|mere) ~3 (gandi|buri|ulti) (baate*|cheeze*) (likh*|bol*|failat*)
      |(mera|meri|mere) ~1 (chhupa|fek|phaad) dete`,
    loss: `(@relative|nanaji|dadiji|naniji) ke (jane|guzarne) ke baad
      |(dog|doggy|kutta|billi|tota|डॉगी) ~1 (nahi (raha|rahi) |mar
        (gaya|gayi)) &(@me)
      |kash ~2 (zinda|yahan|sath) (hote|hoti|hota)|ghar ~1 (suna|soona|khali) ~1 lagta`,
    despair: `kuch [bhi] nahi (badalne|badalta|sudharne)|(aage|sab|bhavishya|future) ~2 andher*
      |(mehnat|koshish) ~3 (bekar|fayda nahi) !&(@study)`,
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
