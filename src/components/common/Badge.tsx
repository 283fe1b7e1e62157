import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { TONES, type Tone } from '../../styles/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone, icon, maxFontScale, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon icon={icon} color={content} size={14} strokeWidth={2.4} />}
      <AppText variant="label" color={content} maxFontScale={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.photo,
  },
  label: { flexShrink: 1 },
});
