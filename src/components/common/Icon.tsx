import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { sizes } from '../../styles/tokens';

type Props = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = 2,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
