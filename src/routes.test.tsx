import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { gate } from '../test/app/AppDriver';
import { ScreenFixture } from '../test/app/ScreenFixture';
import { createSetupCodeText } from '../test/support/setupCodes';
import { palettes } from './ui/theme';

let app: ScreenFixture;
beforeEach(async () => {
  app = new ScreenFixture();
  await app.seedBoundButton();
  await app.pressWithResponse(401);
});

/** Returns the prop `name` of the last native view that has it, which is on the top screen. */
function getTopmostProp(name) {
  return screen.container.queryAll(({ props }) => name in props).at(-1).props[name];
}

const getScrollView = () =>
  screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);

async function openNameForm() {
  await app.openApp('/pair');
  await app.holdButtonForPairing(gate);
}

describe.each([
  ['Home', 'push', () => app.openApp()],
  ['Pair Button', 'push', openNameForm],
  ['Scan QR', 'push', () => app.openApp('/scan')],
  ['Setup Code', 'modal', () => app.openScannedCode(createSetupCodeText({ ver: 2 }))],
  ['Button Detail', 'push', () => app.openApp('/buttons/van')],
  ['Rename', 'modal', () => app.openApp('/buttons/van/rename')],
  ['Event Log', 'push', () => app.openApp('/events')],
  ['Event Detail', 'push', async () => app.openApp(`/events/${(await app.getNewestEvent()).id}`)],
  ['Settings', 'push', () => app.openApp('/settings')],
])('%s', (_title, presentation, openScreen) => {
  beforeEach(() => openScreen());

  test(`has the native presentation "${presentation}"`, () => {
    expect(getTopmostProp('stackPresentation')).toBe(presentation);
  });

  test('scrolls inside the safe area', () => {
    expect(getScrollView()).toHaveProp('contentInsetAdjustmentBehavior', 'automatic');
  });

  test('has controls of at least 44 pt', () => {
    for (const control of screen.getAllByRole('button')) {
      expect(StyleSheet.flatten(control.props.style).minHeight).toBeGreaterThanOrEqual(44);
    }
  });

  test('names each control for VoiceOver', () => {
    for (const control of screen.getAllByRole(/^(button|switch)$/)) {
      expect(control).toHaveAccessibleName();
    }
  });

  test('lets all text scale and wrap', () => {
    for (const text of screen.getAllByText(/./)) {
      expect(text).not.toHaveProp('allowFontScaling', false);
      expect(text).not.toHaveProp('numberOfLines');
    }
  });
});

test.each([
  ['Test fire', 'chooseOption', () => app.openApp('/buttons/van')],
  ['Unpair', 'confirmAction', () => app.openApp('/buttons/van')],
  ['Resend all failed', 'confirmAction', () => app.openApp('/events')],
  ['Button, All buttons', 'chooseOption', () => app.openApp('/events')],
  ['Button, Van', 'chooseOption', () => app.openScannedCode(createSetupCodeText({ ver: 2 }))],
])('a double tap on "%s" opens one dialog', async (controlName, methodName, openScreen) => {
  const showDialog = app.phone.dialogs[methodName].mockReturnValue(new Promise(() => {}));
  await openScreen();

  await app.doubleTapControl(controlName);

  expect(showDialog).toHaveBeenCalledTimes(1);
});

test('the name form scrolls clear of the keyboard', async () => {
  await openNameForm();

  expect(getScrollView()).toHaveProp('automaticallyAdjustKeyboardInsets', true);
});

test.each(['dark', 'light'])('text follows the %s appearance', async (colorScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await app.openApp();

  expect(screen.getByText('Van')).toHaveStyle({ color: palettes.screen[colorScheme].text });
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
