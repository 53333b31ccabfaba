import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;

/** Opens the app on storage that fails at launch, and works from then on. */
async function openWithStorageError(storageError) {
  app = new ScreenFixture();
  await app.seedBoundButton();
  app.channel.failMethod('getConfiguration', storageError);
  await app.openApp();
  app.channel.restoreMethod('getConfiguration');
}

test.each([
  ['locked', /Unlock it/],
  ['diskFull', /Free up some space/],
  ['newerVersion', /Update the app/],
  ['ioError', /restart the iPhone/],
])(
  'the storage error %s says what to do, and offers no deletion',
  async (storageError, expectedText) => {
    await openWithStorageError(storageError);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete all data' })).toBeNull();
  },
);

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
