// Names that Swift and TypeScript must spell alike, and that no compiler compares.
import { extractMatch, readAdapter, readSource } from './expoProject';

function extractNames(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

test('the engine reads the keychain service that expo-secure-store writes', () => {
  const keychainService = extractMatch(
    readSource('src/services/device/keychain.ts'),
    /keychainService: '(.+)'/,
  );
  const suffix = extractMatch(
    readSource('node_modules/expo-secure-store/ios/SecureStoreModule.swift'),
    /service\.append\(":\\\(requireAuthentication \? "auth" : "(.+?)"\)"\)/,
  );

  expect(extractMatch(readAdapter('KeychainSecretStore'), /let service = "(.+)"/)).toBe(
    `${keychainService}:${suffix}`,
  );
});

test('the notifier plays the sound that app.json bundles', () => {
  const fileName = extractMatch(readAdapter('UserNotificationNotifier'), /SoundName\("(.+)"\)/);

  expect(readSource('app.json')).toContain(`"./assets/${fileName}"`);
});

describe('the Expo module', () => {
  const swiftSource = readAdapter('RelayModule');
  const typeScriptSource = readSource('src/services/device/relayModule.ts');

  test('has the name that TypeScript requires', () => {
    const moduleName = extractMatch(typeScriptSource, /requireNativeModule<\w+>\('(\w+)'\)/);

    expect(swiftSource).toContain(`Name("${moduleName}")`);
  });

  test('sends the event to which TypeScript listens', () => {
    const eventName = extractMatch(typeScriptSource, /addListener\('(\w+)'/);

    expect(swiftSource).toContain(`messageEventName = "${eventName}"`);
  });

  test.each(extractNames(swiftSource, /Function\("(\w+)"\)/g))(
    'exports %s under the name that TypeScript declares',
    (functionName) => {
      expect(typeScriptSource).toContain(`  ${functionName}: (`);
    },
  );
});

test.each(extractNames(readSource('src/services/device/notifications.ts'), /userInfo\.(\w+)/g))(
  'a notification carries the %s that a tap reads',
  (key) => {
    expect(readAdapter('UserNotificationNotifier')).toContain(`userInfo["${key}"] =`);
  },
);
