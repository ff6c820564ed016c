import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { ApiError } from '@/lib/api/api-error';

import { useErrorMessage } from './use-error-message';

interface FieldErrors {
  /** Shows the error beside its field, if its code belongs to one. */
  showFieldError: (error: unknown) => void;
  /** Returns the error if it belongs to no field, for a banner, and otherwise null. */
  getFormError: (error: unknown) => unknown;
}

export function useFieldErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldByErrorCode: Record<string, FieldPath<Values>>,
): FieldErrors {
  const getErrorMessage = useErrorMessage();

  function findField(error: unknown): FieldPath<Values> | undefined {
    return error instanceof ApiError ? fieldByErrorCode[error.code] : undefined;
  }

  return {
    showFieldError(error) {
      const field = findField(error);
      if (field) setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
    getFormError: (error) => (findField(error) ? null : error),
  };
}
