import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { metrics, useColors } from './theme';

export interface ListRowProps {
  /** Makes the row one VoiceOver element. A row with `onPress` is always one. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Drawn at the trailing edge. */
  accessory?: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}

/** One row of a `ListGroup`, with a separator above it. */
export function ListRow({
  accessibilityLabel,
  accessibilityHint,
  accessory,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      <View style={[styles.separator, { backgroundColor: colors.separator }]} />
      <View style={styles.content}>{children}</View>
      {accessory}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.pressedRow }]}
    >
      {content}
    </Pressable>
  );
}

/** The accessory of a row that opens another screen. */
export function DisclosureIndicator(): ReactNode {
  return <Icon symbol="chevron.right" color="secondaryText" size={13} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: metrics.minTargetSize,
    paddingHorizontal: metrics.margin,
  },
  content: { flex: 1, gap: 4, paddingVertical: 11 },
  separator: {
    position: 'absolute',
    top: 0,
    left: metrics.margin,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
});
