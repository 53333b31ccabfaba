import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const lightColors = {
  background: '#F2F2F7',
  group: '#FFFFFF',
  pressedRow: '#E5E5EA',
  separator: '#C6C6C8',
  text: '#000000',
  secondaryText: '#636368',
  accent: '#006B7A',
  textOnAccent: '#FFFFFF',
  delivered: '#1B7433',
  waiting: '#935400',
  failed: '#C4161C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#000000',
  group: '#1C1C1E',
  pressedRow: '#2C2C2E',
  separator: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#A1A1A8',
  accent: '#4CCFE0',
  textOnAccent: '#00252B',
  delivered: '#3DDC68',
  waiting: '#FFB340',
  failed: '#FF6B63',
};

/** In dark mode, iOS lightens a sheet so that it stands out from the black screen below it. */
const darkSheetColors: Colors = {
  ...darkColors,
  background: '#1C1C1E',
  group: '#2C2C2E',
  pressedRow: '#3A3A3C',
  separator: '#48484A',
};

export const palettes = {
  screen: { light: lightColors, dark: darkColors },
  sheet: { light: lightColors, dark: darkSheetColors },
};

type Surface = keyof typeof palettes;

export const SurfaceContext = createContext<Surface>('screen');

/** Returns the colors of `surface`, which defaults to the surface that the caller is drawn on. */
export function useColors(surface?: Surface): Colors {
  const currentSurface = use(SurfaceContext);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return palettes[surface ?? currentSurface][colorScheme];
}

/** The camera's picture is the same in light and dark. */
export const viewfinderColors = { background: '#1C1C1E', frame: '#FFFFFF' };

export const metrics = {
  margin: 16,
  sectionGap: 24,
  cornerRadius: 12,
  minTargetSize: 44,
  buttonHeight: 50,
  pressedOpacity: 0.6,
  disabledOpacity: 0.4,
};

export const textStyles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  caption: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  subheadline: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  code: { fontSize: 13, lineHeight: 19, fontFamily: 'Menlo' },
  codeHeadline: { fontSize: 15, lineHeight: 20, fontFamily: 'Menlo', fontWeight: '700' },
});
