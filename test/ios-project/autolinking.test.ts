import path from 'node:path';
import {
  commandTimeoutMs,
  extractMatch,
  readAdapter,
  readSource,
  repositoryRoot,
  runExpoCommand,
} from './expoProject';

let relayPackage;

beforeAll(async () => {
  const output = await runExpoCommand(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    repositoryRoot,
  );
  relayPackage = JSON.parse(output).modules.find(({ packageName }) => packageName === 'relay');
}, commandTimeoutMs);

test('links the Relay pod', () => {
  expect(relayPackage.pods).toEqual([
    { podName: 'Relay', podspecDir: path.join(repositoryRoot, 'modules/relay/ios') },
  ]);
});

test('registers the Expo module that the adapters declare', () => {
  const className = extractMatch(readAdapter('RelayModule'), /public class (\w+): Module/);

  expect(relayPackage.modules).toMatchObject([{ class: className }]);
});

test('registers the app delegate subscriber that the adapters declare', () => {
  const className = extractMatch(
    readAdapter('RelayAppDelegateSubscriber'),
    /public class (\w+): ExpoAppDelegateSubscriber/,
  );

  expect(relayPackage.appDelegateSubscribers).toEqual([className]);
});

test('the pod compiles the engine and the adapters, without the harness or the tests', () => {
  const podspec = readSource('modules/relay/ios/Relay.podspec');

  expect(extractMatch(podspec, /source_files = (.+)/)).toBe(
    "'Engine/**/*.swift', 'Adapters/**/*.swift'",
  );
});
