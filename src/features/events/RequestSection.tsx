import type { ReactNode } from 'react';
import type { EventDetail } from '../../../modules/relay';
import { Section } from '../../ui/Section';
import { TextRow } from '../../ui/rows';

export function RequestSection({ event, request, attempts }: EventDetail): ReactNode {
  if (!request) {
    const wasSent = attempts.length > 0 || event.status === 'sending';
    return (
      <Section title="Request">
        <TextRow text={wasSent ? "The request wasn't recorded." : 'No request has been sent.'} />
      </Section>
    );
  }
  const { host, headers, body } = request;
  const requestLine = host === null ? 'POST' : `POST https://${host}/…`;
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return (
    <Section title="Request" footer="The token and the path are never written to the log.">
      <TextRow text={[requestLine, ...headerLines.sort()].join('\n')} isCode />
      <TextRow text={JSON.stringify(JSON.parse(body), null, 2)} isCode />
    </Section>
  );
}
