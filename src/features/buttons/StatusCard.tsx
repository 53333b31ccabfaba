import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionStack } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { DeliveryPath } from './DeliveryPath';
import { RecoveryRows } from './RecoveryRows';
import type { DeliveryStatus } from './deliveryStatus';

interface StatusCardProps {
  statuses: DeliveryStatus[];
  /** The heading, in place of the first status. */
  summaryTitle?: string;
  showsButtonNames?: boolean;
}

/** The path above the first status, then a banner for each other status. */
export function StatusCard({
  statuses,
  summaryTitle,
  showsButtonNames,
}: StatusCardProps): ReactNode {
  const leadingStatus = summaryTitle === undefined ? statuses[0] : undefined;
  // With two working connections, the path would hide that presses have failed.
  const hasOnlyPastFailures = statuses.every(
    ({ kind, failedConnection }) => kind === 'outstanding' && !failedConnection,
  );
  const getCaption = (status?: DeliveryStatus): string | undefined =>
    showsButtonNames ? status?.buttons.map(({ name }) => name).join(', ') : undefined;

  return (
    <ActionStack>
      <ListGroup>
        <View style={styles.header}>
          <AnnouncedStatusHeader
            icon={hasOnlyPastFailures ? statusIcons.failure : undefined}
            illustration={<DeliveryPath statuses={statuses} />}
            caption={getCaption(leadingStatus)}
            title={leadingStatus?.title ?? summaryTitle ?? ''}
            message={leadingStatus?.message}
          />
        </View>
        {leadingStatus && <RecoveryRows {...leadingStatus} />}
      </ListGroup>
      {statuses
        .filter((status) => status !== leadingStatus)
        .map((status) => (
          <Banner key={`${status.kind}/${status.message}`} {...status} caption={getCaption(status)}>
            <RecoveryRows {...status} />
          </Banner>
        ))}
    </ActionStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 18 },
});
