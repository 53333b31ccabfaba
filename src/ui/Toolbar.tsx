import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts `PlainButton`s side by side. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
