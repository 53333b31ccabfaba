import { useState, type ReactNode } from 'react';
import type { SetupCode } from '../../setup-code';
import { AppText } from '../../ui/AppText';
import { TextRow, ValueRow } from '../../ui/rows';
import { describeBindingOptions } from '../buttons/bindingOptions';

/** One row that expands to a sentence for each of the code's options. */
export function OptionRows({ setupCode }: { setupCode: SetupCode }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const headerNames = Object.keys(setupCode.secrets.headers);
  const sentences = describeBindingOptions(setupCode);
  if (headerNames.length > 0) sentences.push(`Extra headers are sent: ${headerNames.join(', ')}.`);
  if (setupCode.sendTestOnConfirm) sentences.push('A test is sent when you confirm.');
  if (sentences.length === 0) return null;

  return (
    <>
      <ValueRow
        label="Options"
        value={String(sentences.length)}
        accessibilityHint={isExpanded ? 'Hides the options' : 'Shows the options'}
        accessory={<AppText color="accent">{isExpanded ? 'Hide' : 'Show'}</AppText>}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && sentences.map((sentence) => <TextRow key={sentence} text={sentence} />)}
    </>
  );
}
