import { screen } from '@testing-library/react-native';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';
import {
  createSetupCodeText,
  defaultSetupCodeFields,
  tamperWithSetupCode,
} from '../../../test/support/setupCodes';

const { url, tok, k } = defaultSetupCodeFields;

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedButton();
});

test('the sheet shows the host, the enabled events and the target button', async () => {
  await app.openScannedCode(createSetupCodeText({ ev: ['hold', 'double'] }));

  expect(screen.getByText('hooks.fleet.example')).toBeVisible();
  expect(screen.getByLabelText('Presses, Double, Hold')).toBeVisible();
  expect(screen.getByLabelText('Button, Van')).toBeVisible();
});

test('the badge of a first scan shows "New provider", never "verified"', async () => {
  await app.openScannedCode(createSetupCodeText());

  expect(screen.getByText('New provider')).toBeVisible();
  expect(screen.queryByText(/verified/i)).toBeNull();
});

test('an international host is shown in punycode', async () => {
  await app.openScannedCode(createSetupCodeText({ url: 'https://bücher.example/hook' }));

  expect(screen.getByText('xn--bcher-kva.example')).toBeVisible();
});

test('the Options row is collapsed at first', async () => {
  await app.openScannedCode(createSetupCodeText({ ttl_seconds: 30 }));

  expect(screen.queryByText(/within 30 seconds fails/)).toBeNull();
});

