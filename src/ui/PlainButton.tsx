import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { SymbolName } from '../services/SymbolName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { metrics } from './theme';

export interface PlainButtonProps {
  label: string;
  /** Drawn instead of `label`, which VoiceOver still reads. */
  symbol?: SymbolName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The navigation bar keeps its height at every text size. */
const maxScale = 1.3;

/** A button with no background, for a header or a row's accessory. */
export function PlainButton({ label, symbol, isDisabled, onPress }: PlainButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLargeContentTitle={label}
      accessibilityShowsLargeContentViewer
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { opacity: metrics.pressedOpacity },
        isDisabled && { opacity: metrics.disabledOpacity },
      ]}
    >
      {symbol ? (
        <Icon symbol={symbol} color="accent" size={22} maxScale={maxScale} />
      ) : (
        <AppText color="accent" maxFontSizeMultiplier={maxScale}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: metrics.minTargetSize,
    minHeight: metrics.minTargetSize,
    paddingHorizontal: 11,
  },
});
