import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  commandTimeoutMs,
  createTemporaryDirectory,
  repositoryRoot,
  runExpoCommand,
} from './expoProject';

const maxBytecodeByteCount = 4_000_000;
const outputDirectory = createTemporaryDirectory();

let bytecodePath: string;
/** The bundled files. Each path is relative to the repository, with a leading slash. */
let sourcePaths: string[];

beforeAll(async () => {
  await runExpoCommand(
    'expo',
    ['export', '--platform', 'ios', '--source-maps', '--output-dir', outputDirectory],
    repositoryRoot,
  );
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  bytecodePath = path.join(outputDirectory, metadata.fileMetadata.ios.bundle);
  sourcePaths = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')).sources;
}, commandTimeoutMs);

test.each(['/src/services/device/createDeviceServices.ts', '/src/app/index.tsx'])(
  'the bundle holds %s',
  (sourcePath) => {
    expect(sourcePaths).toContain(sourcePath);
  },
);

test.each([
  ['benchmarks/', /^\/benchmarks\//],
  ['dev/', /^\/dev\//],
  ['test/', /^\/test\//],
  ['tools/', /^\/tools\//],
  ['a test file', /\.test\.tsx?$/],
  ['react-native-web', /\/node_modules\/react-native-web\//],
])('the bundle holds nothing from %s', (_name, pattern) => {
  expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
});

test('the Hermes bytecode is at most 4.0 MB', () => {
  expect(statSync(bytecodePath).size).toBeLessThanOrEqual(maxBytecodeByteCount);
});
