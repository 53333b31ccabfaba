import { screen } from '@testing-library/react-native';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';
import { requestBodyFields, requestHeaders, setupCodeFields, signingRules } from '../../setup-code';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

const getSwitch = (name) => screen.getByRole('switch', { name });
const readSettings = async () => (await app.relay.getConfiguration()).settings;

describe('on a fresh install', () => {
  beforeEach(() => app.openApp('/settings'));

  test('only failures notify', () => {
    expect(getSwitch('Notify on failure')).toBeChecked();
    expect(getSwitch('Notify on delivery')).not.toBeChecked();
  });

  test('events are kept for 7 days', () => {
    expect(screen.getByText('Keep events for 7 days')).toBeVisible();
  });

  test.each([
    ['Notify on failure', 'notifyOnFailure', false],
    ['Notify on delivery', 'notifyOnDelivery', true],
  ])('"%s" is saved as %s', async (label, key, value) => {
    await app.setSwitch(label, value);

    expect(await readSettings()).toMatchObject({ [key]: value });
  });

  test('turning a notification on asks for the permission', async () => {
    await app.setSwitch('Notify on delivery', true);

    expect(app.phone.notifications.requestPermission).toHaveBeenCalled();
  });

  test.each([
    ['More days', 8],
    ['Fewer days', 6],
  ])('"%s" saves a retention of %i days', async (controlName, retentionDays) => {
    await app.tapControl(controlName);

    expect(await readSettings()).toMatchObject({ retentionDays });
  });

  test('a failed save restores the switch', async () => {
    app.channel.failMethod('setConfiguration');

    await app.setSwitch('Notify on failure', false);

    expect(getSwitch('Notify on failure')).toBeChecked();
  });

  test('a failed save shows the save-failure alert', async () => {
    app.channel.failMethod('setConfiguration');

    await app.setSwitch('Notify on failure', false);

    expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
  });

  test('Payload Format lists every field', async () => {
    await app.tapControl('Payload Format');

    for (const { name, description } of [
      ...setupCodeFields,
      ...requestBodyFields,
      ...requestHeaders,
    ]) {
      expect(screen.getByLabelText(`${name}, ${description}`)).toBeVisible();
    }
  });

  test('Payload Format lists the signing rules', async () => {
    await app.tapControl('Payload Format');

    for (const rule of signingRules) expect(screen.getByText(rule)).toBeVisible();
  });

  test.each([
    /independent utility. It is not made or endorsed by/,
    /firmware updates/,
    /^Version 1\.2\.3$/,
  ])('About shows %s', async (expectedText) => {
    await app.tapControl('About');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test.each([
  [1, 'Fewer days'],
  [30, 'More days'],
])('a retention of %i disables "%s"', async (retentionDays, name) => {
  await app.seedSettings({ retentionDays });

  await app.openApp('/settings');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('"Fewer days" with an event that is 5.5 days old', () => {
  beforeEach(async () => {
    await app.seedButton();
    await app.relay.simulatePress({ buttonId: 'van', type: 'single', ageSeconds: 5.5 * 86_400 });
    await app.openApp('/settings');
    await app.tapControl('Fewer days');
  });

  test('does not ask while the event is kept', () => {
    expect(app.phone.dialogs.confirmAction).not.toHaveBeenCalled();
  });

  test.each([
    [true, 5],
    [false, 6],
  ])('asks before deleting it, and the answer %s saves %i days', async (answer, retentionDays) => {
    app.phone.dialogs.confirmAction.mockResolvedValue(answer);

    await app.tapControl('Fewer days');

    expect(await readSettings()).toMatchObject({ retentionDays });
  });
});

describe('with notifications denied', () => {
  beforeEach(async () => {
    app.phone.notifications.status = 'denied';
    await app.openApp('/settings');
  });

  test('the failure toggle is off', () => {
    expect(getSwitch('Notify on failure')).not.toBeChecked();
  });

  test('a hint is shown', () => {
    expect(screen.getByText(/^Notifications are turned off for Button Relay/)).toBeVisible();
  });

  test('the hint links to Settings', async () => {
    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });

  test('the toggle is on again once they are allowed in Settings', async () => {
    app.phone.notifications.status = 'granted';

    await app.setAppState('active');

    expect(getSwitch('Notify on failure')).toBeChecked();
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await app.seedBoundButton();
    await app.seedSettings({ retentionDays: 30 });
    await app.pressButton();
    await app.openApp('/settings');
  });

  test('returns to an empty Home', async () => {
    await app.tapControl('Delete all data');

    expect(screen.getByText('No buttons yet')).toBeVisible();
  });

  test.each([
    ['Event Log', 'No events yet'],
    ['Settings', 'Keep events for 7 days'],
  ])('resets %s', async (controlName, expectedText) => {
    await app.tapControl('Delete all data');

    await app.tapControl(controlName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('deletes nothing unless it is confirmed', async () => {
    app.phone.dialogs.confirmAction.mockResolvedValue(false);

    await app.tapControl('Delete all data');

    expect(await app.listSavedButtons()).toHaveLength(1);
  });

  test('shows an alert when it fails', async () => {
    app.channel.failMethod('deleteAllData', 'ioError');

    await app.tapControl('Delete all data');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe("Couldn't delete all data");
  });
});
