import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { getFramingGuides } from '../../helpers/capture/framingGuides';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';

const LABEL_SLOT = { width: 160, height: 40 };
const LABEL_MAX_FONT_SCALE = 1.15;

type Props = { setup: ScanSetup; side: number };

/** Marks where the subject and the reference belong in a frame of size `side`. */
export function FramingGuides({ setup, side }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const guides = getFramingGuides(setup);
  const pointsPerPercent = side / 100;

  function renderShapes(dashArray?: number[]): ReactElement[] {
    return guides.map(({ label, outline: { radius, ...rect }, labelCenter, anchor }) => (
      <Fragment key={label}>
        <Rect {...rect} rx={radius} strokeDasharray={dashArray} />
        <Line x1={labelCenter.x} y1={labelCenter.y} x2={anchor.x} y2={anchor.y} />
      </Fragment>
    ));
  }

  return (
    <>
      {/* A light line on a dark one stays visible on any surface. */}
      <Svg width={side} height={side} viewBox="0 0 100 100">
        <G fill="none" stroke={colors.photoLabel} strokeOpacity={0.7} strokeWidth={0.9}>
          {renderShapes()}
        </G>
        <G fill="none" stroke={colors.onPhotoLabel} strokeWidth={0.42}>
          {renderShapes([1.6, 1.3])}
        </G>
      </Svg>
      {guides.map(({ label, labelCenter }) => (
        <View
          key={label}
          style={[
            styles.labelSlot,
            {
              left: labelCenter.x * pointsPerPercent - LABEL_SLOT.width / 2,
              top: labelCenter.y * pointsPerPercent - LABEL_SLOT.height / 2,
            },
          ]}
        >
          <View style={styles.label}>
            <AppText variant="label" color="onPhotoLabel" maxFontScale={LABEL_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labelSlot: {
    ...LABEL_SLOT,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.photoLabel,
  },
}));
