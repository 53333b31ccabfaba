import type { ReactNode } from 'react';
import { Text } from 'react-native';

export default function HomeRoute(): ReactNode {
  return <Text>No buttons yet</Text>;
}
