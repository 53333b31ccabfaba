import { spawnSync } from 'node:child_process';
import { extractMatch, readSource, repositoryRoot } from './expoProject';

const unsupportedExpressions = [
  '[2, 1].toSorted()',
  'Array.fromAsync([])',
  'Buffer.from("a")',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'new Intl.ListFormat()',
  '/a/gv.test("a")',
  'new RegExp("a", "v")',
];
const supportedExpressions = ['[2, 1].toReversed()', 'new Intl.DateTimeFormat()', '/v/u.test("v")'];

let reportedExpressions: string[];

beforeAll(() => {
  const expressions = [...unsupportedExpressions, ...supportedExpressions];
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--stdin', '--stdin-filename', 'index.ts', '--format', 'json'],
    { cwd: repositoryRoot, input: expressions.join(';\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  reportedExpressions = messages
    .filter(({ message }) => message.includes('Hermes'))
    .map(({ line }) => expressions[line - 1]);
});

test.each(unsupportedExpressions)('ESLint rejects %s in shipped code', (expression) => {
  expect(reportedExpressions).toContain(expression);
});

test.each(supportedExpressions)('ESLint accepts %s in shipped code', (expression) => {
  expect(reportedExpressions).not.toContain(expression);
});

test('missingInHermes describes the Hermes version that React Native ships', () => {
  const { dependencies } = JSON.parse(readSource('node_modules/react-native/package.json'));

  expect(extractMatch(readSource('eslint.config.js'), /Hermes ([\d.]+)/)).toBe(
    dependencies['hermes-compiler'],
  );
});
