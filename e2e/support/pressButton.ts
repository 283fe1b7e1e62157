import type { Page } from '@playwright/test';

/** Presses the first button whose name is exactly `name`, or matches it. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}
