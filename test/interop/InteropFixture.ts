import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { writeBindingSecrets } from '../../src/features/buttons/bindingSecrets';
import type { Keychain } from '../../src/services/Services';
import { verifySetupCode } from '../../src/setup-code';
import { buttonId, serial } from '../contract/RelayFixture';
import { readCodeBlocks } from '../docs/markdown';
import { EngineFixture } from '../engine/EngineFixture';
import { CommandFixture } from '../support/CommandFixture';
import { createCertificates, getTrustingCommand } from './certificates';
import { runProgram } from './programs';

const repositoryRoot = path.resolve(__dirname, '../..');

interface RecipeValues {
  origin: string;
  /** The content of `token.txt`. */
  token?: string;
  /** Further options, in shell syntax. */
  options?: string;
}

/** The real engine, bound by setup codes. */
export class InteropFixture extends EngineFixture {
  /** Its directory also holds the certificates and the receiver's files. */
  readonly command = new CommandFixture();

  /** The engine speaks TLS, and trusts the CA of `createCertificates`. */
  async setUpWithTls(): Promise<void> {
    this.command.setUp();
    createCertificates(this.command.directory);
    const wrapperCommand = getTrustingCommand(this.command.directory);
    await this.setUp({ plainHttpLoopback: false, wrapperCommand });
  }

  /** The engine reaches `endpoint` directly. */
  async setUpWithoutTls(): Promise<void> {
    this.command.setUp();
    await this.setUp();
  }

  override async tearDown(): Promise<void> {
    await super.tearDown();
    this.command.tearDown();
  }

  /** Returns the text of the code that `setup-code create` makes. */
  createCode(url: string, extraArguments: string[] = []): string {
    this.command.createCode(url, extraArguments);
    return this.command.readFile('code.json');
  }

  /** Runs the command under `heading` in webhook.md for `origin`, and returns the code's text. */
  createRecipeCode(heading: string, { origin, token = '', options = '' }: RecipeValues): string {
    const [documentedCommand = ''] = readCodeBlocks('webhook.md', 'sh', heading);
    const script = documentedCommand
      .replace('npm run', 'npm --prefix "$0" run')
      .replace(' create', ` create --json code.json ${options}`)
      .replace(/https:\/\/[^/]+/, origin);
    this.command.writeFile('token.txt', token);
    rmSync(this.command.getPath('code.json'), { force: true });
    runProgram('sh', ['-c', script, repositoryRoot], this.command.directory);
    return this.command.readFile('code.json');
  }

  /** Pairs the button and binds it as the app does on Confirm. */
  async bindButton(codeText: string, buttonName = 'Van'): Promise<void> {
    const verification = verifySetupCode(codeText, new Date(), null);
    if (!verification.isAccepted) throw new Error(verification.detail);
    const { secrets, ...bindingFields } = verification.setupCode;
    const keychain: Keychain = {
      getSecret: async (key) => (await this.relay.listSecrets())[key] ?? null,
      setSecret: (key, value) => this.relay.setSecret(key, value),
    };
    const secretReferences = await writeBindingSecrets(keychain, randomUUID(), secrets);
    const configuration = this.createConfiguration({ ...bindingFields, ...secretReferences });
    configuration.buttons[0].name = buttonName;

    await this.relay.addButton({ buttonId, serial, batteryVoltage: 3 });
    await this.relay.setConfiguration(configuration);
  }
}
