import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SIGN_COUNT } from '../../helpers/checklist/signProgress';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

type Props = {
  checkedCount: number;
  /** Gives the width, the height and the gap between segments. */
  style: StyleProp<ViewStyle>;
};

/** Decorative: the text beside it gives the count. */
export function ProgressSegments({ checkedCount, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      {Array.from({ length: SIGN_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < checkedCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row' },
  segment: { flex: 1, borderRadius: radii.full, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
