import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type {
  Binding,
  ButtonState,
  DeliveryProblem,
  DeviceState,
  Settings,
} from '../../modules/relay';
import { initialConfiguration } from '../../src/store/AppStore';
import { FakeRelay } from '../stand-ins/FakeRelay';
import { SimulatorClient } from '../support/SimulatorClient';
import { defaultSetupCodeFields } from '../support/setupCodes';
import { AppDriver, van } from './AppDriver';
import { InterceptingChannel } from './InterceptingChannel';

const savedAt = '2026-01-01T00:00:00.000Z';

type BindingOptions = Partial<Binding> & { url?: string; token?: string | null };

/** The app on `FakeRelay`. The `seed` methods prepare saved data, before `openApp`. */
export class ScreenFixture extends AppDriver {
  constructor(
    /** Answers each POST. */
    readonly postRequest = jest.fn().mockResolvedValue({ httpStatus: 200 }),
    readonly channel = new InterceptingChannel(new FakeRelay(postRequest)),
  ) {
    super(new SimulatorClient(channel));
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  }

  async seedButton(hardware = van, name = 'Van', binding: Binding | null = null) {
    const { buttonId: id, serial } = hardware;
    const current = (await this.relay.getConfiguration()) ?? initialConfiguration;
    const buttons = [...current.buttons, { id, serial, name, pairedAt: savedAt, binding }];
    await this.relay.addButton(hardware);
    await this.relay.setConfiguration({ ...current, buttons });
  }

  /** By default, the binding is that of `createSetupCodeText()`. */
  async seedBoundButton(options: BindingOptions = {}, hardware = van, name = 'Van') {
    const {
      url = defaultSetupCodeFields.url,
      token = defaultSetupCodeFields.tok,
      ...overrides
    } = options;
    const { buttonId } = hardware;
    await this.seedButton(hardware, name, {
      id: `${buttonId}-binding`,
      providerId: defaultSetupCodeFields.pid,
      host: new URL(url).host,
      urlRef: `${buttonId}.url`,
      tokenRef: token === null ? null : `${buttonId}.token`,
      signingKeyRef: `${buttonId}.signingKey`,
      bindingVersion: defaultSetupCodeFields.ver,
      eventsEnabled: { single: true, double: true, hold: true },
      createdAt: savedAt,
      updatedAt: savedAt,
      ...overrides,
    });
    await this.relay.setSecret(`${buttonId}.url`, url);
    await this.relay.setSecret(`${buttonId}.signingKey`, defaultSetupCodeFields.k);
    if (token !== null) await this.relay.setSecret(`${buttonId}.token`, token);
  }

  async seedSettings(changes: Partial<Settings>) {
    const current = (await this.relay.getConfiguration()) ?? initialConfiguration;
    await this.relay.setConfiguration({
      ...current,
      settings: { ...current.settings, ...changes },
    });
  }

  /** Reports that each button's presses wait, or that its last request failed, with `problem`. */
  async emitServerProblem(problem: Partial<DeliveryProblem>, changes: Partial<ButtonState> = {}) {
    const serverProblem = {
      errorCode: 'httpError' as const,
      httpStatus: null,
      redirectHost: null,
      ...problem,
    };
    await this.emitDeviceState({}, { serverProblem, ...changes });
  }

  async pressRepeatedly(pressCount: number) {
    for (let index = 0; index < pressCount; index += 1) await this.pressButton();
  }

  /** Presses a button whose request the server answers with `httpStatus`. */
  async pressWithResponse(httpStatus: number, hardware = van) {
    this.postRequest.mockResolvedValueOnce({ httpStatus });
    await this.pressButton('single', hardware);
  }

  /** Launches the app on Scan QR, and scans `text`. */
  async openScannedCode(text: string, scanUrl = '/scan') {
    await this.openApp(scanUrl);
    await this.showCodeToCamera(text);
  }

  async getNewestEvent() {
    const [event] = await this.relay.listEvents({ limit: 1 });
    return event!;
  }

  async emitNotification(method: string, params: object) {
    await act(async () => this.channel.emitNotification(method, params));
  }

  /** Reports the current device state with `changes`, and `buttonChanges` for each button. */
  async emitDeviceState(changes: Partial<DeviceState>, buttonChanges: Partial<ButtonState> = {}) {
    const state = await this.relay.getDeviceState();
    const buttons = state.buttons.map((button) => ({ ...button, ...buttonChanges }));
    await this.emitNotification('deviceStateChanged', { ...state, buttons, ...changes });
  }
}

export const saveFailureAlert = {
  title: "Couldn't save. Nothing was changed.",
  message: 'This iPhone is out of storage. Free up some space, then try again.',
};
