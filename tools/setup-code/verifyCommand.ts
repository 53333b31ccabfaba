import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import {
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
  .argument('<file>', 'the JSON text of the code')
  .option('--previous <file>', "check a rebind: the code that made the button's current binding")
  .option('--json', 'print only {"verdict": "accepted"}, or the rejection reason as the verdict')
  .action(verifyCode);

function verifyCode(filePath: string, options: VerifyOptions): void {
  const now = new Date();
  const text = readFileSync(filePath, 'utf8');
  const currentBinding =
    options.previous === undefined ? null : readPreviousCode(options.previous, now).binding;
  const verdict = verifySetupCode(text, now, currentBinding);

  console.log(options.json ? formatVerdictJson(verdict) : explainVerdict(verdict, text));
  if (!verdict.isAccepted) process.exitCode = 1;
}

function formatVerdictJson(verdict: VerificationResult): string {
  return `{"verdict": "${verdict.isAccepted ? 'accepted' : verdict.reason}"}`;
}

function explainVerdict(verdict: VerificationResult, text: string): string {
  if (verdict.isAccepted) return `Accepted\n\n${formatSummary(verdict.setupCode)}`;
  const explanation = `Rejected (${verdict.reason}): ${verdict.detail}`;
  if (verdict.reason !== 'invalid_signature') return explanation;
  return [
    explanation,
    'A code that rotates k verifies only with --previous set to the code before it.',
    '',
    'Canonical JSON, which holds the secrets:',
    getCanonicalJson(JSON.parse(text.trim()) as JsonObject),
  ].join('\n');
}
