import type { ReactNode } from 'react';
import { MissingItemScreen } from '../../ui/MissingItemScreen';

export function MissingButtonScreen(): ReactNode {
  return (
    <MissingItemScreen
      title="This button was removed"
      message="To use it again, pair it from the first screen."
    />
  );
}
