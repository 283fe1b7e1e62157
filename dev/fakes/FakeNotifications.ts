import type { AppServices, LocalNotification, Notifications } from '../../src/types/services';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';

export class FakeNotifications implements Notifications {
  shouldFail = false;
  scheduledNotifications: LocalNotification[] = [];

  private hasLaunchPress = false;
  private readonly listeners = new ListenerSet();

  constructor(
    private readonly clock: AppServices['clock'],
    readonly permission = new FakePermission('undetermined'),
  ) {}

  async schedule(notification: LocalNotification): Promise<void> {
    if (this.shouldFail) throw new Error('FakeNotifications.shouldFail is true');
    if (notification.fireAt <= this.clock.now()) {
      throw new Error(`fireAt ${notification.fireAt.toISOString()} is not in the future`);
    }
    this.removeNotification(notification.id);
    this.scheduledNotifications.push(notification);
  }

  async cancel(id: string): Promise<void> {
    this.removeNotification(id);
  }

  subscribeToPress(listener: () => void): () => void {
    if (this.hasLaunchPress) {
      this.hasLaunchPress = false;
      // The native adapter reads the launch press asynchronously.
      void Promise.resolve().then(listener);
    }
    return this.listeners.addListener(listener);
  }

  /** A press before the app subscribes counts as the press that launched it. */
  press(): void {
    this.hasLaunchPress = this.listeners.size === 0;
    this.listeners.notifyListeners();
  }

  /** Loses every scheduled notification, as a reboot or a force stop can. */
  dropSchedule(): void {
    this.scheduledNotifications = [];
  }

  private removeNotification(id: string): void {
    this.scheduledNotifications = this.scheduledNotifications.filter((item) => item.id !== id);
  }
}
