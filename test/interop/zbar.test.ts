import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { verifySetupCode } from '../../src/setup-code';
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
function renderCards(dpi, pdfName = 'cards/cards.pdf') {
  runProgram('pdftoppm', ['-gray', '-r', String(dpi), pdfName, 'page'], fixture.directory);
  return fixture.listFiles().filter((fileName) => fileName.startsWith('page'));
}

/** Returns the text of each card's QR code. */
function scanCards(pdfName) {
  const pageNames = renderCards(150, pdfName);
  const codeTexts = scanImages(...pageNames).match(/.+\n/g);
  fixture.deleteFiles(...pageNames);
  return codeTexts;
}

function readCardText(pdfName = 'cards/cards.pdf') {
  return runProgram('pdftotext', [pdfName, '-'], fixture.directory);
}

describe('create', () => {
  test.each([
    ['a non-ASCII provider id', ['--provider-id', 'Müller 倉庫']],
    ['a token that needs the largest symbol', ['--token', createToken(2650)]],
  ])('writes a PNG that decodes to a code with %s', (_, extraArguments) => {
    fixture.createCode(url, ['--png', 'code.png', ...extraArguments]);

    expect(scanImages('code.png')).toBe(fixture.readFile('code.json'));
  });

  test('writes a card that decodes to the code', () => {
    fixture.createCode(url, ['--pdf', 'card.pdf']);

    expect(scanCards('card.pdf')).toEqual([fixture.readFile('code.json')]);
  });

  test('titles the card with the button name', () => {
    fixture.createCode(url, ['--pdf', 'card.pdf', '--button-name', 'Van 7']);

    expect(readCardText('card.pdf')).toMatch(/^Van 7\n/);
  });

  test('prints on a card that replaces the key that it is for the same phone', () => {
    fixture.createCode(url);

    fixture.runCommandOrThrow([
      'create',
      '--previous',
      'code.json',
      '--rotate-key',
      '--pdf',
      'card.pdf',
    ]);

    expect(readCardText('card.pdf')).toContain('only on the iPhone that is already set up');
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
    const tokenLengths = [1, 20, 40, 40, 300, 2650, 32, 800, 32];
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

  test.each(['Łódź (Müller) \\ 1', 'Фургон 2', '倉庫', 'รถขนของ', 'Van 🚚'])(
    'prints the label %s',
    (label) => {
      fixture.runBatch(`label,url\n${label},${url}`);

      expect(readCardText()).toContain(label);
    },
  );

  test.each(['شاحنة الشمال', 'משאית צפון', 'किताब', 'Van 🇩🇪', '𠮷野家'])(
    'prints the default title in place of the label %s',
    (label) => {
      fixture.runBatch(`label,url\n${label},${url}`);

      expect(readCardText()).toMatch(/^Set up your button\n/);
    },
  );

  test.each(['not in the Camera app', 'Don’t swipe Button Relay away'])(
    'prints the instruction "%s"',
    (instruction) => {
      fixture.runBatch(`url\n${url}`);

      expect(readCardText()).toContain(instruction);
    },
  );

  test('prints neither the token nor the URL path as text', () => {
    fixture.runBatch(`url,token\n${url}/secret-path,secret-token`);

    expect(readCardText()).toContain('hooks.fleet.example');
    expect(readCardText()).not.toContain('secret-');
  });
});

describe('batch --previous', () => {
  const vanNumbers = Array.from({ length: 200 }, (_, index) => index + 1);
  const timeoutMs = 300_000;

  /** Half of the rows have a serial, and the others only a label. */
  function createSpreadsheet(numbers, tokenPrefix) {
    const rows = numbers.map((number) => {
      const serial = number % 2 === 0 ? `BG12-A${10_000 + number}` : '';
      return `Van ${number},${serial},${url},${tokenPrefix}-${number}`;
    });
    return ['label,serial,url,token', ...rows].join('\n');
  }

  /** Verifies each scanned card as the app does, against the code that its van's button holds. */
  function bindButtons(pdfName, codesByName = {}) {
    const entries = scanCards(pdfName).map((text) => {
      const name = JSON.parse(text).button_name;
      const code = codesByName[name];
      const binding = code ? { ...code, signingKey: code.secrets.signingKey } : null;
      return [name, verifySetupCode(text, new Date(), binding).setupCode];
    });
    return Object.fromEntries(entries);
  }

  function listTokens(codesByName) {
    return vanNumbers.map((number) => codesByName[`Van ${number}`]?.secrets.token);
  }

  test(
    'reissues 200 cards from a reordered spreadsheet, and each bound button accepts its own',
    () => {
      fixture.runBatch(createSpreadsheet(vanNumbers, 'first'));
      const firstCodes = bindButtons('cards/cards.pdf');
      // 77 and 200 are coprime, so this is a permutation.
      const reorderedNumbers = vanNumbers.map((number) => ((number * 77) % 200) + 1);

      fixture.runReissue(createSpreadsheet(reorderedNumbers, 'second'));
      const secondCodes = bindButtons('cards-2/cards.pdf', firstCodes);

      expect(listTokens(firstCodes)).toEqual(vanNumbers.map((number) => `first-${number}`));
      expect(listTokens(secondCodes)).toEqual(vanNumbers.map((number) => `second-${number}`));
    },
    timeoutMs,
  );
});
