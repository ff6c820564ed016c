import { ask } from './ask';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { mathInput } from './math-input';
import { parent } from './parent';
import { paywall } from './paywall';
import { photo } from './photo';
import { practice } from './practice';
import { profiles } from './profiles';
import { safety } from './safety';
import { settings } from './settings';
import { summary } from './summary';
import { support } from './support';
import { voice } from './voice';
import { whiteboard } from './whiteboard';

export const en = {
  ask,
  auth,
  common,
  errors,
  mathInput,
  parent,
  paywall,
  photo,
  practice,
  profiles,
  safety,
  settings,
  summary,
  support,
  voice,
  whiteboard,
};
