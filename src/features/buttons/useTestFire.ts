import { useIsFocused } from 'expo-router';
import { useAtom } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PressType, TestResult } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../services/useAppState';
import { useAction } from '../../ui/useAction';
import { confirmedSetupAtom } from './setupState';

export const testFailureTitle = "Couldn't send the test";

interface Test {
  type: PressType;
  /** Absent while the test is in flight, and if the engine could not send it. */
  result?: TestResult;
}

interface TestFire {
  latestTest: Test | null;
  isSending: boolean;
  sendTest: (type: PressType) => void;
}

function isLocalNetworkDenied(result?: TestResult): boolean {
  return result?.event.errorCode === 'localNetworkDenied';
}

/** Sends tests for one button, including the one that a confirmed setup code asks for. */
export function useTestFire(buttonId: string): TestFire {
  const { relay, system } = useServices();
  const [latestTest, setLatestTest] = useState<Test | null>(null);
  const hasBecomeActiveRef = useRef(false);

  const [sendTest, isSending] = useAction(testFailureTitle, async (type: PressType) => {
    setLatestTest({ type });
    hasBecomeActiveRef.current = false;
    let result = await relay.sendTestEvent(buttonId, type);
    if (hasBecomeActiveRef.current && isLocalNetworkDenied(result)) {
      result = await relay.sendTestEvent(buttonId, type);
    }
    setLatestTest({ type, result });
    system.playHaptic(result.event.status === 'delivered' ? 'success' : 'error');
  });

  // iOS can deny a request while its Local Network prompt is open. The app becomes active when the
  // prompt is answered, which can be before or after the result arrives.
  useAppState((appState) => {
    if (appState !== 'active') return;
    hasBecomeActiveRef.current = true;
    if (latestTest && isLocalNetworkDenied(latestTest.result)) sendTest(latestTest.type);
  });

  useSetupTestRequest(buttonId, () => sendTest('single'));
  return { latestTest, isSending, sendTest };
}

/** Calls `onRequested` once after a Confirm that asks for a test of this button. */
function useSetupTestRequest(buttonId: string, onRequested: () => void): void {
  const [setup, setSetup] = useAtom(confirmedSetupAtom);
  const handleRequest = useEffectEvent(onRequested);
  // After Rescan QR, the Button Detail below the sheet is still mounted, and is about to close.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || setup?.buttonId !== buttonId || !setup.shouldSendTest) return;
    handleRequest();
    setSetup({ ...setup, shouldSendTest: false });
  }, [isFocused, setup, setSetup, buttonId]);
}
