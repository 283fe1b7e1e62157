import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props): ReactElement {
  const styles = useCardStyles();
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

/** A card without padding that draws a divider between its children. */
export function RowGroup({ children, style }: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** `surface` gives a pressable card the same look. */
export const useCardStyles = createThemedStyles(({ colors }) => ({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
