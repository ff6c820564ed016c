import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateParentTokenMutation } from '@/hooks/use-auth';
import { useErrorMessage } from '@/hooks/use-error-message';

import { PasswordField } from './password-field';
import { Button } from './ui/button';

interface ParentPasswordFormProps {
  /** Not called if the form is closed before the reply, so an abandoned prompt unlocks nothing. */
  onUnlock: (parentToken: string) => void;
}

/** Exchanges the account password for a parent token. */
export function ParentPasswordForm({ onUnlock }: ParentPasswordFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const createToken = useCreateParentTokenMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });

  const submitForm = handleSubmit((values) => {
    // The return key stays active, and a repeated wrong password would count twice.
    if (createToken.isPending) return;
    createToken.mutate(values, {
      onSuccess: ({ accessToken }) => onUnlock(accessToken),
      onError: (error) => setError('password', { message: getErrorMessage(error) }),
    });
  });

  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label={t('gate.password')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common:continue')} isLoading={createToken.isPending} onPress={submitForm} />
    </>
  );
}
