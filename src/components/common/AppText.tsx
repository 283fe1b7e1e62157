import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { getTextStyle, type TextVariant } from '../../styles/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Only for text inside fixed geometry, such as a chart axis or a label on a photo. */
  maxFontScale?: number;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  maxFontScale = Infinity,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <Text
      // getTextStyle has already applied the system text size.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxFontScale)),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
