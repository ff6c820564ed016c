import type { Glossary } from '../glossary';

export const CHINESE_GLOSSARY: Glossary = {
  evidence: /\p{Script=Han}/u,
  preparations: [],
  phrases: { calculate: '直接写出得数' },
  reorderings: [],
};
