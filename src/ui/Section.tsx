import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';
import { metrics } from './theme';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="footnote"
          color="secondaryText"
          style={[styles.caption, styles.title]}
        >
          {title}
        </AppText>
      )}
      <ListGroup>{children}</ListGroup>
      {footer !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 7 },
  caption: { paddingHorizontal: metrics.margin },
  title: { textTransform: 'uppercase' },
});
