import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { metrics, useColors } from './theme';

/** A scrolling screen. UIKit insets it for the header, the home indicator and the keyboard. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const backgroundColor = useColors().background;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin, gap: metrics.sectionGap },
});
