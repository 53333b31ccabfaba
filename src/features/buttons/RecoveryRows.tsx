import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { ButtonSummary } from '../../store/selectors';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { ActionRow, LinkRow } from '../../ui/rows';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { WaitTimeRow } from '../events/WaitTimeRow';
import { useOpenEventLog } from '../events/logFilter';
import { useResendAll } from '../events/useResend';
import type { DeliveryStatus } from './deliveryStatus';
import { useUnbind } from './useUnbind';

/** The rows below a status: the time of the next attempt, and the recovery actions. */
export function RecoveryRows({ kind, buttons }: DeliveryStatus): ReactNode {
  switch (kind) {
    case 'pairingLost':
      return <ActionRow label="Pair again" onPress={() => router.navigate('/pair')} />;
    case 'secretsMissing':
      // The dialog names the button. Once it has a setup code, the next one is first.
      return buttons[0] && <UnbindAndScanRow button={buttons[0]} />;
    case 'outstanding':
      return <OutstandingPressRows buttons={buttons} />;
    case 'waiting':
    case 'requestFailed':
      return (
        <>
          {kind === 'waiting' && (
            <WaitTimeRow
              nextAttemptAt={findEarliestTime(buttons.map((button) => button.nextAttemptAt))}
              expiresAt={findEarliestTime(buttons.map((button) => button.expiresAt))}
            />
          )}
          {buttons[0]?.serverProblem?.errorCode === 'localNetworkDenied' && <OpenSettingsRow />}
        </>
      );
    default:
      return null;
  }
}

function findEarliestTime(isoTimes: (string | null)[]): string | null {
  return isoTimes.filter((time) => time !== null).sort()[0] ?? null;
}

function UnbindAndScanRow({ button }: { button: ButtonSummary }): ReactNode {
  const unbindAndScan = useUnbind(button, () => router.navigate(`/scan?buttonId=${button.id}`));
  return <ActionRow label="Unbind, then scan" onPress={unbindAndScan} />;
}

function OutstandingPressRows({ buttons }: { buttons: ButtonSummary[] }): ReactNode {
  const { relay } = useServices();
  const resendAll = useResendAll(buttons);
  const openEventLog = useOpenEventLog();
  const [dismissFailures] = useAction(saveFailureTitle, async () => {
    for (const { id } of buttons) await relay.dismissFailures(id);
  });

  function openFailures(): void {
    const onlyButton = buttons.length === 1 ? buttons[0] : undefined;
    if (onlyButton?.outstandingPressCount === 1) {
      router.navigate(`/events/${onlyButton.latestFailure?.eventId}`);
    } else {
      openEventLog({ buttonId: onlyButton?.id, failuresOnly: true });
    }
  }

  return (
    <>
      <LinkRow label="See what happened" onPress={openFailures} />
      {resendAll && <ActionRow label="Resend" onPress={resendAll} />}
      <ActionRow label="Dismiss" onPress={dismissFailures} />
    </>
  );
}
