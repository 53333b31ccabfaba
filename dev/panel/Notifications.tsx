import type { ReactNode } from 'react';
import type { PanelProps } from './PanelProps';

export function Notifications({ client, state: { notifications } }: PanelProps): ReactNode {
  return (
    <section className="group" role="log" aria-label="Notifications">
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None yet. Set the status code to 401, then press.</p>}
      {notifications.map((notification, index) => (
        <article key={index} className="row">
          <div>
            <h3>{notification.title}</h3>
            <p>{notification.body}</p>
          </div>
          <button onClick={() => void client.tapNotification(notification)}>Open</button>
        </article>
      ))}
    </section>
  );
}
