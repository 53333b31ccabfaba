import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../../services/SymbolName';
import { ButtonDisc } from '../../ui/ButtonDisc';
import { Icon, type IconStyle } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import type { DeliveryStatus } from './deliveryStatus';

const nodeSize = 48;

const pathDescriptions = {
  bluetooth: 'Presses stop between the button and this iPhone',
  internet: 'Presses stop between this iPhone and the server',
  none: 'Presses go from the button through this iPhone to the server',
};

/** Draws the button, the phone and the server on a line, dashed where presses stop. */
export function DeliveryPath({
  icon,
  brokenLink,
}: Pick<DeliveryStatus, 'icon' | 'brokenLink'>): ReactNode {
  const isBluetoothBroken = brokenLink === 'bluetooth';
  return (
    <View
      accessible
      role="img"
      aria-label={pathDescriptions[brokenLink ?? 'none']}
      style={styles.path}
    >
      <ButtonDisc size={nodeSize} />
      <PathLink icon={isBluetoothBroken ? icon : undefined} isDashed={isBluetoothBroken} />
      <PathNode symbol="iphone" />
      <PathLink icon={isBluetoothBroken ? undefined : icon} isDashed={brokenLink === 'internet'} />
      <PathNode symbol="server.rack" />
    </View>
  );
}

function PathNode({ symbol }: { symbol: SymbolName }): ReactNode {
  const borderColor = useColors().accent;
  return (
    <View style={[styles.node, { borderColor }]}>
      <Icon symbol={symbol} color="accent" size={24} maxScale={1} />
    </View>
  );
}

function PathLink({ icon, isDashed }: { icon?: IconStyle; isDashed: boolean }): ReactNode {
  const backgroundColor = useColors()[isDashed && icon ? icon.color : 'accent'];
  const segment = <View style={[styles.segment, { backgroundColor }]} />;
  const halfLine = isDashed ? (
    <View style={styles.dashes}>
      {segment}
      {segment}
      {segment}
    </View>
  ) : (
    segment
  );
  return (
    <View style={styles.link}>
      {halfLine}
      {icon && <Icon {...icon} size={26} maxScale={1} />}
      {halfLine}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 320 },
  node: {
    width: nodeSize,
    height: nodeSize,
    borderRadius: nodeSize / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  dashes: { flex: 1, flexDirection: 'row', gap: 3, paddingHorizontal: 3 },
  segment: { flex: 1, height: 2 },
});
