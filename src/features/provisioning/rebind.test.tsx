import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { createSetupCodeText, defaultSetupCodeFields } from '../../../test/support/setupCodes';
import { AppStore } from '../../store/AppStore';
import { bindButton } from './actions';

const rotatedCodeText = createSetupCodeText(
  { ver: 2, tok: 'next-token', k: 'next-key' },
  defaultSetupCodeFields.k,
);

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

describe('a bound button', () => {
  beforeEach(() => app.seedBoundButton({ ttlSeconds: 30 }));

  test('shows a code that its stored key signed as verified', async () => {
    await app.openScannedCode(rotatedCodeText);

    expect(screen.getByText('Verified update')).toBeVisible();
  });

  test('shows both hosts when the host changes', async () => {
    await app.openScannedCode(createSetupCodeText({ ver: 2, url: 'https://new.example/hook' }));

    expect(screen.getByText('new.example')).toBeVisible();
    expect(screen.getByLabelText('Replaces, hooks.fleet.example')).toBeVisible();
  });

  test("keeps the binding's id and createdAt", async () => {
    const [{ binding }] = await app.listSavedButtons();
    await app.openScannedCode(rotatedCodeText);

    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([
      { binding: { id: binding.id, createdAt: binding.createdAt, bindingVersion: 2 } },
    ]);
  });

  test('replaces the old token and key in the keychain', async () => {
    await app.openScannedCode(rotatedCodeText);

    await app.tapControl('Confirm');

    expect(Object.values(await app.relay.listSecrets())).toEqual([
      defaultSetupCodeFields.url,
      'next-token',
      'next-key',
    ]);
  });

  test('drops an optional field that the new code lacks', async () => {
    await app.openScannedCode(rotatedCodeText);

    await app.tapControl('Confirm');

    expect((await app.listSavedButtons())[0].binding).not.toHaveProperty('ttlSeconds');
  });

  test('keeps the old secrets when the save fails', async () => {
    const savedState = await app.readSavedState();
    await app.openScannedCode(rotatedCodeText);
    app.channel.failMethod('setConfiguration');

    await app.tapControl('Confirm');

    expect(await app.readSavedState()).toEqual(savedState);
  });

  test.each([
    [{ ver: 2, pid: 'other.example' }, /^Van is set up with another provider, so unbind/],
    [{ ver: 1 }, /^Van already has this code or a newer one/],
    [{ ver: 0, tok: 'earlier-token' }, /^Van already has this code or a newer one/],
    [{ ver: 1, tok: 'other-token' }, /^This code isn't an update for Van/],
    [{ ver: 0, k: 'other-key' }, /^This code isn't an update for Van/],
    [{ ver: 2, k: 'other-key' }, /^This code isn't an update for Van/],
  ])('rejects a rescanned code with %j', async (fields, expectedCause) => {
    await app.openScannedCode(createSetupCodeText(fields), '/scan?buttonId=van');

    expect(screen.getByText('Setup code not accepted')).toBeVisible();
    expect(screen.getByText(expectedCause)).toBeVisible();
  });

  test('recognizes its current code although that code replaced the key', async () => {
    await app.openScannedCode(rotatedCodeText);
    await app.tapControl('Confirm');
    await app.tapControl('Rescan QR');

    await app.showCodeToCamera(rotatedCodeText);

    expect(screen.getByText(/^Van already has this code/)).toBeVisible();
  });

  test('can be opened from a rejection, to unbind it', async () => {
    await app.openScannedCode(createSetupCodeText({ pid: 'other.example' }), '/scan?buttonId=van');

    await app.tapControl('Open Van');

    expect(screen.getByRole('button', { name: 'Unbind endpoint' })).toBeVisible();
  });

  test('verifies the code again after the keychain was unreadable', async () => {
    await app.openApp('/scan');
    app.phone.keychain.getSecret.mockRejectedValueOnce(new Error('errSecIO'));
    await app.showCodeToCamera(rotatedCodeText);

    await app.tapControl('Try again');

    expect(screen.getByText('Verified update')).toBeVisible();
  });

  test.each([
    [{ ver: 1 }, /expected greater than 1/],
    [{ ver: 2, bind: 'BG00-Z00000' }, /does not match the serial/],
  ])('bindButton itself refuses a code with %j', async (fields, expectedError) => {
    const appStore = new AppStore(app.relay);
    await appStore.loadFromEngine();

    const result = bindButton(appStore, app.phone, {
      text: createSetupCodeText(fields),
      buttonId: 'van',
    });

    await expect(result).rejects.toThrow(expectedError);
  });
});

test('a binding that has lost its signing key accepts no code until it is unbound', async () => {
  await app.seedBoundButton({ signingKeyRef: 'deleted' });

  await app.openScannedCode(createSetupCodeText({ ver: 2 }));

  expect(screen.getByText(/^Van has lost its setup code, so unbind/)).toBeVisible();
});
