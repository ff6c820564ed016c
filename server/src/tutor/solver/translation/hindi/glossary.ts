import type { Glossary } from '../glossary';

export const HINDI_GLOSSARY: Glossary = {
  evidence: /\p{Script=Devanagari}/u,
  preparations: [],
  phrases: { calculate: 'परिकलित कीजिए' },
  reorderings: [],
};
