import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts its children at both ends of a line, and stacks them when they do not fit. */
export function WrappingRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
});
