import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { EmailField } from '@/components/email-field';
import { PasswordField } from '@/components/password-field';
import type { Credentials } from '@/hooks/use-auth';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  emailLabel: string;
  passwordLabel: string;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

/** An email and a password field. The return key moves to the password, and then submits. */
export function CredentialFields({
  form,
  emailLabel,
  passwordLabel,
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={emailLabel}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={passwordLabel}
        isNew={isNewPassword}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
