import type { Permission } from '../../src/types/services';

/** `undetermined` has not been requested yet, and a request grants it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export class FakePermission implements Permission {
  requestCount = 0;

  constructor(public status: PermissionStatus = 'granted') {}

  async isGranted(): Promise<boolean> {
    return this.status === 'granted';
  }

  async request(): Promise<boolean> {
    this.requestCount += 1;
    if (this.status === 'undetermined') this.status = 'granted';
    return this.isGranted();
  }
}
