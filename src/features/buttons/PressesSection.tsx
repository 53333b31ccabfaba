import type { ReactNode } from 'react';
import { pressTypes, type Binding } from '../../../modules/relay';
import { Section } from '../../ui/Section';
import { TextRow, ValueRow } from '../../ui/rows';
import { eventTypeLabels } from '../events/eventLabels';
import { describeBindingOptions } from './bindingOptions';

export function PressesSection({ binding }: { binding: Binding }): ReactNode {
  return (
    <Section title="What is sent">
      {pressTypes.map((type) => (
        <ValueRow
          key={type}
          label={eventTypeLabels[type]}
          value={binding.eventsEnabled[type] ? 'On' : 'Off'}
        />
      ))}
      {describeBindingOptions(binding).map((sentence) => (
        <TextRow key={sentence} text={sentence} />
      ))}
    </Section>
  );
}
