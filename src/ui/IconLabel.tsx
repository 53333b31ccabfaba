import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type TextVariant } from './AppText';
import { Icon, type IconStyle } from './Icon';
import { textStyles } from './theme';

export interface IconLabelProps extends IconStyle {
  label: string;
  variant?: TextVariant;
}

export function IconLabel({
  symbol,
  color,
  label,
  variant = 'subheadline',
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon symbol={symbol} color={color} size={textStyles[variant].fontSize + 2} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
});
