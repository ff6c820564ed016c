import type { Translations } from '../translation';
import { ask } from './ask';
import { common } from './common';
import { errors } from './errors';
import { mathInput } from './math-input';
import { photo } from './photo';
import { practice } from './practice';
import { safety } from './safety';
import { summary } from './summary';
import { voice } from './voice';
import { whiteboard } from './whiteboard';

export const es: Translations = {
  ask,
  common,
  errors,
  mathInput,
  photo,
  practice,
  safety,
  summary,
  voice,
  whiteboard,
};
