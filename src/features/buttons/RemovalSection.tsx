import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/AppStoreProvider';
import type { ButtonSummary } from '../../store/selectors';
import { ListGroup } from '../../ui/ListGroup';
import { joinParts } from '../../ui/format';
import { returnToHome } from '../../ui/navigation';
import { ActionRow } from '../../ui/rows';
import { saveFailureTitle, useAction } from '../../ui/useAction';
import { unpairButton } from './actions';
import { describeUnbinding, useUnbind } from './useUnbind';

export function RemovalSection({ button }: { button: ButtonSummary }): ReactNode {
  const { dialogs, relay } = useServices();
  const appStore = useAppStore();
  const confirmUnbind = useUnbind(button);
  const [confirmUnpair] = useAction(saveFailureTitle, async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: `Unpair ${button.name}?`,
      message: joinParts(
        ['The button stops working with this iPhone.', describeUnbinding(button)],
        ' ',
      ),
      confirmLabel: 'Unpair',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpairButton(appStore, relay, button.id);
    returnToHome();
  });

  return (
    <ListGroup>
      {button.binding && (
        <ActionRow label="Unbind endpoint" isDestructive onPress={confirmUnbind} />
      )}
      <ActionRow label="Unpair" isDestructive onPress={confirmUnpair} />
    </ListGroup>
  );
}
