import { FREE_SCAN_LIMIT } from '../../src/types/entitlement';
import { pressButton } from '../support/pressButton';
import { completeScan } from '../support/scanSteps';
import { captureState } from './support/captureState';

captureState('home-first-launch', ({ preview }) => preview.openApp());

captureState('home-premium', ({ preview }) => preview.openApp({ isPremium: true }));

captureState('home-no-checks-left', async ({ page, preview }) => {
  await preview.openApp();
  for (let scanIndex = 0; scanIndex < FREE_SCAN_LIMIT; scanIndex++) {
    await completeScan(page);
    await pressButton(page, 'Done');
  }
});

captureState('app-error', async ({ page, preview }) => {
  // The first launch cannot store its install ID.
  await preview.openApp({ isStorageFull: true });
  await page.getByText('Something went wrong').waitFor();
});
