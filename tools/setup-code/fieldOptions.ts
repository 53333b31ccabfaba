import { InvalidArgumentError, Option, type Command } from 'commander';
import { presetNames } from './presets';

export function trimText(text: string): string {
  return text.trim();
}

export function parseInteger(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(text);
}

/** Accepts both `--events single,hold` and `--events single --events hold`. */
function collectEvents(text: string, events: string[] = []): string[] {
  return [...new Set([...events, ...(text.toLowerCase().match(/[^\s,;]+/g) ?? [])])];
}

function collectHeader(text: string, headers: Record<string, string> = {}): Record<string, string> {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 1) throw new InvalidArgumentError('Expected "Name: value".');
  const name = text.slice(0, colonIndex).trim();
  if (Object.hasOwn(headers, name)) throw new InvalidArgumentError(`${name} is already set.`);
  return { ...headers, [name]: text.slice(colonIndex + 1).trim() };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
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
    .option('--header <name:value>', 'extra header, not for secrets; repeatable', collectHeader)
    .option('--body-template <json>', 'request body, such as \'{"text":"{{event}}"}\'', parseJson)
    .option('--accept-redirect', 'count a 302 or 303 as delivered')
    .option('--ttl-seconds <seconds>', 'expire an unsent press after 5 to 86400 s', parseInteger)
    .option('--send-single-on-release', 'send a single press on release; turns double off');
}
