import { createPrintSymbol, createTerminalSymbol, maxSymbolBytes } from './qrSymbol';

const version40ModuleCount = 177;
const quietZoneModuleCount = 4;

test.each([2331, maxSymbolBytes])('%i bytes fill the largest symbol', (byteCount) => {
  const symbol = createPrintSymbol('x'.repeat(byteCount));

  expect(symbol).toHaveLength(version40ModuleCount + 2 * quietZoneModuleCount);
});

test('a symbol has a quiet zone of 4 modules', () => {
  const symbol = createPrintSymbol('x');

  expect(symbol.findIndex((row) => row.includes(true))).toBe(quietZoneModuleCount);
});

test('425 bytes fit a terminal of 80 columns', () => {
  expect(createTerminalSymbol('x'.repeat(425)).length).toBeLessThanOrEqual(80);
});
