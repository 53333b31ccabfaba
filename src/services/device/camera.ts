import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera, PermissionStatus } from '../Services';
import { CodeScanner } from './CodeScanner';
import { relayModule } from './relayModule';

function getPermissionStatus(): PermissionStatus {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'not-determined':
      return 'undetermined';
    case 'authorized':
      return 'granted';
    case 'denied':
    case 'restricted':
      return 'denied';
  }
}

export const camera: Camera = {
  CodeScanner,

  getPermission: () => Promise.resolve(getPermissionStatus()),

  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermissionStatus();
  },

  async scanPhoto() {
    // The system picker runs outside the app, and needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const photo = assets?.[0];
    if (!photo) return null;
    try {
      return await relayModule.decodeQrCodes(photo.uri);
    } finally {
      // `photo.uri` is the picker's copy in the cache, and a setup code is a credential.
      new File(photo.uri).delete();
    }
  },
};
