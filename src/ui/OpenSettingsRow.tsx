import type { ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { ActionRow } from './rows';

/** Opens this app's page in the Settings app. */
export function OpenSettingsRow(): ReactNode {
  const { system } = useServices();
  return <ActionRow label="Open Settings" onPress={() => void system.openSettings()} />;
}
