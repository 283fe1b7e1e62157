import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { buildRect, getBoundingRect, padRect } from '../../helpers/geometry/rectMath';
import { computeEvidenceLayout } from '../../helpers/result/evidenceLayout';
import type { ModelName } from '../../helpers/result/modelReadings';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, SCREEN_MARGIN } from '../../styles/tokens';
import type { Rect, Size } from '../../types/geometry';
import type { Scan } from '../../types/scan';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AnnotationLayer } from './AnnotationLayer';
import { getRectStyle, LABEL_MAX_FONT_SCALE } from './AnnotationMarks';

const BACKDROP_BLUR_RADIUS = 16;

/** The photo stretched over the frame, so that the colors on both sides of its edge match. */
function getBackdropRect(imageRect: Rect, frame: Size): Rect {
  const paddedFrame = padRect(buildRect(frame), 2 * BACKDROP_BLUR_RADIUS);
  return getBoundingRect([imageRect, paddedFrame]) ?? paddedFrame;
}

type Props = {
  scan: Scan;
  uri: string;
  modelName: ModelName | undefined;
  onPress: () => void;
  onError: () => void;
};

/** The photo, zoomed to the evidence, with the marks of `modelName`. */
export function EvidencePhoto({ scan, uri, modelName, onPress, onError }: Props): ReactElement {
  const styles = useStyles();
  const frameWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const labelScale = Math.min(useTheme().fontScale, LABEL_MAX_FONT_SCALE);
  const { frame, imageRect, isImageInset, layers, zoomIconRect } = useMemo(
    () => computeEvidenceLayout(scan, frameWidth, labelScale),
    [scan, frameWidth, labelScale],
  );
  return (
    <Touchable
      label="View photo full screen"
      onPress={onPress}
      style={[styles.frame, { height: frame.height }]}
    >
      {/* Hides a narrow strip beside the photo. In a wide one, the blur would look like a smudge. */}
      {!isImageInset && (
        <Image
          source={{ uri }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          resizeMode="stretch"
          style={getRectStyle(getBackdropRect(imageRect, frame))}
        />
      )}
      <View style={[getRectStyle(imageRect), isImageInset && styles.insetImage]}>
        <Image
          testID="evidence-photo"
          source={{ uri }}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {layers.map(({ name, annotations }) => (
        <AnnotationLayer key={name} annotations={annotations} isVisible={name === modelName} />
      ))}
      {zoomIconRect && (
        <View style={[styles.zoomIcon, getRectStyle(zoomIconRect)]}>
          <Icon icon={Maximize2} color="onPhotoLabel" size={14} strokeWidth={2.4} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  insetImage: { borderRadius: radii.thumbnail, overflow: 'hidden' },
  zoomIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
