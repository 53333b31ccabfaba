import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

/** One row of a numbered list. */
export function StepRow({ number, text }: { number: number; text: string }): ReactNode {
  return (
    <ListRow accessibilityLabel={`Step ${number}, ${text}`}>
      <View style={styles.step}>
        <AppText variant="headline" color="accent" style={styles.number}>
          {number}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 14 },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
