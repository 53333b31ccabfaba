import { getEventMessage } from './deliveryMessages';

test.each([
  [403, 'The server refused the token. Ask your provider for a new setup code.'],
  [404, "The server doesn't know this address. Ask your provider for a new setup code."],
  [408, "The server didn't answer in time. Resend it later."],
  [422, "The server didn't accept the request. Tell your provider that it answered with code 422."],
  [429, 'The server is getting too many requests. Resend it later.'],
  [500, 'The server had a problem. Resend it later.'],
])('status %i is explained as "%s"', (httpStatus, expectedMessage) => {
  expect(getEventMessage({ status: 'failed', errorCode: 'httpError', httpStatus })).toContain(
    expectedMessage,
  );
});

test('a redirect names its host', () => {
  const event = { status: 'failed', errorCode: 'redirected', redirectHost: 'login.example' };

  expect(getEventMessage(event)).toContain('redirected the request to login.example.');
});

test('a queued event does not ask the user to resend it', () => {
  expect(getEventMessage({ status: 'queued', errorCode: 'httpError', httpStatus: 500 })).toBe(
    'The server had a problem. Presses are saved, and Button Relay keeps trying.',
  );
});
