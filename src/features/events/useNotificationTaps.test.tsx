import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(() => {
  app = new ScreenFixture();
});

test.each([
  [{ eventId: 'e1', buttonId: 'van' }, '/events/e1'],
  [{ eventId: null, buttonId: 'van' }, '/buttons/van'],
  [{ eventId: null, buttonId: null }, '/'],
])('a tap on a notification about %j opens %s', async (target, pathname) => {
  await app.openApp('/settings');

  await app.emitPhoneEvent('notificationTap', target);

  expect(screen).toHavePathname(pathname);
});

test('the tap that launched the app opens its event', async () => {
  app.phone.notifications.subscribeToTaps = (listener) => {
    listener({ eventId: 'e1', buttonId: 'van' });
    return () => {};
  };

  await app.openApp();

  expect(screen).toHavePathname('/events/e1');
});

test('a tap closes an open sheet', async () => {
  await app.openScannedCode('not a setup code');
  await app.emitPhoneEvent('notificationTap', { eventId: 'e1', buttonId: 'van' });

  await app.goBack();

  expect(screen).toHavePathname('/');
});
