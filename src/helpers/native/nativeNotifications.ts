import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification, Notifications } from '../../types/services';

const ANDROID_CHANNEL = { id: 'swarm-reminders', name: 'Swarm season reminders' };
const ANDROID_ICON = { smallIcon: 'ic_notification', color: '#0F3F4A' };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleNotification({ id, title, body, fireAt }: LocalNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.createTriggerNotification(
    { id, title, body, android: { channelId: ANDROID_CHANNEL.id, ...ANDROID_ICON } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call once, from an entry point: the background handler must exist before any component. */
export function createNativeNotifications(): Notifications {
  const pressListeners = new Set<() => void>();
  let hasPendingPress = false;

  function reportPress(): void {
    hasPendingPress = pressListeners.size === 0;
    pressListeners.forEach((listener) => listener());
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) reportPress();
  }

  // A press arrives through one of three paths, depending on the platform and the app's state.
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  void notifee.getInitialNotification().then((initialNotification) => {
    if (initialNotification) reportPress();
  });

  return {
    permission: {
      isGranted: async () => isAuthorized(await notifee.getNotificationSettings()),
      request: async () => isAuthorized(await notifee.requestPermission()),
    },
    schedule: scheduleNotification,
    cancel: (id) => notifee.cancelNotification(id),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      if (hasPendingPress) reportPress();
      return () => pressListeners.delete(listener);
    },
  };
}
