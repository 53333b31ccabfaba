import type { DeliveryErrorCode, DeliveryProblem, RelayEvent } from '../../../modules/relay';
import type { ButtonSummary } from '../../store/selectors';
import { joinParts } from '../../ui/format';

interface ErrorDescription {
  cause: string;
  /** Follows `cause` once the event has failed. */
  recoverySuggestion: string;
  /** Follows `cause` while the event is queued. Absent if the error fails an event at once. */
  waitSuggestion?: string;
}

const newCodeSuggestion = 'Ask your provider for a new setup code.';
const resendSuggestion = 'Resend it if it still matters.';
const serverSuggestions = {
  recoverySuggestion: 'Try again later. If it keeps failing, tell your provider.',
  waitSuggestion: 'Presses are saved, and Button Relay keeps trying.',
};
const connectionSuggestions = {
  ...serverSuggestions,
  recoverySuggestion: 'Check your internet connection, then try again.',
};

const errorDescriptions: Record<DeliveryErrorCode, ErrorDescription> = {
  offline: {
    ...connectionSuggestions,
    cause: 'This iPhone has no internet connection.',
    waitSuggestion: "Once it's back online, opening Button Relay sends presses soonest.",
  },
  localNetworkDenied: {
    cause: "Button Relay wasn't allowed to use the local network.",
    recoverySuggestion: 'Turn on Local Network in Settings, then try again.',
    waitSuggestion: 'Turn on Local Network in Settings.',
  },
  nameResolutionFailed: {
    ...connectionSuggestions,
    cause: "The server's address couldn't be found.",
  },
  tlsFailed: { ...serverSuggestions, cause: "A secure connection couldn't be made." },
  certificateRejected: {
    cause: "The server's certificate has expired or isn't trusted.",
    recoverySuggestion: 'Tell your provider.',
    waitSuggestion: 'Tell your provider. Button Relay keeps trying.',
  },
  connectTimeout: { ...connectionSuggestions, cause: "The server couldn't be reached." },
  keychainLocked: {
    cause: "The setup code couldn't be read.",
    recoverySuggestion: 'Unlock this iPhone, then try again.',
    waitSuggestion: 'Presses wait until this iPhone is unlocked.',
  },
  secretsMissing: {
    cause: 'The setup code is no longer on this iPhone.',
    recoverySuggestion: 'Unbind the endpoint, then scan a setup code.',
    waitSuggestion: 'Unbind the endpoint, scan a setup code, then resend.',
  },
  aborted: { ...connectionSuggestions, cause: 'Sending was interrupted.' },
  connectionRefused: { ...serverSuggestions, cause: "The server didn't accept the connection." },
  connectionLost: { ...serverSuggestions, cause: 'The connection dropped.' },
  interrupted: {
    ...serverSuggestions,
    cause: 'The app was closed while sending.',
    recoverySuggestion: resendSuggestion,
  },
  responseTimeout: { ...serverSuggestions, cause: "The server didn't answer in time." },
  httpError: { ...serverSuggestions, cause: 'The server had a problem.' },
  redirected: {
    cause: 'The server has moved to another address.',
    recoverySuggestion: newCodeSuggestion,
  },
  noEndpoint: {
    cause: 'The button had no setup code.',
    recoverySuggestion: 'Scan a setup code, then resend it.',
  },
  invalidUrl: { cause: "The server's address isn't valid.", recoverySuggestion: newCodeSuggestion },
  expired: { cause: "It couldn't be sent in time.", recoverySuggestion: resendSuggestion },
  cancelled: {
    cause: 'It was cancelled when the button was unbound or unpaired.',
    recoverySuggestion: resendSuggestion,
  },
};

function describeHttpStatus(httpStatus: number, button?: ButtonSummary): ErrorDescription {
  switch (httpStatus) {
    case 401:
    case 403:
      return { cause: 'The server refused the token.', recoverySuggestion: newCodeSuggestion };
    case 404:
    case 410:
      return {
        cause: "The server didn't know this address.",
        recoverySuggestion:
          httpStatus === 404 && button?.hasDelivered
            ? 'It worked before, so resend in a few minutes. If that fails, ask your provider for a new setup code.'
            : newCodeSuggestion,
        waitSuggestion: button?.binding?.retryUntilExpiry
          ? serverSuggestions.waitSuggestion
          : undefined,
      };
    case 408:
      return errorDescriptions.responseTimeout;
    case 429:
      return { ...serverSuggestions, cause: 'The server is getting too many requests.' };
    default:
      if (httpStatus >= 500) return errorDescriptions.httpError;
      return {
        cause: "The server didn't accept the request.",
        recoverySuggestion: `Tell your provider that it answered with code ${httpStatus}.`,
      };
  }
}

function describeRedirect(redirectHost: string, button?: ButtonSummary): ErrorDescription {
  // `Binding.host` can end in a port, and `redirectHost` cannot.
  const isSameHost = redirectHost === button?.binding?.host.replace(/:\d+$/, '');
  return {
    cause: `The server redirected the request to ${redirectHost}.`,
    recoverySuggestion: isSameHost
      ? `The path in the setup code may be slightly wrong, such as a missing final slash. ${newCodeSuggestion}`
      : newCodeSuggestion,
  };
}

/** `button` is the one whose current binding had `problem`. It affects only the suggestions. */
export function describeError(problem: DeliveryProblem, button?: ButtonSummary): ErrorDescription {
  const { errorCode, httpStatus, redirectHost } = problem;
  if (errorCode === 'httpError' && httpStatus) return describeHttpStatus(httpStatus, button);
  if (errorCode === 'redirected' && redirectHost) return describeRedirect(redirectHost, button);
  return errorDescriptions[errorCode];
}

/** Describes why `event` failed or is waiting. Returns null if it has no such cause. */
export function describeEventError(
  event: RelayEvent,
  button?: ButtonSummary,
): ErrorDescription | null {
  const { status, errorCode, redirectHost } = event;
  if (errorCode === null || status === 'sending' || status === 'delivered') return null;
  // A failed event stays on the screen after the network has returned.
  if (errorCode === 'offline' && status === 'failed') {
    return { ...errorDescriptions.offline, cause: 'This iPhone had no internet connection.' };
  }
  const httpStatus = status === 'queued' ? event.waitHttpStatus : event.httpStatus;
  return describeError(
    { errorCode, httpStatus, redirectHost },
    event.bindingId === button?.binding?.id ? button : undefined,
  );
}

/** Returns the state of `event` as a sentence, followed by any suggestion. */
export function getEventMessage(event: RelayEvent, button?: ButtonSummary): string {
  if (event.status === 'delivered') return 'The server accepted it.';
  if (event.status === 'sending') return 'Waiting for the server to answer.';
  const error = describeEventError(event, button);
  if (!error) return 'It goes out after the presses before it.';
  const suggestion = event.status === 'queued' ? error.waitSuggestion : error.recoverySuggestion;
  return joinParts([error.cause, suggestion], ' ');
}
