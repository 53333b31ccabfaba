import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { metrics, useColors } from './theme';

interface ListGroupProps {
  /** A virtualized list draws one `ListGroup` for each row, and rounds only the first and the last. */
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** The rounded background of an inset grouped list. */
export function ListGroup({ isFirst = true, isLast = true, children }: ListGroupProps): ReactNode {
  const backgroundColor = useColors().group;
  return (
    <View
      style={[styles.group, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={isFirst && styles.firstSeparatorClipped}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderCurve: 'continuous' },
  first: { borderTopLeftRadius: metrics.cornerRadius, borderTopRightRadius: metrics.cornerRadius },
  last: {
    borderBottomLeftRadius: metrics.cornerRadius,
    borderBottomRightRadius: metrics.cornerRadius,
  },
  firstSeparatorClipped: { marginTop: -StyleSheet.hairlineWidth },
});
