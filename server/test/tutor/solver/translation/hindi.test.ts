import { expect, test } from 'vitest';
import { foldSpelling } from '../../../../src/tutor/solver/translation/hindi/spelling';
import { translateRequest } from '../../../../src/tutor/solver/translation/translate-request';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { language: 'hi' } as const;

function expectValues(text: string, expected: string[]): void {
  expect(getAnswerValues(text, LEARNER)).toEqual(expected);
}

function expectTranslation(text: string, expected: string): void {
  expect(translateRequest(text)).toBe(expected);
}

test.each([
  ['कीजिये', 'कीजिए'],
  ['बतायें', 'बताएँ'],
  ['गुणनखण्ड', 'गुणनखंड'],
  ['सम्बन्ध', 'संबंध'],
  ['जाँच', 'जांच'],
  ['हज़ार', 'हजार'],
  ['अर्द्धवृत्त', 'अर्धवृत्त'],
  ['वज्र-गुणन', 'वज्र गुणन'],
])('foldSpelling spells %s like %s', (variant, word) => {
  expect(foldSpelling(variant)).toBe(foldSpelling(word));
});

test.each(['कीजिए', 'कीजिये', 'करिए', 'करें', 'करो', 'कर दो', 'करके दिखाओ'])(
  'translates the imperative %s',
  (imperative) => {
    expectTranslation(`समीकरण x + 1 = 3 को हल ${imperative}`, 'solve the equation x + 1 = 3');
  },
);

test.each([
  ['90 में से 35 घटाइए', 'subtract 35 from 90'],
  ['35 को 90 में से घटाओ', 'subtract 35 from 90'],
  ['84 में 7 का भाग दीजिए', 'divide 84 by 7'],
  ['7 से 84 को भाग दो', 'divide 84 by 7'],
  ['3 किमी को मीटर में लिखिए', 'convert 3 km to m'],
  ['3/8 को प्रतिशत में बदलिए', 'write 3/8 as a percent'],
  ['x^4 का x के सापेक्ष अवकलन कीजिए', 'differentiate x^4 with respect to x'],
  ['विलोपन विधि द्वारा हल कीजिए: x = y', 'solve by elimination: x = y'],
  ['यदि a = 4 हो, तो 3a का मान बताइए', 'if a = 4, find the value of 3a'],
])('puts the verb of %s before its object', expectTranslation);

test.each([
  ['9 के परवर्ती का व्युत्क्रम बताइए', 'find the reciprocal of the successor of 9'],
  ['6 सेमी भुजा वाले घन का आयतन निकालो', 'find the volume of the cube with side 6 cm'],
  ['80 का 35% निकालो', 'find 35% of 80'],
])('puts the last noun of %s first', expectTranslation);

test.each([
  ['बच्चो, सोचकर बताओ: 17 + 26', ['43']],
  ['नीचे दी गयी संख्याओं का ल०स० निकालें: 6, 10, 15', ['30']],
  ['निम्नलिखित में से प्रत्येक भिन्न का व्युत्क्रम लिखिए: 4/9', ['9/4']],
  ['60 में से 23 घटाने पर क्या बचेगा?', ['37']],
  ['वह छोटी से छोटी संख्या बताइए जो 4, 6 और 10 से विभाज्य हो।', ['60']],
  ['जाँच कीजिए कि 2718, 9 से विभाज्य है या नहीं।', ['true']],
  ['12 से कम सभी अभाज्य संख्याओं को लिखिए।', ['2', '3', '5', '7', '11']],
  ['किस राशि का 4%, ₹30 है?', ['750']],
  ['अनुपात 28 : 42 का सरलतम रूप क्या है?', ['2/3']],
  ['49/64 का वर्गमूल बताइए।', ['7/8']],
  ['परिमेय संख्या -12/30 को मानक रूप में लिखिए।', ['-2/5']],
  ['√3 का मान दशमलव के दो स्थानों तक ज्ञात करें।', ['1.73']],
  ['12, 48 का कितने प्रतिशत है?', ['25']],
  ['45 का 75 से अनुपात ज्ञात कीजिए।', ['3/5']],
  ['2000 रु. का 3 वर्ष का 7% वार्षिक ब्याज की दर से साधारण ब्याज ज्ञात करो।', ['420']],
  ['320 सेंटीमीटर कितने मीटर के बराबर है?', ['3.2']],
])('solves the arithmetic exercise %s', expectValues);

