// Collects the license of each font and library that the app ships, for the Credits screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import appPackage from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const FONT_NAMES = ['Figtree', 'Fraunces'];

const packageSchema = z.object({ license: z.string(), homepage: z.string().optional() });

type LicenseNotice = { name: string; license: string; text: string };

/** Joins hard-wrapped lines, so that the text reflows at phone width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readFontNotice(name: string): LicenseNotice {
  const filePath = path.join(ROOT_DIRECTORY, 'assets/fonts', `${name}-LICENSE.txt`);
  return { name, license: 'OFL-1.1', text: readLicenseText(filePath) };
}

function readLibraryNotice(name: string): LicenseNotice {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license, homepage } = packageSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
  const fileName = readdirSync(directory).find((entry) => /^license/i.test(entry));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `Used under the ${license} license. The full text is at ${homepage}`;
  return { name, license, text };
}

const libraryNames = Object.entries(appPackage.dependencies)
  .filter(([, version]) => !version.startsWith('file:'))
  .map(([name]) => name);

const notices = {
  fonts: FONT_NAMES.map(readFontNotice),
  libraries: libraryNames.map(readLibraryNotice),
};
writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify(notices, null, 2)}\n`,
);
