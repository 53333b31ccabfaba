// EAS Build and a new Mac both start from a git clone.
import { execFileSync } from 'node:child_process';
import { repositoryRoot } from './expoProject';

function listTrackedFiles(...options: string[]) {
  return execFileSync('git', ['ls-files', '--cached', ...options], { cwd: repositoryRoot })
    .toString()
    .split('\n')
    .filter(Boolean);
}

// The usual pattern for the generated project, `ios/`, would also match modules/relay/ios.
test('.gitignore matches no tracked file', () => {
  expect(listTrackedFiles('--ignored', '--exclude-per-directory=.gitignore')).toEqual([]);
});

test('no two import paths differ only in case, which macOS ignores', () => {
  const importPaths = [...new Set(listTrackedFiles().map((file) => file.replace(/\.tsx?$/, '')))];
  const lowercasePaths = importPaths.map((importPath) => importPath.toLowerCase());

  expect(lowercasePaths.filter((path, index) => lowercasePaths.indexOf(path) !== index)).toEqual(
    [],
  );
});
