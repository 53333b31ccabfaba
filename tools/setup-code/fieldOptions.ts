import { InvalidArgumentError, Option, type Command } from 'commander';
import { setupCodeFields } from '../../src/setup-code';
import { presetNames } from './presets';
import { trimText } from './text';

export function parseInteger(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(text);
}

/** Accepts both `--events single,hold` and `--events single --events hold`. */
function collectEvents(text: string, events: string[] = []): string[] {
  return [...new Set([...events, ...(text.toLowerCase().match(/[^\s,;]+/g) ?? [])])];
}

/** Throws no `InvalidArgumentError`, for which commander would print the secret `text`. */
function collectHeader(text: string, headers: Record<string, string> = {}): Record<string, string> {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 1) throw new Error('--header must have the form "Name: value"');
  const name = trimText(text.slice(0, colonIndex));
  if (Object.hasOwn(headers, name)) throw new Error(`--header sets ${name} twice`);
  const value = trimText(text.slice(colonIndex + 1));
  // An unset shell variable must not yield a code that fails every press.
  if (value === '') throw new Error(`--header has no value for ${name}`);
  return { ...headers, [name]: value };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

export function createOmitOption(): Option {
  const optionalFields = setupCodeFields.filter(({ isRequired }) => !isRequired);
  return new Option('--omit <fields...>', 'drop fields of the previous code').choices(
    optionalFields.map(({ name }) => name),
  );
}

/** Adds the options that `create` and `batch` share. */
export function addDeliveryOptions(command: Command): Command {
  return command
    .optionsGroup('Delivery:')
    .addOption(
      new Option(
        '--preset <name>',
        'the fields that a receiver needs; by default, chosen from the URL',
      ).choices(presetNames),
    )
    .option('--events <list>', 'ev: presses to send (default: single,double,hold)', collectEvents)
    .option('--token-header-name <name>', 'send the token verbatim in this header, not as Bearer')
    .option('--header <name:value>', 'extra header, kept as a secret; repeatable', collectHeader)
    .option('--body-template <json>', 'request body, such as \'{"text":"{{event}}"}\'', parseJson)
    .option('--accept-redirect', 'count a 302 or 303 as delivered')
    .addOption(
      new Option(
        '--accept-redirect-host <host>',
        'count only a 302 or 303 to this host as delivered',
      )
        .argParser(trimText)
        .conflicts('acceptRedirect'),
    )
    .option('--ttl-seconds <seconds>', 'expire an unsent press after 5 to 86400 s', parseInteger)
    .option('--send-single-on-release', 'send a single press on release; turns double off')
    .option('--send-test-on-confirm', 'send a test when the user confirms the code')
    .option('--retry-until-expiry', 'keep retrying while the endpoint is down or answers 404')
    .option(
      '--preconnect-path <path>',
      'send HEAD for this path when the button goes down, to open the connection early',
      trimText,
    );
}
