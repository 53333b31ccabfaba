import { getEventMessage } from './deliveryMessages';

const button = {
  hasDelivered: true,
  binding: { id: 'b1', host: 'hooks.example:8443', retryUntilExpiry: true },
};

test.each([
  [403, 'The server refused the token. Ask your provider for a new setup code.'],
  [404, "The server didn't know this address. Ask your provider for a new setup code."],
  [408, "The server didn't answer in time. Try again later."],
  [422, "The server didn't accept the request. Tell your provider that it answered with code 422."],
  [429, 'The server is getting too many requests. Try again later.'],
  [500, 'The server had a problem. Try again later.'],
])('status %i has the message "%s"', (httpStatus, expectedMessage) => {
  expect(getEventMessage({ status: 'failed', errorCode: 'httpError', httpStatus })).toContain(
    expectedMessage,
  );
});

test('a redirect names its host', () => {
  const event = { status: 'failed', errorCode: 'redirected', redirectHost: 'login.example' };

  expect(getEventMessage(event)).toContain('redirected the request to login.example.');
});

test.each([
  ['hooks.example', true],
  ['login.example', false],
])('a redirect to %s hints at the path: %s', (redirectHost, hasHint) => {
  const event = { status: 'failed', bindingId: 'b1', errorCode: 'redirected', redirectHost };

  expect(getEventMessage(event, button).includes('missing final slash')).toBe(hasHint);
});

test('status 404 from an endpoint that has delivered suggests a resend first', () => {
  const event = { status: 'failed', bindingId: 'b1', errorCode: 'httpError', httpStatus: 404 };

  expect(getEventMessage(event, button)).toMatch(/resend in a few minutes.*new setup code/);
});

test.each([
  [
    { errorCode: 'httpError', waitHttpStatus: 500 },
    /^The server had a problem\. Presses are saved/,
  ],
  [{ errorCode: 'httpError', waitHttpStatus: 429 }, /^The server is getting too many requests/],
  [{ errorCode: 'httpError', waitHttpStatus: 404 }, /this address\. Presses are saved/],
  [{ errorCode: 'certificateRejected' }, /certificate has expired or isn't trusted/],
  [{ errorCode: 'localNetworkDenied' }, /Turn on Local Network in Settings/],
  [{ errorCode: 'offline' }, /opening Button Relay sends presses soonest/],
])('a queued event with %j has the message %s', (fields, expectedMessage) => {
  expect(getEventMessage({ status: 'queued', bindingId: 'b1', ...fields }, button)).toMatch(
    expectedMessage,
  );
});
