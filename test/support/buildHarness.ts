import { buildHarness } from './harness';

try {
  buildHarness();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
