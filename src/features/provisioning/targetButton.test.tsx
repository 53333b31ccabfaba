import { screen } from '@testing-library/react-native';
import { gate, van } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import {
  createSetupCodeText,
  defaultSetupCodeFields,
  tamperWithSetupCode,
} from '../../../test/support/setupCodes';

const binding = { host: 'hooks.fleet.example' };

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

describe('scanning before pairing', () => {
  test.each(['any', van.serial])(
    'binds a code for %s in four taps, with one scan',
    async (bind) => {
      await app.openApp();

      await app.tapControl('Scan setup code');
      await app.showCodeToCamera(createSetupCodeText({ bind }));
      await app.tapControl('Pair button');
      await app.holdButtonForPairing();
      await app.tapControl('Continue');
      await app.tapControl('Confirm');

      expect(await app.listSavedButtons()).toMatchObject([{ serial: van.serial, binding }]);
    },
  );

  test('returns to the same confirmation when pairing is cancelled', async () => {
    await app.openScannedCode(createSetupCodeText());
    await app.tapControl('Pair button');

    await app.tapControl('Cancel');

    expect(screen.getByText('hooks.fleet.example')).toBeVisible();
  });

  test('still asks for the named button after another one was paired', async () => {
    await app.openScannedCode(createSetupCodeText({ bind: van.serial }));
    await app.tapControl('Pair button');
    await app.holdButtonForPairing(gate);

    await app.tapControl('Continue');

    expect(screen.getByLabelText('Button, ••••4567, not paired yet')).toBeVisible();
  });

  test('rejects a tampered code without leading through Pair', async () => {
    await app.openScannedCode(tamperWithSetupCode(createSetupCodeText(), { ver: 2 }));

    expect(screen.getByText('Setup code not accepted')).toBeVisible();
  });
});

describe('with two unbound buttons', () => {
  beforeEach(async () => {
    await app.seedButton();
    await app.seedButton(gate, 'Gate');
  });

  test('there is no Confirm until a button is chosen', async () => {
    await app.openScannedCode(createSetupCodeText());

    expect(screen.getByLabelText('Button, Choose')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test('only the chosen button is bound', async () => {
    await app.openScannedCode(createSetupCodeText());

    await app.chooseOption('Choose button', 'Gate');
    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([{ binding: null }, { binding }]);
  });

  test('the button that the scanner was opened for is the target', async () => {
    await app.openScannedCode(createSetupCodeText(), '/scan?buttonId=gate');

    expect(screen.getByLabelText('Button, Gate')).toBeVisible();
  });

  test('a code that names a serial applies only to that button', async () => {
    await app.openScannedCode(
      createSetupCodeText({ bind: van.serial.toLowerCase() }),
      '/scan?buttonId=gate',
    );

    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([{ binding }, { binding: null }]);
  });
});

describe('with a bound and an unbound button', () => {
  beforeEach(async () => {
    await app.seedBoundButton();
    await app.seedButton(gate, 'Gate');
  });

  test('choosing another button verifies the code again', async () => {
    await app.openScannedCode(
      createSetupCodeText({ ver: 2, k: 'other-key' }),
      '/scan?buttonId=gate',
    );

    await app.chooseOption('Button, Gate', 'Van');

    expect(screen.getByText('Setup code not accepted')).toBeVisible();
  });

  test('a code with a rotated key is verified once its button is chosen', async () => {
    await app.openScannedCode(
      createSetupCodeText({ ver: 2, k: 'next-key' }, defaultSetupCodeFields.k),
    );

    await app.chooseOption('Choose button', 'Van');

    expect(screen.getByText('Verified update')).toBeVisible();
  });
});

test('a code that the only button rejects can be used for a new button', async () => {
  await app.seedBoundButton();
  await app.openScannedCode(createSetupCodeText({ pid: 'other.example' }));

  await app.chooseOption('Use another button', 'Pair a new button');
  await app.holdButtonForPairing(gate);
  await app.tapControl('Continue');
  await app.tapControl('Confirm');

  expect(await app.listSavedButtons()).toMatchObject([
    { binding: { providerId: 'fleet.example' } },
    { binding: { providerId: 'other.example' } },
  ]);
});
