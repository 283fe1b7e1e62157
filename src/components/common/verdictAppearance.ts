import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ColorName } from '../../styles/colors';
import type { Tone } from '../../styles/tones';
import type { Verdict } from '../../types/scan';

type VerdictAppearance = { icon: LucideIcon; tone: Tone; backdrop: ColorName };

/** A verdict always has a color, an icon and a word. */
export const VERDICT_APPEARANCES: Record<Verdict, VerdictAppearance> = {
  TERMITE: { icon: TriangleAlert, tone: 'solidDanger', backdrop: 'termiteContainer' },
  FLYING_ANT: { icon: CircleCheck, tone: 'solidSuccess', backdrop: 'antContainer' },
  NOT_SURE: { icon: CircleQuestionMark, tone: 'solidWarning', backdrop: 'notSureContainer' },
};
