import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('build/bundles');
const DEV_DIRECTORY = path.resolve('dev');
const MAX_BYTECODE_BYTES = 4_500_000;

const PLACEHOLDER_SETTINGS = {
  SWARMLENS_SERVER_URL: 'https://api.example.com',
  SWARMLENS_TERMS_URL: 'https://example.com/terms',
  SWARMLENS_PRIVACY_URL: 'https://example.com/privacy',
};

const HERMESC_PATH = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

type ReleaseBundle = { modulePaths: string[]; bytecodeByteCount: number };

/** Uses the options of the Xcode and Gradle release builds. */
function buildReleaseBundle(platform: string): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  const bundleArguments = [
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments], {
    env: { ...process.env, ...PLACEHOLDER_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { modulePaths: sourceMap.sources, bytecodeByteCount: statSync(bytecodePath).size };
}

function checkReleaseBundle(platform: string): void {
  const { modulePaths, bytecodeByteCount } = buildReleaseBundle(platform);
  const megabytes = (bytecodeByteCount / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode, ${modulePaths.length} modules`);

  const devModulePaths = modulePaths.filter((modulePath) =>
    modulePath.startsWith(DEV_DIRECTORY + path.sep),
  );
  if (devModulePaths.length > 0) {
    throw new Error(`${platform} bundle contains modules from dev/: ${devModulePaths.join(', ')}`);
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode size ${bytecodeByteCount} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('ios');
checkReleaseBundle('android');
