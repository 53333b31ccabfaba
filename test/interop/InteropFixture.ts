import { verifySetupCode, type SetupCode } from '../../src/setup-code';
import { buttonId, serial } from '../contract/RelayFixture';
import { EngineFixture } from '../engine/EngineFixture';
import { CommandFixture } from '../support/CommandFixture';
import { createCertificates, getTrustingCommand } from './certificates';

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

  /** Pairs the button and binds it as the app does on Confirm. */
  async bindButton(codeText: string, buttonName = 'Van'): Promise<SetupCode> {
    const verdict = verifySetupCode(codeText, new Date(), null);
    if (!verdict.isAccepted) throw new Error(verdict.detail);
    const { secrets, targetSerial: _targetSerial, ...bindingFields } = verdict.setupCode;
    const configuration = this.createConfiguration({
      ...bindingFields,
      urlRef: 'url',
      tokenRef: secrets.token === null ? null : 'token',
    });
    configuration.buttons[0].name = buttonName;

    await this.relay.addButton({ buttonId, serial, batteryVoltage: 3 });
    await this.relay.setSecret('url', secrets.url);
    if (secrets.token !== null) await this.relay.setSecret('token', secrets.token);
    await this.relay.setConfiguration(configuration);
    return verdict.setupCode;
  }
}
