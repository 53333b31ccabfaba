import type { ReactNode } from 'react';
import type { PreviewState } from '../PreviewClient';

export function Requests({ state: { endpointUrl, requests } }: { state: PreviewState }): ReactNode {
  return (
    <section className="group" role="log" aria-label="Received requests">
      <header>
        <h2>Received requests</h2>
        <p>
          The local endpoint is <code>{endpointUrl}</code>, sent as plain HTTP.
        </p>
      </header>
      {requests.length === 0 && <p>None yet. Each press arrives here as a POST.</p>}
      {requests.map(({ sequence, text }) => (
        <article key={sequence}>
          <h3>Request {sequence}</h3>
          <pre>{text}</pre>
        </article>
      ))}
    </section>
  );
}
