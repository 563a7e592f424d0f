import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SECOND } from '@family/rules/time/durations';
import { boolean, object, string } from 'yup';
import { amount, neededWith, webAddress } from './fields.js';

const settings = object({
  APP_ID: string().trim().default('org.familyplanner.app'),
  STORE_PRODUCT_ID: string().trim().default('regular_plan'),
  STORE_TEST_PURCHASES: boolean().typeError('${path} must be true or false').default(false),
  STORE_TIMEOUT_SECONDS: amount().positive().default(8),
  APPLE_KEY_FILE: string(),
  APPLE_KEY_ID: neededWith('APPLE_KEY_FILE'),
  APPLE_ISSUER_ID: neededWith('APPLE_KEY_FILE'),
  APPLE_API_URL: webAddress().default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: webAddress().default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_KEY_FILE: string(),
  GOOGLE_API_URL: webAddress().default('https://androidpublisher.googleapis.com'),
});

/** A parser's own error is left out, since it could quote the key. */
function readKey(env, setting, parse) {
  try {
    return parse(readFileSync(env[setting], 'utf8'));
  } catch (error) {
    throw new Error(`${setting} must name the key file that the store gave you (${error.code ?? error.name})`);
  }
}

function parseServiceAccount(text) {
  const { client_email: account, private_key: key, token_uri: tokenUrl } = JSON.parse(text);
  return { account, key: createPrivateKey(key), tokenUrl: new URL(tokenUrl).href };
}

export function readStoresConfig(given) {
  const env = settings.validateSync(given, { stripUnknown: true });
  return {
    appId: env.APP_ID,
    productId: env.STORE_PRODUCT_ID,
    acceptsTests: env.STORE_TEST_PURCHASES,
    timeoutMs: Math.ceil(env.STORE_TIMEOUT_SECONDS * SECOND),
    apple: env.APPLE_KEY_FILE && {
      key: readKey(env, 'APPLE_KEY_FILE', createPrivateKey),
      keyId: env.APPLE_KEY_ID,
      issuerId: env.APPLE_ISSUER_ID,
      url: env.APPLE_API_URL,
      sandboxUrl: env.APPLE_SANDBOX_API_URL,
    },
    google: env.GOOGLE_KEY_FILE && {
      ...readKey(env, 'GOOGLE_KEY_FILE', parseServiceAccount),
      url: env.GOOGLE_API_URL,
    },
  };
}
