import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { PlanId } from '../../src/types/entitlement';
import { getStoreProducts } from '../../src/types/storeProducts';

export type AppStoreConfig = {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  productIds: Record<PlanId, string>;
};

export type GooglePlayConfig = {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  productId: string;
};

/** A store is null when none of its credentials is set. */
export type StoreConfig = { appStore: AppStoreConfig | null; googlePlay: GooglePlayConfig | null };

type Environment = Record<string, string | undefined>;

const requiredText = z.string({ error: 'is required when any credential of its store is set' });

/** The error names only `expectedContent`, because a parser's own message can quote the key. */
function createFileSchema<Value>(
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
): z.ZodType<Value> {
  return requiredText.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of a readable ${expectedContent}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  const keyType = createPrivateKey(pem).asymmetricKeyType;
  if (keyType !== expectedType) throw new Error(`key type ${keyType} is not ${expectedType}`);
  return pem;
}

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().transform((pem) => parsePrivateKey(pem, 'rsa')),
});

const appStoreSchema = z.object({
  SWARMLENS_APP_STORE_BUNDLE_ID: requiredText,
  SWARMLENS_APP_STORE_APP_ID: requiredText.regex(/^\d+$/, 'must be the numeric Apple ID'),
  SWARMLENS_APP_STORE_ISSUER_ID: requiredText,
  SWARMLENS_APP_STORE_KEY_ID: requiredText,
  SWARMLENS_APP_STORE_PRIVATE_KEY_PATH: createFileSchema('In-App Purchase key (.p8)', (content) =>
    parsePrivateKey(content.toString(), 'ec'),
  ),
  SWARMLENS_APP_STORE_ROOT_CERTIFICATE_PATH: createFileSchema(
    'X.509 certificate',
    (content) => new X509Certificate(content).raw,
  ),
});

const googlePlaySchema = z.object({
  SWARMLENS_GOOGLE_PLAY_PACKAGE_NAME: requiredText,
  SWARMLENS_GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: createFileSchema(
    'service account key (.json)',
    (content) => serviceAccountSchema.parse(JSON.parse(content.toString())),
  ),
});

function parseCredentials<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> | null {
  const entries = Object.keys(schema.shape)
    .map((name) => [name, env[name]?.trim()])
    .filter(([, value]) => value);
  if (entries.length === 0) return null;

  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}

/** Throws an error that names the variable when a store's credentials are partial or invalid. */
export function parseStoreConfig(env: Environment): StoreConfig {
  const { appStoreProductIds, googlePlayProductId } = getStoreProducts(env);
  const appStore = parseCredentials(appStoreSchema, env);
  const googlePlay = parseCredentials(googlePlaySchema, env);
  return {
    appStore: appStore && {
      bundleId: appStore.SWARMLENS_APP_STORE_BUNDLE_ID,
      appAppleId: Number(appStore.SWARMLENS_APP_STORE_APP_ID),
      issuerId: appStore.SWARMLENS_APP_STORE_ISSUER_ID,
      keyId: appStore.SWARMLENS_APP_STORE_KEY_ID,
      privateKey: appStore.SWARMLENS_APP_STORE_PRIVATE_KEY_PATH,
      rootCertificate: appStore.SWARMLENS_APP_STORE_ROOT_CERTIFICATE_PATH,
      productIds: appStoreProductIds,
    },
    googlePlay: googlePlay && {
      packageName: googlePlay.SWARMLENS_GOOGLE_PLAY_PACKAGE_NAME,
      clientEmail: googlePlay.SWARMLENS_GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.client_email,
      privateKey: googlePlay.SWARMLENS_GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.private_key,
      productId: googlePlayProductId,
    },
  };
}
