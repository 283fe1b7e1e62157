import type { Page } from '@playwright/test';
import { buildSavedScan, buildScanItems } from '../../dev/testing/historyBuilders';
import type { SavedScan } from '../../src/types/scan';
import { getScanRows, openHistory, seedScans, swipeLeft } from '../support/historySteps';
import type { PreviewDriver } from '../support/PreviewDriver';
import { captureState } from './support/captureState';

type Context = { page: Page; preview: PreviewDriver };

const SCANS_BY_SAMPLE: Record<string, Partial<SavedScan>> = {
  'whole-termite.jpg': { createdAt: '2027-03-12T15:41:00Z', estLengthMm: 13 },
  'blurry-insect.jpg': {
    createdAt: '2027-03-12T15:36:00Z',
    verdict: 'NOT_SURE',
    estLengthMm: null,
  },
  'drawn-termite-three-wings.jpg': {
    createdAt: '2027-03-10T00:20:00Z',
    mode: 'wings',
    estLengthMm: 9.4,
  },
  'drawn-ant-three-wings.jpg': {
    createdAt: '2026-09-17T13:05:00Z',
    mode: 'wings',
    verdict: 'FLYING_ANT',
    estLengthMm: 9,
  },
  'whole-ant.jpg': { createdAt: '2026-09-03T00:48:00Z', verdict: 'FLYING_ANT' },
};

async function seedSampleScans(preview: PreviewDriver): Promise<void> {
  for (const [sampleFile, scan] of Object.entries(SCANS_BY_SAMPLE)) {
    await seedScans(preview, [buildSavedScan(scan)], sampleFile);
  }
}

async function showHistory(
  { page, preview }: Context,
  options: Parameters<PreviewDriver['openApp']>[0],
): Promise<void> {
  await preview.openApp({ date: '2027-03-12T10:00', ...options });
  await openHistory(page);
}

function showFullHistory(context: Context): Promise<void> {
  return showHistory(context, {
    isPremium: true,
    beforeLaunch: () => seedSampleScans(context.preview),
  });
}

captureState('history-teaser', (context) => showHistory(context, {}));

captureState('history-lapsed', (context) =>
  showHistory(context, { beforeLaunch: () => seedSampleScans(context.preview) }),
);

captureState('history-empty', (context) => showHistory(context, { isPremium: true }));

captureState('history-full', showFullHistory);

captureState('history-swiped', async ({ page, preview }) => {
  await showFullHistory({ page, preview });
  await swipeLeft(page, getScanRows(page).nth(1));
});

captureState('history-damaged', (context) =>
  showHistory(context, {
    isPremium: true,
    beforeLaunch: () =>
      context.preview.seedStorageItems({
        ...buildScanItems([buildSavedScan()]),
        'scan:corrupt': '{',
      }),
  }),
);

for (const readOutcome of ['loading', 'failed']) {
  captureState(`history-${readOutcome}`, async ({ page, preview }) => {
    // Makes each IndexedDB read of a scan record stall or throw.
    await page.addInitScript((outcome) => {
      // eslint-disable-next-line @typescript-eslint/unbound-method -- called with `this` below
      const readItem = IDBObjectStore.prototype.get;
      IDBObjectStore.prototype.get = function (key) {
        if (typeof key !== 'string' || !key.startsWith('scan:')) return readItem.call(this, key);
        if (outcome === 'failed') throw new Error(`cannot read ${key}`);
        return {} as IDBRequest;
      };
    }, readOutcome);
    await showHistory(
      { page, preview },
      { isPremium: true, beforeLaunch: () => seedSampleScans(preview) },
    );
  });
}
