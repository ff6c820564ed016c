import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/use-layout-size';

import type { Size } from '@/components/math-svg/svg-markup';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

interface ZoomableViewProps {
  /** The content's natural size. Only its aspect ratio affects the layout. */
  contentSize: Size;
  /** Receives the size at which the content fits the view. */
  children: (fittedSize: Size) => ReactNode;
}

/** Fills its parent, and zooms its content by pinch or double tap. */
export function ZoomableView({ contentSize, children }: ZoomableViewProps): ReactElement {
  const [viewSize, handleLayout] = useLayoutSize();
  const { width: viewWidth = 0, height: viewHeight = 0 } = viewSize ?? {};
  const fitScale = Math.min(viewWidth / contentSize.width, viewHeight / contentSize.height);
  const width = contentSize.width * fitScale;
  const height = contentSize.height * fitScale;
  const transform = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Multiplies the zoom by `factor` about a point of the view, and then pans by `shift`. */
  function getNextTransform(
    factor: number,
    point: { x: number; y: number },
    shift = { x: 0, y: 0 },
  ): { zoom: number; x: number; y: number } {
    'worklet';
    const previous = transform.get();
    const zoom = clamp(previous.zoom * factor, 1, MAX_ZOOM);
    const growth = zoom / previous.zoom - 1;
    const maxX = Math.max(0, (width * zoom - viewWidth) / 2);
    const maxY = Math.max(0, (height * zoom - viewHeight) / 2);
    const x = previous.x + shift.x - (point.x - viewWidth / 2 - previous.x) * growth;
    const y = previous.y + shift.y - (point.y - viewHeight / 2 - previous.y) * growth;
    return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getNextTransform(scaleChange, { x: focalX, y: focalY }));
  });
  const pan = Gesture.Pan().onChange(({ x, y, changeX, changeY }) => {
    transform.set(getNextTransform(1, { x, y }, { x: changeX, y: changeY }));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const factor = transform.get().zoom > 1 ? 1 / MAX_ZOOM : DOUBLE_TAP_ZOOM;
      transform.set(withTiming(getNextTransform(factor, { x, y })));
    });
  const contentStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 items-center justify-center"
        onLayout={handleLayout}
      >
        {viewSize && (
          <Animated.View style={[{ position: 'absolute', width, height }, contentStyle]}>
            {children({ width, height })}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
