import type { Glossary } from '../glossary';

export const SPANISH_GLOSSARY: Glossary = {
  evidence: /\b(?:resuelve|calcula)\b/i,
  preparations: [],
  phrases: { solve: 'resuelve', calculate: 'calcula', 'the equations': 'estas ecuaciones' },
  reorderings: [],
};