test.each([
  [{ ttl_seconds: 30 }, /within 30 seconds fails/],
  [{ send_single_on_release: true, ev: ['single'] }, /Two quick presses send two events/],
  [{ body_template: { text: '{{event}}' } }, /provider's own message/],
  [{ accept_redirect: true }, /redirect from the server counts as delivered/],
  [{ token_header_name: 'X-Api-Key' }, /in the X-Api-Key header/],
  [{ headers: { 'X-Fleet': '7' } }, /Extra headers are sent: X-Fleet/],
  [{ accept_redirect: 'done.example' }, /redirect to done.example counts as delivered/],
  [{ retry_until_expiry: true }, /retried until it expires/],
  [{ preconnect_path: '/healthz' }, /contacted as soon as the button goes down/],
  [{ send_test_on_confirm: true }, /A test is sent when you confirm/],
])('the Options row expands to a sentence for %j', async (fields, expectedText) => {
  await app.openScannedCode(createSetupCodeText(fields));

  await app.tapControl('Options, 1');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['of a Wi-Fi code', 'WIFI:S:Depot;;', /^This QR code isn't a setup code/],
  ['of a web link', 'https://fleet.example/help', /^This QR code isn't a setup code/],
  ['malformed', createSetupCodeText({ url: undefined }), /incomplete or has an error/],
  ['invalid_url', createSetupCodeText({ url: 'http://fleet.example' }), /isn't a valid, secure/],
  ['issued_in_future', createSetupCodeText({ iat: 9_999_999_999 }), /dated in the future/],
  [
    'invalid_signature',
    tamperWithSetupCode(createSetupCodeText(), { ver: 2 }),
    /or it was altered/,
  ],
])('the rejection %s shows its cause, and no Confirm', async (_reason, text, expectedCause) => {
  await app.openScannedCode(text);

  expect(screen.getByText('Setup code not accepted')).toBeVisible();
  expect(screen.getByText(expectedCause)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('an unknown version shows "Update the app"', async () => {
  await app.openScannedCode(createSetupCodeText({ v: 2 }));

  expect(screen.getByText('Update the app')).toBeVisible();
});

test('"Scan again" returns from a rejection to the camera', async () => {
  await app.openScannedCode('not a setup code');

  await app.tapControl('Scan again');

  expect(screen.getByTestId('active-camera')).toBeVisible();
});

test('a code in the route parameters cannot be confirmed', async () => {
  await app.openApp(`/confirm?buttonId=van&text=${encodeURIComponent(createSetupCodeText())}`);

  expect(screen.getByText('Nothing to confirm')).toBeVisible();
});

test('a code without a token is saved without a token reference', async () => {
  await app.openScannedCode(createSetupCodeText({ tok: undefined }));

  await app.tapControl('Confirm');

  expect(await app.listSavedButtons()).toMatchObject([{ binding: { tokenRef: null } }]);
});

test('Confirm puts the custom headers in the keychain only', async () => {
  await app.openScannedCode(createSetupCodeText({ headers: { 'X-Gateway': 'gateway-secret' } }));

  await app.tapControl('Confirm');

  const { configuration, secrets } = await app.readSavedState();
  expect(secrets[configuration.buttons[0].binding.headersRef]).toBe(
    '{"X-Gateway":"gateway-secret"}',
  );
  expect(JSON.stringify(app.channel.listCalls('setConfiguration'))).not.toContain('gateway-secret');
});

test('Confirm stores the delivery options in the binding', async () => {
  await app.openScannedCode(
    createSetupCodeText({
      retry_until_expiry: true,
      preconnect_path: '/healthz',
      accept_redirect: 'done.example',
    }),
  );

  await app.tapControl('Confirm');

  expect(await app.listSavedButtons()).toMatchObject([
    {
      binding: {
        retryUntilExpiry: true,
        preconnectPath: '/healthz',
        acceptRedirect: 'done.example',
      },
    },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
  [undefined, 0],
])('with send_test_on_confirm %j, Confirm sends %i tests', async (value, expectedCount) => {
  await app.openScannedCode(createSetupCodeText({ send_test_on_confirm: value }));

  await app.tapControl('Confirm');

  expect(app.channel.listCalls('sendTestEvent')).toHaveLength(expectedCount);
});

describe('a code that replaced the key, for an unbound button', () => {
  beforeEach(() => app.openScannedCode(createSetupCodeText({ ver: 2, k: 'next-key' }, k)));

  test('suggests asking for a new code', () => {
    expect(
      screen.getByText(/^This code updates an earlier one.*Ask your provider for a new code/),
    ).toBeVisible();
  });

  test('offers no "Scan again"', () => {
    expect(screen.queryByRole('button', { name: 'Scan again' })).toBeNull();
  });

  test('returns to Home on Close', async () => {
    await app.tapControl('Close');

    expect(screen).toHavePathname('/');
  });
});

describe('with a valid code', () => {
  let savedState;
  beforeEach(async () => {
    savedState = await app.readSavedState();
    await app.openScannedCode(createSetupCodeText());
  });

  test('Cancel saves nothing', async () => {
    await app.tapControl('Cancel');

    expect(await app.readSavedState()).toEqual(savedState);
  });

  test('Confirm opens Button Detail directly above Home', async () => {
    await app.tapControl('Confirm');
    expect(screen).toHavePathname('/buttons/van');

    await app.goBack();

    expect(screen).toHavePathname('/');
  });

  test('Confirm puts the URL, the token and the key in the keychain only', async () => {
    await app.tapControl('Confirm');

    const { configuration, secrets } = await app.readSavedState();
    const { urlRef, tokenRef, signingKeyRef } = configuration.buttons[0].binding;
    expect(secrets).toEqual({ [urlRef]: url, [tokenRef]: tok, [signingKeyRef]: k });
    expect(JSON.stringify(configuration)).not.toMatch(new RegExp(`${url}|${tok}|${k}`));
  });

  test('a double tap on Confirm saves once, with no error', async () => {
    await app.doubleTapControl('Confirm');

    expect(app.phone.keychain.setSecret).toHaveBeenCalledTimes(3);
    expect(app.phone.dialogs.showAlert).not.toHaveBeenCalled();
  });

  test('a failed save shows the save-failure alert', async () => {
    app.channel.failMethod('setConfiguration');

    await app.tapControl('Confirm');

    expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
  });

  test('a failed save changes nothing', async () => {
    app.channel.failMethod('setConfiguration');

    await app.tapControl('Confirm');

    expect(await app.readSavedState()).toEqual(savedState);
  });

  test('Confirm works again after a failed save', async () => {
    app.channel.failMethod('setConfiguration');
    await app.tapControl('Confirm');
    app.channel.clearMethodFailure('setConfiguration');

    await app.tapControl('Confirm');

    expect(screen).toHavePathname('/buttons/van');
  });

  test('a keychain that fails at the second secret keeps none', async () => {
    app.phone.keychain.setSecret
      .mockImplementationOnce((key, value) => app.relay.setSecret(key, value))
      .mockRejectedValueOnce(new Error('errSecIO'));

    await app.tapControl('Confirm');

    expect(await app.readSavedState()).toEqual(savedState);
  });

  test('the first Confirm asks for the notification permission', async () => {
    await app.tapControl('Confirm');

    expect(app.phone.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the first Confirm shows the first-setup banner', async () => {
    await app.tapControl('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Test fire.*Don't swipe Button Relay away\. Open it again after turning Bluetooth off and on\./,
    );
  });

  describe('a second Confirm', () => {
    beforeEach(async () => {
      await app.tapControl('Confirm');
      await app.tapControl('Got it');
      await app.tapControl('Rescan QR');
      await app.showCodeToCamera(createSetupCodeText({ ver: 2 }));
      await app.tapControl('Confirm');
    });

    test('does not request the notification permission again', () => {
      expect(app.phone.notifications.requestPermission).toHaveBeenCalledTimes(1);
    });

    test('shows no first-setup banner', () => {
      expect(screen.queryByRole('alert')).toBeNull();
    });
  });
});
