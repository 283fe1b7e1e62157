import type { Lifecycle } from '../../src/types/services';
import { ListenerSet } from './ListenerSet';

export class FakeLifecycle implements Lifecycle {
  private readonly listeners = new ListenerSet<[isForeground: boolean]>();

  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    return this.listeners.addListener(listener);
  }

  enterBackground(): void {
    this.listeners.notifyListeners(false);
  }

  enterForeground(): void {
    this.listeners.notifyListeners(true);
  }
}
