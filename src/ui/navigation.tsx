import {
  DarkTheme,
  DefaultTheme,
  router,
  type NativeStackNavigationOptions,
  type Theme,
} from 'expo-router';
import { Platform, useColorScheme } from 'react-native';
import { PlainButton } from './PlainButton';
import { useColors } from './theme';

// From iOS 26 the system draws the header's background, and a custom one hides the large title.
// Before that, a header with a large title stays transparent over the content unless it has one.
const hasSystemHeaderBackground = parseInt(String(Platform.Version), 10) >= 26;

function createScreenOptions(backgroundColor: string): NativeStackNavigationOptions {
  return {
    contentStyle: { backgroundColor },
    headerStyle: hasSystemHeaderBackground ? undefined : { backgroundColor },
    headerShadowVisible: false,
  };
}

export function useScreenOptions(): NativeStackNavigationOptions {
  return createScreenOptions(useColors('screen').background);
}

export function useSheetOptions(): NativeStackNavigationOptions {
  return {
    ...createScreenOptions(useColors('sheet').background),
    presentation: 'modal',
    headerLeft: () => <PlainButton label="Cancel" onPress={router.back} />,
  };
}

export function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text } = useColors();
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: background, text },
  };
}

/** Closes every screen and sheet above Home. */
export function returnToHome(): void {
  router.dismissTo('/');
}

/** On iOS a screen cannot be pushed above a sheet, so any sheet is closed first. */
export function openFromHome(path: string): void {
  returnToHome();
  router.push(path);
}
