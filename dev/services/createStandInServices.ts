import type { Permission, PermissionStatus, Services } from '../../src/services/Services';
import { PreviewClient } from '../PreviewClient';
import { SymbolImage } from './SymbolImage';
import { createCamera } from './createCamera';
import { createSystem } from './createSystem';
import { dialogs } from './dialogs';
import './controls.css';
import './fonts.css';

export function createStandInServices(): Services {
  const client = new PreviewClient(new WebSocket(`ws://${process.env.EXPO_PUBLIC_PANEL_HOST}`));

  async function getPermission(): Promise<PermissionStatus> {
    const { controls } = await client.getState();
    return controls.arePermissionsGranted ? 'granted' : 'denied';
  }
  const permission: Permission = { getPermission, requestPermission: getPermission };

  return {
    relay: client,
    keychain: {
      getSecret: async (key) => (await client.listSecrets())[key] ?? null,
      setSecret: (key, value) => client.setSecret(key, value),
    },
    camera: createCamera(client, permission),
    notifications: {
      ...permission,
      subscribeToTaps: (listener) =>
        client.subscribeToPreview('notificationTapped', ({ eventId = null, buttonId = null }) =>
          listener({ eventId, buttonId }),
        ),
    },
    dialogs,
    system: createSystem(client),
    SymbolImage,
  };
}
