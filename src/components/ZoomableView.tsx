import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_TIMING } from '../theme/metrics';
import {
  clampZoom,
  NO_ZOOM,
  scaleZoom,
  type Size,
} from '../utils/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  readonly children: ReactNode;
  readonly contentAspectRatio: number;
  /** The zoom resets when this becomes false. */
  readonly isActive: boolean;
}

/**
 * Pinch and double-tap zoom. Its pan is enabled only while zoomed, and then
 * activates before an enclosing pager or scroll view can.
 */
export function ZoomableView({
  children,
  contentAspectRatio,
  isActive,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    if (!isActive) {
      zoom.set({ ...NO_ZOOM });
      setIsZoomed(false);
    }
  }, [isActive, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      const scaled = scaleZoom(zoom.get(), scaleChange, focalPoint, viewport);
      zoom.set(clampZoom(scaled, viewport, contentAspectRatio));
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, zoom.get().scale > 1);
    },
  });

  const pan = usePanGesture({
    enabled: isZoomed,
    minDistance: 4,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(clampZoom(moved, viewport, contentAspectRatio));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const scaled = isZoomed
        ? NO_ZOOM
        : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      const target = clampZoom(scaled, viewport, contentAspectRatio);
      zoom.set(withTiming({ ...target }, ANIMATION_TIMING));
      scheduleOnRN(setIsZoomed, !isZoomed);
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
