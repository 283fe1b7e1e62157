import notifee, { AlarmType, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);
const PRESS = { type: EventType.PRESS, detail: {} };
const REMINDER = { id: 'reminder', title: 'Swarm season', body: 'Soon', fireAt: new Date(2e12) };

function subscribeToPress(notifications = createNativeNotifications()) {
  const listener = jest.fn();
  return { listener, unsubscribe: notifications.subscribeToPress(listener) };
}

const emitForegroundEvent = (event = PRESS) => library.onForegroundEvent.mock.lastCall![0](event);
const emitBackgroundEvent = (event = PRESS) => library.onBackgroundEvent.mock.lastCall![0](event);

beforeEach(() => library.getInitialNotification.mockResolvedValue(null));

test('schedules an inexact alarm under the given ID', async () => {
  await createNativeNotifications().schedule(REMINDER);

  expect(library.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'reminder', title: 'Swarm season', body: 'Soon' }),
    expect.objectContaining({
      timestamp: 2e12,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),
  );
});

test('creates the Android channel that the notification names', async () => {
  await createNativeNotifications().schedule(REMINDER);

  const [{ android }] = library.createTriggerNotification.mock.lastCall!;
  expect(library.createChannel.mock.lastCall![0].id).toBe(android!.channelId);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps authorizationStatus %i to %s', async (authorizationStatus, isGranted) => {
  const settings = await notifee.getNotificationSettings();
  library.requestPermission.mockResolvedValue({ ...settings, authorizationStatus });

  expect(await createNativeNotifications().permission.request()).toBe(isGranted);
});

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a press in the %s', async (_, emitEvent) => {
  const { listener } = subscribeToPress();

  await emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report a delivery as a press', () => {
  const { listener } = subscribeToPress();

  emitForegroundEvent({ type: EventType.DELIVERED, detail: {} });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app once when two paths deliver it', async () => {
  library.getInitialNotification.mockResolvedValue({ notification: {}, pressAction: { id: '' } });
  const notifications = createNativeNotifications();
  await emitBackgroundEvent();

  const { listener } = subscribeToPress(notifications);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat a reported press to a later subscriber', async () => {
  const notifications = createNativeNotifications();
  await emitBackgroundEvent();
  subscribeToPress(notifications).unsubscribe();

  const { listener } = subscribeToPress(notifications);

  expect(listener).not.toHaveBeenCalled();
});
