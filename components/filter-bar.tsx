import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsWideWindow } from '@/hooks/use-window-class';
import type { Subject } from '@/lib/api/lesson-types';
import type { ListFilter } from '@/lib/list-filter';
import { SUBJECT_TONES, TONE_COLORS } from '@/lib/theme';

import { SUBJECT_ICONS } from './subject-icons';
import { Chip } from './ui/chip';
import { Icon } from './ui/icon';
import { SearchField } from './ui/search-field';

const SUBJECT_FILTERS: (Subject | null)[] = [null, 'math', 'science', 'engineering', 'cs'];

interface FilterBarProps {
  searchLabel: string;
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

/** A search field above subject chips, which scroll on a phone and wrap on a tablet. */
export function FilterBar({ searchLabel, filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['filter', 'common']);
  const isWide = useIsWideWindow();

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('subjectLabel')}
      className={`flex-row gap-2 px-4 ${isWide ? 'flex-wrap' : ''}`}
    >
      {SUBJECT_FILTERS.map((subject) => (
        <Chip
          key={subject ?? 'all'}
          label={subject ? t(`common:subjects.${subject}`) : t('allSubjects')}
          leading={
            subject && (
              <Icon
                name={SUBJECT_ICONS[subject]}
                size={17}
                color={
                  subject === filter.subject
                    ? 'onPrimary'
                    : TONE_COLORS[SUBJECT_TONES[subject]].text
                }
              />
            )
          }
          isSelected={subject === filter.subject}
          onPress={() => onChange({ ...filter, subject })}
        />
      ))}
    </View>
  );

  return (
    <View className="gap-3">
      <SearchField
        label={searchLabel}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <View className="-mx-4">
        {isWide ? (
          chips
        ) : (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            {chips}
          </ScrollView>
        )}
      </View>
    </View>
  );
}
