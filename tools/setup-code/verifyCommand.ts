import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import {
  extractSetupCode,
  getCanonicalJson,
  verifySetupCode,
  type JsonObject,
  type VerificationResult,
} from '../../src/setup-code';
import { readPreviousCode } from './previousCode';
import { formatSummary } from './summary';

interface VerifyOptions {
  previous?: string;
  json?: boolean;
}

export const verifyCommand = new Command('verify')
  .description('check a setup code as the app does; exit with 1 if it is rejected')
  .argument('<file>', 'the text of the code, also as pasted from a message')
  .option('--previous <file>', "check a rebind: the code that made the button's current binding")
  .option('--json', 'print only {"verdict": "accepted"}, or the rejection reason as the verdict')
  .action(verifyCode);

function verifyCode(filePath: string, options: VerifyOptions): void {
  const now = new Date();
  const currentBinding = readPreviousCode(options.previous, now)?.binding ?? null;
  const storedKeys = currentBinding ? [currentBinding.signingKey] : [];
  const { text, rejection } = extractSetupCode(readFileSync(filePath, 'utf8'), storedKeys);
  const result = rejection ?? verifySetupCode(text, now, currentBinding);

  console.log(options.json ? formatResultJson(result) : formatResultText(result, text));
  if (!result.isAccepted) process.exitCode = 1;
}

function formatResultJson(result: VerificationResult): string {
  return `{"verdict": "${result.isAccepted ? 'accepted' : result.reason}"}`;
}

function formatResultText(result: VerificationResult, text: string): string {
  if (result.isAccepted) return `Accepted\n\n${formatSummary(result.setupCode)}`;
  const rejection = `Rejected (${result.reason}): ${result.detail}`;
  if (result.reason !== 'invalid_signature') return rejection;
  return [
    rejection,
    'A code that rotates k verifies only with --previous set to the code before it.',
    '',
    'Canonical JSON, which holds the secrets:',
    getCanonicalJson(redactHeaderValues(text)),
  ].join('\n');
}

/** Unlike `tok` and `k`, a header value such as a gateway's secret is shared by a whole fleet. */
function redactHeaderValues(text: string): JsonObject {
  const fields = JSON.parse(text.trim()) as JsonObject;
  const headers = (fields.headers ?? {}) as JsonObject;
  for (const name of Object.keys(headers)) headers[name] = '[redacted]';
  return fields;
}
