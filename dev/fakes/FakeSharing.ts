import type { ShareContent, Sharing } from '../../src/types/services';

export class FakeSharing implements Sharing {
  shouldFail = false;
  readonly sharedContents: ShareContent[] = [];

  async shareContent(content: ShareContent): Promise<void> {
    if (this.shouldFail) throw new Error('FakeSharing.shouldFail is true');
    this.sharedContents.push(content);
  }
}
