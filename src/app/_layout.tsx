import { Stack, ThemeProvider } from 'expo-router';
import { Provider as AtomProvider } from 'jotai';
import type { ReactNode } from 'react';
import { useNotificationTaps } from '../features/events/useNotificationTaps';
import { StorageGuard } from '../features/settings/StorageGuard';
import { AppStoreProvider } from '../store/AppStoreProvider';
import { useNavigationTheme, useScreenOptions, useSheetOptions } from '../ui/navigation';

export { RenderErrorScreen as ErrorBoundary } from '../ui/RenderErrorScreen';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <AtomProvider>
        <AppStoreProvider>
          <StorageGuard>
            <RootStack />
          </StorageGuard>
        </AppStoreProvider>
      </AtomProvider>
    </ThemeProvider>
  );
}

function RootStack(): ReactNode {
  const screenOptions = useScreenOptions();
  const sheetOptions = useSheetOptions();
  useNotificationTaps();

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen
        name="index"
        options={{ title: 'Button Relay', headerLargeTitleEnabled: true }}
      />
      <Stack.Screen name="pair" options={{ title: 'Pair Button' }} />
      <Stack.Screen name="scan" options={{ title: 'Scan QR' }} />
      <Stack.Screen name="confirm/index" options={{ ...sheetOptions, title: 'Setup Code' }} />
      <Stack.Screen name="confirm/pair" options={{ ...sheetOptions, title: 'Pair Button' }} />
      <Stack.Screen name="buttons/[buttonId]/index" options={{ title: 'Button' }} />
      <Stack.Screen
        name="buttons/[buttonId]/rename"
        options={{ ...sheetOptions, title: 'Rename' }}
      />
      <Stack.Screen name="events/index" options={{ title: 'Event Log' }} />
      <Stack.Screen name="events/[eventId]" options={{ title: 'Event' }} />
      <Stack.Screen name="settings/index" options={{ title: 'Settings' }} />
      <Stack.Screen name="settings/payload-format" options={{ title: 'Payload Format' }} />
      <Stack.Screen name="settings/about" options={{ title: 'About' }} />
    </Stack>
  );
}
