import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { statusIcons } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { openFromHome } from '../../ui/navigation';
import { TextRow } from '../../ui/rows';
import type { ScanVerification } from './scanVerification';
import { useChooseButton } from './useChooseButton';

type RejectedReview = Extract<ScanVerification, { outcome: 'rejected' }>;

function describeCause({ rejection, button }: RejectedReview): string {
  const buttonName = button?.name ?? 'Your button';
  switch (rejection.reason) {
    case 'malformed':
      return "This isn't a complete Button Relay setup code.";
    case 'unsupported_version':
      return 'This setup code needs a newer version of Button Relay.';
    case 'invalid_url':
      return "The code's server address isn't a valid, secure (https) one.";
    case 'issued_in_future':
      return "The code is dated in the future, so check this iPhone's date and time.";
    case 'provider_mismatch':
      return `${buttonName} is set up with another provider, so unbind its endpoint first if you mean to switch.`;
    case 'stale_version':
      return `${buttonName} already has this code or a newer one.`;
    case 'invalid_signature':
      return button?.binding
        ? `The code wasn't signed by the provider that set up ${buttonName}.`
        : "The code was changed after it was made, or it updates a code that this button doesn't have.";
    case 'missing_signing_key':
      return `${buttonName} has lost its setup code, so unbind its endpoint before you scan.`;
  }
}

export function CodeRejection(review: RejectedReview): ReactNode {
  const { rejection, setupCode, button } = review;
  const chooseButton = useChooseButton();
  return (
    <>
      <AnnouncedStatusHeader
        icon={statusIcons.failure}
        title={
          rejection.reason === 'unsupported_version' ? 'Update the app' : 'Setup code not accepted'
        }
        message={describeCause(review)}
      />
      <ActionStack>
        <ActionButton label="Scan again" isPrimary onPress={router.back} />
        {setupCode?.targetSerial === null && (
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
        <TextRow text={`${rejection.reason}: ${rejection.detail}`} isCode />
      </Section>
    </>
  );
}
