import type { HapticEvent } from '../../src/types/services';

export class FakeHaptics {
  readonly playedEvents: HapticEvent[] = [];

  play(event: HapticEvent): void {
    this.playedEvents.push(event);
  }
}
