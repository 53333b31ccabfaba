import { text as readText } from 'node:stream/consumers';
import { Command, Option } from 'commander';
import { CardDocument } from './CardDocument';
import { findLabelFontPath } from './cardFonts';
import type { CodeOptions } from './codeFields';
import { addDeliveryOptions, createOmitOption, parseInteger } from './fieldOptions';
import { issueCode, type IssuedCode } from './issueCode';
import {
  exchangedKeyVariable,
  readExchangedKey,
  readPreviousCode,
  type PreviousCode,
} from './previousCode';
import { renderPng, renderSvg, renderTerminalText } from './qrRenderers';
import { createPrintSymbol, createTerminalSymbol } from './qrSymbol';
import { writeSecretFiles, type SecretFile } from './secretFiles';
import { formatSummary } from './summary';
import { trimText } from './text';
import { findWarnings, printWarning } from './warnings';

interface CreateOptions extends CodeOptions {
  tokenStdin?: boolean;
  previous?: string;
  png?: string;
  svg?: string;
  pdf?: string;
  json?: string;
}

const environmentHelp = `
Environment:
  ${exchangedKeyVariable}  the signing_key that the endpoint gave the phone. With
                            --previous, it signs the code, which needs a new token
                            and gets a new k`;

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
    .option('--pdf <file>', 'write a card to print, titled with the button name')
    .option('--json <file>', 'write the text of the code, which --previous needs later')
    .optionsGroup('Rotation:')
    .option('--previous <file>', 'create the next version of this code, keeping its other fields')
    .addOption(
      new Option('--rotate-key', 'replace k with a new random key').conflicts('signingKey'),
    )
    .addOption(createOmitOption()),
)
  .addHelpText('after', environmentHelp)
  .action(createCode);

async function createCode(options: CreateOptions): Promise<void> {
  const now = new Date();
  const previousCode = readPreviousCode(options.previous, now);
  if (!previousCode && !options.url) throw new Error('pass --url <url> or --previous <file>');
  if (!previousCode && (options.rotateKey || options.omit)) {
    throw new Error('--rotate-key and --omit need --previous <file>');
  }
  const codeOptions = { ...options, token: await readToken(options) };
  if (readExchangedKey() !== undefined) {
    validateExchangeOptions(codeOptions, previousCode);
    codeOptions.rotateKey = true;
  }
  const issuedCode = issueCode(codeOptions, now, previousCode);
  const { secrets, buttonName } = issuedCode.setupCode;
  const needsPreviousKey =
    previousCode !== undefined && previousCode.fields.k !== secrets.signingKey;
  const files = await renderFiles(issuedCode, options, needsPreviousKey);
  writeSecretFiles(files);

  console.log(`${formatSummary(issuedCode.setupCode)}\n`);
  files.forEach(({ filePath }) => console.log(`Wrote ${filePath}`));
  if (!options.json) console.log('To update a code later, create it with --json <file>.');
  // The QR code follows the summary, which would otherwise scroll its top out of the window.
  printQrCode(issuedCode.text);
  if (needsPreviousKey) console.log(formatKeyRotationNote(options.json));
  findWarnings({ url: secrets.url }).forEach(printWarning);
  if (options.pdf && buttonName && !findLabelFontPath(buttonName)) {
    printWarning('the button name is left off the card, which cannot print its script or emoji');
  }
}

/** A copy of the previous card holds its `tok` and `k`, so neither may become valid again. */
function validateExchangeOptions(
  { token, signingKey }: CodeOptions,
  previousCode?: PreviousCode,
): void {
  const prefix = `${exchangedKeyVariable} is set, so`;
  if (!previousCode) throw new Error(`${prefix} --previous <file> is required`);
  if (token === undefined || token === previousCode.fields.tok) {
    throw new Error(
      `${prefix} a new token is required; the previous card's token must stay revoked`,
    );
  }
  if (signingKey !== undefined) throw new Error(`${prefix} k is generated; remove --signing-key`);
}

async function readToken({ token, tokenStdin }: CreateOptions): Promise<string | undefined> {
  if (tokenStdin && process.stdin.isTTY) {
    console.error('Paste the token, then press Enter and Ctrl-D.');
  }
  const rawToken = tokenStdin ? await readText(process.stdin) : token;
  const trimmedToken = rawToken && trimText(rawToken);
  // An unset shell variable must not yield a code that fails every press.
  if (trimmedToken === '') {
    throw new Error(
      'the token is empty; for no token, leave out --token, --token-stdin and SETUP_CODE_TOKEN',
    );
  }
  return trimmedToken;
}

async function renderFiles(
  { text, setupCode }: IssuedCode,
  { png, svg, pdf, json }: CreateOptions,
  needsPreviousKey: boolean,
): Promise<SecretFile[]> {
  const symbol = createPrintSymbol(text);
  const files: SecretFile[] = [];
  if (png) files.push({ filePath: png, content: renderPng(symbol) });
  if (svg) files.push({ filePath: svg, content: renderSvg(symbol) });
  if (pdf) {
    const cardDocument = new CardDocument();
    cardDocument.addCard({
      label: setupCode.buttonName ?? '',
      setupCode,
      needsPreviousKey,
      symbolPng: renderPng(symbol),
      moduleCount: symbol.length,
    });
    files.push({ filePath: pdf, content: await cardDocument.finishPdf() });
  }
  if (json) files.push({ filePath: json, content: `${text}\n` });
  return files;
}

function formatKeyRotationNote(jsonPath = '<the --json file of this code>'): string {
  return (
    'This code replaces k, so it works only on a phone that has the previous key.\n' +
    `For a new phone or an unbound button, run "create --previous ${jsonPath}"\n` +
    `without --rotate-key or ${exchangedKeyVariable}, and with a token that is still valid.`
  );
}

function printQrCode(text: string): void {
  const symbol = createTerminalSymbol(text);
  console.log(`\n${renderTerminalText(symbol)}`);

  const columnCount = symbol.length;
  const lineCount = Math.ceil(symbol.length / 2);
  if (process.stdout.columns < columnCount || process.stdout.rows < lineCount) {
    printWarning(
      `the QR code needs ${columnCount} columns and ${lineCount} lines; ` +
        'enlarge the terminal, or use --png <file>',
    );
  }
}
