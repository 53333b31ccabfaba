import { useState, type ReactNode } from 'react';
import { pressTypes } from '../../modules/relay';
import type { PanelProps } from './PanelProps';

const pressLabels = { single: 'Press', double: 'Double press', hold: 'Hold' };

function PairStep({ client }: PanelProps): ReactNode {
  return (
    <>
      <h2>Pair a button</h2>
      <p>
        Tap <b>Pair button</b> in the app, click below, then name it “Van”.
      </p>
      <div className="actions">
        <button onClick={() => void client.holdNewButton()}>Hold a new button for 7 s</button>
      </div>
    </>
  );
}

function ScanStep({ client }: PanelProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <h2>Show the camera a code</h2>
      <p>
        Tap <b>Scan setup code</b> in the app, show a code, then tap <b>Confirm</b>.
      </p>
      <div className="actions">
        <button onClick={() => void client.showCode({ kind: 'valid' })}>Valid code</button>
        <button onClick={() => void client.showCode({ kind: 'tampered' })}>Tampered code</button>
        <button onClick={() => void client.showCode({ kind: 'hostile' })}>Hostile code</button>
      </div>
      <p>
        Another valid code rebinds with the next version. The hostile one has a different key, so a
        bound button refuses it.
      </p>
      <div className="row">
        <textarea
          aria-label="Your own code"
          placeholder="Paste your own code"
          rows={1}
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button disabled={text === ''} onClick={() => void client.showCode({ text })}>
          Show
        </button>
      </div>
    </>
  );
}

function PressStep({ client, state: { buttons, controls } }: PanelProps): ReactNode {
  return (
    <>
      <h2>Press the button</h2>
      {buttons.length === 0 && <p>Each paired button appears here.</p>}
      {!controls.isBluetoothOn && <p>No press reaches the phone while Bluetooth is off.</p>}
      {buttons.map(({ id, name }) => (
        <fieldset key={id} className="actions" disabled={!controls.isBluetoothOn}>
          <legend>{name}</legend>
          {pressTypes.map((type) => (
            <button key={type} onClick={() => void client.simulatePress({ buttonId: id, type })}>
              {pressLabels[type]}
            </button>
          ))}
        </fieldset>
      ))}
    </>
  );
}

/** Pair, scan and press. The first step that is not done is marked as the current one. */
export function Steps(props: PanelProps): ReactNode {
  const { buttons, requests } = props.state;
  const isBound = buttons.some((button) => button.isBound);
  const steps = [
    { Step: PairStep, isDone: buttons.length > 0 },
    { Step: ScanStep, isDone: isBound },
    { Step: PressStep, isDone: isBound && requests.length > 0 },
  ];
  const currentIndex = steps.findIndex((step) => !step.isDone);
  return (
    <ol className="group steps">
      {steps.map(({ Step, isDone }, index) => (
        <li key={index} data-done={isDone} aria-current={index === currentIndex && 'step'}>
          <Step {...props} />
        </li>
      ))}
    </ol>
  );
}
