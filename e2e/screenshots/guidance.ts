import { captureState } from './support/captureState';

captureState('guidance', async ({ page, preview }) => {
  await preview.openApp();
  await page.getByRole('button', { name: /^Guidance/ }).click();
  await page.getByRole('button', { name: 'What to do tonight' }).click();
  await page.getByRole('button', { name: 'What to ask an inspector' }).click();
});
