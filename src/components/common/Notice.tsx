import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  message: string;
  title?: string;
  /** A danger notice is an error, and is announced. */
  tone?: 'primary' | 'accent' | 'danger' | 'success';
  icon?: LucideIcon;
};

export function Notice({ message, title, tone = 'primary', icon }: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { fill, content } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      {!isLargeText && <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={content} />}
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
