import { expect, test } from './support/fixtures';

test('the preview shows the app and says that results are scripted', async ({ page }) => {
  await page.goto('/');

  await expect(page.frameLocator('iframe').getByText('Check insect')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Results are scripted');
});

test('a control keeps its value after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('switch', { name: 'Offline' }).check();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Offline' })).toBeChecked();
});

test('the Premium control grants Premium on the server', async ({ preview, request }) => {
  await preview.openApp();

  await preview.setPremium(true);

  const response = await request.get(`/api/entitlement/${await preview.getInstallId()}`);
  expect(await response.json()).toMatchObject({ isPremium: true });
});

test('switching the Premium control off ends Premium', async ({ preview, request }) => {
  await preview.openApp({ isPremium: true });

  await preview.setPremium(false);

  const response = await request.get(`/api/entitlement/${await preview.getInstallId()}`);
  expect(await response.json()).toMatchObject({ isPremium: false });
});
