import { fireEvent, screen } from '@testing-library/react-native';
import { gate } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { formatTime } from '../../ui/format';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.seedBoundButton({ url: 'https://gate.example/hook' }, gate, 'Gate');
});

/** Returns the type, button and status of each rendered row. */
function listRows() {
  return screen
    .queryAllByRole('button', { name: /^(Single press|Double press|Hold), / })
    .map((row) => row.props.accessibilityLabel.split(', ', 3).join(', '));
}

describe('an open log', () => {
  beforeEach(() => app.openApp('/events'));

  test('shows the empty state without events', () => {
    expect(screen.getByText('Press a button, and the event appears here.')).toBeVisible();
  });

  test('adds each press at the top', async () => {
    await app.pressButton('double');
    await app.pressButton('hold', gate);

    expect(listRows()).toEqual(['Hold, Gate, Delivered', 'Double press, Van, Delivered']);
  });

  test("shows an event's button, time, HTTP code and latency", async () => {
    await app.pressWithResponse(201);

    const { occurredAt } = await app.getNewestEvent();
    expect(screen.getByText(`Van · ${formatTime(occurredAt)}`)).toBeVisible();
    expect(screen.getByText(/^HTTP 201 · \d+ ms$/)).toBeVisible();
  });

  test('shows why an event is queued', async () => {
    await app.setNetworkAvailable(false);

    await app.pressButton();

    expect(screen.getByRole('button', { name: /Queued.*no internet connection/ })).toBeVisible();
  });

  test('is read again after an unlisted change', async () => {
    app.channel.dropsNotifications = true;
    await app.pressButton();

    await app.emitNotification('eventsChanged', {
      changedEvents: [],
      deletedEventIds: [],
      hasUnlistedChanges: true,
    });

    expect(listRows()).toEqual(['Single press, Van, Delivered']);
  });

  test('shows an error when a read fails on return', async () => {
    app.channel.failMethod('listEvents', 'ioError');

    await app.setAppState('active');

    expect(screen.getByText("The log couldn't be read.")).toBeVisible();
  });

  test('shows an event that is being sent', async () => {
    app.postRequest.mockReturnValue(new Promise(() => {}));

    await app.pressButton();

    expect(listRows()).toEqual(['Single press, Van, Sending']);
  });

  test('shows events that arrived in the background on return', async () => {
    await app.setAppState('background');
    app.channel.dropsNotifications = true;
    await app.pressButton();

    await app.setAppState('active');

    expect(listRows()).toEqual(['Single press, Van, Delivered']);
  });

  test('offers no "Resend all failed" while nothing has failed', async () => {
    await app.pressButton();

    expect(screen.queryByText('Resend all failed')).toBeNull();
  });
});

describe('a log with failures', () => {
  beforeEach(async () => {
    await app.pressWithResponse(401);
    await app.pressWithResponse(401, gate);
    await app.pressButton('hold');
    await app.openApp('/events');
    app.postRequest.mockClear();
  });

  test('filters by button', async () => {
    await app.chooseOption('Button, All buttons', 'Van');

    expect(listRows()).toEqual(['Hold, Van, Delivered', 'Single press, Van, Failed']);
  });

  test('filters by failure', async () => {
    await app.setSwitch('Failures only', true);

    expect(listRows()).toEqual(['Single press, Gate, Failed', 'Single press, Van, Failed']);
  });

  test('combines both filters', async () => {
    await app.setSwitch('Failures only', true);
    await app.chooseOption('Button, All buttons', 'Van');

    expect(listRows()).toEqual(['Single press, Van, Failed']);
  });

  test('is unfiltered when it is opened from Home again', async () => {
    await app.setSwitch('Failures only', true);
    await app.goBack();

    await app.tapControl('Event Log');

    expect(listRows()).toHaveLength(3);
  });

  test('events that are resent and delivered leave the "Failures only" list', async () => {
    await app.setSwitch('Failures only', true);

    await app.tapControl('Resend all failed');

    expect(screen.getByText('No failures')).toBeVisible();
  });

  test('"Resend all failed" asks with the count and the hosts', async () => {
    await app.tapControl('Resend all failed');

    expect(app.phone.dialogs.confirmAction.mock.lastCall[0]).toMatchObject({
      title: 'Resend 2 presses?',
      message: expect.stringContaining('hooks.fleet.example, gate.example'),
    });
  });

  test('"Resend all failed" follows the button filter', async () => {
    await app.chooseOption('Button, All buttons', 'Gate');

    await app.tapControl('Resend all failed');

    expect(app.postRequest.mock.calls.map(([{ body }]) => JSON.parse(body).button_name)).toEqual([
      'Gate',
    ]);
  });

  test.each(['Resend all failed', 'Clear log'])(
    '"%s" does nothing unless it is confirmed',
    async (controlName) => {
      const rows = listRows();
      app.phone.dialogs.confirmAction.mockResolvedValue(false);

      await app.tapControl(controlName);

      expect(listRows()).toEqual(rows);
    },
  );

  test('"Clear log" removes the rows of the deleted events only', async () => {
    await app.setNetworkAvailable(false);
    await app.pressButton('double');

    await app.tapControl('Clear log');

    expect(listRows()).toEqual(['Double press, Van, Queued']);
  });

  test('a failed "Clear log" shows an alert', async () => {
    app.channel.failMethod('clearEvents');

    await app.tapControl('Clear log');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe("Couldn't clear the log");
  });

  test('"Share log" exports each event with its attempts', async () => {
    await app.tapControl('Share log');

    const { events } = JSON.parse(app.phone.system.shareFile.mock.lastCall[0].text);
    expect(events).toMatchObject([
      { type: 'hold', attempts: 1, attemptHistory: [{ httpStatus: 200, systemErrorCode: null }] },
      { buttonName: 'Gate', attemptHistory: [{ httpStatus: 401 }] },
      { buttonName: 'Van', attemptHistory: [{ httpStatus: 401 }] },
    ]);
  });

  test('a page that failed to load can be tried again', async () => {
    app.channel.failMethod('listEvents', 'ioError');
    await app.setSwitch('Failures only', true);
    app.channel.clearMethodFailure('listEvents');

    await app.tapControl('Try again');

    expect(listRows()).toHaveLength(2);
  });
});

describe('a log of 120 events', () => {
  beforeEach(async () => {
    await app.pressRepeatedly(120);
    await app.openApp('/events');
  });

  test('loads 50 more events at the end of the list', async () => {
    await fireEvent(screen.getByTestId('event-list'), 'endReached');

    expect(screen.getByTestId('event-list').props.data).toHaveLength(100);
  });

  test('re-renders no row when a reload finds no change', async () => {
    app.phone.SymbolImage.mockClear();

    await app.setAppState('active');

    // Only Van's row on Home draws the symbol of a delivered event again.
    const drawnSymbols = app.phone.SymbolImage.mock.calls.map(([{ name }]) => name);
    expect(drawnSymbols.filter((name) => name === 'checkmark.circle.fill')).toHaveLength(1);
  });

  test('re-renders one row for one changed event', async () => {
    const [, event] = await app.relay.listEvents({ limit: 2 });
    app.phone.SymbolImage.mockClear();

    await app.emitNotification('eventsChanged', {
      changedEvents: [{ ...event, status: 'sending' }],
      deletedEventIds: [],
      hasUnlistedChanges: false,
    });

    // Each render of a row draws its status symbol and its disclosure indicator.
    const drawnSymbols = app.phone.SymbolImage.mock.calls.map(([{ name }]) => name);
    expect(drawnSymbols).toEqual(['arrow.up.circle.fill', 'chevron.right']);
  });
});
