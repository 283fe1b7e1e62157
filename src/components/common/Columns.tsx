import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

type Props = { children: ReactNode; gap?: number };

/** Lays its children out in equal columns, and stacks them when the text is large. */
export function Columns({ children, gap = spacing.md }: Props): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[{ gap }, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } });
