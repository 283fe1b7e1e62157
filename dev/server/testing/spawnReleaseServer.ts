import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const MAIN_PATH = join(__dirname, '../../../server/main.ts');

type ServerProcess = {
  child: ChildProcess;
  /** Rejects with the output when the process exits first. */
  waitForUrl(): Promise<string>;
  /** Resolves to the exit status, which is null after an unhandled signal. */
  waitForExit(): Promise<number | null>;
  getOutput(): string;
};

/** Runs server/main.ts with only `environment`, and `directory` as its working and temp directory. */
export function spawnReleaseServer(
  directory: string,
  environment: Record<string, string>,
): ServerProcess {
  const loaderUrl = pathToFileURL(require.resolve('tsx')).href;
  const child = spawn(process.execPath, ['--import', loaderUrl, MAIN_PATH], {
    cwd: directory,
    env: { TMPDIR: directory, TSX_DISABLE_CACHE: '1', ...environment },
  });
  let output = '';
  const appendOutput = (chunk: Buffer): void => void (output += chunk.toString());
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  const exitStatus = new Promise<number | null>((resolve) => child.once('close', resolve));

  return {
    child,
    waitForUrl: () =>
      new Promise((resolve, reject) => {
        child.stdout.on('data', function findUrl() {
          const url = /listening at (http:[^"]+)"/.exec(output)?.[1];
          if (!url) return;
          child.stdout.off('data', findUrl);
          resolve(url);
        });
        void exitStatus.then(() => reject(new Error(`server exited before listening: ${output}`)));
      }),
    waitForExit: () => exitStatus,
    getOutput: () => output,
  };
}
