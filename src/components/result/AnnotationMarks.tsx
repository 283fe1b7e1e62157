import type { ReactElement } from 'react';
import { View, type ImageStyle } from 'react-native';
import { getDistance } from '../../helpers/geometry/rectMath';
import type { Annotation } from '../../helpers/result/annotations';
import {
  BOX_RADIUS,
  type Leader,
  type PlacedAnnotation,
} from '../../helpers/result/placeAnnotations';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import type { Rect } from '../../types/geometry';
import { AppText } from '../common/AppText';

/** Labels sit in fixed slots. The table repeats them at the full text size. */
export const LABEL_MAX_FONT_SCALE = 1.2;

/** A dark line inside a light halo shows on any photo. */
const LINE_WIDTH = 2;
const HALO_WIDTH = 1;
const STROKE_WIDTH = LINE_WIDTH + 2 * HALO_WIDTH;

export function getRectStyle({ x, y, width, height }: Rect): ImageStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

type BoxProps = {
  rect: Rect;
  kind: Annotation['kind'];
  /** For an outline that would otherwise hide detail: in a pile of wings, or magnified. */
  isThin: boolean;
};

export function AnnotationBox({ rect, kind, isThin }: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="annotation-box" style={getRectStyle(rect)}>
      <View style={[styles.boxHalo, isThin && styles.thinHalo]} />
      <View
        style={[styles.boxLine, isThin && styles.thinLine, kind === 'unseen' && styles.dashed]}
      />
    </View>
  );
}

export function LeaderLine({ start, end }: Leader): ReactElement {
  const styles = useStyles();
  const length = getDistance(start, end);
  const rectStyle = getRectStyle({
    x: (start.x + end.x - length) / 2,
    y: (start.y + end.y - STROKE_WIDTH) / 2,
    width: length,
    height: STROKE_WIDTH,
  });
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad`;
  return (
    <View style={[styles.leaderHalo, rectStyle, { transform: [{ rotate }] }]}>
      <View style={styles.leaderLine} />
    </View>
  );
}

type LabelProps = { label: NonNullable<PlacedAnnotation['label']>; kind: Annotation['kind'] };

export function AnnotationLabel({ label, kind }: LabelProps): ReactElement {
  const styles = useStyles();
  const isReference = kind === 'reference';
  const textProps = {
    color: isReference ? 'photoLabel' : 'onPhotoLabel',
    maxFontScale: LABEL_MAX_FONT_SCALE,
    numberOfLines: 1,
  } as const;
  return (
    <View style={[styles.label, isReference && styles.referenceLabel, getRectStyle(label.rect)]}>
      <AppText variant="footnote" style={styles.labelTitle} {...textProps}>
        {label.title}
      </AppText>
      <AppText variant="label" style={styles.labelValue} {...textProps}>
        {label.value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxHalo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: BOX_RADIUS + HALO_WIDTH,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.onPhotoLabel,
  },
  boxLine: {
    position: 'absolute',
    inset: 0,
    borderRadius: BOX_RADIUS,
    borderWidth: LINE_WIDTH,
    borderColor: colors.photoLabel,
  },
  thinHalo: { inset: -HALO_WIDTH / 2, borderWidth: STROKE_WIDTH / 2 },
  thinLine: { borderWidth: LINE_WIDTH / 2 },
  dashed: { borderStyle: 'dashed' },
  leaderHalo: { justifyContent: 'center', backgroundColor: colors.onPhotoLabel },
  leaderLine: { height: LINE_WIDTH, backgroundColor: colors.photoLabel },
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: HALO_WIDTH,
    borderColor: colors.onPhotoLabel,
    backgroundColor: colors.photoLabel,
  },
  referenceLabel: { backgroundColor: colors.onPhotoLabel },
  labelTitle: { opacity: 0.8 },
  labelValue: { marginTop: -2 },
}));
