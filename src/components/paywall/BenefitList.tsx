import History from 'lucide-react-native/icons/history';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

const BENEFITS = [
  { icon: InfinityIcon, title: 'Unlimited checks', detail: 'For every insect or wing you find' },
  { icon: History, title: 'Your full scan history', detail: 'Save results to show an inspector' },
];

export function BenefitList(): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && <IconTile icon={icon} tone="accent" />}
          <View style={styles.text}>
            <AppText variant="headline">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
