import { enclosePhrases, mapPhraseLists, type Phrases } from '../phrase-lists';
import { markPhrases } from './marks';

const METHOD = '[ की] (विधि|रीति)';
const RULE = '[ के] (नियम|नियमों|सूत्र)';

const METHODS: Phrases = {
  'by substitution': `प्रतिस्थापन${METHOD}, प्रतिस्थापन`,
  'by elimination': `(विलोपन|निराकरण)${METHOD}, विलोपन`,
  'by cross multiplication': `वज्र[ ]गुणन${METHOD}, वज्र[ ]गुणन`,
  'by transposing': `(पक्षांतरण|स्थानापन्न)${METHOD}`,
  'by inspection': `निरीक्षण${METHOD}`,
  'by grouping': `(समूहन|पुनः समूहन|समूह)${METHOD}, (समूहन|समूह) (द्वारा|बनाकर)`,
  'using a factor tree': 'गुणन[ ]खंड वृक्ष[ बनाकर]',
  'using the order of operations': `bodmas[${RULE}]`,
  'using the laws of logarithms': `लघुगणक(${RULE}| के (गुणों|गुणधर्मों))`,
  'by graphing': `(ग्राफीय|आलेखीय|आलेखी|ग्राफ|आलेख)${METHOD}`,
  'using the inverse matrix': `आव्यूह${METHOD}`,
  "using Cramer's rule": `(क्रेमर|क्रैमर)${RULE}`,
  'by factoring': `गुणन[ ]खंड[न](${METHOD}| द्वारा| करके), मध्य पद [को ](विभक्त करके|तोडकर)`,
  'by completing the square': `पूर्ण[ ]वर्ग[ बनाने]${METHOD}, पूर्ण[ ]वर्ग बनाकर, वर्ग (पूरा|पूर्ण) (करके|करने की विधि)`,
  'using the quadratic formula': `(द्विघात|द्विघाती|द्विघातीय|श्रीधराचार्य)(${RULE}|${METHOD}), सूत्र विधि`,
  'using prime factorization': `अभाज्य गुणन[ ]खंड[न](${METHOD}| द्वारा| करके)`,
  "using Euclid's algorithm": `यूक्लिड[ की| के][ विभाजन] (एल्गोरिथ्म|एल्गोरिथम|एल्गोरिदम|प्रमेयिका|विधि|कलन विधि)`,
  'using the division method': `(लंबी|दीर्घ) (विभाजन|भाग)[${METHOD}], (भाग|विभाजन)${METHOD}, विभाजन (एल्गोरिथ्म|एल्गोरिथम)`,
  'using synthetic division': `(संश्लिष्ट|सांश्लेषिक) (विभाजन|भाग)[${METHOD}]`,
  'using the remainder theorem': 'शेषफल प्रमेय',
  'using the factor theorem': 'गुणन[ ]खंड प्रमेय',
  'using the binomial theorem': 'द्विपद प्रमेय',
  'using the Pythagorean theorem': '(पाइथागोरस|बौधायन)[ की| के] प्रमेय',
  "using Heron's formula": `(हीरोन|हेरोन|हीरो)${RULE}`,
  'using the distance formula': 'दूरी सूत्र',
  'using a suitable identity': '[उपयुक्त |उचित |बीजीय ](सर्वसमिका|सर्वसमिकाओं|सर्वसमिकाएं)',
  'using the distributive property': '(वितरण|बंटन|वितरणता)[ के] (गुण|नियम|गुणधर्म|विधि)',
  'using suitable properties': '(उपयुक्त|उचित) (गुणों|गुण|गुणधर्मों)',
  'using the laws of exponents': `(घातांक|घातांकों)${RULE}`,
  'using divisibility tests': `विभाज्यता(${RULE}| की जांच के नियमों)`,
  'using a number line': 'संख्या रेखा[ पर]',
  'using the column method': `स्तंभ${METHOD}`,
  'from first principles': 'प्रथम (सिद्धांत|सिद्धांतों)',
  'using the chain rule': `(श्रृंखला|शृंखला)${RULE}`,
  'using the product rule': `(गुणन|गुणनफल)${RULE}`,
  'using the quotient rule': `(भाग|भागफल)${RULE}`,
  "using L'Hopital's rule": `(एल |ल |ला |लो)(हास्पिटल|हापिटल|पिटल)${RULE}`,
  'by parts': 'खंडश(ः|:)[ विधि| समाकलन विधि| समाकलन द्वारा| समाकलन से]',
  'using partial fractions': 'आंशिक (भिन्न|भिन्नों) (द्वारा|की सहायता से|का प्रयोग करके)',
  'using row operations': 'प्रारंभिक[ पंक्ति] (संक्रियाओं|रूपांतरणों|रूपांतरण)',
};

