export class FakeSplash {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
