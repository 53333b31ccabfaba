import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ButtonConfiguration } from '../../../modules/relay';
import { returnToHome } from '../../ui/navigation';
import type { SubmitActions } from '../buttons/NameForm';
import { PairingFlow } from './PairingFlow';

function getSubmitActions({ id, binding }: ButtonConfiguration): SubmitActions {
  if (binding) return { primaryAction: { label: 'Done', onSaved: returnToHome } };
  return {
    primaryAction: {
      label: 'Scan setup code',
      onSaved: () => router.replace(`/scan?buttonId=${id}`),
    },
    secondaryAction: { label: 'Later', onSaved: returnToHome },
  };
}

export function PairScreen(): ReactNode {
  return <PairingFlow getSubmitActions={getSubmitActions} />;
}
