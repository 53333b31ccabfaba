import { screen } from '@testing-library/react-native';
import { ScreenFixture } from '../../../test/app/ScreenFixture';

const token = 'token-0-wxyz';

let app: ScreenFixture;

async function openBoundButton(options) {
  app = new ScreenFixture();
  await app.seedBoundButton(options);
  await app.openApp('/buttons/van');
}

function authenticateWithAppState(appState) {
  app.phone.system.authenticateUser.mockImplementation(async () => {
    app.phone.events.emit('appState', appState);
    return 'authenticated';
  });
}

describe('a token of 12 characters', () => {
  beforeEach(() => openBoundButton({ token }));

  test('shows only its last four', () => {
    expect(screen.getByLabelText('Token, ••••wxyz')).toBeVisible();
  });

  test('is revealed after device authentication', async () => {
    await app.tapControl(/^Token/);

    expect(screen.getByText(token)).toBeVisible();
  });

  test('is revealed although the Face ID prompt makes the app inactive', async () => {
    authenticateWithAppState('inactive');

    await app.tapControl(/^Token/);
    await app.setAppState('active');

    expect(screen.getByText(token)).toBeVisible();
  });

  test('stays hidden if the app enters the background during authentication', async () => {
    authenticateWithAppState('background');

    await app.tapControl(/^Token/);

    expect(screen.queryByText(token)).toBeNull();
  });

  test.each(['rejected', 'noPasscode'])(
    'stays hidden after the authentication result %s',
    async (result) => {
      app.phone.system.authenticateUser.mockResolvedValue(result);

      await app.tapControl(/^Token/);

      expect(screen.queryByText(token)).toBeNull();
    },
  );

  test('asks for a passcode on a phone that has none', async () => {
    app.phone.system.authenticateUser.mockResolvedValue('noPasscode');

    await app.tapControl(/^Token/);

    expect(app.phone.dialogs.showAlert.mock.lastCall[0].title).toBe('Set a passcode first');
  });

  test.each([
    ['it is tapped', () => app.tapControl(/^Token/)],
    ['the app switcher opens', () => app.setAppState('inactive')],
    ['the app enters the background', () => app.setAppState('background')],
    ['another screen opens', () => app.tapControl('Open Event Log')],
  ])('is hidden again when %s', async (_description, hideToken) => {
    await app.tapControl(/^Token/);

    await hideToken();

    expect(screen.queryByText(token, { includeHiddenElements: true })).toBeNull();
  });
});

describe('a token that a reply replaces', () => {
  beforeEach(async () => {
    await openBoundButton({ token });
    app.postRequest.mockImplementation(async () => {
      await app.relay.setSecret('van.token', 'next-token-5678');
      return { httpStatus: 200 };
    });
  });

  test('shows the new last four after a test', async () => {
    await app.tapControl('Test fire');

    expect(await screen.findByLabelText('Token, ••••5678')).toBeVisible();
  });

  test('is updated by a press while it is revealed', async () => {
    await app.tapControl(/^Token/);

    await app.pressButton();

    expect(await screen.findByText('next-token-5678')).toBeVisible();
  });
});

test('a custom header shows its name and no part of its value', async () => {
  app = new ScreenFixture();
  await app.seedBoundButton({ headersRef: 'van.headers' });
  await app.relay.setSecret('van.headers', '{"X-Gateway-Secret":"gateway-secret-4321"}');

  await app.openApp('/buttons/van');

  expect(screen.getByLabelText('X-Gateway-Secret, ••••')).toBeVisible();
});

test('a token of 11 characters shows no last four', async () => {
  await openBoundButton({ token: token.slice(1) });

  expect(screen.getByLabelText('Token, ••••')).toBeVisible();
});

describe('without a token', () => {
  beforeEach(() =>
    openBoundButton({ token: null, url: 'https://home.example/api/webhook/door-9876?key=1' }),
  );

  test('the path is masked', () => {
    expect(screen.getByLabelText('Path, ••••9876')).toBeVisible();
  });

  test('the path is revealed without its query', async () => {
    await app.tapControl(/^Path/);

    expect(screen.getByText('/api/webhook/door-9876')).toBeVisible();
  });
});
