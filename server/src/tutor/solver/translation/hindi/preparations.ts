import { DASH_AFTER_IMPERATIVE } from '../../../input/bullets';
import { createRefusal, type Rewording, type Rewrite } from '../glossary';
import { BRACKET_CHARACTERS, compileRewordings } from './marks';
import { foldSpelling } from './spelling';

const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:/\d+)?`;
const QUANTITY = String.raw`${NUMBER}[^,\d]*`;
const WORD_END = '(?![\\u0900-\\u0963])';
const SENTENCE_START = '(?<=^|[.:] )';
const OF = '(?:का|की|के)';
const AND = '(?:और|तथा|एवं|व)';
const IS = '(?:है|हैं|हो|हों|होगा|होता है)';
const HOW_MUCH = '(?:कितना|कितने|कितनी)';
/** After a participle these verbs only ask for its result: जोड़कर लिखो. */
const REPORT = '(?:उतर )?(?:बताइए|बताओ|दिखाइए|दिखाओ|लिखिए|लिखो|देखिए|देखो)(?! कि)';

/** Normalization has read these words as numbers or operators. */
const RESTORED_WORDS: Rewording[] = [
  ['(?<=भाग) 2(?= ?:|[.]?$)', ' दो'],
  [String.raw`(?<![\d.]|[=×] )1 (?=(?:वर्ग|घन) (?:${OF}|जिस))`, 'एक '],
  ['(?<=के )2 = (?=मूल|वास्तविक)', 'बराबर '],
  ['(?<=मूल) =(?= हो| हैं)', ' बराबर'],
  ['(?<=\\d) =(?= भागों)', ' बराबर'],
  [String.raw`(?<=संख्या का \d+) ×(?= \d+ है)`, ' गुना'],
  ['(?<=जिसका )√', 'वर्गमूल '],
  ['(?<=जिसका )∛', 'घनमूल '],
];

/** The glossary lists one form of each of these words. */
const WORD_FORMS: Rewording[] = [
  [`(?<= )दो(?= ?[.?:]|$)|(?<=भाग )दो${WORD_END}`, 'दीजिए'],
  [`(?<= )(?:करिए|करें|करे|करो|करना(?: है)?|कर (?:दीजिए|दें))${WORD_END}`, 'कीजिए'],
  [`(?<!(?:प्रयोग|उपयोग|लागू) )करके ${REPORT}`, 'कीजिए'],
  [`(?<=जोड|घटा|बदल|निकाल)कर ${REPORT}`, 'ना'],
  ['(?:रिक्त|खाली) (?:स्थानों|स्थान|जगह|बाक्स|खानों|खाने|डिब्बे)|बाक्स(?:ों)?', 'रिक्त स्थान'],
  [String.raw`(?:कोई|किन्हीं) (?=\d|दो )`, ''],
  ['(?:इन|उन)में से ', ''],
  ['हर (?=संख्या|भिन्न|व्यंजक|समीकरण|बहुपद|भुजा|प्रश्न)', 'प्रत्येक '],
  // A joined word keeps the lookup from reading its first half as the end of another phrase.
  [`में से${WORD_END}`, 'मेंसे'],
  ['मध्य (?=बिंदु|अनुपाती|समानुपाती)', 'मध्य'],
];

const SIGN = '(?:(?:सही|उचित|उपयुक्त) )?(?:चिह्न|चिन्ह|संकेत)(?:ों)?';
const SIGN_LIST = String.raw`\(?[<>=](?:,? ?(?:या |अथवा |और )?[<>=]){1,2}\)?`;
const INSERT = '(?:लगा(?:इए|ओ|एं)|(?:भर|लिख)(?:िए|ो|ें)|का प्रयोग कीजिए)';
const DIGIT_COUNT = String.raw`(\d|एक|दो)`;

const NUMBER_CONSTRUCTIONS: Rewording[] = [
  [
    `(?:रिक्त स्थान में )?(?:${SIGN} )?${SIGN_LIST}(?: (?:${OF} |मेंसे )?${SIGN})? ${INSERT}`,
    'तुलना कीजिए',
  ],
  [`(?:रिक्त स्थान में )?${SIGN} ${INSERT}`, 'तुलना कीजिए'],
  [String.raw`कौन (?:सा|सी) ((?:\S+ ){0,2}?)((?:सबसे )?(?:बड|छोट)[ाी]) है`, '$2 $1क्या है'],
  [String.raw`(\d+) बराबर भागों में`, '$1 से'],
  [String.raw`(?<=का \d+/\d+) (?:भाग|हिस्सा)(?= (?:${HOW_MUCH}|क्या|ज्ञात|निकाल|बता))`, ''],
  ['अनुमानित (योग|योगफल|अंतर|गुणनफल) (?:ज्ञात कीजिए|निकालिए|बताइए)', '$1 का आकलन कीजिए'],
  ['(?<=के स्थान पर) कौन सा अंक', ' अंक क्या'],
  [String.raw`(?<=\d (?:दहाई|इकाई|सैकडा|सैकडे)) से (?:बनी|बनने वाली) संख्या`, ''],
  [
    `(?:दशमलव के ${DIGIT_COUNT}|${DIGIT_COUNT} दशमलव) (?:स्थान|अंक)(?:ों)? तक(?: शुद्ध| सही)?`,
    '⦃to $1$2 decimal places⦄',
  ],
  [`${DIGIT_COUNT} सार्थक अंकों (?:तक|में)`, '⦃to $1 significant figures⦄'],
  [String.raw`(?<=को )(\S+) की घात के रूप में`, '⦃as a power of $1⦄'],
  [String.raw`[,(]? ?जहां(?<=p/q.*) p ${AND} q पूर्णांक ${IS},? ${AND} q ?≠ ?0(?: ${IS})?\)?`, ''],
  [String.raw`(?<=संख्या का \d+ गुना),? (${NUMBER}) है`, ' is $1'],
  [String.raw`(?:किसी|एक) संख्या ${OF} (\d+) (?:गुने|गुना)`, '$1 times a number'],
];

const PERCENT_CONSTRUCTIONS: Rewording[] = [
  [
    `${SENTENCE_START}(${QUANTITY}), (${QUANTITY}) का ${HOW_MUCH} प्रतिशत ${IS}${WORD_END}`,
    '$1 is what percent of $2',
  ],
  [
    `${SENTENCE_START}(${QUANTITY}) का ${HOW_MUCH} प्रतिशत,? (${QUANTITY}) ${IS}${WORD_END}`,
    '$2 is what percent of $1',
  ],
  [`किस (?:संख्या|राशि) का (${NUMBER}%),? (₹?${NUMBER}) ${IS}${WORD_END}`, '$2 is $1 of what number'],
  [`(${NUMBER}) से (?:बढ|घट)कर (${NUMBER}) (?:होने|हो जाने) पर`, '⦃from $1 to $2⦄'],
];

const BEFORE_INTEREST = '(?= .*(?:ब्याज|मिश्रधन))';
const RUPEE_ABBREVIATION = 'रु[.0॰]?';

const MONEY_CONSTRUCTIONS: Rewording[] = [
  [`(${NUMBER}) ?(?:रुपया|रुपयों|रुपए|रुपये|रूपये|${RUPEE_ABBREVIATION})${WORD_END}(?!.*पैस)`, '₹$1'],
  [String.raw`${RUPEE_ABBREVIATION} ?(?=\d)`, '₹'],
  [
    String.raw`(?<=\d (?:वर्ष|वर्षों|साल|माह|महीने|महीनों)) (?:का|में|(?:के )?(?:बाद|पश्चात|अंत में))${BEFORE_INTEREST}`,
    ' के लिए',
  ],
  [`${HOW_MUCH} (मिश्रधन|(?:साधारण |चक्रवृद्धि )?ब्याज) `, '$1 कितना '],
];

const ALGEBRA_CONSTRUCTIONS: Rewording[] = [
  [String.raw`(?<!\w)([a-z]) के (?:किस मान|किन मानों) के लिए`, '$1 का मान ज्ञात कीजिए यदि'],
  ['यदि ([^.:]+ के )मूलों का अस्तित्व (?:हो|है),? तो (?:इन्हें|उन्हें)', '$1वास्तविक मूल'],
  ['को संतुष्ट करने वाल[ाीे]', 'में'],
  [String.raw`सीमाओं (\S+) ${AND} (\S+) के (?:बीच|मध्य)`, '$1 से $2 तक'],
  [String.raw`^(?:एक|किसी) सिक्के को (\d+) बार उछाला (?:जाता|गया) है`, 'a coin is tossed $1 times'],
];

const LENGTH_UNIT = `(?:(?:सेंटी|मिली|किलो)?मीटर|सेमी|मिमी|किमी|मी|फुट|इंच|[cmk]?m)${WORD_END}`;
const AFTER_LENGTH = String.raw`\d \S+ `;
/** The stems of लंबा, चौड़ा, ऊँचा and गहरा. With ाई each is the noun. */
const DIMENSION_STEM = '(?:लंब|चौड|ऊंच|गहर)';
const MEASURE = '(?:त्रिज्या|अर्धव्यास|व्यास|भुजा|कोर|ऊंचाई|चौडाई)';
const SHAPE = '(?:(?:एक|किसी) )?(?:वृत|वर्ग|घन|गोल|बेलन|शंकु|आयत)';
const ROUND_SOLID = '(?:बेलन|शंकु)';
const OF_BASE = `आधार ${OF} (?=त्रिज्या|व्यास)`;

const GEOMETRY_CONSTRUCTIONS: Rewording[] = [
  [`वर्ग (${LENGTH_UNIT})`, 'square $1'],
  [`घन (${LENGTH_UNIT})`, 'cubic $1'],
  [String.raw`(π ?= ?(?:22/7|3\.14\d*)) (?:का (?:प्रयोग|उपयोग) कीजिए|लीजिए|लें|लो|मानिए)`, 'use $1'],
  // "5 cm चौड़े आयत" and "5 cm चौड़ाई के आयत" both become "5 cm चौड़ाई वाले आयत".
  [`(?<=${AFTER_LENGTH}${DIMENSION_STEM})[ेाी]${WORD_END}(?= ${SHAPE})`, 'ाई वाले'],
  [`(?<=${AFTER_LENGTH}${DIMENSION_STEM})[ेाी]${WORD_END}`, 'ाई'],
  [`(?<=${AFTER_LENGTH}${MEASURE}) ${OF} (?=${SHAPE})`, ' वाले '],
  // After "वर्गाकार खेत", "खेत का" is "its".
  [String.raw`(?<=[.,] |तो )(?:इस |उस )?(\S+) ${OF}(?<=ाकार \1 .*)`, 'उसका'],
  [`${OF_BASE}(?<=${ROUND_SOLID}.*)|${OF_BASE}(?=.*${ROUND_SOLID})`, ''],
  ['(?<=नाभियों|शीर्षों) के निर्देशांक', ''],
];

/** Words that have another meaning in one topic. */
const TOPIC_MEANINGS: Rewording[] = [
  [String.raw`अंश(?:ों)?(?= में)(?<=रेडियन.*|π.*)|(?<=\d )अंश(?=.*रेडियन)`, 'डिग्री'],
  ['(?<=(?:निम्न|निम्नलिखित) )अंकों(?=.*(?:माध्य|बहुलक|परिसर))', 'आंकडों'],
  [String.raw`लंब(?= \d)(?<=समकोण त्रिभुज.*)`, 'ऊंचाई'],
  ['(?:उनके|इनके|समांतर भुजाओं के) बीच(?<=समलंब.*) की (?:लंबवत |लांबिक )?दूरी', 'ऊंचाई'],
  ['सम (?=पंचभुज|ष[टड]्?भुज|अष्टभुज|बहुभुज)', 'नियमित '],
  [String.raw`व्युत्क्रम(?<=\[\[.*)|व्युत्क्रम(?=.*\[\[)`, 'प्रतिलोम'],
];

export const PREPARATIONS: readonly Rewrite[] = [
  createRefusal(`[${BRACKET_CHARACTERS}]`),
  [/^.+$/gs, foldSpelling],
  // A visarga or an attached dash stands for the colon after an instruction.
  [/(?<=ए|ओ|ो|ें)(?: ?ः| ?:-(?= )|-(?= ))/g, ':'],
  // A detached dash may be that colon or a minus sign.
  createRefusal(DASH_AFTER_IMPERATIVE.source),
  ...compileRewordings([
    ...RESTORED_WORDS,
    ...WORD_FORMS,
    ...NUMBER_CONSTRUCTIONS,
    ...PERCENT_CONSTRUCTIONS,
    ...MONEY_CONSTRUCTIONS,
    ...ALGEBRA_CONSTRUCTIONS,
    ...GEOMETRY_CONSTRUCTIONS,
    ...TOPIC_MEANINGS,
    ['(?<=⦃to )एक', '1'],
    ['(?<=⦃to )दो', '2'],
  ]),
];
