import { captureState } from './support/captureState';

/** The buttons to press after Settings has opened, by state. */
const BUTTON_NAMES: Record<string, RegExp[]> = {
  settings: [],
  'settings-clear-data': [/^Clear all data/],
  'settings-privacy': [/^Privacy/],
  'settings-credits': [/^Credits/],
  'settings-license': [/^Credits/, /^zustand/],
};

for (const [stateName, buttonNames] of Object.entries(BUTTON_NAMES)) {
  captureState(stateName, async ({ page, preview }) => {
    await preview.openApp();
    for (const name of [/^Settings/, ...buttonNames]) {
      await page.getByRole('button', { name }).click();
    }
  });
}
