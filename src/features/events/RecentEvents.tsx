import type { ReactNode } from 'react';
import { Section } from '../../ui/Section';
import { LinkRow, TextRow } from '../../ui/rows';
import { EventRow } from './EventRow';
import { LoadStatus } from './LoadStatus';
import { useOpenEventLog } from './logFilter';
import { useEvents } from './useEvents';

const recentEventCount = 20;

export function RecentEvents({ buttonId }: { buttonId: string }): ReactNode {
  const { events, status, reloadEvents } = useEvents({ buttonId }, recentEventCount);
  const openEventLog = useOpenEventLog();
  return (
    <Section title="Recent events">
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length === 0 && status === 'loaded' && (
        <TextRow text="No events yet. Each press appears here." />
      )}
      <LoadStatus status={status} onRetry={reloadEvents} />
      <LinkRow label="Open Event Log" onPress={() => openEventLog({ buttonId })} />
    </Section>
  );
}
