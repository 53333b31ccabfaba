import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { gate } from '../../../test/app/AppDriver';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';
import { formatTime } from '../../ui/format';

const earlierTime = '2027-03-01T10:00:00.000Z';
const laterTime = '2027-03-01T10:05:00.000Z';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.seedBoundButton({}, gate, 'Gate');
  await app.openApp();
});

test('adds up the waiting presses of all buttons', async () => {
  await app.setNetworkAvailable(false);

  await app.pressRepeatedly(2);
  await app.pressButton('hold', gate);

  expect(screen.getByRole('heading', { name: '3 presses waiting' })).toBeVisible();
});

test('leads with the waiting press of one button while offline', async () => {
  await app.setNetworkAvailable(false);

  await app.pressButton();

  expect(screen.getByRole('heading', { name: '1 press waiting' })).toBeVisible();
});

test.each([
  ['Next attempt', { nextAttemptAt: earlierTime, expiresAt: laterTime }],
  ['Fails if not sent by', { nextAttemptAt: laterTime, expiresAt: earlierTime }],
  ['Fails if not sent by', { nextAttemptAt: null, expiresAt: earlierTime }],
])('shows "%s" for a waiting press with %j', async (label, times) => {
  await app.emitServerProblem({ httpStatus: 503 }, { pendingCount: 1, ...times });

  expect(screen.getByLabelText(`${label}, ${formatTime(earlierTime)}`)).toBeVisible();
});

test('links a Local Network denial to Settings', async () => {
  await app.emitServerProblem({ errorCode: 'localNetworkDenied' }, { pendingCount: 1 });

  await app.tapControl('Open Settings');

  expect(app.phone.system.openSettings).toHaveBeenCalled();
});

test('offers Pair for a lost pairing', async () => {
  await act(() => app.relay.updateButton({ buttonId: 'van', isUnpaired: true }));

  await app.tapControl('Pair again');

  expect(screen).toHavePathname('/pair');
});

describe('after a press of Van got status 401', () => {
  beforeEach(() => app.pressWithResponse(401));

  test('VoiceOver announces the status', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '1 press not delivered',
    );
  });

  test('the same failure of Gate shares the status', async () => {
    await app.pressWithResponse(401, gate);

    expect(screen.getByText('Van, Gate')).toBeVisible();
  });

  test('another problem of Gate changes the heading to a count', async () => {
    await app.pressWithResponse(503, gate);

    expect(screen.getByRole('heading', { name: '2 buttons need attention' })).toBeVisible();
  });

  test('"See what happened" opens the event', async () => {
    await app.tapControl('See what happened');

    expect(screen).toHavePathname(`/events/${(await app.getNewestEvent()).id}`);
  });

  test('"See what happened" opens the filtered log after a second failure', async () => {
    await app.pressWithResponse(401);

    await app.tapControl('See what happened');

    expect(screen.getByRole('switch', { name: 'Failures only' })).toBeChecked();
  });

  test.each([
    ['Resend', 'resendEvents', { allFailed: true, buttonId: 'van' }],
    ['Dismiss', 'dismissFailures', { buttonId: 'van' }],
  ])('"%s" calls %s for Van only', async (controlName, method, expectedParams) => {
    await app.tapControl(controlName);

    expect(app.channel.listCalls(method)).toEqual([expectedParams]);
  });

  test('a failed "Dismiss" shows the save-failure alert', async () => {
    app.channel.failMethod('dismissFailures');

    await app.tapControl('Dismiss');

    expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
  });
});

test('is not announced while another screen covers Home', async () => {
  await app.tapControl('Settings');

  await app.pressWithResponse(401);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    '1 press not delivered',
  );
});
