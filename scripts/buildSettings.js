const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const URL_SETTING_NAMES = ['SWARMLENS_SERVER_URL', 'SWARMLENS_TERMS_URL', 'SWARMLENS_PRIVACY_URL'];

/** The only variables that may enter a bundle: .env also holds the server's keys. */
const BUILD_SETTING_NAMES = [
  ...URL_SETTING_NAMES,
  'SWARMLENS_APP_STORE_MONTHLY_PRODUCT_ID',
  'SWARMLENS_APP_STORE_ANNUAL_PRODUCT_ID',
  'SWARMLENS_GOOGLE_PLAY_PRODUCT_ID',
];

/** Reads .env too, because Xcode and Android Studio do not inherit a shell's environment. */
function readBuildSettings(environment = process.env, envPath = path.join(__dirname, '../.env')) {
  const fileValues = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  return Object.fromEntries(
    BUILD_SETTING_NAMES.map((name) => [name, (environment[name] || fileValues[name] || '').trim()]),
  );
}

function parseHttpsUrl(name, value) {
  if (!value) throw new Error(`${name} is not set; a release bundle requires an https:// URL`);
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${name} must be an https:// URL, received "${value}"`);
  }
  return new URL(value).href;
}

/** A Babel plugin that replaces `process.env.<build setting>` with its validated value. */
function inlineBuildSettings({ types }, { settings }) {
  return {
    name: 'inline-build-settings',
    visitor: {
      MemberExpression(expression) {
        const name = BUILD_SETTING_NAMES.find((settingName) =>
          expression.matchesPattern(`process.env.${settingName}`),
        );
        if (!name) return;
        const isUrl = URL_SETTING_NAMES.includes(name);
        const value = isUrl ? parseHttpsUrl(name, settings[name]) : settings[name];
        expression.replaceWith(types.stringLiteral(value));
      },
    },
  };
}

module.exports = { inlineBuildSettings, readBuildSettings };
