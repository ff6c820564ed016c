import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getFittedScale, getSvgSize } from '@/components/math-svg/svg-markup';
import { ThemedSvg } from '@/components/math-svg/themed-svg';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useIsWideWindow } from '@/hooks/use-window-class';

import { EnlargedDiagram } from './enlarged-diagram';

const BOARD_SCALE_RANGE = { minimum: 0, maximum: 1.3 };

interface StepDiagramProps {
  svg: string;
  description: string;
}

export function StepDiagram({ svg, description }: StepDiagramProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const isWide = useIsWideWindow();
  const [containerSize, handleLayout] = useLayoutSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { width } = getSvgSize(svg);
  const scale = getFittedScale(width, containerSize?.width ?? width, BOARD_SCALE_RANGE);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('diagram.title')}. ${description}`}
        accessibilityHint={t('diagram.enlarge')}
        onPress={() => setIsEnlarged(true)}
        onLayout={handleLayout}
        className={`mx-1 items-center justify-center active:opacity-70 ${isWide ? 'pt-6' : 'grow pt-1'}`}
      >
        <ThemedSvg svg={svg} scale={scale} />
      </Pressable>
      <Sheet isVisible={isEnlarged} title={t('diagram.title')} onClose={() => setIsEnlarged(false)}>
        <EnlargedDiagram svg={svg} />
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </Sheet>
    </>
  );
}
