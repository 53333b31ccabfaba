import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { SurfaceContext } from '../../ui/theme';
import { PairingFlow } from '../pairing/PairingFlow';
import { chooseButtonAtom } from './scanState';

/** Pairs a button above the confirmation sheet, and returns to it with that button chosen. */
export function PairSheet(): ReactNode {
  const setChosenButton = useSetAtom(chooseButtonAtom);

  function returnToConfirmation(buttonId: string): void {
    setChosenButton(buttonId);
    router.dismissTo('/confirm');
  }

  return (
    <SurfaceContext value="sheet">
      <PairingFlow
        getSubmitActions={({ id }) => ({
          primaryAction: { label: 'Continue', onSaved: () => returnToConfirmation(id) },
        })}
      />
    </SurfaceContext>
  );
}
