import { configure, screen } from '@testing-library/react-native';
import { AppDriver, van } from '../app/AppDriver';
import type { EngineFixture } from '../engine/EngineFixture';
import { createSetupCodeText } from '../support/setupCodes';

configure({ asyncUtilTimeout: 20_000 });

/** The app on `relay-harness`. All data is entered through the screens. */
export class AcceptanceDriver extends AppDriver {
  private constructor(private readonly engine: EngineFixture) {
    super(engine.relay);
  }

  /** Launches the app on the engine's current process, with real timers. */
  static async launchApp(engine: EngineFixture) {
    // The engine is another process, so its messages cannot be wrapped in `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    const app = new AcceptanceDriver(engine);
    await app.openApp();
    await jest.runOnlyPendingTimersAsync();
    jest.useRealTimers();
    return app;
  }

  /** Pairs a button from Home, and stops on the name form with `name` typed. */
  async pairButton(name = 'Van', hardware = van) {
    await this.tapControl('Pair button');
    await this.holdButtonForPairing(hardware);
    await this.typeName(name);
  }

  /** Pairs a button from Home, and scans `text` for it. */
  async pairAndScan(text: string, name?: string, hardware = van) {
    await this.pairButton(name, hardware);
    await this.tapControl('Scan setup code');
    await this.showCodeToCamera(text);
  }

  /** Pairs a button, binds it to the local endpoint, and stops on Button Detail. */
  async setUpButton(fields: Record<string, unknown> = {}, name?: string, hardware = van) {
    await this.pairAndScan(this.createCodeText(fields), name, hardware);
    await this.tapControl('Confirm');
    await screen.findByRole('button', { name: 'Test fire' });
  }

  /** Returns a signed setup code for the local endpoint. */
  createCodeText(fields: Record<string, unknown> = {}) {
    return createSetupCodeText({ url: this.engine.endpoint.getUrl(), ...fields });
  }
}
