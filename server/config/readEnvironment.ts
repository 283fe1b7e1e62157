import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = '.env';

export type Environment = Record<string, string | undefined>;

/** The process environment over the optional `.env` of the working directory, without blanks. */
export function readEnvironment(): Environment {
  // trim() also removes a byte order mark, which would become part of the first name.
  const fileVariables = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8').trim())
    : {};
  const entries = [...Object.entries(fileVariables), ...Object.entries(process.env)] as [
    string,
    string,
  ][];
  return Object.fromEntries(entries.filter(([, value]) => value.trim() !== ''));
}
