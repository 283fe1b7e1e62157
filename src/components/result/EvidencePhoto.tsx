import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { computeEvidenceLayout } from '../../helpers/result/evidenceLayout';
import type { ModelName } from '../../helpers/result/modelReadings';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, SCREEN_MARGIN } from '../../styles/tokens';
import type { Scan } from '../../types/scan';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AnnotationLayer } from './AnnotationLayer';
import { getRectStyle, LABEL_MAX_FONT_SCALE } from './AnnotationMarks';

const BACKDROP_BLUR_RADIUS = 24;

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
  const { frame, imageRect, layers, zoomIconRect } = useMemo(
    () => computeEvidenceLayout(scan, frameWidth, labelScale),
    [scan, frameWidth, labelScale],
  );
  return (
    <Touchable
      label="View photo full screen"
      onPress={onPress}
      style={[styles.frame, { height: frame.height }]}
    >
      {/* Shows where the photo cannot fill the frame without a label on the subject. */}
      <Image source={{ uri }} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <View style={getRectStyle(imageRect)}>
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
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
  zoomIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
