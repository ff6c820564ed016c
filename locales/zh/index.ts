import type { Translations } from '../translation';
import { ask } from './ask';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { filter } from './filter';
import { history } from './history';
import { mathInput } from './math-input';
import { parent } from './parent';
import { path } from './path';
import { paywall } from './paywall';
import { photo } from './photo';
import { practice } from './practice';
import { profiles } from './profiles';
import { safety } from './safety';
import { settings } from './settings';
import { summary } from './summary';
import { support } from './support';
import { video } from './video';
import { voice } from './voice';
import { whiteboard } from './whiteboard';

export const zh: Translations = {
  ask,
  auth,
  common,
  errors,
  filter,
  history,
  mathInput,
  parent,
  path,
  paywall,
  photo,
  practice,
  profiles,
  safety,
  settings,
  summary,
  support,
  video,
  voice,
  whiteboard,
};
