import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { gate } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { formatTime } from '../../ui/format';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

const getVanRow = () => screen.getByRole('button', { name: /^Van,/ });

describe('with no buttons', () => {
  beforeEach(() => app.openApp());

  test('shows the empty state, with the steps pair and scan in that order', () => {
    expect(screen.getByText('No buttons yet')).toBeVisible();
    expect(screen.getByLabelText(/^Step 1, Pair/)).toBeVisible();
    expect(screen.getByLabelText(/^Step 2, Scan/)).toBeVisible();
  });

  test.each([
    ['Pair button', '/pair'],
    ['Scan setup code', '/scan'],
    ['Event Log', '/events'],
    ['Settings', '/settings'],
  ])('"%s" opens %s', async (controlName, pathname) => {
    await app.tapControl(controlName);

    expect(screen).toHavePathname(pathname);
  });
});

describe('banners', () => {
  beforeEach(() => app.openApp());

  test.each([
    ['poweredOff', 'Bluetooth is off'],
    ['unauthorized', "Bluetooth isn't allowed"],
    ['unsupported', "Bluetooth isn't available"],
  ])('the Bluetooth state %s shows "%s"', async (state, title) => {
    await act(() => app.relay.setBluetoothState(state));

    expect(screen.getByText(title)).toBeVisible();
  });

  test('there is no banner before the Bluetooth prompt', async () => {
    await act(() => app.relay.setBluetoothState('unknown'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('denied Bluetooth disables pairing', async () => {
    await act(() => app.relay.setBluetoothState('unauthorized'));

    expect(screen.getByRole('button', { name: 'Pair button' })).toBeDisabled();
  });

  test('denied Bluetooth links to Settings', async () => {
    await act(() => app.relay.setBluetoothState('unauthorized'));

    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });

  test('Bluetooth that is allowed later removes the banner and enables pairing', async () => {
    await act(() => app.relay.setBluetoothState('unauthorized'));

    await act(() => app.relay.setBluetoothState('poweredOn'));

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Pair button' })).toBeEnabled();
  });

  test('an offline phone shows the offline banner', async () => {
    await app.setNetworkAvailable(false);

    expect(screen.getByText('No internet connection')).toBeVisible();
  });

  test('a storage error says what to do', async () => {
    await app.emitDeviceState({ storageError: 'diskFull' });

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage. Free up some space/);
  });

  test('a corrupt database offers Delete all data', async () => {
    await app.emitDeviceState({ storageError: 'corrupt' });

    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeVisible();
  });
});

describe('a button row', () => {
  beforeEach(async () => {
    await app.seedBoundButton();
    await app.openApp();
  });

  test('shows the name, connection state, battery and host', () => {
    expect(getVanRow()).toHaveTextContent(/Van.*Connected.*100%.*hooks\.fleet\.example/);
  });

  test("shows the last event's time and result", async () => {
    await app.pressButton();

    const { occurredAt } = await app.getNewestEvent();
    expect(getVanRow()).toHaveTextContent(`Delivered${formatTime(occurredAt, 'minute')}`, {
      exact: false,
    });
  });

  test.each([
    [{ isInRange: false }, /Connecting/],
    [{ isUnpaired: true }, /Disconnected/],
    [{ batteryVoltage: 2.5 }, /8% \(low\)/],
  ])('follows the hardware change %j', async (changes, expectedText) => {
    await act(() => app.relay.updateButton({ buttonId: 'van', ...changes }));

    expect(getVanRow()).toHaveTextContent(expectedText);
  });

  test('shows no percentage for an unsampled battery', async () => {
    await act(() => app.relay.updateButton({ buttonId: 'van', batteryVoltage: 0 }));

    expect(getVanRow()).not.toHaveTextContent(/%/);
  });

  test('says how many of its presses are waiting, and why', async () => {
    await app.emitDeviceState({}, { pendingCount: 3, waitReason: 'connectTimeout' });

    expect(getVanRow()).toHaveTextContent(/3 waiting\. The server couldn't be reached/);
  });

  test('opens Button Detail', async () => {
    await app.tapControl(/^Van,/);

    expect(screen).toHavePathname('/buttons/van');
  });
});

describe('the delivery status', () => {
  beforeEach(async () => {
    await app.seedBoundButton();
    await app.seedBoundButton({}, gate, 'Gate');
    await app.openApp();
  });

  test('says that presses are getting through after a delivery', async () => {
    await app.pressButton();

    expect(screen.getByText('Presses are getting through')).toBeVisible();
  });

  test('says how many presses of all buttons are waiting, and why', async () => {
    await app.setNetworkAvailable(false);

    await app.pressRepeatedly(2);
    await app.pressButton('hold', gate);

    expect(screen.getByText('3 presses waiting')).toBeVisible();
    expect(screen.getByText(/^This iPhone has no internet connection/)).toBeVisible();
  });

  test('says when a waiting press is tried next', async () => {
    const nextAttemptAt = '2027-03-01T10:00:00.000Z';

    await app.emitDeviceState({}, { pendingCount: 1, waitReason: 'httpError', nextAttemptAt });

    expect(screen.getByLabelText(`Next attempt, ${formatTime(nextAttemptAt)}`)).toBeVisible();
  });

  test("keeps one button's failure after another button's delivery", async () => {
    await app.pressWithResponse(401);

    await app.pressButton('single', gate);

    expect(
      screen.getByText('The server refused the token. Ask your provider for a new setup code.'),
    ).toBeVisible();
  });

  test('leads from a failure to its event', async () => {
    await app.pressWithResponse(401);

    await app.tapControl('See what happened');

    expect(screen).toHavePathname(`/events/${(await app.getNewestEvent()).id}`);
  });

  test('offers Pair for a lost pairing', async () => {
    await act(() => app.relay.updateButton({ buttonId: 'van', isUnpaired: true }));

    await app.tapControl('Pair again');

    expect(screen).toHavePathname('/pair');
  });

  test('is announced to VoiceOver when it changes', async () => {
    await app.pressWithResponse(401);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Last press failed',
    );
  });

  test('is not announced while another screen covers Home', async () => {
    await app.tapControl('Settings');

    await app.pressWithResponse(401);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Last press failed',
    );
  });
});

test('Home reads one event for each button, however long the log is', async () => {
  await app.seedBoundButton();
  await app.pressRepeatedly(30);

  await app.openApp();

  expect(app.channel.listCalls('listEvents')).toEqual([{ buttonId: 'van', limit: 1 }]);
});
