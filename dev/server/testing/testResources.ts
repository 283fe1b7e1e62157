import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function createTestDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'swarmlens-test-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`timed out on ${condition.toString()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
