import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Size } from '@/components/math-svg/svg-markup';
import { Text } from '@/components/ui/text';
import { useMediaSourceQueries } from '@/hooks/use-media-source';
import type { Photo, PhotoProblem } from '@/lib/api/lesson-types';
import { THEME_COLORS } from '@/lib/theme';

import { ZoomableView } from './zoomable-view';

/** The outlines lie on paper, which is light in both themes. */
const PAPER_COLORS = THEME_COLORS.light;
const OUTLINE_PADDING = 6;

interface OutlineProps {
  problem: PhotoProblem;
  photoSize: Size;
  isSelected: boolean;
  onPress: () => void;
}

function Outline({ problem, photoSize, isSelected, onPress }: OutlineProps): ReactElement {
  const { x, y, width, height } = problem.boundingBox;
  const { primary, primarySoft, background, onPrimary } = PAPER_COLORS;

  return (
    // The number buttons give screen readers the same choice at a reliable size.
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute rounded-[10px] border-2"
      style={{
        left: x * photoSize.width - OUTLINE_PADDING,
        top: y * photoSize.height - OUTLINE_PADDING,
        width: width * photoSize.width + 2 * OUTLINE_PADDING,
        height: height * photoSize.height + 2 * OUTLINE_PADDING,
        borderColor: isSelected ? primary : primarySoft,
        zIndex: isSelected ? 1 : 0,
      }}
    >
      {isSelected && <View className="flex-1 opacity-10" style={{ backgroundColor: primary }} />}
      <View
        className="absolute -left-5 -top-4 h-6 min-w-6 items-center justify-center rounded-lg border-2 px-1"
        style={{
          backgroundColor: isSelected ? primary : background,
          borderColor: isSelected ? primary : primarySoft,
        }}
      >
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ color: isSelected ? onPrimary : primary }}
        >
          {problem.label}
        </Text>
      </View>
    </Pressable>
  );
}

interface OutlinedPhotoProps {
  photo: Photo;
  selectedProblem: PhotoProblem;
  onSelect: (problem: PhotoProblem) => void;
}

export function OutlinedPhoto({
  photo,
  selectedProblem,
  onSelect,
}: OutlinedPhotoProps): ReactElement {
  const { t } = useTranslation('photo');
  const getSourceQuery = useMediaSourceQueries();
  const { data: source } = useQuery(getSourceQuery(photo.imagePath));

  return (
    <View className="min-h-36 flex-1 overflow-hidden rounded-board bg-primaryTint p-2">
      <ZoomableView contentSize={photo}>
        {(photoSize) => (
          <>
            <Image
              source={source}
              accessible
              accessibilityLabel={t('title')}
              cachePolicy="memory"
              allowDownscaling={false}
              style={[StyleSheet.absoluteFill, { borderRadius: 12 }]}
            />
            {photo.problems.map((problem) => (
              <Outline
                key={problem.pageIndex}
                problem={problem}
                photoSize={photoSize}
                isSelected={problem.pageIndex === selectedProblem.pageIndex}
                onPress={() => onSelect(problem)}
              />
            ))}
          </>
        )}
      </ZoomableView>
    </View>
  );
}
