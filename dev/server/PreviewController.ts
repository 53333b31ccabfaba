import { createJSONRPCNotification, type SimpleJSONRPCMethod } from 'json-rpc-2.0';
import * as z from 'zod/mini';
import type { ShownNotification } from '../../test/support/SimulatorClient';
import type {
  PreviewControls,
  PreviewNotifications,
  PreviewState,
  ShownCode,
} from '../PreviewClient';
import type { LocalEndpoint, ReceivedRequest } from './LocalEndpoint';
import type { RelayProxy } from './RelayProxy';
import { createPreviewCode } from './createPreviewCode';

interface PreviewOptions {
  relay: RelayProxy;
  endpoint: LocalEndpoint;
  appUrl: string;
  isNative: boolean;
}

const maxListedRequestCount = 50;
const pollIntervalMs = 200;

const controlsSchema = z.object({
  isNetworkOn: z.boolean(),
  isBluetoothOn: z.boolean(),
  arePermissionsGranted: z.boolean(),
  statusCode: z.int().check(z.gte(200), z.lte(599)),
  delayMs: z.int().check(z.gte(0), z.lte(60_000)),
});

function formatRequest({ method, url, headers, body }: ReceivedRequest): string {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
  return [`${method} ${url}`, ...headerLines, '', body].join('\n');
}

/** Answers the methods that `PreviewClient` adds to `SimulatorClient`. */
export class PreviewController {
  private controls: PreviewControls = {
    isNetworkOn: true,
    isBluetoothOn: true,
    arePermissionsGranted: true,
    statusCode: 200,
    delayMs: 0,
  };
  private heldButtonCount = 0;
  private codeVersion = 0;
  private publishedStateJson = '';

  constructor(private readonly options: PreviewOptions) {}

  startController(): void {
    const methods: Record<string, SimpleJSONRPCMethod> = {
      getState: () => this.getState(),
      updateControls: (changes: Partial<PreviewControls>) => this.updateControls(changes),
      holdNewButton: () => this.holdNewButton(),
      showCode: (code: ShownCode) => this.showCode(code),
      tapNotification: (notification: ShownNotification) =>
        this.sendNotification('notificationTapped', notification),
    };
    for (const [name, method] of Object.entries(methods)) {
      this.options.relay.rpcServer.addMethod(name, method);
    }
    // The engine reports neither a new configuration nor a local notification.
    setInterval(() => void this.publishState(), pollIntervalMs).unref();
  }

  private async getState(): Promise<PreviewState> {
    const { relay, endpoint, appUrl, isNative } = this.options;
    const buttons = (await relay.getConfiguration())?.buttons ?? [];
    return {
      isNative,
      appUrl,
      endpointUrl: endpoint.getUrl(),
      notifications: (await relay.listNotifications()).filter(({ isVisible }) => isVisible),
      controls: this.controls,
      buttons: buttons.map(({ id, name, binding }) => ({ id, name, isBound: binding !== null })),
      requests: endpoint.requests
        .slice(-maxListedRequestCount)
        .reverse()
        .map((request, index) => ({
          sequence: endpoint.requests.length - index,
          text: formatRequest(request),
        })),
    };
  }

  private async updateControls(changes: Partial<PreviewControls>): Promise<void> {
    const { relay, endpoint } = this.options;
    this.controls = controlsSchema.parse({ ...this.controls, ...changes });
    endpoint.statusCode = this.controls.statusCode;
    endpoint.delayMs = this.controls.delayMs;
    if (changes.isNetworkOn !== undefined) await relay.setNetworkAvailable(changes.isNetworkOn);
    if (changes.isBluetoothOn !== undefined) {
      await relay.setBluetoothState(changes.isBluetoothOn ? 'poweredOn' : 'poweredOff');
    }
    if (changes.arePermissionsGranted !== undefined)
      this.sendNotification('permissionsChanged', undefined);
    await this.publishState();
  }

  private holdNewButton(): Promise<void> {
    const buttonNumber = ++this.heldButtonCount;
    return this.options.relay.holdButtonForPairing({
      buttonId: `button-${buttonNumber}`,
      serial: `BG12-A${34_566 + buttonNumber}`,
      batteryVoltage: 2.98,
      batteryPercent: 88,
    });
  }

  private showCode(code: ShownCode): void {
    const text =
      'text' in code
        ? code.text
        : createPreviewCode(code.kind, this.options.endpoint.getUrl(), ++this.codeVersion);
    this.sendNotification('codeShown', { text });
  }

  private async publishState(): Promise<void> {
    const state = await this.getState();
    const stateJson = JSON.stringify(state);
    if (stateJson !== this.publishedStateJson) this.sendNotification('stateChanged', state);
    this.publishedStateJson = stateJson;
  }

  private sendNotification<Method extends keyof PreviewNotifications>(
    method: Method,
    params: PreviewNotifications[Method],
  ): void {
    this.options.relay.broadcastMessage(JSON.stringify(createJSONRPCNotification(method, params)));
  }
}
