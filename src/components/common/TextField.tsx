import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { getTextStyle } from '../../styles/typography';
import { AppText } from './AppText';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Shown opposite the label, for example a character count. */
  hint?: string;
  error?: string | null;
};

export function TextField({ label, hint, error, style, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="label" color={error ? 'termite' : 'textSecondary'}>
            {hint}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        // getTextStyle has already applied the system text size.
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText variant="label" color="termite" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  input: {
    ...getTextStyle('body', fontScale),
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.termite },
}));
