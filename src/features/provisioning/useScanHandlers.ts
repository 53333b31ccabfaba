import { router, useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { parseSetupCode } from '../../setup-code';
import { useAction } from '../../ui/useAction';
import { scanAtom } from './scanState';

/** The camera usually still sees a code when its sheet closes, which must not reopen it at once. */
const rescanDelayMs = 2000;

interface ScanHandlers {
  handleCameraCode: (text: string) => void;
  choosePhoto: () => void;
  pasteCode: () => void;
  /** True while `choosePhoto` or `pasteCode` runs, including its picker, prompt or alert. */
  isImporting: boolean;
}

/** Opens one confirmation sheet for a code from the camera, a photo or the clipboard. */
export function useScanHandlers(buttonId: string | undefined): ScanHandlers {
  const { camera, dialogs, system } = useServices();
  const setScan = useSetAtom(scanAtom);
  const scanner = useRef({ isAccepting: false, lastText: '', focusedAt: 0 });

  useFocusEffect(
    useCallback(() => {
      setScan(null);
      scanner.current.isAccepting = true;
      scanner.current.focusedAt = Date.now();
      return () => {
        scanner.current.isAccepting = false;
      };
    }, [setScan]),
  );
  useEffect(() => () => setScan(null), [setScan]);

  function openSheet(text: string): void {
    if (!scanner.current.isAccepting) return;
    scanner.current.isAccepting = false;
    scanner.current.lastText = text;
    setScan({ text, buttonId });
    router.navigate('/confirm');
  }

  const [choosePhoto, isReadingPhoto] = useAction("Couldn't read the photo", async () => {
    const texts = await camera.scanPhoto();
    if (!texts) return;
    const setupCodeTexts = texts.filter((text) => parseSetupCode(text, new Date()).isAccepted);
    if (new Set(setupCodeTexts).size > 1) {
      return dialogs.showAlert({
        title: 'Several setup codes in this photo',
        message: 'Crop the photo so that it shows only your own code.',
      });
    }
    const text = setupCodeTexts[0] ?? texts[0];
    if (text !== undefined) return openSheet(text);
    await dialogs.showAlert({
      title: 'No QR code in this photo',
      message: 'Choose a sharp photo or screenshot that shows the whole code.',
    });
  });

  const [pasteCode, isPasting] = useAction("Couldn't paste", async () => {
    const text = await system.readClipboard();
    if (text.trim() !== '') return openSheet(text);
    await dialogs.showAlert({
      title: 'Nothing to paste',
      message: 'Copy the text of the setup code first, and allow pasting if this iPhone asks.',
    });
  });

  const isImporting = isReadingPhoto || isPasting;

  function handleCameraCode(text: string): void {
    // Opening the sheet would dismiss the photo picker, and `scanPhoto` would then never settle.
    if (isImporting) return;
    const { lastText, focusedAt } = scanner.current;
    if (text !== lastText || Date.now() - focusedAt >= rescanDelayMs) openSheet(text);
  }

  return { handleCameraCode, choosePhoto, pasteCode, isImporting };
}
