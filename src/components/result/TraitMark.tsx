import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { Trait } from '../../types/feature';
import { Icon } from '../common/Icon';

export const TRAIT_APPEARANCES: Record<
  Trait,
  { icon: LucideIcon; color: ColorName; label: string }
> = {
  termite: { icon: Check, color: 'termite', label: 'Termite trait' },
  ant: { icon: X, color: 'ant', label: 'Ant trait' },
  unseen: { icon: Minus, color: 'textSecondary', label: 'Not seen' },
};

const MAX_SCALE = 1.5;

type Props = { trait: Trait; size?: number };

/** Never in a circle: a circled tick is the icon of the FLYING ANT verdict. */
export function TraitMark({ trait, size = 22 }: Props): ReactElement {
  const { icon, color } = TRAIT_APPEARANCES[trait];
  const scale = Math.min(useTheme().fontScale, MAX_SCALE);
  return (
    <Icon
      icon={icon}
      color={color}
      size={size * scale}
      strokeWidth={trait === 'unseen' ? 2 : 3.2}
    />
  );
}
