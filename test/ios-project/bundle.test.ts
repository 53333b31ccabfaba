import { readFileSync, statSync } from 'node:fs';
import { commandTimeoutMs, createTemporaryDirectory, exportBytecode } from './expoProject';

const maxBytecodeByteCount = 4_000_000;
const outputDirectory = createTemporaryDirectory();

let bytecodePath: string;
/** The bundled files. Each path is relative to the repository, with a leading slash. */
let sourcePaths: string[];

beforeAll(async () => {
  bytecodePath = await exportBytecode(outputDirectory);
  sourcePaths = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')).sources;
}, commandTimeoutMs);

test.each(['/src/services/device/createDeviceServices.ts', '/src/app/index.tsx'])(
  'the bundle contains %s',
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
])('the bundle contains nothing from %s', (_name, pattern) => {
  expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
});

test('the Hermes bytecode is at most 4.0 MB', () => {
  expect(statSync(bytecodePath).size).toBeLessThanOrEqual(maxBytecodeByteCount);
});
