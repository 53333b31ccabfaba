import type { ReactNode } from 'react';
import type { PanelProps } from './PanelProps';

const switches = [
  { name: 'isNetworkOn', label: 'Network' },
  { name: 'isBluetoothOn', label: 'Bluetooth' },
  { name: 'arePermissionsGranted', label: 'Camera and notifications allowed' },
] as const;

const numberFields = [
  { name: 'statusCode', label: 'Endpoint status code', min: 200, max: 599 },
  { name: 'delayMs', label: 'Endpoint delay in ms', min: 0, max: 60_000 },
] as const;

export function Conditions({ client, state: { controls } }: PanelProps): ReactNode {
  return (
    <section className="group" aria-label="Conditions">
      {switches.map(({ name, label }) => (
        <label key={name} className="row">
          {label}
          <input
            type="checkbox"
            role="switch"
            defaultChecked={controls[name]}
            onChange={({ target }) => void client.updateControls({ [name]: target.checked })}
          />
        </label>
      ))}
      {numberFields.map(({ name, label, min, max }) => (
        <label key={name} className="row">
          {label}
          <input
            type="number"
            required
            min={min}
            max={max}
            defaultValue={controls[name]}
            onChange={({ target }) => {
              if (target.validity.valid)
                void client.updateControls({ [name]: target.valueAsNumber });
            }}
          />
          <span className="error">
            Still {controls[name]}. Enter a whole number from {min} to {max}.
          </span>
        </label>
      ))}
    </section>
  );
}
