import { useEffect, useEffectEvent } from 'react';
import type { AppState } from './Services';
import { useServices } from './ServicesContext';

/** Calls `listener` each time the app becomes active or inactive, or enters the background. */
export function useAppState(listener: (appState: AppState) => void): void {
  const { system } = useServices();
  const handleAppState = useEffectEvent(listener);
  useEffect(() => system.subscribeToAppState((appState) => handleAppState(appState)), [system]);
}
