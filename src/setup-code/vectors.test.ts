import { vectors } from '../../docs/setup-code-vectors.json';
import { signSetupCode, verifySetupCode } from '.';

function createBinding(previousCode) {
  const { pid, ver, k } = JSON.parse(previousCode);
  return { providerId: pid, bindingVersion: ver, signingKey: k };
}

describe.each(['2026-01-01', '2099-12-31'])('with the clock at %s', (date) => {
  test.each(vectors)('the vector "$name" is $expected', ({ code, previousCode, expected }) => {
    const currentBinding = previousCode ? createBinding(previousCode) : null;

    const result = verifySetupCode(code, new Date(date), currentBinding);

    expect(result.isAccepted ? 'accepted' : result.reason).toBe(expected);
  });
});

test.each(vectors.filter(({ expected }) => expected === 'accepted'))(
  'signing the fields of the vector "$name" reproduces its sig',
  ({ code, previousCode }) => {
    const fields = JSON.parse(code);

    const text = signSetupCode(fields, JSON.parse(previousCode ?? code).k);

    expect(JSON.parse(text).sig).toBe(fields.sig.toLowerCase());
  },
);
