import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { VERDICT_LABELS } from '../../helpers/format/scanLabels';
import { useIsNarrow } from '../../helpers/result/useIsNarrow';
import { useTheme } from '../../styles/theme';
import { durationsMs, radii, sizes, spacing } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import type { Verdict } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';

/** The longest word must fit on the narrowest phone. */
const MAX_FONT_SCALE = 1.4;

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isMotionReduced = useReducedMotion();
  const opacity = useAnimatedTarget(1, { durationMs: durationsMs.verdict, initialValue: 0 });
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  const { fill, content } = TONES[tone];
  return (
    <Animated.View
      style={[
        styles.chip,
        isNarrow && styles.narrowChip,
        { backgroundColor: colors[fill], opacity },
        !isMotionReduced && { transform: [{ scale }] },
      ]}
    >
      <Icon icon={icon} color={content} size={30} strokeWidth={2.2} />
      <AppText
        variant="verdict"
        role="heading"
        color={content}
        maxFontScale={MAX_FONT_SCALE}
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
    paddingRight: spacing.xxxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  narrowChip: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xl },
  label: { flexShrink: 1 },
});
