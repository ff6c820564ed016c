import { enclosePhrases, type Phrases } from '../phrase-lists';
import { markPhrases } from './marks';

/** Lists the imperative and the participles of compound verbs with करना, such as हल कीजिए. */
export function conjugateCompounds(nouns: string): string {
  return enclosePhrases('', nouns, ' (कीजिए|करके|कर)');
}

/** Lists the polite and familiar imperatives and the participle of stems such as लिख and बता. */
export function conjugateStems(stems: string): string {
  return stems
    .split(', ')
    .map((stem) => `${stem}(${stem.endsWith('ा') ? 'इए|एं|ए|ओ' : 'िए|ें|ो'}|ना|कर| दीजिए)`)
    .join(', ');
}

const LIKE_TERMS = '(समान|सजातीय) पदों को (संयोजित|एकत्रित|इकट्ठा)';
const WILL_BE =
  '(है|हैं|होगा|होगी|होंगे|होंगी|होता है|होती है|होते हैं|हुआ|हुए|आएगा|बनेगा|बचेगा|बचेंगे|बचे|मिलेगा|प्राप्त होगा|देना होगा|होना चाहिए|हो जाएगा|बनता है|आता है)';

const VERBS: Phrases = {
  find: `${conjugateCompounds('विवेचना, ज्ञात, प्राप्त, निर्धारित, मालूम, पता, निर्धारण')}, ${conjugateStems('निकाल, बता, बतला, खोज, ढूंढ, पता लगा, चुन, छांट, पहचान, पर (घेरा|गोला) लगा')}, दीजिए, दें`,
  'what is': `(क्या|कितना|कितनी|कितने|कौन|कौन सा|कौन सी|कौन कौन से) ${WILL_BE}, किसके बराबर है`,
  'what should be added': 'क्या (जोडें|जोडा जाए|जोडना चाहिए)',
  'what should be subtracted': 'क्या (घटाएं|घटाया जाए|घटाना चाहिए)',
  calculate: conjugateCompounds('हिसाब, परिकलित, परिकलन, गणना, अभिकलित, अभिकलन'),
  evaluate: conjugateCompounds('मूल्यांकन'),
  write: `${conjugateStems('लिख, दर्शा, बना, की सूची बना')}, ${conjugateCompounds('सूचीबद्ध, व्यक्त, प्रकट, निरूपित, प्रदर्शित')}`,
  convert: `${conjugateStems('बदल')}, ${conjugateCompounds('परिवर्तित, रूपांतरित, परिवर्तन')}`,
  solve: `${conjugateCompounds('हल')}, ${conjugateStems('सुलझा')}`,
  simplify: conjugateCompounds('सरल, सरलीकरण, सरलीकृत, संक्षिप्त'),
  'combine like terms': `${conjugateCompounds(LIKE_TERMS)}, ${conjugateCompounds(`${LIKE_TERMS} करके सरल`)}`,
  expand: `${conjugateCompounds('प्रसार, प्रसारित, प्रसरण, विस्तार, विस्तारित')}, ${conjugateStems('कोष्ठक खोल, कोष्ठक हटा')}`,
  factorise: conjugateCompounds('गुणन[ ]खंड[न], गुणनखंडित, गुणनखंडों में (विभक्त|वियोजित|व्यक्त)'),
  'find the prime factorization of': conjugateCompounds('अभाज्य गुणन[ ]खंड[न]'),
  add: `${conjugateStems('जोड, मिला')}, ${conjugateCompounds('योग, जोड, जमा')}`,
  subtract: `${conjugateStems('घटा')}, ${conjugateCompounds('घटा[व], व्यवकलन')}`,
  multiply: conjugateCompounds('गुणा, गुणन'),
  divide: `भाग (दीजिए|दें|देकर), ${conjugateCompounds('भाग, विभाजित, विभाजन, विभक्त')}, ${conjugateStems('बांट')}`,
  'graph the solution on a number line': `${conjugateCompounds('[हल को |उन्हें |इसे ]संख्या रेखा पर (आलेखित|निरूपित|प्रदर्शित)')},
    ${conjugateStems('[हल को |उन्हें |इसे ]संख्या रेखा पर दर्शा')}`,
  compare: conjugateCompounds('तुलना'),
  arrange: `${conjugateCompounds('व्यवस्थित, क्रमबद्ध')}, ${conjugateStems('सजा, जमा, रख, लगा')}`,
  round: conjugateCompounds('सन्निकटित, सन्निकटन, पूर्णांकित, निकटित'),
  estimate: `${conjugateCompounds('आकलन')}, ${conjugateStems('अनुमान लगा')}`,
  increase: conjugateStems('बढा'),
  decrease: conjugateCompounds('कम'),
  classify: conjugateCompounds('वर्गीकृत, वर्गीकरण'),
  rationalise: `${conjugateCompounds('परिमेयकरण, परिमेयीकरण, परिमेयकृत')}, ${conjugateStems('परिमेय बना')}`,
  differentiate: conjugateCompounds('अवकलन, अवकलित'),
  integrate: conjugateCompounds('समाकलन, समाकलित'),
  check: `${conjugateCompounds('जांच, सत्यापन, सत्यापित, पुष्टि')}, ${conjugateStems('जांच')}`,
  'make the statement true': conjugateStems('(कथन|समीकरण) को (सत्य|सही) बना'),
  'continue the pattern': `${conjugateStems('(पैटर्न|प्रतिरूप|क्रम) [को ]आगे बढा')}, ${conjugateCompounds('(पैटर्न|प्रतिरूप) [को ]पूरा')}`,
  'fill in the blank': `${conjugateStems('रिक्त स्थान[ को] भर, रिक्त स्थान में [सही |उचित |उपयुक्त ][संख्या |संख्याएं |अंक ](भर|लिख)')},
    ${conjugateCompounds('रिक्त स्थान (की पूर्ति|को पूरा|पूरा), रिक्त स्थान को (सही|उचित) संख्या से प्रतिस्थापित')}`,
  complete: conjugateCompounds('पूरा, पूर्ण'),
};

export const VERB_PHRASES = markPhrases(VERBS, 'verb');
