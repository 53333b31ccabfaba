import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { SymbolName } from '../services/SymbolName';
import { useColors, type ColorName } from './theme';

export interface IconStyle {
  symbol: SymbolName;
  color: ColorName;
}

/** Each status has its own symbol, so that color is never the only signal. */
export const statusIcons = {
  success: { symbol: 'checkmark.circle.fill', color: 'delivered' },
  sending: { symbol: 'arrow.up.circle.fill', color: 'accent' },
  waiting: { symbol: 'clock.fill', color: 'waiting' },
  warning: { symbol: 'exclamationmark.triangle.fill', color: 'waiting' },
  failure: { symbol: 'xmark.circle.fill', color: 'failed' },
  information: { symbol: 'info.circle.fill', color: 'accent' },
} satisfies Record<string, IconStyle>;

interface IconProps extends IconStyle {
  size?: number;
  /** The largest factor by which Dynamic Type enlarges `size`. */
  maxScale?: number;
}

/** A decorative SF Symbol: VoiceOver reads the text beside it. */
export function Icon({ symbol, color, size = 20, maxScale = 2 }: IconProps): ReactNode {
  const { SymbolImage } = useServices();
  const colors = useColors();
  const scale = Math.min(useWindowDimensions().fontScale, maxScale);
  return (
    <View aria-hidden>
      <SymbolImage name={symbol} size={size * scale} color={colors[color]} />
    </View>
  );
}
