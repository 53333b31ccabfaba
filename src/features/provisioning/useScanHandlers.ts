import { router, useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import {
  extractSetupCode,
  parseSetupCode,
  resemblesSetupCode,
  type ExtractionFailure,
} from '../../setup-code';
import { useButtons } from '../../store/selectors';
import { useAction } from '../../ui/useAction';
import { readSigningKeys } from '../buttons/bindingSecrets';
import { scanAtom } from './scanState';

/** The camera usually still sees a code when its sheet closes, which must not reopen it at once. */
const rescanDelayMs = 2000;

const pasteFailureAlerts: Record<ExtractionFailure, { title: string; message: string }> = {
  tooLong: { title: 'The copied text is too long', message: 'Copy only the setup code.' },
  severalCodes: { title: 'Several setup codes in this text', message: 'Copy only your own code.' },
};

interface ScanHandlers {
  handleCameraCode: (text: string) => void;
  choosePhoto: () => void;
  pasteCode: () => void;
  /** True while `choosePhoto` or `pasteCode` runs, including its picker, prompt or alert. */
  isImporting: boolean;
}

/** Opens one confirmation sheet for a code from the camera, a photo or the clipboard. */
export function useScanHandlers(buttonId: string | undefined): ScanHandlers {
  const { camera, dialogs, keychain, system } = useServices();
  const buttons = useButtons();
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

  function openSheet(text: string, { isPasted = false } = {}): void {
    if (!scanner.current.isAccepting) return;
    scanner.current.isAccepting = false;
    scanner.current.lastText = text;
    setScan({ text, isPasted, buttonId });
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
    const text = setupCodeTexts[0] ?? texts.find(resemblesSetupCode) ?? texts[0];
    if (text !== undefined) return openSheet(text);
    await dialogs.showAlert({
      title: 'No QR code in this photo',
      message: 'Choose a sharp photo or screenshot that shows the whole code.',
    });
  });

  const [pasteCode, isPasting] = useAction("Couldn't paste", async () => {
    const pastedText = await system.readClipboard();
    if (pastedText.trim() === '') {
      return dialogs.showAlert({
        title: 'Nothing to paste',
        message: 'Copy the text of the setup code first, and allow pasting if this iPhone asks.',
      });
    }
    const storedKeys = await readSigningKeys(keychain, buttons);
    const { text, rejection } = extractSetupCode(pastedText, storedKeys);
    if (rejection) return dialogs.showAlert(pasteFailureAlerts[rejection.failure]);
    openSheet(text, { isPasted: true });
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
