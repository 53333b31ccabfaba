import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../../services/SymbolName';
import { AppText } from '../../ui/AppText';
import { ButtonIllustration } from '../../ui/ButtonIllustration';
import { Icon, type IconStyle } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import type { DeliveryStatus } from './deliveryStatus';

const nodeSize = 52;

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
      <PathNode label="Button">
        <ButtonIllustration size={nodeSize} />
      </PathNode>
      <PathLink icon={isBluetoothBroken ? icon : undefined} isDashed={isBluetoothBroken} />
      <PathNode label="iPhone">
        <CircledSymbol symbol="iphone" />
      </PathNode>
      <PathLink icon={isBluetoothBroken ? undefined : icon} isDashed={brokenLink === 'internet'} />
      <PathNode label="Server">
        <CircledSymbol symbol="server.rack" />
      </PathNode>
    </View>
  );
}

/** `label` is part of a drawing of fixed size, so it scales only as far as `nodeSize` allows. */
function PathNode({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.node}>
      {children}
      <AppText variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

function CircledSymbol({ symbol }: { symbol: SymbolName }): ReactNode {
  const borderColor = useColors().accent;
  return (
    <View style={[styles.circle, { borderColor }]}>
      <Icon symbol={symbol} color="accent" size={26} maxScale={1} />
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
  path: { flexDirection: 'row', width: '100%', maxWidth: 300 },
  node: { alignItems: 'center', gap: 4 },
  circle: {
    width: nodeSize,
    height: nodeSize,
    borderRadius: nodeSize / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', height: nodeSize },
  dashes: { flex: 1, flexDirection: 'row', gap: 3, paddingHorizontal: 3 },
  segment: { flex: 1, height: 2 },
});
