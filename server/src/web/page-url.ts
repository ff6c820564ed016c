import type { Config } from '../config';
import type { Language } from '../tutor/learner';

/** Returns the address of one of the server's own pages, in `language`. */
export function getPageUrl(
  { PUBLIC_URL }: Pick<Config, 'PUBLIC_URL'>,
  path: string,
  language: Language,
): string {
  return `${PUBLIC_URL}${path}?language=${language}`;
}
