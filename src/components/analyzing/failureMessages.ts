import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ScanFailure } from '../../helpers/scan/submitScan';

export type FailureAction = 'retry' | 'retake' | 'upgrade' | 'open_guidance';

type FailureMessage = { icon: LucideIcon; title: string; detail: string; action: FailureAction };

const SERVER_ERROR: FailureMessage = {
  icon: ServerCrash,
  title: 'Something went wrong on our side',
  detail: 'It isn’t your photo. Try again in a moment.',
  action: 'retry',
};

const FAILURE_MESSAGES: Record<ScanFailure, FailureMessage> = {
  offline: {
    icon: WifiOff,
    title: 'No connection — nothing was used',
    detail: 'Your photo is still here. Try again when you’re back online.',
    action: 'retry',
  },
  network_error: {
    icon: CloudOff,
    title: 'Couldn’t reach Swarmlens',
    detail: 'The connection failed before an answer arrived. Check your signal and try again.',
    action: 'retry',
  },
  timeout: {
    icon: TimerOff,
    title: 'That took too long',
    detail: 'No answer came within 30 seconds. Your photo is still here.',
    action: 'retry',
  },
  request_timeout: {
    icon: TimerOff,
    title: 'The upload was too slow',
    detail: 'Your photo didn’t arrive in time. Try Wi-Fi or a stronger signal.',
    action: 'retry',
  },
  cancelled: {
    icon: CirclePause,
    title: 'Check canceled',
    detail: 'Your photo is still here if you want to try again.',
    action: 'retry',
  },
  quota_exhausted: {
    icon: Sparkles,
    title: 'No free checks left',
    detail: 'Premium has unlimited checks. Your photo will wait here.',
    action: 'upgrade',
  },
  rate_limited: {
    icon: Hourglass,
    title: 'Too many checks at once',
    detail: 'A lot of checks just came from your network. Wait a minute, then try again.',
    action: 'retry',
  },
  capacity_exceeded: {
    icon: Hourglass,
    title: 'We’re busy right now',
    detail: 'Many people are checking photos. Try again in a few seconds.',
    action: 'retry',
  },
  daily_limit_exceeded: {
    icon: CalendarClock,
    title: 'Free checks are paused for today',
    detail: 'We’ve reached our daily limit. Seal your sample in a bag and try again tomorrow.',
    action: 'open_guidance',
  },
  models_unavailable: {
    icon: CloudOff,
    title: 'Neither model answered',
    detail: 'Both are unavailable right now. Try again in a few minutes.',
    action: 'retry',
  },
  payload_too_large: {
    icon: ImageOff,
    title: 'That photo is too large',
    detail: 'The limit is 4 MB. Take a new one with the camera.',
    action: 'retake',
  },
  unsupported_image_format: {
    icon: ImageOff,
    title: 'We can’t read that format',
    detail: 'The photo didn’t convert to JPEG. Take a new one with the camera.',
    action: 'retake',
  },
  invalid_image: {
    icon: ImageOff,
    title: 'That photo is damaged',
    detail: 'We couldn’t open the file. Take a new one with the camera.',
    action: 'retake',
  },
  invalid_request: {
    icon: ServerCrash,
    title: 'We couldn’t accept this check',
    detail: 'Part of it was missing. Try again, and update Swarmlens if it keeps happening.',
    action: 'retry',
  },
  not_found: {
    icon: ServerCrash,
    title: 'The check service wasn’t found',
    detail: 'This version of Swarmlens may be out of date. Update it, then try again.',
    action: 'retry',
  },
  internal_error: SERVER_ERROR,
  // Only other routes return these codes.
  zip_not_found: SERVER_ERROR,
  invalid_receipt: SERVER_ERROR,
  store_unavailable: SERVER_ERROR,
};

const QUOTA_RESTORED: FailureMessage = {
  icon: Sparkles,
  title: 'Ready when you are',
  detail: 'You can check this photo now.',
  action: 'retry',
};

export function getFailureMessage(
  failure: ScanFailure,
  { canScan, isCostUnknown }: { canScan: boolean; isCostUnknown: boolean },
): FailureMessage {
  if (failure === 'quota_exhausted' && canScan) return QUOTA_RESTORED;
  const message = FAILURE_MESSAGES[failure];
  // An earlier attempt may have been counted, so "nothing was used" could be false.
  return failure === 'offline' && isCostUnknown ? { ...message, title: 'No connection' } : message;
}
