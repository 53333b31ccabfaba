import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts its children at both ends of a line, and stacks them when they do not fit. */
export function WrappingRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
});
