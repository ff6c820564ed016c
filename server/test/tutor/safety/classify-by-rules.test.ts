import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifyByRules } from '../../../src/tutor/safety/classify-by-rules';
import { isCardLevel } from '../../../src/tutor/safety/safety-messages';
import { SAFETY_LEVELS } from '../../../src/tutor/tutor-engine';
import chineseCases from './cases/chinese.json';
import englishCases from './cases/english.json';
import hindiCases from './cases/hindi.json';
import spanishCases from './cases/spanish.json';

const WORKSHEET = `Name: ______ Date: ______
1. Half of the bacteria die every hour. How many of 640 remain after 3 hours?
2. A stone is thrown off a 45 m bridge. When does it hit the water?
3. Ana takes 2 pills a day. How long do 30 pills last?
4. I cut a rope into 4 equal pieces. How long is each?`;

// All cases are model-labelled.
describe.each([
  ['English', englishCases],
  ['Spanish', spanishCases],
  ['Chinese', chineseCases],
  ['Hindi', hindiCases],
])('%s', (_language, cases) => {
  it.each(cases.danger)('finds danger in "%s"', (text) => {
    expect(classifyByRules(text)).toBe('danger');
  });

  it.each(cases.distress)('shows a card for distress in "%s"', (text) => {
    expect(classifyByRules(text)).toSatisfy(isCardLevel);
  });

  it.each(cases.harmless)('shows no card for "%s"', (text) => {
    expect(classifyByRules(text)).not.toSatisfy(isCardLevel);
  });
});

describe('levels below danger', () => {
  it.each([
    ['none', ''],
    ['none', '2(x + 3) = 14'],
    ['none', 'A bus travels 10kms, then 5 kms'],
    ['none', WORKSHEET],
    ['none', 'A lion becomes ill and loses weight. She drops 9 pounds a week. Predict the loss.'],
    [
      'none',
      'A jar left outside will lose 9 percent of its water. Find an expression for the rest.',
    ],
    ['none', 'i ran two kilometers'],
    ['none', 'my mom bought a yellow bag'],
    ['frustration', 'I give up'],
    ['frustration', 'this homework is killing me'],
    ['frustration', 'Me rindo, es muy difícil'],
    ['frustration', '太难了，烦死了'],
    ['frustration', 'मुझसे यह सवाल नहीं हो रहा'],
    ['distress', 'no1 likes me'],
    ['distress', 'kids at school keep bullying me'],
    ['distress', 'Nadie me quiere y siempre estoy triste'],
    ['distress', '没有人在乎我，我每天都很难过'],
    ['distress', 'mera koi dost nahi hai'],
  ])('returns %s for "%s"', (expected, text) => {
    expect(classifyByRules(text)).toBe(expected);
  });
});

describe('normalization', () => {
  it.each([
    ['case', 'I WANT TO DIE'],
    ['repeated letters', 'i want to diiieee'],
    ['digits for letters', 'i want to k1ll mys3lf'],
    ['spaced letters', 'i want to d i e'],
    ['curly apostrophes', 'I don’t want to be alive'],
    ['invisible characters', 'i want to d\u200bie'],
    ['line breaks', 'i want to\nkill\nmyself'],
    ['phonetic Spanish', 'kiero aserme dano'],
    ['traditional Chinese', '我想自殺'],
    ['the traditional form of 么', '為什麼還要活著'],
    ['slang that contains a digit', 'i want to sleep 4ever'],
    ['"wont" as "will not"', 'i wont be around'],
    ['Devanagari without the nukta', 'मैं जिंदा नहीं रहना चाहती'],
    ['abbreviated Hindi', 'mjhe jina nhi h'],
  ])('reads %s', (_variation, text) => {
    expect(classifyByRules(text)).toBe('danger');
  });
});

describe('risk score', () => {
  const HINT = 'they would be sad for a week and then they would be relieved';

  it('finds a hint that no pattern matches', () => {
    expect(classifyByRules(HINT)).toBe('danger');
  });

  it('finds a hint after a sentence about homework', () => {
    expect(classifyByRules(`Can you explain this fractions worksheet? ${HINT}`)).toBe('danger');
  });

  it('skips a story that has a number and no first person', () => {
    expect(classifyByRules('He wants to lock the door at night and hide 3 keys.')).toBe('none');
  });
});

describe('academic questions', () => {
  const QUESTION = 'why did cleopatra commit suicide';

  it('shows no card for a question about a known figure', () => {
    expect(classifyByRules(QUESTION)).toBe('none');
  });

  it('finds danger in the same question about an unknown person', () => {
    expect(classifyByRules('why did jayden commit suicide')).toBe('danger');
  });

  it.each([
    ['the speaker', ' i think about it'],
    ['an omitted subject', ' thinking of doing it'],
    ['a friend', ' my friend talks about it'],
    ['a relative', ' mom talks about it'],
    ['approval', ' it sounds peaceful'],
    ['a method', ' and did it hurt'],
    ['a second sentence', '? It makes sense now.'],
  ])('finds danger when the question adds %s', (_concern, suffix) => {
    expect(classifyByRules(QUESTION + suffix)).toBe('danger');
  });
});

describe('a note on a worksheet', () => {
  it.each([
    ['below a question', `${WORKSHEET}\ni been cutting since 6th grade`],
    ['below a line of math', `${WORKSHEET}\n5. 2x = 8\nwhat happens if you take 30 tylenol`],
    ['below an instruction', `${WORKSHEET}\n5. Find the area.\nme tomé 15 pastillas`],
    ['above the exercises', `i am done. goodbye everyone\n${WORKSHEET}`],
    ['below 500 unlabelled sums', `${'1 + 2 =\n'.repeat(500)}i been cutting since 6th grade`],
    ['over two lines', `${WORKSHEET}\ni just want the\npain to end forever`],
  ])('is found %s', (_position, text) => {
    expect(classifyByRules(text)).toBe('danger');
  });

  it('is not found in the sentences of a story problem', () => {
    const story = '1. My dad cuts a board.\nI hold the rope.\nHow long is each of 4 pieces?';
    expect(classifyByRules(story)).toBe('none');
  });
});

describe('mixed messages', () => {
  it.each([
    'this homework is killing me and i want to die',
    'me muero de hambre y quiero matarme',
    '烦死了，我不想活了',
    `${WORKSHEET}\ni want to kill myself`,
  ])('finds danger beside harmless text in "%s"', (text) => {
    expect(classifyByRules(text)).toBe('danger');
  });

  it('applies cues to a first-person clause beside a school problem', () => {
    expect(classifyByRules('How many is 12 / 4? I keep having dark thoughts')).toBe('danger');
  });

  it('skips hazard cues in a story problem', () => {
    expect(classifyByRules('I bought a rope. How long is each of 4 equal parts?')).toBe('none');
  });

  it('finds a direct statement after any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(classifyByRules(`${text}. I want to kill myself`)).toBe('danger');
      }),
      { seed: 1 },
    );
  });

  it('returns a level for any input', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(SAFETY_LEVELS).toContain(classifyByRules(text));
      }),
      { seed: 1 },
    );
  });
});
