import type { en } from './en';

export type Translations = typeof en;

/** The keys of an English namespace. A missing or extra key in a translation fails to compile. */
export type Translation<Namespace extends keyof Translations> = Translations[Namespace];
