import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import type { RestoreResult } from '../../helpers/billing/purchaseStore';
import type { Restore } from '../../helpers/billing/useRestore';
import type { Tone } from '../../styles/tones';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';

type Content = { icon: LucideIcon; tone: Tone; title: string; message: string };

const CONTENTS: Record<RestoreResult, Content> = {
  confirmed: {
    icon: Check,
    tone: 'success',
    title: 'Premium restored',
    message: 'Unlimited checks and your scan history are ready on this phone.',
  },
  nothing_to_restore: {
    icon: Store,
    tone: 'primary',
    title: 'Nothing to restore',
    message:
      'This store account has no active subscription. If you subscribed with another account, switch to it and try again.',
  },
  rejected: {
    icon: Store,
    tone: 'accent',
    title: 'That subscription isn’t active',
    message: 'It may have ended or been refunded. Your store settings show its status.',
  },
  unverified: {
    icon: ShieldCheck,
    tone: 'accent',
    title: 'Found, but not confirmed yet',
    message:
      'Your subscription is safe. We couldn’t confirm it just now, and will try again each time you open the app.',
  },
  store_unreachable: {
    icon: CloudOff,
    tone: 'danger',
    title: 'Couldn’t restore',
    message: 'We can’t reach your app store. Check your connection, then try again.',
  },
};

type Props = { restore: Restore };

export function RestoreSheet({ restore }: Props): ReactElement | null {
  const { result, isResultVisible, dismissResult } = restore;
  if (!result) return null;
  const { icon, tone, title, message } = CONTENTS[result];
  return (
    <Sheet
      isVisible={isResultVisible}
      title={title}
      onClose={dismissResult}
      illustration={<IconTile icon={icon} tone={tone} size={48} isRound />}
      actions={<Button label="OK" onPress={dismissResult} />}
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
