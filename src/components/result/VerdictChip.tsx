import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { VERDICT_LABELS } from '../../helpers/format/scanLabels';
import { useTheme } from '../../styles/theme';
import { durationsMs, radii, sizes, spacing } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import { MIN_REGULAR_WIDTH } from '../../styles/useIsNarrowForText';
import type { Verdict } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';

/** The verdict stays on one line. At its base size it already exceeds body text at 200%. */
const MAX_FONT_SCALE = 1.3;

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  const { colors } = useTheme();
  const isSmallPhone = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const isMotionReduced = useReducedMotion();
  const opacity = useAnimatedTarget(1, { durationMs: durationsMs.verdict, initialValue: 0 });
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  const { fill, content } = TONES[tone];
  return (
    <Animated.View
      style={[
        styles.chip,
        isSmallPhone && styles.compactChip,
        { backgroundColor: colors[fill], opacity },
        !isMotionReduced && { transform: [{ scale }] },
      ]}
    >
      <Icon icon={icon} color={content} size={isSmallPhone ? 26 : 30} strokeWidth={2.2} />
      <AppText
        variant="verdict"
        role="heading"
        color={content}
        maxFontScale={isSmallPhone ? 1 : MAX_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {VERDICT_LABELS[verdict]}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.verdictChip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xxl,
    paddingRight: 28,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compactChip: { gap: spacing.sm, paddingLeft: 14, paddingRight: spacing.lg },
  label: { flexShrink: 1 },
});
