import { encode } from 'fast-png';
import { toSvgSource } from 'lean-qr/extras/svg';
import type { QrSymbol } from './qrSymbol';

// In a 1-bit PNG, 8 pixels make each module one byte wide.
const pixelsPerModule = 8;
// At the default level, 3, a dense symbol is 3 times as large, and dominates a batch's memory.
const pngOptions = { zlib: { level: 5 } } as const;
const blackOnWhite = '\x1b[38;5;16;48;5;231m';
const resetColors = '\x1b[0m';

/** lean-qr's own PNG export works pixel by pixel, which is too slow for a large batch. */
export function renderPng(symbol: QrSymbol): Buffer {
  const scanlines = symbol.flatMap((row) => {
    const scanline = Buffer.from(row.map((isDark) => (isDark ? 0x00 : 0xff)));
    return Array<Buffer>(pixelsPerModule).fill(scanline);
  });
  const size = scanlines.length;
  const data = Buffer.concat(scanlines);
  return Buffer.from(
    encode({ width: size, height: size, depth: 1, channels: 1, data }, pngOptions),
  );
}

export function renderSvg(symbol: QrSymbol): string {
  return toSvgSource(
    { size: symbol.length, get: (x, y) => symbol[y]?.[x] ?? false },
    { on: 'black', off: 'white', pad: 0, scale: pixelsPerModule },
  );
}

/** Draws two rows of modules on each line, in fixed colors so that any terminal theme scans. */
export function renderTerminalText(symbol: QrSymbol): string {
  const lines = [];
  for (let y = 0; y < symbol.length; y += 2) {
    const characters = symbol.map((_, x) => getHalfBlock(symbol[y]?.[x], symbol[y + 1]?.[x]));
    lines.push(blackOnWhite + characters.join('') + resetColors);
  }
  return lines.join('\n');
}

function getHalfBlock(isTopDark = false, isBottomDark = false): string {
  if (isTopDark) return isBottomDark ? '█' : '▀';
  return isBottomDark ? '▄' : ' ';
}
