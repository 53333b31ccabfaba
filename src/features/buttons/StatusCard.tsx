import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhoneState } from '../../store/selectors';
import { ListGroup } from '../../ui/ListGroup';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { formatTime } from '../../ui/format';
import { ActionRow, LinkRow, ValueRow } from '../../ui/rows';
import { DeliveryPath } from './DeliveryPath';
import { getDeliveryStatus, type ButtonSummary, type DeliveryStatus } from './deliveryStatus';
import { useUnbind } from './useUnbind';

/** States whether the presses of `buttons` are getting through, and offers the repair if not. */
export function StatusCard({ buttons }: { buttons: ButtonSummary[] }): ReactNode {
  const { title, message, icon, brokenLink, repair, affectedButtons } = getDeliveryStatus(
    buttons,
    usePhoneState(),
  );
  const [affectedButton] = affectedButtons;
  const isSubset = affectedButton !== undefined && affectedButtons.length < buttons.length;
  const nextAttemptAt = affectedButton?.nextAttemptAt ?? null;

  return (
    <ListGroup>
      <View style={styles.statement}>
        <AnnouncedStatusHeader
          illustration={<DeliveryPath icon={icon} brokenLink={brokenLink} />}
          caption={isSubset ? affectedButtons.map(({ name }) => name).join(', ') : undefined}
          title={title}
          message={message}
        />
      </View>
      {nextAttemptAt !== null && (
        <ValueRow label="Next attempt" value={formatTime(nextAttemptAt)} />
      )}
      {affectedButton && <RepairRow button={affectedButton} repair={repair} />}
    </ListGroup>
  );
}

function RepairRow({
  button,
  repair,
}: {
  button: ButtonSummary;
  repair: DeliveryStatus['repair'];
}): ReactNode {
  const unbindAndScan = useUnbind(button, () => router.navigate(`/scan?buttonId=${button.id}`));
  switch (repair) {
    case 'pair':
      return <ActionRow label="Pair again" onPress={() => router.navigate('/pair')} />;
    case 'unbindAndScan':
      return <ActionRow label="Unbind, then scan" onPress={unbindAndScan} />;
    case 'openLastEvent':
      return (
        <LinkRow
          label="See what happened"
          onPress={() => router.navigate(`/events/${button.lastEvent?.id}`)}
        />
      );
    case undefined:
      return null;
  }
}

const styles = StyleSheet.create({
  statement: { paddingTop: 12, paddingBottom: 18 },
});
