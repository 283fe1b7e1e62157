import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated, useAnimatedValue, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { Point, Rect } from '../../types/geometry';
import {
  clampViewport,
  fitViewport,
  getTranslation,
  getVisibleRect,
  panViewport,
  zoomViewport,
  type Viewport,
  type ZoomLayout,
} from './viewport';

const DOUBLE_TAP_FACTOR = 2.5;
const TAP_MAX_DISTANCE = 16;

type Options = {
  layout: ZoomLayout;
  initialRect: Rect;
  /** Of the animation after a double tap or `zoomBy`. */
  durationMs: number;
  onVisibleRectChange?: (rect: Rect) => void;
};

type ZoomGestures = {
  gesture: ComposedGesture;
  /** For the image, laid out at the size that fits and centered in the view. */
  transformStyle: Animated.WithAnimatedValue<ViewStyle>;
  /** The zoom at the end of the last gesture. */
  zoom: number;
  zoomBy: (factor: number) => void;
};

export function useZoomGestures(options: Options): ZoomGestures {
  const { layout, initialRect, durationMs, onVisibleRectChange } = options;
  const [settledViewport, setSettledViewport] = useState(() => fitViewport(initialRect, layout));
  // A gesture updates the ref and the animated values on every frame, without a render.
  const viewportRef = useRef(settledViewport);
  const scale = useAnimatedValue(settledViewport.zoom);
  const translateX = useAnimatedValue(getTranslation(settledViewport, layout).x);
  const translateY = useAnimatedValue(getTranslation(settledViewport, layout).y);

  function showViewport(viewport: Viewport, duration = 0): void {
    viewportRef.current = viewport;
    const { x, y } = getTranslation(viewport, layout);
    const moveValue = (value: Animated.Value, toValue: number): void => {
      if (duration === 0) value.setValue(toValue);
      else Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
    };
    moveValue(scale, viewport.zoom);
    moveValue(translateX, x);
    moveValue(translateY, y);
  }

  function settleViewport(): void {
    setSettledViewport(viewportRef.current);
    onVisibleRectChange?.(getVisibleRect(viewportRef.current, layout));
  }

  function animateZoom(factor: number, focalPoint: Point): void {
    showViewport(zoomViewport(viewportRef.current, factor, focalPoint, layout), durationMs);
    settleViewport();
  }

  const { width, height } = layout.viewSize;
  const applyLayout = useEffectEvent(() =>
    showViewport(clampViewport(viewportRef.current, layout)),
  );
  useLayoutEffect(() => applyLayout(), [width, height]);

  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      showViewport(zoomViewport(viewportRef.current, scaleChange, { x, y }, layout)),
    onDeactivate: settleViewport,
  });
  const pan = usePanGesture({
    testID: 'photo-pan',
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX: x, changeY: y }) =>
      showViewport(panViewport(viewportRef.current, { x, y }, layout)),
    onDeactivate: settleViewport,
  });
  const doubleTap = useTapGesture({
    testID: 'photo-double-tap',
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const { zoom } = viewportRef.current;
      const isZoomedIn = zoom >= Math.min(DOUBLE_TAP_FACTOR, layout.maxZoom);
      animateZoom(isZoomedIn ? 1 / zoom : DOUBLE_TAP_FACTOR, { x, y });
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transformStyle: { transform: [{ translateX }, { translateY }, { scale }] },
    zoom: settledViewport.zoom,
    zoomBy: (factor) => animateZoom(factor, { x: width / 2, y: height / 2 }),
  };
}
