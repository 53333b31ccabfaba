import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

/** The drawing of a button: a disc with a ring. */
export function ButtonIllustration({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, { width: size, backgroundColor: colors.accent }]}>
      <View
        style={[
          styles.circle,
          { width: size * 0.66, borderWidth: size * 0.055, borderColor: colors.textOnAccent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
