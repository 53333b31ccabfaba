import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { metrics, useColors } from './theme';

interface ScreenProps {
  /** Centers the content vertically, for a screen with no header. */
  isCentered?: boolean;
  children?: ReactNode;
}

/** A scrolling screen. UIKit insets it for the header, the home indicator and the keyboard. */
export function Screen({ isCentered, children }: ScreenProps): ReactNode {
  const backgroundColor = useColors().background;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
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
  centered: { flexGrow: 1, justifyContent: 'center' },
});
