import { correction, generate, mode } from 'lean-qr';

/** Rows of modules, quiet zone included. A dark module is `true`. */
export type QrSymbol = boolean[][];

// The capacities of the largest symbol, version 40, at error correction levels L and M.
export const maxSymbolBytes = 2953;
const maxLevelMBytes = 2331;
const quietZoneModules = 4;

export function createQrSymbol(asciiText: string): QrSymbol {
  const minCorrectionLevel = asciiText.length <= maxLevelMBytes ? correction.M : correction.L;
  const bitmap = generate(mode.ascii(asciiText), { minCorrectionLevel });
  const coordinates = Array.from(
    { length: bitmap.size + 2 * quietZoneModules },
    (_, index) => index - quietZoneModules,
  );
  return coordinates.map((y) => coordinates.map((x) => bitmap.get(x, y)));
}
