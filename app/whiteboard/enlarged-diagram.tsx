import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getSvgSize } from '@/components/math-svg/svg-markup';
import { ThemedSvg } from '@/components/math-svg/themed-svg';
import { Button } from '@/components/ui/button';
import { useLayoutSize } from '@/hooks/use-layout-size';

const MAX_FITTED_SCALE = 2;
const ZOOM_FACTOR = 1.7;

/** The whole diagram at the sheet's width. Zoomed in, it scrolls sideways. */
export function EnlargedDiagram({ svg }: { svg: string }): ReactElement {
  const { t } = useTranslation('whiteboard');
  const [viewportSize, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const { width } = getSvgSize(svg);
  const fittedScale = Math.min((viewportSize?.width ?? width) / width, MAX_FITTED_SCALE);

  return (
    <View className="-mx-3 rounded-board bg-surface px-2">
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={handleLayout}
        contentContainerClassName="grow justify-center pb-2 pt-8"
      >
        <ThemedSvg svg={svg} scale={fittedScale * (isZoomed ? ZOOM_FACTOR : 1)} />
      </ScrollView>
      <Button
        variant="plain"
        size="small"
        icon={isZoomed ? 'contract' : 'expand'}
        label={t(isZoomed ? 'diagram.zoomOut' : 'diagram.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );
}
