import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws the icon alone, without the disc. */
  isPlain?: boolean;
  color?: ColorName;
};

export function IconButton({ icon, label, onPress, isPlain = false, color }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.target, !isPlain && styles.disc]}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
