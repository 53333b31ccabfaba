import { screen } from '@testing-library/react-native';
import { gate, van } from '../../../test/app/AppDriver';
import { ScreenFixture } from '../../../test/app/ScreenFixture';
import { createSetupCodeText } from '../../../test/support/setupCodes';

const codeText = createSetupCodeText({ button_name: 'Van 12', bind: van.serial, ver: 2 });

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

describe('a button that is paired from the confirmation sheet', () => {
  async function pairButton(hardware) {
    await app.openScannedCode(codeText);
    await app.tapControl('Pair button');
    await app.holdButtonForPairing(hardware);
  }

  test('has button_name as its default name', async () => {
    await pairButton(van);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van 12');
  });

  test('gets a number if another button has button_name', async () => {
    await app.seedButton(gate, 'Van 12');

    await pairButton(van);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van 12 (2)');
  });

  test('does not get the button_name of a code for another serial', async () => {
    await pairButton(gate);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Button 1');
  });
});

describe('a button that was paired before the scan', () => {
  test('shows its new name on the sheet', async () => {
    await app.seedButton(van, 'Button 1');

    await app.openScannedCode(codeText);

    expect(screen.getByLabelText('New name, Van 12')).toBeVisible();
  });

  test.each([
    ['Button 1', 'Van 12'],
    ['My van', 'My van'],
  ])('as "%s" is named "%s" after Confirm', async (name, expectedName) => {
    await app.seedButton(van, name);
    await app.openScannedCode(codeText);

    await app.tapControl('Confirm');

    expect(await app.listSavedButtons()).toMatchObject([{ name: expectedName }]);
  });
});

test('a rebind keeps the name', async () => {
  await app.seedBoundButton({}, van, 'Button 1');
  await app.openScannedCode(codeText);

  await app.tapControl('Confirm');

  expect(await app.listSavedButtons()).toMatchObject([
    { name: 'Button 1', binding: { bindingVersion: 2 } },
  ]);
});
