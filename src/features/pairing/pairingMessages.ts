import type { PairingFailure } from '../../../modules/relay';
import { bluetoothMessages } from '../buttons/buttonLabels';

interface Message {
  title: string;
  message: string;
}

const holdMessage = {
  title: 'Hold for 7 seconds',
  message: 'Keep the button next to this iPhone, and hold it down until it is found.',
};

export const progressMessages = {
  idle: holdMessage,
  waitingForBluetooth: {
    title: 'Waiting for Bluetooth',
    message: 'If this iPhone asks, allow Button Relay to use Bluetooth.',
  },
  searching: holdMessage,
  connecting: { title: 'Button found', message: 'You can let go. If this iPhone asks, tap Pair.' },
  verifying: { title: 'Almost done', message: 'Keep the button next to this iPhone.' },
} satisfies Record<string, Message>;

export type ProgressStep = keyof typeof progressMessages;

const resetTitle = 'Hold 7 s to reset';

export const failureMessages: Record<PairingFailure, Message> = {
  bluetoothOff: bluetoothMessages.poweredOff,
  bluetoothUnauthorized: bluetoothMessages.unauthorized,
  bluetoothUnsupported: bluetoothMessages.unsupported,
  notFound: {
    title: 'No button found',
    message: 'Tap Retry, then hold the button for 7 seconds near this iPhone.',
  },
  staleSystemPairing: {
    title: resetTitle,
    message: 'This iPhone has an old pairing for the button. Forget it in Settings > Bluetooth.',
  },
  connectedToAnotherDevice: {
    title: resetTitle,
    message: 'The button is in use elsewhere. Disconnect it from the other phone or hub.',
  },
  tooManyApps: {
    title: resetTitle,
    message: 'The button is paired with too many apps. Remove it from another app.',
  },
  pairingDeclined: {
    title: 'Pairing was cancelled',
    message: 'Try again, and tap Pair when this iPhone asks.',
  },
  lockedToAnotherBrand: {
    title: 'This button is locked to another brand',
    message: "It works only with that brand's app. Use another button.",
  },
  verificationFailed: {
    title: "This button couldn't be verified",
    message: 'Try again. If it keeps failing, ask the seller for another button.',
  },
  connectionLimitReached: {
    title: 'Too many Bluetooth devices',
    message: 'Disconnect another Bluetooth device, then try again.',
  },
  connectionFailed: { title: "Couldn't connect", message: 'Move closer and try again.' },
};
