import { ListenerSet } from './ListenerSet';

export class FakeSplash {
  isVisible = true;
  private readonly listeners = new ListenerSet();

  async hide(): Promise<void> {
    this.isVisible = false;
    this.listeners.notifyListeners();
  }

  async waitUntilHidden(): Promise<void> {
    if (this.isVisible) await new Promise<void>((resolve) => this.listeners.addListener(resolve));
  }
}
