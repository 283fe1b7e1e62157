/** The subscriber list behind each fake's `subscribeTo…` method. */
export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  get size(): number {
    return this.listeners.size;
  }

  /** Returns the unsubscribe function. */
  addListener(listener: (...values: Arguments) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  notifyListeners(...values: Arguments): void {
    this.listeners.forEach((listener) => listener(...values));
  }
}
