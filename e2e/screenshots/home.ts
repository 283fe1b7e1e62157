import { captureState } from './support/captureState';

captureState('home-first-launch', ({ preview }) => preview.openApp());

captureState('home-premium', ({ preview }) => preview.openApp({ isPremium: true }));

captureState('app-error', async ({ page, preview }) => {
  // The first launch cannot store its install ID.
  await preview.openApp({ isStorageFull: true });
  await page.getByText('Something went wrong').waitFor();
});
