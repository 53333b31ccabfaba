import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PressType } from '../../modules/relay';
import type { AppState } from '../../src/services/Services';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { HeldButton, SimulatorClient } from '../support/SimulatorClient';
import { createStandInPhone } from './createStandInPhone';

const fullBattery = { batteryVoltage: 3, batteryPercent: 100 };
export const van = { buttonId: 'van', serial: 'BG12-A34567', ...fullBattery };
export const gate = { buttonId: 'gate', serial: 'BG12-B76543', ...fullBattery };

/** Renders the real routes on any engine, and acts on them as the user and the phone do. */
export class AppDriver {
  readonly phone: ReturnType<typeof createStandInPhone>;

  constructor(readonly relay: SimulatorClient) {
    this.phone = createStandInPhone(relay);
  }

  /** Launches the app, and opens the screen at `url` above Home. */
  async openApp(url = '/') {
    await this.openLink('/');
    if (url !== '/') await act(async () => router.push(url));
  }

  /** Launches the app as a link from another app does. `renderRouter` turns on fake timers. */
  async openLink(initialUrl: string) {
    await renderRouter('./src/app', {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={this.phone}>{children}</ServicesContext>,
    });
  }

  /** Taps a control on the screen, whereas `pressButton` presses the hardware. */
  async tapControl(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('button', { name }));
  }

  /** Both taps arrive before the screen renders again. */
  async doubleTapControl(name: string | RegExp) {
    const control = await screen.findByRole('button', { name });
    await act(async () => {
      await fireEvent.press(control);
      await fireEvent.press(control);
    });
  }

  async setSwitch(name: string, value: boolean) {
    await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  }

  async typeName(text: string) {
    await fireEvent.changeText(await screen.findByLabelText('Name'), text);
  }

  async goBack() {
    await act(async () => router.back());
  }

  /** Taps a control that opens an action sheet, and picks `optionLabel` in it. */
  async chooseOption(controlName: string | RegExp, optionLabel: string) {
    this.phone.dialogs.chooseOption.mockImplementationOnce(async ({ labels }) => {
      expect(labels).toContain(optionLabel);
      return labels.indexOf(optionLabel);
    });
    await this.tapControl(controlName);
  }

  async holdButtonForPairing(button: HeldButton = van) {
    await act(() => this.relay.holdButtonForPairing(button));
  }

  async pressButton(type: PressType = 'single', { buttonId } = van) {
    await act(() => this.relay.simulatePress({ buttonId, type }));
  }

  async emitPhoneEvent(eventName: string, value?: unknown) {
    await act(async () => this.phone.events.emit(eventName, value));
  }

  async showCodeToCamera(text: string) {
    await screen.findByTestId('active-camera');
    await this.emitPhoneEvent('cameraCode', text);
  }

  async setAppState(appState: AppState) {
    await this.emitPhoneEvent('appState', appState);
  }

  async setNetworkAvailable(isAvailable: boolean) {
    await this.emitPhoneEvent('network', isAvailable);
    await act(() => this.relay.setNetworkAvailable(isAvailable));
  }

  /** Resolves to everything that the app has saved. */
  async readSavedState() {
    return {
      configuration: await this.relay.getConfiguration(),
      secrets: await this.relay.listSecrets(),
    };
  }

  async listSavedButtons() {
    return (await this.relay.getConfiguration())?.buttons ?? [];
  }
}
