import { transformSync } from '@babel/core';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { inlineBuildSettings, readBuildSettings } = jest.requireActual('./buildSettings');

const directory = mkdtempSync(path.join(tmpdir(), 'swarmlens-settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function compileSource(source: string, environment = {}, envFileContent = '') {
  const envPath = path.join(directory, '.env');
  writeFileSync(envPath, envFileContent);
  const plugins = [[inlineBuildSettings, { settings: readBuildSettings(environment, envPath) }]];
  return transformSync(source, { configFile: false, plugins })?.code;
}

test('inlines a setting from .env', () => {
  const envFileContent = 'SWARMLENS_TERMS_URL=https://example.com/terms';

  expect(compileSource('open(process.env.SWARMLENS_TERMS_URL)', {}, envFileContent)).toBe(
    'open("https://example.com/terms");',
  );
});

test('prefers the environment to .env', () => {
  const code = compileSource(
    'open(process.env.SWARMLENS_SERVER_URL)',
    { SWARMLENS_SERVER_URL: 'https://staging.example.com' },
    'SWARMLENS_SERVER_URL=https://example.com',
  );

  expect(code).toContain('staging.example.com');
});

test('does not inline a server key', () => {
  const source = 'send(process.env.SWARMLENS_OPENAI_API_KEY);';

  expect(compileSource(source, {}, 'SWARMLENS_OPENAI_API_KEY=test-key')).toBe(source);
});

test('names a missing setting', () => {
  expect(() => compileSource('process.env.SWARMLENS_PRIVACY_URL')).toThrow(
    'SWARMLENS_PRIVACY_URL is not set',
  );
});

test.each(['http://api.example.com', 'api.example.com'])('refuses the address %s', (value) => {
  expect(() =>
    compileSource('process.env.SWARMLENS_SERVER_URL', { SWARMLENS_SERVER_URL: value }),
  ).toThrow(`SWARMLENS_SERVER_URL must be an https:// URL, received "${value}"`);
});

test.each(['plus', ''])('inlines the optional product ID "%s"', (value) => {
  const environment = { SWARMLENS_GOOGLE_PLAY_PRODUCT_ID: value };

  expect(compileSource('buy(process.env.SWARMLENS_GOOGLE_PLAY_PRODUCT_ID)', environment)).toBe(
    `buy("${value}");`,
  );
});
