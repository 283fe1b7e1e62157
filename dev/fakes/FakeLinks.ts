import type { Links } from '../../src/types/services';

export class FakeLinks implements Links {
  shouldFail = false;
  appSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    if (this.shouldFail) throw new Error(`FakeLinks.shouldFail is true: cannot open ${url}`);
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    if (this.shouldFail) throw new Error('FakeLinks.shouldFail is true: cannot open app settings');
    this.appSettingsOpenCount += 1;
  }
}
