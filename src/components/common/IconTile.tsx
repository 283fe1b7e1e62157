import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { TONES, type Tone } from '../../styles/tones';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radii.full : radii.tile,
        backgroundColor: colors[fill],
      }}
    >
      <Icon icon={icon} color={content} size={size / 2} />
    </View>
  );
}
