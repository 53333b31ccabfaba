import { RelayClient } from '../../../modules/relay';
import type { Services } from '../Services';
import { SymbolImage } from './SymbolImage';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { keychain } from './keychain';
import { notifications } from './notifications';
import { relayChannel } from './relayModule';
import { system } from './system';

export function createDeviceServices(): Services {
  return {
    relay: new RelayClient(relayChannel),
    keychain,
    camera,
    notifications,
    dialogs,
    system,
    SymbolImage,
  };
}
