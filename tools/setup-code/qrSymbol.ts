import { correction, generate, mode, type Correction } from 'lean-qr';

/** Rows of modules, quiet zone included. A dark module is `true`. */
export type QrSymbol = boolean[][];

// The capacities of the largest symbol, version 40, at error correction levels L and M.
export const maxSymbolBytes = 2953;
const maxLevelMBytes = 2331;
const quietZoneModules = 4;

/** Uses level M, which survives 15% damage, unless `asciiText` fits only level L. */
export function createPrintSymbol(asciiText: string): QrSymbol {
  return createSymbol(asciiText, asciiText.length <= maxLevelMBytes ? correction.M : correction.L);
}

/** Uses level L, so that up to 425 bytes fit a terminal of 80 columns. */
export function createTerminalSymbol(asciiText: string): QrSymbol {
  return createSymbol(asciiText, correction.L);
}

function createSymbol(asciiText: string, minCorrectionLevel: Correction): QrSymbol {
  const bitmap = generate(mode.ascii(asciiText), { minCorrectionLevel });
  const coordinates = Array.from(
    { length: bitmap.size + 2 * quietZoneModules },
    (_, index) => index - quietZoneModules,
  );
  return coordinates.map((y) => coordinates.map((x) => bitmap.get(x, y)));
}
