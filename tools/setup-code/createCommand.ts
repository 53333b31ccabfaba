import { text as readText } from 'node:stream/consumers';
import { Command, Option } from 'commander';
import { setupCodeFields } from '../../src/setup-code';
import type { CodeOptions } from './codeFields';
import { addDeliveryOptions, parseInteger, trimText } from './fieldOptions';
import { issueCode } from './issueCode';
import { readPreviousCode } from './previousCode';
import { renderPng, renderSvg, renderTerminalText } from './qrRenderers';
import { createPrintSymbol, createTerminalSymbol } from './qrSymbol';
import { writeSecretFiles, type SecretFile } from './secretFiles';
import { formatSummary } from './summary';
import { findWarnings } from './warnings';

interface CreateOptions extends CodeOptions {
  tokenStdin?: boolean;
  previous?: string;
  png?: string;
  svg?: string;
  json?: string;
}

const optionalFieldNames = setupCodeFields
  .filter(({ isRequired }) => !isRequired)
  .map(({ name }) => name);

export const createCommand = addDeliveryOptions(
  new Command('create')
    .description('create one setup code and show it as a QR code')
    .optionsGroup('Fields:')
    .option('--url <url>', 'the https endpoint; required without --previous', trimText)
    .addOption(new Option('--token <token>', 'tok: the token, if any').env('SETUP_CODE_TOKEN'))
    .option('--token-stdin', 'read the token from standard input')
    .option('--provider-id <id>', "pid: who issues the code (default: the URL's host name)")
    .option(
      '--serial <serial>',
      'bind: the only button that may use the code (default: any)',
      trimText,
    )
    .option('--button-name <name>', 'the default name of a button that is paired for the code')
    .option('--signing-key <key>', 'k (default: 256 random bits, or the previous k)')
    .option('--binding-version <number>', 'ver (default: 1, or the previous ver + 1)', parseInteger)
    .option('--issued-at <seconds>', 'iat, in Unix time (default: now)', parseInteger)
    .optionsGroup('Output:')
    .option('--png <file>', 'write the QR code as PNG')
    .option('--svg <file>', 'write the QR code as SVG')
    .option('--json <file>', 'write the text of the code, which --previous needs later')
    .optionsGroup('Rotation:')
    .option('--previous <file>', 'create the next version of this code, keeping its other fields')
    .addOption(
      new Option('--rotate-key', 'replace k with a new random key').conflicts('signingKey'),
    )
    .addOption(
      new Option('--omit <fields...>', 'drop fields of the previous code').choices(
        optionalFieldNames,
      ),
    ),
).action(createCode);

async function createCode(options: CreateOptions): Promise<void> {
  const now = new Date();
  const previousCode =
    options.previous === undefined ? undefined : readPreviousCode(options.previous, now);
  if (!previousCode && !options.url) throw new Error('pass --url <url> or --previous <file>');
  if (!previousCode && (options.rotateKey || options.omit)) {
    throw new Error('--rotate-key and --omit need --previous <file>');
  }
  const token = await readToken(options);
  const { text, setupCode } = issueCode({ ...options, token }, now, previousCode);
  const files = renderFiles(text, options);
  writeSecretFiles(files);

  console.log(`${formatSummary(setupCode)}\n`);
  files.forEach(({ filePath }) => console.log(`Wrote ${filePath}`));
  if (!options.json) console.log('To update a code later, create it with --json <file>.');
  // The QR code follows the text, which would otherwise scroll its top out of the window.
  printQrCode(text);
  findWarnings({ serial: options.serial }).forEach((warning) =>
    console.warn(`warning: ${warning}`),
  );
}

async function readToken({ token, tokenStdin }: CreateOptions): Promise<string | undefined> {
  if (tokenStdin && process.stdin.isTTY) {
    console.error('Paste the token, then press Enter and Ctrl-D.');
  }
  const trimmedToken = (tokenStdin ? await readText(process.stdin) : token)?.trim();
  // An unset shell variable must not yield a code that fails every press.
  if (trimmedToken === '') {
    throw new Error(
      'the token is empty; for no token, leave out --token, --token-stdin and SETUP_CODE_TOKEN',
    );
  }
  return trimmedToken;
}

function renderFiles(text: string, { png, svg, json }: CreateOptions): SecretFile[] {
  const symbol = createPrintSymbol(text);
  const files: SecretFile[] = [];
  if (png) files.push({ filePath: png, content: renderPng(symbol) });
  if (svg) files.push({ filePath: svg, content: renderSvg(symbol) });
  if (json) files.push({ filePath: json, content: `${text}\n` });
  return files;
}

function printQrCode(text: string): void {
  const symbol = createTerminalSymbol(text);
  console.log(`\n${renderTerminalText(symbol)}`);

  const columnCount = symbol.length;
  const lineCount = Math.ceil(symbol.length / 2);
  if (process.stdout.columns < columnCount || process.stdout.rows < lineCount) {
    console.warn(
      `warning: the QR code needs ${columnCount} columns and ${lineCount} lines; ` +
        'enlarge the terminal, or use --png <file>',
    );
  }
}
