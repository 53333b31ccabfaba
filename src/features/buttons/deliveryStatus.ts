// Maps each `ButtonState` to titles and messages. Only the engine derives its problems.
import type { StorageErrorCode } from '../../../modules/relay';
import type { ButtonSummary } from '../../store/selectors';
import { statusIcons, type IconStyle } from '../../ui/Icon';
import { formatDuration } from '../../ui/format';
import { describeError } from '../events/deliveryMessages';
import { formatPressCount } from '../events/eventLabels';

const { success, sending, waiting, warning, failure } = statusIcons;
const defaultTtlSeconds = 86_400;

/** In display order: a present condition comes before a past failure. */
const statusDescriptions = {
  storageError: {
    icon: failure,
    title: "Presses can't be saved",
    message: "Button Relay can't use this iPhone's storage.",
  },
  bluetoothUnavailable: { icon: failure, title: "Presses can't reach this iPhone" },
  pairingLost: {
    icon: failure,
    title: 'Pairing lost',
    message: 'The button was reset, or this iPhone forgot it. Its name and setup code are kept.',
  },
  secretsMissing: {
    icon: failure,
    title: 'Setup code missing',
    message: "It's no longer on this iPhone. Unbind the endpoint, then scan a setup code.",
  },
  waiting: { icon: waiting, title: '{presses} waiting' },
  notConnected: {
    icon: warning,
    title: 'Button not connected',
    message: 'Bring it near this iPhone. Recent presses are sent when it reconnects.',
  },
  noEndpoint: {
    icon: warning,
    title: 'No setup code yet',
    message: "Presses have nowhere to go until you scan your provider's code.",
  },
  offline: { icon: waiting, title: 'Presses will wait' },
  requestFailed: { icon: failure, title: 'Last delivery failed' },
  outstanding: { icon: failure, title: '{presses} not delivered' },
  sending: {
    icon: sending,
    title: 'Sending {presses}',
    message: 'Waiting for the server to answer.',
  },
  delivering: {
    icon: success,
    title: 'Presses are getting through',
    message: 'Nothing is waiting to be sent.',
  },
  ready: {
    icon: success,
    title: 'Ready for a press',
    message: 'It works with this iPhone locked and in your pocket.',
  },
};

interface Condition {
  kind: keyof typeof statusDescriptions;
  message?: string;
  /** Replaces `{presses}` in the title. */
  pressCount?: number;
  /** From the button to the phone, or from the phone to the server. */
  failedConnection?: 'bluetooth' | 'internet';
}

export interface DeliveryStatus extends Condition {
  icon: IconStyle;
  title: string;
  /** The buttons that have this problem. Empty if the status is about no particular button. */
  buttons: ButtonSummary[];
}

function getServerCondition(button: ButtonSummary): Condition | null {
  const { serverProblem, pendingCount, latestFailure, binding } = button;
  if (!serverProblem) return null;
  const { errorCode } = serverProblem;
  if (errorCode === 'noEndpoint' || errorCode === 'secretsMissing') return { kind: errorCode };

  const { cause, waitSuggestion, recoverySuggestion } = describeError(serverProblem, button);
  if (pendingCount > 0 && waitSuggestion) {
    return { kind: 'waiting', message: `${cause} ${waitSuggestion}`, pressCount: pendingCount };
  }
  if (errorCode === 'offline') {
    const ttl = formatDuration(binding?.ttlSeconds ?? defaultTtlSeconds);
    return {
      kind: 'offline',
      message: `A press fails if this iPhone stays offline for ${ttl}. ${waitSuggestion}`,
    };
  }
  // Outstanding presses with the same cause share one status with it.
  const isOutstanding = latestFailure && describeError(latestFailure.problem).cause === cause;
  return {
    kind: isOutstanding ? 'outstanding' : 'requestFailed',
    message: `${cause} ${recoverySuggestion}`,
    pressCount: button.outstandingPressCount,
  };
}

function listProblems(button: ButtonSummary): Condition[] {
  const { buttonProblem, latestFailure, outstandingPressCount: pressCount } = button;
  const serverCondition = getServerCondition(button);
  const problems: Condition[] = [];
  if (buttonProblem) problems.push({ kind: buttonProblem, failedConnection: 'bluetooth' });
  if (serverCondition) problems.push({ ...serverCondition, failedConnection: 'internet' });
  if (latestFailure && serverCondition?.kind !== 'outstanding') {
    const message = `Last failure: ${describeError(latestFailure.problem).cause}`;
    problems.push({ kind: 'outstanding', message, pressCount });
  }
  return problems;
}

function createStatus(condition: Condition, buttons: ButtonSummary[] = []): DeliveryStatus {
  const description = statusDescriptions[condition.kind];
  const title = description.title.replace('{presses}', formatPressCount(condition.pressCount ?? 0));
  return { ...description, ...condition, title, buttons };
}

function getHealthyCondition(buttons: ButtonSummary[]): Condition {
  const pressCount = buttons.reduce((sum, button) => sum + button.pendingCount, 0);
  if (pressCount > 0) return { kind: 'sending', pressCount };
  return { kind: buttons.some((button) => button.hasDelivered) ? 'delivering' : 'ready' };
}

/** Returns a status for each distinct problem of `buttons`, or else one healthy status. */
export function listDeliveryStatuses(
  buttons: ButtonSummary[],
  storageError: StorageErrorCode | null,
): DeliveryStatus[] {
  const statusesByKey = new Map<string, DeliveryStatus>();
  for (const button of buttons) {
    for (const problem of listProblems(button)) {
      const key = `${problem.kind}/${problem.message}`;
      const previous = statusesByKey.get(key);
      const pressCount = (previous?.pressCount ?? 0) + (problem.pressCount ?? 0);
      const affectedButtons = [...(previous?.buttons ?? []), button];
      statusesByKey.set(key, createStatus({ ...problem, pressCount }, affectedButtons));
    }
  }
  const statuses = [...statusesByKey.values()];
  if (storageError)
    statuses.push(createStatus({ kind: 'storageError', failedConnection: 'internet' }));
  if (statuses.length === 0) return [createStatus(getHealthyCondition(buttons))];
  const kinds = Object.keys(statusDescriptions);
  return statuses.sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));
}
