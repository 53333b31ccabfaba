import type { NoTablesSchema, ValuesSchema } from 'tinybase/store/with-schemas';
import * as UiReact from 'tinybase/ui-react/with-schemas';

const storageErrorCodes = ['locked', 'diskFull', 'corrupt', 'newerVersion', 'ioError'] as const;

export const valuesSchema = {
  loadStatus: { enum: ['loading', 'loaded', 'failed'], default: 'loading' },
  /** Why `loadStatus` is `failed`. */
  loadError: { enum: storageErrorCodes, default: 'ioError' },
  isOnline: { type: 'boolean', default: true },

  // The engine's `Configuration`.
  notifyOnFailure: { type: 'boolean', default: true },
  notifyOnDelivery: { type: 'boolean', default: false },
  retentionDays: { type: 'number', default: 7 },
  firstRunDone: { type: 'boolean', default: false },
  buttons: { type: 'array', default: [] },

  // The engine's `DeviceState`.
  bluetoothState: {
    enum: ['unknown', 'unsupported', 'unauthorized', 'poweredOff', 'poweredOn'],
    default: 'unknown',
  },
  storageError: { enum: storageErrorCodes, allowNull: true },
  buttonStates: { type: 'array', default: [] },
} as const satisfies ValuesSchema;

// This assertion is TinyBase's documented way to give its hooks a schema.
export const { Provider, useValue } = UiReact as UiReact.WithSchemas<
  [NoTablesSchema, typeof valuesSchema]
>;
