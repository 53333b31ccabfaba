import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { parseSetupCode } from '../../setup-code';
import { SurfaceContext } from '../../ui/theme';
import { PairingFlow } from '../pairing/PairingFlow';
import { chooseButtonAtom, scanAtom } from './scanState';

/** Pairs a button above the confirmation sheet, and returns to it with that button chosen. */
export function PairSheet(): ReactNode {
  const scan = useAtomValue(scanAtom);
  const parseResult = scan && parseSetupCode(scan.text, new Date());
  const setChosenButton = useSetAtom(chooseButtonAtom);

  function returnToConfirmation(buttonId: string): void {
    setChosenButton(buttonId);
    router.dismissTo('/confirm');
  }

  return (
    <SurfaceContext value="sheet">
      <PairingFlow
        setupCode={parseResult?.isAccepted ? parseResult.setupCode : undefined}
        getSubmitActions={({ id }) => ({
          primaryAction: { label: 'Continue', onSaved: () => returnToConfirmation(id) },
        })}
      />
    </SurfaceContext>
  );
}
