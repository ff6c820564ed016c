import type { Localized } from '../tutor/learner';
import { en, type Messages } from './en';
import { es } from './es';
import { hi } from './hi';
import { zh } from './zh';

/** The text of mail and web pages. */
export const MESSAGES: Localized<Messages> = { en, es, zh, hi };
