import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/lib/api/api-error';

import { useErrorMessage } from './use-error-message';

interface SubmissionOptions<Values extends FieldValues> {
  /** An error with one of these codes is shown beside its field. */
  fieldByErrorCode?: Record<string, FieldPath<Values>>;
  onSuccess?: () => void;
}

interface FormSubmission {
  /** Does nothing while a request is pending, when the return key can still be pressed. */
  submitForm: () => void;
  /** The mutation's error if it belongs to no field, for a banner. */
  formError: Error | null;
}

/** Validates `form` and sends its values with `mutation`. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  mutation: UseMutationResult<unknown, Error, Values>,
  { fieldByErrorCode = {}, onSuccess }: SubmissionOptions<Values> = {},
): FormSubmission {
  const getErrorMessage = useErrorMessage();

  function findField(error: Error | null): FieldPath<Values> | undefined {
    return error instanceof ApiError ? fieldByErrorCode[error.code] : undefined;
  }

  function showFieldError(error: Error): void {
    const field = findField(error);
    if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  function sendValues(values: Values): void {
    if (!mutation.isPending) mutation.mutate(values, { onSuccess, onError: showFieldError });
  }

  return {
    submitForm: () => void form.handleSubmit(sendValues)(),
    formError: findField(mutation.error) ? null : mutation.error,
  };
}
