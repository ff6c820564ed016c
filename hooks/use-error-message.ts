import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/api-error';
import { errors } from '@/locales/en/errors';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function that translates an error's code into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) =>
    t(error instanceof ApiError && isTranslatedCode(error.code) ? error.code : 'unknown');
}
