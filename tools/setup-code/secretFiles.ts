import { spawnSync } from 'node:child_process';
import {
  appendFileSync,
  closeSync,
  lstatSync,
  mkdirSync,
  openSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { groupByKey } from './groupByKey';

export interface SecretFile {
  filePath: string;
  content: string | Buffer;
  /** A gitignore pattern for the file's name, so that one line can cover a whole batch. */
  namePattern?: string;
}

const ignoreComment = '# Setup codes hold secrets.';

export function assertFileIsNew(filePath: string): void {
  if (lstatSync(filePath, { throwIfNoEntry: false })) {
    throw new Error(`${filePath} already exists; output is never overwritten`);
  }
}

/** Writes every file or none. The files are new, owner-only and ignored by git. */
export function writeSecretFiles(files: SecretFile[]): void {
  files.forEach(({ filePath }) => assertFileIsNew(filePath));
  const filesByDirectory = groupByKey(files, ({ filePath }) => path.dirname(filePath));

  const createdPaths: string[] = [];
  try {
    for (const [directory, directoryFiles] of filesByDirectory) {
      const firstNewDirectory = mkdirSync(directory, { recursive: true, mode: 0o700 });
      if (firstNewDirectory === undefined) {
        excludeFromGit(directory, directoryFiles.map(getNamePattern));
      } else {
        createdPaths.push(firstNewDirectory);
        writeGitignore(directory);
      }
    }
    for (const { filePath, content } of files) {
      const fileDescriptor = openSync(filePath, 'wx', 0o600);
      createdPaths.push(filePath);
      writeFileSync(fileDescriptor, content);
      closeSync(fileDescriptor);
    }
  } catch (error) {
    createdPaths.forEach((createdPath) => rmSync(createdPath, { recursive: true, force: true }));
    throw error;
  }
}

/** Unlike `info/exclude`, this also takes effect if `directory` moves into a repository later. */
function writeGitignore(directory: string): void {
  writeFileSync(path.join(directory, '.gitignore'), `${ignoreComment}\n*\n`, { mode: 0o600 });
}

function getNamePattern({ filePath, namePattern }: SecretFile): string {
  return namePattern ?? escapeGitPattern(path.basename(filePath));
}

function escapeGitPattern(literal: string): string {
  return literal.replace(/[\\*?[ ]/g, '\\$&');
}

/** Appends to the enclosing repository's `info/exclude`, which changes no tracked file. */
function excludeFromGit(directory: string, namePatterns: string[]): void {
  const { status, stdout } = spawnSync(
    'git',
    ['rev-parse', '--path-format=absolute', '--git-path', 'info/exclude', '--show-prefix'],
    { cwd: directory, encoding: 'utf8' },
  );
  const isInRepository = status === 0;
  if (!isInRepository) return;

  const [excludePath = '', prefix = ''] = stdout.split('\n');
  const lines = [...new Set(namePatterns)].map(
    (pattern) => `/${escapeGitPattern(prefix)}${pattern}`,
  );
  mkdirSync(path.dirname(excludePath), { recursive: true });
  appendFileSync(excludePath, `\n${ignoreComment}\n${lines.join('\n')}\n`);
}
