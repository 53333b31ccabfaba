import { act, screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { createSetupCodeText } from '../../../test/support/setupCodes';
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

  test('shows the cause and the recovery suggestion', () => {
    expect(
      screen.getByText('The server refused the token. Ask your provider for a new setup code.'),
    ).toBeVisible();
  });

  test('names the button and the event type', () => {
    expect(screen.getByText('Van · Single press')).toBeVisible();
  });

  test.each(['Attempts, 1', 'Error, HTTP 401', /^Response, HTTP 401 · \d+ ms$/])(
    'has the row %s',
    (label) => {
      expect(screen.getByLabelText(label)).toBeVisible();
    },
  );

  test('shows the body that was sent', () => {
    const shownBody = screen.getByText(/"event_id"/).props.children;

    expect(JSON.parse(shownBody)).toEqual(JSON.parse(app.postRequest.mock.lastCall[0].body));
  });

  test('shows the request line and the headers', () => {
    expect(
      screen.getByText(/^POST https:\/\/hooks\.fleet\.example\/…\sAuthorization: /),
    ).toBeVisible();
  });

  test('is resent once by two taps that are 250 ms apart', async () => {
    await app.tapControl('Resend');
    await act(() => jest.advanceTimersByTimeAsync(250));

    await app.tapControl('Resend');

    expect(app.channel.listCalls('resendEvents')).toHaveLength(1);
  });

  test('can be resent again after a second', async () => {
    await app.tapControl('Resend');

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled();
  });

  test('shows the result of Resend', async () => {
    await app.tapControl('Resend');

    expect(screen.getByText('The server accepted it.')).toBeVisible();
  });

  test('shows the deletion message after Clear log', async () => {
    await act(() => app.relay.clearEvents());

    expect(screen.getByText('This event was deleted')).toBeVisible();
  });
});

describe('an event that is being retried', () => {
  const attempt = { httpStatus: null, redirectHost: null, systemErrorCode: null, isCounted: true };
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
      systemErrorCode: -1005,
      isCounted: false,
    },
  ];

  beforeEach(async () => {
    await app.seedBoundButton();
    await app.setNetworkAvailable(false);
    await app.pressButton();
    app.channel.transformResults('getEvent', (detail) => ({
      ...detail,
      attempts,
    }));
    await openNewestEvent();
  });

  test('lists each attempt with its time, code, latency and error', () => {
    const labels = screen.getAllByLabelText(/^Attempt at/).map((row) => row.props['aria-label']);

    expect(labels).toEqual([
      `Attempt at ${formatTime(attempts[0].startedAt)}, Failed, HTTP 503 · 84 ms`,
      `Attempt at ${formatTime(attempts[1].startedAt)}, Failed, 12 ms · connection lost · error -1005 · not counted`,
    ]);
  });

  test('shows the time of its next attempt', async () => {
    const nextAttemptAt = new Date(Date.now() + 60_000).toISOString();

    await app.emitDeviceState({}, { nextAttemptAt });

    expect(screen.getByLabelText(`Next attempt, ${formatTime(nextAttemptAt)}`)).toBeVisible();
  });

  test('shows its expiry while no attempt is scheduled', async () => {
    const { expiresAt } = await app.getNewestEvent();

    expect(screen.getByLabelText(`Fails if not sent by, ${formatTime(expiresAt)}`)).toBeVisible();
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

  test('shows an alert when Resend sends nothing', async () => {
    await openNewestEvent();

    await app.tapControl('Resend');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe('Nothing was resent');
  });

  test('shows no request', async () => {
    await openNewestEvent();

    expect(screen.getByText('No request has been sent.')).toBeVisible();
  });

  describe('once the button is bound', () => {
    beforeEach(async () => {
      await app.openScannedCode(createSetupCodeText());
      await app.tapControl('Confirm');
      await app.tapControl(/^Single press, Van/);
    });

    test('Resend asks, naming the host', async () => {
      await app.tapControl('Resend');

      expect(app.phone.dialogs.confirmAction.mock.lastCall[0].message).toContain(
        'hooks.fleet.example',
      );
    });

    test('Resend sends nothing unless it is confirmed', async () => {
      app.phone.dialogs.confirmAction.mockResolvedValue(false);

      await app.tapControl('Resend');

      expect(app.postRequest).not.toHaveBeenCalled();
    });
  });

  test('is not shown as deleted when it cannot be read', async () => {
    app.channel.failMethod('getEvent', 'ioError');

    await openNewestEvent();

    expect(screen.getByText("The log couldn't be read.")).toBeVisible();
  });
});

test('an attempt without a recorded request shows a message in its place', async () => {
  await app.seedBoundButton();
  await app.pressButton();
  app.channel.transformResults('getEvent', (detail) => ({ ...detail, request: null }));

  await openNewestEvent();

  expect(screen.getByText("The request wasn't recorded.")).toBeVisible();
});
