import { Lexicon } from '../core/lexicon';

/** Objects that have the whole of the stated shape, unlike a dome, an arch or a track. */
const OBJECT_NOUNS = `aquarium, backyard, balloon, banner, barrel, bed, billboard, blanket, block, board, book, bowl, brick,
  bucket, cake, candle, canvas, card, carton, classroom, cloth, coaster, coin, column, container, cookie, court,
  courtyard, cup, deck, desk, disc, disk, farm, fountain, funnel, glass, hall, hat, jar, lake, logo, mat, medal,
  monument, mosaic, napkin, ornament, page, pan, paperweight, pennant, photo, photograph, pie, pillar, platform,
  quilt, roof, saw, scarf, screen, sheet, slab, stage, stamp, tablecloth, tin, towel, toy, trampoline, tray, vase,
  wheel, yard`;
const MODIFIERS = `big, large, small, new, cardboard, concrete, iron, metal, paper, plastic, steel, stone, wooden,
  diamond-shaped, car, dining, fish, flower, kitchen, moving, oil, paint, parking, reflecting, school, storage, swimming, vegetable, water`;
const STORY_VERBS = 'bought|buys|builds|built|draws|drew|has|made|makes|owns|sewed|sews';

const STORY_WORDS = new Lexicon({ word: `${OBJECT_NOUNS}, ${MODIFIERS}, (${STORY_VERBS})` });
/** Captures the subject of "Ana builds a ...", which may be any name. */
const SUBJECT = new RegExp(`(?:^|\\. )([a-z]+) (?:${STORY_VERBS}) an? `);

const HAS_SHAPE =
  '(?:is|is in the shape of|is shaped like|has the shape of|has(?= an? [a-z]+ shape)) an?';
const SHAPE_STEM =
  '(?:rectang|square|triang|circ|cylind|spher|cone|cub[eo]|trapez|parallelog|hemispher|rhomb|kite)';
/** "A rectangular swimming pool" and "the pool is a rectangle" both give the pool a shape. */
const SHAPED_THING = new RegExp(
  [
    String.raw`\b(?:rectangular|triangular|circular|cylindrical|spherical|conical|cubical|trapezoidal|square|\w+-shaped) ([a-z]+(?: [a-z]+)?)`,
    `([a-z]+)(?: of (?:an?|the)(?: [a-z]+){1,2})? ${HAS_SHAPE} (?:right )?${SHAPE_STEM}`,
    '^(?:an?|the) ([a-z]+(?: [a-z]+)?) (?:is #|measures #|has an? (?:radius|diameter|length))',
  ].join('|'),
);
/** Any other thing may be open or hollow, and so lack some of its faces. */
const CLOSED_SOLID = /spher|ball|globe|cube|closed/;

function getStem(word: string): string {
  return word.replace(/['’]?s$/, '');
}

/**
 * Creates a test for the words of a story that gives one thing a shape. They may open the story,
 * before any shape or measure is named. Later, only the name of that thing may appear.
 */
export function createStoryWordTest(
  text: string,
): (word: string, precedingTagCount: number) => boolean {
  const match = SHAPED_THING.exec(text);
  if (!match || (text.includes('surface') && !CLOSED_SOLID.test(text))) return () => false;
  const nameStems = (match.slice(1).find(Boolean) ?? '').split(' ').map(getStem);
  const subject = SUBJECT.exec(text)?.[1];
  return (word, precedingTagCount) =>
    (word === subject || STORY_WORDS.readTags(word.replace(/['’]s$/, '')) !== null) &&
    (precedingTagCount === 0 || nameStems.includes(getStem(word)));
}
