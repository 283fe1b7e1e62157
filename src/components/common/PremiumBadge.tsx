import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Badge } from './Badge';

/** For headers, where it has no room to grow with the text size. */
export function PremiumBadge(): ReactElement {
  return <Badge label="Premium" tone="solidAccent" icon={Sparkles} maxFontScale={1} />;
}
