import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  commandTimeoutMs,
  extractMatch,
  readAdapter,
  readSource,
  repositoryRoot,
  runExpoCommand,
} from './expoProject';

let linkedPackages;
let relayPackage;

beforeAll(async () => {
  const output = await runExpoCommand(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    repositoryRoot,
  );
  linkedPackages = JSON.parse(output).modules;
  relayPackage = linkedPackages.find(({ packageName }) => packageName === 'relay');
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

// Expo's EXLegacyAppDelegateWrapper never completes a wake unless a legacy module handles it.
test('links expo-file-system, whose handler lets a background-session wake complete', () => {
  expect(linkedPackages.map(({ packageName }) => packageName)).toContain('expo-file-system');
});

test('no adapter shares a file name with the engine, which one Swift module forbids', () => {
  const listFileNames = (directory: string) =>
    readdirSync(path.join(repositoryRoot, 'modules/relay/ios', directory), {
      recursive: true,
      withFileTypes: true,
    }).map(({ name }) => name);
  const engineFileNames = listFileNames('Engine');

  expect(listFileNames('Adapters').filter((name) => engineFileNames.includes(name))).toEqual([]);
});

test('the pod compiles the engine and the adapters, without the harness or the tests', () => {
  const podspec = readSource('modules/relay/ios/Relay.podspec');

  expect(extractMatch(podspec, /source_files = (.+)/)).toBe(
    "'Engine/**/*.swift', 'Adapters/**/*.swift'",
  );
});
