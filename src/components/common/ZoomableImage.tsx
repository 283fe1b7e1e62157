import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { getFitScale } from '../../helpers/geometry/rectMath';
import { useZoomGestures } from '../../helpers/zoom/useZoomGestures';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii, sizes, spacing } from '../../styles/tokens';
import type { Rect, Size } from '../../types/geometry';
import type { LocalPhoto } from '../../types/photo';
import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';
import { Touchable } from './Touchable';

const BUTTON_ZOOM_FACTOR = 1.5;

/** Phones decode an image at its layout size, so a larger layout keeps detail for the zoom. */
const OVERSAMPLING_FACTOR = 2;

type ButtonProps = { icon: LucideIcon; label: string; isDisabled: boolean; onPress: () => void };

function ZoomButton({ icon, label, isDisabled, onPress }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <View style={isDisabled && styles.disabled}>
        <Icon icon={icon} color="onPhotoLabel" />
      </View>
    </Touchable>
  );
}

type Props = {
  photo: LocalPhoto;
  viewSize: Size;
  /** In pixels of `photo`, by default all of it. Read at mount. */
  initialRect?: Rect;
  /** Relative to the size at which the whole photo fits. */
  maxZoom?: number;
  /** Called after each gesture, in pixels of `photo`. */
  onVisibleRectChange?: (rect: Rect) => void;
  /** Laid over the photo, whose displayed size before zooming is `imageSize`, and zoomed with it. */
  renderOverlay?: (imageSize: Size) => ReactNode;
};

/** A photo that the user can pinch, drag, double tap, or zoom with buttons. */
export function ZoomableImage({
  photo,
  viewSize,
  initialRect = { x: 0, y: 0, width: photo.width, height: photo.height },
  maxZoom = 6,
  onVisibleRectChange,
  renderOverlay,
}: Props): ReactElement {
  const styles = useStyles();
  const { gesture, transformStyle, zoom, zoomBy } = useZoomGestures({
    layout: { imageSize: photo, viewSize, maxZoom },
    initialRect,
    durationMs: useReducedMotion() ? 0 : durationsMs.photoBox,
    onVisibleRectChange,
  });
  const fitScale = getFitScale(photo, viewSize);
  const imageSize = { width: photo.width * fitScale, height: photo.height * fitScale };
  const oversampledStyle = {
    width: imageSize.width * OVERSAMPLING_FACTOR,
    height: imageSize.height * OVERSAMPLING_FACTOR,
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  };

  return (
    <View style={viewSize}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.view, viewSize]}>
          <Animated.View style={[imageSize, transformStyle]}>
            <PhotoImage uri={photo.uri} style={[styles.photo, oversampledStyle]} />
            {renderOverlay?.(imageSize)}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <ZoomButton
          icon={Minus}
          label="Zoom out"
          isDisabled={zoom <= 1}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <ZoomButton
          icon={Plus}
          label="Zoom in"
          isDisabled={zoom >= maxZoom}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.photoLabel,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
}));
