import {
  requestBodyFields,
  requestHeaders,
  setupCodeFields,
  signingRules,
  verifySetupCode,
} from '../../src/setup-code';
import { readCodeBlocks, readSection, readTable } from './markdown';

describe('the Payload Format screen and the docs have the same', () => {
  test('setup code fields', () => {
    expect(readTable('setup-code.md', 'Fields')).toEqual(
      setupCodeFields.map(({ name, isRequired, description }) => [
        name,
        isRequired ? 'Yes' : 'No',
        description,
      ]),
    );
  });

  test('signing rules', () => {
    expect(readSection('setup-code.md', 'Signing').match(/(?<=^\d\. ).+/gm)).toEqual(signingRules);
  });

  test.each([
    ['Headers', requestHeaders],
    ['Body', requestBodyFields],
  ])('table under "%s"', (heading, fields) => {
    expect(readTable('webhook.md', heading)).toEqual(
      fields.map(({ name, description }) => [name, description]),
    );
  });
});

test('the app accepts the example in setup-code.md', () => {
  const [text] = readCodeBlocks('setup-code.md', 'json');

  expect(verifySetupCode(text, new Date(), null)).toMatchObject({ isAccepted: true });
});
