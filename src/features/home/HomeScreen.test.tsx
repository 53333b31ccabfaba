import { act, screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { formatTime } from '../../ui/format';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

const getVanRow = () => screen.getByRole('button', { name: /^Van,/ });

describe('with no buttons', () => {
  beforeEach(() => app.openApp());

  test('lists the steps pair and scan, in that order', () => {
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

  describe('after Bluetooth was denied and then allowed', () => {
    beforeEach(async () => {
      await act(() => app.relay.setBluetoothState('unauthorized'));
      await act(() => app.relay.setBluetoothState('poweredOn'));
    });

    test('there is no banner', () => {
      expect(screen.queryByRole('alert')).toBeNull();
    });

    test('pairing is enabled', () => {
      expect(screen.getByRole('button', { name: 'Pair button' })).toBeEnabled();
    });
  });

  test('an offline phone shows the offline banner', async () => {
    await app.setNetworkAvailable(false);

    expect(screen.getByText('No internet connection')).toBeVisible();
  });

  test('a storage error shows its recovery message', async () => {
    await app.emitDeviceState({ storageError: 'diskFull' });

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage. Free up some space/);
  });

  test('a corrupt database offers Delete all data', async () => {
    await app.emitDeviceState({ storageError: 'corrupt' });

    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeVisible();
  });
});

describe('the notifications banner', () => {
  const queryBanner = () => screen.queryByText('Notifications are off');

  async function openHome(permissionStatus) {
    await app.seedSettings({ firstRunDone: true });
    app.phone.notifications.status = permissionStatus;
    await app.openApp();
  }

  test('links to Settings while notifications are denied', async () => {
    await openHome('denied');

    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });

  test('is removed once they are allowed in Settings', async () => {
    await openHome('denied');
    app.phone.notifications.status = 'granted';

    await app.setAppState('active');

    expect(queryBanner()).toBeNull();
  });

  test('repeats a permission prompt that was never answered', async () => {
    await openHome('undetermined');

    await app.tapControl('Allow notifications');

    expect(queryBanner()).toBeNull();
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
    [{ batteryPercent: 8, isBatteryLow: true }, /8% \(low\)/],
  ])('follows the hardware change %j', async (changes, expectedText) => {
    await act(() => app.relay.updateButton({ buttonId: 'van', ...changes }));

    expect(getVanRow()).toHaveTextContent(expectedText);
  });

  test('shows no percentage for an unsampled battery', async () => {
    await act(() => app.relay.updateButton({ buttonId: 'van', batteryPercent: null }));

    expect(getVanRow()).not.toHaveTextContent(/%/);
  });

  test('counts its waiting and its failed presses', async () => {
    await app.pressWithResponse(401);
    await app.setNetworkAvailable(false);

    await app.pressRepeatedly(3);

    expect(getVanRow()).toHaveTextContent(/3 waiting, 1 not delivered/);
  });

  test('opens Button Detail', async () => {
    await app.tapControl(/^Van,/);

    expect(screen).toHavePathname('/buttons/van');
  });
});

test('Home reads one event for each button, however long the log is', async () => {
  await app.seedBoundButton();
  await app.pressRepeatedly(30);

  await app.openApp();

  expect(app.channel.listCalls('listEvents')).toEqual([{ buttonId: 'van', limit: 1 }]);
});

test('Home does not read the keychain', async () => {
  await app.seedBoundButton();

  await app.openApp();

  expect(app.phone.keychain.getSecret).not.toHaveBeenCalled();
});
