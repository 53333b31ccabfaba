import { fireEvent, screen } from '@testing-library/react-native';
import { saveFailureAlert, ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.openApp('/buttons/van');
  await app.tapControl('Rename');
});

test.each(['Truck', '🚚'.repeat(40)])(
  'Save stores the name %s and closes the sheet',
  async (name) => {
    await app.typeName(name);

    await app.tapControl('Save');

    expect(await app.listSavedButtons()).toMatchObject([{ name }]);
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

  expect(await app.listSavedButtons()).toMatchObject([{ name: 'Truck' }]);
});

test('Home shows the new name', async () => {
  await app.typeName('Truck');
  await app.tapControl('Save');

  await app.goBack();

  expect(screen.getByRole('button', { name: /^Truck,/ })).toBeVisible();
});

test.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('the name %j is refused with "%s"', async (name, error) => {
  await app.typeName(name);

  await app.tapControl('Save');

  expect(screen.getByText(error)).toBeVisible();
  expect(await app.listSavedButtons()).toMatchObject([{ name: 'Van' }]);
});

test('a failed save says so and keeps the typed name', async () => {
  app.channel.failMethod('setConfiguration');
  await app.typeName('Truck');

  await app.tapControl('Save');

  expect(app.phone.dialogs.showAlert).toHaveBeenCalledWith(saveFailureAlert);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Truck');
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
  expect(await app.listSavedButtons()).toMatchObject([{ name: 'Van' }]);
});
