import { execFileSync } from 'node:child_process';
import { verifySetupCode } from '../../src/setup-code';
import { defaultSetupCodeFields, issueTime } from '../support/setupCodes';
import { readCodeBlocks } from './markdown';

interface Signer {
  /** The language of the code block in setup-code.md. */
  language: string;
  /** A command that takes source code as its last argument. */
  command: string[];
  /** A statement that prints the code for the environment variables FIELDS and KEY. */
  signStatement: string;
}

export function describeSigner({ language, command, signStatement }: Signer): void {
  const [program, ...programArguments] = command;
  const [source] = readCodeBlocks('setup-code.md', language);

  /** Returns the last line of the output. */
  function runSource(code: string, env = {}): string {
    const options = { encoding: 'utf8', env: { ...process.env, ...env } } as const;
    return execFileSync(program, [...programArguments, code], options)
      .trim()
      .split('\n')
      .at(-1);
  }

  describe(`the ${language} signer in setup-code.md`, () => {
    test('prints a code that the app accepts', () => {
      expect(verifySetupCode(runSource(source), new Date(), null)).toMatchObject({
        isAccepted: true,
      });
    });

    test('signs a rebind with nested and non-ASCII fields', () => {
      const binding = { providerId: 'Müller 🚚', bindingVersion: 0, signingKey: 'Schlüssel' };
      const fields = {
        ...defaultSetupCodeFields,
        pid: binding.providerId,
        body_template: { text: '"{{event}}"\n/', options: { z: [1, true, null], A: {} } },
      };

      const text = runSource(source + signStatement, {
        FIELDS: JSON.stringify(fields),
        KEY: binding.signingKey,
      });

      expect(verifySetupCode(text, issueTime, binding)).toMatchObject({ isAccepted: true });
    });
  });
}
