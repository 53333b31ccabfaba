import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
});

/** Opens the app on storage that fails at launch, and works from then on. */
async function openWithStorageError(storageError) {
  app.channel.failMethod('getConfiguration', storageError);
  await app.openApp();
  app.channel.clearMethodFailure('getConfiguration');
}

describe.each([
  ['locked', /Unlock it/],
  ['diskFull', /Free up some space/],
  ['newerVersion', /Update the app/],
  ['ioError', /restart the iPhone/],
])('the storage error %s', (storageError, expectedText) => {
  beforeEach(() => openWithStorageError(storageError));

  test('shows its recovery message', () => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('offers no deletion', () => {
    expect(screen.queryByRole('button', { name: 'Delete all data' })).toBeNull();
  });
});

test.each([
  ['"Try again"', () => app.tapControl('Try again')],
  ['returning to the app', () => app.setAppState('active')],
])('%s shows the saved buttons once storage works', async (_description, retryLoad) => {
  await openWithStorageError('locked');

  await retryLoad();

  expect(screen.getByRole('button', { name: /^Van,/ })).toBeVisible();
});

test('"Delete all data" recovers from a corrupt database', async () => {
  await openWithStorageError('corrupt');

  await app.tapControl('Delete all data');

  expect(screen.getByText('No buttons yet')).toBeVisible();
});

test.each(['listEvents', 'getConfiguration', 'getDeviceState'])(
  'typed text is kept when %s fails on return to the app',
  async (method) => {
    await app.openApp('/buttons/van/rename');
    await app.typeName('Trailer');
    app.channel.failMethod(method, 'ioError');

    await app.setAppState('active');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trailer');
  },
);

test('Home shows a storage problem when its status cannot be read again', async () => {
  await app.openApp();
  app.channel.failMethod('getDeviceState', 'ioError');

  await app.setAppState('active');

  expect(screen.getByText('Storage problem')).toBeVisible();
});
