import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { metrics, useColors } from '../../ui/theme';

/** Keeps the main action below a `Screen` visible at any screen height and text size. */
export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  const { background: backgroundColor, separator: borderColor } = useColors();
  return (
    <SafeAreaView edges={['bottom']} style={[styles.footer, { backgroundColor, borderColor }]}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: metrics.margin,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
