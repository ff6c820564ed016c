/** In a story these words may name a part, a second figure or another calculation. */
const ALTERING_WORD =
  /half|halves|quarter|semi|part|piece|slice|open|hollow|without|inside|outside|inscrib|circumscrib|around|surround|border|path|walk|frame|similar|scale|doubl|twice|tripl|times|more|less|fewer|cut|remov|fold|roll|stack|top|bottom|face|wall|cost|fill|full|empty|oval|ellip|ring|annul|segment|shad|agon|lateral|cross|^not?$|est$/;
const HAS_SHAPE =
  '(?:is|is in the shape of|is shaped like|has the shape of|has(?= an? [a-z]+ shape)) an?';
const SHAPE_STEM =
  '(?:rectang|square|triang|circ|cylind|spher|cone|cub[eo]|trapez|parallelog|hemispher|rhomb|kite)';
/** "A rectangular swimming pool" and "the pool is a rectangle" both give the pool a shape. */
const SHAPED_THING = new RegExp(
  [
    String.raw`\b(?:rectangular|triangular|circular|cylindrical|spherical|conical|cubical|trapezoidal|square|\w+-shaped) ([a-z]+(?: [a-z]+)?)`,
    `([a-z]+)(?: of (?:an?|the)(?: [a-z]+){1,2})? ${HAS_SHAPE} (?:right )?${SHAPE_STEM}`,
  ].join('|'),
);
/** A thing with any other shape may be open or hollow, and so lack some of its faces. */
const CLOSED_SOLID = /spher|ball|globe|cube/;

function getStem(word: string): string {
  return word.replace(/['’]?s$/, '');
}

/**
 * Creates a test for the unknown words of a story that gives one thing a shape. They may open the
 * story, before any shape or measure is named. Later, only the name of that thing may appear.
 */
export function createStoryWordTest(
  text: string,
): (word: string, precedingTagCount: number) => boolean {
  const match = SHAPED_THING.exec(text);
  if (!match || (text.includes('surface') && !CLOSED_SOLID.test(text))) return () => false;
  const nameStems = (match[1] ?? match[2] ?? '').split(' ').map(getStem);
  return (word, precedingTagCount) =>
    !ALTERING_WORD.test(word) && (precedingTagCount === 0 || nameStems.includes(getStem(word)));
}
