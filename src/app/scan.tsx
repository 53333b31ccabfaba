import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScanScreen } from '../features/provisioning/ScanScreen';

export default function ScanRoute(): ReactNode {
  const { buttonId } = useLocalSearchParams<{ buttonId?: string }>();
  return <ScanScreen buttonId={buttonId} />;
}
