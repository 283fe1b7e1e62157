import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bug from 'lucide-react-native/icons/bug';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Expand from 'lucide-react-native/icons/expand';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Shrink from 'lucide-react-native/icons/shrink';
import Split from 'lucide-react-native/icons/split';
import type { ReasonCode } from '../../types/scan';

export const REASON_ICONS: Record<ReasonCode, LucideIcon> = {
  model_failed: CloudOff,
  reference_missing: Ruler,
  insufficient_wing_count: Feather,
  length_mismatch: EqualNot,
  length_below_minimum: Shrink,
  length_above_maximum: Expand,
  unsupported_subject: Bug,
  feature_conflict: ArrowLeftRight,
  insufficient_features: EyeOff,
  model_unsure: Scale,
  call_mismatch: Split,
};
