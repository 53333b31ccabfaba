import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { PlainButton } from '../../ui/PlainButton';
import { Toolbar } from '../../ui/Toolbar';
import { useAction } from '../../ui/useAction';
import { exportLog } from './exportLog';
import { useEvents } from './useEvents';

/** Both actions ignore the log's filter. */
export function LogToolbar(): ReactNode {
  const { relay, dialogs, system } = useServices();
  const isLogEmpty = useEvents({}, 1).events.length === 0;

  const [shareLog] = useAction("Couldn't share the log", async () => {
    await system.shareFile({ name: 'button-relay-log.json', text: await exportLog(relay) });
  });

  const [clearLog] = useAction("Couldn't clear the log", async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Clear the log?',
      message:
        'This deletes the delivered and failed events of every button. Presses that are waiting stay, and are still sent.',
      confirmLabel: 'Clear log',
      isDestructive: true,
    });
    if (isConfirmed) await relay.clearEvents();
  });

  return (
    <Toolbar>
      <PlainButton
        label="Share log"
        symbol="square.and.arrow.up"
        isDisabled={isLogEmpty}
        onPress={shareLog}
      />
      <PlainButton label="Clear log" symbol="trash" isDisabled={isLogEmpty} onPress={clearLog} />
    </Toolbar>
  );
}
