import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useButtons } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { statusIcons } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { openFromHome, returnToHome } from '../../ui/navigation';
import { TextRow } from '../../ui/rows';
import { SerialMismatchBanner } from './SerialMismatchBanner';
import type { RejectionCause } from './buttonVerification';
import { getRejectionMessage } from './rejectionMessages';
import type { Scan } from './scanState';
import type { ScanVerification } from './scanVerification';
import { openPairSheet, useChooseButton } from './useChooseButton';

type CodeRejectionProps = Extract<ScanVerification, { outcome: 'rejected' }> & { scan: Scan };

interface Action {
  label: string;
  onPress: () => void;
}

const closeAction = { label: 'Close', onPress: returnToHome };
const scanAnotherAction = { label: 'Scan another code', onPress: () => router.back() };

/** The first action is the primary one. It returns to the scanner only if that can help. */
function listNextActions(cause: RejectionCause, isPasted: boolean): Action[] {
  if (cause === 'all_buttons_bound') {
    return [{ label: 'Pair a new button', onPress: openPairSheet }, scanAnotherAction];
  }
  if (cause === 'already_applied') return [closeAction];
  if (cause === 'invalid_signature' && !isPasted) return [closeAction, scanAnotherAction];
  return [{ label: isPasted ? 'Try again' : 'Scan again', onPress: router.back }];
}

export function CodeRejection({ scan, ...rejectedScan }: CodeRejectionProps): ReactNode {
  const { cause, detail, setupCode, button } = rejectedScan;
  const { isPasted } = scan;
  const buttons = useButtons();
  const chooseButton = useChooseButton();
  return (
    <Screen>
      <AnnouncedStatusHeader
        icon={cause === 'already_applied' ? statusIcons.information : statusIcons.failure}
        title={cause === 'unsupported_version' ? 'Update the app' : 'Setup code not accepted'}
        message={getRejectionMessage(rejectedScan, { isPasted, buttons })}
      />
      {setupCode && <SerialMismatchBanner setupCode={setupCode} buttonId={scan.buttonId} />}
      <ActionStack>
        {listNextActions(cause, isPasted).map((action, index) => (
          <ActionButton key={action.label} {...action} isPrimary={index === 0} />
        ))}
        {button && setupCode?.targetSerial === null && (
          <ActionButton label="Use another button" onPress={chooseButton} />
        )}
        {button?.binding && (
          <ActionButton
            label={`Open ${button.name}`}
            onPress={() => openFromHome(`/buttons/${button.id}`)}
          />
        )}
      </ActionStack>
      <Section title="For your provider" footer="Nothing was changed on this iPhone.">
        <TextRow text={detail} isCode />
      </Section>
    </Screen>
  );
}
