import { screen } from '@testing-library/react-native';
import { gate, van } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import {
  createSetupCodeText,
  defaultSetupCodeFields,
  tamperWithSetupCode,
} from '../../../test/support/setupCodes';

const binding = { host: 'hooks.fleet.example' };
const trailer = { buttonId: 'trailer', serial: 'BG13-C04567', batteryVoltage: 3 };
const updateText = createSetupCodeText({ ver: 2 });
const secondCardText = createSetupCodeText({ tok: 'second-token', k: 'second-key' });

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

  test('names both serials after another button was paired', async () => {
    await app.openScannedCode(createSetupCodeText({ bind: van.serial }));
    await app.tapControl('Pair button');
    await app.holdButtonForPairing(gate);

    await app.tapControl('Continue');

    expect(
      screen.getByText('This code is for serial ••••4567. Button 1 has serial ••••6543.'),
    ).toBeVisible();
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

  test("a code for another serial than that button's names both serials", async () => {
    await app.openScannedCode(createSetupCodeText({ bind: van.serial }), '/scan?buttonId=gate');

    expect(
      screen.getByText('This code is for serial ••••4567. Gate has serial ••••6543.'),
    ).toBeVisible();
  });

  test('two serials with the same last four characters are shown in full', async () => {
    await app.openScannedCode(createSetupCodeText({ bind: trailer.serial }), '/scan?buttonId=van');

    expect(
      screen.getByText('This code is for serial BG13-C04567. Van has serial BG12-A34567.'),
    ).toBeVisible();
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

  test.each([
    ['keeps the key', updateText],
    ['replaces the key', createSetupCodeText({ ver: 2, k: 'next-key' }, defaultSetupCodeFields.k)],
  ])('an update that %s selects the bound button', async (_description, text) => {
    await app.openScannedCode(text);

    expect(screen.getByText(/replaces the code of Van/)).toBeVisible();
  });

  test("the bound button's current code is recognized", async () => {
    await app.openScannedCode(createSetupCodeText());

    expect(screen.getByText(/^Van already has this code/)).toBeVisible();
  });

  test("the bound button's current code can also bind the other button", async () => {
    await app.openScannedCode(createSetupCodeText());

    await app.chooseOption('Use another button', 'Gate');
    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([{ binding }, { binding }]);
  });

  test('a second card selects the unbound button', async () => {
    await app.openScannedCode(secondCardText);

    expect(screen.getByLabelText('Button, Gate')).toBeVisible();
  });
});

describe('with three bound buttons', () => {
  beforeEach(async () => {
    await app.seedBoundButton({}, gate, 'Gate');
    await app.seedBoundButton();
    await app.seedBoundButton({}, trailer, 'Trailer');
    await app.relay.setSecret('gate.signingKey', 'gate-key');
  });

  test('an update selects the one button whose key verifies it', async () => {
    await app.relay.setSecret('trailer.signingKey', 'trailer-key');

    await app.openScannedCode(updateText);

    expect(screen.getByLabelText('Button, Van')).toBeVisible();
  });

  test('the user chooses if the keys of two buttons verify an update', async () => {
    await app.openScannedCode(updateText);

    expect(screen.getByLabelText('Button, Choose')).toBeVisible();
  });

  test('a fourth card is not an update for any of them', async () => {
    await app.openScannedCode(secondCardText);

    expect(screen.getByText(/^This code isn't an update for any of your buttons/)).toBeVisible();
  });
});

describe('with only a bound button', () => {
  beforeEach(() => app.seedBoundButton());

  test.each([
    ['its own key', secondCardText],
    ['the same key', createSetupCodeText({ tok: 'second-token' })],
    ['another provider', createSetupCodeText({ pid: 'other.example', k: 'second-key' })],
  ])('a second card with %s suggests pairing, not unbinding', async (_description, text) => {
    await app.openScannedCode(text);

    expect(
      screen.getByText(
        "This code isn't an update for Van. If it came with another button, pair that one.",
      ),
    ).toBeVisible();
  });

  test('"Pair a new button" binds a second card without another scan', async () => {
    await app.openScannedCode(secondCardText);

    await app.tapControl('Pair a new button');
    await app.holdButtonForPairing(gate);
    await app.tapControl('Continue');
    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([{ binding }, { id: 'gate', binding }]);
  });
});

test('the picker adds the serial to stored names that are equal', async () => {
  await app.seedButton(van, 'Trailer');
  await app.seedButton(gate, 'Trailer');
  await app.openScannedCode(createSetupCodeText());

  await app.tapControl('Choose button');

  expect(app.phone.dialogs.chooseOption.mock.lastCall[0].labels).toEqual([
    'Trailer (••••4567)',
    'Trailer (••••6543)',
    'Pair a new button',
  ]);
});
