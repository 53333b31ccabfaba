import { EasJsonAccessor, EasJsonUtils, Platform } from '@expo/eas-json';
import { readSource, repositoryRoot } from './expoProject';

// Each read validates the whole file against the schema of EAS CLI, and throws on an unknown key.
const easJson = EasJsonAccessor.fromProjectPath(repositoryRoot);

function getBuildProfile(profileName: string) {
  return EasJsonUtils.getBuildProfileAsync(easJson, Platform.IOS, profileName);
}

describe.each([
  ['simulator', { distribution: 'internal', simulator: true }],
  ['internal', { distribution: 'internal', simulator: undefined }],
  ['production', { distribution: 'store', simulator: undefined }],
])('the %s profile', (profileName, expectedTarget) => {
  test('has the expected distribution and destination', async () => {
    const { distribution, simulator } = await getBuildProfile(profileName);

    expect({ distribution, simulator }).toEqual(expectedTarget);
  });

  test('uses the Node major version of .nvmrc', async () => {
    const { node } = await getBuildProfile(profileName);

    expect(node.split('.')[0]).toBe(readSource('.nvmrc').trim());
  });
});

// Otherwise EAS CLI uploads the working directory, and does not read .git/info/exclude, which is
// where `npm run setup-code` lists the files that contain tokens and keys.
test('only committed files are uploaded', async () => {
  await expect(EasJsonUtils.getCliConfigAsync(easJson)).resolves.toMatchObject({
    requireCommit: true,
  });
});
