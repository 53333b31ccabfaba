import { useEffect, useReducer, useState } from 'react';
import { useAppState } from './useAppState';

type AsyncState<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

export type AsyncValue<Value> = AsyncState<Value> & { reloadValue: () => void };

/**
 * Reads a value from a service, and again whenever the app becomes active. `loadValue` must be
 * memoized: a new function discards the value, whereas a reload keeps it until the next arrives.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<{ source: typeof loadValue; state: AsyncState<Value> }>();
  const [reloadCount, reloadValue] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: AsyncState<Value>): void => {
      if (isCurrent) setResult({ source: loadValue, state });
    };
    loadValue().then(
      (value) => setState({ status: 'loaded', value }),
      () => setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  useAppState((appState) => {
    if (appState === 'active') reloadValue();
  });

  return { ...(result?.source === loadValue ? result.state : { status: 'loading' }), reloadValue };
}
