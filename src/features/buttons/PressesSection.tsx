import type { ReactNode } from 'react';
import { pressTypes, type Binding } from '../../../modules/relay';
import type { SetupCode } from '../../setup-code';
import { Section } from '../../ui/Section';
import { formatDuration } from '../../ui/format';
import { TextRow, ValueRow } from '../../ui/rows';
import { eventTypeLabels } from '../events/eventLabels';

/** Returns a sentence for each optional field that changes what a press does. */
function describeOptionalFields(binding: Binding | SetupCode): string[] {
  const { ttlSeconds, sendSingleOnRelease, bodyTemplate, acceptRedirect, tokenHeaderName } =
    binding;
  const headerNames = 'secrets' in binding ? Object.keys(binding.secrets.headers) : [];
  return [
    ttlSeconds &&
      `A press that can't be sent within ${formatDuration(ttlSeconds)} fails, instead of arriving late.`,
    sendSingleOnRelease &&
      'A single press is sent as soon as you let go. Two quick presses send two events.',
    bodyTemplate && "Each press sends the provider's own message, in place of the standard one.",
    acceptRedirect && 'A redirect from the server counts as delivered.',
    tokenHeaderName && `The token is sent in the ${tokenHeaderName} header.`,
    headerNames.length > 0 && `Extra headers are sent: ${headerNames.join(', ')}.`,
  ].filter((sentence) => typeof sentence === 'string');
}

/** What each kind of press does, under a saved binding or a scanned code. */
export function PressesSection({ binding }: { binding: Binding | SetupCode }): ReactNode {
  return (
    <Section title="What is sent">
      {pressTypes.map((type) => (
        <ValueRow
          key={type}
          label={eventTypeLabels[type]}
          value={binding.eventsEnabled[type] ? 'On' : 'Off'}
        />
      ))}
      {describeOptionalFields(binding).map((sentence) => (
        <TextRow key={sentence} text={sentence} />
      ))}
    </Section>
  );
}
