import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Size } from '@/components/math-svg/svg-markup';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMediaSourceQueries } from '@/hooks/use-media-source';
import { useHasLargeText, useIsShortWindow } from '@/hooks/use-window-class';
import type { Photo, PhotoProblem } from '@/lib/api/lesson-types';
import { RADII, THEME_COLORS } from '@/lib/theme';

import { ZoomableView } from './zoomable-view';

/** The outlines lie on paper, which is light in both themes. */
const PAPER_COLORS = THEME_COLORS.light;
const OUTLINE_PADDING = 9;

interface OutlineProps {
  problem: PhotoProblem;
  photoSize: Size;
  isSelected: boolean;
  onPress: () => void;
}

function Outline({ problem, photoSize, isSelected, onPress }: OutlineProps): ReactElement {
  const { x, y, width, height } = problem.boundingBox;
  const { primary, primaryTint, primarySoft, accent, onPrimary } = PAPER_COLORS;

  return (
    // The number buttons give screen readers the same choice at a reliable size.
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute rounded-xl border-2"
      style={{
        left: x * photoSize.width - OUTLINE_PADDING,
        top: y * photoSize.height - OUTLINE_PADDING,
        width: width * photoSize.width + 2 * OUTLINE_PADDING,
        height: height * photoSize.height + 2 * OUTLINE_PADDING,
        borderColor: isSelected ? primary : primarySoft,
        zIndex: isSelected ? 1 : 0,
      }}
    >
      {isSelected && (
        <View className="flex-1 rounded-[10px] opacity-25" style={{ backgroundColor: accent }} />
      )}
      <View
        className="absolute -left-5 -top-5 h-7 min-w-7 items-center justify-center rounded-full border-2 px-1"
        style={{
          backgroundColor: isSelected ? primary : primaryTint,
          borderColor: isSelected ? primary : primarySoft,
        }}
      >
        <Text
          variant="captionStrong"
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
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const getSourceQuery = useMediaSourceQueries();
  const { data: source } = useQuery(getSourceQuery(photo.imagePath));

  return (
    <View className="grow gap-3 pb-4">
      {!isShortWindow && !hasLargeText && (
        <View className="flex-row items-center gap-1.5 self-center rounded-full bg-onPrimaryShade px-3.5 py-1.5">
          <Icon name="sparkles" size={16} color="accent" />
          <Text variant="control" color="onPrimary" className="shrink">
            {t('select.foundCount', { count: photo.problems.length })}
          </Text>
        </View>
      )}
      <View className="min-h-36 grow overflow-hidden rounded-board">
        <ZoomableView contentSize={photo}>
          {(photoSize) => (
            <>
              <Image
                source={source}
                accessible
                accessibilityLabel={t('title')}
                cachePolicy="memory"
                allowDownscaling={false}
                style={[StyleSheet.absoluteFill, { borderRadius: RADII.board }]}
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
    </View>
  );
}
