import type { Page } from '@playwright/test';
import { pressButton } from '../support/pressButton';
import { captureState } from './support/captureState';

function captureScaleState(name: string, title: string, act?: (page: Page) => Promise<void>): void {
  captureState(`scale-${name}`, async ({ page, preview }) => {
    await preview.openApp();
    await pressButton(page, title);
    await act?.(page);
  });
}

function selectReference(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('radio', { name }).click();
}

captureScaleState('no-choice', 'Check wings');
captureScaleState('coin', 'Check insect', selectReference('US coin'));
captureScaleState('ruler', 'Check wings', selectReference('Ruler'));
captureScaleState('card', 'Check wings', selectReference('Millimeter card'));
captureScaleState('help-no-coin', 'Check insect', (page) => pressButton(page, 'No coin?'));
captureScaleState('help-live-insect', 'Check insect', (page) => pressButton(page, 'Still moving?'));
