import type { ReactNode } from 'react';
import type { Attempt } from '../../../modules/relay';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { WrappingRow } from '../../ui/WrappingRow';
import { formatTime, joinParts } from '../../ui/format';
import { eventStatusLabels, formatResponse } from './eventLabels';

export function AttemptsSection({ attempts }: { attempts: Attempt[] }): ReactNode {
  if (attempts.length === 0) return null;
  return (
    <Section title="Attempt history">
      {attempts.map((attempt, index) => (
        <AttemptRow key={index} attempt={attempt} />
      ))}
    </Section>
  );
}

function AttemptRow({ attempt }: { attempt: Attempt }): ReactNode {
  const time = formatTime(attempt.startedAt);
  const status = eventStatusLabels[attempt.errorCode ? 'failed' : 'delivered'];
  // The text of an `httpError` only repeats the status code.
  const errorText = attempt.errorCode !== 'httpError' && attempt.error;
  const details = joinParts(
    [
      formatResponse(attempt),
      errorText,
      attempt.systemErrorCode !== null && `error ${attempt.systemErrorCode}`,
      !attempt.isCounted && 'not counted',
    ],
    ' · ',
  );
  return (
    <ListRow accessibilityLabel={`Attempt at ${time}, ${status.label}, ${details}`}>
      <WrappingRow>
        <AppText>{time}</AppText>
        <IconLabel {...status} />
      </WrappingRow>
      <AppText variant="footnote" color="secondaryText">
        {details}
      </AppText>
    </ListRow>
  );
}
