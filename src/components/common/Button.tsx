import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type Appearance = { content: ColorName; fill?: ColorName; outline?: ColorName };

const APPEARANCES = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', outline: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
  destructive: { content: 'onTermite', fill: 'termite' },
  text: { content: 'primary' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { content: 'textSecondary', fill: 'surfaceMuted' };

export type ButtonVariant = keyof typeof APPEARANCES;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Drawn after the label, for example a badge. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  accessory,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { content, fill, outline }: Appearance = isDisabled
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1.5, borderColor: colors[outline] },
        style,
      ]}
    >
      {isBusy ? <Spinner color={content} /> : icon && <Icon icon={icon} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={18} />}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.header,
  },
  textButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
