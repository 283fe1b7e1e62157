import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import type { ImageSourcePropType } from 'react-native';
import blisteredPaint from '../../../assets/illustrations/sign-blistered-paint.png';
import frass from '../../../assets/illustrations/sign-frass.png';
import hollowWood from '../../../assets/illustrations/sign-hollow-wood.png';
import mudTubes from '../../../assets/illustrations/sign-mud-tubes.png';
import shedWings from '../../../assets/illustrations/sign-shed-wings.png';
import type { Tone } from '../../styles/tones';
import type { Sign, SignStatus } from '../../types/checklist';

export const SIGN_ILLUSTRATIONS: Record<Sign, ImageSourcePropType> = {
  mud_tubes: mudTubes,
  frass,
  blistered_paint: blisteredPaint,
  hollow_wood: hollowWood,
  shed_wings: shedWings,
};

/** Each color extends the top edge of the sign's illustration behind the status bar. */
export const SIGN_STATUS_BARS: Record<Sign, { color: string; isDark: boolean }> = {
  mud_tubes: { color: '#245661', isDark: true },
  frass: { color: '#E7C890', isDark: false },
  blistered_paint: { color: '#B0C9B7', isDark: false },
  hollow_wood: { color: '#DBE9E5', isDark: false },
  shed_wings: { color: '#DDB06C', isDark: false },
};

/** "Not found" is not green, because it does not mean that the house is free of termites. */
export const STATUS_APPEARANCES: Record<SignStatus, { icon: LucideIcon; tone: Tone }> = {
  found: { icon: Flag, tone: 'danger' },
  not_found: { icon: Check, tone: 'primary' },
  unchecked: { icon: CircleDashed, tone: 'neutral' },
};
