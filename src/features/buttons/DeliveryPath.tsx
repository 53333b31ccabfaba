import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../../services/SymbolName';
import { AppText } from '../../ui/AppText';
import { ButtonIllustration } from '../../ui/ButtonIllustration';
import { Icon, type IconStyle } from '../../ui/Icon';
import { joinParts } from '../../ui/format';
import { useColors } from '../../ui/theme';
import type { DeliveryStatus } from './deliveryStatus';

const nodeSize = 44;

/** Draws the button, the phone and the server on a line. Each failed connection is dashed. */
export function DeliveryPath({ statuses }: { statuses: DeliveryStatus[] }): ReactNode {
  const bluetoothFailure = statuses.find((status) => status.failedConnection === 'bluetooth');
  const internetFailure = statuses.find((status) => status.failedConnection === 'internet');
  const failureText = joinParts(
    [
      bluetoothFailure && 'between the button and this iPhone',
      internetFailure && 'between this iPhone and the server',
    ],
    ', and ',
  );
  const internetStatus = failureText ? internetFailure : statuses[0];
  return (
    <View
      accessible
      role="img"
      aria-label={
        failureText
          ? `Presses stop ${failureText}`
          : 'Presses go from the button through this iPhone to the server'
      }
      style={styles.path}
    >
      <PathNode label="Button">
        <ButtonIllustration size={nodeSize} />
      </PathNode>
      <PathConnection icon={bluetoothFailure?.icon} isDashed={bluetoothFailure !== undefined} />
      <PathNode label="iPhone">
        <CircledSymbol symbol="iphone" />
      </PathNode>
      <PathConnection icon={internetStatus?.icon} isDashed={internetFailure !== undefined} />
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
      <Icon symbol={symbol} color="accent" size={22} maxScale={1} />
    </View>
  );
}

function PathConnection({ icon, isDashed }: { icon?: IconStyle; isDashed: boolean }): ReactNode {
  const backgroundColor = useColors()[isDashed && icon ? icon.color : 'accent'];
  const segment = <View style={[styles.segment, { backgroundColor }]} />;
  const halfLine = isDashed ? (
    <View style={styles.dashes}>
      {segment}
      {segment}
    </View>
  ) : (
    segment
  );
  return (
    <View style={styles.connection}>
      {halfLine}
      {icon && <Icon {...icon} size={22} maxScale={1} />}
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
  connection: { flex: 1, flexDirection: 'row', alignItems: 'center', height: nodeSize },
  dashes: { flex: 1, flexDirection: 'row', gap: 4, paddingHorizontal: 2 },
  segment: { flex: 1, height: 2 },
});
