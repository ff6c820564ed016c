import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getFittedScale, getSvgSize } from '@/components/math-svg/svg-markup';
import { ThemedSvg } from '@/components/math-svg/themed-svg';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ZoomableView } from '@/components/zoomable-view';
import { useLayoutSize } from '@/hooks/use-layout-size';

const BOARD_SCALE_RANGE = { minimum: 0, maximum: 1.3 };
const ENLARGED_HEIGHT_FRACTION = 0.55;

interface StepDiagramProps {
  svg: string;
  description: string;
}

export function StepDiagram({ svg, description }: StepDiagramProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const [containerSize, handleLayout] = useLayoutSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const enlargedHeight = useWindowDimensions().height * ENLARGED_HEIGHT_FRACTION;
  const size = getSvgSize(svg);
  const scale = getFittedScale(size.width, containerSize?.width ?? size.width, BOARD_SCALE_RANGE);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('diagram.title')}. ${description}`}
        accessibilityHint={t('diagram.enlarge')}
        onPress={() => setIsEnlarged(true)}
        onLayout={handleLayout}
        className="mx-3 items-center pt-2 active:opacity-70"
      >
        <ThemedSvg svg={svg} scale={scale} />
        <View className="absolute bottom-0 right-0">
          <Icon name="expand-outline" size={16} color="muted" />
        </View>
      </Pressable>
      <Sheet isVisible={isEnlarged} title={t('diagram.title')} onClose={() => setIsEnlarged(false)}>
        {/* On Android a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={{ height: enlargedHeight, marginHorizontal: -12 }}>
          <View className="flex-1 overflow-hidden rounded-board bg-surface">
            <ZoomableView contentSize={size}>
              {({ width }) => <ThemedSvg svg={svg} scale={width / size.width} />}
            </ZoomableView>
          </View>
        </GestureHandlerRootView>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </Sheet>
    </>
  );
}
