import { createRoot } from 'react-dom/client';
import { PreviewClient } from '../PreviewClient';
import { Conditions } from './Conditions';
import { Notifications } from './Notifications';
import { Requests } from './Requests';
import { Steps } from './Steps';
import './index.css';

const root = createRoot(document.getElementById('root') as HTMLElement);
const socket = new WebSocket(`ws://${location.host}`);
const client = new PreviewClient(socket);

client.subscribeToState((state) =>
  root.render(
    <>
      <iframe title="Button Relay" src={state.appUrl} allow="clipboard-read" />
      <main>
        <header>
          <h1>Button Relay preview</h1>
          {state.isNative ? (
            <p>Running on the Swift engine, with a simulated button, camera and keychain.</p>
          ) : (
            <p>
              Running on a stand-in relay, which posts only to this computer. It retries a press for
              21 minutes. Persistence, most notifications, the endpoint’s reply and the optional
              setup-code fields need the Swift engine: <code>npm run dev:native</code>.
            </p>
          )}
        </header>
        <div>
          <Steps client={client} state={state} />
          <Conditions client={client} state={state} />
        </div>
        <div>
          <Notifications client={client} state={state} />
          <Requests state={state} />
        </div>
      </main>
    </>,
  ),
);

socket.addEventListener('close', () =>
  root.render(<p role="alert">The preview is not running. Start it, then reload this page.</p>),
);
