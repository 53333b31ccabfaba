/** 8-bit gray pixels, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Reads the binary PGM that `pdftoppm -gray` writes. */
export function decodePgm(bytes: Buffer): GrayImage {
  const [header, width, height] = /^P5\s(\d+)\s(\d+)\s255\s/.exec(bytes.toString('latin1', 0, 32));
  return { width: Number(width), height: Number(height), pixels: bytes.subarray(header.length) };
}

export function encodePgm({ width, height, pixels }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Applies a 5 by 5 binomial kernel: a Gaussian blur with a standard deviation of 1 pixel. */
export function blurImage(image: GrayImage): GrayImage {
  const weights = [1 / 16, 4 / 16, 6 / 16, 4 / 16, 1 / 16];
  const convolvePixels = (pixels: Uint8Array, stride: number): Uint8Array =>
    pixels.map((_, index) =>
      weights.reduce(
        (sum, weight, tap) => sum + weight * (pixels[index + (tap - 2) * stride] ?? 255),
        0,
      ),
    );
  return { ...image, pixels: convolvePixels(convolvePixels(image.pixels, 1), image.width) };
}

/** Draws the colored lines of `output` as a terminal does, black on white, in cells of 4 by 8. */
export function drawTerminalOutput(output: string): GrayImage {
  const lines = [...output.matchAll(/^\x1b\[[\d;]+m(.+)\x1b\[0m$/gm)].map(([, line]) => line);
  const width = lines[0].length * 4;
  const height = lines.length * 8;
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const y = Math.floor(index / width);
    const character = lines[Math.floor(y / 8)][Math.floor((index % width) / 4)];
    const darkCharacters = y % 8 < 4 ? '█▀' : '█▄';
    return darkCharacters.includes(character) ? 0 : 255;
  });
  return { width, height, pixels };
}
