import { verifySetupCode } from '../../src/setup-code';
import { createPreviewCode } from './createPreviewCode';

const url = 'https://127.0.0.1:8787/hook';

test.each([
  ['valid', { isAccepted: true }],
  ['tampered', { reason: 'invalid_signature' }],
  ['hostile', { reason: 'invalid_signature' }],
])('a bound button gives the next %s code the verdict %j', (kind, expectedVerdict) => {
  const { setupCode } = verifySetupCode(createPreviewCode('valid', url, 1), new Date(), null);
  const binding = { ...setupCode, signingKey: setupCode.secrets.signingKey };

  const verdict = verifySetupCode(createPreviewCode(kind, url, 2), new Date(), binding);

  expect(verdict).toMatchObject(expectedVerdict);
});
