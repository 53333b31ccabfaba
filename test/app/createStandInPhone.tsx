import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { useEffect } from 'react';
import { View } from 'react-native';
import type { CodeScannerProps, PermissionStatus, Services } from '../../src/services/Services';
import type { SimulatorClient } from '../support/SimulatorClient';

function createPermission() {
  const permission = {
    status: 'undetermined' as PermissionStatus,
    /** The user's answer to the system prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    getPermission: async () => permission.status,
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => {
      if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
      return permission.status;
    }),
  };
  return permission;
}

/**
 * Returns `Services` whose functions are Jest mocks. By default the user grants every permission,
 * confirms every dialog, and picks the first option. `events` emits what the phone would report:
 * `cameraCode`, `cameraError`, `notificationTap`, `network` and `appState`.
 */
export function createStandInPhone(relay: SimulatorClient) {
  const events = new EventEmitter().setMaxListeners(0);

  function subscribeTo(eventName: string) {
    return (listener: (value: any) => void) => {
      events.on(eventName, listener);
      return () => void events.off(eventName, listener);
    };
  }

  function CodeScanner({ isActive, onCodeScanned, onError }: CodeScannerProps) {
    useEffect(() => subscribeTo('cameraCode')(onCodeScanned), [onCodeScanned]);
    useEffect(() => subscribeTo('cameraError')(onError), [onError]);
    return <View testID={isActive ? 'active-camera' : 'inactive-camera'} />;
  }

  const services = {
    relay,
    keychain: {
      getSecret: jest.fn(async (key: string) => (await relay.listSecrets())[key] ?? null),
      setSecret: jest.fn((key: string, value: string) => relay.setSecret(key, value)),
    },
    camera: Object.assign(createPermission(), {
      CodeScanner,
      scanPhoto: jest.fn().mockResolvedValue(null),
    }),
    notifications: Object.assign(createPermission(), {
      subscribeToTaps: subscribeTo('notificationTap'),
    }),
    dialogs: {
      showAlert: jest.fn().mockResolvedValue(undefined),
      confirmAction: jest.fn().mockResolvedValue(true),
      chooseOption: jest.fn().mockResolvedValue(0),
    },
    system: {
      appVersion: '1.2.3',
      createUuid: randomUUID,
      authenticateUser: jest.fn().mockResolvedValue('authenticated'),
      openSettings: jest.fn().mockResolvedValue(undefined),
      readClipboard: jest.fn().mockResolvedValue(''),
      shareFile: jest.fn().mockResolvedValue(undefined),
      playHaptic: jest.fn(),
      subscribeToNetwork: subscribeTo('network'),
      subscribeToAppState: subscribeTo('appState'),
    },
    SymbolImage: jest.fn().mockReturnValue(null),
  } satisfies Services;

  return { ...services, events };
}
