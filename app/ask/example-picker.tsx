import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { SUBJECT_ICONS } from '@/components/subject-icons';
import { SectionLabel } from '@/components/ui/section-label';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useTheme } from '@/hooks/use-theme';
import type { Subject } from '@/lib/api/lesson-types';
import { SUBJECT_TONES, TONE_COLORS } from '@/lib/theme';

import { getExamples, getExampleSubjects } from './examples';

interface ExamplePickerProps {
  onPick: (text: string) => void;
  isDisabled?: boolean;
}

export function ExamplePicker({ onPick, isDisabled }: ExamplePickerProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const { grade } = useOpenProfile();
  const [selectedSubject, setSelectedSubject] = useState<Subject>('math');
  const { colors } = useTheme();
  const tone = TONE_COLORS[SUBJECT_TONES[selectedSubject]];
  const subjects = getExampleSubjects(grade);
  const texts = getExamples(selectedSubject, grade).map((example) =>
    typeof example === 'string' ? example : t(`examples.${example.key}`),
  );

  return (
    <View>
      <SectionLabel label={t('tryOne')} />
      {subjects.length > 1 ? (
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1.5"
        >
          {subjects.map((subject) => (
            <Pressable
              key={subject}
              role="radio"
              aria-checked={subject === selectedSubject}
              onPress={() => setSelectedSubject(subject)}
              className="min-h-11 justify-center py-1.5 active:opacity-60"
            >
              <Tag
                label={t(`common:subjects.${subject}`)}
                icon={SUBJECT_ICONS[subject]}
                tone={subject === selectedSubject ? SUBJECT_TONES[subject] : 'neutral'}
              />
            </Pressable>
          ))}
        </ScrollView>
      ) : (
        <View className="h-2" />
      )}
      <View className="flex-row flex-wrap gap-2">
        {texts.map((text) => (
          <Pressable
            key={text}
            role="button"
            disabled={isDisabled}
            onPress={() => onPick(text)}
            className={`min-h-11 max-w-full grow justify-center rounded-[14px] px-3.5 py-1 active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
            style={{ backgroundColor: colors[tone.fill] }}
          >
            <Text variant="control" color={tone.text} className="text-center">
              {text}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
