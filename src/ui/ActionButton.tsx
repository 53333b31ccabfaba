import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import type { SymbolName } from '../services/SymbolName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { metrics, useColors } from './theme';

interface ActionButtonProps {
  label: string;
  symbol?: SymbolName;
  /** Fills the button with the accent color. A screen has at most one primary button. */
  isPrimary?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  symbol,
  isPrimary,
  isDisabled,
  isBusy,
  onPress,
}: ActionButtonProps): ReactNode {
  const colors = useColors();
  const labelColor = isPrimary ? 'textOnAccent' : 'accent';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isPrimary ? colors.accent : colors.group },
        pressed && { opacity: metrics.pressedOpacity },
        isDisabled && { opacity: metrics.disabledOpacity },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && symbol && <Icon symbol={symbol} color={labelColor} />}
      <AppText variant="headline" color={labelColor} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

/** Keeps related buttons and cards closer together than the sections of a screen. */
export function ActionStack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: metrics.buttonHeight,
    paddingHorizontal: metrics.margin,
    paddingVertical: 10,
    borderRadius: metrics.cornerRadius,
    borderCurve: 'continuous',
  },
  stack: { gap: 12 },
});
