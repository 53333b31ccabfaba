import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { statusIcons } from '../../ui/Icon';
import { MissingItemScreen } from '../../ui/MissingItemScreen';
import { Screen } from '../../ui/Screen';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { SurfaceContext } from '../../ui/theme';
import { CodeRejection } from './CodeRejection';
import { CodeSummary } from './CodeSummary';
import { scanAtom, type Scan } from './scanState';
import { useConfirmation } from './useConfirmation';

export function ConfirmSheet(): ReactNode {
  const scan = useAtomValue(scanAtom);
  return (
    <SurfaceContext value="sheet">
      {scan ? (
        <Confirmation scan={scan} />
      ) : (
        <MissingItemScreen title="Nothing to confirm" message="Scan a setup code first." />
      )}
    </SurfaceContext>
  );
}

function Confirmation({ scan }: { scan: Scan }): ReactNode {
  const { verification, hasVerificationFailed, retryVerification, isSaving, confirmBinding } =
    useConfirmation(scan);
  if (hasVerificationFailed) {
    return (
      <Screen>
        <AnnouncedStatusHeader
          icon={statusIcons.warning}
          title="Couldn't check the setup code"
          message="This iPhone's keychain couldn't be read. Nothing was changed."
        />
        <ActionButton label="Try again" isPrimary onPress={retryVerification} />
      </Screen>
    );
  }
  if (!verification) return null;
  if (verification.outcome === 'rejected') return <CodeRejection {...verification} scan={scan} />;
  return (
    <CodeSummary {...verification} scan={scan} isSaving={isSaving} onConfirm={confirmBinding} />
  );
}
