import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Badge } from './Badge';
import { HEADER_MAX_FONT_SCALE } from './ScreenHeader';

export function PremiumBadge(): ReactElement {
  return (
    <Badge
      label="Premium"
      tone="solidAccent"
      icon={Sparkles}
      maxFontScale={HEADER_MAX_FONT_SCALE}
    />
  );
}
