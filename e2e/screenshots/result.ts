import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Region } from 'sharp';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import manifest from '../../dev/samples/manifest.json';
import { buildSavedScan, buildScanItems } from '../../dev/testing/historyBuilders';
import { buildSampleScans } from '../../dev/testing/resultBuilders';
import {
  photoObservationSchema,
  type PhotoObservation,
} from '../../server/vision/photoObservation';
import type { SavedScan, ScanMode } from '../../src/types/scan';
import { getScanRows, openHistory, seedScans } from '../support/historySteps';
import { pressButton } from '../support/pressButton';
import type { PreviewDriver } from '../support/PreviewDriver';
import { completeScan, openCamera, pickPhoto, sendPhoto } from '../support/scanSteps';
import { captureState } from './support/captureState';

type Fixtures = { page: Page; preview: PreviewDriver };
type Settings = Partial<PreviewSettings> & { isPremium?: boolean };

const TERMITE_FILE = 'whole-termite.jpg';
const TERMITE_ENTRY = manifest.find(({ file }) => file === TERMITE_FILE);
const TERMITE_IMAGE: Buffer = readFileSync(path.join(__dirname, '../../dev/samples', TERMITE_FILE));

/** The whole termite, with both models' observations changed. */
function changeTermiteSample(changes: Partial<PhotoObservation>, image = TERMITE_IMAGE): Settings {
  return {
    customSample: {
      url: `data:image/jpeg;base64,${image.toString('base64')}`,
      observationA: { ...photoObservationSchema.parse(TERMITE_ENTRY?.observationA), ...changes },
      observationB: { ...photoObservationSchema.parse(TERMITE_ENTRY?.observationB), ...changes },
    },
  };
}

const NO_REFERENCE = { referenceSegment: null, referenceSpanMm: null };
const NO_FEATURES = {
  antennae: 'unseen',
  waist: 'unseen',
  wings: 'unseen',
  wingShape: 'unseen',
} as const;

const PILE_OF_WINGS = Array.from({ length: 12 }, (_, index) => {
  const [x, y, length] = [110 + (index % 3) * 70, 480 + index * 24, 240 + (index % 4) * 8];
  return {
    box: { xMin: x, yMin: y, xMax: x + length, yMax: y + 60 },
    segment: { x1: x, y1: y + 30, x2: x + length, y2: y + 30 },
  };
});

const INSECT_STATES: Record<string, Settings> = {
  termite: {},
  ant: { insectSampleFile: 'whole-ant.jpg' },
  blurry: { insectSampleFile: 'blurry-insect.jpg' },
  'call-mismatch': { modelBCall: 'ant' },
  'model-unsure': { modelBCall: 'unsure' },
  'model-failed': { modelACall: 'fail' },
  'length-mismatch': { modelBLengthMm: 20 },
  'too-small': { modelALengthMm: 3, modelBLengthMm: 3 },
  'too-large': { modelALengthMm: 45, modelBLengthMm: 46 },
  'reference-missing': changeTermiteSample(NO_REFERENCE),
  'other-insect': changeTermiteSample({ subjectType: 'other_insect' }),
  'feature-conflict': changeTermiteSample({ antennae: 'elbowed', waist: 'unseen' }),
  'insufficient-features': changeTermiteSample(NO_FEATURES),
  'several-reasons': changeTermiteSample({
    ...NO_REFERENCE,
    ...NO_FEATURES,
    boxes: [],
    subjectType: 'none',
    call: 'unsure',
  }),
};

const WING_STATES: Record<string, Settings> = {
  termite: { wingsSampleFile: 'drawn-termite-four-wings.jpg' },
  ant: { wingsSampleFile: 'drawn-ant-three-wings.jpg' },
  'one-wing': { wingsSampleFile: 'drawn-termite-one-wing.jpg' },
  torn: { wingsSampleFile: 'drawn-termite-torn-wing.jpg' },
  'pile-without-reference': changeTermiteSample({
    ...NO_REFERENCE,
    wingMeasurements: PILE_OF_WINGS,
  }),
};

