import { version } from '../../package.json';
import type { SystemServices } from '../../src/services/Services';
import type { PreviewClient } from '../PreviewClient';
import { dialogs } from './dialogs';

export function createSystem(client: PreviewClient): SystemServices {
  return {
    appVersion: version,
    createUuid: () => crypto.randomUUID(),
    authenticateUser: async (reason) => {
      const options = { title: 'Face ID', message: reason, confirmLabel: 'Unlock' };
      return (await dialogs.confirmAction(options)) ? 'authenticated' : 'rejected';
    },
    openSettings: () =>
      dialogs.showAlert({
        title: 'Settings',
        message: 'In the preview, the phone’s switches are in the control panel.',
      }),
    readClipboard: () => navigator.clipboard.readText().catch(() => ''),
    shareFile: ({ name, text }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text]));
      link.download = name;
      link.click();
      return Promise.resolve();
    },
    playHaptic: () => {},
    subscribeToNetwork: (listener) =>
      client.subscribeToState(({ controls }) => listener(controls.isNetworkOn)),
    // On a phone, a permission changes during a visit to the Settings app.
    subscribeToAppState: (listener) =>
      client.subscribeToPreview('permissionsChanged', () => {
        listener('background');
        listener('active');
      }),
  };
}
