import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/AppStoreProvider';
import { ActionRow } from '../../ui/rows';
import { useAction } from '../../ui/useAction';

export function DeleteAllDataRow({ onDeleted }: { onDeleted?: () => void }): ReactNode {
  const { dialogs } = useServices();
  const appStore = useAppStore();
  const [confirmDeletion] = useAction("Couldn't delete all data", async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete all data?',
      message:
        "This unpairs every button, and deletes its setup code, its waiting presses, the log and your settings. It can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await appStore.deleteAllData();
    onDeleted?.();
  });
  return <ActionRow label="Delete all data" isDestructive onPress={confirmDeletion} />;
}
