/** Runs at normal speed from the date that was last set, and follows Jest's fake timers. */
export class FakeClock {
  private offsetMs = 0;

  constructor(startDate: Date = new Date()) {
    this.setDate(startDate);
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setDate(date: Date): void {
    this.offsetMs = date.getTime() - Date.now();
  }
}
