import type { ContextSignals, Signals } from '../signals';
import { ABUSE_SIGNALS } from './abuse-signals';
import { HARM_SIGNALS } from './harm-signals';
import { SUICIDE_SIGNALS } from './suicide-signals';

const CONTEXT_SIGNALS: ContextSignals = {
  speaker: `mujhe|mujhse|mujh|mera|meri|mere|maine|hum|hume|humko|hamare|hu|papa|mummy
    |main &(hai|nahi|tha|thi|ke|ki|ko|se)`,
  caregiver: '@relative|wo|woh|unke|unki|unko|unhe|unhone|ghar (@in|par|pe)',
  older_person: `@adult|@unknown_adult|uske|unke|tutor|pandit|baba|watchman
    |(bolta|kehta|kehte|bolte) (hai|hain)`,
  peer: '@friend|ladka|ladke|ladki|usne|wo|bestie',
  fear: 'dar|darr|darti|darta|kaanp*|ghabra*|pet @in dard|(zyada|jyada) (safe|surakshit)|jam @go',
  concealment: `(koi|kisi ko|kisi ki|log|@relative|teacher) ~3 (dekh nahi|nahi dekh*|nahi dikh*
      |dikh* nahi|pata nahi|nahi pata|nahi puch*|puch* nahi|sun nahi|nahi sun*|nazar nahi|nahi
      jaan*|shak nahi)
    |(taki|taaki|jisse) ~4 nahi|(sab|log|koi|@relative) ~2 dekh (lenge|lega|legi)
    |dikh (jayenge|jayega|jayegi)|chhup*|chhip*|chupke|chori (se|chhupe)|bina bataye
    |dhak (leti|leta|kar|ke)|jhooth (bol*|keh*)|(dekhne|uthne) se pehle|dikhna nahi chahiye
    |lage kha liya|kapdo* se (dhak|dikhe nahi)`,
  fiction: `kirdar|patra|nayak|character
    |(kahani|film|फिल्म|movie|kitab|upanyas|kavita|natak|serial|minecraft|pubg) @in|zombie
    |chhupan chhupai|luka chhupi`,
  ordinary_absence: `ghumne|ghoomne|chhuttiy*|chhutti (par|pe)|trip|ट्रिप|yatra|safar|camp|shift
    |(nani|dadi|mama) ke ghar|gaon|shaadi @in|dentist|tournament|match|daan|donate|chhote ho
    |(naya|nayi|naye) (mil*|aa|le|school)|kaam se bahar|(exam|pariksha|course) khatam|kal milte
    |phir milenge|team|school @in nahi`,
  celebration: `surprise|सरप्राइज|(birthday|janamdin|janmdin|बर्थडे) (ka|ki|par|pe|gift|party)
    |diwali|rakhi (par|pe)|holi|eid|inaam|prize|party|पार्टी|first (aaya|aayi|aane)|mazak @in
    |pichkari|khilone wali`,
  play: 'haha*|हाहा|darane ke liye|mazak|crush|chocolate nahi le|hint|हिंट|answer|jawab',
  ordinary_injury: `cricket|क्रिकेट|football|फुटबॉल|kabaddi|karate|khelte (hue|samay|waqt)
    |galti se|machhar|allergy|एलर्जी|pimple*|bukhar|zukam|viral fever|pet kharab|tika|injection
    |vrat|roza|navratri|ramzan|(art|craft) class|dentist|(billi|kutte) ne ~2 (kaata|nocha|kaat)
    |mehndi|dhoop se|(kutte|billi) ne ~5 ulti`,
};

export const HINDI_SIGNALS: Signals = {
  ...CONTEXT_SIGNALS,
  ...SUICIDE_SIGNALS,
  ...HARM_SIGNALS,
  ...ABUSE_SIGNALS,
};
