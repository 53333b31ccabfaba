import type { DeliveryErrorCode, RelayEvent } from '../../../modules/relay';

interface DeliveryError {
  errorCode: DeliveryErrorCode;
  status?: RelayEvent['status'];
  httpStatus?: number | null;
  redirectHost?: string | null;
}

interface Explanation {
  /** What happened. */
  cause: string;
  /** What to do, once the event has failed. */
  advice: string;
  /** What to do, while the event is still queued. */
  waitAdvice?: string;
}

const newCodeAdvice = 'Ask your provider for a new setup code.';
const resendAdvice = 'Resend it later. If it keeps failing, tell your provider.';
const connectionAdvice = 'Check your internet connection, then try again.';

const explanations: Record<DeliveryErrorCode, Explanation> = {
  offline: {
    cause: 'This iPhone has no internet connection.',
    advice: connectionAdvice,
    waitAdvice: "Presses are saved, and go out when it's back online.",
  },
  nameResolutionFailed: {
    cause: "The server's address couldn't be found.",
    advice: connectionAdvice,
  },
  tlsFailed: {
    cause: "A secure connection couldn't be made.",
    advice:
      'Sign in to this Wi-Fi network, or try another. If it keeps failing, tell your provider.',
    waitAdvice: 'If this Wi-Fi network needs a sign-in, open Safari. Button Relay keeps trying.',
  },
  localNetworkDenied: {
    cause: "Button Relay isn't allowed to use the local network.",
    advice: 'Turn on Local Network in Settings.',
  },
  certificateRejected: {
    cause: "The server's certificate has expired or isn't trusted.",
    advice: 'Tell your provider.',
  },
  aborted: { cause: 'Sending was interrupted.', advice: 'Try again.' },
  cancelled: {
    cause: 'It was cancelled when its button was unbound or unpaired.',
    advice: 'Resend it if it still matters.',
  },
  connectTimeout: { cause: "The server couldn't be reached.", advice: connectionAdvice },
  keychainLocked: {
    cause: "The setup code couldn't be read.",
    advice: 'Unlock this iPhone, then try again.',
    waitAdvice: 'Presses are saved, and go out once this iPhone is unlocked.',
  },
  secretsMissing: {
    cause: 'The setup code is no longer on this iPhone.',
    advice: 'Unbind the endpoint, then scan the setup code again.',
    waitAdvice: 'Unbind the endpoint, scan the setup code again, then resend.',
  },
  connectionRefused: { cause: "The server isn't accepting connections.", advice: resendAdvice },
  connectionLost: { cause: 'The connection dropped.', advice: resendAdvice },
  interrupted: { cause: 'The app was closed while sending.', advice: 'Resend it.' },
  responseTimeout: { cause: "The server didn't answer in time.", advice: resendAdvice },
  httpError: { cause: 'The server had a problem.', advice: resendAdvice },
  redirected: { cause: 'The server has moved to another address.', advice: newCodeAdvice },
  noEndpoint: {
    cause: 'The button had no setup code.',
    advice: 'Scan a setup code, then resend it.',
  },
  invalidUrl: { cause: "The server's address isn't valid.", advice: newCodeAdvice },
  expired: { cause: "It couldn't be sent in time.", advice: 'Resend it if it still matters.' },
};

function explainHttpStatus(httpStatus: number): Explanation {
  switch (httpStatus) {
    case 401:
    case 403:
      return { cause: 'The server refused the token.', advice: newCodeAdvice };
    case 404:
    case 410:
      return { cause: "The server doesn't know this address.", advice: newCodeAdvice };
    case 408:
      return explanations.responseTimeout;
    case 429:
      return { cause: 'The server is getting too many requests.', advice: resendAdvice };
    default:
      if (httpStatus >= 500) return explanations.httpError;
      return {
        cause: "The server didn't accept the request.",
        advice: `Tell your provider that it answered with code ${httpStatus}.`,
      };
  }
}

export function explainError(error: DeliveryError): Explanation {
  const { errorCode, status, httpStatus, redirectHost } = error;
  // A failed event stays on the screen after the network has returned.
  if (errorCode === 'offline' && status === 'failed') {
    return { ...explanations.offline, cause: 'This iPhone had no internet connection.' };
  }
  if (errorCode === 'httpError' && httpStatus) return explainHttpStatus(httpStatus);
  if (errorCode === 'redirected' && redirectHost) {
    return {
      cause: `The server redirected the request to ${redirectHost}.`,
      advice: newCodeAdvice,
    };
  }
  return explanations[errorCode];
}

export function getWaitMessage(error: DeliveryError): string {
  const { cause, waitAdvice = 'Presses are saved, and Button Relay keeps trying.' } =
    explainError(error);
  return `${cause} ${waitAdvice}`;
}

/** Returns why `event` failed or is waiting. Its queue's `waitReason` supersedes its own error. */
export function getCurrentError(
  event: RelayEvent,
  waitReason?: DeliveryErrorCode,
): DeliveryError | null {
  const errorCode = waitReason ?? event.errorCode;
  return errorCode === null || event.status === 'sending' ? null : { ...event, errorCode };
}

/** Says what happened to `event`, and what to do about it. */
export function getEventMessage(event: RelayEvent, waitReason?: DeliveryErrorCode): string {
  if (event.status === 'delivered') return 'The server accepted it.';
  if (event.status === 'sending') return 'Waiting for the server to answer.';
  const error = getCurrentError(event, waitReason);
  if (!error) return 'It goes out after the presses before it.';
  if (event.status === 'queued') return getWaitMessage(error);
  const { cause, advice } = explainError(error);
  return `${cause} ${advice}`;
}
