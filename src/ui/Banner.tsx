import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconStyle } from './Icon';
import { ListGroup } from './ListGroup';
import { metrics } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconStyle;
  title: string;
  message?: string;
  /** Rows below the message. */
  children?: ReactNode;
}

/** A banner or an inline result. VoiceOver announces its title when it appears or changes. */
export function Banner({ icon, title, message, children }: BannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <ListGroup>
      <View accessible role="alert" style={styles.notice}>
        <Icon {...icon} size={22} />
        <View style={styles.text}>
          <AppText variant="headline">{title}</AppText>
          {message !== undefined && (
            <AppText variant="subheadline" color="secondaryText">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, paddingHorizontal: metrics.margin, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
