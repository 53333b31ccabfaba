import type { ReactNode } from 'react';
import type { EventDetail } from '../../../modules/relay';
import { Section } from '../../ui/Section';
import { TextRow } from '../../ui/rows';

export function RequestSection({ host, headers, body }: EventDetail['request']): ReactNode {
  const requestLine = host === null ? 'POST (no endpoint)' : `POST https://${host}/…`;
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return (
    <Section title="Request" footer="The token and the path are never written to the log.">
      <TextRow text={[requestLine, ...headerLines.sort()].join('\n')} isCode />
      <TextRow text={JSON.stringify(JSON.parse(body), null, 2)} isCode />
    </Section>
  );
}
