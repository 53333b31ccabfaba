import { File, Paths } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import { AppState, DeviceEventEmitter, NativeModules, Share } from 'react-native';
import { system } from './system';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

describe('subscribeToNetwork', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  function getCurrentNetworkState() {
    return new Promise((resolve) => system.subscribeToNetwork(resolve));
  }

  test('sends no reachability request', async () => {
    await getCurrentNetworkState();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', async (isConnected, expectedIsOnline) => {
    await getCurrentNetworkState();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

    await expect(getCurrentNetworkState()).resolves.toBe(expectedIsOnline);
  });
});

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'rejected'],
  [{ success: false, error: 'authentication_failed' }, 'rejected'],
  [{ success: false, error: 'not_enrolled' }, 'rejected'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
])('authenticateUser maps %j to %s', async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  await expect(system.authenticateUser('Show the token')).resolves.toBe(expectedResult);
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('subscribeToAppState reports the state %s as %s', (status, expectedAppState) => {
  const listener = jest.fn();
  system.subscribeToAppState(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(status);

  expect(listener).toHaveBeenCalledWith(expectedAppState);
});

describe('shareFile', () => {
  const log = { name: 'events.json', text: '[]' };
  const shareSpy = jest.spyOn(Share, 'share');

  test('passes the share sheet a file that contains the text', async () => {
    let sharedText;
    shareSpy.mockImplementation(async ({ url }) => {
      sharedText = await new File(url).text();
    });

    await system.shareFile(log);

    expect(sharedText).toBe(log.text);
  });

  test('deletes the file when the share sheet closes', async () => {
    shareSpy.mockResolvedValue({ action: Share.dismissedAction });

    await system.shareFile(log);

    expect(Paths.cache.list()).toEqual([]);
  });

  test('deletes the file when sharing fails', async () => {
    shareSpy.mockRejectedValue(new Error('Sharing failed'));

    await expect(system.shareFile(log)).rejects.toThrow('Sharing failed');

    expect(Paths.cache.list()).toEqual([]);
  });
});
