import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import {
  commandTimeoutMs,
  copyProject,
  createTemporaryDirectory,
  extractMatch,
  readAdapter,
  readSource,
  repositoryRoot,
  runExpoCommand,
} from './expoProject';

const projectDirectory = createTemporaryDirectory();

const purposeKeys = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  // The app requests neither permission, but linked libraries reference both APIs. Without these
  // keys, App Store Connect rejects the upload with ITMS-90683.
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');
}

function readPropertyList(fileName: string) {
  return plist.parse(readGeneratedFile(`ButtonRelay/${fileName}`));
}

function readAssetImages(assetName: string) {
  const contentsPath = `ButtonRelay/Images.xcassets/${assetName}/Contents.json`;
  return JSON.parse(readGeneratedFile(contentsPath)).images;
}

beforeAll(async () => {
  copyProject(projectDirectory);
  await runExpoCommand('expo', ['prebuild', '--platform', 'ios', '--no-install'], projectDirectory);
}, commandTimeoutMs);

describe('Info.plist', () => {
  test('declares the Bluetooth and refresh background modes only', () => {
    expect(readPropertyList('Info.plist').UIBackgroundModes).toEqual([
      'bluetooth-central',
      'fetch',
    ]);
  });

  test('permits the refresh task that the adapter registers', () => {
    const identifier = extractMatch(
      readAdapter('ApplicationBackgroundExecution'),
      /refreshTaskIdentifier = "(.+)"/,
    );

    expect(readPropertyList('Info.plist').BGTaskSchedulerPermittedIdentifiers).toEqual([
      identifier,
    ]);
  });

  test('has exactly the purpose strings in purposeKeys', () => {
    const keys = Object.keys(readPropertyList('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(purposeKeys);
  });

  test.each(purposeKeys)('contains the app’s own text in %s', (key) => {
    expect(readPropertyList('Info.plist')[key]).toMatch(/^Button Relay /);
  });

  test('keeps App Transport Security on', () => {
    expect(readPropertyList('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
      false,
    );
  });

  test('follows the system’s light or dark appearance', () => {
    expect(readPropertyList('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });
});

test.each(['app.json', 'package.json'])('prebuild leaves %s unchanged', (fileName) => {
  expect(readFileSync(path.join(projectDirectory, fileName), 'utf8')).toBe(readSource(fileName));
});

test('a Release build writes a source map, like the export that bundle.test.ts measures', () => {
  expect(readGeneratedFile('ButtonRelay.xcodeproj/project.pbxproj')).toContain(
    'SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";',
  );
});

test('the only entitlement is for Time Sensitive notifications', () => {
  expect(readPropertyList('ButtonRelay.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

describe('delivered.wav', () => {
  test('is copied into the project', () => {
    expect(readFileSync(path.join(projectDirectory, 'ios/ButtonRelay/delivered.wav'))).toEqual(
      readFileSync(path.join(repositoryRoot, 'assets/delivered.wav')),
    );
  });

  test('is a resource of the app bundle, where UNNotificationSound looks for it', () => {
    const resourcesPhase = extractMatch(
      readGeneratedFile('ButtonRelay.xcodeproj/project.pbxproj'),
      /isa = PBXResourcesBuildPhase;([^}]+)/,
    );

    expect(resourcesPhase).toContain('delivered.wav in Resources');
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the Podfile resolves flic2lib to a podspec that pins the commit of 1.8.0', async () => {
  // The Podfile runs this command from its own directory.
  const output = await runExpoCommand(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    path.join(projectDirectory, 'ios'),
  );
  const flicPod = JSON.parse(output).extraDependencies.find((pod) => pod.name === 'flic2lib');

  expect(readGeneratedFile(flicPod.podspec)).toContain(
    "commit: '4843a23254be41a670ca8c2831ff4765f29b9474'",
  );
});

test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])(
  '%s has a light and a dark image',
  (assetName) => {
    const appearances = readAssetImages(assetName)
      .filter((image) => image.filename)
      .map((image) => image.appearances?.[0].value ?? 'light');

    expect(new Set(appearances)).toEqual(new Set(['light', 'dark']));
  },
);
