import { act, screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { createSetupCodeText } from '../../../test/support/setupCodes';

const codeText = createSetupCodeText();

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedButton();
});

const queryActiveCamera = () =>
  screen.queryByTestId('active-camera', { includeHiddenElements: true });

describe('with the camera denied', () => {
  beforeEach(async () => {
    app.phone.camera.promptAnswer = 'denied';
    await app.openApp('/scan');
  });

  test('the screen links to Settings', async () => {
    await app.tapControl('Open Settings');

    expect(app.phone.system.openSettings).toHaveBeenCalled();
  });

  test('the camera starts once it is allowed in Settings', async () => {
    app.phone.camera.status = 'granted';

    await app.setAppState('active');

    expect(queryActiveCamera()).toBeVisible();
  });

  test('"Paste code" opens the confirmation', async () => {
    app.phone.system.readClipboard.mockResolvedValue(`\n ${codeText}\r\n`);

    await app.tapControl('Paste code');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
  });
});

test('"Try again" repeats a permission request that failed', async () => {
  app.phone.camera.requestPermission.mockRejectedValueOnce(new Error('The request failed'));
  await app.openApp('/scan');

  await app.tapControl('Try again');

  expect(queryActiveCamera()).toBeVisible();
});

describe('with the camera allowed', () => {
  beforeEach(() => app.openApp('/scan'));

  test('the permission is requested once', () => {
    expect(app.phone.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  describe('30 callbacks for one code', () => {
    beforeEach(() =>
      act(async () => {
        for (let index = 0; index < 30; index += 1) app.phone.events.emit('cameraCode', codeText);
      }),
    );

    test('open one sheet', () => {
      expect(screen.getAllByText('Confirm', { includeHiddenElements: true })).toHaveLength(1);
    });

    test('are saved once', async () => {
      const saveCount = app.channel.listCalls('setConfiguration').length;

      await app.tapControl('Confirm');

      expect(app.channel.listCalls('setConfiguration')).toHaveLength(saveCount + 1);
    });
  });

  test('a late callback for another code does not change the open sheet', async () => {
    await app.showCodeToCamera(codeText);

    await app.emitPhoneEvent('cameraCode', createSetupCodeText({ url: 'https://other.example' }));

    expect(screen.getByText('hooks.fleet.example')).toBeVisible();
  });

  test('the scanned text stays out of the navigation state', async () => {
    await app.showCodeToCamera(codeText);

    expect(screen).toHavePathnameWithParams('/confirm');
  });

  test.each([
    [codeText, 'success'],
    ['not a setup code', 'error'],
  ])('scan %# plays one haptic', async (text, feedback) => {
    await app.showCodeToCamera(text);

    expect(app.phone.system.playHaptic.mock.calls).toEqual([[feedback]]);
  });

  test.each([
    [0, '/scan'],
    [2000, '/confirm'],
  ])(
    'the same code, %i ms after its sheet was cancelled, leads to %s',
    async (delayMs, pathname) => {
      await app.showCodeToCamera(codeText);
      await app.tapControl('Cancel');

      jest.setSystemTime(Date.now() + delayMs);
      await app.showCodeToCamera(codeText);

      expect(screen).toHavePathname(pathname);
    },
  );

  test('the camera stops while the sheet is open', async () => {
    await app.showCodeToCamera(codeText);

    expect(queryActiveCamera()).toBeNull();
  });

  test('the camera stops in the background', async () => {
    await app.setAppState('background');

    expect(queryActiveCamera()).toBeNull();
  });

  describe.each([
    ['Choose photo', () => app.phone.camera.scanPhoto],
    ['Paste code', () => app.phone.system.readClipboard],
  ])('while "%s" waits for the user', (controlName, getServiceMock) => {
    beforeEach(async () => {
      getServiceMock().mockReturnValue(new Promise(() => {}));
      await app.tapControl(controlName);
    });

    test('the camera stops', () => {
      expect(queryActiveCamera()).toBeNull();
    });

    test('a late camera callback opens no sheet', async () => {
      await app.emitPhoneEvent('cameraCode', codeText);

      expect(screen).toHavePathname('/scan');
    });
  });

  test('the camera restarts when the photo picker is cancelled', async () => {
    await app.tapControl('Choose photo');

    expect(queryActiveCamera()).toBeVisible();
  });

  test('a camera that fails to start can be tried again', async () => {
    await app.emitPhoneEvent('cameraError');

    await app.tapControl('Try again');

    expect(queryActiveCamera()).toBeVisible();
  });

  test('"Choose photo" finds the setup code among other QR codes', async () => {
    app.phone.camera.scanPhoto.mockResolvedValue(['https://fleet.example/help', codeText]);

    await app.tapControl('Choose photo');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
  });

  test('"Choose photo" prefers an invalid setup code to another QR code', async () => {
    app.phone.camera.scanPhoto.mockResolvedValue([
      'https://fleet.example/help',
      createSetupCodeText({ v: 2 }),
    ]);

    await app.tapControl('Choose photo');

    expect(screen.getByText('Update the app')).toBeVisible();
  });

  test('a photo with no QR code shows an alert', async () => {
    app.phone.camera.scanPhoto.mockResolvedValue([]);

    await app.tapControl('Choose photo');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe('No QR code in this photo');
  });

  test('a photo with two different setup codes asks for one', async () => {
    app.phone.camera.scanPhoto.mockResolvedValue([codeText, createSetupCodeText({ tok: 'other' })]);

    await app.tapControl('Choose photo');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe(
      'Several setup codes in this photo',
    );
  });

  test('cancelling the photo picker shows nothing', async () => {
    await app.tapControl('Choose photo');

    expect(app.phone.dialogs.showAlert).not.toHaveBeenCalled();
    expect(screen).toHavePathname('/scan');
  });

  test('an empty clipboard shows an alert', async () => {
    await app.tapControl('Paste code');

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe('Nothing to paste');
  });
});
