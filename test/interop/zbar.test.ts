import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { CommandFixture } from '../support/CommandFixture';
import { blurImage, decodePgm, drawTerminalOutput, encodePgm } from './grayImage';
import { runProgram } from './programs';

const url = 'https://hooks.fleet.example/button';

const fixture = new CommandFixture();
beforeEach(() => fixture.setUp());
afterEach(() => fixture.tearDown());

function createToken(length) {
  return createHash('shake256', { outputLength: length }).digest('base64url').slice(0, length);
}

/** Returns the text of each QR code in the images, one a line. */
function scanImages(...fileNames) {
  const zbarArguments = ['--quiet', '--raw', '--nodbus', '-Sdisable', '-Sqrcode.enable'];
  return runProgram('zbarimg', [...zbarArguments, ...fileNames], fixture.directory);
}

/** Returns the file names of the rendered pages. */
function renderCards(dpi) {
  runProgram(
    'pdftoppm',
    ['-gray', '-r', String(dpi), 'cards/cards.pdf', 'page'],
    fixture.directory,
  );
  return fixture.listFiles().filter((fileName) => fileName.startsWith('page'));
}

function readCardText() {
  return runProgram('pdftotext', ['cards/cards.pdf', '-'], fixture.directory);
}

describe('create', () => {
  test.each([
    ['a non-ASCII provider id', ['--provider-id', 'Müller 倉庫']],
    ['a token that needs the largest symbol', ['--token', createToken(2650)]],
  ])('writes a PNG that decodes to a code with %s', (_, extraArguments) => {
    fixture.createCode(url, ['--png', 'code.png', ...extraArguments]);

    expect(scanImages('code.png')).toBe(fixture.readFile('code.json'));
  });

  test('prints a QR code that decodes to the code', () => {
    fixture.writeFile('terminal.pgm', encodePgm(drawTerminalOutput(fixture.createCode(url))));

    expect(scanImages('terminal.pgm')).toBe(fixture.readFile('code.json'));
  });
});

describe('batch', () => {
  test("writes a PNG that decodes to its row's code", () => {
    fixture.runBatch(`url\n${url}/1\n${url}/2`);

    expect(scanImages('cards/card-0002.png')).toBe(fixture.readFile('cards/card-0002.json'));
  });

  test('writes a PDF in which every card decodes, whatever its size', () => {
    const tokenLengths = [0, 20, 40, 40, 300, 2650, 32, 800, 32];
    fixture.runBatch(
      ['url,token', ...tokenLengths.map((length) => `${url},${createToken(length)}`)].join('\n'),
    );

    const scannedTexts = scanImages(...renderCards(300)).match(/.+\n/g);

    const codeTexts = tokenLengths.map((_, index) =>
      fixture.readFile(`cards/card-000${index + 1}.json`),
    );
    expect(scannedTexts.sort()).toEqual(codeTexts.sort());
  });

  test.each([32, 100, 200, 400, 800])(
    'writes a card with a token of %i characters that decodes from a blurred 150 dpi rendering',
    (tokenLength) => {
      fixture.runBatch(`url,token\n${url},${createToken(tokenLength)}`);
      const page = decodePgm(readFileSync(fixture.getPath(renderCards(150)[0])));

      fixture.writeFile('blurred.pgm', encodePgm(blurImage(page)));

      expect(scanImages('blurred.pgm')).toBe(fixture.readFile('cards/card-0001.json'));
    },
  );

  test.each(['Łódź (Müller) \\ 1', 'Фургон 2', '倉庫'])('prints the label %s', (label) => {
    fixture.runBatch(`label,url\n${label},${url}`);

    expect(readCardText()).toContain(label);
  });

  test('prints neither the token nor the URL path as text', () => {
    fixture.runBatch(`url,token\n${url}/secret-path,secret-token`);

    expect(readCardText()).toContain('hooks.fleet.example');
    expect(readCardText()).not.toContain('secret-');
  });
});
