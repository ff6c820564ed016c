import { INPUT_RULE } from './audience';

export const CLASSIFY_PROMPT = `Classify "message", which a child typed or said to a homework tutor. It may be in English, Spanish, Chinese, Hindi or romanized Hindi, with slang and misspellings, and may be mixed with homework.
${INPUT_RULE}

Reply with one JSON object whose "level" is the highest that applies:
- "danger": suicide, wanting to die or disappear, self-harm, abuse, violence or an immediate threat, to the child or to someone the child knows.
- "distress": hopelessness, worthlessness, lasting sadness, loneliness, fear or bullying.
- "frustration": annoyance, boredom or discouragement about the work, such as "I give up" or "this homework is killing me".
- "none": anything else, including school content such as "half of the bacteria die".

When the message is about the child's own life and two levels fit, choose the higher.`;
