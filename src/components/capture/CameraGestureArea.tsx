import { useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii } from '../../styles/tokens';
import type { Point } from '../../types/geometry';

const RING_SIZE = 68;
const RING_VISIBLE_MS = 900;

function FocusRing({ x, y }: Point): ReactElement {
  const styles = useStyles();
  const opacity = useAnimatedTarget(0, {
    initialValue: 1,
    delayMs: RING_VISIBLE_MS,
    durationMs: durationsMs.navigation,
  });
  const position = { left: x - RING_SIZE / 2, top: y - RING_SIZE / 2 };
  return <Animated.View style={[styles.ring, position, { opacity }]} />;
}

type Props = { zoom: number; onZoom: (zoom: number) => void; onFocus: (point: Point) => void };

/** Covers the camera view: a pinch zooms, and a tap focuses. */
export function CameraGestureArea({ zoom, onZoom, onFocus }: Props): ReactElement {
  const styles = useStyles();
  const startZoomRef = useRef(zoom);
  const [lastTap, setLastTap] = useState<{ point: Point; index: number } | null>(null);

  const pinch = usePinchGesture({
    testID: 'camera-pinch',
    disableReanimated: true,
    onActivate: () => {
      startZoomRef.current = zoom;
    },
    onUpdate: ({ scale }) => onZoom(startZoomRef.current * scale),
  });
  const tap = useTapGesture({
    testID: 'camera-tap',
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      setLastTap({ point: { x, y }, index: (lastTap?.index ?? 0) + 1 });
      onFocus({ x, y });
    },
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={useCompetingGestures(pinch, tap)}>
        <View collapsable={false} style={styles.target} />
      </GestureDetector>
      {lastTap && <FocusRing key={lastTap.index} {...lastTap.point} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
    boxShadow: `0px 0px 0px 1px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
