import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { getFittedScale, getSvgSize } from '@/components/math-svg/svg-markup';
import { ThemedSvg } from '@/components/math-svg/themed-svg';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useIsWideWindow } from '@/hooks/use-window-class';

const BOARD_SCALE_RANGE = { minimum: 0, maximum: 1.3 };
const ENLARGEMENT_FACTOR = 1.7;
/** On a tablet the diagram fills the sheet. On a phone it grows past the sheet and scrolls. */
const TABLET_SHEET_CONTENT_WIDTH = 484;

interface StepDiagramProps {
  svg: string;
  description: string;
}

export function StepDiagram({ svg, description }: StepDiagramProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const [containerSize, handleLayout] = useLayoutSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { width } = getSvgSize(svg);
  const scale = getFittedScale(width, containerSize?.width ?? width, BOARD_SCALE_RANGE);
  const maxEnlargedScale = useIsWideWindow() ? TABLET_SHEET_CONTENT_WIDTH / width : Infinity;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('diagram.title')}. ${description}`}
        accessibilityHint={t('diagram.enlarge')}
        onPress={() => setIsEnlarged(true)}
        onLayout={handleLayout}
        className="mx-3 items-center pt-3 active:opacity-70"
      >
        <ThemedSvg svg={svg} scale={scale} />
      </Pressable>
      <Sheet isVisible={isEnlarged} title={t('diagram.title')} onClose={() => setIsEnlarged(false)}>
        <ScrollView
          horizontal
          persistentScrollbar
          className="rounded-board bg-surface"
          contentContainerClassName="grow justify-center px-4 py-8"
        >
          <ThemedSvg svg={svg} scale={Math.min(scale * ENLARGEMENT_FACTOR, maxEnlargedScale)} />
        </ScrollView>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </Sheet>
    </>
  );
}
