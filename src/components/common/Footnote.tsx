import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { text: string; icon?: LucideIcon; isCentered?: boolean };

export function Footnote({ text, icon = Info, isCentered = false }: Props): ReactElement {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1, marginTop: -1 },
});
