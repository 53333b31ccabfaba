import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolImageProps } from '../../src/services/Services';
import type { SymbolName } from '../../src/services/SymbolName';

const iconNames: Record<SymbolName, keyof typeof Ionicons.glyphMap> = {
  'antenna.radiowaves.left.and.right': 'radio-outline',
  'antenna.radiowaves.left.and.right.slash': 'radio-outline',
  'arrow.clockwise': 'refresh',
  'arrow.up.circle.fill': 'arrow-up-circle',
  'battery.100': 'battery-full',
  'battery.25': 'battery-half',
  camera: 'camera-outline',
  checkmark: 'checkmark-sharp',
  'checkmark.circle.fill': 'checkmark-circle',
  'checkmark.seal.fill': 'shield-checkmark',
  'chevron.right': 'chevron-forward',
  'chevron.up.chevron.down': 'chevron-expand',
  circle: 'ellipse-outline',
  'clock.fill': 'time',
  'doc.on.clipboard': 'clipboard-outline',
  'exclamationmark.triangle.fill': 'warning',
  gearshape: 'settings-outline',
  'info.circle.fill': 'information-circle',
  iphone: 'phone-portrait-outline',
  'list.bullet': 'list',
  minus: 'remove',
  'paperplane.fill': 'paper-plane',
  photo: 'image-outline',
  plus: 'add',
  'qrcode.viewfinder': 'qr-code-outline',
  'questionmark.circle.fill': 'help-circle',
  'server.rack': 'server-outline',
  'square.and.arrow.up': 'share-outline',
  trash: 'trash-outline',
  'wifi.slash': 'wifi',
  'xmark.circle.fill': 'close-circle',
};

/** Draws the Ionicon that resembles an SF Symbol. Ionicons has no slashed variants. */
export function SymbolImage({ name, size, color }: SymbolImageProps): ReactNode {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Ionicons name={iconNames[name]} size={size} color={color as string} />
      {name.endsWith('.slash') && <View style={[styles.slash, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  slash: { position: 'absolute', width: '115%', height: '8%', transform: [{ rotate: '45deg' }] },
});
