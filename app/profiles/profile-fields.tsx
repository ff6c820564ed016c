import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { useGradeLabel } from '@/hooks/use-grade-label';
import type { Profile } from '@/hooks/use-profiles';
import { ADULT_GRADES, type Grade, GRADES } from '@/lib/grades';
import { isValidFirstName } from '@/lib/input-rules';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';

import { ChoiceField } from './choice-field';

export type ProfileValues = Pick<Profile, 'firstName' | 'grade' | 'language'>;

/** Puts the grades in five columns, of which Kindergarten takes three. */
function getGradeWidth(grade: Grade): DimensionValue | undefined {
  if (grade === 'K') return '59.7%';
  return Number(grade) ? '19.9%' : undefined;
}

/** The name, grade and language fields of the enclosing FormProvider. */
export function ProfileFields({ kind }: Pick<Profile, 'kind'>): ReactElement {
  const { t } = useTranslation('profiles');
  const getGradeLabel = useGradeLabel();
  const { control } = useFormContext<ProfileValues>();
  const grades: readonly Grade[] = kind === 'self' ? ADULT_GRADES : GRADES;
  const language = useController({ control, name: 'language' });
  const grade = useController({
    control,
    name: 'grade',
    rules: { validate: (value) => grades.includes(value) || t('form.gradeMissing') },
  });

  return (
    <>
      <FormField
        control={control}
        name="firstName"
        rules={{ validate: (name) => isValidFirstName(name) || t('form.firstNameInvalid') }}
        label={t('form.firstName')}
        hint={t('form.firstNameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChoiceField
        label={t('form.grade')}
        options={grades.map((value) => ({
          value,
          label: Number(value) ? value : getGradeLabel(value),
          accessibilityLabel: getGradeLabel(value),
          minWidth: getGradeWidth(value),
        }))}
        value={grade.field.value}
        error={grade.fieldState.error?.message}
        onChange={grade.field.onChange}
      />
      <ChoiceField
        label={t('form.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language.field.value}
        onChange={language.field.onChange}
      />
    </>
  );
}
