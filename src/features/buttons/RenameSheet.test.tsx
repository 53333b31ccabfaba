import { fireEvent, screen } from '@testing-library/react-native';
import { gate } from '../../../test/app/AppDriver';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.seedButton(gate, 'Gate');
  await app.openApp('/buttons/van');
  await app.tapControl('Rename');
});

async function readSavedName() {
  return (await app.listSavedButtons())[0].name;
}

test.each(['Truck', 'VAN', '🚚'.repeat(40)])(
  'Save stores the name %s and closes the sheet',
  async (name) => {
    await app.typeName(name);

    await app.tapControl('Save');

    expect(await readSavedName()).toBe(name);
    expect(screen).toHavePathname('/buttons/van');
  },
);

test('Save does not ask to discard the name', async () => {
  await app.typeName('Truck ');

  await app.tapControl('Save');

  expect(app.phone.dialogs.confirmAction).not.toHaveBeenCalled();
});

test('the return key saves', async () => {
  await app.typeName('Truck');

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(await readSavedName()).toBe('Truck');
});

test('Home shows the new name', async () => {
  await app.typeName('Truck');
  await app.tapControl('Save');

  await app.goBack();

  expect(screen.getByRole('button', { name: /^Truck,/ })).toBeVisible();
});

test.each([
  ['   ', 'Enter a name.'],
  ['Gate', 'Another button has this name.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('the name %j is refused with "%s"', async (name, error) => {
  await app.typeName(name);

  await app.tapControl('Save');

  expect(screen.getByText(error)).toBeVisible();
  expect(await readSavedName()).toBe('Van');
});

describe('a failed save', () => {
  beforeEach(async () => {
    app.channel.failMethod('setConfiguration');
    await app.typeName('Truck');
    await app.tapControl('Save');
  });

  test('shows the save-failure alert', () => {
    expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
  });

  test('keeps the typed name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Truck');
  });
});

test('Cancel, then Keep editing, keeps the typed name', async () => {
  app.phone.dialogs.confirmAction.mockResolvedValue(false);
  await app.typeName('Truck');

  await app.tapControl('Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Truck');
});

test('Cancel, then Discard, closes the sheet without saving', async () => {
  await app.typeName('Truck');

  await app.tapControl('Cancel');

  expect(screen).toHavePathname('/buttons/van');
  expect(await readSavedName()).toBe('Van');
});
