import type { ReactNode } from 'react';
import { useEventIds } from '../../store/useEventIds';
import { Section } from '../../ui/Section';
import { LinkRow, TextRow } from '../../ui/rows';
import { EventRow } from './EventRow';
import { LoadStatus } from './LoadStatus';
import { useOpenEventLog } from './logFilter';

const recentEventCount = 20;

export function RecentEvents({ buttonId }: { buttonId: string }): ReactNode {
  const { eventIds, ...loadState } = useEventIds({ buttonId }, recentEventCount);
  const openEventLog = useOpenEventLog();
  return (
    <Section title="Recent events">
      {eventIds.map((eventId) => (
        <EventRow key={eventId} eventId={eventId} />
      ))}
      {eventIds.length === 0 && loadState.status === 'loaded' && (
        <TextRow text="No events yet. Each press appears here." />
      )}
      <LoadStatus {...loadState} />
      <LinkRow label="Open Event Log" onPress={() => openEventLog({ buttonId })} />
    </Section>
  );
}
