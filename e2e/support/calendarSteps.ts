import type { Page } from '@playwright/test';

export async function openCalendar(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Calendar, When they fly' }).click();
}

export async function submitZip(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'ZIP code' }).fill(text);
  await page.getByRole('button', { name: /^(Show my calendar|Save ZIP code)$/ }).click();
}
