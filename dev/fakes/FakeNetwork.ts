export class FakeNetwork {
  isOnline = true;

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }
}
