import { expect, test } from './support/fixtures';
import { completeScan } from './support/scanSteps';

test('a finished scan leaves only the upload file', async ({ page, preview }) => {
  await preview.openApp();

  await completeScan(page);

  expect((await preview.getRecords()).temporaryFileCount).toBe(1);
});
