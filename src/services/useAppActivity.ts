import { useEffect, useEffectEvent } from 'react';
import type { AppActivity } from './Services';
import { useServices } from './ServicesContext';

/** Calls `listener` each time the app becomes active or inactive, or enters the background. */
export function useAppActivity(listener: (activity: AppActivity) => void): void {
  const { system } = useServices();
  const handleActivity = useEffectEvent(listener);
  useEffect(() => system.subscribeToAppActivity((activity) => handleActivity(activity)), [system]);
}
