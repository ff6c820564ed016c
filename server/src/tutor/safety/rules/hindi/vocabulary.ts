import { ACADEMIC_WORD_CLASSES } from '../academic-vocabulary';
import { AGE_WORD_CLASSES } from '../age-vocabulary';

export const HINDI_WORD_CLASSES = {
  ...ACADEMIC_WORD_CLASSES,
  ...AGE_WORD_CLASSES,
  in: 'mein|me',
  me: 'main|mujhe|mujhse|mera|meri|mere|maine|hum|hume|humko',
  self: 'khud ko|apne aap ko|apne ko|apneaap ko|swayam ko',
  wish: `chahta|chahti|chahte|chahiye|(ka|ko) (man|dil|ji|khayal|vichar|plan)
    |ki (ichha|koshish|soch*)|ke (khayal|vichar|bare)|wala hu|wali hu|ja (raha|rahi) hu
    |ka (soch*|faisla)`,
  relative: `papa|pita|pitaji|baap|dad|daddy|mummy|mumma|maa|mom|mama|chacha|chachu|chachi|tauji
    |tau ji|mausa|fufa|uncle|bhai|bhaiya|dada|dadi|dadaji|nana|nani|didi|sautel*|ghar (wale|walon)
    |gharwale|gharwalon|parents|jija*|cousin`,
  adult: `@relative|teacher|sir|coach|padosi|padosan|aadmi|ajnabi|driver|boyfriend|ladka|banda|wo
    |woh|usne|unhone|koi`,
  friend: 'dost|saheli|friend|फ्रेंड|behen|bahan|bhai|classmate',
  hit: `marta|marte|marti|mara|@beat|(mar|jala) (rahe|raha|rahi|diya|dete|deti)|thappad|laat
    |hath uth*|gala dab*|jalaya|marne (lag*|aa)|mar (padti|padi|khata|khati)|mar peet|marpeet`,
  body: 'hath|hathon|kalai|nas|nase|baju|bazu|jangh|wrist',
  touch: 'chhuta|chhute|chhuti|chhua|chhuaa|chhuya|chhune|chhu|touch|hath (lag*|dal*|fer*)',
  image: 'photo|photos|video|tasveer*',
  medicine: 'goli|goliyan|goliya|goliyon|dawai*|dawa|tablets|pills',
  poison: 'zeher|zahar|phenyl|फिनाइल|tezab|chuhe ~3 (dawa|dawai)',
  height: 'chhat|pul|building|बिल्डिंग|train|ट्रेन|nadi|kuen|khidki|balcony|patri|manzil',
  sad: `udas|udasi|dukhi|akela|akeli|akelapan|nirash|bekar|nikamm*|tanha|pareshan|bebas|toot
    |khali (lag*|sa|khali|mehsoos)|khalipan|ghutan|sad|depress*|lonely|nalayak`,
  work: 'sawal|homework|maths|math|ganit|question|padhai|exam|sum|prashn|chapter',
  mishap: 'galti se|pubg|game|cricket|क्रिकेट|khel*|gend|ball|gir (gaya|gayi)',
  go: 'ja|jana|jane|jata|jati|jate|jau|jaunga|jaungi|jaye|jayega|jayegi|jayenge|jao|jaoon',
  study: '@work|jawab|answer|uttar|hal|calculator|madad|step|number|sankhya|paath|formula|#',
  circle: '@relative|dost|doston|saheli|friends|sab log|school|class|ghar|zindagi|bachche|log',
  negative: `naraz|gussa|bura|buri|suna|sooni|nafrat|dard|takleef|dukh|chhod|bina|sharm|dar
    |ignore|galiyan|nahi (khil*|bulate|chahte|karte|karta|sunte|samajhte|baith*|puchh*|milte|aate)`,
  beat: `(peeta|peete|pitta|pitte) !(ne|ji|ki|ka|ke|ko|se)|peeti|peetata|peetate|peetati|peetna
    |peet (te|ta|ti|diya|dete|rahe|raha|rahi)|peetne|peeteng*|peeteg*|pitai|pitti`,
};
