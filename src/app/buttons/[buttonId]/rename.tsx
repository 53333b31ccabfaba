import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RenameSheet } from '../../../features/buttons/RenameSheet';

export default function RenameRoute(): ReactNode {
  const { buttonId } = useLocalSearchParams<{ buttonId: string }>();
  return <RenameSheet buttonId={buttonId} />;
}
