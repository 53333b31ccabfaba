import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repositoryRoot = path.resolve(__dirname, '../..');

/** The `setup-code` command, run from a temporary directory. File names are relative to it. */
export class CommandFixture {
  directory!: string;

  setUp(): void {
    this.directory = mkdtempSync(path.join(tmpdir(), 'setup-code-'));
  }

  tearDown(): void {
    rmSync(this.directory, { recursive: true });
  }

  /** Starts the command as npm does: in the package root, with the user's directory in INIT_CWD. */
  runCommand(
    commandArguments: string[],
    { input, env }: { input?: string; env?: Record<string, string> } = {},
  ): SpawnSyncReturns<string> {
    const nodeArguments = ['--import', 'tsx', 'tools/setup-code/main.ts', ...commandArguments];
    return spawnSync(process.execPath, nodeArguments, {
      cwd: repositoryRoot,
      env: {
        ...process.env,
        SETUP_CODE_TOKEN: undefined,
        SETUP_CODE_EXCHANGED_KEY: undefined,
        INIT_CWD: this.directory,
        ...env,
      },
      input,
      encoding: 'utf8',
    });
  }

  /** Returns the standard output, and throws the standard error if the command fails. */
  runCommandOrThrow(commandArguments: string[]): string {
    const { status, stdout, stderr } = this.runCommand(commandArguments);
    if (status !== 0) throw new Error(stderr);
    return stdout;
  }

  /** Runs `create` with `code.json` as the JSON file, and returns the standard output. */
  createCode(url: string, extraArguments: string[] = []): string {
    const options = ['--url', url, '--json', 'code.json'];
    return this.runCommandOrThrow(['create', ...options, ...extraArguments]);
  }

  /** Runs `batch` on `csv`, with `cards` as the output directory. */
  runBatch(csv: string, extraArguments: string[] = []): SpawnSyncReturns<string> {
    this.writeFile('rows.csv', csv);
    const options = ['--provider-id', 'fleet.example', '--output-directory', 'cards'];
    return this.runCommand(['batch', 'rows.csv', ...options, ...extraArguments]);
  }

  /** Runs `batch --previous cards` on `csv`. */
  runReissue(csv: string, outputDirectory = 'cards-2'): SpawnSyncReturns<string> {
    this.writeFile('rows.csv', csv);
    const options = ['--previous', 'cards', '--output-directory', outputDirectory];
    return this.runCommand(['batch', 'rows.csv', ...options]);
  }

  getPath(fileName: string): string {
    return path.join(this.directory, fileName);
  }

  listFiles(directoryName = '.'): string[] {
    return readdirSync(this.getPath(directoryName)).sort();
  }

  readFile(fileName: string): string {
    return readFileSync(this.getPath(fileName), 'utf8');
  }

  readJson(fileName: string): Record<string, unknown> {
    return JSON.parse(this.readFile(fileName));
  }

  deleteFiles(...fileNames: string[]): void {
    fileNames.forEach((fileName) => rmSync(this.getPath(fileName)));
  }

  writeFile(fileName: string, content: string | Buffer): void {
    writeFileSync(this.getPath(fileName), content);
  }
}
