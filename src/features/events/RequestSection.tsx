import type { ReactNode } from 'react';
import type { EventDetail } from '../../../modules/relay';
import { Section } from '../../ui/Section';
import { TextRow } from '../../ui/rows';

export function RequestSection({
  host,
  headers,
  body,
}: NonNullable<EventDetail['request']>): ReactNode {
  const requestLine = host === null ? 'POST' : `POST https://${host}/…`;
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  const footer =
    host === null
      ? 'This is the standard request. The event had no setup code, or its code has since been replaced or removed.'
      : 'The token and the path are never written to the log.';
  return (
    <Section title="Request" footer={footer}>
      <TextRow text={[requestLine, ...headerLines.sort()].join('\n')} isCode />
      <TextRow text={JSON.stringify(JSON.parse(body), null, 2)} isCode />
    </Section>
  );
}