/** Each of these is followed by "में" or "के रूप में". */
const FORMS: Phrases = {
  'as a decimal': 'दशमलव[ संख्या| भिन्न| संख्याओं], दशमलवों',
  'as a fraction': '[साधारण ](भिन्न|भिन्नों), p/q, परिमेय संख्या',
  'as a percent': 'प्रतिशत, प्रतिशतों',
  'as a mixed number': '(मिश्रित|मिश्र) (भिन्न|भिन्नों|संख्या)',
  'as an improper fraction': '(विषम|अनुचित) (भिन्न|भिन्नों)',
  'in simplest form': 'सरलतम, (न्यूनतम|निम्नतम|लघुतम)[ पदों], सरल',
  'in expanded form': '(प्रसारित|विस्तारित|विस्तृत)[ संकेतन]',
  'in standard form': 'मानक, संक्षिप्त',
  'in usual form': 'सामान्य, साधारण',
  'in scientific notation': 'वैज्ञानिक[ संकेतन| संकेत| पद्धति]',
  'in exponential form': 'घातांकीय, घातीय, घातांक, घात, चरघातांकी',
  'in logarithmic form': 'लघुगणकीय, लघुगणक',
  'with positive exponents': 'धनात्मक (घातांक|घातांकों)',
  'as a product of prime factors': 'अभाज्य (गुणनखंडों|संख्याओं)[ की घातों] के गुणनफल, अभाज्य गुणनखंडों',
  // A number is named in the language of these words.
  'शब्दों में': 'शब्दों',
  'in digits': 'अंकों, संख्यांकों, संख्यांक',
  'in ascending order': '(आरोही|बढते|बढते हुए) क्रम, (छोटे से बडे|छोटी से बडी) [के ]क्रम',
  'in descending order': '(अवरोही|घटते|घटते हुए) क्रम, (बडे से छोटे|बडी से छोटी) [के ]क्रम',
  'in the form a + bi': 'a[ ]+[ ](ib|bi)',
  'in polar form': 'ध्रुवीय',
  'in slope-intercept form': 'ढाल अंतः[ ]खंड',
  'in interval notation': 'अंतराल',
  'into partial fractions': 'आंशिक भिन्नों',
};

const ROUNDINGS: Phrases = {
  'to the nearest whole number': '(इकाई|पूर्णांक|पूर्ण संख्या)',
  'to the nearest ten': '(दहाई|दस|10)',
  'to the nearest hundred': '(सैकडा|सैकडे|सौ|100)',
  'to the nearest thousand': '(हजार|1000)',
  'to the nearest tenth': '(दशांश|दसवें)',
  'to the nearest hundredth': '(शतांश|सौवें)',
};

export const ADVERBIAL_PHRASES = markPhrases(
  {
    ...METHODS,
    ...mapPhraseLists(FORMS, (form) => enclosePhrases('', form, '[ के रूप| रूप] में')),
    ...mapPhraseLists(
      ROUNDINGS,
      (unit) => `(निकटतम|सन्निकट|नजदीकी) ${unit} (तक|में|पर)[ सन्निकटन करके| सन्निकटित करके]`,
    ),
  },
  'adverbial',
);
