import { INPUT_RULE } from './audience';

/** Coordinates are integers because some servers ignore bounds on other numbers. */
export const COORDINATE_SCALE = 1000;

export const READ_PAGE_PROMPT = `The image is a photo of a worksheet, a textbook page or handwritten homework. Transcribe its problems. Do not solve, correct or translate them, and do not guess at what you cannot read.
${INPUT_RULE}

Reply with one JSON object:
- isReadable: false if the photo is too dark, blurred or small to read.
- pageText: all the text on the page, handwritten notes included.
- problems: one entry per problem or lettered part, in reading order, or [] if there is none. Each has:
  - label: the page's own number for it, such as "13" or "2a", or "" if it has none.
  - text: the instruction that applies to it, then the problem, without its label and without the learner's name or working. Write math on one line, as in (x + 1)/2, x^2 and sqrt(5).
  - left, top, right, bottom: its bounding box, as integers from 0 to ${COORDINATE_SCALE} across the image's width and down its height.`;
