import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii } from '../../styles/tokens';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type Props = ListRowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0, {
    durationMs: useReducedMotion() ? 0 : durationsMs.modelSwitch,
  });
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...content}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View
              style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
