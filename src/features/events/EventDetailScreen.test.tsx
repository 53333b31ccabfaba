import { act, screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { formatTime } from '../../ui/format';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

async function openNewestEvent() {
  await app.openApp('/events');
  await app.tapControl(/^Single press, Van/);
}

describe('a failed event', () => {
  beforeEach(async () => {
    await app.seedBoundButton();
    await app.pressWithResponse(401);
    await openNewestEvent();
  });

  test('says what happened and what to do', () => {
    expect(
      screen.getByText('The server refused the token. Ask your provider for a new setup code.'),
    ).toBeVisible();
  });

  test('names the button and the event type', () => {
    expect(screen.getByText('Van · Single press')).toBeVisible();
  });

  test('shows the attempt count, the error text, and the response code and time', () => {
    expect(screen.getByLabelText('Attempts, 1')).toBeVisible();
    expect(screen.getByLabelText('Error, HTTP 401')).toBeVisible();
    expect(screen.getByLabelText(/^Response, HTTP 401 · \d+ ms$/)).toBeVisible();
  });

  test('shows the body that was sent', () => {
    const shownBody = screen.getByText(/"event_id"/).props.children;

    expect(JSON.parse(shownBody)).toEqual(JSON.parse(app.postRequest.mock.lastCall[0].body));
  });

  test('shows the headers with the token redacted', () => {
    expect(screen.getByText(/Authorization: Bearer \[redacted\]/)).toBeVisible();
  });

  test('Resend repeats the request with the same event_id', async () => {
    await app.tapControl('Resend');

    const [firstRequest, secondRequest] = app.postRequest.mock.calls;
    expect(secondRequest).toEqual(firstRequest);
  });

  test('shows the result of Resend', async () => {
    await app.tapControl('Resend');

    expect(screen.getByText('The server accepted it.')).toBeVisible();
  });

  test('says so when it is deleted', async () => {
    await act(() => app.relay.clearEvents());

    expect(screen.getByText('This event was deleted')).toBeVisible();
  });
});

describe('an event that is being retried', () => {
  const nextAttemptAt = '2027-03-01T10:01:00.000Z';
  const attempt = { httpStatus: null, redirectHost: null, isCounted: true };
  const attempts = [
    {
      ...attempt,
      startedAt: '2027-03-01T10:00:00.000Z',
      latencyMs: 84,
      httpStatus: 503,
      errorCode: 'httpError',
      error: 'HTTP 503',
    },
    {
      ...attempt,
      startedAt: '2027-03-01T10:00:02.000Z',
      latencyMs: 12,
      errorCode: 'connectionLost',
      error: 'connection lost',
      isCounted: false,
    },
  ];

  beforeEach(async () => {
    await app.seedBoundButton();
    await app.setNetworkAvailable(false);
    await app.pressButton();
    app.channel.transformResults('getEvent', (detail) => ({
      ...detail,
      event: { ...detail.event, nextAttemptAt },
      attempts,
    }));
    await openNewestEvent();
  });

  test('lists each attempt with its time, code, latency and error', () => {
    const labels = screen.getAllByLabelText(/^Attempt at/).map((row) => row.props['aria-label']);

    expect(labels).toEqual([
      `Attempt at ${formatTime(attempts[0].startedAt)}, Failed, HTTP 503 · 84 ms`,
      `Attempt at ${formatTime(attempts[1].startedAt)}, Failed, 12 ms · connection lost · early retry, not counted`,
    ]);
  });

  test('says when the next attempt is due', () => {
    expect(screen.getByLabelText(`Next attempt, ${formatTime(nextAttemptAt)}`)).toBeVisible();
  });

  test('is not due before its paused queue', async () => {
    const pausedUntil = '2027-03-01T10:15:00.000Z';

    await app.emitDeviceState({}, { nextAttemptAt: pausedUntil });

    expect(screen.getByLabelText(`Next attempt, ${formatTime(pausedUntil)}`)).toBeVisible();
  });

  test('offers no Resend', () => {
    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
  });
});

describe('a press of an unbound button', () => {
  beforeEach(async () => {
    await app.seedButton();
    await app.pressButton();
  });

  test('shows the error "no endpoint"', async () => {
    await openNewestEvent();

    expect(screen.getByLabelText('Error, no endpoint')).toBeVisible();
  });

  test('explains why Resend sent nothing', async () => {
    await openNewestEvent();

    await app.tapControl('Resend');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe('Nothing was resent');
  });

  test('is not shown as deleted when it cannot be read', async () => {
    app.channel.failMethod('getEvent', 'ioError');

    await openNewestEvent();

    expect(screen.getByText("The log couldn't be read.")).toBeVisible();
  });
});
