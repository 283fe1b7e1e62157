import { test as base, expect } from '@playwright/test';
import { PreviewDriver } from './PreviewDriver';
import { startServers, type Servers } from './startServers';

type Fixtures = { servers: Servers; preview: PreviewDriver };

/** Gives each test its own servers and storage, and fails it on an uncaught page error. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  servers: async ({}, provide) => {
    const servers = await startServers();
    await provide(servers);
    await servers.close();
  },

  baseURL: ({ servers }, provide) => provide(servers.previewUrl),

  page: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provide(page);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  preview: ({ page }, provide) => provide(new PreviewDriver(page)),
});

export { expect };
