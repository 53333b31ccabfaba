import { readFileSync } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { Command, Option } from 'commander';
import { setupCodeFields } from '../../src/setup-code';
import { addDeliveryOptions, parseInteger } from './fieldOptions';
import { issueCode, type CodeOptions } from './issueCode';
import { parsePreviousCode } from './previousCode';
import { renderPng, renderSvg, renderTerminalText } from './qrRenderers';
import { createQrSymbol } from './qrSymbol';
import { writeSecretFiles, type SecretFile } from './secretFiles';
import { formatSummary } from './summary';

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
    .option('--url <url>', 'the https endpoint; required without --previous')
    .addOption(new Option('--token <token>', 'tok: the token, if any').env('SETUP_CODE_TOKEN'))
    .option('--token-stdin', 'read the token from standard input')
    .option('--provider-id <id>', "pid: who issues the code (default: the URL's host name)")
    .option('--serial <serial>', 'bind: the only button that may use the code (default: any)')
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
  if (!options.url && !options.previous) throw new Error('pass --url <url> or --previous <file>');
  const token = options.tokenStdin ? await readTokenFromStdin() : options.token?.trim();
  const now = new Date();
  const previousCode =
    options.previous === undefined
      ? undefined
      : parsePreviousCode(readFileSync(options.previous, 'utf8'), now);
  const { text, setupCode } = issueCode({ ...options, token }, now, previousCode);
  const symbol = createQrSymbol(text);

  const files: SecretFile[] = [];
  if (options.png) files.push({ filePath: options.png, content: renderPng(symbol) });
  if (options.svg) files.push({ filePath: options.svg, content: renderSvg(symbol) });
  if (options.json) files.push({ filePath: options.json, content: `${text}\n` });
  writeSecretFiles(files);

  console.log(`${renderTerminalText(symbol)}\n\n${formatSummary(setupCode)}\n`);
  files.forEach(({ filePath }) => console.log(`Wrote ${filePath}`));
  if (!options.json)
    console.log('To be able to update a code later, create it with --json <file>.');
  if (process.stdout.columns < symbol.length) {
    console.warn(`warning: the QR code needs ${symbol.length} columns; widen the terminal`);
  }
}

async function readTokenFromStdin(): Promise<string> {
  if (process.stdin.isTTY) console.error('Paste the token, then press Enter and Ctrl-D.');
  const token = (await readText(process.stdin)).trim();
  if (token === '') throw new Error('--token-stdin is set, but standard input is empty');
  return token;
}
