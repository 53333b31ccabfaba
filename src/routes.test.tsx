import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ScreenFixture } from '../test/app/ScreenFixture';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.pressWithResponse(500);
});

describe.each([
  '/',
  '/scan',
  '/confirm',
  '/buttons/van',
  '/buttons/van/rename',
  '/events',
  '/settings',
])('%s', (url) => {
  beforeEach(() => app.openApp(url));

  test('has controls of at least 44 pt', () => {
    for (const control of screen.getAllByRole('button')) {
      expect(StyleSheet.flatten(control.props.style).minHeight).toBeGreaterThanOrEqual(44);
    }
  });

  test('names each control for VoiceOver', () => {
    for (const control of screen.getAllByRole('button')) expect(control).toHaveAccessibleName();
  });
});

test('a link from another app opens Home', async () => {
  await app.openLink('/pair');

  expect(screen).toHavePathname('/');
});

test('a rendering error shows a message instead of ending the process', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  app.phone.camera.CodeScanner = () => {
    throw new Error('CodeScanner failed to render');
  };

  await app.openApp('/scan');

  expect(screen.getByText("This screen couldn't be shown")).toBeVisible();
  consoleError.mockRestore();
});
