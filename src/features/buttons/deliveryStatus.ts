import type { ButtonConfiguration, ButtonState, RelayEvent } from '../../../modules/relay';
import type { PhoneState } from '../../store/AppStore';
import { statusIcons, type IconStyle } from '../../ui/Icon';
import { formatCount } from '../../ui/format';
import { explainError, getEventMessage, getWaitMessage } from '../events/deliveryMessages';

/** Everything that decides whether a button's presses are getting through. */
export interface ButtonSummary extends ButtonConfiguration, ButtonState {
  lastEvent: RelayEvent | undefined;
  areSecretsMissing: boolean;
}

export interface DeliveryStatus {
  icon: IconStyle;
  title: string;
  message: string;
  /** The link at which presses stop: from the button to the phone, or from there to the server. */
  brokenLink?: 'bluetooth' | 'internet';
  repair?: 'pair' | 'unbindAndScan' | 'openLastEvent';
}

type StatusRule = (button: ButtonSummary, phone: PhoneState) => DeliveryStatus | false;

function formatPressCount(count: number): string {
  return formatCount(count, 'press', 'presses');
}

/** The conditions that stop or delay presses, the most urgent first. */
const statusRules: StatusRule[] = [
  (_button, { storageError }) =>
    storageError !== null && {
      icon: statusIcons.failure,
      title: "Presses can't be saved",
      message: "Button Relay can't use this iPhone's storage.",
      brokenLink: 'internet',
    },
  ({ isPairingLost }) =>
    isPairingLost && {
      icon: statusIcons.failure,
      title: 'Pairing lost',
      message: 'The button was reset, or this iPhone forgot it. Its name and setup code are kept.',
      brokenLink: 'bluetooth',
      repair: 'pair',
    },
  ({ areSecretsMissing, waitReason }) =>
    (areSecretsMissing || waitReason === 'secretsMissing') && {
      icon: statusIcons.failure,
      title: 'Setup code missing',
      message: "It's no longer on this iPhone. Unbind the endpoint, then scan the code again.",
      brokenLink: 'internet',
      repair: 'unbindAndScan',
    },
  ({ pendingCount, waitReason }) =>
    pendingCount > 0 &&
    waitReason !== null && {
      icon: statusIcons.waiting,
      title: `${formatPressCount(pendingCount)} waiting`,
      message: getWaitMessage({ errorCode: waitReason }),
      brokenLink: 'internet',
    },
  (_button, { bluetoothState }) =>
    bluetoothState !== 'poweredOn' &&
    bluetoothState !== 'unknown' && {
      icon: statusIcons.failure,
      title: "Presses can't reach this iPhone",
      message: 'Buttons need Bluetooth.',
      brokenLink: 'bluetooth',
    },
  getLastFailureStatus,
  ({ binding }) =>
    binding === null && {
      icon: statusIcons.warning,
      title: 'No setup code yet',
      message: "Presses have nowhere to go until you scan your provider's code.",
      brokenLink: 'internet',
    },
  ({ connectionState }) =>
    connectionState !== 'connected' && {
      icon: statusIcons.warning,
      title: 'Button not connected',
      message: 'Bring it near this iPhone. Recent presses are sent when it reconnects.',
      brokenLink: 'bluetooth',
    },
  (_button, { isOnline }) =>
    !isOnline && {
      icon: statusIcons.waiting,
      title: 'Presses will wait',
      message: "They're saved, and go out when this iPhone is back online.",
      brokenLink: 'internet',
    },
  ({ pendingCount }) =>
    pendingCount > 0 && {
      icon: statusIcons.sending,
      title: `Sending ${formatPressCount(pendingCount)}`,
      message: 'Waiting for the server to answer.',
    },
];

function getLastFailureStatus({ binding, lastEvent }: ButtonSummary): DeliveryStatus | false {
  if (!binding || lastEvent?.status !== 'failed') return false;
  const title = lastEvent.type === 'test' ? 'Last test failed' : 'Last press failed';
  const repair = 'openLastEvent';
  if (Date.parse(lastEvent.occurredAt) >= Date.parse(binding.updatedAt)) {
    const message = getEventMessage(lastEvent);
    return { icon: statusIcons.failure, title, message, brokenLink: 'internet', repair };
  }
  const { errorCode } = lastEvent;
  if (errorCode === null || errorCode === 'noEndpoint') return false;
  // `errorCode` is from the previous setup code, or from a resend under the current one.
  const { cause } = explainError({ ...lastEvent, errorCode });
  const message = `${cause} The press is from before this setup code was scanned. Resend it, or press again.`;
  return { icon: statusIcons.warning, title, message, repair };
}

function hasDeliveredWithCurrentCode({ binding, lastEvent }: ButtonSummary): boolean {
  if (!binding || !lastEvent?.deliveredAt) return false;
  return Date.parse(lastEvent.deliveredAt) >= Date.parse(binding.updatedAt);
}

const deliveringStatus: DeliveryStatus = {
  icon: statusIcons.success,
  title: 'Presses are getting through',
  message: 'Nothing is waiting to be sent.',
};

const readyStatus: DeliveryStatus = {
  icon: statusIcons.success,
  title: 'Ready for a press',
  message: 'It works with this iPhone locked and in your pocket.',
};

/** Returns the most urgent status among `buttons`, and the buttons whose presses it affects. */
export function getDeliveryStatus(
  buttons: ButtonSummary[],
  phone: PhoneState,
): DeliveryStatus & { affectedButtons: ButtonSummary[] } {
  for (const getStatus of statusRules) {
    const affectedButtons = buttons.filter((button) => getStatus(button, phone));
    const [firstButton] = affectedButtons;
    const pendingCount = affectedButtons.reduce((sum, button) => sum + button.pendingCount, 0);
    const status = firstButton && getStatus({ ...firstButton, pendingCount }, phone);
    // A repair applies to one button at a time.
    if (status)
      return { ...status, affectedButtons: status.repair ? [firstButton] : affectedButtons };
  }
  const hasDelivered = buttons.some(hasDeliveredWithCurrentCode);
  return { ...(hasDelivered ? deliveringStatus : readyStatus), affectedButtons: [] };
}
