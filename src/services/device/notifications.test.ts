import { setNotificationHandler } from 'expo-notifications';
import { notifications } from './notifications';

const mockListeners = new Set();
let mockLastResponse;

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse() {
    mockLastResponse = null;
  },
}));

/** Like the library's EmitterModule.swift, stores the response and then emits it. */
function tapNotification(userInfo) {
  const response = { notification: { request: { content: { data: userInfo } } } };
  mockLastResponse = response;
  mockListeners.forEach((listener) => listener(response));
}

function collectTargets() {
  const targets = [];
  const unsubscribe = notifications.subscribeToTaps((target) => targets.push(target));
  return { targets, unsubscribe };
}

beforeEach(() => {
  mockListeners.clear();
  mockLastResponse = null;
});

describe('in the foreground', () => {
  function receiveNotification(interruptionLevel) {
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
    return handleNotification({ request: { content: { interruptionLevel } } });
  }

  test('a passive notification is listed without a banner or sound', async () => {
    await expect(receiveNotification('passive')).resolves.toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  test.each(['active', 'timeSensitive'])(
    'a notification at the %s level is listed with a banner and its sound',
    async (interruptionLevel) => {
      await expect(receiveNotification(interruptionLevel)).resolves.toMatchObject({
        shouldShowList: true,
        shouldShowBanner: true,
        shouldPlaySound: true,
      });
    },
  );
});

test.each([
  [
    { eventId: 'e1', buttonId: 'A' },
    { eventId: 'e1', buttonId: 'A' },
  ],
  [{ buttonId: 'A' }, { eventId: null, buttonId: 'A' }],
  [{}, { eventId: null, buttonId: null }],
  [undefined, { eventId: null, buttonId: null }],
])('a tap with userInfo %j reports the target %j', (userInfo, expectedTarget) => {
  const { targets } = collectTargets();

  tapNotification(userInfo);

  expect(targets).toEqual([expectedTarget]);
});

test('reports the tap that launched the app', () => {
  tapNotification({ eventId: 'e1' });

  expect(collectTargets().targets).toMatchObject([{ eventId: 'e1' }]);
});

test('does not report the launch tap to a second subscriber', () => {
  tapNotification({ eventId: 'e1' });
  collectTargets();

  expect(collectTargets().targets).toEqual([]);
});

test('does not report a handled tap to a later subscriber', () => {
  collectTargets();
  tapNotification({ eventId: 'e1' });

  expect(collectTargets().targets).toEqual([]);
});

test('reports no tap after unsubscribing', () => {
  const { targets, unsubscribe } = collectTargets();
  unsubscribe();

  tapNotification({ eventId: 'e1' });

  expect(targets).toEqual([]);
});
