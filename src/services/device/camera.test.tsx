import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Camera, useObjectOutput, VisionCamera } from 'react-native-vision-camera';
import { camera } from './camera';
import { relayModule } from './relayModule';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: {},
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('./relayModule', () => ({ relayModule: { decodeQrCodes: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

describe('the permission', () => {
  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', async (nativeStatus, expectedStatus) => {
    VisionCamera.cameraPermissionStatus = nativeStatus;

    await expect(camera.getPermission()).resolves.toBe(expectedStatus);
  });

  test('a request resolves to the status after the prompt', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission = async () => {
      VisionCamera.cameraPermissionStatus = 'authorized';
    };

    await expect(camera.requestPermission()).resolves.toBe('granted');
  });
});

describe('CodeScanner', () => {
  const props = { isActive: true, onCodeScanned: jest.fn(), onError: jest.fn() };

  test('reports each scanned code that contains text', async () => {
    await render(<camera.CodeScanner {...props} />);
    const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

    onObjectsScanned([{ value: 'first' }, { value: undefined }, { value: 'second' }]);

    expect(props.onCodeScanned.mock.calls).toEqual([['first'], ['second']]);
  });

  test('stops the camera when isActive is false', async () => {
    await render(<camera.CodeScanner {...props} isActive={false} />);

    expect(Camera.mock.lastCall[0].isActive).toBe(false);
  });

  test('reports a camera error', async () => {
    await render(<camera.CodeScanner {...props} />);

    Camera.mock.lastCall[0].onError(new Error('No back camera'));

    expect(props.onError).toHaveBeenCalledTimes(1);
  });

  test('passes the same types array on each render, which keeps the camera configured', async () => {
    const { rerender } = await render(<camera.CodeScanner {...props} />);

    await rerender(<camera.CodeScanner {...props} />);

    const [[firstOptions], [secondOptions]] = useObjectOutput.mock.calls;
    expect(secondOptions.types).toBe(firstOptions.types);
  });
});

describe('scanPhoto', () => {
  async function pickPhoto() {
    const photoCopy = new File(Paths.cache, 'photo.png');
    await photoCopy.write('image');
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: photoCopy.uri }] });
    return photoCopy;
  }

  test('resolves to the codes in the picked photo', async () => {
    const photoCopy = await pickPhoto();
    relayModule.decodeQrCodes.mockImplementation(async (uri) => [`code in ${uri}`]);

    await expect(camera.scanPhoto()).resolves.toEqual([`code in ${photoCopy.uri}`]);
  });

  test('resolves to null when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(camera.scanPhoto()).resolves.toBeNull();
  });

  test('deletes the cached copy after decoding', async () => {
    const photoCopy = await pickPhoto();
    relayModule.decodeQrCodes.mockResolvedValue([]);

    await camera.scanPhoto();

    expect(photoCopy.exists).toBe(false);
  });

  test('deletes the cached copy when decoding fails', async () => {
    const photoCopy = await pickPhoto();
    relayModule.decodeQrCodes.mockRejectedValue(new Error('Decoding failed'));

    await expect(camera.scanPhoto()).rejects.toThrow('Decoding failed');

    expect(photoCopy.exists).toBe(false);
  });
});
