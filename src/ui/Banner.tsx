import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconStyle } from './Icon';
import { ListGroup } from './ListGroup';
import { metrics } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconStyle;
  /** A line above the title. */
  caption?: string;
  title: string;
  message?: string;
  /** Rows below the message. */
  children?: ReactNode;
}

/** A banner or an inline result. VoiceOver announces its title when it appears or changes. */
export function Banner({ icon, caption, title, message, children }: BannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <ListGroup>
      <View accessible role="alert" style={styles.content}>
        <Icon {...icon} size={22} />
        <View style={styles.text}>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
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
  content: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: metrics.margin,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
