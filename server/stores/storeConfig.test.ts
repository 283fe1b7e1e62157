import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createSigningChain,
  generatePemKeyPair,
} from '../../dev/testing/stores/createSigningChain';
import { createReceiptVerifiers } from './createReceiptVerifiers';
import { parseStoreConfig } from './storeConfig';

const directory = mkdtempSync(join(tmpdir(), 'store-config-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(fileName: string, content: string | Buffer) {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return path;
}

const rsaKey = generatePemKeyPair('rsa').privateKey;
const appStoreEnv = {
  SWARMLENS_APP_STORE_BUNDLE_ID: 'com.example.app',
  SWARMLENS_APP_STORE_APP_ID: '42',
  SWARMLENS_APP_STORE_ISSUER_ID: 'issuer',
  SWARMLENS_APP_STORE_KEY_ID: 'key',
  SWARMLENS_APP_STORE_PRIVATE_KEY_PATH: writeFixture('key.p8', generatePemKeyPair('ec').privateKey),
  SWARMLENS_APP_STORE_ROOT_CERTIFICATE_PATH: writeFixture(
    'root.cer',
    createSigningChain().rootCertificate,
  ),
};
const googlePlayEnv = {
  SWARMLENS_GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app',
  SWARMLENS_GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: writeFixture(
    'account.json',
    JSON.stringify({ client_email: 'server@example.com', private_key: rsaKey }),
  ),
};
const completeEnv = { ...appStoreEnv, ...googlePlayEnv };

test.each([
  [[], {}],
  [[], { SWARMLENS_APP_STORE_KEY_ID: ' ', SWARMLENS_GOOGLE_PLAY_PACKAGE_NAME: '' }],
  [['app_store'], appStoreEnv],
  [['google_play'], googlePlayEnv],
  [['app_store', 'google_play'], completeEnv],
])('only the stores with credentials get a verifier: %j', (expectedStores, env) => {
  expect(Object.keys(createReceiptVerifiers(parseStoreConfig(env)))).toEqual(expectedStores);
});

test.each(Object.keys(completeEnv))('a credential set without %s is rejected', (name) => {
  expect(() => parseStoreConfig({ ...completeEnv, [name]: undefined })).toThrow(
    `${name} is required`,
  );
});

test.each([
  ['SWARMLENS_APP_STORE_APP_ID', 'com.example.app'],
  ['SWARMLENS_APP_STORE_PRIVATE_KEY_PATH', writeFixture('rsa.p8', rsaKey)],
  ['SWARMLENS_APP_STORE_ROOT_CERTIFICATE_PATH', join(directory, 'missing.cer')],
  ['SWARMLENS_GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', writeFixture('empty.json', '{}')],
])('an invalid %s is rejected', (name, value) => {
  expect(() => parseStoreConfig({ ...completeEnv, [name]: value })).toThrow(`${name} must be`);
});

test('a product ID setting overrides only its own default', () => {
  const env = { ...appStoreEnv, SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID: 'yearly' };

  expect(parseStoreConfig(env).appStore?.productIds).toEqual({
    monthly: 'premium_monthly',
    annual: 'yearly',
  });
});
