import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { Tone } from '../../styles/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export type ListRowContent = {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
};

type Props = ListRowContent & {
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A row of a `RowGroup`. With large text it drops its decoration to leave room for the words. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
