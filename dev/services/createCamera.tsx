import { atom, createStore, useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Camera, CodeScannerProps, Permission } from '../../src/services/Services';
import type { PreviewClient } from '../PreviewClient';

/** A camera that reads each code from the control panel once. A photo holds the latest code. */
export function createCamera(client: PreviewClient, permission: Permission): Camera {
  const store = createStore();
  const unreadCodeAtom = atom<string | null>(null);
  let photoCodes: string[] = [];
  client.subscribeToPreview('codeShown', ({ text }) => {
    store.set(unreadCodeAtom, text);
    photoCodes = [text];
  });

  function CodeScanner({ isActive, onCodeScanned, style }: CodeScannerProps): ReactNode {
    const [unreadCode, setUnreadCode] = useAtom(unreadCodeAtom, { store });
    useEffect(() => {
      if (!isActive || unreadCode === null) return;
      setUnreadCode(null);
      onCodeScanned(unreadCode);
    }, [isActive, onCodeScanned, setUnreadCode, unreadCode]);
    return <View style={[{ backgroundColor: '#2C2C2E' }, style]} />;
  }

  return { ...permission, CodeScanner, scanPhoto: () => Promise.resolve(photoCodes) };
}
