import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlainButton, type PlainButtonProps } from './PlainButton';
import { Toolbar } from './Toolbar';
import { useColors } from './theme';

type StepperProps = Record<'decrement' | 'increment', Omit<PlainButtonProps, 'symbol'>>;

/** Looks like `UIStepper`, which React Native does not wrap. */
export function Stepper({ decrement, increment }: StepperProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View style={[styles.track, { backgroundColor: colors.pressedRow }]}>
        <View style={[styles.divider, { backgroundColor: colors.separator }]} />
      </View>
      <Toolbar>
        <PlainButton symbol="minus" {...decrement} />
        <PlainButton symbol="plus" {...increment} />
      </Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    marginVertical: 6,
    borderRadius: 8,
  },
  divider: { flex: 1, width: 1, marginVertical: 7 },
});
