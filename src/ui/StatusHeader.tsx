import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconStyle } from './Icon';
import { metrics } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface StatusHeaderProps {
  icon?: IconStyle;
  /** A drawing in place of `icon`. */
  illustration?: ReactNode;
  /** A line above the title. */
  caption?: string;
  title: string;
  message?: string;
}

/** The centered illustration, title and message at the top of a screen. */
export function StatusHeader({
  icon,
  illustration,
  caption,
  title,
  message,
}: StatusHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.illustration}>
        {icon ? <Icon {...icon} size={48} maxScale={1} /> : illustration}
      </View>
      {caption ? (
        <AppText variant="caption" color="secondaryText" isCentered>
          {caption}
        </AppText>
      ) : null}
      <AppText role="heading" variant="title" dynamicTypeRamp="title2" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="subheadline" color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

/** A `StatusHeader` that can change while its screen is open. VoiceOver announces each title. */
export function AnnouncedStatusHeader(props: StatusHeaderProps): ReactNode {
  useAnnouncement(props.title);
  return <StatusHeader {...props} />;
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: metrics.margin, paddingTop: 8 },
  illustration: { alignItems: 'center', marginBottom: 10 },
});
