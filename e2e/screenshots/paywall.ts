import type { Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import { DEFAULT_ENTITLEMENT, FREE_SCAN_LIMIT } from '../../src/types/entitlement';
import { openHistory } from '../support/historySteps';
import { pressButton } from '../support/pressButton';
import type { PreviewDriver } from '../support/PreviewDriver';
import { completeScan } from '../support/scanSteps';
import { captureState } from './support/captureState';

type Context = { page: Page; preview: PreviewDriver };

const STALLED_STORE = { storeLatencyMs: 600_000 };

async function openPaywall(
  { page, preview }: Context,
  settings: Partial<PreviewSettings> = {},
): Promise<void> {
  const json = { ...DEFAULT_ENTITLEMENT, freeUsed: FREE_SCAN_LIMIT };
  await page.route('**/entitlement/*', (route) => route.fulfill({ json }));
  await preview.openApp(settings);
  await page.getByText('0 of 3 left').waitFor();
  await page.getByRole('button', { name: 'Check wings' }).click();
}

async function startPurchase(context: Context, settings: Partial<PreviewSettings>): Promise<void> {
  await openPaywall(context);
  const button = context.page.getByRole('button', { name: 'Start 7-day free trial' });
  await button.waitFor();
  await context.preview.updateSettings(settings);
  await button.click();
}

captureState('paywall-offer', openPaywall);

captureState('paywall-from-history', async ({ page, preview }) => {
  await preview.openApp();
  await openHistory(page);
  await pressButton(page, 'See Premium plans');
});

captureState('paywall-from-save', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);
  await pressButton(page, /^Save to history/);
});

captureState('paywall-from-retake', async ({ page, preview }) => {
  await preview.openApp({ modelBCall: 'ant' });
  for (let index = 0; index < FREE_SCAN_LIMIT; index += 1) {
    if (index > 0) await pressButton(page, 'Done');
    await completeScan(page);
  }
  await pressButton(page, 'Retake photo');
});

captureState('paywall-no-trial', (context) => openPaywall(context, { isTrialEligible: false }));

captureState('paywall-loading', (context) => openPaywall(context, STALLED_STORE));

captureState('paywall-store-unreachable', (context) =>
  openPaywall(context, { isStoreUnreachable: true }),
);

captureState('paywall-purchasing', (context) => startPurchase(context, STALLED_STORE));

for (const purchaseOutcome of ['purchased', 'pending', 'cancelled', 'refused'] as const) {
  captureState(`paywall-${purchaseOutcome}`, (context) =>
    startPurchase(context, { purchaseOutcome }),
  );
}

captureState('paywall-unverified', async (context) => {
  await context.page.route('**/receipt', (route) => route.abort());
  await startPurchase(context, {});
});

captureState('paywall-nothing-to-restore', async (context) => {
  await openPaywall(context);
  await context.page.getByRole('button', { name: 'Restore' }).click();
});

captureState('paywall-settings-subscriber', async ({ page, preview }) => {
  await preview.openApp({ isPremium: true });
  await page.getByRole('button', { name: 'Settings' }).click();
});
