import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { statusIcons } from './Icon';
import { Screen } from './Screen';
import { StatusHeader } from './StatusHeader';

/** An uncaught rendering error would end the process, and the engine with it. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen isCentered>
      <StatusHeader
        icon={statusIcons.warning}
        title="This screen couldn't be shown"
        message="Your buttons and their presses aren't affected."
      />
      <ActionButton label="Try again" isPrimary onPress={() => void retry()} />
    </Screen>
  );
}
