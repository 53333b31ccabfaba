// These checks refuse a code that the app would accept, but that cannot work.

import { requestBodyFields, type SetupCode } from '../../src/setup-code';
import type { CodeOptions } from './codeFields';

const serialPattern = /^[A-Z]{2}\d{2}-[A-Z]\d{5}$/;
const bodyFieldName = requestBodyFields.map(({ name }) => name).join('|');
// {{event}}, and {event} as in IFTTT's documented URL. ntfy fills {{.event}}, {{else}} and {{end}}.
const placeholderPattern = new RegExp(
  String.raw`\{\{ *(?!else\b|end\b)\w[\w.-]* *\}\}|\{(${bodyFieldName})\}`,
);

// How a spreadsheet saves a long number. Hex digits such as 1e10 have no separator and no sign.
const roundedNumber = String.raw`\d([.,]\d+[Ee][+-]?|[Ee]\+)\d{1,3}`;
// #N/A, #REF! and #DIV/0!, their translations such as #NV and #¡VALOR!, and LibreOffice's Err:502.
const formulaError = String.raw`(#N/[ABD]|#NV|#[¡¿]?\p{Lu}{3,}(/0)?[!?]|Err:5\d\d)`;
const roundedNumberPattern = new RegExp(`^-?${roundedNumber}$`);
const formulaErrorPattern = new RegExp(`^(${formulaError}|#{3,})$`, 'u');
const urlRoundedNumberPattern = new RegExp(`[/=]${roundedNumber}($|[/?&])`);
const urlFormulaErrorPattern = new RegExp(`${formulaError}($|[/?&])`, 'u');

export function isFormulaError(text: string): boolean {
  return formulaErrorPattern.test(text);
}

/** Takes `url` as typed, because the app percent-encodes braces and drops what follows a `#`. */
export function validateUrl(url: string): void {
  if (/^http:/i.test(url)) {
    throw new Error('url must start with https://; see docs/webhook.md#https-for-a-home-server');
  }
  if (placeholderPattern.test(url)) throw createPlaceholderError('url');
  if (/\S[\s\p{Cf}]+\S/u.test(url)) {
    throw new Error('url holds whitespace or an invisible character; write a space as %20');
  }
  if (urlFormulaErrorPattern.test(url)) {
    throw new Error('url holds a formula error, such as #N/A');
  }
  if (urlRoundedNumberPattern.test(url)) {
    throw new Error('url holds a rounded number, such as 1.23E+17; enter it again as text');
  }
}

export function validateSetupCode({ targetSerial, tokenHeaderName, secrets }: SetupCode): void {
  if (targetSerial !== null && !serialPattern.test(targetSerial)) {
    throw new Error('the serial does not have the form BG12-A34567, so no button can match it');
  }
  if (secrets.token !== null) validateToken(secrets.token, tokenHeaderName);
  for (const [name, value] of Object.entries(secrets.headers)) {
    if (placeholderPattern.test(value)) throw createPlaceholderError(`the header ${name}`);
  }
}

/** Refuses to send a token or header values that were issued for `previousHost` to another host. */
export function validateInheritedSecrets(
  { host, secrets }: SetupCode,
  options: CodeOptions,
  previousHost: string,
): void {
  if (host === previousHost) return;
  if (secrets.token !== null && options.token === undefined) {
    throw new Error(
      `the previous token is for ${previousHost}; pass a token for ${host}, or --omit tok`,
    );
  }
  if (Object.keys(secrets.headers).length > 0 && options.header === undefined) {
    throw new Error(
      `the previous headers are for ${previousHost}; pass --header for ${host}, or --omit headers`,
    );
  }
}

function validateToken(token: string, tokenHeaderName?: string): void {
  if (/^authorization: /i.test(token)) {
    throw new Error('the token starts with the header name "Authorization:"; pass only the token');
  }
  if (tokenHeaderName === undefined && /^bearer /i.test(token)) {
    throw new Error('the token starts with "Bearer ", which the app adds; remove that prefix');
  }
  if (roundedNumberPattern.test(token)) {
    throw new Error('the token is a rounded number, such as 1.23E+17; enter it again as text');
  }
  if (isFormulaError(token)) throw new Error('the token is a formula error, such as #N/A');
}

function createPlaceholderError(fieldDescription: string): Error {
  return new Error(
    `${fieldDescription} holds a placeholder, such as {{event}}; ` +
      'the app fills placeholders only in --body-template',
  );
}