test.each([
  ['किसी संख्या के चार गुने में 3 जोड़ने पर 31 प्राप्त होता है। संख्या बताइए।', ['7']],
  ['x + 4 में क्या जोड़ें कि योगफल 3x + 9 हो जाए?', ['2*x + 5']],
  ['x³ + 2x + 1 को x - 2 से भाग देने पर शेषफल ज्ञात कीजिए।', ['13']],
  ['यदि x - 3 बहुपद x² + kx + 12 का एक गुणनखण्ड है तो k का मान बताइए।', ['-7']],
  ['k के किस मान के लिए समीकरण x² + 6x + k = 0 के मूल बराबर होंगे?', ['9']],
  ['m के किन मानों के लिए समीकरण x² + 8x + m = 0 के मूल वास्तविक और समान हैं?', ['16']],
  ['एक संख्या का 6 गुना 42 है। वह संख्या बताइए।', ['7']],
  ['समीकरण 3y - 2 = 13 को हल करके y का मान बताइए।', ['5']],
])('solves the algebra exercise %s', expectValues);

test.each([
  ['9 सेमी लम्बे और 4 सेमी चौड़े आयत का परिमाप निकालिए।', ['26']],
  ['एक वर्गाकार पार्क की भुजा 30 मीटर है। पार्क का क्षेत्रफल कितना है?', ['900']],
  ['एक घनाभ की लम्बाई, चौड़ाई और ऊँचाई क्रमशः 7 मी, 3 मी और 2 मी हैं। उसका आयतन बताइए।', ['42']],
  ['उस रेखा का समीकरण बताइए जो बिंदु (1, 5) से जाती है तथा रेखा y = 2x के समान्तर है।', ['2*x + 3']],
  ['बिंदु (1, 2) की रेखा 3x + 4y + 9 = 0 से दूरी ज्ञात कीजिए।', ['4']],
  ['वक्र y = x² के बिंदु (2, 4) पर स्पर्शी का समीकरण ज्ञात कीजिए।', ['4*x - 4']],
  ['सीमाओं 1 और 3 के बीच 2x का समाकल ज्ञात कीजिए।', ['8']],
  ['सदिश i + 2j का सदिश 3i + 4j पर प्रक्षेप ज्ञात कीजिए।', ['11/5']],
])('solves the geometry or calculus exercise %s', expectValues);

test('names a number in Hindi', () => {
  expect(getSolveResult('नीचे लिखी संख्या को शब्दों में लिखें: 512', LEARNER)).toMatchObject({
    solution: { answer: { text: 'पाँच सौ बारह' } },
  });
});

test.each([
  'क्या 87 अभाज्य संख्या नहीं है?',
  'समीकरण x^2 = 9 का केवल बड़ा मूल बताइए',
  '28 को छोड़कर 28 के सभी गुणनखंड लिखिए',
  '59 × 31 का लगभग मान बताइए',
  'समीकरण 2x = 8 को हल मत कीजिए',
  '4 + 10 का 1/2 निकालो',
  'निम्न समीकरण को हल कीजिए - 2x + 1 = 7',
  '30 से अधिक अभाज्य संख्या लिखिए',
  '3^4 में घात बताइए',
  '18 का एक गुणनखंड लिखिए',
  'वर्ग की भुजा 6 सेमी है. उसके विकर्ण का वर्ग बताइए',
  '⟪solve⟫ 2x = 8 को',
])('has no translation for %s', (text) => {
  expect(translateRequest(text)).toBeFalsy();
});

test.each([
  'समीकरण 3x + 1 = 10 के हल का दुगुना निकालो।',
  'वह संख्या बताइए जिसका वर्गमूल 16 है।',
  '24 के विषम गुणनखंडों का गुणनफल लिखिए।',
  '14 cm त्रिज्या वाले वृत्त के क्षेत्रफल का आधा निकालो।',
])('does not answer %s as the plain question', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});

test('names a number in Hindi', () => {
  const { answer } = getSolution('312 का संख्या नाम लिखिए।', { language: 'hi' });
  expect(answer.text).toBe('तीन सौ बारह');
});
