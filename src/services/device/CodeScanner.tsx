import type { ReactElement } from 'react';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../Services';

// `useObjectOutput` reconfigures the camera whenever this array's identity changes.
const scannedTypes: ScannedObjectType[] = ['qr'];

export function CodeScanner({
  isActive,
  onCodeScanned,
  onError,
  style,
}: CodeScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: scannedTypes,
    onObjectsScanned(objects) {
      for (const code of objects.filter(isScannedCode)) {
        if (code.value !== undefined) onCodeScanned(code.value);
      }
    },
  });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[objectOutput]}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={style}
    />
  );
}
