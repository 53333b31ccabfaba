import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const repositoryRoot = path.resolve(__dirname, '../..');
export const commandTimeoutMs = 10 * 60_000;

/** Returns an empty directory, which is deleted after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'button-relay-ios-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Copies what `expo prebuild` reads. It writes `ios/` in the directory where it runs. */
export function copyProject(targetDirectory: string) {
  for (const entry of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(repositoryRoot, entry), path.join(targetDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(targetDirectory, 'node_modules'),
  );
}

/** Runs an installed Expo executable without network access, and resolves to its stdout. */
export async function runExpoCommand(executable: string, args: string[], cwd: string) {
  const { stdout } = await promisify(execFile)(
    path.join(repositoryRoot, 'node_modules/.bin', executable),
    args,
    {
      cwd,
      env: {
        ...process.env,
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        JEST_WORKER_ID: undefined,
        NODE_ENV: 'production',
      },
    },
  );
  return stdout;
}

/**
 * Exports the iOS bundle, and resolves to the path of its bytecode. As in a Release build, the
 * source map takes the debug information out of the bytecode.
 */
export async function exportBytecode(outputDirectory: string) {
  await runExpoCommand(
    'expo',
    ['export', '--platform', 'ios', '--source-maps', '--output-dir', outputDirectory],
    repositoryRoot,
  );
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata.ios.bundle);
}

export function readSource(relativePath: string) {
  return readFileSync(path.join(repositoryRoot, relativePath), 'utf8');
}

export function readAdapter(name: string) {
  return readSource(`modules/relay/ios/Adapters/${name}.swift`);
}

/** Returns the text of the first group of `pattern`, and throws if `source` does not match. */
export function extractMatch(source: string, pattern: RegExp) {
  const text = pattern.exec(source)?.[1];
  if (text === undefined) throw new Error(`The source does not match ${pattern}`);
  return text;
}
