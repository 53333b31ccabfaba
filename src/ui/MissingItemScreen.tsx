import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { Screen } from './Screen';
import { StatusHeader } from './StatusHeader';

/** Replaces a screen whose button, event or scanned code no longer exists. */
export function MissingItemScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <Screen>
      <StatusHeader
        icon={{ symbol: 'questionmark.circle.fill', color: 'secondaryText' }}
        title={title}
        message={message}
      />
      <ActionButton label="Go back" onPress={router.back} />
    </Screen>
  );
}
