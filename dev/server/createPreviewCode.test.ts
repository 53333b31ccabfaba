import { verifySetupCode } from '../../src/setup-code';
import { createPreviewCode } from './createPreviewCode';

const url = 'https://127.0.0.1:8787/hook';

test.each([
  ['valid', { isAccepted: true }],
  ['tampered', { reason: 'invalid_signature' }],
  ['hostile', { reason: 'invalid_signature' }],
])('a rebind with the next %s code has the result %j', (kind, expectedResult) => {
  const { setupCode } = verifySetupCode(createPreviewCode('valid', url, 1), new Date(), null);
  const binding = { ...setupCode, signingKey: setupCode.secrets.signingKey };

  const result = verifySetupCode(createPreviewCode(kind, url, 2), new Date(), binding);

  expect(result).toMatchObject(expectedResult);
});
