import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ButtonDetailScreen } from '../../../features/buttons/ButtonDetailScreen';

export default function ButtonDetailRoute(): ReactNode {
  const { buttonId } = useLocalSearchParams<{ buttonId: string }>();
  return <ButtonDetailScreen buttonId={buttonId} />;
}