async function showResult(
  { page, preview }: Fixtures,
  settings: Settings,
  mode: ScanMode = 'insect',
): Promise<void> {
  await preview.openApp(settings);
  await completeScan(page, mode, 'gallery');
  await page.getByText('What each model saw').waitFor();
}

function buildSavedTermiteScan(): SavedScan {
  return buildSavedScan(new Map(buildSampleScans()).get('whole-termite.jpg'));
}

async function showSavedResult(
  { page, preview }: Fixtures,
  beforeLaunch = (): Promise<void> => seedScans(preview, [buildSavedTermiteScan()]),
): Promise<void> {
  await preview.openApp({ isPremium: true, beforeLaunch });
  await openHistory(page);
  await getScanRows(page).click();
  await page.getByText('What each model saw').waitFor();
}

for (const [name, settings] of Object.entries(INSECT_STATES)) {
  captureState(`result-insect-${name}`, (fixtures) => showResult(fixtures, settings));
}

for (const [name, settings] of Object.entries(WING_STATES)) {
  captureState(`result-wings-${name}`, (fixtures) => showResult(fixtures, settings, 'wings'));
}

/** The whole termite, cropped to `region` of its sample, without a reference. */
async function cropTermiteSample(region: Region): Promise<Settings> {
  const { left, top } = region;
  const boxes = photoObservationSchema
    .parse(TERMITE_ENTRY?.observationA)
    .boxes.filter(({ label }) => label !== 'reference')
    .map(({ label, xMin, yMin, xMax, yMax }) => ({
      label,
      xMin: xMin - left,
      yMin: yMin - top,
      xMax: xMax - left,
      yMax: yMax - top,
    }));
  const image = await sharp(TERMITE_IMAGE).extract(region).toBuffer();
  return changeTermiteSample({ ...NO_REFERENCE, boxes }, image);
}

// The photo cannot fill the frame without a label on the insect.
captureState('result-insect-close-up', async (fixtures) =>
  showResult(fixtures, await cropTermiteSample({ left: 90, top: 330, width: 420, height: 520 })),
);

captureState('result-longest-tip', async ({ page, preview }) => {
  await preview.openApp(changeTermiteSample(NO_REFERENCE));
  await openCamera(page, 'insect', 'Millimeter card');
  await pickPhoto(page);
  await sendPhoto(page);
  await page.getByText('What each model saw').waitFor();
});

captureState('result-viewer', async (fixtures) => {
  await showResult(fixtures, {});
  await pressButton(fixtures.page, 'View photo full screen');
});

captureState('result-save-succeeded', async (fixtures) => {
  await showResult(fixtures, { isPremium: true, insectSampleFile: 'whole-ant.jpg' });
  await pressButton(fixtures.page, 'Save to history');
  await fixtures.page.getByText('Saved to history').waitFor();
});

captureState('result-save-failed', async (fixtures) => {
  await showResult(fixtures, { isPremium: true, insectSampleFile: 'whole-ant.jpg' });
  await fixtures.preview.updateSettings({ isStorageFull: true });
  await pressButton(fixtures.page, 'Save to history');
  await fixtures.page.getByText('Couldn’t save this result').waitFor();
});

captureState('result-from-history', (fixtures) => showSavedResult(fixtures));

captureState('result-photo-missing', (fixtures) =>
  showSavedResult(fixtures, () =>
    fixtures.preview.seedStorageItems(buildScanItems([buildSavedTermiteScan()])),
  ),
);

captureState('result-premium-lapsed', async (fixtures) => {
  await showSavedResult(fixtures);
  await fixtures.preview.setPremium(false);
  await fixtures.page.getByRole('heading', { name: 'Premium has ended' }).waitFor();
});
